import { sumBy } from '../collections';
import { findSubstitutes } from '../projects/substitutes';
import type { Records } from '../records';
import { getRemainingSkeins } from '../stock/counts';
import { getShoppingList, listUnreservedNeeds } from './shoppingList';

/**
 * Returns the skeins that leave the shopping list if each row, in order, takes its nearest
 * substitute. No spare skein counts twice. Yields after each row, so that callers can time-slice.
 */
export function* computeSubstituteSavings(records: Records): Generator<void, number> {
  const allocatedSkeins = new Map<string, number>();
  let savedSkeins = 0;
  for (const row of getShoppingList(records).rows) {
    const requirements = listUnreservedNeeds(records, row.requirement.key);
    const key = findSubstitutes(records, requirements, { limit: 1, allocatedSkeins })[0]?.item.key;
    if (key !== undefined) {
      allocatedSkeins.set(
        key,
        (allocatedSkeins.get(key) ?? 0) + sumBy(requirements, getRemainingSkeins),
      );
      savedSkeins += row.skeins;
    }
    yield;
  }
  return savedSkeins;
}
