import { sortBy } from '../../../domain/collections';
import type { ColumnRole, ReadOptions } from '../importSource';
import { isCodeLike } from '../threadCodes';
import { isMostly } from './cellValues';
import {
  assignHeaderRoles,
  countKnownTitles,
  isCertainHeader,
  isPossibleHeader,
} from './headerRoles';
import { inferRoles, type InferredRoles } from './inferRoles';
import {
  splitDelimited,
  splitFixedWidth,
  splitKeyLines,
  splitWords,
  type TableRecord,
} from './splitRecords';

export interface Table extends InferredRoles {
  /** The records above the header or the first thread. */
  readonly preamble: readonly TableRecord[];
  readonly header: readonly string[] | null;
  readonly body: readonly TableRecord[];
}

type Splitter = (text: string) => TableRecord[];

const SAMPLE_LENGTH = 8 * 1024;
const SAMPLE_RECORD_COUNT = 100;
const MAX_PREAMBLE_RECORDS = 30;
const MAX_COLUMN_COUNT = 100;
/** Excel's delimiter declaration. Detection finds the delimiter without it. */
const SEPARATOR_LINE_PATTERN = /^"?sep=.*/i;
const DESCRIPTIVE_ROLES: readonly ColumnRole[] = ['name', 'hex', 'red'];

const splitTabs: Splitter = (text) => splitDelimited(text, '\t');
const COLUMN_SPLITTERS: readonly Splitter[] = [
  splitTabs,
  (text) => splitDelimited(text, ';'),
  (text) => splitDelimited(text, ','),
  (text) => splitDelimited(text, '|'),
  (text) => splitFixedWidth(text, isPossibleHeader),
];

function sampleColumns(body: readonly TableRecord[], columnCount: number): string[][] {
  return Array.from({ length: columnCount }, (_, index) => {
    const values: string[] = [];
    for (const { cells } of body) {
      if (cells[index]) values.push(cells[index]);
      if (values.length === SAMPLE_RECORD_COUNT) break;
    }
    return values;
  });
}

function hasCode({ cells, isMisaligned }: TableRecord): boolean {
  return !isMisaligned && cells.some(isCodeLike);
}

function findHeader(records: readonly TableRecord[]): TableRecord | undefined {
  const leadingRecords = records.slice(0, MAX_PREAMBLE_RECORDS);
  const dataIndex = leadingRecords.findIndex(hasCode);
  const candidates = leadingRecords.filter(({ cells }, index) => {
    if (cells.length > MAX_COLUMN_COUNT) return false;
    return dataIndex < 0 || index < dataIndex ? isPossibleHeader(cells) : isCertainHeader(cells);
  });
  return sortBy(candidates, ({ cells }) => -countKnownTitles(cells))[0];
}

function createHeadedTable(records: readonly TableRecord[], options: ReadOptions): Table | null {
  const header = findHeader(records);
  if (!header) return null;
  const headerIndex = records.indexOf(header);
  const body = records.slice(headerIndex + 1);
  const roles = assignHeaderRoles(header.cells, sampleColumns(body, header.cells.length), options);
  const preamble = records.slice(0, headerIndex);
  return { preamble, header: header.cells, body, roles, isAmountAmbiguous: false };
}

function createHeaderlessTable(records: readonly TableRecord[], options: ReadOptions): Table {
  const bodyIndex = Math.max(0, records.findIndex(hasCode));
  const body = records.slice(bodyIndex);
  const sample = body.slice(0, SAMPLE_RECORD_COUNT).filter(hasCode);
  const columnCount = Math.max(0, ...sample.map(({ cells }) => cells.length));
  const columnValues = sampleColumns(sample, Math.min(columnCount, MAX_COLUMN_COUNT));
  return {
    preamble: records.slice(0, bodyIndex),
    header: null,
    body,
    ...inferRoles(columnValues, options.purpose),
  };
}

/** Tells a table without a header from a list that has several codes on each line. */
function isTabular({ body, roles }: Table, minRowCount: number): boolean {
  const codeIndex = roles.indexOf('code');
  const rows = body.filter(({ cells }) => cells.length > 1 && isCodeLike(cells[codeIndex] ?? ''));
  if (rows.length < minRowCount || rows.length <= body.length / 2) return false;
  if (roles.some((role) => DESCRIPTIVE_ROLES.includes(role))) return true;
  // Without names or colors, an unused column with numbers in it is more codes.
  return sampleColumns(rows, roles.length).every(
    (values, index) =>
      roles[index] !== 'ignore' ||
      !isMostly(values, (value) => /\d/.test(value) || value.split(' ').some(isCodeLike)),
  );
}

/** Single spaces separate columns only if every word of the header is a title of a one-word value. */
function isWordTable({ header, roles, body }: Table): boolean {
  const fullRows = body.filter(({ cells }) => cells.length === roles.length);
  return (
    countKnownTitles(header ?? []) === roles.length &&
    roles.includes('code') &&
    (roles.includes('skeins') || roles.includes('stitches')) &&
    !roles.includes('name') &&
    fullRows.length > body.length / 2
  );
}

/** Splits `text`, whose line ends must be LF, into a table. Returns null if it is a list. */
export function detectTable(text: string, options: ReadOptions): Table | null {
  const tableText = text.replace(SEPARATOR_LINE_PATTERN, '');
  const sampleText = tableText.slice(0, SAMPLE_LENGTH);

  const candidates = COLUMN_SPLITTERS.map((split) => {
    const records = split(sampleText);
    return { split, records, titleCount: countKnownTitles(findHeader(records)?.cells ?? []) };
  });
  const [best] = sortBy(candidates, ({ titleCount }) => -titleCount);
  if (best && best.titleCount > 0) return createHeadedTable(best.split(tableText), options);

  const wordTable = createHeadedTable(splitWords(sampleText), options);
  if (wordTable && isWordTable(wordTable)) return createHeadedTable(splitWords(tableText), options);

  const match = [...candidates, { split: splitKeyLines, records: splitKeyLines(sampleText) }].find(
    ({ split, records }) =>
      isTabular(
        createHeaderlessTable(records.slice(0, SAMPLE_RECORD_COUNT), options),
        split === splitTabs ? 1 : 2,
      ),
  );
  return match ? createHeaderlessTable(match.split(tableText), options) : null;
}
