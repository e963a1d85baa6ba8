import { sumBy } from '../../domain/collections';
import {
  BODY_FONT_SIZE,
  CELL_PADDING,
  LINE_HEIGHT,
  PAGE_BODY_HEIGHT,
  ROW_SPACING,
  SECTION_GAP,
  SUMMARY_HEIGHT,
  TITLE_FONT_SIZE,
  TITLE_LINE_HEIGHT,
  TITLE_WIDTH,
} from './reportStyles';
import type { ReportRow, ReportTable } from './reportTables';

/** The rows of `table` that print on one page. */
export interface TableSection {
  readonly table: ReportTable;
  readonly rows: readonly ReportRow[];
  readonly isContinuation: boolean;
}

export type ReportPage = readonly TableSection[];

// Generous glyph widths, in em. An overestimate only leaves space at the end of a page.
const NARROW_GLYPH_WIDTH = 0.58;
const WIDE_GLYPH_WIDTH = 1;
const SPACE_WIDTH = 0.3;
const NARROW_GLYPH_PATTERN = /[a-ln-vx-z0-9().,'-]/g;
const MIN_ROWS_BELOW_TITLE = 3;

function estimateWordWidth(word: string): number {
  const wideGlyphCount = word.replace(NARROW_GLYPH_PATTERN, '').length;
  return wideGlyphCount * WIDE_GLYPH_WIDTH + (word.length - wideGlyphCount) * NARROW_GLYPH_WIDTH;
}

/** Estimates how many lines `text` wraps to. `lineWidth` is in em. */
function estimateLineCount(text: string, lineWidth: number): number {
  if (text.length * WIDE_GLYPH_WIDTH <= lineWidth) return 1;
  let lineCount = 0;
  let freeWidth = 0;
  for (const word of text.trim().split(/\s+/)) {
    const wordWidth = estimateWordWidth(word);
    if (wordWidth > freeWidth) {
      // A word that is wider than a line breaks between glyphs.
      const usableWidth = wordWidth > lineWidth ? Math.floor(lineWidth) : lineWidth;
      const wordLineCount = Math.ceil(wordWidth / usableWidth);
      lineCount += wordLineCount;
      freeWidth = wordLineCount * usableWidth;
    }
    freeWidth -= wordWidth + SPACE_WIDTH;
  }
  return lineCount;
}

function estimateRowHeight(table: ReportTable, row: ReportRow): number {
  const lineCounts = table.columns.map(({ kind, width }, index) =>
    kind === 'text' || kind === 'code'
      ? estimateLineCount(row.cells[index] ?? '', (width - CELL_PADDING) / BODY_FONT_SIZE)
      : 1,
  );
  return Math.max(...lineCounts) * LINE_HEIGHT + ROW_SPACING;
}

/** Estimates the height of the title, summary and column labels above the rows of a section. */
function estimateHeadingHeight(table: ReportTable): number {
  const titleLineCount = estimateLineCount(table.title, TITLE_WIDTH / TITLE_FONT_SIZE);
  const labelRowHeight = LINE_HEIGHT + ROW_SPACING;
  return SECTION_GAP + titleLineCount * TITLE_LINE_HEIGHT + SUMMARY_HEIGHT + labelRowHeight;
}

/**
 * Distributes the rows of `tables` over pages. Left to itself, WebKit neither repeats a table's
 * header nor keeps a row on one page.
 */
export function paginateTables(tables: readonly ReportTable[]): ReportPage[] {
  const pages: TableSection[][] = [];
  let freeHeight = 0;

  /** Returns the row list of a new section, on a new page unless `minRowsHeight` still fits. */
  function startSection(
    table: ReportTable,
    minRowsHeight: number,
    isContinuation: boolean,
  ): ReportRow[] {
    const headingHeight = estimateHeadingHeight(table);
    if (headingHeight + minRowsHeight > freeHeight) {
      pages.push([]);
      freeHeight = PAGE_BODY_HEIGHT;
    }
    const rows: ReportRow[] = [];
    pages.at(-1)?.push({ table, rows, isContinuation });
    freeHeight -= headingHeight;
    return rows;
  }

  for (const table of tables) {
    const firstRows = table.rows.slice(0, MIN_ROWS_BELOW_TITLE);
    const firstRowsHeight = sumBy(firstRows, (row) => estimateRowHeight(table, row));
    let sectionRows = startSection(table, firstRowsHeight, false);
    for (const row of table.rows) {
      const rowHeight = estimateRowHeight(table, row);
      if (rowHeight > freeHeight) sectionRows = startSection(table, rowHeight, true);
      sectionRows.push(row);
      freeHeight -= rowHeight;
    }
  }
  return pages;
}
