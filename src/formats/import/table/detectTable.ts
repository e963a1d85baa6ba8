import { sortBy } from '../../../domain/collections';
import type { ColumnRole, ReadOptions } from '../importSource';
import { isCodeLike, mayContainCode } from '../threadCodes';
import { isMostly } from './cellValues';
import {
  assignHeaderRoles,
  countKnownTitles,
  isCertainHeader,
  isHeaderLine,
  isPossibleHeader,
} from './headerRoles';
import { inferRoles, type DetectedRoles } from './inferRoles';
import {
  MAX_PREAMBLE_RECORDS,
  splitDelimited,
  splitFixedWidth,
  splitKeyLines,
  splitWords,
  type TableRecord,
} from './splitRecords';

export interface Table extends DetectedRoles {
  /** The records above the header or the first thread. */
  readonly preamble: readonly TableRecord[];
  readonly header: readonly string[] | null;
  readonly body: readonly TableRecord[];
}

type Splitter = (text: string) => TableRecord[];

const SAMPLE_LENGTH = 8 * 1024;
const SAMPLE_RECORD_COUNT = 100;
const MAX_COLUMN_COUNT = 100;
const MIN_UNMARKED_COUNT_ROWS = 3;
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

function isCountRole(role: ColumnRole | undefined): role is 'skeins' | 'stitches' | 'strands' {
  return role === 'skeins' || role === 'stitches' || role === 'strands';
}

function hasCode({ cells, isMisaligned }: TableRecord): boolean {
  return !isMisaligned && cells.some(isCodeLike);
}

function findHeader(records: readonly TableRecord[]): TableRecord | undefined {
  const leadingRecords = records.slice(0, MAX_PREAMBLE_RECORDS);
  const dataIndex = leadingRecords.findIndex(hasCode);
  const candidates = leadingRecords.filter(({ cells }, index) => {
    if (cells.length > MAX_COLUMN_COUNT) return false;
    const dataCells = leadingRecords[dataIndex]?.cells;
    const fitsData = !dataCells || (index < dataIndex && dataCells.length <= cells.length);
    return fitsData ? isPossibleHeader(cells) : isCertainHeader(cells);
  });
  return sortBy(candidates, ({ cells }) => -countKnownTitles(cells))[0];
}

function createHeadedTable(records: readonly TableRecord[], options: ReadOptions): Table | null {
  const header = findHeader(records);
  if (!header) return null;
  const headerIndex = records.indexOf(header);
  const body = records.slice(headerIndex + 1);
  return {
    preamble: records.slice(0, headerIndex),
    header: header.cells,
    body,
    ...assignHeaderRoles(header.cells, sampleColumns(body, header.cells.length), options),
  };
}

/** A single-spaced header cannot be split into titles, but its last word names the last column. */
function applyHeaderLine(table: Table, options: ReadOptions): Table {
  const line = table.preamble.at(-1)?.cells.join(' ') ?? '';
  if (!isHeaderLine(line)) return table;
  const [titleRole] = assignHeaderRoles(line.split(' ').slice(-1), [], options).roles;
  if (!isCountRole(titleRole) || !isCountRole(table.roles.at(-1))) return table;
  return { ...table, roles: [...table.roles.slice(0, -1), titleRole] };
}

function createHeaderlessTable(text: string, split: Splitter, options: ReadOptions): Table {
  const records = split(text);
  const bodyIndex = Math.max(0, records.findIndex(hasCode));
  const body = records.slice(bodyIndex);
  const sample = body.slice(0, SAMPLE_RECORD_COUNT).filter(hasCode);
  const columnCount = Math.max(0, ...sample.map(({ cells }) => cells.length));
  const columnValues = sampleColumns(sample, Math.min(columnCount, MAX_COLUMN_COUNT));
  const detectedRoles = inferRoles(columnValues, options, split === splitTabs);
  const table = { preamble: records.slice(0, bodyIndex), header: null, body, ...detectedRoles };
  return applyHeaderLine(table, options);
}

/** Tells a table without a header from a list that has several codes on each line. */
function isTabular({ body, roles }: Table, minRowCount: number): boolean {
  const codeIndex = roles.indexOf('code');
  const rows = body.filter(({ cells }) => cells.length > 1 && isCodeLike(cells[codeIndex] ?? ''));
  if (rows.length < minRowCount || rows.length <= body.length / 2) return false;
  if (roles.some((role) => DESCRIPTIVE_ROLES.includes(role))) return true;
  // Without names or colors, an unused column with numbers in it is more codes.
  return sampleColumns(rows, roles.length).every(
    (values, index) => roles[index] !== 'ignore' || !isMostly(values, mayContainCode),
  );
}

/** Single spaces separate columns only under a header such as "Code Qty". */
function isWordTable({ header, roles, body }: Table): boolean {
  const fullRows = body.filter(({ cells }) => cells.length === roles.length);
  return (
    countKnownTitles(header ?? []) === roles.length &&
    roles.includes('code') &&
    roles.some(isCountRole) &&
    !roles.includes('name') &&
    fullRows.length > body.length / 2
  );
}

/** Splits `text`, whose line ends must be LF, into a table. Returns null if it is a list. */
export function detectTable(text: string, options: ReadOptions): Table | null {
  const tableText = text.replace(SEPARATOR_LINE_PATTERN, '');
  const sampleText = tableText.slice(0, SAMPLE_LENGTH);

  const candidates = COLUMN_SPLITTERS.map((split) => ({
    split,
    titleCount: countKnownTitles(findHeader(split(sampleText))?.cells ?? []),
  }));
  const [best] = sortBy(candidates, ({ titleCount }) => -titleCount);
  if (best && best.titleCount > 0) return createHeadedTable(best.split(tableText), options);

  const wordTable = createHeadedTable(splitWords(sampleText), options);
  if (wordTable && isWordTable(wordTable)) return createHeadedTable(splitWords(tableText), options);

  const splitter = [...COLUMN_SPLITTERS, splitKeyLines, splitWords].find((split) => {
    const table = createHeaderlessTable(sampleText, split, options);
    // "310 2" is two codes unless many lines have that form. "310 4000" is a code and its stitches.
    if (split === splitWords && table.roles.join() !== 'code,stitches') {
      return table.roles.join() === 'code,skeins' && isTabular(table, MIN_UNMARKED_COUNT_ROWS);
    }
    return isTabular(table, split === splitTabs ? 1 : 2);
  });
  return splitter ? createHeaderlessTable(tableText, splitter, options) : null;
}
