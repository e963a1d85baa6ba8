import type { ImportEntry } from '../../domain/import/importPlan';
import type { Records } from '../../domain/records';
import { getAvailableSkeins, getReservedSkeins } from '../../domain/stock/counts';
import type { EntryCategory } from './previewSections';

export function createPatternCategories(records: Records): EntryCategory[] {
  const getCoverage = ({ key, skeins }: ImportEntry): number =>
    getAvailableSkeins(records, key) / skeins;
  return [
    {
      title: 'Must buy',
      icon: 'basket-outline',
      tone: 'danger',
      includesEntry: (entry) => getCoverage(entry) === 0,
    },
    {
      title: 'Have some',
      icon: 'contrast-outline',
      tone: 'warning',
      includesEntry: (entry) => getCoverage(entry) > 0 && getCoverage(entry) < 1,
    },
    {
      title: 'Have it',
      icon: 'checkmark-circle-outline',
      tone: 'success',
      includesEntry: (entry) => getCoverage(entry) >= 1,
    },
  ];
}

export function describeAvailability(records: Records, { key, thread }: ImportEntry): string {
  if (!thread) return 'Not in stock';
  const reservedSkeins = getReservedSkeins(records, key);
  return `${getAvailableSkeins(records, key)} available${reservedSkeins > 0 ? ` · ${reservedSkeins} reserved` : ''}`;
}
