import { CommandDraft, type Command, type CommandContext } from './command';
import type { ChangeSet } from './draft';
import { assertWithinFreeLimits } from './freeLimits';
import { MAX_SKEINS } from './inputLimits';
import { formatSkeins, isSkeinQuantity } from './quantity';
import { listKeyRequirements, type RecordLists, type Records } from './records';
import { RefusalError, refuseQuantity, type Refusal } from './refusal';
import { getShortfallSkeins } from './shopping/shoppingList';
import { formatThreadLabel } from './threadKey';

export type CommandResult<Value> =
  | {
      readonly ok: true;
      readonly value: Value;
      readonly records: Records;
      readonly changes: ChangeSet;
    }
  | { readonly ok: false; readonly refusal: Refusal };

/** Links each written key's requirements to the thread with that key, or unlinks and releases them. */
function linkRequirements(draft: CommandDraft): void {
  for (const key of draft.writtenKeys) {
    const thread = draft.records.threadsByKey.get(key);
    for (const requirement of listKeyRequirements(draft.records, key)) {
      if (!thread) {
        draft.patchRequirement(requirement, { threadId: null, reservedSkeins: 0 });
      } else if (requirement.threadId !== thread.id) {
        draft.patchRequirement(requirement, { threadId: thread.id, hex: thread.hex });
      }
    }
  }
}

/**
 * Deletes the check of a row that disappeared, and unchecks a row that grew. The unchecked record
 * stays, so that it still takes precedence over a backup's check in a later merge.
 */
function clearStaleShoppingChecks(draft: CommandDraft): void {
  for (const check of [...draft.records.shoppingChecks.values()]) {
    const shortfall = getShortfallSkeins(draft.records, check.key);
    const isUnwritten = draft.base.shoppingChecks.get(check.key) === check;
    if (shortfall === 0) {
      draft.deleteShoppingCheck(check);
    } else if (
      check.checked &&
      isUnwritten &&
      shortfall > getShortfallSkeins(draft.base, check.key)
    ) {
      draft.putShoppingCheck({ key: check.key, checked: false, updatedAt: draft.context.now });
    }
  }
}

function assertStorableQuantities({ threads, requirements }: RecordLists): void {
  const invalidRecord =
    threads.find((thread) => !isSkeinQuantity(thread.ownedSkeins)) ??
    requirements.find(
      ({ neededSkeins, reservedSkeins, consumedSkeins }) =>
        ![neededSkeins, reservedSkeins, consumedSkeins].every(isSkeinQuantity),
    );
  if (invalidRecord) {
    refuseQuantity(
      `${formatThreadLabel(invalidRecord)} must stay between 0 and ${formatSkeins(MAX_SKEINS)}, in steps of 0.25.`,
    );
  }
}

/** Runs `command` without mutating `records`, then applies the rules that follow every command. */
export function runCommand<Value>(
  records: Records,
  command: Command<Value>,
  context: CommandContext,
): CommandResult<Value> {
  const draft = new CommandDraft(records, context);
  try {
    const value = command(draft);
    assertWithinFreeLimits(draft, records);
    linkRequirements(draft);
    clearStaleShoppingChecks(draft);
    const changes = draft.getChanges();
    assertStorableQuantities(changes.added);
    return { ok: true, value, records: draft.records, changes };
  } catch (error) {
    if (error instanceof RefusalError) return { ok: false, refusal: error.refusal };
    throw error;
  }
}
