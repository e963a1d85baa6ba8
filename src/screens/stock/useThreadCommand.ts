import type { Prompt } from '../../components/sheets/PromptSheet';
import { usePrompt } from '../../context/PromptContext';
import type { Command } from '../../domain/command';
import type { Refusal } from '../../domain/refusal';
import type { ThreadUpdateChoices } from '../../domain/stock/commands';
import { useDispatchCommand, type DispatchResult } from '../../hooks/useDispatchCommand';

function createChoicePrompt(
  refusal: Refusal | null | undefined,
): Prompt<ThreadUpdateChoices> | null {
  switch (refusal?.kind) {
    case 'ownedBelowReserved':
      return {
        title: 'Fewer than you have reserved',
        message: refusal.message,
        options: [
          {
            label: `Release ${refusal.excessSkeins} and save`,
            value: { shouldReleaseExcess: true },
          },
        ],
      };
    case 'renameNeedsChoice':
      return {
        title: 'Change it in your projects too?',
        message: refusal.message,
        options: [
          {
            label: 'Keep the old code',
            value: { requirementsOnRename: 'keep' },
            detail: 'The pattern still needs it. Its reservations are released.',
          },
          {
            label: 'Follow the thread',
            value: { requirementsOnRename: 'follow' },
            variant: 'soft',
            detail: 'Projects take the new code and keep their reservations.',
          },
        ],
      };
    default:
      return null;
  }
}

type DispatchThreadCommand = <Value>(
  createCommand: (choices: ThreadUpdateChoices) => Command<Value>,
  describeChange: (value: Value) => string,
) => Promise<DispatchResult<Value>>;

/** Dispatches a thread command, and retries it with the user's answer to each question it raises. */
export function useThreadCommand(): DispatchThreadCommand {
  const dispatchCommand = useDispatchCommand();
  const showPrompt = usePrompt();

  return async (createCommand, describeChange) => {
    let choices: ThreadUpdateChoices = {};
    while (true) {
      const result = await dispatchCommand(createCommand(choices), {
        describeChange,
        handledRefusals: ['duplicateThread', 'ownedBelowReserved', 'renameNeedsChoice'],
      });
      const prompt = createChoicePrompt(result.refusal);
      const answer = prompt && (await showPrompt(prompt));
      if (!answer) return result;
      choices = { ...choices, ...answer };
    }
  };
}
