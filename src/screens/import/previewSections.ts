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

/** More skipped rows than this go last, so that they do not push the threads off screen. */
const MAX_LEADING_SKIPPED_ROWS = 3;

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
    ...categories.map((category) => ({
      ...category,
      items: entries.filter((entry) => entry.hex !== null && category.includesEntry(entry)),
    })),
  ];
  const skippedSection: PreviewSection = {
    title: 'Left out',
    icon: 'remove-circle-outline',
    tone: 'muted',
    items: skippedRows,
  };
  sections.splice(
    skippedRows.length > MAX_LEADING_SKIPPED_ROWS ? sections.length : 1,
    0,
    skippedSection,
  );
  return sections.filter((section) => section.items.length > 0);
}
