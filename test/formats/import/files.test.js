import { MAX_FILE_BYTES, MAX_IMPORT_ROWS } from '../../../src/domain/inputLimits';
import { listThreads, matchInputError, readFile, readText } from './readInput';

test.each([
  ['stash.xlsx', 'PK\x03\x04', /“stash.xlsx” is a spreadsheet workbook.*CSV/],
  ['stash.csv', 'PK\x03\x04', /workbook or a ZIP/],
  ['download', '%PDF-1.7', /is a PDF.*paste/],
  ['rose.XSD', 'data', /Export it as OXS/],
  ['stash.csv', new Uint8Array([0xc9, 0x63, 0x72, 0x75]), /UTF-8/],
  ['stash.csv', ' \n', /is empty/],
])('refuses %s with the content %j by its cause', async (name, content, message) => {
  await expect(readFile(name, content)).rejects.toMatchObject(matchInputError(message));
});

test('refuses a file over the size limit', async () => {
  await expect(readFile('big.oxs', new Uint8Array(MAX_FILE_BYTES + 1))).rejects.toMatchObject(
    matchInputError(/over 64 MB/),
  );
});

test.each(['310\n', '310 ', '310,2\n'])(
  'refuses more repeats of %j than the row limit',
  async (row) => {
    await expect(readText(row.repeat(MAX_IMPORT_ROWS + 1))).rejects.toMatchObject(
      matchInputError(/over 100,000 rows/),
    );
  },
);

test('reads all of a 50,000-row table', async () => {
  const lines = Array.from({ length: 50_000 }, (_, index) => `Acme,${index},#102030,1`);
  const source = await readFile('big.csv', ['Brand,Code,Hex,Skeins', ...lines].join('\n'));
  expect(listThreads(source)).toHaveLength(50_000);
});

test('empty text has no rows', async () => {
  expect(await readText(' \n')).toMatchObject({ rows: [], columns: null, title: null });
});

test('rejects if the signal is already aborted', async () => {
  await expect(readText('310', { signal: AbortSignal.abort() })).rejects.toMatchObject({
    name: 'AbortError',
  });
});
