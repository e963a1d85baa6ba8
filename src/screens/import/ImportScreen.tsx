import type { PropsWithChildren, ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Column, Row } from '../../components/layout/Flex';
import { Screen } from '../../components/layout/Screen';
import { Tag } from '../../components/Tag';
import type { PressHandler } from '../../components/Touchable';
import type { ImportEntry, ImportPlan } from '../../domain/import/importPlan';
import { formatNumber } from '../../domain/textFormat';
import { ImportPreview } from './ImportPreview';
import { createSections, type EntryCategory } from './previewSections';
import type { ImportForm } from './useImportForm';

interface ImportScreenProps {
  readonly title: string;
  readonly saveLabel: string;
  readonly form: ImportForm;
  readonly plan: ImportPlan;
  readonly categories: readonly EntryCategory[];
  readonly describeEntry: (entry: ImportEntry) => string | undefined;
  readonly onSave: PressHandler;
}

/** The layout of both imports: input cards (`children`), the live preview, and its totals. */
export function ImportScreen({
  title,
  saveLabel,
  form,
  plan,
  categories,
  describeEntry,
  onSave,
  children,
}: PropsWithChildren<ImportScreenProps>): ReactNode {
  const sections = createSections(plan, categories);
  const canSave =
    !form.isReading &&
    !form.brandError &&
    !form.error &&
    plan.entries.some((entry) => entry.hex !== null);
  return (
    <Screen
      title={title}
      isEditor
      footer={
        <Column gap="sm" shouldFill>
          {sections.length > 0 && (
            <Row role="group" aria-label="Preview summary" aria-live="polite" gap="xs" shouldWrap>
              {sections.map((section) => (
                <Tag
                  key={section.title}
                  label={`${section.title}: ${formatNumber(section.items.length)}`}
                  tone={section.tone}
                />
              ))}
            </Row>
          )}
          <Button label={saveLabel} isDisabled={!canSave} onPress={onSave} />
        </Column>
      }
    >
      <ImportPreview
        sections={sections}
        describeEntry={describeEntry}
        onChooseColor={form.chooseColor}
      >
        {children}
      </ImportPreview>
    </Screen>
  );
}
