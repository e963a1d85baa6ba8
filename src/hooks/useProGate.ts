import { useNavigation } from '@react-navigation/native';

import { useStores } from '../context/StoresContext';
import { FREE_LIMITS, hasReachedFreeLimit } from '../domain/freeLimits';

const PAYWALL_REASONS = {
  threads: `Free holds ${FREE_LIMITS.threads} threads, and your stock is full.`,
  projects: `Free holds ${FREE_LIMITS.projects} projects, finished ones included.`,
  photo: 'Sampling a color from a photo is part of Pro.',
  csv: 'CSV export is part of Pro.',
  pdf: 'PDF export is part of Pro.',
};

export type GatedFeature = keyof typeof PAYWALL_REASONS;

/** Returns a function that reports whether `feature` is allowed, and opens the Paywall if not. */
export function useProGate(): (feature: GatedFeature) => boolean {
  const navigation = useNavigation();
  const { entitlementStore, recordsStore } = useStores();

  return (feature) => {
    if (entitlementStore.getState().tierStatus === 'pro') return true;
    const isLimitedKind = feature === 'threads' || feature === 'projects';
    if (isLimitedKind && !hasReachedFreeLimit(recordsStore.getState().records, feature))
      return true;
    navigation.navigate('Paywall', { reason: PAYWALL_REASONS[feature] });
    return false;
  };
}
