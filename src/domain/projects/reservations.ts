import { sortBy } from '../collections';
import type { Command, CommandDraft } from '../command';
import { formatSkeins } from '../quantity';
import { listKeyRequirements, type Project, type Records, type Requirement } from '../records';
import { RefusalError, refuseQuantity, requireRecord } from '../refusal';
import { getAvailableSkeins, getUnreservedNeed, isActiveRequirement } from '../stock/counts';
import { listRequirementRows } from './queries';

export function assertPositiveSkeins(skeins: number): void {
  if (!(skeins > 0)) refuseQuantity('Enter at least 0.25 skeins.');
}

function assertWithinReserved({ reservedSkeins }: Requirement, skeins: number): void {
  assertPositiveSkeins(skeins);
  if (skeins > reservedSkeins) refuseQuantity(`Only ${formatSkeins(reservedSkeins)} reserved.`);
}

function requireUnfinishedProject(records: Records, projectId: string): Project {
  const project = requireRecord(records.projects, projectId);
  if (project.status !== 'finished') return project;
  throw new RefusalError({
    kind: 'projectFinished',
    message: 'A finished project can’t reserve thread. Reopen it first.',
  });
}

/** Lists the requirements that reserve `key`, those of planned and paused projects first. */
export function listReservations(records: Records, key: string): Requirement[] {
  return sortBy(
    listKeyRequirements(records, key).filter((requirement) => requirement.reservedSkeins > 0),
    (requirement) => `${Number(isActiveRequirement(records, requirement))}${requirement.id}`,
  );
}

/** Releases up to `skeins` in total from `requirements`, in order. */
export function releaseFromRequirements(
  draft: CommandDraft,
  requirements: readonly Requirement[],
  skeins: number,
): void {
  let remainingSkeins = skeins;
  for (const requirement of requirements) {
    const releasedSkeins = Math.min(remainingSkeins, requirement.reservedSkeins);
    draft.patchRequirement(requirement, {
      reservedSkeins: requirement.reservedSkeins - releasedSkeins,
    });
    remainingSkeins -= releasedSkeins;
  }
}

export function reserveSkeins(requirementId: string, skeins: number): Command {
  return (draft) => {
    const requirement = requireRecord(draft.records.requirements, requirementId);
    requireUnfinishedProject(draft.records, requirement.projectId);
    assertPositiveSkeins(skeins);
    const availableSkeins = getAvailableSkeins(draft.records, requirement.key);
    if (skeins > availableSkeins)
      refuseQuantity(`Only ${formatSkeins(availableSkeins)} available.`);
    const need = getUnreservedNeed(requirement);
    if (skeins > need) refuseQuantity(`This project needs only ${formatSkeins(need)} more.`);
    draft.patchRequirement(requirement, { reservedSkeins: requirement.reservedSkeins + skeins });
  };
}

export function releaseSkeins(requirementId: string, skeins: number): Command {
  return (draft) => {
    const requirement = requireRecord(draft.records.requirements, requirementId);
    assertWithinReserved(requirement, skeins);
    releaseFromRequirements(draft, [requirement], skeins);
  };
}

export function consumeSkeins(requirementId: string, skeins: number): Command {
  return (draft) => {
    const requirement = requireRecord(draft.records.requirements, requirementId);
    assertWithinReserved(requirement, skeins);
    const thread = requireRecord(draft.records.threadsByKey, requirement.key);
    draft.patchRequirement(requirement, {
      reservedSkeins: requirement.reservedSkeins - skeins,
      consumedSkeins: requirement.consumedSkeins + skeins,
    });
    draft.patchThread(thread, { ownedSkeins: thread.ownedSkeins - skeins });
  };
}

/** Reserves what is available for every row, or only for `keys`. Returns the skeins reserved. */
export function reserveAllAvailable(
  projectId: string,
  keys?: ReadonlySet<string>,
): Command<number> {
  return (draft) => {
    const project = requireUnfinishedProject(draft.records, projectId);
    let totalSkeins = 0;
    for (const { requirement, reservableSkeins } of listRequirementRows(draft.records, project)) {
      if (reservableSkeins === 0 || (keys && !keys.has(requirement.key))) continue;
      reserveSkeins(requirement.id, reservableSkeins)(draft);
      totalSkeins += reservableSkeins;
    }
    return totalSkeins;
  };
}
