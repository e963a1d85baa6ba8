import { convertHexToRgb, convertRgbToHex } from './hex';

export interface Hsv {
  /** Degrees from 0 to 360. */
  readonly hue: number;
  /** From 0 to 1. */
  readonly saturation: number;
  /** From 0 to 1. */
  readonly value: number;
}

export function convertHexToHsv(hex: string): Hsv {
  const [red, green, blue] = convertHexToRgb(hex);
  const max = Math.max(red, green, blue);
  const range = max - Math.min(red, green, blue);
  if (range === 0) return { hue: 0, saturation: 0, value: max / 255 };

  let sector = 4 + (red - green) / range;
  if (max === red) sector = 6 + (green - blue) / range;
  else if (max === green) sector = 2 + (blue - red) / range;
  return { hue: (sector % 6) * 60, saturation: range / max, value: max / 255 };
}

export function convertHsvToHex({ hue, saturation, value }: Hsv): string {
  const getChannel = (sectorOffset: number): number => {
    const sector = (sectorOffset + hue / 60) % 6;
    return 255 * value * (1 - saturation * Math.max(0, Math.min(sector, 4 - sector, 1)));
  };
  return convertRgbToHex([getChannel(5), getChannel(3), getChannel(1)]);
}
