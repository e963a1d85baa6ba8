import { decode, toRGBA8 } from 'upng-js';

import type { PixelImage } from '../domain/photo/pixelImage';
import { readPngColorSpace } from './pngColorSpace';

/** Decodes a PNG of any bit depth to 8-bit RGBA. Throws if `bytes` are not a complete PNG. */
export function decodePng(bytes: Uint8Array): PixelImage {
  // `decode` takes a whole buffer, and `bytes` may be a view of a larger one.
  const image = decode(new Uint8Array(bytes).buffer);
  const [firstFrame] = toRGBA8(image);
  if (!firstFrame) throw new Error('The PNG has no frames.');
  return {
    width: image.width,
    height: image.height,
    rgba: new Uint8Array(firstFrame),
    colorSpace: readPngColorSpace(bytes),
  };
}
