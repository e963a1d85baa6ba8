import { listReferenceColors } from '../../../src/domain/reference/referenceColors';
import { AS_PATTERN, listSkipped, matchSkippedRow, readText, summarizeThreads } from './readInput';

test.each([
  '321 x2',
  '2x 321',
  '321 ×2',
  '321:2',
  '321 (2)',
  '321 - 2 skeins',
  '321-2 skeins',
  '321 x 2 skeins',
  '321x2',
  '2x321',
  '321 x 2',
  '2 x 321',
  '321 2x',
  '321 - 2',
  '321, 2 skeins',
  '2 skeins of DMC 321',
])('reads %j as two skeins of 321', async (text) => {
  const { rows } = await readText(text);
  expect(rows).toMatchObject([{ brand: 'DMC', code: '321', name: null, skeins: 2 }]);
});

test.each([
  ['666 (½)', 0.5],
  ['666 x1.5', 1.5],
  ['666 x1 1/2', 1.5],
  ['666×1½', 1.5],
  ['666 (1,5)', 1.5],
  ['666 x0,25', 0.25],
  ['666 x0', 0],
])('reads %j as %d skeins', async (text, skeins) => {
  expect((await readText(text)).rows).toMatchObject([{ code: '666', skeins }]);
});

test.each([
  ['an unmarked number', '310 2', ['310', '2']],
  ['a grid of cells', '310\t321\t666\n797\t3865\t3', ['310', '321', '666', '797', '3865', '3']],
  [
    'codes that could be RGB',
    '1,150,151,152\n2,208,209,210',
    '1 150 151 152 2 208 209 210'.split(' '),
  ],
  ['a line that starts with its brand', 'DMC, 310 x2, 321 x3', ['310', '321']],
  ['a numbered list', '1. 310\n2) 321\n- 666', ['310', '321', '666']],
  ['decorated codes', 'DMC310, #321 and "E168".', ['310', '321', 'E168']],
  ['a code right after a count', '310 x1,321', ['310', '321']],
])('reads only the codes in %s', async (_description, text, expectedCodes) => {
  expect((await readText(text)).rows.map(({ code }) => code)).toEqual(expectedCodes);
});

test.each([' ', ', ', ';', '\n', '\t'])(
  'reads the whole DMC card joined by %j',
  async (separator) => {
    const codes = listReferenceColors().map(({ code }) => code);
    const { rows } = await readText(codes.join(separator));
    expect(rows.map(({ code }) => code)).toEqual(codes);
  },
);

test('a brand word switches the brand from there on', async () => {
  const source = await readText('310 anc 403, 46\n47\nDMC: 666');
  expect(summarizeThreads(source)).toEqual([
    'DMC 310',
    'Anchor 403',
    'Anchor 46',
    'Anchor 47',
    'DMC 666',
  ]);
});

test('rows of codes of a brand without a reference table are not colors', async () => {
  const { rows } = await readText('403, 46, 47, 9\n1, 2, 100, 120', { defaultBrand: 'Anchor' });
  expect(rows.map(({ code }) => code).join()).toBe('403,46,47,9,1,2,100,120');
});

test('an unknown brand may have words as codes', async () => {
  const source = await readText('Onyx, White Lightning x2', { defaultBrand: 'Weeks' });
  expect(summarizeThreads(source)).toEqual(['Weeks Onyx', 'Weeks White Lightning x2']);
});

test.each([
  ['3865', 'Winter White'],
  ['24', 'White Lavender'],
  ['B5200', 'White'],
])('"White" in "%s %s" is part of the name', async (code, name) => {
  expect((await readText(`${code} ${name}`)).rows).toMatchObject([{ code, name }]);
});

test('a mistyped word among codes is listed and costs no code', async () => {
  const source = await readText('310 321 ecur 666');
  expect(summarizeThreads(source)).toEqual(['DMC 310', 'DMC 321', 'DMC 666']);
  expect(listSkipped(source)).toMatchObject([{ location: 'Line 1', sourceText: 'ecur' }]);
});

test('the number in a label is not a code', async () => {
  expect(summarizeThreads(await readText('Box 1: 310, 321'))).toEqual(['DMC 310', 'DMC 321']);
});

test.each([
  ['310 x1,5', /could be 1\.5 skeins/],
  ['2 x 3', /Either side/],
  ['310-320', /range/],
  ['1 - 35', /range/],
  ['310 (403)', /code or a count/],
  ['310 (Anchor 403)', /not a code/],
  ['310 Black 2', /may not be a code/],
  ['2 black', /code or a count/],
  ['310 1.5', /count like x2/],
  ['310 x0.3', /quarter skeins/],
  ['310 x-1', /below zero/],
  ['310 x2 (3)', /more than one count/],
  ['403 Anchor', /brand before the code/],
  ['310 out of stock', /not owned/],
  ['310 - 400 stitches', /counted in skeins/],
  ['Page 2', /does not start with a thread code/],
  ['Total: 12', /title or a note/],
  ['Aida, 14 count', /title or a note/],
])('lists %j with its cause', async (text, reason) => {
  expect((await readText(text)).rows).toEqual([matchSkippedRow(reason)]);
});

describe('a list for a pattern', () => {
  test('takes stitches or skeins', async () => {
    const source = await readText(
      '310 - 4,000 stitches\n321 Red (120 sts)\n666 2 skeins',
      AS_PATTERN,
    );
    expect(summarizeThreads(source)).toEqual([
      'DMC 310 4000 crosses',
      'DMC 321 120 crosses',
      'DMC 666 x2',
    ]);
  });

  test('lists a stitch count that could be two numbers', async () => {
    const { rows } = await readText('310 2 200 stitches', AS_PATTERN);
    expect(rows).toEqual([matchSkippedRow(/one number or two/)]);
  });

  test('takes its title and settings from the lines above it', async () => {
    const source = await readText('Rose, 28 count over 2, 3 strands\n310 x2', AS_PATTERN);
    expect(source).toMatchObject({ title: 'Rose', fabricCount: 14, strandCount: 3 });
  });
});
