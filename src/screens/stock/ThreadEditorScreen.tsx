import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { addThread, updateThread } from '../../domain/stock/commands';
import { formatThreadLabel } from '../../domain/threadKey';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRecords } from '../../hooks/useStoreState';
import type { ScreenProps } from '../../navigation/routes';
import { ThreadFields } from './ThreadFields';
import { useThreadCommand } from './useThreadCommand';
import { useThreadDeletion } from './useThreadDeletion';
import { EMPTY_THREAD_TEXTS, useThreadForm } from './useThreadForm';

export function ThreadEditorScreen({ navigation, route }: ScreenProps<'ThreadEditor'>): ReactNode {
  const records = useRecords();
  const [thread] = useState(records.threads.get(route.params.threadId ?? ''));
  const form = useThreadForm(records, thread, route.params.prefill);
  const disableGuard = useDiscardGuard(form.isDirty);
  const dispatchThreadCommand = useThreadCommand();
  const confirmDeletion = useThreadDeletion();
  const codeInputRef = useRef<TextInput>(null);
  const [duplicateId, setDuplicateId] = useState<string>();

  /** Resolves true if the thread was saved. */
  async function saveThread(): Promise<boolean> {
    setDuplicateId(undefined);
    const input = form.parseInput();
    if (!input) return false;
    const { ok, refusal } = await dispatchThreadCommand<unknown>(
      (choices) => (thread ? updateThread(thread.id, input, choices) : addThread(input)),
      () => `${thread ? 'Updated' : 'Added'} ${formatThreadLabel(input)}`,
    );
    if (refusal?.kind === 'duplicateThread') {
      form.setError('code', refusal.message, ['brand']);
      setDuplicateId(refusal.threadId);
    }
    return ok;
  }

  function returnToList(): void {
    disableGuard();
    // An existing thread is edited from its detail screen, which closes too.
    navigation.pop(thread ? 2 : 1);
  }

  async function saveAndClose(): Promise<void> {
    if (await saveThread()) returnToList();
  }

  async function saveAndReset(): Promise<void> {
    if (!(await saveThread())) return;
    form.resetTexts({ ...EMPTY_THREAD_TEXTS, brand: form.texts.brand });
    codeInputRef.current?.focus();
  }

  async function deleteAndClose(): Promise<void> {
    if (thread && (await confirmDeletion([thread.id], formatThreadLabel(thread)))) returnToList();
  }

  return (
    <Screen
      title={thread ? 'Edit thread' : 'New thread'}
      isEditor
      actions={<Button label="Save" isCompact onPress={saveAndClose} />}
      footer={
        !thread && (
          <Button label="Save and add another" variant="soft" shouldGrow onPress={saveAndReset} />
        )
      }
    >
      <ScrollBody>
        <ThreadFields
          form={form}
          codeInputRef={codeInputRef}
          onOpenDuplicate={
            duplicateId
              ? () => navigation.push('ThreadDetail', { threadId: duplicateId })
              : undefined
          }
        />
        {thread && (
          <Button
            label="Delete thread"
            icon="trash-outline"
            variant="danger"
            onPress={deleteAndClose}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
