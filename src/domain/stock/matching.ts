import { memoizeByIdentity } from '../collections';
import { convertHexToLab, getStoredLab } from '../color/lab';
import {
  createColorIndex,
  findNearest,
  type ColorMatch,
  type NearestOptions,
} from '../color/nearest';
import type { Records, Thread } from '../records';
import { listReferenceColors, type ReferenceColor } from '../reference/referenceColors';
import { resolveThread } from './identity';

const getOwnedColorIndex = memoizeByIdentity((threads: Records['threads']) =>
  createColorIndex(
    [...threads.values()].filter((thread) => thread.ownedSkeins > 0),
    getStoredLab,
  ),
);

const getReferenceColorIndex = memoizeByIdentity((colors: readonly ReferenceColor[]) =>
  createColorIndex(colors, getStoredLab),
);

/** Finds the nearest threads of which the user owns at least a quarter skein. */
export function findNearestOwned(
  threads: Records['threads'],
  hex: string,
  options: NearestOptions<Thread>,
): ColorMatch<Thread>[] {
  return findNearest(getOwnedColorIndex(threads), convertHexToLab(hex), options);
}

/** Finds the nearest reference colors of which the user owns no skeins. */
export function findNearestToBuy(
  records: Records,
  hex: string,
  limit: number,
): ColorMatch<ReferenceColor>[] {
  return findNearest(getReferenceColorIndex(listReferenceColors()), convertHexToLab(hex), {
    limit,
    isEligible: ({ brand, code }) => !resolveThread(records, brand, code).thread?.ownedSkeins,
  });
}
