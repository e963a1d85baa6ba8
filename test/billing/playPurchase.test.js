import { PRODUCT_IDS } from '../../src/services/billing';
import {
  createPurchase,
  createPurchasesResult,
  createResult,
  PURCHASE_STATES,
  setUpPlay,
} from './playFixtures';
import { createProEntitlement, flushPromises } from './support';

const CHARGE_FULL_PRICE = 4;

function createSuccess(plan, overrides) {
  return createPurchasesResult('OK', [
    createPurchase(plan, { isAcknowledged: false, ...overrides }),
  ]);
}

/** Purchases `plan`, and emits each of `updates` after the billing flow has launched. */
async function purchasePlan({ bridge, billing }, plan, ...updates) {
  const emitUpdates = async () => {
    await flushPromises();
    for (const update of updates) await bridge.emit(update);
  };
  const [result] = await Promise.all([billing.purchase(PRODUCT_IDS[plan]), emitUpdates()]);
  return result;
}

describe('a successful purchase', () => {
  test.each([
    ['monthly', 'monthly-base'],
    ['yearly', 'yearly-trial'],
    ['lifetime', 'lifetime-base'],
  ])('of %s passes the offer token %s', async (plan, offerToken) => {
    const play = setUpPlay();
    await purchasePlan(play, plan, createSuccess(plan));
    expect(play.bridge.launchBillingFlow).toHaveBeenCalledWith(PRODUCT_IDS[plan], offerToken, null);
  });

  test('grants Pro before queryPurchases lists it', async () => {
    expect(await purchasePlan(setUpPlay(), 'yearly', createSuccess('yearly'))).toEqual({
      status: 'purchased',
      entitlement: createProEntitlement(PRODUCT_IDS.yearly),
    });
  });

  test('is acknowledged', async () => {
    const play = setUpPlay();
    await purchasePlan(play, 'lifetime', createSuccess('lifetime'));
    expect(play.bridge.acknowledgePurchase.mock.calls).toEqual([['lifetime-purchase']]);
  });

  test('grants Pro when acknowledgePurchase rejects', async () => {
    const play = setUpPlay();
    play.bridge.acknowledgePurchase.mockRejectedValue(new Error('ReactContextLost'));
    const result = await purchasePlan(play, 'yearly', createSuccess('yearly'));
    expect(result.status).toBe('purchased');
  });
});

describe('a plan change', () => {
  test.each([
    ['monthly', 'yearly'],
    ['yearly', 'monthly'],
  ])('from %s to %s replaces the old subscription', async (oldPlan, newPlan) => {
    const play = setUpPlay({ purchases: [createPurchase(oldPlan)] });
    const result = await purchasePlan(play, newPlan, createSuccess(newPlan));
    const [, , replacement] = play.bridge.launchBillingFlow.mock.lastCall;
    expect(replacement).toEqual({
      oldProductId: PRODUCT_IDS[oldPlan],
      oldPurchaseToken: `${oldPlan}-purchase`,
      replacementMode: CHARGE_FULL_PRICE,
    });
    expect(result.entitlement.productId).toBe(PRODUCT_IDS[newPlan]);
  });

  test('to Lifetime replaces nothing', async () => {
    const play = setUpPlay({ purchases: [createPurchase('monthly')] });
    await purchasePlan(play, 'lifetime', createSuccess('lifetime'));
    const [, , replacement] = play.bridge.launchBillingFlow.mock.lastCall;
    expect(replacement).toBeNull();
  });
});

describe('ITEM_ALREADY_OWNED', () => {
  test.each([
    ['purchased', 'an active', {}],
    ['pending', 'a pending', { purchaseState: PURCHASE_STATES.PENDING }],
    ['refused', 'a suspended', { isSuspended: true }],
  ])('resolves as %s for %s purchase', async (expectedStatus, _description, overrides) => {
    const play = setUpPlay({ purchases: [createPurchase('yearly', overrides)] });
    const result = await purchasePlan(play, 'yearly', createPurchasesResult('ITEM_ALREADY_OWNED'));
    expect(result.status).toBe(expectedStatus);
  });
});

describe('an incomplete purchase', () => {
  test('is not granted or acknowledged while pending', async () => {
    const play = setUpPlay();
    const update = createSuccess('lifetime', { purchaseState: PURCHASE_STATES.PENDING });
    expect(await purchasePlan(play, 'lifetime', update)).toEqual({ status: 'pending' });
    expect(play.bridge.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test('resolves as canceled on USER_CANCELED', async () => {
    const update = createPurchasesResult('USER_CANCELED');
    expect(await purchasePlan(setUpPlay(), 'yearly', update)).toEqual({ status: 'canceled' });
  });

  test('ignores an update for another product', async () => {
    const updates = [createSuccess('lifetime'), createPurchasesResult('USER_CANCELED')];
    expect(await purchasePlan(setUpPlay(), 'yearly', ...updates)).toEqual({ status: 'canceled' });
  });

  test.each([
    ['BILLING_UNAVAILABLE', 0, 'Check your payment method'],
    ['BILLING_UNAVAILABLE', 1, 'insufficient funds'],
    ['ERROR', 2, 'not eligible'],
    ['ITEM_UNAVAILABLE', 0, 'not available'],
    ['ITEM_NOT_OWNED', 0, 'could not complete'],
    ['DEVELOPER_ERROR', 0, 'could not complete'],
    ['OK', 0, 'could not complete'],
  ])('is refused on %s with sub-response code %i', async (codeName, subResponseCode, message) => {
    const update = createResult(codeName, { subResponseCode, purchases: [] });
    expect(await purchasePlan(setUpPlay(), 'yearly', update)).toEqual({
      status: 'refused',
      message: expect.stringContaining(message),
    });
  });

  test('rejects as unreachable on NETWORK_ERROR', async () => {
    const request = purchasePlan(setUpPlay(), 'yearly', createPurchasesResult('NETWORK_ERROR'));
    await expect(request).rejects.toMatchObject({ reason: 'unreachable' });
  });

  test('stops waiting for an update when the flow fails to launch', async () => {
    const { bridge, billing } = setUpPlay();
    bridge.launchBillingFlow.mockResolvedValue(createResult('SERVICE_DISCONNECTED'));
    await expect(billing.purchase(PRODUCT_IDS.yearly)).rejects.toMatchObject({
      reason: 'unreachable',
    });
    expect(bridge.getListenerCount()).toBe(0);
  });

  test('does not launch when existing subscriptions cannot be queried', async () => {
    const { bridge, billing } = setUpPlay();
    bridge.queryPurchases.mockResolvedValue(createPurchasesResult('SERVICE_UNAVAILABLE'));
    await expect(billing.purchase(PRODUCT_IDS.yearly)).rejects.toThrow('could not be reached');
    expect(bridge.launchBillingFlow).not.toHaveBeenCalled();
  });

  test('is refused for a plan without an offer', async () => {
    const { billing } = setUpPlay({ yearlyOffers: [] });
    expect(await billing.purchase(PRODUCT_IDS.yearly)).toMatchObject({ status: 'refused' });
  });
});
