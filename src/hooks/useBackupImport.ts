import { usePrompt } from '../context/PromptContext';
import { useStores } from '../context/StoresContext';
import { mergeBackup, replaceWithBackup } from '../domain/backup/commands';
import {
  describeMerge,
  describeRecordCounts,
  describeRemoval,
} from '../domain/backup/descriptions';
import type { Command } from '../domain/command';
import { readBackup } from '../formats/backup/readBackup';
import { formatCalendarDay } from '../formats/dates';
import { useDispatchCommand } from './useDispatchCommand';
import {
  FILE_FAILURE_MESSAGE,
  useStatusMessages,
  WRITE_FAILURE_MESSAGE,
} from './useStatusMessages';
import { useTierStatus } from './useStoreState';

/** Returns the whole Import JSON flow: pick, validate, choose Merge or Replace, and save. */
export function useBackupImport(): () => Promise<void> {
  const { services, recordsStore } = useStores();
  const isPro = useTierStatus() === 'pro';
  const dispatchCommand = useDispatchCommand();
  const showPrompt = usePrompt();
  const { runTask } = useStatusMessages();

  return async () => {
    const file = await runTask({ failureText: FILE_FAILURE_MESSAGE }, () =>
      services.files.pickFile(),
    );
    if (!file) return;
    const backup = await runTask(
      { progressText: 'Reading the backup…', failureText: FILE_FAILURE_MESSAGE },
      () => readBackup(file.bytes),
    );
    if (!backup) return;

    const { lists } = backup;
    const { records, previewCommand } = recordsStore.getState();
    const contents = describeRecordCounts(lists.threads.length, lists.projects.length);
    const mergePreview = previewCommand(mergeBackup(lists), { isPro: true });
    const mode = await showPrompt({
      title: 'Import this backup?',
      message: `The backup from ${formatCalendarDay(backup.exportedAt)} holds ${contents}.`,
      options: [
        {
          label: 'Merge',
          value: 'merge',
          detail: mergePreview.ok
            ? describeMerge(mergePreview.value)
            : mergePreview.refusal.message,
        },
        {
          label: 'Replace',
          value: 'replace',
          variant: 'danger',
          detail: `Restores exactly this backup. ${describeRemoval(records, isPro)}`,
        },
      ],
    });
    if (!mode) return;

    const command: Command<unknown> =
      mode === 'merge' ? mergeBackup(lists) : replaceWithBackup(lists);
    await runTask({ progressText: 'Importing…', failureText: WRITE_FAILURE_MESSAGE }, () =>
      dispatchCommand(command, {
        describeChange: () => (mode === 'merge' ? 'Merged the backup' : `Restored ${contents}`),
      }),
    );
  };
}
