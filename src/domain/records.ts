import { indexBy } from './collections';

/** A brand and code, with the normalized key that `createThreadKey` derives from them. */
export interface ThreadIdentity {
  readonly key: string;
  readonly brand: string;
  readonly code: string;
}

export interface Thread extends ThreadIdentity {
  readonly id: string;
  readonly name: string | null;
  readonly hex: string;
  readonly labL: number;
  readonly labA: number;
  readonly labB: number;
  readonly ownedSkeins: number;
  readonly dyeLot: string | null;
  readonly notes: string | null;
  readonly createdAt: string;
  readonly updatedAt: string;
}

export const PROJECT_STATUSES = ['planned', 'active', 'paused', 'finished'] as const;
export type ProjectStatus = (typeof PROJECT_STATUSES)[number];

export interface Project {
  readonly id: string;
  readonly name: string;
  readonly status: ProjectStatus;
  readonly notes: string | null;
  readonly createdAt: string;
  readonly updatedAt: string;
}

export interface Requirement extends ThreadIdentity {
  readonly id: string;
  readonly projectId: string;
  readonly threadId: string | null;
  readonly hex: string;
  readonly neededSkeins: number;
  readonly reservedSkeins: number;
  readonly consumedSkeins: number;
  readonly updatedAt: string;
}

export interface ShoppingCheck {
  readonly key: string;
  readonly checked: boolean;
  readonly updatedAt: string;
}

/** All records as plain arrays: the form that the database and backups exchange. */
export interface RecordLists {
  readonly threads: readonly Thread[];
  readonly projects: readonly Project[];
  readonly requirements: readonly Requirement[];
  readonly shoppingChecks: readonly ShoppingCheck[];
}

/** Requirements by id, grouped by thread key or by project id. */
export type RequirementIndex = ReadonlyMap<string, ReadonlyMap<string, Requirement>>;

/** An immutable snapshot of all records. An unchanged map keeps its identity across snapshots. */
export interface Records {
  readonly threads: ReadonlyMap<string, Thread>;
  readonly projects: ReadonlyMap<string, Project>;
  readonly requirements: ReadonlyMap<string, Requirement>;
  readonly shoppingChecks: ReadonlyMap<string, ShoppingCheck>;
  readonly threadsByKey: ReadonlyMap<string, Thread>;
  readonly requirementsByKey: RequirementIndex;
  readonly requirementsByProject: RequirementIndex;
}

function indexRequirements(
  requirements: readonly Requirement[],
  groupField: 'key' | 'projectId',
): RequirementIndex {
  const index = new Map<string, Map<string, Requirement>>();
  for (const requirement of requirements) {
    const group = index.get(requirement[groupField]) ?? new Map<string, Requirement>();
    index.set(requirement[groupField], group.set(requirement.id, requirement));
  }
  return index;
}

export function createRecords({
  threads,
  projects,
  requirements,
  shoppingChecks,
}: RecordLists): Records {
  return {
    threads: indexBy(threads, (thread) => thread.id),
    projects: indexBy(projects, (project) => project.id),
    requirements: indexBy(requirements, (requirement) => requirement.id),
    shoppingChecks: indexBy(shoppingChecks, (check) => check.key),
    threadsByKey: indexBy(threads, (thread) => thread.key),
    requirementsByKey: indexRequirements(requirements, 'key'),
    requirementsByProject: indexRequirements(requirements, 'projectId'),
  };
}

export const EMPTY_RECORDS = createRecords({
  threads: [],
  projects: [],
  requirements: [],
  shoppingChecks: [],
});

export function listRecords(records: Records): RecordLists {
  return {
    threads: [...records.threads.values()],
    projects: [...records.projects.values()],
    requirements: [...records.requirements.values()],
    shoppingChecks: [...records.shoppingChecks.values()],
  };
}

export function listKeyRequirements(records: Records, key: string): Requirement[] {
  return [...(records.requirementsByKey.get(key)?.values() ?? [])];
}

export function listProjectRequirements(records: Records, projectId: string): Requirement[] {
  return [...(records.requirementsByProject.get(projectId)?.values() ?? [])];
}

/** Returns the sorted names of the distinct projects that `requirements` belong to. */
export function listProjectNames(records: Records, requirements: readonly Requirement[]): string[] {
  const projectIds = new Set(requirements.map((requirement) => requirement.projectId));
  return [...projectIds].flatMap((id) => records.projects.get(id)?.name ?? []).sort();
}
