import { formatSkeins } from '../domain/quantity';
import type { Records } from '../domain/records';
import {
  getShoppingList,
  groupRowsByBrand,
  type ShoppingRow,
} from '../domain/shopping/shoppingList';
import { findThreadName } from '../domain/stock/identity';

function writeRow(records: Records, { requirement, skeins }: ShoppingRow): string {
  const name = findThreadName(records, requirement);
  return `${requirement.code}${name ? ` (${name})` : ''}: ${formatSkeins(skeins)}`;
}

/** Writes the shopping list as plain text, grouped by brand. */
export function writeShoppingText(records: Records): string {
  const sections = groupRowsByBrand(getShoppingList(records).rows).map(({ brand, rows }) =>
    [brand, ...rows.map((row) => writeRow(records, row))].join('\n'),
  );
  return ['Thread to buy', ...sections].join('\n\n');
}
