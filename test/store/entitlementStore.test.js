import { createLocalBilling, REFUSAL_MESSAGE } from '../../dev/localBilling';
import { readEntitlementCache } from '../../src/db/entitlementCache';
import { deleteAllRecords } from '../../src/domain/backup/commands';
import { addProject } from '../../src/domain/projects/commands';
import { PRODUCT_IDS } from '../../src/services/billing';
import { FREE_ENTITLEMENT, LIFETIME_ENTITLEMENT, openTestStores } from '../support/testStores';
import { createProjectInput } from '../support/workspace';
import { injectWriteFault } from '../support/writeFaults';

const NOW = '2026-03-01T12:00:00.000Z';
let billing, stores;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  billing = createLocalBilling();
  stores = await openTestStores({ billing });
});

afterEach(() => jest.useRealTimers());

const getActions = () => stores.entitlementStore.getState();
const readCache = () => readEntitlementCache(stores.connection);
const setStoreMode = (mode) => billing.stateStore.setState({ mode });
const createSubscription = (expiresAt) => ({
  isPro: true,
  productId: PRODUCT_IDS.monthly,
  expiresAt,
});

async function relaunchApp(time = NOW) {
  jest.setSystemTime(new Date(time));
  stores = await openTestStores({ connection: stores.connection, billing });
}

describe('launch', () => {
  test('is on Free after a fresh install', () => {
    expect(stores.getTierStatus()).toBe('free');
  });

  test('takes Pro from the cache without calling the store', async () => {
    await stores.acceptEntitlement(LIFETIME_ENTITLEMENT);
    const spies = ['getEntitlement', 'getProducts', 'restore'].map((name) =>
      jest.spyOn(billing, name),
    );
    await relaunchApp();
    expect(stores.getTierStatus()).toBe('pro');
    for (const spy of spies) expect(spy).not.toHaveBeenCalled();
  });

  test('is still on Pro after Delete all data', async () => {
    await stores.acceptEntitlement(LIFETIME_ENTITLEMENT);
    await stores.executeCommand(addProject(createProjectInput()));
    await stores.executeCommand(deleteAllRecords());
    await relaunchApp();
    expect(stores.getTierStatus()).toBe('pro');
  });
});

describe('with the store unreachable', () => {
  beforeEach(() => setStoreMode('unreachable'));

  test.each([
    [null, '2026-03-08T11:59:59.999Z', 'pro'],
    [null, '2026-03-08T12:00:00.000Z', 'unconfirmed'],
    ['2026-03-03T00:00:00Z', '2026-03-02T23:59:59.999Z', 'pro'],
    ['2026-03-03T00:00:00Z', '2026-03-03T00:00:00.000Z', 'unconfirmed'],
    ['2026-04-01T00:00:00Z', '2026-03-31T23:59:59.999Z', 'pro'],
  ])('Pro checked on March 1 with expiry %s is, at %s, %s', async (expiresAt, time, expected) => {
    await stores.acceptEntitlement(createSubscription(expiresAt));
    await relaunchApp(time);
    await getActions().refreshEntitlement();
    expect(stores.getTierStatus()).toBe(expected);
  });

  describe('once the cache expires while the app is suspended', () => {
    beforeEach(async () => {
      await stores.acceptEntitlement(LIFETIME_ENTITLEMENT);
      for (let count = 0; count < 4; count += 1)
        await stores.executeCommand(addProject(createProjectInput()));
      jest.setSystemTime(new Date('2026-03-09T00:00:00Z'));
      await getActions().refreshEntitlement();
    });

    test('the tier is unconfirmed and the cache is kept', async () => {
      expect(stores.getTierStatus()).toBe('unconfirmed');
      expect(await readCache()).toEqual({ ...LIFETIME_ENTITLEMENT, checkedAt: NOW });
    });

    test('records stay, and the Free limits apply to new ones', async () => {
      const { refusal } = await stores.executeCommand(addProject(createProjectInput()));
      expect(refusal.kind).toBe('freeLimit');
      expect(stores.getRecords().projects.size).toBe(4);
    });

    test('reconnecting confirms Pro', async () => {
      billing.stateStore.setState({ mode: 'normal', ownedProductId: PRODUCT_IDS.lifetime });
      await getActions().refreshEntitlement();
      expect(stores.getTierStatus()).toBe('pro');
      expect((await readCache()).checkedAt).toBe('2026-03-09T00:00:00.000Z');
    });
  });
});

