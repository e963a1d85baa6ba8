import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../context/StoresContext';
import type { TierStatus } from '../domain/entitlement';
import type { Preferences } from '../domain/preferences';
import type { Records } from '../domain/records';
import type { ViewState } from '../store/viewStore';

/** A covered screen receives updates in a deferred render, so the visible one repaints first. */
export function useRecords(): Records {
  const records = useStore(useStores().recordsStore, (state) => state.records);
  const deferredRecords = useDeferredValue(records);
  return useIsFocused() ? records : deferredRecords;
}

export function useTierStatus(): TierStatus {
  return useStore(useStores().entitlementStore, (state) => state.tierStatus);
}

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useStore(useStores().preferencesStore, (state) => state.preferences[name]);
}

export function useViewState<Name extends keyof ViewState>(
  name: Name,
): [ViewState[Name], (value: ViewState[Name]) => void] {
  const { viewStore } = useStores();
  const value = useStore(viewStore, (state) => state[name]);
  return [value, (nextValue) => viewStore.setState({ [name]: nextValue })];
}
