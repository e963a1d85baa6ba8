import { getColorFamily, type ColorFamily } from '../color/family';
import type { Records, Thread } from '../records';
import { getAvailableSkeins, getReservedSkeins } from './counts';
import { getBrandKey } from './groups';

/** An empty list places no restriction. */
export interface StockFilters {
  readonly brandKeys: readonly string[];
  readonly families: readonly ColorFamily[];
  readonly isLowOnly: boolean;
  readonly isReservedOnly: boolean;
}

export const NO_FILTERS: StockFilters = {
  brandKeys: [],
  families: [],
  isLowOnly: false,
  isReservedOnly: false,
};

const LOW_STOCK_SKEINS = 0.5;

function isRunningLow(records: Records, thread: Thread): boolean {
  return getAvailableSkeins(records, thread.key) <= LOW_STOCK_SKEINS;
}

export function countActiveFilters({
  brandKeys,
  families,
  isLowOnly,
  isReservedOnly,
}: StockFilters): number {
  return brandKeys.length + families.length + Number(isLowOnly) + Number(isReservedOnly);
}

export function filterThreads(
  records: Records,
  threads: readonly Thread[],
  filters: StockFilters,
): readonly Thread[] {
  if (countActiveFilters(filters) === 0) return threads;
  const { brandKeys, families, isLowOnly, isReservedOnly } = filters;
  return threads.filter(
    (thread) =>
      (brandKeys.length === 0 || brandKeys.includes(getBrandKey(thread))) &&
      (families.length === 0 || families.includes(getColorFamily(thread))) &&
      (!isLowOnly || isRunningLow(records, thread)) &&
      (!isReservedOnly || getReservedSkeins(records, thread.key) > 0),
  );
}
