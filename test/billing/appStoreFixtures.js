import { createAppStoreBilling } from '../../modules/store-billing/src/appStore/billing';
import { PRODUCT_IDS } from '../../src/services/billing';
import { createEventSource, createProEntitlement } from './support';

export const PAST_DATE = '2020-03-01T00:00:00.000Z';
export const EXPIRY_DATE = '2099-03-01T00:00:00.000Z';
export const YEARLY_ENTITLEMENT = createProEntitlement(PRODUCT_IDS.yearly, EXPIRY_DATE);

/** A verified, active Yearly subscription unless overridden. */
export function createTransaction(overrides) {
  return {
    id: '1001',
    productId: PRODUCT_IDS.yearly,
    isVerified: true,
    isUpgraded: false,
    expirationDateMs: Date.parse(EXPIRY_DATE),
    gracePeriodExpirationDateMs: null,
    revocationDateMs: null,
    ...overrides,
  };
}

export function setUpAppStore(currentEntitlements = []) {
  const bridge = {
    ...createEventSource('onTransactionUpdated'),
    getProducts: jest.fn(),
    purchase: jest.fn(),
    getCurrentEntitlements: jest.fn().mockResolvedValue(currentEntitlements),
    getUnfinishedTransactions: jest.fn().mockResolvedValue([]),
    finishTransaction: jest.fn().mockResolvedValue(undefined),
    syncTransactions: jest.fn().mockResolvedValue({ value: null }),
    showManageSubscriptions: jest.fn().mockResolvedValue({ value: null }),
  };
  return { bridge, billing: createAppStoreBilling(bridge) };
}

export function createFailure(code, localizedDescription = 'Message from StoreKit') {
  return { error: { code, localizedDescription } };
}
