import { groupBy, memoizeByIdentity, sortBy } from '../collections';
import { getColorFamily, type ColorFamily } from '../color/family';
import type { Records, Thread } from '../records';
import { normalizeText } from '../threadKey';
import { listThreads, listThreadsByCode } from './order';

export interface BrandGroup {
  readonly brandKey: string;
  readonly brand: string;
  readonly threads: readonly Thread[];
}

export interface FamilyGroup {
  readonly family: ColorFamily;
  readonly threads: readonly Thread[];
}

export const getBrandKey = memoizeByIdentity(({ brand }: { readonly brand: string }) =>
  normalizeText(brand),
);

/** Groups threads by brand, the largest group first. */
export const listBrandGroups = memoizeByIdentity(
  (threads: Records['threads']): readonly BrandGroup[] => {
    const groups = Array.from(
      groupBy(listThreadsByCode(threads), getBrandKey),
      ([brandKey, members]) => ({
        brandKey,
        brand: members[0].brand,
        threads: members,
      }),
    );
    return sortBy(groups, (group) => -group.threads.length);
  },
);

/** Groups threads by color family, each group from light to dark. */
export function listFamilyGroups(threads: Records['threads']): FamilyGroup[] {
  return Array.from(
    groupBy(listThreads(threads, 'color'), getColorFamily),
    ([family, members]) => ({
      family,
      threads: members,
    }),
  );
}
