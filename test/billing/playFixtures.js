import { createPlayBilling } from '../../modules/store-billing/src/play/billing';
import { PRODUCT_IDS } from '../../src/services/billing';
import { createEventSource } from './support';

// Values from the Play Billing Library reference, declared independently of the module under test.
const RESPONSE_CODES = {
  SERVICE_TIMEOUT: -3,
  FEATURE_NOT_SUPPORTED: -2,
  SERVICE_DISCONNECTED: -1,
  OK: 0,
  USER_CANCELED: 1,
  SERVICE_UNAVAILABLE: 2,
  BILLING_UNAVAILABLE: 3,
  ITEM_UNAVAILABLE: 4,
  DEVELOPER_ERROR: 5,
  ERROR: 6,
  ITEM_ALREADY_OWNED: 7,
  ITEM_NOT_OWNED: 8,
  NETWORK_ERROR: 12,
};
export const PURCHASE_STATES = { UNSPECIFIED_STATE: 0, PURCHASED: 1, PENDING: 2 };
export const RECURRENCE_MODES = { INFINITE_RECURRING: 1, FINITE_RECURRING: 2, NON_RECURRING: 3 };

export function createResult(responseCodeName, fields) {
  return { responseCode: RESPONSE_CODES[responseCodeName], subResponseCode: 0, ...fields };
}

export function createPurchasesResult(responseCodeName, purchases = []) {
  return createResult(responseCodeName, { purchases });
}

/** A paid, acknowledged purchase unless overridden. */
export function createPurchase(plan, overrides) {
  return {
    productIds: [PRODUCT_IDS[plan]],
    purchaseToken: `${plan}-purchase`,
    purchaseState: PURCHASE_STATES.PURCHASED,
    isAcknowledged: true,
    isSuspended: false,
    ...overrides,
  };
}

export const YEARLY_PHASE = {
  formattedPrice: '£12.99',
  priceCurrencyCode: 'GBP',
  priceAmountMicros: 12_990_000,
  billingPeriod: 'P1Y',
  billingCycleCount: 0,
  recurrenceMode: RECURRENCE_MODES.INFINITE_RECURRING,
};

export const MONTHLY_PHASE = {
  ...YEARLY_PHASE,
  formattedPrice: '£1.99',
  priceAmountMicros: 1_990_000,
  billingPeriod: 'P1M',
};

export const TRIAL_PHASE = {
  formattedPrice: 'Free',
  priceCurrencyCode: 'GBP',
  priceAmountMicros: 0,
  billingPeriod: 'P1W',
  billingCycleCount: 1,
  recurrenceMode: RECURRENCE_MODES.FINITE_RECURRING,
};

export const YEARLY_BASE_PLAN = { offerToken: 'yearly-base', pricingPhases: [YEARLY_PHASE] };
const YEARLY_TRIAL = { offerToken: 'yearly-trial', pricingPhases: [TRIAL_PHASE, YEARLY_PHASE] };
const MONTHLY_BASE_PLAN = { offerToken: 'monthly-base', pricingPhases: [MONTHLY_PHASE] };
const LIFETIME_OFFER = {
  offerToken: 'lifetime-base',
  formattedPrice: '£29.99',
  priceCurrencyCode: 'GBP',
};

function getProductType(productId) {
  return productId === PRODUCT_IDS.lifetime ? 'inapp' : 'subs';
}

export function setUpPlay({
  purchases = [],
  yearlyOffers = [YEARLY_BASE_PLAN, YEARLY_TRIAL],
} = {}) {
  const catalog = [
    { productId: PRODUCT_IDS.yearly, oneTimeOffer: null, subscriptionOffers: yearlyOffers },
    { productId: PRODUCT_IDS.monthly, oneTimeOffer: null, subscriptionOffers: [MONTHLY_BASE_PLAN] },
    { productId: PRODUCT_IDS.lifetime, oneTimeOffer: LIFETIME_OFFER, subscriptionOffers: [] },
  ];
  const bridge = {
    ...createEventSource('onPurchasesUpdated'),
    startConnection: jest.fn().mockResolvedValue(createResult('OK')),
    launchBillingFlow: jest.fn().mockResolvedValue(createResult('OK')),
    acknowledgePurchase: jest.fn().mockResolvedValue(createResult('OK')),
    queryProductDetails: jest.fn(async (productType, productIds) => {
      const productDetails = catalog.filter(
        ({ productId }) =>
          productIds.includes(productId) && getProductType(productId) === productType,
      );
      return createResult('OK', { productDetails });
    }),
    queryPurchases: jest.fn(async (productType) => {
      const matches = purchases.filter(
        ({ productIds }) => getProductType(productIds[0]) === productType,
      );
      return createPurchasesResult('OK', matches);
    }),
  };
  const openUrl = jest.fn().mockResolvedValue(true);
  return { bridge, openUrl, billing: createPlayBilling(bridge, openUrl) };
}
