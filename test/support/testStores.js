import { createLocalBilling } from '../../dev/localBilling';
import { readRecordLists } from '../../src/db/records';
import { createRecords } from '../../src/domain/records';
import { PRODUCT_IDS } from '../../src/services/billing';
import { openStores } from '../../src/store/openStores';
import { createSqliteConnection } from './sqliteConnection';
import { createSequentialId } from './workspace';

export const FREE_ENTITLEMENT = { isPro: false, productId: null, expiresAt: null };
export const LIFETIME_ENTITLEMENT = {
  isPro: true,
  productId: PRODUCT_IDS.lifetime,
  expiresAt: null,
};

export function createTestServices(connection, overrides) {
  return {
    openConnection: async () => connection,
    billing: createLocalBilling(),
    system: { createId: createSequentialId },
    ...overrides,
  };
}

/** Launches the real stores on `connection`, by default a new database. */
export async function openTestStores({ connection, ...serviceOverrides } = {}) {
  const database = connection ?? (await createSqliteConnection());
  const result = await openStores(createTestServices(database, serviceOverrides));
  if (!result.ok) throw new Error(`openStores failed: ${result.failure.detail}`);
  const { recordsStore, entitlementStore } = result.stores;
  const { executeCommand, previewCommand, undoLastChange } = recordsStore.getState();
  return {
    ...result.stores,
    connection: database,
    executeCommand,
    previewCommand,
    undoLastChange,
    acceptEntitlement: entitlementStore.getState().acceptEntitlement,
    getTierStatus: () => entitlementStore.getState().tierStatus,
    getRecords: () => recordsStore.getState().records,
    readStoredRecords: async () => createRecords(await readRecordLists(database)),
    executeWithUndo: (command) => executeCommand(command, () => 'Changed'),
  };
}
