import { createStoredColor } from '../color/lab';
import type { Command, CommandDraft } from '../command';
import type { ThreadInput } from '../fields';
import { listReservations, releaseFromRequirements } from '../projects/reservations';
import { formatSkeins } from '../quantity';
import {
  listKeyRequirements,
  listProjectNames,
  type Thread,
  type ThreadIdentity,
} from '../records';
import { RefusalError, refuseQuantity, requireRecord } from '../refusal';
import { formatNameList } from '../textFormat';
import { createIdentity, formatThreadLabel } from '../threadKey';
import { getReservedSkeins } from './counts';
import { resolveThread } from './identity';

/** The user's answers to the refusals that ask a question. */
export interface ThreadUpdateChoices {
  readonly shouldReleaseExcess?: boolean;
  readonly requirementsOnRename?: 'keep' | 'follow';
}

function refuseDuplicate(thread: Thread): never {
  throw new RefusalError({
    kind: 'duplicateThread',
    threadId: thread.id,
    message: 'Already in stock',
  });
}

/** Inserts a thread and returns its id. The caller ensures that its key is unused. */
export function insertThread(draft: CommandDraft, input: ThreadInput): string {
  const { now, createId } = draft.context;
  const id = createId();
  draft.putThread({
    id,
    ...createIdentity(input.brand, input.code),
    name: input.name,
    ...createStoredColor(input.hex),
    ownedSkeins: input.ownedSkeins,
    dyeLot: input.dyeLot,
    notes: input.notes,
    createdAt: now,
    updatedAt: now,
  });
  return id;
}

/** Sets the owned count of `thread`, and fills its blank fields from `incoming`. */
export function mergeIntoThread(
  draft: CommandDraft,
  thread: Thread,
  incoming: Pick<Thread, 'name' | 'dyeLot' | 'notes'>,
  ownedSkeins: number,
): void {
  draft.patchThread(thread, {
    name: thread.name ?? incoming.name,
    dyeLot: thread.dyeLot ?? incoming.dyeLot,
    notes: thread.notes ?? incoming.notes,
    ownedSkeins,
  });
}

/** Keeps the reservations of `key` within `ownedSkeins`, by refusing or by releasing the excess. */
function limitReservations(
  draft: CommandDraft,
  key: string,
  ownedSkeins: number,
  choices: ThreadUpdateChoices,
): void {
  if (ownedSkeins < 0) refuseQuantity('You can’t own fewer than 0 skeins.');
  const reservedSkeins = getReservedSkeins(draft.records, key);
  const excessSkeins = reservedSkeins - ownedSkeins;
  if (excessSkeins <= 0) return;
  const reservations = listReservations(draft.records, key);
  if (!choices.shouldReleaseExcess) {
    const projectNames = formatNameList(listProjectNames(draft.records, reservations));
    throw new RefusalError({
      kind: 'ownedBelowReserved',
      excessSkeins,
      message: `You would own ${ownedSkeins}, but you have reserved ${formatSkeins(reservedSkeins)} for ${projectNames}.`,
    });
  }
  releaseFromRequirements(draft, reservations, excessSkeins);
}

export function addThread(input: ThreadInput): Command<string> {
  return (draft) => {
    const { identity, thread } = resolveThread(draft.records, input.brand, input.code);
    if (thread) refuseDuplicate(thread);
    return insertThread(draft, { ...input, ...identity });
  };
}

/** Returns the identity to store for `input`, and whether it names another thread than `thread`. */
function resolveEditedIdentity(
  draft: CommandDraft,
  thread: Thread,
  input: ThreadInput,
): { identity: ThreadIdentity; isRename: boolean } {
  const resolved = resolveThread(draft.records, input.brand, input.code);
  if (!resolved.thread) return { identity: resolved.identity, isRename: true };
  if (resolved.thread.id !== thread.id) refuseDuplicate(resolved.thread);
  // Letter case may change. Another spelling may not, because backups are merged by key.
  const typedIdentity = createIdentity(input.brand, input.code);
  return {
    identity: typedIdentity.key === thread.key ? typedIdentity : resolved.identity,
    isRename: false,
  };
}

export function updateThread(
  threadId: string,
  input: ThreadInput,
  choices: ThreadUpdateChoices = {},
): Command {
  return (draft) => {
    const thread = requireRecord(draft.records.threads, threadId);
    const { identity, isRename } = resolveEditedIdentity(draft, thread, input);
    const requirements = listKeyRequirements(draft.records, thread.key);
    if (isRename && requirements.length > 0 && !choices.requirementsOnRename) {
      const projectNames = formatNameList(listProjectNames(draft.records, requirements));
      throw new RefusalError({
        kind: 'renameNeedsChoice',
        message: `${formatThreadLabel(thread)} is listed in ${projectNames}.`,
      });
    }
    if (!isRename || choices.requirementsOnRename === 'follow') {
      for (const requirement of requirements) {
        draft.patchRequirement(requirement, { ...identity, hex: input.hex });
      }
    }
    limitReservations(draft, identity.key, input.ownedSkeins, choices);
    draft.patchThread(thread, { ...input, ...identity, ...createStoredColor(input.hex) });
  };
}

/** Adds `deltaSkeins` to the owned count, and returns the new count. */
export function adjustOwnedSkeins(
  threadId: string,
  deltaSkeins: number,
  choices: ThreadUpdateChoices = {},
): Command<number> {
  return (draft) => {
    const thread = requireRecord(draft.records.threads, threadId);
    const ownedSkeins = thread.ownedSkeins + deltaSkeins;
    limitReservations(draft, thread.key, ownedSkeins, choices);
    draft.patchThread(thread, { ownedSkeins });
    return ownedSkeins;
  };
}

/** Returns the names of the projects whose requirements become unlinked. */
export function deleteThreads(threadIds: readonly string[]): Command<string[]> {
  return (draft) => {
    const { records } = draft;
    const threads = threadIds.map((id) => requireRecord(records.threads, id));
    const reservations = threads.flatMap((thread) => listReservations(records, thread.key));
    if (reservations.length > 0) {
      const labels = [...new Set(reservations.map(formatThreadLabel))];
      const projectNames = formatNameList(listProjectNames(records, reservations));
      throw new RefusalError({
        kind: 'threadReserved',
        message: `Release reservations first. You have reserved ${formatNameList(labels)} for ${projectNames}.`,
      });
    }
    for (const thread of threads) draft.deleteThread(thread);
    return listProjectNames(
      records,
      threads.flatMap((thread) => listKeyRequirements(records, thread.key)),
    );
  };
}
