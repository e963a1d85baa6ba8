import { Platform } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDeviceServices } from '../src/store/deviceServices';
import type { Services } from '../src/store/services';
import { createBrowserServices } from './browserServices';
import { parseLaunchOptions, type LaunchOptions } from './launchOptions';
import { createLocalBilling, type LocalBilling, type LocalBillingState } from './localBilling';
import { seedEmptyDatabase } from './seedDatabase';

export interface DevEnvironment {
  readonly services: Services;
  readonly billing: LocalBilling;
  readonly optionsStore: StoreApi<LaunchOptions>;
}

const OWNED_PRODUCT_STORAGE_KEY = 'skeinery-dev-owned-product';

function createPersistentBilling(initialState: Partial<LocalBillingState>): LocalBilling {
  const billing = createLocalBilling({
    ownedProductId: localStorage.getItem(OWNED_PRODUCT_STORAGE_KEY) || null,
    ...initialState,
  });
  const saveOwnedProduct = ({ ownedProductId }: LocalBillingState): void =>
    localStorage.setItem(OWNED_PRODUCT_STORAGE_KEY, ownedProductId ?? '');
  saveOwnedProduct(billing.stateStore.getState());
  billing.stateStore.subscribe(saveOwnedProduct);
  return billing;
}

export function createDevEnvironment(): DevEnvironment {
  const isBrowser = Platform.OS === 'web';
  const optionsStore = createStore(() =>
    parseLaunchOptions(isBrowser ? window.location.search : ''),
  );
  const billing = createPersistentBilling(optionsStore.getState().billingState);
  const platformServices = isBrowser
    ? createBrowserServices(billing)
    : createDeviceServices(billing);

  const services: Services = {
    ...platformServices,
    async openConnection() {
      const connection = await platformServices.openConnection();
      const { sample } = optionsStore.getState();
      if (sample) await seedEmptyDatabase(connection, sample, platformServices.system.createId);
      return connection;
    },
    photos: {
      ...platformServices.photos,
      pickPhoto: async () =>
        optionsStore.getState().isPhotoAccessDenied
          ? { status: 'denied' }
          : platformServices.photos.pickPhoto(),
    },
  };
  return { services, billing, optionsStore };
}
