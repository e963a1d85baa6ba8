// Lengths are in CSS pixels. A US Letter page is 765 × 990 in WebKit and 816 × 1056 in Chromium.
// The layout fits the smaller of the two.
export const PAGE_BODY_HEIGHT = 861;
export const LINE_HEIGHT = 16;
/** The padding and border of a row. */
export const ROW_SPACING = 7;
export const CELL_PADDING = 8;
export const TITLE_LINE_HEIGHT = 24;
export const TITLE_WIDTH = 669;
export const BODY_FONT_SIZE = 12;
export const TITLE_FONT_SIZE = 18;
export const SECTION_GAP = 22;
export const SUMMARY_HEIGHT = 24;
export const SWATCH_COLUMN_WIDTH = 42;

// Margins are padding, because iOS and Android treat the margins of `@page` differently.
export const REPORT_CSS = `
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  color: #3d3d3d;
  font: ${BODY_FONT_SIZE}px/${LINE_HEIGHT}px -apple-system, Roboto, Arial, sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: none;
}
.page { padding: 40px 48px 0; }
.page + .page { page-break-before: always; }
.page-body { min-height: ${PAGE_BODY_HEIGHT}px; }
header, footer { display: flex; justify-content: space-between; gap: 48px; color: #666; }
header strong { color: #7a6448; }
footer { padding-top: 12px; font-size: 10px; line-height: 14px; }
.page-number { flex: none; }
section { padding-top: ${SECTION_GAP}px; }
h2 { font-size: ${TITLE_FONT_SIZE}px; line-height: ${TITLE_LINE_HEIGHT}px; }
.summary { height: ${SUMMARY_HEIGHT}px; color: #666; }
table { width: 100%; table-layout: fixed; border-spacing: 0; }
tr { page-break-inside: avoid; }
th, td { padding: 3px ${CELL_PADDING}px 3px 0; border-bottom: 1px solid #e5dfd6; text-align: left; vertical-align: top; }
th { border-color: #7a6448; color: #7a6448; font-size: 11px; white-space: nowrap; }
svg { display: block; }
.count, .shortfall { padding-right: 0; text-align: right; white-space: nowrap; }
.decimals-0 { padding-right: 2.5ch; }
.decimals-1 { padding-right: 1ch; }
td.code { font-weight: 600; }
td.hex { color: #666; font-size: 11px; white-space: nowrap; }
td.shortfall { color: #a3483d; font-weight: 600; }
`;
