import { groupBy } from '../../../domain/collections';
import type { ImportRow } from '../../../domain/import/importRow';
import { findKnownBrand } from '../../../domain/reference/brands';
import { unescapeFormula } from '../../formulaEscape';
import { STOCK_CSV_COLUMNS } from '../../stockCsv';
import type { ImportSource, ReadOptions, TableColumn } from '../importSource';
import { findMostCommon, parseStrandCount, readHeading } from '../patternSettings';
import {
  createLineOrigin,
  createSkippedRow,
  NO_CODE_REASON,
  NOTE_REASON,
  shortenText,
  type RowOrigin,
} from '../rows';
import { processInSlices } from '../slices';
import type { Table } from './detectTable';
import { findTitleBrand, isHeaderLine } from './headerRoles';
import { readThreadCells, type ThreadCells } from './readThreadCells';
import type { TableRecord } from './splitRecords';

interface IndexedColumn extends TableColumn {
  readonly index: number;
}

/** The columns that describe one thread. A sheet may have several blocks side by side. */
interface Block {
  readonly titleBrand: string | undefined;
  readonly columns: readonly IndexedColumn[];
}

const RECORDS_PER_SLICE = 1000;
const TOTAL_PATTERN =
  /^((grand |sub-?)?totals?|sum)( (skeins|stitches|colou?rs|threads))?[\s:\d.,]*$/i;

function describeColumns(table: Table, { columnRoles }: ReadOptions): TableColumn[] {
  return table.roles.map((role, index) => {
    const sampleRecord = table.body.find(({ cells }) => cells[index]);
    return {
      title: shortenText(table.header?.[index] || `Column ${index + 1}`),
      sampleValue: shortenText(unescapeFormula(sampleRecord?.cells[index] ?? '')),
      role: columnRoles?.[index] ?? role,
    };
  });
}

/** The nth code column goes with the nth column of each other role, or with the only brand. */
function listBlocks(columns: readonly TableColumn[]): Block[] {
  const indexedColumns = columns.map((column, index) => ({ ...column, index }));
  const columnsByRole = groupBy(indexedColumns, ({ role }) => role);
  columnsByRole.delete('ignore');
  return (columnsByRole.get('code') ?? []).map(({ title }, blockIndex) => ({
    titleBrand: findTitleBrand(title),
    columns: [...columnsByRole]
      .flatMap(([role, group]) => group[blockIndex] ?? (role === 'brand' ? group[0] : []))
      .filter(({ sampleValue }) => sampleValue !== ''),
  }));
}

function pickCells(record: TableRecord, block: Block): ThreadCells {
  const cells: ThreadCells = {};
  for (const { role, index } of block.columns)
    cells[role] = unescapeFormula(record.cells[index] ?? '');
  return cells;
}

function createRecordOrigin({ lineNumber, cells }: TableRecord): RowOrigin {
  return createLineOrigin(lineNumber, cells.filter(Boolean).join(', '));
}

function findTableProblem(
  table: Table,
  blocks: readonly Block[],
  options: ReadOptions,
): string | null {
  if (blocks.length === 0) return 'No column is set to Code. Choose the one that holds the codes.';
  return table.isAmountAmbiguous && !options.columnRoles
    ? 'It is not clear which column holds the count. Set it to Skeins or Stitches.'
    : null;
}

/** Tests whether a row under the export's header still has the exported form. */
function isExportedRecord({ cells }: TableRecord): boolean {
  const hex = cells[STOCK_CSV_COLUMNS.indexOf('hex')] ?? '';
  return cells.length === STOCK_CSV_COLUMNS.length && hex.startsWith('#');
}

/** Returns the brand of a row that holds nothing else. */
function findSectionBrand({ cells }: TableRecord): string | undefined {
  const [firstCell = '', secondCell] = cells.filter(Boolean);
  return secondCell === undefined ? findKnownBrand(firstCell) : undefined;
}

function findRecordProblem(record: TableRecord, table: Table): string | null {
  const { cells, isMisaligned } = record;
  const firstCell = cells.find(Boolean) ?? '';
  const repeatsHeader = table.header?.every((title, index) => title === cells[index]);
  if (repeatsHeader) return 'This repeats the header.';
  if (TOTAL_PATTERN.test(firstCell)) return 'This is a total, not a thread.';
  if (/^#\s+\S/.test(firstCell)) return NOTE_REASON;
  if (findSectionBrand(record)) return 'This names the brand of the rows below.';
  if (isMisaligned) return 'It does not line up with the columns.';
  if (cells.slice(table.roles.length).some(Boolean)) {
    return 'It has more cells than the table has columns. Check for a stray separator.';
  }
  return null;
}

function findCommonStrandCount(table: Table, columns: readonly TableColumn[]): number | null {
  const index = columns.findIndex(({ role }) => role === 'strands');
  if (index < 0) return null;
  return findMostCommon(table.body.flatMap(({ cells }) => parseStrandCount(cells[index]) ?? []));
}

export async function readTable(table: Table, options: ReadOptions): Promise<ImportSource> {
  const columns = describeColumns(table, options);
  const blocks = listBlocks(columns);
  const tableProblem = findTableProblem(table, blocks, options);
  const commonStrandCount = findCommonStrandCount(table, columns);
  const isStockExport = table.header?.join() === STOCK_CSV_COLUMNS.join();
  let sectionBrand = table.preamble.map(findSectionBrand).findLast(Boolean) ?? options.defaultBrand;

  function readRecord(record: TableRecord): ImportRow[] {
    sectionBrand = findSectionBrand(record) ?? sectionBrand;
    const origin = createRecordOrigin(record);
    const isVerbatim = isStockExport && isExportedRecord(record);
    const problem = tableProblem ?? (isVerbatim ? null : findRecordProblem(record, table));
    if (problem !== null) return [createSkippedRow(origin, problem)];
    const recordRows = blocks.flatMap((block) => {
      const cells = pickCells(record, block);
      if (!Object.values(cells).some(Boolean)) return [];
      const defaultBrand = block.titleBrand ?? sectionBrand;
      return readThreadCells(cells, origin, {
        purpose: options.purpose,
        defaultBrand,
        commonStrandCount,
        isVerbatim,
      });
    });
    return recordRows.length > 0 ? recordRows : [createSkippedRow(origin, NO_CODE_REASON)];
  }

  const rows: ImportRow[] = table.preamble.map((record) =>
    createSkippedRow(createRecordOrigin(record), 'This is a title or a note above the table.'),
  );
  const headingLines = rows.map(({ sourceText }) => sourceText);
  const heading = readHeading(headingLines.filter((line) => !isHeaderLine(line)));
  await processInSlices(
    { length: table.body.length, sliceLength: RECORDS_PER_SLICE },
    options,
    (start, end) => {
      for (const record of table.body.slice(start, end)) rows.push(...readRecord(record));
    },
  );
  return { rows, columns, ...heading, strandCount: commonStrandCount ?? heading.strandCount };
}
