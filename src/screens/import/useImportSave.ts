import type { Command } from '../../domain/command';
import type { ImportPlan } from '../../domain/import/importPlan';
import { formatCount, formatNumber } from '../../domain/textFormat';
import { useDispatchCommand, type DispatchResult } from '../../hooks/useDispatchCommand';
import { useStatusMessages, WRITE_FAILURE_MESSAGE } from '../../hooks/useStatusMessages';

interface ImportSave {
  /** Says what saving includes and omits. Null if there is nothing to save. */
  readonly summary: string | null;
  readonly saveImport: <Value>(command: Command<Value>) => Promise<DispatchResult<Value> | null>;
}

export function useImportSave({ entries }: ImportPlan): ImportSave {
  const dispatchCommand = useDispatchCommand();
  const { runTask } = useStatusMessages();
  const savableCount = entries.filter((entry) => entry.hex !== null).length;
  const omittedCount = entries.length - savableCount;
  const omission =
    omittedCount > 0 ? `, leaving out ${formatNumber(omittedCount)} with no color` : '';
  const summary = `${formatCount(savableCount, 'thread')}${omission}`;

  return {
    summary: savableCount > 0 ? summary : null,
    saveImport: (command) =>
      runTask({ progressText: 'Saving…', failureText: WRITE_FAILURE_MESSAGE }, () =>
        dispatchCommand(command, { describeChange: () => `Imported ${summary}` }),
      ),
  };
}
