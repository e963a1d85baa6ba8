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

interface Deficit {
  readonly purchaseRow: ShoppingRow;
  readonly heldRow: ShoppingRow;
}

function findDeficit(records: Records, key: string): Deficit | null {
  // Only an overcommitted thread can have a shortfall or held skeins.
  const requirement = getSpareSkeins(records, key) < 0 && listActiveNeeds(records, key)[0];
  if (!requirement) return null;
  return {
    purchaseRow: { requirement, skeins: getShortfallSkeins(records, key) },
    heldRow: { requirement, skeins: getHeldSkeins(records, key) },
  };
}

/** The last deficit of each key's requirement group, with the other inputs that it depends on. */
const deficitCache = new WeakMap<
  object,
  { ownedSkeins: number; projects: Records['projects']; deficit: Deficit | null }
>();

export const getShoppingList = memoizeByIdentity((records: Records): ShoppingList => {
  const { projects } = records;
  const deficits: Deficit[] = [];
  for (const [key, group] of records.requirementsByKey) {
    const ownedSkeins = getOwnedSkeins(records, key);
    let cached = deficitCache.get(group);
    if (cached?.ownedSkeins !== ownedSkeins || cached.projects !== projects) {
      cached = { ownedSkeins, projects, deficit: findDeficit(records, key) };
      deficitCache.set(group, cached);
    }
    if (cached.deficit) deficits.push(cached.deficit);
  }
  const sortedDeficits = sortBy(deficits, ({ purchaseRow }) =>
    getCodeSortKey(purchaseRow.requirement),
  );
  return {
    rows: sortedDeficits.map((deficit) => deficit.purchaseRow).filter((row) => row.skeins > 0),
    heldRows: sortedDeficits.map((deficit) => deficit.heldRow).filter((row) => row.skeins > 0),
  };
});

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
