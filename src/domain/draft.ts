import type {
  Project,
  RecordLists,
  Records,
  Requirement,
  RequirementIndex,
  ShoppingCheck,
  Thread,
} from './records';

/** The difference between two snapshots. An updated record appears on both sides. */
export interface ChangeSet {
  readonly removed: RecordLists;
  readonly added: RecordLists;
}

/** Returns the values of `map`, among `ids`, that `otherMap` does not hold identically. */
function listDifferences<Value>(
  map: ReadonlyMap<string, Value>,
  otherMap: ReadonlyMap<string, Value>,
  ids: ReadonlySet<string>,
): Value[] {
  const differences: Value[] = [];
  for (const id of ids) {
    const value = map.get(id);
    if (value !== undefined && value !== otherMap.get(id)) differences.push(value);
  }
  return differences;
}

/**
 * A copy-on-write view of a snapshot that keeps the indexes current. `base` never changes.
 * `records` mutates in place, so it must not be passed to a memoized query before the last write.
 */
export class Draft {
  readonly base: Records;
  private readonly current: { -readonly [Name in keyof Records]: Records[Name] };
  private readonly copiedMaps = new Set<object>();
  private readonly writtenIds = {
    threads: new Set<string>(),
    projects: new Set<string>(),
    requirements: new Set<string>(),
    shoppingChecks: new Set<string>(),
  };
  /** The keys of all threads and requirements that were written or deleted. */
  readonly writtenKeys = new Set<string>();

  constructor(base: Records) {
    this.base = base;
    this.current = { ...base };
  }

  get records(): Records {
    return this.current;
  }

  putThread(thread: Thread): void {
    const previous = this.current.threads.get(thread.id);
    if (previous && previous.key !== thread.key) this.deleteThread(previous);
    this.writeThread(thread, thread);
  }

  deleteThread(thread: Thread): void {
    this.writeThread(thread, undefined);
  }

  putProject(project: Project): void {
    this.writeProject(project.id, project);
  }

  deleteProject(project: Project): void {
    this.writeProject(project.id, undefined);
  }

  putRequirement(requirement: Requirement): void {
    const previous = this.current.requirements.get(requirement.id);
    if (previous && previous.key !== requirement.key) this.deleteRequirement(previous);
    this.writeRequirement(requirement, requirement);
  }

  deleteRequirement(requirement: Requirement): void {
    this.writeRequirement(requirement, undefined);
  }

  putShoppingCheck(check: ShoppingCheck): void {
    this.writeShoppingCheck(check.key, check);
  }

  deleteShoppingCheck(check: ShoppingCheck): void {
    this.writeShoppingCheck(check.key, undefined);
  }

  putAll(lists: RecordLists): void {
    for (const thread of lists.threads) this.putThread(thread);
    for (const project of lists.projects) this.putProject(project);
    for (const requirement of lists.requirements) this.putRequirement(requirement);
    for (const check of lists.shoppingChecks) this.putShoppingCheck(check);
  }

  deleteAll(lists: RecordLists): void {
    for (const thread of lists.threads) this.deleteThread(thread);
    for (const project of lists.projects) this.deleteProject(project);
    for (const requirement of lists.requirements) this.deleteRequirement(requirement);
    for (const check of lists.shoppingChecks) this.deleteShoppingCheck(check);
  }

  getChanges(): ChangeSet {
    return {
      removed: this.subtractRecords(this.base, this.current),
      added: this.subtractRecords(this.current, this.base),
    };
  }

  private subtractRecords(records: Records, other: Records): RecordLists {
    const ids = this.writtenIds;
    return {
      threads: listDifferences(records.threads, other.threads, ids.threads),
      projects: listDifferences(records.projects, other.projects, ids.projects),
      requirements: listDifferences(records.requirements, other.requirements, ids.requirements),
      shoppingChecks: listDifferences(
        records.shoppingChecks,
        other.shoppingChecks,
        ids.shoppingChecks,
      ),
    };
  }

  private writeThread({ id, key }: Thread, value: Thread | undefined): void {
    const { current } = this;
    this.writtenIds.threads.add(id);
    this.writtenKeys.add(key);
    current.threads = this.writeEntry(current.threads, id, value);
    current.threadsByKey = this.writeEntry(current.threadsByKey, key, value);
  }

  private writeProject(id: string, value: Project | undefined): void {
    this.writtenIds.projects.add(id);
    this.current.projects = this.writeEntry(this.current.projects, id, value);
  }

  private writeRequirement(
    { id, key, projectId }: Requirement,
    value: Requirement | undefined,
  ): void {
    const { current } = this;
    const writeIndex = (index: RequirementIndex, groupKey: string): RequirementIndex => {
      const group = this.writeEntry(index.get(groupKey), id, value);
      return this.writeEntry(index, groupKey, group.size > 0 ? group : undefined);
    };
    this.writtenIds.requirements.add(id);
    this.writtenKeys.add(key);
    current.requirements = this.writeEntry(current.requirements, id, value);
    current.requirementsByKey = writeIndex(current.requirementsByKey, key);
    current.requirementsByProject = writeIndex(current.requirementsByProject, projectId);
  }

  private writeShoppingCheck(key: string, value: ShoppingCheck | undefined): void {
    this.writtenIds.shoppingChecks.add(key);
    this.current.shoppingChecks = this.writeEntry(this.current.shoppingChecks, key, value);
  }

  /** Sets `key`, or deletes it if `value` is undefined. Copies `map` on its first write. */
  private writeEntry<Value>(
    map: ReadonlyMap<string, Value> | undefined,
    key: string,
    value: Value | undefined,
  ): ReadonlyMap<string, Value> {
    const copy = map && this.copiedMaps.has(map) ? (map as Map<string, Value>) : new Map(map);
    if (copy !== map) this.copiedMaps.add(copy);
    if (value === undefined) copy.delete(key);
    else copy.set(key, value);
    return copy;
  }
}

export function applyChanges(records: Records, { removed, added }: ChangeSet): Records {
  const draft = new Draft(records);
  draft.deleteAll(removed);
  draft.putAll(added);
  return draft.records;
}

export function reverseChanges({ removed, added }: ChangeSet): ChangeSet {
  return { removed: added, added: removed };
}

export function isEmptyChangeSet({ removed, added }: ChangeSet): boolean {
  return [removed, added].every(
    ({ threads, projects, requirements, shoppingChecks }) =>
      threads.length + projects.length + requirements.length + shoppingChecks.length === 0,
  );
}
