import { sortBy } from '../../../domain/collections';
import { findKnownBrand } from '../../../domain/reference/brands';
import { findReferenceColor } from '../../../domain/reference/referenceColors';
import type { ColumnRole, ReadOptions } from '../importSource';
import { parseOwnership } from '../ownership';
import {
  isCertainCode,
  isCodeLike,
  isSmallNumber,
  mayContainCode,
  splitKnownBrand,
} from '../threadCodes';
import { areStitchCounts, isCertainColor, isChannel, isMostly, removeUnit } from './cellValues';

export interface DetectedRoles {
  readonly roles: readonly ColumnRole[];
  /** True if some column holds the amount but it is unclear which. None then has that role. */
  readonly isAmountAmbiguous: boolean;
}

interface Column {
  readonly index: number;
  readonly values: readonly string[];
  role: ColumnRole;
}

function isName(value: string): boolean {
  return value.length > 2 && !mayContainCode(value);
}

function areRowNumbers(values: readonly string[]): boolean {
  return [0, 1].some((first) => values.every((value, index) => value === String(first + index)));
}

function findUnassigned(columns: readonly Column[], test: (value: string) => boolean): Column[] {
  return columns.filter(({ role, values }) => role === 'ignore' && isMostly(values, test));
}

function assignRole(column: Column | undefined, role: ColumnRole): void {
  if (column) column.role = role;
}

/** An unknown brand shows as repeated text just before codes that no reference table has. */
function isBrandColumn({ index, values }: Column, codeColumn: Column): boolean {
  if (isMostly(values, (value) => findKnownBrand(value) !== undefined)) return true;
  const hasRepeats = new Set(values).size < values.length;
  return (
    hasRepeats && index + 1 === codeColumn.index && !isMostly(codeColumn.values, isCertainCode)
  );
}

function assignTextRoles(columns: readonly Column[], codeColumn: Column): void {
  const filledColumns = columns.filter(
    ({ values }) => values.length > codeColumn.values.length / 2,
  );
  const textColumns = findUnassigned(filledColumns, isName);
  const brandColumn = textColumns.find((column) => isBrandColumn(column, codeColumn));
  const nameColumn = textColumns.find((column) => column !== brandColumn);
  assignRole(brandColumn, 'brand');
  assignRole(nameColumn, 'name');
}

function assignChannelRoles(columns: readonly Column[]): void {
  const channels = findUnassigned(columns, isChannel);
  const start = channels.findIndex(
    ({ index }, offset) => channels[offset + 2]?.index === index + 2,
  );
  const triple = start < 0 ? [] : channels.slice(start, start + 3);
  if (triple.every(({ values }) => values.every(isSmallNumber))) return;
  assignRole(triple[0], 'red');
  assignRole(triple[1], 'green');
  assignRole(triple[2], 'blue');
}

/** Returns the columns that, by the reference table of `brand`, do not hold more codes. */
function findNonCodeColumns(
  columns: readonly Column[],
  codeColumn: Column,
  brand: string,
): Column[] {
  const isCodeOfBrand = (value: string): boolean =>
    findReferenceColor(brand, splitKnownBrand(value).code) !== undefined;
  if (!isMostly(codeColumn.values, isCodeOfBrand)) return [];
  return findUnassigned(columns, (value) => !isCodeOfBrand(value));
}

/** Infers the roles of a table without a header from each column's non-empty values. */
export function inferRoles(
  columnValues: readonly (readonly string[])[],
  { purpose, defaultBrand }: ReadOptions,
  isTabDelimited: boolean,
): DetectedRoles {
  const columns = columnValues.map((values, index): Column => ({ index, values, role: 'ignore' }));
  const listRoles = (): ColumnRole[] => columns.map(({ role }) => role);
  assignRole(findUnassigned(columns, isCertainColor)[0], 'hex');

  // Row numbers, symbols and skein counts are code-like too, so they rank last.
  const [codeColumn] = sortBy(findUnassigned(columns, isCodeLike), ({ values }) =>
    Number(values.every(isSmallNumber) || areRowNumbers(values)),
  );
  if (!codeColumn) return { roles: listRoles(), isAmountAmbiguous: false };
  assignRole(codeColumn, 'code');
  if (purpose === 'stock') {
    assignRole(findUnassigned(columns, (value) => parseOwnership(value) !== null)[0], 'status');
  }
  assignTextRoles(columns, codeColumn);

  const hasNames = listRoles().includes('name');
  const numericColumnCount = columns.filter(({ values }) =>
    isMostly(values, (value) => /\d/.test(value)),
  ).length;
  const isCertainTable = hasNames || (isTabDelimited && numericColumnCount === 2);
  const numberColumns = isCertainTable
    ? columns
    : findNonCodeColumns(columns, codeColumn, defaultBrand);
  assignChannelRoles(numberColumns);

  const stitchColumns = numberColumns.filter(
    ({ role, values }) => purpose === 'pattern' && role === 'ignore' && areStitchCounts(values),
  );
  const skeinColumns = findUnassigned(columns, (value) => isSmallNumber(removeUnit(value))).filter(
    ({ index, values }) =>
      (index > 0 || !areRowNumbers(values)) && (hasNames || !values.some(isCertainCode)),
  );
  const amountColumns = stitchColumns.length > 0 ? stitchColumns : skeinColumns;
  if (amountColumns.length === 1) {
    assignRole(amountColumns[0], stitchColumns.length > 0 ? 'stitches' : 'skeins');
  }
  if (hasNames && purpose === 'stock') {
    for (const column of findUnassigned(columns, isCertainCode)) assignRole(column, 'code');
  }
  return { roles: listRoles(), isAmountAmbiguous: amountColumns.length > 1 };
}
