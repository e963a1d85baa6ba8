import dayjs from 'dayjs';

import { APPROXIMATION_NOTE } from '../domain/notices';
import type { Records } from '../domain/records';
import { paginateTables, type ReportPage, type TableSection } from './report/paginateTables';
import { REPORT_CSS, SWATCH_COLUMN_WIDTH } from './report/reportStyles';
import { listReportTables, type ReportColumn, type ReportRow } from './report/reportTables';

const HTML_ENTITIES: Readonly<Record<string, string>> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
};

function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => HTML_ENTITIES[character] ?? character);
}

/** Draws the swatch as SVG, because print engines may omit CSS backgrounds. */
function renderSwatch(hex: string): string {
  return `<svg width="30" height="16"><rect x="0.5" y="0.5" width="29" height="15" rx="3" fill="${escapeHtml(hex)}" stroke="#999" stroke-width="0.5"/></svg>`;
}

function renderCell({ kind }: ReportColumn, text: string): string {
  const isNumeric = kind === 'count' || kind === 'shortfall';
  // The number of decimals selects the padding that aligns a column's decimal points.
  const className = isNumeric ? `${kind} decimals-${text.split('.')[1]?.length ?? 0}` : kind;
  return `<td class="${className}">${escapeHtml(text)}</td>`;
}

function renderRow(columns: readonly ReportColumn[], row: ReportRow): string {
  const cells = columns.map((column, index) => renderCell(column, row.cells[index] ?? ''));
  return `<tr><td>${renderSwatch(row.swatchHex)}</td>${cells.join('')}</tr>`;
}

function renderTable(columns: readonly ReportColumn[], rows: readonly ReportRow[]): string {
  const labels = columns.map(
    ({ kind, width, label }) => `<th class="${kind}" style="width: ${width}px">${label}</th>`,
  );
  return `<table>
<thead><tr><th style="width: ${SWATCH_COLUMN_WIDTH}px">Color</th>${labels.join('')}</tr></thead>
<tbody>${rows.map((row) => renderRow(columns, row)).join('\n')}</tbody>
</table>`;
}

function renderSection({ table, rows, isContinuation }: TableSection): string {
  return `<section>
<h2>${escapeHtml(table.title)}</h2>
<p class="summary">${isContinuation ? 'Continued' : table.summary}</p>
${rows.length > 0 ? renderTable(table.columns, rows) : `<p>${table.emptyText}</p>`}
</section>`;
}

function renderPage(page: ReportPage, dateText: string, pageLabel: string): string {
  return `<div class="page">
<header><p><strong>Skeinery</strong> · Thread report, in skeins</p><p>${dateText}</p></header>
<div class="page-body">${page.map(renderSection).join('\n')}</div>
<footer><p>${APPROXIMATION_NOTE}</p><p class="page-number">${pageLabel}</p></footer>
</div>`;
}

/** Returns a self-contained HTML document of the stock and each active project, for printing. */
export function writeReportHtml(records: Records, createdAt: string): string {
  const dateText = dayjs(createdAt).format('MMMM D, YYYY');
  const pages = paginateTables(listReportTables(records));
  const pageElements = pages.map((page, index) =>
    renderPage(page, dateText, `Page ${index + 1} of ${pages.length}`),
  );
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>Skeinery thread report, ${dateText}</title>
<style>${REPORT_CSS}</style>
</head>
<body>${pageElements.join('\n')}</body>
</html>`;
}
