import { formatHex } from 'culori';
import * as fc from 'fast-check';

import { sampleColor } from '../../src/domain/photo/sampleColor';
import { decodePng } from '../../src/formats/decodePng';
import {
  createChunk,
  createProfileChunk,
  generatePng,
  ICC_PRIMARIES,
} from '../support/generateImage';

const ROSE = [0xaa, 0x33, 0x55, 255];
const BLACK = [0, 0, 0, 255];
const WHITE = [255, 255, 255, 255];
const TRANSPARENT = [0, 0, 0, 0];

function createImage(getPixel, options) {
  return decodePng(generatePng({ width: 20, height: 10, getPixel, ...options }));
}

test('a flat image gives its color', () => {
  const image = createImage(() => ROSE);
  expect(sampleColor(image, 10.5, 4.2)).toEqual({ status: 'sampled', hex: '#AA3355' });
});

test.each([
  [7.99, '#000000'],
  [8, '#333333'],
  [9.5, '#666666'],
  [11.99, '#CCCCCC'],
  [12, '#FFFFFF'],
])('across a vertical edge at x = 10, x = %d averages five columns to %s', (sampleX, hex) => {
  const image = createImage((x) => (x < 10 ? BLACK : WHITE));
  expect(sampleColor(image, sampleX, 5).hex).toBe(hex);
});

test('across a horizontal edge, five rows are averaged', () => {
  const image = createImage((_x, y) => (y < 5 ? BLACK : WHITE));
  expect(sampleColor(image, 10, 5).hex).toBe('#999999');
});

test.each([
  [0, 0],
  [19.9, 0],
  [0, 9.9],
  [19.9, 9.9],
])('a white corner at (%d, %d) stays white', (cornerX, cornerY) => {
  const isInCorner = (x, y) => Math.abs(x - cornerX) < 3 && Math.abs(y - cornerY) < 3;
  const image = createImage((x, y) => (isInCorner(x, y) ? WHITE : BLACK));
  expect(sampleColor(image, cornerX, cornerY).hex).toBe('#FFFFFF');
});

test.each([
  [-0.1, 5],
  [20, 5],
  [5, -0.1],
  [5, 10],
  [NaN, 5],
])('(%d, %d) is outside', (x, y) => {
  const image = createImage(() => ROSE);
  expect(sampleColor(image, x, y)).toEqual({ status: 'outside' });
});

test.each([
  [1, 1],
  [512, 1],
  [1, 512],
])('a %i × %i image gives its color', (width, height) => {
  const image = createImage(() => ROSE, { width, height });
  expect(sampleColor(image, width / 2, height / 2).hex).toBe('#AA3355');
});

test('a 16-bit image gives its 8-bit color', () => {
  const image = createImage(() => [0xaa80, 0x3340, 0x5560, 0xffff], { bitDepth: 16 });
  expect(sampleColor(image, 5, 5).hex).toBe('#AA3355');
});

describe('transparency', () => {
  const halfTransparentImage = createImage((x) => (x < 10 ? TRANSPARENT : ROSE));

  test('a fully transparent window gives no color', () => {
    expect(sampleColor(halfTransparentImage, 3, 5)).toEqual({ status: 'transparent' });
  });

  test('transparent pixels do not darken the sample', () => {
    expect(sampleColor(halfTransparentImage, 9, 5).hex).toBe('#AA3355');
  });

  test('a translucent pixel counts in proportion to its alpha', () => {
    const image = createImage((x) => (x === 0 ? [0, 0, 0, 85] : [200, 200, 200, 255]), {
      width: 2,
    });
    expect(sampleColor(image, 0, 0).hex).toBe('#969696');
  });
});

describe('color spaces', () => {
  const p3Profile = createProfileChunk('ICC Profile', ICC_PRIMARIES['display-p3']);

  test.each([
    ['a Display P3 profile', [p3Profile], '#B92454'],
    ['Display P3 code points', [createChunk('cICP', [12, 13, 0, 1])], '#B92454'],
    ['an sRGB profile', [createProfileChunk('ICC Profile', ICC_PRIMARIES.srgb)], '#AA3355'],
    ['a profile without primaries', [createProfileChunk('Gray', {})], '#AA3355'],
    ['sRGB code points over a profile', [p3Profile, createChunk('cICP', [1, 13, 0, 1])], '#AA3355'],
  ])('an image with %s is sampled in sRGB', (_description, chunks, hex) => {
    const image = createImage(() => ROSE, { chunks });
    expect(sampleColor(image, 5, 5).hex).toBe(hex);
  });

  test('any Display P3 color converts as in culori', () => {
    fc.assert(
      fc.property(fc.nat(255), fc.nat(255), fc.nat(255), (red, green, blue) => {
        const image = createImage(() => [red, green, blue, 255], { chunks: [p3Profile] });
        const expectedHex = formatHex({ mode: 'p3', r: red / 255, g: green / 255, b: blue / 255 });
        expect(sampleColor(image, 5, 5).hex).toBe(expectedHex.toUpperCase());
      }),
      { seed: 5, numRuns: 300 },
    );
  });
});
