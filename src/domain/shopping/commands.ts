import type { Command } from '../command';
import { listReservations, releaseFromRequirements } from '../projects/reservations';
import { insertThread } from '../stock/commands';
import { findThreadName } from '../stock/identity';
import {
  getHeldSkeins,
  getShortfallSkeins,
  listActiveNeeds,
  listCheckedKeys,
} from './shoppingList';

export function setShoppingCheck(key: string, checked: boolean): Command {
  return (draft) => draft.putShoppingCheck({ key, checked, updatedAt: draft.context.now });
}

/** Adds the current shortfall of `key` to stock, so a repeat adds nothing. Returns the skeins added. */
export function receiveThread(key: string): Command<number> {
  return (draft) => {
    const { records } = draft;
    const skeins = getShortfallSkeins(records, key);
    const requirement = listActiveNeeds(records, key)[0];
    if (skeins === 0 || !requirement) return 0;
    const thread = records.threadsByKey.get(key);
    if (thread) {
      draft.patchThread(thread, { ownedSkeins: thread.ownedSkeins + skeins });
    } else {
      const { brand, code, hex } = requirement;
      const name = findThreadName(records, requirement);
      insertThread(draft, {
        brand,
        code,
        hex,
        name,
        ownedSkeins: skeins,
        dyeLot: null,
        notes: null,
      });
    }
    return skeins;
  };
}

/** Returns the skeins added. */
export function receiveAllChecked(): Command<number> {
  return (draft) => {
    let totalSkeins = 0;
    for (const key of listCheckedKeys(draft.records)) totalSkeins += receiveThread(key)(draft);
    return totalSkeins;
  };
}

/** Releases from planned and paused projects only the skeins of `key` that active projects lack. */
export function releaseHeldSkeins(key: string): Command {
  return (draft) =>
    releaseFromRequirements(
      draft,
      listReservations(draft.records, key),
      getHeldSkeins(draft.records, key),
    );
}
