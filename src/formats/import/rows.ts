import type { ImportRow, SkippedRow, ThreadRow } from '../../domain/import/importRow';
import { MAX_IMPORT_ROWS, MAX_TEXT_LENGTHS } from '../../domain/inputLimits';
import { InputError } from '../../domain/parsing';
import { formatNumber } from '../../domain/textFormat';
import { COLUMN_ROLE_LABELS } from './importSource';

export type RowOrigin = Pick<ImportRow, 'location' | 'sourceText'>;
export type Amount = Pick<ThreadRow, 'skeins' | 'usage'>;
type ThreadFields = Pick<ThreadRow, 'brand' | 'code'> &
  Partial<Omit<ThreadRow, 'kind' | keyof RowOrigin>>;

export const UNSTATED_AMOUNT: Amount = { skeins: null, usage: null };
export const UNUSED_REASON = 'The pattern uses none of it.';
export const NO_CODE_REASON = 'It has no code.';
export const NOTE_REASON = 'This is a title or a note.';

const MAX_EXCERPT_LENGTH = 80;
const TEXT_FIELDS = ['brand', 'code', 'name', 'dyeLot', 'notes'] as const;

export function shortenText(text: string): string {
  return text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH - 1)}…` : text;
}

export function quoteText(text: string): string {
  return `“${shortenText(text)}”`;
}

export function createLineOrigin(lineNumber: number, text: string): RowOrigin {
  return { location: `Line ${lineNumber}`, sourceText: shortenText(text) };
}

export function createSkippedRow(origin: RowOrigin, reason: string): SkippedRow {
  return { kind: 'skipped', ...origin, reason };
}

/** Returns a skipped row if `fields` lacks a brand or code, or exceeds `MAX_TEXT_LENGTHS`. */
export function createThreadRow(origin: RowOrigin, fields: ThreadFields): ImportRow {
  if (fields.code === '') return createSkippedRow(origin, NO_CODE_REASON);
  if (fields.brand.trim() === '') return createSkippedRow(origin, 'It has no brand. Choose one.');
  const longField = TEXT_FIELDS.find((key) => (fields[key]?.length ?? 0) > MAX_TEXT_LENGTHS[key]);
  if (longField) {
    const label = COLUMN_ROLE_LABELS[longField].toLowerCase();
    const limit = formatNumber(MAX_TEXT_LENGTHS[longField]);
    return createSkippedRow(origin, `Its ${label} is longer than ${limit} characters.`);
  }
  return {
    kind: 'thread',
    location: origin.location,
    sourceText: origin.sourceText,
    brand: fields.brand,
    code: fields.code,
    name: fields.name || null,
    hex: fields.hex ?? null,
    skeins: fields.skeins ?? null,
    usage: fields.usage ?? null,
    dyeLot: fields.dyeLot || null,
    notes: fields.notes || null,
  };
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_IMPORT_ROWS) {
    throw new InputError(
      `This has over ${formatNumber(MAX_IMPORT_ROWS)} rows, the most Skeinery can read at once. Split it into parts.`,
    );
  }
}
