import dayjs from 'dayjs';
import type { StoreApi } from 'zustand/vanilla';

import { readEntitlementCache } from '../db/entitlementCache';
import { migrateDatabase, NewerDatabaseError } from '../db/migrate';
import { readPreferences } from '../db/preferences';
import { readRecordLists } from '../db/records';
import { createRecords } from '../domain/records';
import { createEntitlementStore, type EntitlementState } from './entitlementStore';
import { createPreferencesStore, type PreferencesState } from './preferencesStore';
import { createRecordsStore, type RecordsState } from './recordsStore';
import type { Services } from './services';
import { createViewStore, type ViewState } from './viewStore';
import { createWriteQueue } from './writeQueue';

export interface Stores {
  readonly services: Services;
  readonly recordsStore: StoreApi<RecordsState>;
  readonly entitlementStore: StoreApi<EntitlementState>;
  readonly preferencesStore: StoreApi<PreferencesState>;
  readonly viewStore: StoreApi<ViewState>;
}

export interface OpenFailure {
  readonly reason: 'newerVersion' | 'unreadable';
  /** The underlying error, for support. */
  readonly detail: string;
}

export type OpenResult =
  | { readonly ok: true; readonly stores: Stores }
  | { readonly ok: false; readonly failure: OpenFailure };

async function createStores(services: Services): Promise<Stores> {
  const connection = await services.openConnection();
  await migrateDatabase(connection);
  const [lists, cache, preferences] = await Promise.all([
    readRecordLists(connection),
    readEntitlementCache(connection),
    readPreferences(connection),
  ]);
  const enqueueWrite = createWriteQueue(connection);
  const entitlementStore = createEntitlementStore(cache, enqueueWrite, services.billing);
  return {
    services,
    entitlementStore,
    recordsStore: createRecordsStore(createRecords(lists), enqueueWrite, () => ({
      now: dayjs().toISOString(),
      isPro: entitlementStore.getState().tierStatus === 'pro',
      createId: services.system.createId,
    })),
    preferencesStore: createPreferencesStore(preferences, enqueueWrite),
    viewStore: createViewStore(),
  };
}

/** Opens the database and loads it into memory. Never calls billing, and never resets a database. */
export async function openStores(services: Services): Promise<OpenResult> {
  try {
    return { ok: true, stores: await createStores(services) };
  } catch (error) {
    const reason = error instanceof NewerDatabaseError ? 'newerVersion' : 'unreadable';
    return { ok: false, failure: { reason, detail: String(error) } };
  }
}
