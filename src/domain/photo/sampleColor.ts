import { sumBy } from '../collections';
import { convertRgbToHex, type Rgb } from '../color/hex';
import { convertDisplayP3ToSrgb } from './displayP3';
import type { PixelImage } from './pixelImage';

export type ColorSample =
  | { readonly status: 'sampled'; readonly hex: string }
  | { readonly status: 'transparent' | 'outside' };

interface SrgbPixel {
  readonly rgb: Rgb;
  readonly alpha: number;
}

/** The edge length of the averaged window, in pixels. */
const SAMPLE_WINDOW_SIZE = 5;
const WINDOW_RADIUS = (SAMPLE_WINDOW_SIZE - 1) / 2;

function readPixel(image: PixelImage, column: number, row: number): SrgbPixel {
  const offset = (row * image.width + column) * 4;
  const [red = 0, green = 0, blue = 0, alpha = 0] = image.rgba.subarray(offset, offset + 4);
  const rgb: Rgb = [red, green, blue];
  return { rgb: image.colorSpace === 'display-p3' ? convertDisplayP3ToSrgb(rgb) : rgb, alpha };
}

/** Returns the window's pixel indexes around `coordinate`, clipped to an axis of `pixelCount`. */
function listWindowIndexes(coordinate: number, pixelCount: number): number[] {
  const firstIndex = Math.max(0, Math.floor(coordinate) - WINDOW_RADIUS);
  const lastIndex = Math.min(pixelCount - 1, Math.floor(coordinate) + WINDOW_RADIUS);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
}

/**
 * Returns the alpha-weighted sRGB average of the window around a point. `x` and `y` are fractional
 * pixel coordinates: the image covers 0 ≤ x < width and 0 ≤ y < height.
 */
export function sampleColor(image: PixelImage, x: number, y: number): ColorSample {
  const isInside = x >= 0 && x < image.width && y >= 0 && y < image.height;
  if (!isInside) return { status: 'outside' };

  const columns = listWindowIndexes(x, image.width);
  const rows = listWindowIndexes(y, image.height);
  const pixels = rows.flatMap((row) => columns.map((column) => readPixel(image, column, row)));
  const totalAlpha = sumBy(pixels, (pixel) => pixel.alpha);
  if (totalAlpha === 0) return { status: 'transparent' };

  const averageChannel = (channelIndex: 0 | 1 | 2): number =>
    sumBy(pixels, (pixel) => pixel.rgb[channelIndex] * pixel.alpha) / totalAlpha;
  const hex = convertRgbToHex([averageChannel(0), averageChannel(1), averageChannel(2)]);
  return { status: 'sampled', hex };
}
