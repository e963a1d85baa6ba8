import { groupBy } from '../../../domain/collections';
import type { ImportRow } from '../../../domain/import/importRow';
import { InputError } from '../../../domain/parsing';
import type { ImportSource, ReadOptions } from '../importSource';
import {
  createUsage,
  findMostCommon,
  normalizeTitle,
  parseStrandCount,
  validateFabricCount,
} from '../patternSettings';
import { createSkippedRow, createThreadRow, shortenText, UNUSED_REASON } from '../rows';
import { countStrands, listPaletteThreads } from './paletteThreads';
import { parseChart, type Chart, type PaletteItem } from './parseChart';
import { createTally, parseDecimal, type StitchTally } from './stitchTally';

interface PaletteEntry extends PaletteItem {
  readonly index: number;
  readonly isIndexShared: boolean;
  readonly tally: StitchTally;
}

const CLOTH_INDEX = 0;
const DEFAULT_BACK_STITCH_STRANDS = 1;
const MAX_CROSS_COUNT = 1e9;
const BEAD_LABEL_PATTERN = /\b(beads?|mill hill)\b/i;

function listEntries({ palette, tallies }: Chart): PaletteEntry[] {
  const items = palette.map((item, position) => {
    const index = parseDecimal(item.attributes.index);
    return { ...item, index: Number.isInteger(index) ? index : position };
  });
  const itemsByIndex = groupBy(items, ({ index }) => index);
  return items
    .filter(({ index }) => index !== CLOTH_INDEX)
    .map((item) => ({
      ...item,
      isIndexShared: itemsByIndex.get(item.index)?.length !== 1,
      tally: tallies.get(item.index) ?? createTally(),
    }));
}

function sumCrosses(tally: StitchTally): number {
  return tally.crossCount + tally.backStitchCrossCount + tally.fixedStrandCrossCount;
}

function findSkipReason({ tally, isIndexShared }: PaletteEntry, label: string): string | null {
  const crossCount = sumCrosses(tally);
  if (BEAD_LABEL_PATTERN.test(label) || (crossCount === 0 && tally.beadCount > 0)) {
    return 'The pattern uses it for beads, not thread.';
  }
  if (crossCount === 0) return UNUSED_REASON;
  if (crossCount > MAX_CROSS_COUNT) return 'Its stitches are too long to be real.';
  return isIndexShared
    ? 'Another color has the same palette number, so its stitches are unclear.'
    : null;
}

function readEntry(
  entry: PaletteEntry,
  commonStrandCount: number | null,
  defaultBrand: string,
): ImportRow[] {
  const { attributes, tally } = entry;
  const label = `${attributes.number ?? ''} ${attributes.name ?? ''}`.replace(/\s+/g, ' ').trim();
  const origin = { location: `Color ${entry.index}`, sourceText: shortenText(label) };
  const skipReason = findSkipReason(entry, label);
  if (skipReason !== null) return [createSkippedRow(origin, skipReason)];

  const crosses = createUsage(tally.crossCount, countStrands(entry), commonStrandCount);
  const backStitchStrands = parseStrandCount(attributes.bsstrands) ?? DEFAULT_BACK_STITCH_STRANDS;
  const fixedStrandCrossCount =
    crosses.fixedStrandCrossCount +
    tally.fixedStrandCrossCount +
    tally.backStitchCrossCount * backStitchStrands;
  return listPaletteThreads(entry, defaultBrand).map(({ share, ...thread }) => {
    if (thread.code === '' && share < 1) {
      return createSkippedRow(origin, 'One thread of this blend has no code.');
    }
    const usage = {
      crossCount: crosses.crossCount * share,
      fixedStrandCrossCount: fixedStrandCrossCount * share,
    };
    return createThreadRow(origin, { ...thread, usage });
  });
}

/** Reads an Open Cross Stitch pattern: one row per palette entry, or per part of a blend. */
export async function readOxs(text: string, options: ReadOptions): Promise<ImportSource> {
  const chart = await parseChart(text, options);
  const entries = listEntries(chart);
  if (entries.every(({ tally }) => sumCrosses(tally) === 0)) {
    throw new InputError(
      'This pattern has no stitches in any thread. Export it again with its palette and stitches.',
    );
  }
  const strandCount = findMostCommon(
    entries.filter(({ tally }) => tally.crossCount > 0).map(countStrands),
  );
  return {
    rows: entries.flatMap((entry) => readEntry(entry, strandCount, options.defaultBrand)),
    columns: null,
    title: normalizeTitle(chart.properties.charttitle ?? ''),
    fabricCount: validateFabricCount(parseDecimal(chart.properties.stitchesperinch)),
    strandCount,
  };
}
