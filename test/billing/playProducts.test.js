import { PRODUCT_IDS } from '../../src/services/billing';
import {
  createResult,
  MONTHLY_PHASE,
  RECURRENCE_MODES,
  setUpPlay,
  TRIAL_PHASE,
  YEARLY_BASE_PLAN,
  YEARLY_PHASE,
} from './playFixtures';

const DISCOUNT_PHASE = { ...TRIAL_PHASE, formattedPrice: '£0.49', priceAmountMicros: 490_000 };
const PREPAID_PHASE = {
  ...YEARLY_PHASE,
  formattedPrice: '£14.99',
  recurrenceMode: RECURRENCE_MODES.NON_RECURRING,
};

async function getYearlyProduct(yearlyOffers) {
  const products = await setUpPlay({ yearlyOffers }).billing.getProducts();
  return products.find(({ plan }) => plan === 'yearly');
}

test('returns each plan with its regular price', async () => {
  expect(await setUpPlay().billing.getProducts()).toMatchObject([
    { id: PRODUCT_IDS.monthly, plan: 'monthly', priceText: '£1.99', currency: 'GBP' },
    { id: PRODUCT_IDS.yearly, plan: 'yearly', priceText: '£12.99', currency: 'GBP' },
    { id: PRODUCT_IDS.lifetime, plan: 'lifetime', priceText: '£29.99', currency: 'GBP' },
  ]);
});

test.each([
  ['P3D', 1, '3 days free'],
  ['P1W', 1, '7 days free'],
  ['P1W', 0, '7 days free'],
  ['P4W2D', 1, '30 days free'],
  ['P1M', 1, '1 month free'],
  ['P1M', 3, '3 months free'],
  ['P1Y', 1, '12 months free'],
])(
  'formats a trial of %s and %i cycles as "%s"',
  async (billingPeriod, billingCycleCount, expectedText) => {
    const pricingPhases = [{ ...TRIAL_PHASE, billingPeriod, billingCycleCount }, YEARLY_PHASE];
    const product = await getYearlyProduct([
      YEARLY_BASE_PLAN,
      { offerToken: 'trial', pricingPhases },
    ]);
    expect(product.trialText).toBe(expectedText);
  },
);

test('returns no trial when Play lists only the base plan', async () => {
  expect(await getYearlyProduct([YEARLY_BASE_PLAN])).toMatchObject({ trialText: null });
});

test.each([
  ['an introductory price', [DISCOUNT_PHASE, YEARLY_PHASE]],
  ['a trial and an introductory price', [TRIAL_PHASE, DISCOUNT_PHASE, YEARLY_PHASE]],
  ['a trial in mixed units', [{ ...TRIAL_PHASE, billingPeriod: 'P1M2D' }, YEARLY_PHASE]],
  ['a prepaid price', [PREPAID_PHASE]],
  ['another billing period', [MONTHLY_PHASE]],
])('skips an offer with %s', async (_description, pricingPhases) => {
  const product = await getYearlyProduct([
    { offerToken: 'other', pricingPhases },
    YEARLY_BASE_PLAN,
  ]);
  expect(product).toMatchObject({ priceText: '£12.99', trialText: null });
});

test('omits a plan that has no offer', async () => {
  expect(await getYearlyProduct([])).toBeUndefined();
});

test.each([
  ['OK', 'unavailable'],
  ['NETWORK_ERROR', 'unreachable'],
])('maps %s without products to %s', async (codeName, reason) => {
  const { bridge, billing } = setUpPlay();
  bridge.queryProductDetails.mockResolvedValue(createResult(codeName, { productDetails: [] }));
  await expect(billing.getProducts()).rejects.toMatchObject({ reason });
});
