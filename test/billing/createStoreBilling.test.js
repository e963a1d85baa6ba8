import { requireOptionalNativeModule } from 'expo';

import { createStoreBilling } from '../../modules/store-billing';
import { PRODUCT_IDS } from '../../src/services/billing';
import { createTransaction, setUpAppStore } from './appStoreFixtures';
import { createPurchase, setUpPlay } from './playFixtures';
import { flushPromises } from './support';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('react-native', () => ({ Linking: { openURL: jest.fn() } }));

function createBilling(nativeModules) {
  requireOptionalNativeModule.mockImplementation((name) => nativeModules[name] ?? null);
  return createStoreBilling();
}

test.each([
  ['AppStoreBilling', setUpAppStore([createTransaction()])],
  ['PlayBilling', setUpPlay({ purchases: [createPurchase('yearly')] })],
])('uses the native module %s when it is linked', async (moduleName, { bridge }) => {
  const entitlement = await createBilling({ [moduleName]: bridge }).getEntitlement();
  expect(entitlement).toMatchObject({ isPro: true, productId: PRODUCT_IDS.yearly });
});

describe('without a native module', () => {
  test.each(['getProducts', 'purchase', 'restore', 'getEntitlement', 'openSubscriptionManagement'])(
    '%s rejects as unavailable',
    async (methodName) => {
      const request = createBilling({})[methodName]();
      await expect(request).rejects.toMatchObject({ name: 'BillingError', reason: 'unavailable' });
    },
  );

  test('subscribeToEntitlement never calls its listener', async () => {
    const listener = jest.fn();
    const unsubscribe = createBilling({}).subscribeToEntitlement(listener);
    await flushPromises();
    unsubscribe();
    expect(listener).not.toHaveBeenCalled();
  });
});
