import { AS_PATTERN, listThreads, matchSkippedRow, readText, summarizeThreads } from './readInput';

const CELLS = [
  ['Brand', 'Code', 'Name', 'Hex', 'Skeins'],
  ['DMC', '310', 'Black', '#000000', '2.5'],
  ['DMC', '321', 'Red', '#C72B3B', '1'],
  ['Anchor', '46', 'Crimson Red', '#C81432', '0'],
];
const EXPECTED_THREADS = CELLS.slice(1).map(([brand, code, name, hex, skeins]) => ({
  brand,
  code,
  name,
  hex,
  skeins: Number(skeins),
}));

const joinCells = (rows, delimiter = ',') => rows.map((row) => row.join(delimiter)).join('\n');
const mapCells = (transform) => CELLS.map((row) => row.map(transform));
const CSV = joinCells(CELLS);

test.each([
  ['commas', CSV],
  ['tabs', joinCells(CELLS, '\t')],
  ['pipes', joinCells(CELLS, ' | ')],
  ['semicolons and decimal commas', joinCells(CELLS, ';').replace('2.5', '2,5')],
  [
    'fixed widths',
    joinCells(
      mapCells((cell) => cell.padEnd(14)),
      '',
    ),
  ],
  ['a sep= line', `sep=;\n${joinCells(CELLS, ';')}`],
  ['quoted cells', joinCells(mapCells((cell) => `"${cell}"`))],
  ['a BOM and CRLF', `\uFEFF${CSV.replaceAll('\n', '\r\n')}`],
  ['mixed line ends', CSV.replace('\n', '\r')],
  ['other letter cases', CSV.replace(/^.*/, (line) => line.toUpperCase()).replace('DMC', 'dmc')],
  ['reversed columns', joinCells(CELLS.map((row) => [...row].reverse()))],
  ['title and comment lines', `My floss, 2024\n# kept since May\n\n${CSV}`],
  ['empty rows', CSV.replaceAll('\n', '\n,,,,\n\n')],
  ['a total row', `${CSV}\nTotal,3,,,3.5`],
  ['a repeated header', `${CSV}\n${CELLS[0].join()}`],
  ['no header', joinCells(CELLS.slice(1))],
  ['no header and tabs', joinCells(CELLS.slice(1), '\t')],
])('a table with %s gives the same threads', async (_description, text) => {
  expect(listThreads(await readText(text))).toMatchObject(EXPECTED_THREADS);
});

describe('column roles', () => {
  test.each(['Floss#', 'DMC Number', 'id', 'colorCode', 'Number', 'DMC', 'Colour', 'Artikel'])(
    '%j heads the codes',
    async (title) => {
      expect(summarizeThreads(await readText(`Qty,${title}\n2,310`))).toEqual(['DMC 310 x2']);
    },
  );

  test('each column has a title, a sample value and a role', async () => {
    expect((await readText('Code,,Owned\n310,top,\n321,,2')).columns).toEqual([
      { title: 'Code', sampleValue: '310', role: 'code' },
      { title: 'Column 2', sampleValue: 'top', role: 'ignore' },
      { title: 'Owned', sampleValue: '2', role: 'skeins' },
    ]);
  });

  test.each([
    ['a brand that heads the codes applies to them', 'Anchor,Qty\n403,2', ['Anchor 403 x2']],
    ['the chosen brand wins among brand columns', 'Anchor,DMC,Qty\n403,310,2', ['DMC 310 x2']],
    ['row numbers are not codes', 'No.,DMC,Qty\n1,310,2', ['DMC 310 x2']],
    ['row numbers are not counts', '1,310,Black\n2,321,Red', ['DMC 310', 'DMC 321']],
    [
      'a row may name the next brand',
      'Code,Qty\n310,1\nAnchor,\n46,2',
      ['DMC 310 x1', 'Anchor 46 x2'],
    ],
    ['blocks may be side by side', 'DMC,Qty,DMC,Qty\n310,1,321,2', ['DMC 310 x1', 'DMC 321 x2']],
    ['small numbers beside codes are counts', '310,2\n321,1', ['DMC 310 x2', 'DMC 321 x1']],
    ['a row with a code is no header', '310\tThread\tin stock', ['DMC 310']],
    ['a year may be a title', 'Code,Qty,2024\n310,2,9', ['DMC 310 x2']],
    ['one copied row is a table', '310\tBlack\t2', ['DMC 310 x2']],
    ['a header makes single spaces columns', 'Code Qty\n310 2', ['DMC 310 x2']],
    ['a checkbox may be beside a count', 'Code,Owned,Qty\n310,TRUE,2\n321,FALSE,1', ['DMC 310 x2']],
  ])('%s', async (_description, text, expectedThreads) => {
    expect(summarizeThreads(await readText(text))).toEqual(expectedThreads);
  });

  test('a table without a code column returns its columns and lists its rows', async () => {
    const { columns, rows } = await readText('Name,Qty\nOnyx,2');
    expect(columns.map(({ role }) => role)).toEqual(['name', 'skeins']);
    expect(rows).toEqual([matchSkippedRow(/No column is set to Code/)]);
  });

  test('two possible count columns are not guessed between', async () => {
    const { rows } = await readText('310,Black,2,5\n321,Red,1,7');
    expect(rows).toEqual(Array(2).fill(matchSkippedRow(/which column holds the count/)));
  });

  test('columnRoles overrides the detected roles', async () => {
    const columnRoles = ['code', 'name', 'ignore', 'skeins'];
    const source = await readText('310,Black,2,5\n321,Red,1,7', { columnRoles });
    expect(summarizeThreads(source)).toEqual(['DMC 310 x5', 'DMC 321 x7']);
  });
});

