import { usePrompt } from '../../context/PromptContext';
import { useStores } from '../../context/StoresContext';
import { deleteThreads } from '../../domain/stock/commands';
import { formatNameList } from '../../domain/textFormat';
import { useDispatchCommand } from '../../hooks/useDispatchCommand';

/** Returns a function that confirms and deletes threads, and resolves true if it did. */
export function useThreadDeletion(): (
  threadIds: readonly string[],
  label: string,
) => Promise<boolean> {
  const { recordsStore } = useStores();
  const dispatchCommand = useDispatchCommand();
  const showPrompt = usePrompt();

  return async (threadIds, label) => {
    const command = deleteThreads(threadIds);
    const preview = recordsStore.getState().previewCommand(command);
    if (!preview.ok) {
      await showPrompt({
        title: `Can’t delete ${label}`,
        message: preview.refusal.message,
        options: [],
        dismissLabel: 'OK',
      });
      return false;
    }
    const projectNames = preview.value;
    const isConfirmed = await showPrompt({
      title: `Delete ${label}?`,
      message:
        projectNames.length === 0
          ? 'The skeins leave your stock. No project is affected.'
          : `The skeins leave your stock. The requirements in ${formatNameList(projectNames)} stay, as thread you don’t own.`,
      options: [{ label: 'Delete', value: true, variant: 'danger' }],
    });
    if (!isConfirmed) return false;
    const result = await dispatchCommand(command, { describeChange: () => `Deleted ${label}` });
    return result.ok;
  };
}
