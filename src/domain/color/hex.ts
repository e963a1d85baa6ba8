import { acceptValue, rejectValue, type Parsed } from '../parsing';

/** Red, green and blue channels from 0 to 255. */
export type Rgb = readonly [red: number, green: number, blue: number];

const HEX_PATTERN = /^#?([0-9a-f]{6}|[0-9a-f]{3})$/i;

/** Returns `input` as "#RRGGBB", or null. Accepts either case, an optional "#", and "#RGB". */
export function normalizeHex(input: string): string | null {
  const digits = HEX_PATTERN.exec(input.trim())?.[1];
  if (digits === undefined) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`.toUpperCase();
}

export function parseHex(input: string): Parsed<string> {
  const hex = normalizeHex(input);
  if (hex !== null) return acceptValue(hex);
  if (input.trim() === '') return rejectValue('Pick a color, or type one like #AA3355.');
  return rejectValue(`“${input.trim()}” is not a color like #AA3355.`);
}

/** `hex` must have the form "#RRGGBB". */
export function convertHexToRgb(hex: string): Rgb {
  const value = parseInt(hex.slice(1), 16);
  return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

/** Rounds each channel to the nearest integer. */
export function convertRgbToHex(rgb: Rgb): string {
  const pairs = rgb.map((channel) => Math.round(channel).toString(16).padStart(2, '0'));
  return `#${pairs.join('')}`.toUpperCase();
}
