import type { Command, CommandDraft } from '../command';
import { assertWithinFreeLimits } from '../freeLimits';
import {
  EMPTY_RECORDS,
  listKeyRequirements,
  listRecords,
  type RecordLists,
  type Requirement,
  type Thread,
} from '../records';
import { mergeIntoThread } from '../stock/commands';
import { getAvailableSkeins } from '../stock/counts';

export interface MergeSummary {
  readonly addedThreadCount: number;
  readonly addedProjectCount: number;
  readonly addedRequirementCount: number;
  readonly raisedThreadCount: number;
  readonly trimmedReservationCount: number;
}

export function deleteAllRecords(): Command {
  return (draft) => draft.deleteAll(listRecords(draft.records));
}

/** `backup` must come from `readBackup`, which validates it. */
export function replaceWithBackup(backup: RecordLists): Command {
  return (draft) => {
    deleteAllRecords()(draft);
    draft.putAll(backup);
    assertWithinFreeLimits(draft, EMPTY_RECORDS);
  };
}

/** Returns the number of local threads whose owned count rose. */
function mergeThreads(draft: CommandDraft, threads: readonly Thread[]): number {
  let raisedCount = 0;
  for (const incoming of threads) {
    const local = draft.records.threadsByKey.get(incoming.key);
    if (local) {
      if (incoming.ownedSkeins > local.ownedSkeins) raisedCount += 1;
      mergeIntoThread(draft, local, incoming, Math.max(local.ownedSkeins, incoming.ownedSkeins));
    } else {
      const isIdTaken = draft.records.threads.has(incoming.id);
      draft.putThread(isIdTaken ? { ...incoming, id: draft.context.createId() } : incoming);
    }
  }
  return raisedCount;
}

/** Returns the number of added requirements whose reservation was trimmed. */
function mergeRequirements(draft: CommandDraft, requirements: readonly Requirement[]): number {
  let trimmedCount = 0;
  for (const incoming of requirements) {
    // Matching against `base` keeps two incoming rows of one thread from matching each other.
    const hasLocalMatch =
      draft.base.requirements.has(incoming.id) ||
      listKeyRequirements(draft.base, incoming.key).some(
        (local) => local.projectId === incoming.projectId,
      );
    if (hasLocalMatch) continue;
    const isFinished = draft.records.projects.get(incoming.projectId)?.status === 'finished';
    const maxSkeins = isFinished ? 0 : getAvailableSkeins(draft.records, incoming.key);
    if (incoming.reservedSkeins > maxSkeins) trimmedCount += 1;
    draft.putRequirement({
      ...incoming,
      hex: draft.records.threadsByKey.get(incoming.key)?.hex ?? incoming.hex,
      reservedSkeins: Math.min(incoming.reservedSkeins, maxSkeins),
    });
  }
  return trimmedCount;
}

/** `backup` must come from `readBackup`, which validates it. Merging twice changes nothing. */
export function mergeBackup(backup: RecordLists): Command<MergeSummary> {
  return (draft) => {
    const { base, records } = draft;
    const raisedThreadCount = mergeThreads(draft, backup.threads);
    for (const project of backup.projects) {
      if (!base.projects.has(project.id)) draft.putProject(project);
    }
    const trimmedReservationCount = mergeRequirements(draft, backup.requirements);
    for (const check of backup.shoppingChecks) {
      if (!base.shoppingChecks.has(check.key)) draft.putShoppingCheck(check);
    }
    return {
      addedThreadCount: records.threads.size - base.threads.size,
      addedProjectCount: records.projects.size - base.projects.size,
      addedRequirementCount: records.requirements.size - base.requirements.size,
      raisedThreadCount,
      trimmedReservationCount,
    };
  };
}
