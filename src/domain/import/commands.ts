import type { Command } from '../command';
import { addProject } from '../projects/commands';
import { addRequirement } from '../projects/requirements';
import { reserveAllAvailable } from '../projects/reservations';
import { insertThread, mergeIntoThread } from '../stock/commands';
import type { ImportEntry } from './importPlan';

/** How an imported count combines with that of a thread already in stock. */
export type CountMode = 'keepLarger' | 'add';

export type PatternTarget = { readonly projectId: string } | { readonly newProjectName: string };

export function combineCounts(
  ownedSkeins: number,
  importedSkeins: number,
  mode: CountMode,
): number {
  return mode === 'add' ? ownedSkeins + importedSkeins : Math.max(ownedSkeins, importedSkeins);
}

/** Saves the entries that have a color. */
export function importStock(entries: readonly ImportEntry[], mode: CountMode): Command {
  return (draft) => {
    for (const entry of entries) {
      const thread = draft.records.threadsByKey.get(entry.key);
      if (thread) {
        mergeIntoThread(
          draft,
          thread,
          entry,
          combineCounts(thread.ownedSkeins, entry.skeins, mode),
        );
      } else if (entry.hex !== null) {
        insertThread(draft, { ...entry, hex: entry.hex, ownedSkeins: entry.skeins });
      }
    }
  };
}

/** Adds the entries that have a color as requirements, and returns the project's id. */
export function importPattern(
  entries: readonly ImportEntry[],
  target: PatternTarget,
  { shouldReserve }: { readonly shouldReserve: boolean },
): Command<string> {
  return (draft) => {
    const projectId =
      'projectId' in target
        ? target.projectId
        : addProject({ name: target.newProjectName, status: 'active', notes: null })(draft);
    for (const { brand, code, hex, skeins } of entries) {
      if (hex !== null)
        addRequirement(projectId, { brand, code, hex, neededSkeins: skeins })(draft);
    }
    if (shouldReserve)
      reserveAllAvailable(projectId, new Set(entries.map((entry) => entry.key)))(draft);
    return projectId;
  };
}
