import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';

import { ListHeader, ListSectionTitle, VirtualList } from '../../components/layout/VirtualList';
import { ListRow } from '../../components/ListRow';
import { ApproximationNote } from '../../components/Notice';
import { ColorPickerSheet } from '../../components/sheets/ColorPickerSheet';
import type { ImportEntry } from '../../domain/import/importPlan';
import type { SkippedRow } from '../../domain/import/importRow';
import { formatNumber } from '../../domain/textFormat';
import { EntryCard } from './EntryCard';
import type { PreviewSection } from './previewSections';

type PreviewItem = PreviewSection | ImportEntry | SkippedRow;

function getItemType(item: PreviewItem): string {
  if ('items' in item) return 'section';
  return 'reason' in item ? 'skipped' : 'entry';
}

interface ImportPreviewProps {
  readonly sections: readonly PreviewSection[];
  readonly describeEntry: (entry: ImportEntry) => string | undefined;
  readonly onChooseColor: (key: string, hex: string) => void;
}

/** The rows of an import, by section. `children` are the cards above them. */
export function ImportPreview({
  sections,
  describeEntry,
  onChooseColor,
  children,
}: PropsWithChildren<ImportPreviewProps>): ReactNode {
  const [pickerEntry, setPickerEntry] = useState<ImportEntry | null>(null);

  function renderItem({ item }: { item: PreviewItem }): ReactElement {
    if ('items' in item)
      return (
        <ListSectionTitle
          title={item.title}
          icon={item.icon}
          detail={formatNumber(item.items.length)}
        />
      );
    if ('reason' in item)
      return (
        <ListRow isCard title={item.sourceText} subtitle={`${item.location}: ${item.reason}`} />
      );
    return (
      <EntryCard
        entry={item}
        description={describeEntry(item)}
        onChooseColor={onChooseColor}
        onOpenPicker={setPickerEntry}
      />
    );
  }

  return (
    <>
      <VirtualList
        data={sections.flatMap<PreviewItem>((section) => [section, ...section.items])}
        getItemType={getItemType}
        renderItem={renderItem}
        ListHeaderComponent={<ListHeader>{children}</ListHeader>}
        ListFooterComponent={sections.length > 0 ? <ApproximationNote /> : null}
      />
      {pickerEntry && (
        <ColorPickerSheet
          initialHex={pickerEntry.hex}
          onPick={(hex) => onChooseColor(pickerEntry.key, hex)}
          onClose={() => setPickerEntry(null)}
        />
      )}
    </>
  );
}
