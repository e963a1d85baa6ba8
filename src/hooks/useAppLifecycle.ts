import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useStores } from '../context/StoresContext';

/** Refreshes the entitlement on launch and resume, and deletes leftover temporary files on launch. */
export function useAppLifecycle(): void {
  const { services, entitlementStore } = useStores();
  useEffect(() => {
    const { acceptEntitlement, refreshEntitlement } = entitlementStore.getState();
    const unsubscribeFromBilling = services.billing.subscribeToEntitlement(
      (entitlement) => void acceptEntitlement(entitlement),
    );
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshEntitlement();
    });
    void refreshEntitlement();
    // A deletion that fails is retried at the next launch.
    void Promise.allSettled([
      services.files.deleteTemporaryFiles(),
      services.photos.deleteTemporaryFiles(),
    ]);

    return () => {
      unsubscribeFromBilling();
      appStateSubscription.remove();
    };
  }, [services, entitlementStore]);
}
