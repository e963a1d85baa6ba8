import { wcagContrast } from 'culori';

import { FOREGROUND_TOKENS, PALETTES, SURFACE_TOKENS } from '../../src/theme/palettes';

const MIN_TEXT_CONTRAST = 4.5;
const NON_TEXT_PROPERTIES = ['isDark', 'rule', 'hairline', 'surround'];

const TEXT_PAIRS = FOREGROUND_TOKENS.flatMap((foreground) => [
  ...SURFACE_TOKENS.map((surface) => [foreground, surface]),
  ['inverse', foreground],
]);

describe.each(Object.entries(PALETTES))('the %s palette', (_name, palette) => {
  test.each(TEXT_PAIRS)('%s on %s reaches 4.5:1', (textToken, backgroundToken) => {
    expect(wcagContrast(palette[textToken], palette[backgroundToken])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test('has no text or surface token outside those pairs', () => {
    expect(new Set(Object.keys(palette))).toEqual(
      new Set([...TEXT_PAIRS.flat(), ...NON_TEXT_PROPERTIES]),
    );
  });
});
