import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';

import type { IconName } from '../../components/Icon';
import { Row } from '../../components/layout/Flex';
import { ListHeader, ListSectionTitle, VirtualList } from '../../components/layout/VirtualList';
import { ListRow } from '../../components/ListRow';
import { ApproximationNote } from '../../components/Notice';
import { ColorPickerSheet } from '../../components/sheets/ColorPickerSheet';
import { Tag } from '../../components/Tag';
import type { ImportEntry, ImportPlan } from '../../domain/import/importPlan';
import type { SkippedRow } from '../../domain/import/importRow';
import { formatNumber } from '../../domain/textFormat';
import type { Tone } from '../../theme/palettes';
import { EntryCard } from './EntryCard';

interface SectionHeading {
  readonly title: string;
  readonly icon: IconName;
  readonly tone: Tone;
}

/** A group of the entries that have a color. */
export interface EntryCategory extends SectionHeading {
  readonly includesEntry: (entry: ImportEntry) => boolean;
}

interface Section extends SectionHeading {
  readonly items: readonly (ImportEntry | SkippedRow)[];
}

type PreviewItem = Section | ImportEntry | SkippedRow;

/** Lists the nonempty sections, those that need the user's attention first. */
function createSections(
  { entries, skippedRows }: ImportPlan,
  categories: readonly EntryCategory[],
): Section[] {
  const sections: Section[] = [
    {
      title: 'Needs a color',
      icon: 'help-circle-outline',
      tone: 'warning',
      items: entries.filter((entry) => entry.hex === null),
    },
    { title: 'Left out', icon: 'remove-circle-outline', tone: 'muted', items: skippedRows },
    ...categories.map((category) => ({
      ...category,
      items: entries.filter((entry) => entry.hex !== null && category.includesEntry(entry)),
    })),
  ];
  return sections.filter((section) => section.items.length > 0);
}

function getItemType(item: PreviewItem): string {
  if ('items' in item) return 'section';
  return 'reason' in item ? 'skipped' : 'entry';
}

interface ImportPreviewProps {
  readonly plan: ImportPlan;
  readonly categories: readonly EntryCategory[];
  readonly describeEntry: (entry: ImportEntry) => string | undefined;
  readonly onChooseColor: (key: string, hex: string) => void;
}

/** The rows of an import, by section. `children` are the cards above them. */
export function ImportPreview({
  plan,
  categories,
  describeEntry,
  onChooseColor,
  children,
}: PropsWithChildren<ImportPreviewProps>): ReactNode {
  const [pickerEntry, setPickerEntry] = useState<ImportEntry | null>(null);
  const sections = createSections(plan, categories);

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
        ListHeaderComponent={
          <ListHeader>
            {children}
            {sections.length > 0 && (
              <Row role="group" aria-label="Preview summary" shouldWrap>
                {sections.map(({ title, icon, tone, items }) => (
                  <Tag
                    key={title}
                    label={`${title}: ${formatNumber(items.length)}`}
                    icon={icon}
                    tone={tone}
                  />
                ))}
              </Row>
            )}
          </ListHeader>
        }
        ListFooterComponent={plan.entries.length > 0 ? <ApproximationNote /> : null}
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
