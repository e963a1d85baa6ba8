import { PRODUCT_IDS } from '../../src/services/billing';
import {
  createFailure,
  createTransaction,
  PAST_DATE,
  setUpAppStore,
  YEARLY_ENTITLEMENT,
} from './appStoreFixtures';
import { flushPromises } from './support';

let bridge;
let billing;

beforeEach(() => {
  ({ bridge, billing } = setUpAppStore());
});

async function purchaseYearly(storeResponse) {
  bridge.purchase.mockResolvedValue(storeResponse);
  const result = await billing.purchase(PRODUCT_IDS.yearly);
  await flushPromises();
  return result;
}

function completePurchase(transaction) {
  bridge.getUnfinishedTransactions.mockResolvedValue([transaction]);
  return purchaseYearly({ value: { status: 'success', transaction } });
}

test('grants Pro before currentEntitlements lists the transaction', async () => {
  const result = await completePurchase(createTransaction());
  expect(bridge.purchase).toHaveBeenCalledWith(PRODUCT_IDS.yearly);
  expect(result).toEqual({ status: 'purchased', entitlement: YEARLY_ENTITLEMENT });
});

test('finishes a verified transaction', async () => {
  await completePurchase(createTransaction({ id: '42' }));
  expect(bridge.finishTransaction.mock.calls).toEqual([['42']]);
});

test('grants Pro when finishTransaction rejects', async () => {
  bridge.finishTransaction.mockRejectedValue(new Error('AppContextLost'));
  expect(await completePurchase(createTransaction())).toMatchObject({ status: 'purchased' });
});

test('refuses an unverified transaction and leaves it unfinished', async () => {
  const result = await completePurchase(createTransaction({ isVerified: false }));
  expect(result).toEqual({ status: 'refused', message: expect.stringContaining('not verify') });
  expect(bridge.finishTransaction).not.toHaveBeenCalled();
});

test('refuses a redelivered expired transaction and finishes it, so a retry can succeed', async () => {
  const expiredTransaction = createTransaction({ expirationDateMs: Date.parse(PAST_DATE) });
  expect(await completePurchase(expiredTransaction)).toMatchObject({ status: 'refused' });
  expect(bridge.finishTransaction).toHaveBeenCalledWith(expiredTransaction.id);
});

test.each([
  ['pending', { status: 'pending' }],
  ['userCancelled', { status: 'canceled' }],
  ['unknown', { status: 'refused', message: expect.stringContaining('try again') }],
])('maps the purchase result %s', async (status, expectedResult) => {
  expect(await purchaseYearly({ value: { status } })).toEqual(expectedResult);
});

test('resolves as canceled on the error userCancelled', async () => {
  expect(await purchaseYearly(createFailure('userCancelled'))).toEqual({ status: 'canceled' });
});

test.each(['purchaseNotAllowed', 'productUnavailable', 'notAvailableInStorefront', 'unknown'])(
  "refuses with the store's message on the error %s",
  async (code) => {
    const result = await purchaseYearly(createFailure(code, 'Kauf nicht möglich'));
    expect(result).toEqual({ status: 'refused', message: 'Kauf nicht möglich' });
  },
);

test("supplies a message when the store's is empty", async () => {
  const result = await purchaseYearly(createFailure('unknown', ''));
  expect(result.message).toContain('could not complete');
});

test('rejects as unreachable on a network error', async () => {
  const request = purchaseYearly(createFailure('networkError'));
  await expect(request).rejects.toMatchObject({ reason: 'unreachable' });
});
