import { parse } from 'papaparse';
import { findKnownBrand } from '../../../domain/reference/brands';
import { findMostCommon } from '../patternSettings';
import { assertRowCount } from '../rows';
import { isCodeLike } from '../threadCodes';

/** A row of a table with at least one non-empty cell. Cells are trimmed. */
export interface TableRecord {
  readonly lineNumber: number;
  readonly cells: readonly string[];
  /** True if the cells could not be matched to the table's columns. */
  readonly isMisaligned?: boolean;
}

/** A header is looked for within this many leading records. */
export const MAX_PREAMBLE_RECORDS = 30;

/** Matches a cell of a fixed-width table: words joined by single spaces. */
const FIXED_WIDTH_CELL_PATTERN = /\S+(?:[^\S\t]\S+)*/g;
/** Matches the words that join codes and counts in a list. */
const LIST_WORD_PATTERN = /^([x×]|and|skeins?|qty:?)$/i;

function splitLines(text: string, splitLine: (line: string) => string[]): TableRecord[] {
  const records: TableRecord[] = [];
  text.split('\n').forEach((line, index) => {
    if (line.trim() !== '') records.push({ lineNumber: index + 1, cells: splitLine(line.trim()) });
    assertRowCount(records.length);
  });
  return records;
}

export function splitDelimited(text: string, delimiter: string): TableRecord[] {
  const config = { delimiter, newline: '\n' } as const;
  const records: TableRecord[] = [];
  let lineNumber = 1;
  let startIndex = 0;

  function addRecord(rawCells: readonly string[], lineCount: number): void {
    const cells = rawCells.map((cell) => cell.trim());
    if (cells.some((cell) => cell !== '')) records.push({ lineNumber, cells });
    assertRowCount(records.length);
    lineNumber += lineCount;
  }

  parse<string[]>(text, {
    ...config,
    step({ data, errors, meta }) {
      const lines = text.slice(startIndex, meta.cursor).replace(/\n$/, '').split('\n');
      startIndex = meta.cursor;
      if (errors.length === 0) {
        addRecord(data, lines.length);
        return;
      }
      // An unbalanced quote, such as a key's symbol, would otherwise absorb the lines after it.
      for (const line of lines) {
        const result = parse<string[]>(line, config);
        addRecord(result.errors.length > 0 ? line.split(delimiter) : (result.data[0] ?? []), 1);
      }
    },
  });
  return records;
}

function findCellSpans(line: string): { text: string; start: number; end: number }[] {
  return Array.from(line.matchAll(FIXED_WIDTH_CELL_PATTERN), ({ 0: text, index }) => ({
    text,
    start: index,
    end: index + text.length,
  }));
}

/** Splits at runs of spaces. The cells of a short row go to the columns that they overlap. */
export function splitFixedWidth(
  text: string,
  isHeader: (cells: readonly string[]) => boolean,
): TableRecord[] {
  const lines = text.split('\n');
  const records = splitLines(text, (line) => line.match(FIXED_WIDTH_CELL_PATTERN) ?? []);
  const width = findMostCommon(records.map(({ cells }) => cells.length));
  const template =
    records.slice(0, MAX_PREAMBLE_RECORDS).find(({ cells }) => isHeader(cells)) ??
    records.find(({ cells }) => cells.length === width);
  if (!template) return records;
  const columns = findCellSpans(lines[template.lineNumber - 1] ?? '');

  return records.map((record) => {
    if (record.cells.length >= columns.length) return record;
    const cells = columns.map(() => '');
    for (const span of findCellSpans(lines[record.lineNumber - 1] ?? '')) {
      const index = columns.findIndex(({ start, end }) => span.start < end && span.end > start);
      const reachesNextColumn = span.end > (columns[index + 1]?.start ?? Infinity);
      if (cells[index] !== '' || reachesNextColumn) return { ...record, isMisaligned: true };
      cells[index] = span.text;
    }
    return { ...record, cells };
  });
}

export function splitWords(text: string): TableRecord[] {
  return splitLines(text, (line) => line.split(/\s+/));
}

function splitKeyLine(line: string): string[] {
  const words = line.split(/\s+/);
  const [first = '', second = ''] = words;
  if ([...first].length === 1 && (findKnownBrand(second) || isCodeLike(second))) words.shift();
  const label = words.splice(0, findKnownBrand(words[0] ?? '') ? 2 : 1).join(' ');
  const numberIndex = words.findIndex((word) => /\d/.test(word));
  const nameWords = words.splice(0, numberIndex);
  const name = nameWords.join(' ');
  const isKeyLine =
    isCodeLike(label) &&
    /[a-z]{3}/i.test(name) &&
    !nameWords.some((word) => findKnownBrand(word) || LIST_WORD_PATTERN.test(word)) &&
    words.every((word) => /^[\d.,]*\d$/.test(word));
  return isKeyLine ? [label, name, ...words] : [line];
}

/** Splits single-spaced lines of the form "[symbol] [brand] code name numbers", as a PDF gives. */
export function splitKeyLines(text: string): TableRecord[] {
  return splitLines(text, splitKeyLine).map((record) => ({
    ...record,
    isMisaligned: record.cells.length === 1,
  }));
}
