import { convertHexToRgb } from './hex';

export interface Lab {
  readonly l: number;
  readonly a: number;
  readonly b: number;
}

/** The color fields of a stored thread. */
export interface StoredColor {
  readonly hex: string;
  readonly labL: number;
  readonly labA: number;
  readonly labB: number;
}

// The D65 white point, from its chromaticity (0.3127, 0.3290) with Y = 1.
const WHITE_X = 0.3127 / 0.329;
const WHITE_Z = (1 - 0.3127 - 0.329) / 0.329;
const CIE_EPSILON = 216 / 24389;
const CIE_KAPPA = 24389 / 27;

/** Applies the inverse sRGB transfer function to a channel from 0 to 1. */
export function linearizeChannel(channel: number): number {
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

function compressTristimulus(ratio: number): number {
  return ratio > CIE_EPSILON ? Math.cbrt(ratio) : (CIE_KAPPA * ratio + 16) / 116;
}

/**
 * Rounds to eight decimals, so that grays have a = b = 0 and values survive SQLite's 15-digit
 * JSON output. Adding 0 turns -0 into 0.
 */
function roundCoordinate(value: number): number {
  return Math.round(value * 1e8) / 1e8 + 0;
}

/** Converts "#RRGGBB" through sRGB and XYZ (D65) to CIELAB. */
export function convertHexToLab(hex: string): Lab {
  const rgb = convertHexToRgb(hex);
  const red = linearizeChannel(rgb[0] / 255);
  const green = linearizeChannel(rgb[1] / 255);
  const blue = linearizeChannel(rgb[2] / 255);
  const x = 0.412390799265959 * red + 0.357584339383878 * green + 0.180480788401834 * blue;
  const y = 0.21263900587151 * red + 0.715168678767756 * green + 0.072192315360734 * blue;
  const z = 0.019330818715592 * red + 0.119194779794626 * green + 0.950532152249661 * blue;
  const fx = compressTristimulus(x / WHITE_X);
  const fy = compressTristimulus(y);
  const fz = compressTristimulus(z / WHITE_Z);
  return {
    l: roundCoordinate(116 * fy - 16),
    a: roundCoordinate(500 * (fx - fy)),
    b: roundCoordinate(200 * (fy - fz)),
  };
}

export function createStoredColor(hex: string): StoredColor {
  const { l, a, b } = convertHexToLab(hex);
  return { hex, labL: l, labA: a, labB: b };
}

export function getStoredLab(color: StoredColor): Lab {
  return { l: color.labL, a: color.labA, b: color.labB };
}

export function getChroma({ a, b }: Lab): number {
  return Math.sqrt(a * a + b * b);
}
