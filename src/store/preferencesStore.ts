import { createStore, type StoreApi } from 'zustand/vanilla';

import { writePreferences } from '../db/preferences';
import type { Preferences } from '../domain/preferences';
import type { EnqueueWrite } from './writeQueue';

export interface PreferencesState {
  readonly preferences: Preferences;
  /** Rejects, with nothing changed, if the write fails. */
  updatePreferences(patch: Partial<Preferences>): Promise<void>;
}

export function createPreferencesStore(
  initialPreferences: Preferences,
  enqueueWrite: EnqueueWrite,
): StoreApi<PreferencesState> {
  return createStore<PreferencesState>((set, get) => ({
    preferences: initialPreferences,
    updatePreferences: (patch) =>
      enqueueWrite(async (connection) => {
        const preferences = { ...get().preferences, ...patch };
        await writePreferences(connection, preferences);
        set({ preferences });
      }),
  }));
}
