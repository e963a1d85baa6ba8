import { PRODUCT_IDS } from '../../src/services/billing';
import {
  createFailure,
  createTransaction,
  EXPIRY_DATE,
  PAST_DATE,
  setUpAppStore,
  YEARLY_ENTITLEMENT,
} from './appStoreFixtures';
import { createDeferred, createProEntitlement, flushPromises, FREE_ENTITLEMENT } from './support';

const REFUNDED_TRANSACTION = createTransaction({ revocationDateMs: Date.parse(PAST_DATE) });

describe('getEntitlement', () => {
  const getEntitlement = (transactions) => setUpAppStore(transactions).billing.getEntitlement();

  test('returns the expiry of an active subscription', async () => {
    expect(await getEntitlement([createTransaction()])).toEqual(YEARLY_ENTITLEMENT);
  });

  test('extends the expiry to the end of a grace period', async () => {
    const transaction = createTransaction({
      expirationDateMs: Date.parse(PAST_DATE),
      gracePeriodExpirationDateMs: Date.parse(EXPIRY_DATE),
    });
    expect(await getEntitlement([transaction])).toEqual(YEARLY_ENTITLEMENT);
  });

  test('prefers Lifetime to a subscription', async () => {
    const lifetime = createTransaction({
      id: '2',
      productId: PRODUCT_IDS.lifetime,
      expirationDateMs: null,
    });
    const entitlement = await getEntitlement([createTransaction(), lifetime]);
    expect(entitlement).toEqual(createProEntitlement(PRODUCT_IDS.lifetime));
  });

  test('prefers the subscription that expires last', async () => {
    const monthly = createTransaction({
      id: '2',
      productId: PRODUCT_IDS.monthly,
      expirationDateMs: Date.parse(EXPIRY_DATE) - 1,
    });
    expect(await getEntitlement([monthly, createTransaction()])).toEqual(YEARLY_ENTITLEMENT);
  });

  test.each([
    ['no transactions', []],
    ['a refunded transaction', [REFUNDED_TRANSACTION]],
    ['an upgraded transaction', [createTransaction({ isUpgraded: true })]],
    ['an unknown product', [createTransaction({ productId: 'app.skeinery.other' })]],
  ])('returns Free for %s', async (_description, transactions) => {
    expect(await getEntitlement(transactions)).toEqual(FREE_ENTITLEMENT);
  });

  test('rejects when the only transaction is unverified', async () => {
    const request = getEntitlement([createTransaction({ isVerified: false })]);
    await expect(request).rejects.toMatchObject({ reason: 'refused' });
  });

  test('ignores an unverified transaction when a verified one exists', async () => {
    const unverified = createTransaction({
      id: '2',
      productId: PRODUCT_IDS.lifetime,
      isVerified: false,
    });
    expect(await getEntitlement([unverified, createTransaction()])).toEqual(YEARLY_ENTITLEMENT);
  });

  test('converts a native exception to a BillingError without its debug text', async () => {
    const { bridge, billing } = setUpAppStore();
    bridge.getCurrentEntitlements.mockRejectedValue(new Error('AppContextLost'));
    await expect(billing.getEntitlement()).rejects.toMatchObject({
      name: 'BillingError',
      reason: 'unreachable',
      message: expect.not.stringContaining('AppContextLost'),
    });
  });

  test('finishes only verified transactions of Pro products', async () => {
    const { bridge, billing } = setUpAppStore();
    bridge.getUnfinishedTransactions.mockResolvedValue([
      createTransaction({ id: '1', isVerified: false }),
      createTransaction({ id: '2', productId: 'app.skeinery.other' }),
      createTransaction({ id: '3' }),
    ]);
    await billing.getEntitlement();
    await flushPromises();
    expect(bridge.finishTransaction.mock.calls).toEqual([['3']]);
  });

  test('does not sync, which would prompt for sign-in', async () => {
    const { bridge, billing } = setUpAppStore();
    await billing.getEntitlement();
    expect(bridge.syncTransactions).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  test('reads the entitlement after the sync', async () => {
    const { bridge, billing } = setUpAppStore();
    bridge.syncTransactions.mockImplementation(async () => {
      await flushPromises();
      bridge.getCurrentEntitlements.mockResolvedValue([createTransaction()]);
      return { value: null };
    });
    expect(await billing.restore()).toEqual(YEARLY_ENTITLEMENT);
  });

  test.each([
    ['userCancelled', 'canceled'],
    ['networkError', 'unreachable'],
  ])('maps the error %s to %s', async (code, reason) => {
    const { bridge, billing } = setUpAppStore();
    bridge.syncTransactions.mockResolvedValue(createFailure(code));
    await expect(billing.restore()).rejects.toMatchObject({ reason });
  });
});

describe('subscribeToEntitlement', () => {
  function subscribeListener(currentEntitlements) {
    const { bridge, billing } = setUpAppStore(currentEntitlements);
    const listener = jest.fn();
    return { bridge, listener, unsubscribe: billing.subscribeToEntitlement(listener) };
  }

  test('reports an approved Ask to Buy request', async () => {
    const { bridge, listener } = subscribeListener([]);
    await bridge.emit({ transaction: createTransaction() });
    expect(listener.mock.calls).toEqual([[YEARLY_ENTITLEMENT]]);
  });

  test('reports a refund before currentEntitlements drops the transaction', async () => {
    const { bridge, listener } = subscribeListener([createTransaction()]);
    await bridge.emit({ transaction: REFUNDED_TRANSACTION });
    expect(listener.mock.calls).toEqual([[FREE_ENTITLEMENT]]);
  });

  test('drops the result of an older update that resolves last', async () => {
    const { bridge, listener } = subscribeListener([]);
    const slowQuery = createDeferred();
    bridge.getCurrentEntitlements.mockReturnValueOnce(slowQuery.promise);
    await bridge.emit({ transaction: REFUNDED_TRANSACTION });
    await bridge.emit({ transaction: createTransaction({ id: '2' }) });
    slowQuery.resolve([]);
    await flushPromises();
    expect(listener.mock.calls).toEqual([[YEARLY_ENTITLEMENT]]);
  });

  test('reports nothing for an unverified transaction', async () => {
    const { bridge, listener } = subscribeListener([]);
    await bridge.emit({ transaction: createTransaction({ isVerified: false }) });
    expect(listener).not.toHaveBeenCalled();
  });

  test('unsubscribe removes the listener and drops an update in flight', async () => {
    const { bridge, listener, unsubscribe } = subscribeListener([]);
    const emission = bridge.emit({ transaction: createTransaction() });
    unsubscribe();
    await emission;
    expect(listener).not.toHaveBeenCalled();
    expect(bridge.getListenerCount()).toBe(0);
  });
});

describe('openSubscriptionManagement', () => {
  test("shows StoreKit's sheet", async () => {
    const { bridge, billing } = setUpAppStore();
    await billing.openSubscriptionManagement();
    expect(bridge.showManageSubscriptions).toHaveBeenCalledTimes(1);
  });

  test('rejects when the sheet fails to open', async () => {
    const { bridge, billing } = setUpAppStore();
    bridge.showManageSubscriptions.mockResolvedValue(createFailure('unknown'));
    await expect(billing.openSubscriptionManagement()).rejects.toMatchObject({ reason: 'refused' });
  });
});
