import { groupBy, sumBy } from '../collections';
import { deltaE00 } from '../color/deltaE00';
import { convertHexToLab, getStoredLab } from '../color/lab';
import { isStorableText, MAX_SKEINS, MAX_TEXT_LENGTHS } from '../inputLimits';
import { formatSkeins } from '../quantity';
import type { Records, Thread, ThreadIdentity } from '../records';
import { estimateSkeins, type EstimateSettings } from '../skeinEstimate';
import { resolveThread, type ResolvedThread } from '../stock/identity';
import type { ImportRow, SkippedRow, ThreadRow } from './importRow';

export type ImportPurpose = 'stock' | 'pattern';

/** All input rows of one thread, combined. */
export interface ImportEntry extends ThreadIdentity {
  readonly name: string | null;
  /** Null if neither the records, the input nor a reference table gives a color. */
  readonly hex: string | null;
  /** Set if the input's color is far from the reference color. */
  readonly colorConflict: { readonly inputHex: string; readonly referenceHex: string } | null;
  readonly skeins: number;
  readonly isEstimate: boolean;
  readonly dyeLot: string | null;
  readonly notes: string | null;
  readonly thread: Thread | undefined;
}

export interface ImportPlan {
  readonly entries: readonly ImportEntry[];
  readonly skippedRows: readonly SkippedRow[];
}

export interface PlanOptions {
  readonly purpose: ImportPurpose;
  readonly estimateSettings: EstimateSettings;
  /** Colors that the user chose in the preview, by thread key. */
  readonly chosenColors: ReadonlyMap<string, string>;
}

const MIN_CONFLICT_DISTANCE = 10;

function findColorConflict(
  inputHex: string | undefined,
  { thread, reference }: ResolvedThread,
): ImportEntry['colorConflict'] {
  if (thread || !inputHex || !reference || inputHex === reference.hex) return null;
  const distance = deltaE00(convertHexToLab(inputHex), getStoredLab(reference));
  return distance >= MIN_CONFLICT_DISTANCE ? { inputHex, referenceHex: reference.hex } : null;
}

/** Sums stitches before estimating, so that each thread is rounded up only once. */
function sumSkeins(
  rows: readonly ThreadRow[],
  settings: EstimateSettings,
): Pick<ImportEntry, 'skeins' | 'isEstimate'> {
  const statedSkeins = sumBy(rows, (row) => row.skeins ?? (row.usage ? 0 : 1));
  const usages = rows.flatMap((row) => (row.skeins === null && row.usage ? [row.usage] : []));
  const hasStitches = usages.some((usage) => usage.crossCount + usage.fixedStrandCrossCount > 0);
  if (!hasStitches) return { skeins: statedSkeins, isEstimate: false };
  const totalUsage = {
    crossCount: sumBy(usages, (usage) => usage.crossCount),
    fixedStrandCrossCount: sumBy(usages, (usage) => usage.fixedStrandCrossCount),
  };
  return { skeins: statedSkeins + estimateSkeins(totalUsage, settings), isEstimate: true };
}

function joinDistinctValues(rows: readonly ThreadRow[], field: 'dyeLot' | 'notes'): string | null {
  return [...new Set(rows.flatMap((row) => row[field] ?? []))].join('; ') || null;
}

function createEntry(
  rows: readonly ThreadRow[],
  resolved: ResolvedThread,
  options: PlanOptions,
): ImportEntry {
  const { identity, thread, storedHex, reference } = resolved;
  const isStock = options.purpose === 'stock';
  const inputHex = rows.find((row) => row.hex !== null)?.hex ?? undefined;
  // A pattern prefers the reference color, so that one stash is compared on one scale.
  const defaultHex = isStock
    ? (inputHex ?? storedHex ?? reference?.hex)
    : (storedHex ?? reference?.hex ?? inputHex);
  return {
    ...identity,
    ...sumSkeins(rows, options.estimateSettings),
    name: thread?.name ?? rows.find((row) => row.name !== null)?.name ?? reference?.name ?? null,
    hex: thread?.hex ?? options.chosenColors.get(identity.key) ?? defaultHex ?? null,
    colorConflict: isStock ? findColorConflict(inputHex, resolved) : null,
    dyeLot: joinDistinctValues(rows, 'dyeLot'),
    notes: joinDistinctValues(rows, 'notes'),
    thread,
  };
}

function findSkipReason(entry: ImportEntry, purpose: ImportPurpose): string | null {
  if (entry.skeins > MAX_SKEINS) return `It adds up to more than ${formatSkeins(MAX_SKEINS)}.`;
  const texts = [entry.key, entry.name, entry.dyeLot, entry.notes];
  if (!texts.every(isStorableText)) return 'It has a character that can’t be saved.';
  if (purpose === 'pattern') return entry.skeins === 0 ? 'It needs no skeins.' : null;
  const isTooLong =
    (entry.dyeLot?.length ?? 0) > MAX_TEXT_LENGTHS.dyeLot ||
    (entry.notes?.length ?? 0) > MAX_TEXT_LENGTHS.notes;
  return isTooLong ? 'The dye lots or notes of its repeated rows are too long together.' : null;
}

/** Combines `rows` by thread. Every row ends up in an entry or in `skippedRows`. */
export function planImport(
  records: Records,
  rows: readonly ImportRow[],
  options: PlanOptions,
): ImportPlan {
  const entries: ImportEntry[] = [];
  const skippedRows = rows.filter((row) => row.kind === 'skipped');
  const resolvedRows = rows
    .filter((row) => row.kind === 'thread')
    .map((row) => ({ row, resolved: resolveThread(records, row.brand, row.code) }));

  for (const group of groupBy(resolvedRows, ({ resolved }) => resolved.identity.key).values()) {
    const entry = createEntry(
      group.map(({ row }) => row),
      group[0].resolved,
      options,
    );
    const reason = findSkipReason(entry, options.purpose);
    if (reason === null) {
      entries.push(entry);
      continue;
    }
    for (const { row } of group) {
      skippedRows.push({
        kind: 'skipped',
        location: row.location,
        sourceText: row.sourceText,
        reason,
      });
    }
  }
  return { entries, skippedRows };
}
