import type { IconName } from '../../components/Icon';
import type { ImportEntry, ImportPlan } from '../../domain/import/importPlan';
import type { SkippedRow } from '../../domain/import/importRow';
import type { Tone } from '../../theme/palettes';

interface SectionHeading {
  readonly title: string;
  readonly icon: IconName;
  readonly tone: Tone;
}

/** A group of the entries that have a color. */
export interface EntryCategory extends SectionHeading {
  readonly includesEntry: (entry: ImportEntry) => boolean;
}

export interface PreviewSection extends SectionHeading {
  readonly items: readonly (ImportEntry | SkippedRow)[];
}

/** Lists the nonempty sections, those that need the user's attention first. */
export function createSections(
  { entries, skippedRows }: ImportPlan,
  categories: readonly EntryCategory[],
): PreviewSection[] {
  const sections: PreviewSection[] = [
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
