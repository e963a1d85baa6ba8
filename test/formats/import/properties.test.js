import * as fc from 'fast-check';
import { createRecords } from '../../../src/domain/records';
import { MAX_TEXT_LENGTHS } from '../../../src/domain/inputLimits';
import { InputError } from '../../../src/domain/parsing';
import { isSkeinQuantity } from '../../../src/domain/quantity';
import { listReferenceColors } from '../../../src/domain/reference/referenceColors';
import { createIdentity } from '../../../src/domain/threadKey';
import { writeStockCsv } from '../../../src/formats/stockCsv';
import { loadSample, readFile, readText } from './readInput';

const FRAGMENTS = [
  ...'310 2 B5200 white DMC Anchor Code Qty Stitches Name Total Black x × ½ 1,5 skeins #AA3355'.split(
    ' ',
  ),
  ...' ,;:"()#-|\t\n\r',
  '  ',
  'sep=',
  '<chart>',
  '</chart>',
];
const SAMPLE_NAMES = [
  'excel-damaged-hex.csv',
  'owned-and-to-buy.csv',
  'pasted-codes.txt',
  'pattern-key.txt',
  'quirks.oxs',
  'semicolons-and-title.csv',
  'with-unowned-rows.csv',
];

const purposes = fc.constantFrom('stock', 'pattern');
const fragmentTexts = fc.string({
  unit: fc.constantFrom(...FRAGMENTS),
  maxLength: 40,
  size: 'max',
});

function expectValidRow(row) {
  if (row.kind === 'skipped') {
    expect(row.reason).toMatch(/\S/);
    return;
  }
  expect(row.brand).toMatch(/\S/);
  expect(row.code).toMatch(/\S/);
  expect(row.hex ?? '#000000').toMatch(/^#[0-9A-F]{6}$/);
  expect(isSkeinQuantity(row.skeins ?? 1)).toBe(true);
  expect(Object.values(row.usage ?? {}).every(Number.isFinite)).toBe(true);
  for (const [field, maxLength] of Object.entries(MAX_TEXT_LENGTHS)) {
    expect(row[field]?.length ?? 0).toBeLessThanOrEqual(maxLength);
  }
}

function expectRowsOrRefusal(sourcePromise) {
  return sourcePromise.then(
    ({ rows }) => rows.forEach(expectValidRow),
    (error) => expect(error).toBeInstanceOf(InputError),
  );
}

test('arbitrary text gives valid rows or a refusal', async () => {
  const texts = fc.oneof(fc.string({ unit: 'binary', size: 'medium' }), fragmentTexts);
  const property = fc.asyncProperty(texts, purposes, (text, purpose) =>
    expectRowsOrRefusal(readText(text, { purpose })),
  );
  await fc.assert(property, { seed: 5, numRuns: 3000 });
});

test.each(SAMPLE_NAMES)('mutations of %s give valid rows or a refusal', async (name) => {
  const sample = loadSample(name).toString();
  const edits = fc.array(
    fc.tuple(
      fc.nat(sample.length),
      fc.nat(8),
      fc.constantFrom('', '<', '>', '&', '1e308', ...FRAGMENTS),
    ),
    { maxLength: 5 },
  );
  const property = fc.asyncProperty(edits, purposes, (editList, purpose) => {
    const text = editList.reduce(
      (result, [index, length, insertion]) =>
        result.slice(0, index) + insertion + result.slice(index + length),
      sample,
    );
    return expectRowsOrRefusal(readFile(name, text, { purpose }));
  });
  await fc.assert(property, { seed: 6, numRuns: 400 });
});

test('every row of a table is imported or listed, once', async () => {
  const cells = fc
    .oneof(fc.string(), fc.constantFrom(...FRAGMENTS))
    .map((cell) => cell.replace(/[\r\n"]/g, ''));
  const lines = fc
    .array(cells, { maxLength: 4 })
    .map((row) => row.join())
    .filter((line) => /[^\s,]/.test(line));
  const property = fc.asyncProperty(fc.array(lines), purposes, async (body, purpose) => {
    const { rows } = await readText(['Code,Skeins,Brand,Name,Hex', ...body].join('\n'), {
      purpose,
    });
    expect(rows.map(({ location }) => location)).toEqual(
      body.map((_, index) => `Line ${index + 2}`),
    );
  });
  await fc.assert(property, { seed: 7, numRuns: 1000 });
});

test('every line with a digit is imported or listed, whatever the layout', async () => {
  const unit = fc.constantFrom(
    ...'310 2 B5200 white DMC Black x ½ 1,5'.split(' '),
    ...' ,;:()#-|\t',
    '  ',
  );
  const property = fc.asyncProperty(
    fc.array(fc.string({ unit })),
    purposes,
    async (lines, purpose) => {
      const { rows } = await readText(lines.join('\n'), { purpose });
      const expectedLocations = lines.flatMap((line, index) =>
        /\d/.test(line) ? `Line ${index + 1}` : [],
      );
      expect(rows.map(({ location }) => location)).toEqual(
        expect.arrayContaining(expectedLocations),
      );
    },
  );
  await fc.assert(property, { seed: 8, numRuns: 2000 });
});

test('lines of DMC codes above 35 are never mistaken for a table', async () => {
  const codes = listReferenceColors()
    .map(({ code }) => code)
    .filter((code) => code.length > 2);
  const grids = fc.array(fc.array(fc.constantFrom(...codes), { minLength: 1, maxLength: 5 }));
  const separators = fc.constantFrom(',', ', ', ';', ' ', '  ');
  const property = fc.asyncProperty(
    grids,
    separators,
    purposes,
    async (grid, separator, purpose) => {
      const { rows } = await readText(grid.map((row) => row.join(separator)).join('\n'), {
        purpose,
      });
      expect(rows.map(({ code }) => code)).toEqual(grid.flat());
    },
  );
  await fc.assert(property, { seed: 9, numRuns: 1000 });
});

test('the CSV export imports back exactly', async () => {
  const texts = fc
    .oneof(
      fc.string({ unit: 'grapheme' }),
      fc.string(),
      fc.constantFrom(
        '=SUM(A1)',
        '-Red',
        "'=x",
        'Total',
        'DMC 310',
        '310.0',
        '# 5',
        'anc',
        'code',
        'a,"b"\nc',
      ),
    )
    .map((text) => text.trim())
    .filter((text) => text !== '');
  const threads = fc.record({
    brand: texts,
    code: texts,
    name: fc.option(texts),
    hex: fc.stringMatching(/^#[0-9A-F]{6}$/),
    skeins: fc.nat(39_996).map((quarterCount) => quarterCount / 4),
  });
  const stashes = fc.uniqueArray(threads, {
    selector: ({ brand, code }) => createIdentity(brand, code).key,
  });
  const property = fc.asyncProperty(stashes, async (stash) => {
    const storedThreads = stash.map((thread, index) => ({
      id: String(index),
      ...thread,
      ...createIdentity(thread.brand, thread.code),
      ownedSkeins: thread.skeins,
    }));
    const records = createRecords({
      threads: storedThreads,
      projects: [],
      requirements: [],
      shoppingChecks: [],
    });
    const { rows } = await readFile('stock.csv', writeStockCsv(records));
    expect(rows).toHaveLength(stash.length);
    for (const thread of stash) expect(rows).toContainEqual(expect.objectContaining(thread));
  });
  await fc.assert(property, { seed: 10, numRuns: 500 });
});
