import {
  AS_PATTERN,
  listSkipped,
  listThreads,
  matchSkippedRow,
  readText,
  summarizeThreads,
} from './readInput';

test.each([
  ['checkbox symbols', '☑ 310\n☐ 321'],
  ['Markdown checkboxes', '- [x] 310\n- [ ] 321'],
  ['labels', 'Need: 321\nBox 1: 310'],
  ['headings', 'Have\n310\n\nWishlist\nDMC:\n321'],
  ['a heading row in a table', 'Code,Name\n310,Black\nTo buy,\n321,Red'],
])('a thread marked as not owned by %s is listed', async (_, text) => {
  const source = await readText(text);
  expect(summarizeThreads(source)).toEqual(['DMC 310']);
  expect(listSkipped(source)).toContainEqual(matchSkippedRow(/not owned/));
});

test('three or more lines of a code and a small number are codes with skeins', async () => {
  expect(summarizeThreads(await readText('310 2\n321 1\n666 3'))).toEqual([
    'DMC 310 x2',
    'DMC 321 x1',
    'DMC 666 x3',
  ]);
});

test.each([
  ['a symbol', '1 DMC 310 Black\n2 DMC 321 Red'],
  ['a symbol and strands', '4 2 DMC 310 Black\n7 2 DMC 321 Red'],
])('%s before the brand is not imported as a code', async (_, text) => {
  expect(summarizeThreads(await readText(text, AS_PATTERN))).toEqual(['DMC 310', 'DMC 321']);
});

test.each(['310: 1250\n3865: 12', '310 (1,250), 3865 (12)'])(
  'one large count makes every count in %j stitches',
  async (text) => {
    expect(summarizeThreads(await readText(text, AS_PATTERN))).toEqual([
      'DMC 310 1250 crosses',
      'DMC 3865 12 crosses',
    ]);
  },
);

test('a count in words is listed', async () => {
  expect((await readText('701 half skein')).rows).toEqual([matchSkippedRow(/in digits/)]);
});

test('a status word does not become the name', async () => {
  expect(listThreads(await readText('666 low'))).toMatchObject([{ code: '666', name: null }]);
});

test('a "Full skeins" column holds the count', async () => {
  expect(summarizeThreads(await readText('Code,Full skeins\n310,3'))).toEqual(['DMC 310 x3']);
});
