import { PRODUCT_IDS } from '../../src/services/billing';
import { createFailure, setUpAppStore } from './appStoreFixtures';

const ONE_WEEK_TRIAL = { paymentMode: 'freeTrial', periodUnit: 'week', periodValue: 1 };

function createStoreProduct(plan, overrides) {
  return {
    id: PRODUCT_IDS[plan],
    displayPrice: '9,99 €',
    currencyCode: 'EUR',
    isEligibleForIntroOffer: true,
    introductoryOffer: null,
    ...overrides,
  };
}

function getProducts(storeProducts) {
  const { bridge, billing } = setUpAppStore();
  bridge.getProducts.mockImplementation(async (productIds) => ({
    value: storeProducts.filter(({ id }) => productIds.includes(id)),
  }));
  return billing.getProducts();
}

test('returns the price string and currency unchanged', async () => {
  expect(await getProducts([createStoreProduct('monthly')])).toEqual([
    {
      id: PRODUCT_IDS.monthly,
      plan: 'monthly',
      priceText: '9,99 €',
      currency: 'EUR',
      trialText: null,
    },
  ]);
});

test('sorts products by plan', async () => {
  const products = await getProducts(
    ['lifetime', 'monthly', 'yearly'].map((plan) => createStoreProduct(plan)),
  );
  expect(products.map(({ plan }) => plan)).toEqual(['monthly', 'yearly', 'lifetime']);
});

test.each([
  [3, 'day', '3 days free'],
  [1, 'week', '7 days free'],
  [1, 'month', '1 month free'],
  [2, 'month', '2 months free'],
  [1, 'year', '1 year free'],
])('formats a trial of %i %s as "%s"', async (periodValue, periodUnit, expectedText) => {
  const introductoryOffer = { ...ONE_WEEK_TRIAL, periodUnit, periodValue };
  const [product] = await getProducts([createStoreProduct('yearly', { introductoryOffer })]);
  expect(product.trialText).toBe(expectedText);
});

test.each([
  ['an ineligible user', { isEligibleForIntroOffer: false, introductoryOffer: ONE_WEEK_TRIAL }],
  ['an eligible user without an offer', { introductoryOffer: null }],
  ['a payAsYouGo offer', { introductoryOffer: { ...ONE_WEEK_TRIAL, paymentMode: 'payAsYouGo' } }],
  ['a payUpFront offer', { introductoryOffer: { ...ONE_WEEK_TRIAL, paymentMode: 'payUpFront' } }],
  ['an unknown period unit', { introductoryOffer: { ...ONE_WEEK_TRIAL, periodUnit: 'unknown' } }],
])('returns no trial for %s', async (_description, overrides) => {
  const [product] = await getProducts([createStoreProduct('yearly', overrides)]);
  expect(product.trialText).toBeNull();
});

test('rejects as unavailable when the store returns no products', async () => {
  await expect(getProducts([])).rejects.toMatchObject({ reason: 'unavailable' });
});

test.each([
  ['networkError', 'unreachable'],
  ['systemError', 'unreachable'],
  ['notEntitled', 'unavailable'],
  ['notAvailableInStorefront', 'refused'],
  ['unknown', 'refused'],
])('maps the error %s to %s', async (code, reason) => {
  const { bridge, billing } = setUpAppStore();
  bridge.getProducts.mockResolvedValue(createFailure(code));
  await expect(billing.getProducts()).rejects.toMatchObject({ name: 'BillingError', reason });
});
