import { useIsFocused } from '@react-navigation/native';
import debounce from 'lodash.debounce';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../context/StoresContext';
import type { TierStatus } from '../domain/entitlement';
import type { Preferences } from '../domain/preferences';
import type { Records } from '../domain/records';
import type { ViewState } from '../store/viewStore';

/** Shorter than any gesture that uncovers a screen. */
const COVERED_SCREEN_DELAY_MS = 250;

/** A covered screen is notified of changes after a delay, so the visible one repaints first. */
export function useRecords(): Records {
  const { recordsStore } = useStores();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const onChangeDelayed = debounce(onChange, COVERED_SCREEN_DELAY_MS);
      const unsubscribe = recordsStore.subscribe(isFocused ? onChange : onChangeDelayed);
      return () => {
        unsubscribe();
        onChangeDelayed.cancel();
      };
    },
    [recordsStore, isFocused],
  );
  return useSyncExternalStore(subscribe, () => recordsStore.getState().records);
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
