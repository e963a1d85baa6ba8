import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceChips } from '../../components/form/ChoiceChips';
import { combineCounts, importStock, type CountMode } from '../../domain/import/commands';
import { planImport, type ImportEntry } from '../../domain/import/importPlan';
import type { ThreadRow } from '../../domain/import/importRow';
import type { ReferenceColor } from '../../domain/reference/referenceColors';
import { DEFAULT_ESTIMATE_SETTINGS } from '../../domain/skeinEstimate';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRecords } from '../../hooks/useStoreState';
import type { ScreenProps } from '../../navigation/routes';
import { ColorCardSheet } from './ColorCardSheet';
import { FreeLimitNotice } from './FreeLimitNotice';
import { ImportInputCard } from './ImportInputCard';
import { ImportScreen } from './ImportScreen';
import type { EntryCategory } from './previewSections';
import { useImportForm } from './useImportForm';
import { useImportSave } from './useImportSave';

const COUNT_MODES: readonly CountMode[] = ['keepLarger', 'add'];
const COUNT_MODE_LABELS: Record<CountMode, string> = {
  keepLarger: 'Keep the larger count',
  add: 'Add to it',
};

const STOCK_CATEGORIES: readonly EntryCategory[] = [
  {
    title: 'Check the color',
    icon: 'color-filter-outline',
    tone: 'warning',
    includesEntry: (entry) => entry.colorConflict !== null,
  },
  {
    title: 'New',
    icon: 'add-circle-outline',
    tone: 'success',
    includesEntry: (entry) => !entry.thread && !entry.colorConflict,
  },
  {
    title: 'Already in stock',
    icon: 'checkmark-circle-outline',
    tone: 'primary',
    includesEntry: (entry) => entry.thread !== undefined,
  },
];

function createColorCardRow({ brand, code }: ReferenceColor): ThreadRow {
  return {
    kind: 'thread',
    location: 'Color card',
    sourceText: code,
    brand,
    code,
    name: null,
    hex: null,
    skeins: 1,
    usage: null,
    dyeLot: null,
    notes: null,
  };
}

function describeEntry(
  { thread, skeins, colorConflict }: ImportEntry,
  mode: CountMode,
): string | undefined {
  if (colorConflict) return 'Your color is far from the reference color.';
  if (!thread) return undefined;
  const ownedSkeins = combineCounts(thread.ownedSkeins, skeins, mode);
  return ownedSkeins === thread.ownedSkeins
    ? `Stays at ${ownedSkeins}`
    : `Goes from ${thread.ownedSkeins} to ${ownedSkeins}`;
}

export function AddManyScreen({ navigation }: ScreenProps<'AddMany'>): ReactNode {
  const records = useRecords();
  const form = useImportForm('stock');
  const [cardColors, setCardColors] = useState<readonly ReferenceColor[]>([]);
  const [isCardOpen, setIsCardOpen] = useState(false);
  const [countMode, setCountMode] = useState<CountMode>('keepLarger');
  const disableGuard = useDiscardGuard(form.hasInput || cardColors.length > 0);

  const rows = [...(form.source?.rows ?? []), ...cardColors.map(createColorCardRow)];
  const plan = planImport(records, rows, {
    purpose: 'stock',
    estimateSettings: DEFAULT_ESTIMATE_SETTINGS,
    chosenColors: form.chosenColors,
  });
  const saveImport = useImportSave(plan);

  async function addToStock(): Promise<void> {
    const result = await saveImport(importStock(plan.entries, countMode));
    if (!result?.ok) return;
    disableGuard();
    navigation.goBack();
  }

  return (
    <ImportScreen
      title="Add many"
      saveLabel="Add to stock"
      form={form}
      plan={plan}
      categories={STOCK_CATEGORIES}
      describeEntry={(entry) => describeEntry(entry, countMode)}
      onSave={addToStock}
    >
      <ImportInputCard
        form={form}
        placeholder="310, 321 x2, B5200, Ecru"
        hint="Type or paste codes, or cells from a spreadsheet."
      >
        <Button
          label={cardColors.length > 0 ? `DMC color card (${cardColors.length})` : 'DMC color card'}
          icon="apps-outline"
          variant="soft"
          isCompact
          shouldGrow
          onPress={() => setIsCardOpen(true)}
        />
      </ImportInputCard>
      {plan.entries.some((entry) => entry.thread) && (
        <Card>
          <ChoiceChips
            label="When you already own a thread"
            options={COUNT_MODES}
            value={countMode}
            getOptionLabel={(mode) => COUNT_MODE_LABELS[mode]}
            onChange={setCountMode}
          />
        </Card>
      )}
      <FreeLimitNotice records={records} plan={plan} />
      {isCardOpen && (
        <ColorCardSheet
          records={records}
          selectedColors={cardColors}
          onChange={setCardColors}
          onClose={() => setIsCardOpen(false)}
        />
      )}
    </ImportScreen>
  );
}
