import { memoizeByIdentity } from '../collections';
import { convertHexToHsv } from './hsv';
import { getChroma, getStoredLab, type StoredColor } from './lab';

export const FAMILY_NAMES = [
  'pink',
  'red',
  'orange',
  'yellow',
  'green',
  'blue',
  'purple',
  'brown',
  'neutral',
] as const;
export type ColorFamily = (typeof FAMILY_NAMES)[number];

const LIGHTNESS_RANGE = 101;

/** Classifies by HSV hue, and separates light from dark and vivid from dull in CIELAB. */
export const getColorFamily = memoizeByIdentity((color: StoredColor): ColorFamily => {
  const { hue } = convertHexToHsv(color.hex);
  const chroma = getChroma(getStoredLab(color));
  const lightness = color.labL;
  const isWarm = hue >= 12 && hue < 62;

  if (chroma < (isWarm ? 10 : 5.5)) return 'neutral';
  if (isWarm) {
    if (hue >= 50) return lightness < 72 ? 'green' : 'yellow';
    if (hue >= 37) return lightness < 60 || (chroma < 25 && lightness < 88) ? 'brown' : 'yellow';
    if (hue < 21 && lightness > 80) return 'pink';
    return chroma > 55 || (lightness > 62 && chroma > 32) ? 'orange' : 'brown';
  }
  if (hue >= 62 && hue < 176) return 'green';
  if (hue >= 176 && hue < 240) return 'blue';
  if (hue >= 240 && hue < (chroma < 40 ? 330 : 322)) return 'purple';
  if (chroma < 20 && lightness < 58) return hue < 12 ? 'brown' : 'purple';
  const isMagenta = hue >= 322 && hue < 345;
  return lightness > (isMagenta ? 42 : 56) ? 'pink' : 'red';
});

/** Returns a number that sorts by family, and within a family from light to dark. */
export function getColorSortKey(color: StoredColor): number {
  return FAMILY_NAMES.indexOf(getColorFamily(color)) * LIGHTNESS_RANGE - color.labL;
}
