import * as fc from 'fast-check';

import { getColorFamily } from '../../../src/domain/color/family';
import { parseHex } from '../../../src/domain/color/hex';
import { convertHexToHsv, convertHsvToHex } from '../../../src/domain/color/hsv';
import { createStoredColor } from '../../../src/domain/color/lab';
import { findReferenceColor } from '../../../src/domain/reference/referenceColors';
import { grayArbitrary, hexArbitrary } from '../../support/colorArbitraries';

describe('parseHex', () => {
  test.each(['#AA3355', '#aa3355', 'aA3355', '#a35', 'A35', ' #AA3355 '])(
    'accepts "%s"',
    (text) => {
      expect(parseHex(text)).toEqual({ ok: true, value: '#AA3355' });
    },
  );

  test.each(['#12', '#1234', '#12345', '#12345678', '#GG0000', '##123', 'red'])(
    'refuses "%s" by name',
    (text) => {
      expect(parseHex(text)).toEqual({ ok: false, message: expect.stringContaining(`“${text}”`) });
    },
  );
});

describe('HSV', () => {
  test.each([
    ['#FF0000', { hue: 0, saturation: 1, value: 1 }],
    ['#003300', { hue: 120, saturation: 1, value: 0.2 }],
    ['#6666CC', { hue: 240, saturation: 0.5, value: 0.8 }],
    ['#FF00FF', { hue: 300, saturation: 1, value: 1 }],
  ])('%s is %j', (hex, expected) => {
    expect(convertHexToHsv(hex)).toEqual(expected);
  });

  test('hue 360 is red', () => {
    expect(convertHsvToHex({ hue: 360, saturation: 1, value: 1 })).toBe('#FF0000');
  });

  test('a round trip returns the same hex', () => {
    const property = fc.property(
      fc.oneof(hexArbitrary, grayArbitrary),
      (hex) => convertHsvToHex(convertHexToHsv(hex)) === hex,
    );
    fc.assert(property, { seed: 5, numRuns: 10_000 });
  });
});

describe('getColorFamily', () => {
  test.each([
    ['604', 'pink'],
    ['321', 'red'],
    ['740', 'orange'],
    ['307', 'yellow'],
    ['699', 'green'],
    ['797', 'blue'],
    ['550', 'purple'],
    ['433', 'brown'],
    ['310', 'neutral'],
    ['B5200', 'neutral'],
  ])('classifies DMC %s as %s', (code, family) => {
    expect(getColorFamily(findReferenceColor('DMC', code))).toBe(family);
  });

  test('classifies every gray as neutral', () => {
    const isNeutral = (hex) => getColorFamily(createStoredColor(hex)) === 'neutral';
    fc.assert(fc.property(grayArbitrary, isNeutral), { seed: 6 });
  });
});
