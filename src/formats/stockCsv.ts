import { unparse } from 'papaparse';

import type { Records } from '../domain/records';
import { getAvailableSkeins, getReservedSkeins } from '../domain/stock/counts';
import { listThreadsByCode } from '../domain/stock/order';
import { escapeFormula } from './formulaEscape';

/** Excel reads a CSV file as UTF-8 only if it starts with a BOM. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_ENDING = '\r\n';
export const STOCK_CSV_COLUMNS = ['brand', 'code', 'name', 'hex', 'owned', 'reserved', 'available'];

export function writeStockCsv(records: Records): string {
  const rows = listThreadsByCode(records.threads).map((thread) => [
    escapeFormula(thread.brand),
    escapeFormula(thread.code),
    escapeFormula(thread.name ?? ''),
    thread.hex,
    thread.ownedSkeins,
    getReservedSkeins(records, thread.key),
    getAvailableSkeins(records, thread.key),
  ]);
  return (
    BYTE_ORDER_MARK + unparse([STOCK_CSV_COLUMNS, ...rows], { newline: LINE_ENDING }) + LINE_ENDING
  );
}
