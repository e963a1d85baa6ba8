import type { Command } from '../command';
import type { RequirementInput } from '../fields';
import { formatSkeins } from '../quantity';
import { listKeyRequirements } from '../records';
import { RefusalError, refuseQuantity, requireRecord } from '../refusal';
import { resolveThread } from '../stock/identity';
import { createThreadKey, formatThreadLabel, pickIdentity } from '../threadKey';
import { assertPositiveSkeins } from './reservations';

/** Adds a requirement, or raises the project's row for the same thread. Returns the row's id. */
export function addRequirement(projectId: string, input: RequirementInput): Command<string> {
  return (draft) => {
    requireRecord(draft.records.projects, projectId);
    assertPositiveSkeins(input.neededSkeins);
    const { identity, thread } = resolveThread(draft.records, input.brand, input.code);
    const existing = listKeyRequirements(draft.records, identity.key).find(
      (requirement) => requirement.projectId === projectId,
    );
    if (existing) {
      draft.patchRequirement(existing, {
        hex: thread?.hex ?? input.hex,
        neededSkeins: existing.neededSkeins + input.neededSkeins,
      });
      return existing.id;
    }
    const id = draft.context.createId();
    draft.putRequirement({
      id,
      projectId,
      threadId: null,
      ...identity,
      hex: input.hex,
      neededSkeins: input.neededSkeins,
      reservedSkeins: 0,
      consumedSkeins: 0,
      updatedAt: draft.context.now,
    });
    return id;
  };
}

export function addThreadsToProject(
  projectId: string,
  threadIds: readonly string[],
  neededSkeins: number,
): Command {
  return (draft) => {
    for (const threadId of threadIds) {
      const { brand, code, hex } = requireRecord(draft.records.threads, threadId);
      addRequirement(projectId, { brand, code, hex, neededSkeins })(draft);
    }
  };
}

/** Lowering the need releases the excess reservation. Changing the thread releases all of it. */
export function updateRequirement(requirementId: string, input: RequirementInput): Command {
  return (draft) => {
    const requirement = requireRecord(draft.records.requirements, requirementId);
    const { consumedSkeins, reservedSkeins } = requirement;
    assertPositiveSkeins(input.neededSkeins);
    if (input.neededSkeins < consumedSkeins) {
      refuseQuantity(
        `You have already used ${formatSkeins(consumedSkeins)}, so the need can’t be lower.`,
      );
    }
    const identity =
      createThreadKey(input.brand, input.code) === requirement.key
        ? pickIdentity(requirement)
        : resolveThread(draft.records, input.brand, input.code).identity;
    const isSameThread = identity.key === requirement.key;
    if (!isSameThread && consumedSkeins > 0) {
      throw new RefusalError({
        kind: 'threadConsumed',
        message: `You have already used ${formatThreadLabel(requirement)} here. Add the other thread as a new requirement.`,
      });
    }
    draft.patchRequirement(requirement, {
      ...identity,
      hex: draft.records.threadsByKey.get(identity.key)?.hex ?? input.hex,
      neededSkeins: input.neededSkeins,
      reservedSkeins: isSameThread
        ? Math.min(reservedSkeins, input.neededSkeins - consumedSkeins)
        : 0,
    });
  };
}

export function removeRequirement(requirementId: string): Command {
  return (draft) =>
    draft.deleteRequirement(requireRecord(draft.records.requirements, requirementId));
}
