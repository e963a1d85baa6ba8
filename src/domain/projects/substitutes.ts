import { sumBy } from '../collections';
import type { ColorMatch } from '../color/nearest';
import type { Command } from '../command';
import { formatSkeins } from '../quantity';
import { listKeyRequirements, type Records, type Requirement, type Thread } from '../records';
import { refuseQuantity, requireRecord } from '../refusal';
import { getRemainingSkeins, getSpareSkeins } from '../stock/counts';
import { findNearestOwned } from '../stock/matching';
import { formatThreadLabel } from '../threadKey';
import { addRequirement } from './requirements';
import { reserveSkeins } from './reservations';

const MAX_SUBSTITUTE_DISTANCE = 5;

export interface Substitute extends ColorMatch<Thread> {
  readonly spareSkeins: number;
  /** True if one of the affected projects already lists this thread. */
  readonly isAlreadyInProject: boolean;
}

interface SubstituteOptions {
  readonly limit: number;
  /** Spare skeins, by thread key, to treat as taken by other substitutions. */
  readonly allocatedSkeins?: ReadonlyMap<string, number>;
}

/** Finds the nearest owned threads whose spare skeins cover `requirements`, which share one key. */
export function findSubstitutes(
  records: Records,
  requirements: readonly Requirement[],
  { limit, allocatedSkeins }: SubstituteOptions,
): Substitute[] {
  const original = requirements[0];
  if (!original) return [];
  const need = sumBy(requirements, getRemainingSkeins);
  const getUnallocatedSkeins = (key: string): number =>
    getSpareSkeins(records, key) - (allocatedSkeins?.get(key) ?? 0);
  const matches = findNearestOwned(records.threads, original.hex, {
    limit,
    maxDistance: MAX_SUBSTITUTE_DISTANCE,
    isEligible: ({ key }) => key !== original.key && getUnallocatedSkeins(key) >= need,
  });
  return matches.map((match) => ({
    ...match,
    spareSkeins: getUnallocatedSkeins(match.item.key),
    isAlreadyInProject: listKeyRequirements(records, match.item.key).some((other) =>
      requirements.some((requirement) => requirement.projectId === other.projectId),
    ),
  }));
}

/** Moves the unconsumed need of each requirement to the thread `threadId`, and reserves it. */
export function substituteThread(requirementIds: readonly string[], threadId: string): Command {
  return (draft) => {
    const { key, brand, code, hex } = requireRecord(draft.records.threads, threadId);
    for (const requirementId of requirementIds) {
      const original = requireRecord(draft.records.requirements, requirementId);
      const neededSkeins = getRemainingSkeins(original);
      if (neededSkeins === 0 || original.key === key) continue;
      if (getSpareSkeins(draft.records, key) < neededSkeins) {
        refuseQuantity(
          `${formatThreadLabel({ brand, code })} doesn’t have ${formatSkeins(neededSkeins)} spare.`,
        );
      }
      if (original.consumedSkeins === 0) draft.deleteRequirement(original);
      else
        draft.patchRequirement(original, {
          neededSkeins: original.consumedSkeins,
          reservedSkeins: 0,
        });
      const substituteId = addRequirement(original.projectId, { brand, code, hex, neededSkeins })(
        draft,
      );
      reserveSkeins(substituteId, neededSkeins)(draft);
    }
  };
}
