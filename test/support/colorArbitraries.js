import * as fc from 'fast-check';

import { convertRgbToHex } from '../../src/domain/color/hex';

/** Generates "#RRGGBB" colors whose channels lie within the inclusive `[min, max]` ranges. */
export function createHexArbitrary(redRange, greenRange = redRange, blueRange = redRange) {
  const channels = [redRange, greenRange, blueRange].map(([min, max]) => fc.integer({ min, max }));
  return fc.tuple(...channels).map(convertRgbToHex);
}

export const hexArbitrary = createHexArbitrary([0, 255]);
export const grayArbitrary = fc.nat(255).map((level) => convertRgbToHex([level, level, level]));