describe('cells', () => {
  test.each([
    ['310.0', { code: '310' }],
    ['3,865', { code: '3865' }],
    ['#310', { code: '310' }],
    ['Anchor 403', { brand: 'Anchor', code: '403' }],
    ['310 - Black', { code: '310', name: 'Black' }],
  ])('reads the code %j', async (cell, expectedRow) => {
    expect((await readText(`Code;Qty\n${cell};1`)).rows).toMatchObject([expectedRow]);
  });

  test.each([
    ['aa3355', '#AA3355'],
    ['#A35', '#AA3355'],
    ['(170, 51, 85)', '#AA3355'],
    ['123', null],
    ['56517', null],
    ['8.35E+41', null],
    ['(300, 0, 0)', null],
  ])('reads the color %j as %j', async (cell, hex) => {
    expect((await readText(`Code;Hex\n310;${cell}`)).rows).toMatchObject([{ hex }]);
  });

  test('a valid hex wins over the RGB columns', async () => {
    const { rows } = await readText('Code,Red,Green,Blue,Hex\n309,80,80,80,B04040');
    expect(rows).toMatchObject([{ hex: '#B04040' }]);
  });

  test.each([
    ['310,2,5', /more cells/],
    ['310,', /count is blank/],
    ['310,no', /not owned/],
    ['310,lots', /not a number/],
    ['310,"1,000"', /could mean 1 or 1000/],
    [',2', /no code/],
    ['Reds,', /not a thread code/],
  ])('lists the row %j with its cause', async (line, reason) => {
    const { rows } = await readText(`Code,Qty\n321,1\n${line}`);
    expect(rows).toMatchObject([{ code: '321' }, matchSkippedRow(reason)]);
  });

  test('lists a row whose status is not recognized', async () => {
    const { rows } = await readText('Code,Status\n310,lent');
    expect(rows).toEqual([matchSkippedRow(/“lent” does not say/)]);
  });

  test('lists a row whose name is over the limit', async () => {
    const { rows } = await readText(`Code,Name\n310,${'n'.repeat(201)}`);
    expect(rows).toEqual([matchSkippedRow(/name is longer than 200/)]);
  });

  test('an unclosed quote does not absorb the rows after it', async () => {
    const source = await readText('Code,Notes,Qty\n310,"top,1\n321,,2');
    expect(summarizeThreads(source)).toEqual(['DMC 310 x1', 'DMC 321 x2']);
  });

  test('line numbers count the lines within a quoted cell', async () => {
    const { rows } = await readText('Code,Notes,Dye lot\n310,"top\nleft",A7\n321,,');
    expect(rows).toMatchObject([
      { location: 'Line 2', notes: 'top\nleft', dyeLot: 'A7' },
      { location: 'Line 4' },
    ]);
  });
});

describe('pattern keys', () => {
  test.each([
    ['Count as stitches', 'DMC,Count\n310,4000\n321,120'],
    ['no header', '310\t4000\n321\t120'],
    ['single spaces', '310 4000\n321 120'],
    ['single spaces and names', 'Sym DMC Name Stitches\n* 310 Black 4,000\n7 321 Red 120'],
    ['a quote and a hash as symbols', 'Sym\tDMC\tStitches\n"\t310\t4000\n#\t321\t120'],
    [
      'empty fixed-width cells',
      'Sym  DMC  Name   Stitches\n     310  Black  4000\no    321         120',
    ],
    ['skeins that are not quarters', 'DMC,Stitches,Skeins\n310,4000,2.3\n321,120,0.1'],
    ['an unused color', 'DMC,Stitches\n310,4000\n666,0\n321,120'],
    ['a status column', 'DMC,Stitches,Status\n310,4000,owned\n321,120,to buy'],
  ])('reads a key with %s', async (_description, text) => {
    const source = await readText(text, AS_PATTERN);
    expect(summarizeThreads(source)).toEqual(['DMC 310 4000 crosses', 'DMC 321 120 crosses']);
  });

  test('stated skeins win over stitches', async () => {
    const source = await readText('DMC,Stitches,Skeins\n310,4000,3', AS_PATTERN);
    expect(summarizeThreads(source)).toEqual(['DMC 310 x3']);
  });

  test('a single-spaced header names the last column', async () => {
    const source = await readText('DMC Name Stitches\n310 Black 12\n321 Red 30', AS_PATTERN);
    expect(summarizeThreads(source)).toEqual(['DMC 310 12 crosses', 'DMC 321 30 crosses']);
  });

  test('counts under an unknown title are not dropped silently', async () => {
    const { rows } = await readText('DMC,Name,Kreuze\n310,Black,4000', AS_PATTERN);
    expect(rows).toEqual([matchSkippedRow(/which column holds the count/)]);
  });

  test('a row with its own strand count keeps it', async () => {
    const source = await readText('DMC,Strands,Stitches\n310,2,10\n321,3,10\n666,2,10', AS_PATTERN);
    expect(source.strandCount).toBe(2);
    expect(source.rows[1].usage).toEqual({ crossCount: 0, fixedStrandCrossCount: 30 });
  });
});
