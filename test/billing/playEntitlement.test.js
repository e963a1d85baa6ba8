import { PRODUCT_IDS } from '../../src/services/billing';
import {
  createPurchase,
  createPurchasesResult,
  createResult,
  PURCHASE_STATES,
  setUpPlay,
} from './playFixtures';
import { createDeferred, createProEntitlement, flushPromises, FREE_ENTITLEMENT } from './support';

const LIFETIME_ENTITLEMENT = createProEntitlement(PRODUCT_IDS.lifetime);
const UNACKNOWLEDGED_PURCHASE = createPurchase('lifetime', { isAcknowledged: false });
const PENDING_PURCHASE = { ...UNACKNOWLEDGED_PURCHASE, purchaseState: PURCHASE_STATES.PENDING };

describe.each(['getEntitlement', 'restore'])('%s', (methodName) => {
  test.each(['monthly', 'yearly', 'lifetime'])('returns %s without an expiry', async (plan) => {
    const { billing } = setUpPlay({ purchases: [createPurchase(plan)] });
    expect(await billing[methodName]()).toEqual(createProEntitlement(PRODUCT_IDS[plan]));
  });

  test('prefers Lifetime to a subscription', async () => {
    const { billing } = setUpPlay({
      purchases: [createPurchase('yearly'), createPurchase('lifetime')],
    });
    expect(await billing[methodName]()).toEqual(LIFETIME_ENTITLEMENT);
  });

  test.each([
    ['no purchases', []],
    ['a pending purchase', [PENDING_PURCHASE]],
    [
      'an unspecified state',
      [createPurchase('yearly', { purchaseState: PURCHASE_STATES.UNSPECIFIED_STATE })],
    ],
    ['a suspended subscription', [createPurchase('yearly', { isSuspended: true })]],
    ['an unknown product', [createPurchase('yearly', { productIds: ['app.skeinery.other'] })]],
  ])('returns Free for %s', async (_description, purchases) => {
    expect(await setUpPlay({ purchases }).billing[methodName]()).toEqual(FREE_ENTITLEMENT);
  });

  test.each([
    ['SERVICE_TIMEOUT', 'unreachable'],
    ['SERVICE_DISCONNECTED', 'unreachable'],
    ['SERVICE_UNAVAILABLE', 'unreachable'],
    ['NETWORK_ERROR', 'unreachable'],
    ['ERROR', 'unreachable'],
    ['FEATURE_NOT_SUPPORTED', 'unavailable'],
    ['BILLING_UNAVAILABLE', 'unavailable'],
    ['DEVELOPER_ERROR', 'refused'],
  ])('maps %s from one of the two queries to %s', async (codeName, reason) => {
    const { bridge, billing } = setUpPlay();
    bridge.queryPurchases.mockResolvedValueOnce(createPurchasesResult(codeName));
    await expect(billing[methodName]()).rejects.toMatchObject({ name: 'BillingError', reason });
  });
});

describe('the connection', () => {
  test('is shared by concurrent and later calls', async () => {
    const { bridge, billing } = setUpPlay();
    await Promise.all([billing.getEntitlement(), billing.getProducts()]);
    await billing.getEntitlement();
    expect(bridge.startConnection).toHaveBeenCalledTimes(1);
  });

  test('is retried after a failure', async () => {
    const { bridge, billing } = setUpPlay();
    bridge.startConnection.mockResolvedValueOnce(createResult('SERVICE_DISCONNECTED'));
    await expect(billing.getEntitlement()).rejects.toMatchObject({ reason: 'unreachable' });
    expect(await billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);
    expect(bridge.startConnection).toHaveBeenCalledTimes(2);
  });
});

describe('acknowledgment', () => {
  test('skips acknowledged and pending purchases', async () => {
    const { bridge, billing } = setUpPlay({
      purchases: [createPurchase('yearly'), PENDING_PURCHASE],
    });
    await billing.getEntitlement();
    expect(bridge.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test('is retried by the next query after a failure', async () => {
    const { bridge, billing } = setUpPlay({ purchases: [UNACKNOWLEDGED_PURCHASE] });
    bridge.acknowledgePurchase.mockResolvedValueOnce(createResult('NETWORK_ERROR'));
    await billing.getEntitlement();
    await flushPromises();
    await billing.getEntitlement();
    expect(bridge.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });

  test('is neither awaited nor repeated while in flight', async () => {
    const { bridge, billing } = setUpPlay({ purchases: [UNACKNOWLEDGED_PURCHASE] });
    bridge.acknowledgePurchase.mockReturnValue(createDeferred().promise);
    await billing.getEntitlement();
    expect(await billing.getEntitlement()).toEqual(LIFETIME_ENTITLEMENT);
    expect(bridge.acknowledgePurchase).toHaveBeenCalledTimes(1);
  });

  test('runs when the query for the other product type fails', async () => {
    const { bridge, billing } = setUpPlay({ purchases: [UNACKNOWLEDGED_PURCHASE] });
    bridge.queryPurchases.mockResolvedValueOnce(createPurchasesResult('ERROR'));
    await expect(billing.getEntitlement()).rejects.toThrow('could not be reached');
    expect(bridge.acknowledgePurchase).toHaveBeenCalledWith('lifetime-purchase');
  });
});

describe('subscribeToEntitlement', () => {
  const completedUpdate = createPurchasesResult('OK', [UNACKNOWLEDGED_PURCHASE]);
  let bridge;
  let listener;
  let unsubscribe;

  beforeEach(() => {
    const play = setUpPlay();
    bridge = play.bridge;
    listener = jest.fn();
    unsubscribe = play.billing.subscribeToEntitlement(listener);
  });

  test('reports and acknowledges a pending purchase that completes', async () => {
    await bridge.emit(completedUpdate);
    expect(listener.mock.calls).toEqual([[LIFETIME_ENTITLEMENT]]);
    expect(bridge.acknowledgePurchase).toHaveBeenCalledWith('lifetime-purchase');
  });

  test('reports a completed purchase when queryPurchases fails', async () => {
    bridge.queryPurchases.mockResolvedValue(createPurchasesResult('SERVICE_DISCONNECTED'));
    await bridge.emit(completedUpdate);
    expect(listener.mock.calls).toEqual([[LIFETIME_ENTITLEMENT]]);
  });

  test.each([
    ['a pending purchase', createPurchasesResult('OK', [PENDING_PURCHASE])],
    ['an error', createPurchasesResult('SERVICE_DISCONNECTED')],
  ])('reports nothing for %s', async (_description, update) => {
    await bridge.emit(update);
    expect(listener).not.toHaveBeenCalled();
  });

  test('reports nothing after unsubscribe', async () => {
    unsubscribe();
    await bridge.emit(completedUpdate);
    expect(listener).not.toHaveBeenCalled();
  });
});

test("openSubscriptionManagement opens Play's subscription center", async () => {
  const { billing, openUrl } = setUpPlay();
  await billing.openSubscriptionManagement();
  expect(openUrl).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
});
