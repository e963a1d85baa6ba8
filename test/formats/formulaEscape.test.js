import * as fc from 'fast-check';

import { escapeFormula, unescapeFormula } from '../../src/formats/formulaEscape';

test.each(['=SUM(A1)', '+1', '-1', '@home', '\t=1', '\r=1', "'=1", "''-1"])(
  '%j gains an apostrophe',
  (text) => {
    expect(escapeFormula(text)).toBe(`'${text}`);
  },
);

test.each(['', 'Black', 'a=b', "'Tis the season", "'"])(
  '%j is unchanged in both directions',
  (text) => {
    expect(escapeFormula(text)).toBe(text);
    expect(unescapeFormula(text)).toBe(text);
  },
);

test('a formula without an apostrophe is not unescaped', () => {
  expect(unescapeFormula('=1')).toBe('=1');
});

test('unescapeFormula inverts escapeFormula', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."''=+-@\t\r\n a") }), (text) => {
      expect(unescapeFormula(escapeFormula(text))).toBe(text);
    }),
    { seed: 4, numRuns: 1000 },
  );
});
