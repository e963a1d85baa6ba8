import { sumBy } from '../collections';
import type { Records, Requirement } from '../records';

function sumKeyRequirements(
  records: Records,
  key: string,
  getSkeins: (requirement: Requirement) => number,
): number {
  return sumBy(records.requirementsByKey.get(key)?.values() ?? [], getSkeins);
}

export function isActiveRequirement(records: Records, requirement: Requirement): boolean {
  return records.projects.get(requirement.projectId)?.status === 'active';
}

export function getRemainingSkeins(requirement: Requirement): number {
  return requirement.neededSkeins - requirement.consumedSkeins;
}

export function getUnreservedNeed(requirement: Requirement): number {
  return getRemainingSkeins(requirement) - requirement.reservedSkeins;
}

export function getOwnedSkeins(records: Records, key: string): number {
  return records.threadsByKey.get(key)?.ownedSkeins ?? 0;
}

/** Sums over all projects, because a finished project never holds a reservation. */
export function getReservedSkeins(records: Records, key: string): number {
  return sumKeyRequirements(records, key, (requirement) => requirement.reservedSkeins);
}

export function getAvailableSkeins(records: Records, key: string): number {
  return getOwnedSkeins(records, key) - getReservedSkeins(records, key);
}

/** Returns the skeins that active projects have yet to consume. */
export function getActiveNeed(records: Records, key: string): number {
  return sumKeyRequirements(records, key, (requirement) =>
    isActiveRequirement(records, requirement) ? getRemainingSkeins(requirement) : 0,
  );
}

/** Returns the skeins that are neither reserved nor needed by an active project. May be negative. */
export function getSpareSkeins(records: Records, key: string): number {
  const committedSkeins = sumKeyRequirements(records, key, (requirement) =>
    isActiveRequirement(records, requirement)
      ? getRemainingSkeins(requirement)
      : requirement.reservedSkeins,
  );
  return getOwnedSkeins(records, key) - committedSkeins;
}
