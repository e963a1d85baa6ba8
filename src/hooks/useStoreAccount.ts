import { useStores } from '../context/StoresContext';
import { BillingError } from '../services/billing';
import { applyBillingTimeout } from '../store/billingTimeout';
import { useStatusMessages } from './useStatusMessages';

export const STORE_FAILURE_MESSAGE = 'The store couldn’t complete that. Try again.';

/** Long enough to sign in to the store. A later response is still applied. */
const RESTORE_TIMEOUT_MS = 60_000;

interface StoreAccount {
  /** Resolves true if Pro was restored. */
  readonly restorePurchases: () => Promise<boolean>;
  readonly manageSubscription: () => Promise<unknown>;
}

function ignoreCancellation(error: unknown): null {
  if (error instanceof BillingError && error.reason === 'canceled') return null;
  throw error;
}

export function useStoreAccount(): StoreAccount {
  const { services, entitlementStore } = useStores();
  const { runTask, showInfo } = useStatusMessages();

  return {
    restorePurchases: async () => {
      const entitlement = await runTask(
        { progressText: 'Asking the store…', failureText: STORE_FAILURE_MESSAGE },
        () =>
          applyBillingTimeout(
            entitlementStore.getState().restorePurchases(),
            RESTORE_TIMEOUT_MS,
          ).catch(ignoreCancellation),
      );
      if (!entitlement) return false;
      showInfo(entitlement.isPro ? 'Pro is restored.' : 'The store has no purchase to restore.');
      return entitlement.isPro;
    },
    manageSubscription: () =>
      runTask({ failureText: STORE_FAILURE_MESSAGE }, () =>
        services.billing.openSubscriptionManagement(),
      ),
  };
}
