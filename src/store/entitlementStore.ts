import dayjs from 'dayjs';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { writeEntitlementCache } from '../db/entitlementCache';
import {
  getCachedTierStatus,
  type Entitlement,
  type EntitlementCache,
  type TierStatus,
} from '../domain/entitlement';
import { BillingError, type Billing, type PurchaseResult } from '../services/billing';
import type { EnqueueWrite } from './writeQueue';

export interface EntitlementState {
  readonly tierStatus: TierStatus;
  readonly cache: EntitlementCache | null;
  /** The store's message, if it refused the last refresh. */
  readonly refusalMessage: string | null;
  /** Uses the cache until the store answers. Never rejects. */
  refreshEntitlement(): Promise<void>;
  /** Applies an entitlement that the store has just reported. */
  acceptEntitlement(entitlement: Entitlement): Promise<void>;
  purchaseProduct(productId: string): Promise<PurchaseResult>;
  restorePurchases(): Promise<Entitlement>;
}

export function createEntitlementStore(
  initialCache: EntitlementCache | null,
  enqueueWrite: EnqueueWrite,
  billing: Billing,
): StoreApi<EntitlementState> {
  // A query takes its sequence number when it starts and a purchase when it completes, so a slow
  // response to an old query cannot overwrite a newer purchase.
  let issuedSequenceNumber = 0;
  let appliedSequenceNumber = 0;
  const issueSequenceNumber = (): number => (issuedSequenceNumber += 1);

  return createStore<EntitlementState>((set, get) => {
    async function applyEntitlement(
      { isPro, productId, expiresAt }: Entitlement,
      sequenceNumber: number,
    ): Promise<void> {
      if (sequenceNumber < appliedSequenceNumber) return;
      appliedSequenceNumber = sequenceNumber;
      const cache = { isPro, productId, expiresAt, checkedAt: dayjs().toISOString() };
      // The store's answer stands even if the cache write fails. The next refresh writes it again.
      await enqueueWrite((connection) => writeEntitlementCache(connection, cache)).catch(
        () => undefined,
      );
      set({ cache, refusalMessage: null, tierStatus: isPro ? 'pro' : 'free' });
    }

    return {
      tierStatus: getCachedTierStatus(initialCache, Date.now()),
      cache: initialCache,
      refusalMessage: null,

      async refreshEntitlement() {
        const sequenceNumber = issueSequenceNumber();
        set({ tierStatus: getCachedTierStatus(get().cache, Date.now()) });
        const entitlement = await billing.getEntitlement().catch((error: unknown) => {
          const isRefusal = error instanceof BillingError && error.reason === 'refused';
          set({ refusalMessage: isRefusal ? error.message : null });
          return null;
        });
        if (entitlement) await applyEntitlement(entitlement, sequenceNumber);
      },

      acceptEntitlement: (entitlement) => applyEntitlement(entitlement, issueSequenceNumber()),

      async purchaseProduct(productId) {
        const result = await billing.purchase(productId);
        if (result.status === 'purchased') await get().acceptEntitlement(result.entitlement);
        return result;
      },

      async restorePurchases() {
        const sequenceNumber = issueSequenceNumber();
        const entitlement = await billing.restore();
        await applyEntitlement(
          entitlement,
          entitlement.isPro ? issueSequenceNumber() : sequenceNumber,
        );
        return entitlement;
      },
    };
  });
}
