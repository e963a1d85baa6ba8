import * as fc from 'fast-check';

import { deltaE00 } from '../../../src/domain/color/deltaE00';
import { convertHexToLab } from '../../../src/domain/color/lab';
import { createColorIndex, findNearest } from '../../../src/domain/color/nearest';
import { createHexArbitrary, grayArbitrary, hexArbitrary } from '../../support/colorArbitraries';

function findByFullSort(items, target, { limit, maxDistance = Infinity, isEligible }) {
  return items
    .filter(isEligible ?? (() => true))
    .map((item) => ({ item, distance: deltaE00(target, item.lab) }))
    .filter((match) => match.distance < maxDistance)
    .sort((x, y) => x.distance - y.distance || (x.item.key < y.item.key ? -1 : 1))
    .slice(0, limit);
}

function createItems(hexes) {
  return hexes.map((hex, index) => ({ key: `item${index}`, index, lab: convertHexToLab(hex) }));
}

function findInItems(items, target, options) {
  return findNearest(
    createColorIndex(items, (item) => item.lab),
    target,
    options,
  );
}

const optionsArbitrary = fc.record(
  {
    limit: fc.integer({ min: 1, max: 12 }),
    maxDistance: fc.constantFrom(1, 5, 20, 60),
    isEligible: fc.constant((item) => item.index % 3 !== 0),
  },
  { requiredKeys: ['limit'] },
);

// The formula's rotation term is largest among blues, and its chroma gain among dull colors.
const blueArbitrary = createHexArbitrary([0, 110], [0, 130], [90, 255]);

test.each([
  ['any colors', hexArbitrary],
  ['grays', grayArbitrary],
  ['dull colors', createHexArbitrary([100, 150])],
  ['near blacks', createHexArbitrary([0, 25])],
  ['near whites', createHexArbitrary([230, 255])],
  ['blues', blueArbitrary],
  ['blues and grays', fc.oneof(blueArbitrary, grayArbitrary)],
  ['tied colors', fc.constantFrom('#000000', '#808080', '#818181', '#0000FF', '#FFFFFF')],
])('findNearest equals a full sort among %s', (_, colorArbitrary) => {
  const hexesArbitrary = fc.array(colorArbitrary, { maxLength: 200, size: 'max' });
  const property = fc.property(
    hexesArbitrary,
    colorArbitrary,
    optionsArbitrary,
    (hexes, targetHex, options) => {
      const items = createItems(hexes);
      const target = convertHexToLab(targetHex);
      expect(findInItems(items, target, options)).toEqual(findByFullSort(items, target, options));
    },
  );
  fc.assert(property, { seed: 4, numRuns: 150 });
});

test('findNearest excludes a color at exactly maxDistance', () => {
  const items = createItems(['#101010', '#202020']);
  const target = convertHexToLab('#000000');
  const maxDistance = deltaE00(target, items[1].lab);
  expect(findInItems(items, target, { limit: 5, maxDistance })).toMatchObject([{ item: items[0] }]);
});
