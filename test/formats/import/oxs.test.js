import { sumBy } from '../../../src/domain/collections';
import { generatePattern } from '../../support/generatePattern';
import {
  AS_PATTERN,
  loadSample,
  matchInputError,
  matchSkippedRow,
  readFile,
  summarizeThreads,
} from './readInput';

const BLACK = '<palette_item index="1" number="DMC 310"/>';
const formatStitch = (index) => `<stitch x="0" y="0" palindex="${index}"/>`;
const readPattern = (text, options) => readFile('Rose.oxs', text, { ...AS_PATTERN, ...options });
const readChart = (paletteItems, stitches) =>
  readPattern(
    `<chart><palette><palette_item number="cloth"/>${paletteItems}</palette>${stitches}</chart>`,
  );

describe('stitch weights', () => {
  test.each([
    ['<partstitch x="1" y="1" palindex1="0" palindex2="1" direction="1"/>', 0.75, 0],
    ['<partstitch x="1" y="1" palindex1="1" palindex2="0" direction="3"/>', 0.5, 0],
    ['<object x1="1" y1="1" palindex="1" objecttype="quarter"/>', 0.25, 0],
    ['<object x1="1" y1="1,5" palindex="1" objecttype="knot"/>', 0.4, 0],
    ['<backstitch x1="0" y1="0" x2="3" y2="4" palindex="1"/>', 0, 3],
    ['<backstitch x1="0" y1="0" x2="3" y2="4" x3="3" y3="9" palindex="1"/>', 0, 6],
    ['<backstitch x1="0" y1="0" x2="3" y2="4" palindex="1" strands="3"/>', 0, 9],
    ['<backstitch x1="0" y1="0" x2="3" y2="4" palindex="1" objecttype="bugle"/>', 0, 0],
    ['<object x1="1" y1="1" palindex="1" objecttype="bead3mm"/>', 0, 0],
    ['<stitch x="" y="1" palindex="1"/>', 0, 0],
    [`<special_stitch_models><model>${formatStitch(1)}</model></special_stitch_models>`, 0, 0],
  ])('%s adds %d crosses and %d fixed-strand crosses', async (element, crosses, fixedCrosses) => {
    const { rows } = await readChart(BLACK, formatStitch(1) + element);
    expect(rows[0].usage).toEqual({ crossCount: 1 + crosses, fixedStrandCrossCount: fixedCrosses });
  });

  test('back stitch uses the bsstrands of its entry', async () => {
    const { rows } = await readChart(
      '<palette_item number="310" bsstrands="2"/>',
      '<backstitch x1="0" y1="0" x2="5" y2="0" palindex="1"/>',
    );
    expect(rows[0].usage.fixedStrandCrossCount).toBe(6);
  });

  test('only entries with the most common strand count follow the strands setting', async () => {
    const items = [1, 3, 3].map((strands) => `<palette_item number="310" strands="${strands}"/>`);
    const source = await readChart(items.join(''), [1, 2, 3].map(formatStitch).join(''));
    expect(source.strandCount).toBe(3);
    expect(source.rows.slice(0, 2).map(({ usage }) => usage)).toEqual([
      { crossCount: 0, fixedStrandCrossCount: 1 },
      { crossCount: 1, fixedStrandCrossCount: 0 },
    ]);
  });
});

describe('palette', () => {
  test('splits brand and code at the last run of spaces', async () => {
    const { rows } = await readChart(
      '<palette_item number="Weeks Dye Works   1304"/>',
      formatStitch(1),
    );
    expect(rows).toMatchObject([{ brand: 'Weeks Dye Works', code: '1304' }]);
  });

  test('blend children share the stitches by their strands', async () => {
    const blends = '<blend number="DMC 326" strands="3"/><blend number="DMC 309" strands="1"/>';
    const source = await readChart(
      `<palette_item number="Blend 1">${blends}</palette_item>`,
      formatStitch(1),
    );
    expect(source.strandCount).toBe(4);
    expect(summarizeThreads(source)).toEqual(['DMC 326 0.75 crosses', 'DMC 309 0.25 crosses']);
  });

  test('lists the part of a blend that has no code', async () => {
    const { rows } = await readChart(
      '<palette_item number="DMC 158 [+]" name="Dusk"/>',
      formatStitch(1),
    );
    expect(rows).toMatchObject([{ code: '158' }, matchSkippedRow(/blend has no code/)]);
  });

  test('lists entries that share an index', async () => {
    const { rows } = await readChart(BLACK + BLACK.replace('310', '321'), formatStitch(1));
    expect(rows).toEqual(Array(2).fill(matchSkippedRow(/same palette number/)));
  });

  test('a chart without a title takes the file name', async () => {
    expect(await readChart(BLACK, formatStitch(1))).toMatchObject({
      title: 'Rose',
      fabricCount: null,
    });
  });
});

describe('refusals', () => {
  test.each([
    ['another XML document', '<?xml version="1.0"?><svg/>', /not an OXS pattern/],
    ['plain text', '310, 321', /not an OXS pattern/],
    ['deep nesting', `<chart>${'<a>'.repeat(500_000)}</chart>`, /nested too deep/],
    ['a closing tag within a comment', `<chart>${BLACK}<!-- </chart> -->`, /cut short/],
    ['a chart without stitches', `<chart>${BLACK}</chart>`, /no stitches/],
  ])('refuses %s', async (_description, text, message) => {
    await expect(readPattern(text)).rejects.toMatchObject(matchInputError(message));
  });

  test('refuses every truncation of a chart', async () => {
    const text = loadSample('quirks.oxs').toString().trimEnd();
    for (let length = text.indexOf('<properties'); length < text.length; length += 1) {
      await expect(readPattern(text.slice(0, length))).rejects.toMatchObject(
        matchInputError(/cut short/),
      );
    }
  });

  test('points to Import pattern when a pattern is read as stock', async () => {
    await expect(readFile('quirks.oxs', loadSample('quirks.oxs'))).rejects.toMatchObject(
      matchInputError(/Import pattern/),
    );
  });
});

describe('a 350,000-stitch pattern', () => {
  const text = generatePattern({ stitchCount: 350_000, colorCount: 90, seed: 6 });

  test('has every stitch counted', async () => {
    const { rows } = await readPattern(text);
    expect(rows).toHaveLength(90);
    expect(sumBy(rows, ({ usage }) => usage.crossCount)).toBe(350_000);
  });

  test('reports rising progress up to 1', async () => {
    const fractions = [];
    await readPattern(text, { onProgress: (fraction) => fractions.push(fraction) });
    expect(fractions.length).toBeGreaterThan(50);
    expect(fractions).toEqual([...fractions].sort((x, y) => x - y));
    expect(fractions.at(-1)).toBe(1);
  });

  test('stops at the next slice when a timer aborts it', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => setTimeout(() => controller.abort(), 0));
    await expect(
      readPattern(text, { signal: controller.signal, onProgress }),
    ).rejects.toMatchObject({ name: 'AbortError' });
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});
