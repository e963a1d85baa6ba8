import dayjs from 'dayjs';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Entitlement } from '../src/domain/entitlement';
import { BillingError, PRODUCT_IDS, type Billing, type Product } from '../src/services/billing';

export const STORE_MODES = [
  'normal',
  'slow',
  'unreachable',
  'silent',
  'refuse',
  'cancel',
  'pending',
] as const;
/** In `silent` mode no call ever settles. */
export type StoreMode = (typeof STORE_MODES)[number];

export interface LocalBillingState {
  readonly mode: StoreMode;
  readonly hasTrial: boolean;
  readonly ownedProductId: string | null;
  readonly pendingProductId: string | null;
}

export interface LocalBilling extends Billing {
  readonly stateStore: StoreApi<LocalBillingState>;
  /** Grants or revokes Pro outside a purchase call, as an approval or a refund would. */
  setOwnedProduct(productId: string | null): void;
}

export const REFUSAL_MESSAGE = 'Your payment method was declined.';
const SLOW_RESPONSE_MS = 6000;

function listProducts(hasTrial: boolean): Product[] {
  const currency = 'USD';
  return [
    { id: PRODUCT_IDS.monthly, plan: 'monthly', priceText: '$1.99', currency, trialText: null },
    {
      id: PRODUCT_IDS.yearly,
      plan: 'yearly',
      priceText: '$11.99',
      currency,
      trialText: hasTrial ? '7 days free' : null,
    },
    { id: PRODUCT_IDS.lifetime, plan: 'lifetime', priceText: '$29.99', currency, trialText: null },
  ];
}

function createEntitlement(productId: string | null): Entitlement {
  const isSubscription = productId === PRODUCT_IDS.monthly || productId === PRODUCT_IDS.yearly;
  const period = productId === PRODUCT_IDS.monthly ? 'month' : 'year';
  const expiresAt = isSubscription ? dayjs().add(1, period).toISOString() : null;
  return { isPro: productId !== null, productId, expiresAt };
}

export function createLocalBilling(initialState: Partial<LocalBillingState> = {}): LocalBilling {
  const stateStore = createStore<LocalBillingState>(() => ({
    mode: 'normal',
    hasTrial: true,
    ownedProductId: null,
    pendingProductId: null,
    ...initialState,
  }));
  const listeners = new Set<(entitlement: Entitlement) => void>();

  /** Resolves with the state at the time of the call, so that a slow response can be stale. */
  async function connectToStore(): Promise<LocalBillingState> {
    const state = stateStore.getState();
    if (state.mode === 'unreachable')
      throw new BillingError('unreachable', 'The store can’t be reached. Check your connection.');
    if (state.mode === 'silent') await new Promise(() => undefined);
    if (state.mode === 'slow')
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    return state;
  }

  async function getEntitlement(): Promise<Entitlement> {
    const { mode, ownedProductId } = await connectToStore();
    if (mode === 'refuse') throw new BillingError('refused', 'The store declined the request.');
    return createEntitlement(ownedProductId);
  }

  function setOwnedProduct(productId: string | null): void {
    stateStore.setState({ ownedProductId: productId, pendingProductId: null });
    for (const listener of listeners) listener(createEntitlement(productId));
  }

  return {
    stateStore,
    setOwnedProduct,
    getEntitlement,
    restore: getEntitlement,
    getProducts: async () => listProducts((await connectToStore()).hasTrial),

    async purchase(productId) {
      const { mode } = await connectToStore();
      if (mode === 'refuse') return { status: 'refused', message: REFUSAL_MESSAGE };
      if (mode === 'cancel') return { status: 'canceled' };
      if (mode === 'pending') {
        stateStore.setState({ pendingProductId: productId });
        return { status: 'pending' };
      }
      stateStore.setState({ ownedProductId: productId });
      return { status: 'purchased', entitlement: createEntitlement(productId) };
    },

    subscribeToEntitlement(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    openSubscriptionManagement: () =>
      Promise.reject(
        new BillingError(
          'unavailable',
          'The local store has no subscription page. Use the dev panel.',
        ),
      ),
  };
}
