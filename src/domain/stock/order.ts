import { memoizeByIdentity, sortBy } from '../collections';
import { getColorSortKey } from '../color/family';
import type { Records, Thread, ThreadIdentity } from '../records';
import { normalizeText } from '../threadKey';

export const STOCK_ORDERS = ['code', 'color', 'recent'] as const;
export type StockOrder = (typeof STOCK_ORDERS)[number];

const PADDED_NUMBER_LENGTH = 12;

/** Returns a string that sorts by brand, then naturally by code: 3, 30, 310, 3713, B5200. */
export const getCodeSortKey = memoizeByIdentity(({ brand, code }: ThreadIdentity): string => {
  const paddedCode = code
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(PADDED_NUMBER_LENGTH, '0'));
  return [normalizeText(brand), paddedCode, code].join('\0');
});

export const listThreadsByCode = memoizeByIdentity(
  (threads: Records['threads']): readonly Thread[] => sortBy(threads.values(), getCodeSortKey),
);

const listThreadsByColor = memoizeByIdentity((threads: Records['threads']): readonly Thread[] =>
  sortBy(listThreadsByCode(threads), getColorSortKey),
);

const listThreadsByRecency = memoizeByIdentity((threads: Records['threads']): readonly Thread[] =>
  sortBy(listThreadsByCode(threads), (thread) => -Date.parse(thread.createdAt)),
);

export function listThreads(threads: Records['threads'], order: StockOrder): readonly Thread[] {
  const listers = {
    code: listThreadsByCode,
    color: listThreadsByColor,
    recent: listThreadsByRecency,
  };
  return listers[order](threads);
}
