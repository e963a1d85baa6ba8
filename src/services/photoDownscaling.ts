import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';

import { decodePng } from '../formats/decodePng';
import type { Photo } from './photos';

const MAX_LONG_EDGE_PIXELS = 512;

/** Adds a resize to `context` if its image, turned upright, exceeds `MAX_LONG_EDGE_PIXELS`. */
async function limitImageSize(context: ImageManipulatorContext): Promise<void> {
  const original = await context.renderAsync();
  const { width, height } = original;
  original.release();

  const scale = MAX_LONG_EDGE_PIXELS / Math.max(width, height);
  if (scale >= 1) return;
  // Given only the long edge, the manipulator rounds a thin panorama's short edge down to zero.
  context.resize({
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  });
}

async function renderPngBase64(context: ImageManipulatorContext): Promise<string> {
  const image = await context.renderAsync();
  try {
    const { base64 } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
    if (!base64) throw new Error('saveAsync returned no base64 data.');
    return base64;
  } finally {
    image.release();
  }
}

function decodeBase64(base64: string): Uint8Array {
  const binaryText = atob(base64);
  const bytes = new Uint8Array(binaryText.length);
  for (let index = 0; index < bytes.length; index += 1) bytes[index] = binaryText.charCodeAt(index);
  return bytes;
}

/** Loads the image at `uri`. The manipulator exposes no pixels, so they are decoded from a PNG. */
export async function loadDownscaledPhoto(uri: string): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  try {
    await limitImageSize(context);
    const base64 = await renderPngBase64(context);
    return { dataUri: `data:image/png;base64,${base64}`, pixels: decodePng(decodeBase64(base64)) };
  } finally {
    context.release();
  }
}
