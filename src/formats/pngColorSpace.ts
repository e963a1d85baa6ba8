import { inflate } from 'pako';

import type { PixelImage } from '../domain/photo/pixelImage';

// A PNG is a signature followed by chunks, each with a length, a type, its data and a CRC.
const PNG_SIGNATURE_LENGTH = 8;
const CHUNK_HEADER_LENGTH = 8;
const CHUNK_CRC_LENGTH = 4;
/** The code of the Display P3 primaries in ITU-T H.273. */
const CICP_DISPLAY_P3 = 12;

// An ICC profile is a header followed by a table of tags, each with a signature, offset and size.
const ICC_TAG_COUNT_OFFSET = 128;
const ICC_TAG_TABLE_OFFSET = 132;
const ICC_TAG_ENTRY_LENGTH = 12;
const ICC_TAG_HEADER_LENGTH = 8;
const ICC_FIXED_POINT_SCALE = 65536;
/** X of the red primary under D50. It is 0.436 in sRGB and 0.610 in Adobe RGB. */
const DISPLAY_P3_RED_X = 0.515;
const RED_X_TOLERANCE = 0.01;

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function readFourCharacterCode(bytes: Uint8Array, offset: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}

function findChunkData(png: Uint8Array, chunkType: string): Uint8Array | undefined {
  const view = createView(png);
  let offset = PNG_SIGNATURE_LENGTH;
  while (offset + CHUNK_HEADER_LENGTH <= png.length) {
    const dataStart = offset + CHUNK_HEADER_LENGTH;
    const dataEnd = dataStart + view.getUint32(offset);
    if (readFourCharacterCode(png, offset + 4) === chunkType) {
      return png.subarray(dataStart, dataEnd);
    }
    offset = dataEnd + CHUNK_CRC_LENGTH;
  }
  return undefined;
}

/** Identifies `profile` by its red primary, because each encoder names its profiles differently. */
function isDisplayP3Profile(profile: Uint8Array): boolean {
  const view = createView(profile);
  const tagCount = view.getUint32(ICC_TAG_COUNT_OFFSET);
  for (let tagIndex = 0; tagIndex < tagCount; tagIndex += 1) {
    const entryOffset = ICC_TAG_TABLE_OFFSET + tagIndex * ICC_TAG_ENTRY_LENGTH;
    if (readFourCharacterCode(profile, entryOffset) !== 'rXYZ') continue;
    const valueOffset = view.getUint32(entryOffset + 4) + ICC_TAG_HEADER_LENGTH;
    const redX = view.getInt32(valueOffset) / ICC_FIXED_POINT_SCALE;
    return Math.abs(redX - DISPLAY_P3_RED_X) < RED_X_TOLERANCE;
  }
  return false;
}

/** Reads the cICP or iCCP chunk of `png`. Any color space but Display P3 is treated as sRGB. */
export function readPngColorSpace(png: Uint8Array): PixelImage['colorSpace'] {
  const codePoints = findChunkData(png, 'cICP');
  if (codePoints) return codePoints[0] === CICP_DISPLAY_P3 ? 'display-p3' : 'srgb';

  const profileChunk = findChunkData(png, 'iCCP');
  if (!profileChunk) return 'srgb';
  // The deflated profile follows a NUL-terminated name and a one-byte compression method.
  const profile = inflate(profileChunk.subarray(profileChunk.indexOf(0) + 2));
  return isDisplayP3Profile(profile) ? 'display-p3' : 'srgb';
}
