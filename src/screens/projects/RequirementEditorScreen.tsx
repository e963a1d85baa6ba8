import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { REQUIREMENT_FIELDS } from '../../domain/fields';
import {
  addRequirement,
  removeRequirement,
  updateRequirement,
} from '../../domain/projects/requirements';
import { DEFAULT_BRAND } from '../../domain/reference/brands';
import { resolveThread } from '../../domain/stock/identity';
import { formatThreadLabel } from '../../domain/threadKey';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useDispatchCommand } from '../../hooks/useDispatchCommand';
import { useForm } from '../../hooks/useForm';
import { useRecords } from '../../hooks/useStoreState';
import type { ScreenProps } from '../../navigation/routes';
import { RequirementFields } from './RequirementFields';

const EMPTY_TEXTS = { brand: DEFAULT_BRAND, code: '', hex: '', neededSkeins: '1' };

export function RequirementEditorScreen({
  navigation,
  route,
}: ScreenProps<'RequirementEditor'>): ReactNode {
  const { projectId, requirementId } = route.params;
  const records = useRecords();
  const [requirement] = useState(records.requirements.get(requirementId ?? ''));
  const initialTexts = requirement
    ? { ...requirement, neededSkeins: String(requirement.neededSkeins) }
    : EMPTY_TEXTS;
  const form = useForm(REQUIREMENT_FIELDS, initialTexts, ({ brand, code, hex }) => {
    const { identity, storedHex, reference } = resolveThread(records, brand, code);
    return identity.key === requirement?.key ? {} : { hex: storedHex ?? reference?.hex ?? hex };
  });
  const disableGuard = useDiscardGuard(form.isDirty);
  const dispatchCommand = useDispatchCommand();

  /** Resolves true if the requirement was saved. */
  async function saveRequirement(): Promise<boolean> {
    const input = form.parseInput();
    if (!input) return false;
    const command = requirement
      ? updateRequirement(requirement.id, input)
      : addRequirement(projectId, input);
    const { ok, refusal } = await dispatchCommand<unknown>(command, {
      describeChange: () => `${requirement ? 'Updated' : 'Added'} ${formatThreadLabel(input)}`,
      handledRefusals: ['invalidQuantity', 'threadConsumed'],
    });
    if (refusal?.kind === 'invalidQuantity') form.setError('neededSkeins', refusal.message);
    if (refusal?.kind === 'threadConsumed') form.setError('code', refusal.message);
    return ok;
  }

  function closeEditor(): void {
    disableGuard();
    navigation.goBack();
  }

  async function saveAndClose(): Promise<void> {
    if (await saveRequirement()) closeEditor();
  }

  async function saveAndReset(): Promise<void> {
    if (await saveRequirement()) form.resetTexts({ ...EMPTY_TEXTS, brand: form.texts.brand });
  }

  async function removeAndClose(): Promise<void> {
    if (!requirement) return;
    const result = await dispatchCommand(removeRequirement(requirement.id), {
      describeChange: () => `Removed ${formatThreadLabel(requirement)}`,
    });
    if (result.ok) closeEditor();
  }

  return (
    <Screen
      title={requirement ? 'Edit requirement' : 'New requirement'}
      isEditor
      actions={<Button label="Save" isCompact onPress={saveAndClose} />}
      footer={
        !requirement && (
          <Button label="Save and add another" variant="soft" shouldGrow onPress={saveAndReset} />
        )
      }
    >
      <ScrollBody>
        <RequirementFields records={records} form={form} />
        {requirement && (
          <Button
            label="Remove requirement"
            icon="trash-outline"
            variant="danger"
            onPress={removeAndClose}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
