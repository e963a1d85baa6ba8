import { groupBy, memoizeByIdentity, sortBy } from '../collections';
import { listKeyRequirements, type Records, type Requirement } from '../records';
import {
  getActiveNeed,
  getOwnedSkeins,
  getRemainingSkeins,
  getSpareSkeins,
  getUnreservedNeed,
  isActiveRequirement,
} from '../stock/counts';
import { getBrandKey } from '../stock/groups';
import { getCodeSortKey } from '../stock/order';

export interface ShoppingRow {
  /** One of the requirements behind the row. It supplies the brand, code and color. */
  readonly requirement: Requirement;
  readonly skeins: number;
}

export interface ShoppingList {
  /** Threads to buy, in brand and code order. */
  readonly rows: readonly ShoppingRow[];
  /** Owned skeins that active projects lack because a planned or paused project reserves them. */
  readonly heldRows: readonly ShoppingRow[];
}

/** Returns the whole skeins of `key` that active projects need beyond those owned. */
export function getShortfallSkeins(records: Records, key: string): number {
  return Math.max(0, Math.ceil(getActiveNeed(records, key) - getOwnedSkeins(records, key)));
}

/** Returns what active projects would still lack after buying the shortfall. */
export function getHeldSkeins(records: Records, key: string): number {
  return Math.max(0, -getSpareSkeins(records, key) - getShortfallSkeins(records, key));
}

/** Lists the requirements of active projects that still need `key`, the latest edit first. */
export function listActiveNeeds(records: Records, key: string): Requirement[] {
  const requirements = listKeyRequirements(records, key).filter(
    (requirement) =>
      isActiveRequirement(records, requirement) && getRemainingSkeins(requirement) > 0,
  );
  if (requirements.length < 2) return requirements;
  return sortBy(requirements, ({ updatedAt, id }) => updatedAt + id).reverse();
}

/** Lists the requirements that a substitute for a shopping row replaces: those not fully reserved. */
export function listUnreservedNeeds(records: Records, key: string): Requirement[] {
  return listActiveNeeds(records, key).filter((requirement) => getUnreservedNeed(requirement) > 0);
}

function listRows(
  records: Records,
  getSkeins: (records: Records, key: string) => number,
): ShoppingRow[] {
  const rows: ShoppingRow[] = [];
  for (const key of records.requirementsByKey.keys()) {
    const skeins = getSkeins(records, key);
    const requirement = skeins > 0 ? listActiveNeeds(records, key)[0] : undefined;
    if (requirement) rows.push({ requirement, skeins });
  }
  return sortBy(rows, (row) => getCodeSortKey(row.requirement));
}

export const getShoppingList = memoizeByIdentity((records: Records): ShoppingList => ({
  rows: listRows(records, getShortfallSkeins),
  heldRows: listRows(records, getHeldSkeins),
}));

export function groupRowsByBrand(
  rows: readonly ShoppingRow[],
): { brand: string; rows: ShoppingRow[] }[] {
  const groups = groupBy(rows, (row) => getBrandKey(row.requirement));
  return Array.from(groups.values(), (members) => ({
    brand: members[0].requirement.brand,
    rows: members,
  }));
}

export function listCheckedKeys(records: Records): string[] {
  return [...records.shoppingChecks.values()]
    .filter((check) => check.checked)
    .map((check) => check.key);
}