describe('with Pro in the cache since yesterday', () => {
  const cache = { ...LIFETIME_ENTITLEMENT, checkedAt: NOW };

  beforeEach(async () => {
    await stores.acceptEntitlement(LIFETIME_ENTITLEMENT);
    await relaunchApp('2026-03-02T12:00:00Z');
  });

  test('a live answer of Free replaces it', async () => {
    await getActions().refreshEntitlement();
    expect(stores.getTierStatus()).toBe('free');
    expect(await readCache()).toMatchObject(FREE_ENTITLEMENT);
  });

  test.each(['unreachable', 'refuse', 'silent'])(
    'a refresh in store mode "%s" does not write it',
    async (mode) => {
      setStoreMode(mode);
      await Promise.race([
        getActions().refreshEntitlement(),
        jest.advanceTimersByTimeAsync(60_000),
      ]);
      expect(stores.getTierStatus()).toBe('pro');
      expect(await readCache()).toEqual(cache);
    },
  );

  test('a refused refresh keeps the message of the store', async () => {
    setStoreMode('refuse');
    await getActions().refreshEntitlement();
    expect(getActions().refusalMessage).toBe('The store declined the request.');
  });

  test('a failed restore reports its error and does not write it', async () => {
    setStoreMode('unreachable');
    await expect(getActions().restorePurchases()).rejects.toMatchObject({ reason: 'unreachable' });
    expect(await readCache()).toEqual(cache);
  });
});

describe('purchasing', () => {
  test.each(Object.values(PRODUCT_IDS))('%s grants Pro and caches it', async (productId) => {
    await getActions().purchaseProduct(productId);
    expect(stores.getTierStatus()).toBe('pro');
    expect(await readCache()).toMatchObject({ isPro: true, productId, checkedAt: NOW });
  });

  test.each([
    ['refuse', { status: 'refused', message: REFUSAL_MESSAGE }],
    ['cancel', { status: 'canceled' }],
    ['pending', { status: 'pending' }],
  ])('in store mode "%s" changes nothing', async (mode, expected) => {
    setStoreMode(mode);
    expect(await getActions().purchaseProduct(PRODUCT_IDS.yearly)).toEqual(expected);
    expect([stores.getTierStatus(), await readCache()]).toEqual(['free', null]);
  });

  test('grants Pro even if the cache cannot be written', async () => {
    injectWriteFault(stores.connection);
    await getActions().purchaseProduct(PRODUCT_IDS.lifetime);
    expect([stores.getTierStatus(), await readCache()]).toEqual(['pro', null]);
  });

  test.each(['refreshEntitlement', 'restorePurchases'])(
    'is not overwritten by the late answer to an earlier %s',
    async (actionName) => {
      setStoreMode('slow');
      const lateAnswer = getActions()[actionName]();
      setStoreMode('normal');
      await getActions().purchaseProduct(PRODUCT_IDS.lifetime);
      await Promise.all([lateAnswer, jest.runAllTimersAsync()]);
      expect([stores.getTierStatus(), (await readCache()).isPro]).toEqual(['pro', true]);
    },
  );

  test('is not lost to a refresh that answers Free while the purchase is in progress', async () => {
    setStoreMode('slow');
    const purchase = getActions().purchaseProduct(PRODUCT_IDS.lifetime);
    setStoreMode('normal');
    await getActions().refreshEntitlement();
    await Promise.all([purchase, jest.runAllTimersAsync()]);
    expect(stores.getTierStatus()).toBe('pro');
  });
});

test('restoring grants a purchase made on another phone', async () => {
  billing.setOwnedProduct(PRODUCT_IDS.lifetime);
  expect(await getActions().restorePurchases()).toEqual(LIFETIME_ENTITLEMENT);
  expect(stores.getTierStatus()).toBe('pro');
});

test('a live answer of Pro counts even if the clock is past its expiry', async () => {
  await stores.acceptEntitlement(createSubscription('2026-02-28T00:00:00Z'));
  expect(stores.getTierStatus()).toBe('pro');
});
