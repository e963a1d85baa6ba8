import type { Rgb } from '../color/hex';
import { linearizeChannel } from '../color/lab';

/** Clips `linearChannel` to the sRGB gamut and encodes it as a channel from 0 to 255. */
function encodeChannel(linearChannel: number): number {
  const clipped = Math.min(1, Math.max(0, linearChannel));
  return 255 * (clipped <= 0.0031308 ? 12.92 * clipped : 1.055 * clipped ** (1 / 2.4) - 0.055);
}

/** Both color spaces have the same transfer function and white point. Only the primaries differ. */
export function convertDisplayP3ToSrgb(rgb: Rgb): Rgb {
  const red = linearizeChannel(rgb[0] / 255);
  const green = linearizeChannel(rgb[1] / 255);
  const blue = linearizeChannel(rgb[2] / 255);
  return [
    encodeChannel(1.2249401763 * red - 0.2249401763 * green),
    encodeChannel(-0.0420569547 * red + 1.0420569547 * green),
    encodeChannel(-0.0196375546 * red - 0.0786360456 * green + 1.0982736002 * blue),
  ];
}
