import { crc32, deflateSync } from 'node:zlib';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const RGBA_COLOR_TYPE = 6;

/** The red, green and blue primaries as XYZ under D50, as ICC profiles state them. */
export const ICC_PRIMARIES = {
  srgb: {
    rXYZ: [0.4361, 0.2225, 0.0139],
    gXYZ: [0.3851, 0.7169, 0.0971],
    bXYZ: [0.1431, 0.0606, 0.7141],
  },
  'display-p3': {
    rXYZ: [0.5151, 0.2412, -0.0011],
    gXYZ: [0.292, 0.6922, 0.0419],
    bXYZ: [0.1571, 0.0666, 0.7841],
  },
};

function encodeInt32s(...values) {
  const bytes = Buffer.alloc(values.length * 4);
  values.forEach((value, index) => bytes.writeUInt32BE(value >>> 0, index * 4));
  return bytes;
}

export function createChunk(type, data) {
  const body = Buffer.concat([Buffer.from(type), Buffer.from(data)]);
  return Buffer.concat([encodeInt32s(data.length), body, encodeInt32s(crc32(body))]);
}

/** Creates an iCCP chunk whose profile has only the tags in `primaries`. */
export function createProfileChunk(profileName, primaries) {
  const tags = Object.entries(primaries);
  const tagLength = 20;
  const dataOffset = 132 + tags.length * 12;
  const profile = Buffer.concat([
    Buffer.alloc(128),
    encodeInt32s(tags.length),
    ...tags.flatMap(([signature], index) => [
      Buffer.from(signature),
      encodeInt32s(dataOffset + index * tagLength, tagLength),
    ]),
    ...tags.flatMap(([, xyz]) => [
      Buffer.from('XYZ '),
      encodeInt32s(0, ...xyz.map((value) => Math.round(value * 65536))),
    ]),
  ]);
  return createChunk(
    'iCCP',
    Buffer.concat([Buffer.from(`${profileName}\0\0`), deflateSync(profile)]),
  );
}

/** Encodes a PNG. `getPixel(x, y)` returns red, green, blue and alpha at `bitDepth`, 8 or 16. */
export function generatePng({ width, height, getPixel, bitDepth = 8, chunks = [] }) {
  const channelLength = bitDepth / 8;
  const rowLength = 1 + width * 4 * channelLength;
  const rows = Buffer.alloc(rowLength * height);
  for (let y = 0; y < height; y += 1) {
    // The first byte of a row stays 0, which means unfiltered.
    let offset = y * rowLength + 1;
    for (let x = 0; x < width; x += 1) {
      for (const channel of getPixel(x, y))
        offset = rows.writeUIntBE(channel, offset, channelLength);
    }
  }
  return Buffer.concat([
    PNG_SIGNATURE,
    createChunk('IHDR', [...encodeInt32s(width, height), bitDepth, RGBA_COLOR_TYPE, 0, 0, 0]),
    ...chunks,
    createChunk('IDAT', deflateSync(rows)),
    createChunk('IEND', []),
  ]);
}
