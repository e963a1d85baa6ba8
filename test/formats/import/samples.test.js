import { DEFAULT_ESTIMATE_SETTINGS, estimateSkeins } from '../../../src/domain/skeinEstimate';
import {
  AS_PATTERN,
  listSkipped,
  listThreads,
  loadSample,
  matchSkippedRow,
  readFile,
  summarizeThreads,
} from './readInput';

const readSample = (name, options) => readFile(name, loadSample(name), options);

test('pasted-codes.txt gives each code as written, with its count', async () => {
  const source = await readSample('pasted-codes.txt');
  expect(summarizeThreads(source).join(', ')).toBe(
    'DMC 310, DMC 321 x2, DMC b5200, DMC 797 x3, DMC white, DMC ecru, DMC 666 x2, DMC 3 x0.5, DMC 310, DMC 99999',
  );
});

test('semicolons-and-title.csv gives three threads between its title and its total', async () => {
  const { rows } = await readSample('semicolons-and-title.csv');
  expect(rows).toMatchObject([
    matchSkippedRow(/title/),
    { location: 'Line 4', brand: 'DMC', code: '310', skeins: 2.5, notes: 'top drawer; left' },
    { location: 'Line 6', brand: 'DMC', code: 'Écru', skeins: 0.75, notes: null },
    { location: 'Line 7', brand: 'DMC', code: '3865', skeins: 1 },
    matchSkippedRow(/total/),
  ]);
});

test('with-unowned-rows.csv lists the thread that is not owned', async () => {
  const { rows } = await readSample('with-unowned-rows.csv');
  expect(rows).toMatchObject([
    { brand: 'Acme', code: '1', name: 'Ink', hex: '#101820', skeins: null },
    matchSkippedRow(/not owned/),
    { brand: 'Acme', code: '3', name: 'Clay', hex: '#B5651D', skeins: null },
  ]);
});

test('owned-and-to-buy.csv takes its counts from Owned', async () => {
  const source = await readSample('owned-and-to-buy.csv');
  expect(summarizeThreads(source)).toEqual(['DMC 310 x1', 'DMC 321 x3']);
});

test('excel-damaged-hex.csv falls back to its RGB columns and invents no color', async () => {
  const { rows } = await readSample('excel-damaged-hex.csv');
  expect(rows.map(({ hex }) => hex)).toEqual(['#835E39', '#056517', null]);
});

describe('pattern-key.txt', () => {
  test('gives the stitches for the expected estimates', async () => {
    const threads = listThreads(await readSample('pattern-key.txt', AS_PATTERN));
    const estimates = threads.map(
      ({ code, usage }) => `${code}: ${estimateSkeins(usage, DEFAULT_ESTIMATE_SETTINGS)}`,
    );
    expect(estimates).toEqual(['310: 2.75', '3865: 0.75', 'B5200: 0.25']);
  });

  test('gives its title and fabric count', async () => {
    const source = await readSample('pattern-key.txt', AS_PATTERN);
    expect(source).toMatchObject({ title: 'Harbor at dusk', fabricCount: 14, strandCount: null });
  });
});

describe('quirks.oxs', () => {
  test('gives one row per entry or blend part, and none for the cloth', async () => {
    const { rows } = await readSample('quirks.oxs', AS_PATTERN);
    expect(listThreads({ rows })).toMatchObject([
      { brand: 'DMC', code: '310', usage: { crossCount: 1, fixedStrandCrossCount: 0 } },
      { brand: 'DMC', code: '310', usage: { crossCount: 0, fixedStrandCrossCount: 2.4 } },
      { brand: 'DMC', code: '158', hex: '#303065', usage: { crossCount: 0.5 } },
      { brand: 'DMC', code: '208', hex: '#824596', usage: { crossCount: 0.5 } },
      { brand: 'Anchor', code: '46', hex: '#C81432', usage: { crossCount: 1 } },
    ]);
  });

  test('lists the beads and the unused entry', async () => {
    const source = await readSample('quirks.oxs', AS_PATTERN);
    expect(listSkipped(source)).toEqual([matchSkippedRow(/beads/), matchSkippedRow(/uses none/)]);
  });

  test('gives its title, fabric count and strands', async () => {
    const source = await readSample('quirks.oxs', AS_PATTERN);
    expect(source).toMatchObject({ title: 'Tea & toast', fabricCount: 16, strandCount: 2 });
  });
});
