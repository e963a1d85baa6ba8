import type { Command } from '../../domain/command';
import type { ImportPlan } from '../../domain/import/importPlan';
import { formatCount, formatNumber } from '../../domain/textFormat';
import { useDispatchCommand, type DispatchResult } from '../../hooks/useDispatchCommand';
import { useStatusMessages, WRITE_FAILURE_MESSAGE } from '../../hooks/useStatusMessages';

function describeImport({ entries }: ImportPlan): string {
  const omittedCount = entries.filter((entry) => entry.hex === null).length;
  const omission =
    omittedCount > 0 ? `, leaving out ${formatNumber(omittedCount)} with no color` : '';
  return `Imported ${formatCount(entries.length - omittedCount, 'thread')}${omission}`;
}

/** Returns a function that dispatches the command that saves `plan`, with progress and Undo. */
export function useImportSave(
  plan: ImportPlan,
): <Value>(command: Command<Value>) => Promise<DispatchResult<Value> | null> {
  const dispatchCommand = useDispatchCommand();
  const { runTask } = useStatusMessages();
  return (command) =>
    runTask({ progressText: 'Saving…', failureText: WRITE_FAILURE_MESSAGE }, () =>
      dispatchCommand(command, { describeChange: () => describeImport(plan) }),
    );
}
