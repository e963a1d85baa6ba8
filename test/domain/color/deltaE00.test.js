import { converter, differenceCiede2000 } from 'culori';
import * as fc from 'fast-check';

import { formatDistance, getBandLabel } from '../../../src/domain/color/bands';
import { deltaE00 } from '../../../src/domain/color/deltaE00';
import { convertHexToLab } from '../../../src/domain/color/lab';
import { hexArbitrary } from '../../support/colorArbitraries';

const createLab = (l, a, b) => ({ l, a, b });
const measureHexDistance = (x, y) => deltaE00(convertHexToLab(x), convertHexToLab(y));

// Table I of G. Sharma, W. Wu and E. N. Dalal, "The CIEDE2000 color-difference formula:
// implementation notes, supplementary test data, and mathematical observations",
// Color Research and Application 30(1), 2005, pages 21-30.
const PUBLISHED_PAIRS = [
  [createLab(50, 2.6772, -79.7751), createLab(50, 0, -82.7485), 2.0425],
  [createLab(50, 3.1571, -77.2803), createLab(50, 0, -82.7485), 2.8615],
  [createLab(50, 2.8361, -74.02), createLab(50, 0, -82.7485), 3.4412],
  [createLab(50, -1.3802, -84.2814), createLab(50, 0, -82.7485), 1],
  [createLab(50, -1.1848, -84.8006), createLab(50, 0, -82.7485), 1],
  [createLab(50, -0.9009, -85.5211), createLab(50, 0, -82.7485), 1],
  [createLab(50, 0, 0), createLab(50, -1, 2), 2.3669],
  [createLab(50, -1, 2), createLab(50, 0, 0), 2.3669],
  [createLab(50, 2.49, -0.001), createLab(50, -2.49, 0.0009), 7.1792],
  [createLab(50, 2.49, -0.001), createLab(50, -2.49, 0.001), 7.1792],
  [createLab(50, 2.49, -0.001), createLab(50, -2.49, 0.0011), 7.2195],
  [createLab(50, 2.49, -0.001), createLab(50, -2.49, 0.0012), 7.2195],
  [createLab(50, -0.001, 2.49), createLab(50, 0.0009, -2.49), 4.8045],
  [createLab(50, -0.001, 2.49), createLab(50, 0.001, -2.49), 4.8045],
  [createLab(50, -0.001, 2.49), createLab(50, 0.0011, -2.49), 4.7461],
  [createLab(50, 2.5, 0), createLab(50, 0, -2.5), 4.3065],
  [createLab(50, 2.5, 0), createLab(73, 25, -18), 27.1492],
  [createLab(50, 2.5, 0), createLab(61, -5, 29), 22.8977],
  [createLab(50, 2.5, 0), createLab(56, -27, -3), 31.903],
  [createLab(50, 2.5, 0), createLab(58, 24, 15), 19.4535],
  [createLab(50, 2.5, 0), createLab(50, 3.1736, 0.5854), 1],
  [createLab(50, 2.5, 0), createLab(50, 3.2972, 0), 1],
  [createLab(50, 2.5, 0), createLab(50, 1.8634, 0.5757), 1],
  [createLab(50, 2.5, 0), createLab(50, 3.2592, 0.335), 1],
  [createLab(60.2574, -34.0099, 36.2677), createLab(60.4626, -34.1751, 39.4387), 1.2644],
  [createLab(63.0109, -31.0961, -5.8663), createLab(62.8187, -29.7946, -4.0864), 1.263],
  [createLab(61.2901, 3.7196, -5.3901), createLab(61.4292, 2.248, -4.962), 1.8731],
  [createLab(35.0831, -44.1164, 3.7933), createLab(35.0232, -40.0716, 1.5901), 1.8645],
  [createLab(22.7233, 20.0904, -46.694), createLab(23.0331, 14.973, -42.5619), 2.0373],
  [createLab(36.4612, 47.858, 18.3852), createLab(36.2715, 50.5065, 21.2231), 1.4146],
  [createLab(90.8027, -2.0831, 1.441), createLab(91.1528, -1.6435, 0.0447), 1.4441],
  [createLab(90.9257, -0.5406, -0.9208), createLab(88.6381, -0.8985, -0.7239), 1.5381],
  [createLab(6.7747, -0.2908, -2.4247), createLab(5.8714, -0.0985, -2.2286), 0.6377],
  [createLab(2.0776, 0.0795, -1.135), createLab(0.9033, -0.0636, -0.5514), 0.9082],
];

describe('deltaE00', () => {
  test.each(PUBLISHED_PAIRS)(
    'of %j and %j is the published %d in either order',
    (x, y, expected) => {
      expect(deltaE00(x, y)).toBeCloseTo(expected, 4);
      expect(deltaE00(y, x)).toBeCloseTo(expected, 4);
    },
  );

  test('acceptance check 8: Lab (50, 2.6772, -79.7751) against (50, 0, -82.7485) shows 2.04', () => {
    const distance = deltaE00(createLab(50, 2.6772, -79.7751), createLab(50, 0, -82.7485));
    expect(distance).toBeCloseTo(2.04, 2);
    expect(formatDistance(distance)).toBe('2.04');
    expect(getBandLabel(distance)).toBe('close');
  });

  test('is zero between a color and itself', () => {
    fc.assert(
      fc.property(hexArbitrary, (hex) => measureHexDistance(hex, hex) === 0),
      { seed: 1 },
    );
  });

  test('agrees with culori on random colors', () => {
    const measureExpectedDistance = differenceCiede2000();
    const property = fc.property(hexArbitrary, hexArbitrary, (x, y) => {
      expect(measureHexDistance(x, y)).toBeCloseTo(measureExpectedDistance(x, y), 4);
    });
    fc.assert(property, { seed: 2, numRuns: 5000 });
  });
});

describe('convertHexToLab', () => {
  test('agrees with culori under D65 on random colors', () => {
    const convertToExpectedLab = converter('lab65');
    const property = fc.property(hexArbitrary, (hex) => {
      const { l, a, b } = convertToExpectedLab(hex);
      const matchers = [l, a, b].map((coordinate) => expect.closeTo(coordinate, 6));
      expect(convertHexToLab(hex)).toEqual(createLab(...matchers));
    });
    fc.assert(property, { seed: 3, numRuns: 2000 });
  });

  test.each([
    ['#000000', 0],
    ['#FFFFFF', 100],
  ])('gives %s lightness %d and no chroma', (hex, lightness) => {
    expect(convertHexToLab(hex)).toEqual(createLab(lightness, 0, 0));
  });
});

describe('bands', () => {
  test.each([
    [0, '0.00', 'indistinguishable'],
    [0.9999, '0.99', 'indistinguishable'],
    [1, '1.00', 'very close'],
    [1.9999, '1.99', 'very close'],
    [2, '2.00', 'close'],
    [2.9999, '3.00', 'close'],
    [4.9999, '4.99', 'close'],
    [5, '5.00', 'noticeable'],
    [9.9999, '9.99', 'noticeable'],
    [10, '10.00', 'different'],
    [99.999, '100.00', 'different'],
  ])('%d shows as %s, %s', (distance, text, label) => {
    expect([formatDistance(distance), getBandLabel(distance)]).toEqual([text, label]);
  });

  test('#6DC866 against #6AC46D is not rounded up into the next band', () => {
    const distance = measureHexDistance('#6DC866', '#6AC46D');
    expect(distance).toBeCloseTo(1.997, 2);
    expect([formatDistance(distance), getBandLabel(distance)]).toEqual(['1.99', 'very close']);
  });
});
