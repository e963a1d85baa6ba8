import { sortBy } from '../../../domain/collections';
import { findKnownBrand } from '../../../domain/reference/brands';
import { parseStitchCount } from '../../../domain/skeinEstimate';
import type { ColumnRole, ReadOptions } from '../importSource';
import { isCodeLike, isReferenceCode, isSmallNumber } from '../threadCodes';
import { isCertainColor, isChannel, isMostly, parseOwnership, removeUnit } from './cellValues';

export interface InferredRoles {
  readonly roles: ColumnRole[];
  /** True if several columns could hold the amount, in which case none gets that role. */
  readonly isAmountAmbiguous: boolean;
}

interface Column {
  readonly index: number;
  readonly values: readonly string[];
  role: ColumnRole;
}

function isName(value: string): boolean {
  return value.length > 2 && !/\d/.test(value) && !value.split(' ').every(isReferenceCode);
}

function isCertainCode(value: string): boolean {
  return !isSmallNumber(value) && isReferenceCode(value);
}

function findUnassigned(columns: readonly Column[], test: (value: string) => boolean): Column[] {
  return columns.filter(({ role, values }) => role === 'ignore' && isMostly(values, test));
}

function assignRole(column: Column | undefined, role: ColumnRole): void {
  if (column) column.role = role;
}

function assignChannels(columns: readonly Column[]): void {
  const channels = findUnassigned(columns, isChannel);
  const start = channels.findIndex(
    ({ index }, position) => channels[position + 2]?.index === index + 2,
  );
  const triple = start < 0 ? [] : channels.slice(start, start + 3);
  if (triple.every(({ values }) => values.every(isSmallNumber))) return;
  assignRole(triple[0], 'red');
  assignRole(triple[1], 'green');
  assignRole(triple[2], 'blue');
}

/** Infers the roles of a table without a header from each column's non-empty values. */
export function inferRoles(
  columnValues: readonly (readonly string[])[],
  purpose: ReadOptions['purpose'],
): InferredRoles {
  const columns = columnValues.map((values, index): Column => ({ index, values, role: 'ignore' }));
  assignRole(findUnassigned(columns, isCertainColor)[0], 'hex');

  // Row numbers, symbols and counts are code-like too, but small.
  const [codeColumn] = sortBy(findUnassigned(columns, isCodeLike), ({ values }) =>
    Number(values.every(isSmallNumber)),
  );
  assignRole(codeColumn, 'code');
  assignChannels(columns);
  if (purpose === 'stock') {
    assignRole(findUnassigned(columns, (value) => parseOwnership(value) !== null)[0], 'status');
  }

  const brandColumn = findUnassigned(columns, isName).find(({ index, values }) => {
    const hasRepeats = new Set(values).size < values.length;
    const isKnown = isMostly(values, (value) => findKnownBrand(value) !== undefined);
    return (
      isKnown ||
      (hasRepeats && index + 1 === codeColumn?.index && !isMostly(codeColumn.values, isCertainCode))
    );
  });
  assignRole(brandColumn, 'brand');
  const [nameColumn] = findUnassigned(columns, isName);
  assignRole(nameColumn, 'name');

  const isStitchCount = (value: string): boolean => parseStitchCount(removeUnit(value)).ok;
  const stitchColumns = (
    purpose === 'pattern' ? findUnassigned(columns, isStitchCount) : []
  ).filter(
    ({ values }) =>
      !values.every((value) => isSmallNumber(removeUnit(value))) &&
      (nameColumn || !values.every(isReferenceCode)),
  );
  const amountColumns =
    stitchColumns.length > 0
      ? stitchColumns
      : findUnassigned(columns, (value) => isSmallNumber(removeUnit(value))).filter(
          ({ values }) => !values.some(isCertainCode) || nameColumn,
        );
  if (amountColumns.length === 1) {
    assignRole(amountColumns[0], stitchColumns.length > 0 ? 'stitches' : 'skeins');
  }
  return { roles: columns.map(({ role }) => role), isAmountAmbiguous: amountColumns.length > 1 };
}
