import { indexBy } from '../../domain/collections';
import { createStoredColor } from '../../domain/color/lab';
import { formatSkeins } from '../../domain/quantity';
import type {
  Project,
  RecordLists,
  Requirement,
  ShoppingCheck,
  Thread,
} from '../../domain/records';
import { getRemainingSkeins } from '../../domain/stock/counts';
import { formatNumber } from '../../domain/textFormat';
import { createIdentity, formatThreadLabel, normalizeText } from '../../domain/threadKey';
import {
  createFieldError,
  parseValue,
  projectSchema,
  requirementSchema,
  shoppingCheckSchema,
  threadSchema,
} from './backupSchema';

/** Returns a function that throws an `InputError` when it receives a `value` a second time. */
function createUniquenessCheck(
  listName: keyof RecordLists,
  fieldName: string,
  fieldLabel: string = fieldName,
): (value: string, index: number) => void {
  const indexesByValue = new Map<string, number>();
  return (value, index) => {
    const firstIndex = indexesByValue.get(value);
    if (firstIndex !== undefined) {
      throw createFieldError(
        [listName, index, fieldName],
        `repeats the ${fieldLabel} of ${listName}[${firstIndex}]`,
      );
    }
    indexesByValue.set(value, index);
  };
}

export function readThreads(items: readonly unknown[]): Thread[] {
  const assertUniqueId = createUniquenessCheck('threads', 'id');
  const assertUniqueKey = createUniquenessCheck('threads', 'code', 'brand and code');
  return items.map((item, index) => {
    const fields = parseValue(threadSchema, item, ['threads', index]);
    const { key, brand, code } = createIdentity(fields.brand, fields.code);
    assertUniqueId(fields.id, index);
    assertUniqueKey(key, index);
    const { hex, labL, labA, labB } = createStoredColor(fields.hex);
    return {
      id: fields.id,
      key,
      brand,
      code,
      name: fields.name,
      hex,
      labL,
      labA,
      labB,
      ownedSkeins: fields.ownedSkeins,
      dyeLot: fields.dyeLot,
      notes: fields.notes,
      createdAt: fields.createdAt,
      updatedAt: fields.updatedAt,
    };
  });
}

export function readProjects(items: readonly unknown[]): Project[] {
  const assertUniqueId = createUniquenessCheck('projects', 'id');
  return items.map((item, index) => {
    const project = parseValue(projectSchema, item, ['projects', index]);
    assertUniqueId(project.id, index);
    return project;
  });
}

/**
 * Returns why the reservation of `requirement` is invalid, or null. `totalReservedSkeins` includes
 * the reservations of the earlier requirements with the same key.
 */
function findReservationProblem(
  requirement: Requirement,
  project: Project,
  thread: Thread | undefined,
  totalReservedSkeins: number,
): string | null {
  if (requirement.reservedSkeins === 0) return null;
  const remainingSkeins = getRemainingSkeins(requirement);
  if (requirement.reservedSkeins > remainingSkeins) {
    return `expected at most the ${formatSkeins(remainingSkeins)} still needed`;
  }
  if (project.status === 'finished') return 'expected 0, because the project is finished';
  const label = formatThreadLabel(requirement);
  if (!thread) return `expected 0, because ${label} is not in stock`;
  if (totalReservedSkeins > thread.ownedSkeins) {
    return `projects reserve ${formatSkeins(totalReservedSkeins)} of ${label}, more than the ${formatNumber(thread.ownedSkeins)} owned`;
  }
  return null;
}

export function readRequirements(
  items: readonly unknown[],
  threads: readonly Thread[],
  projects: readonly Project[],
): Requirement[] {
  const assertUniqueId = createUniquenessCheck('requirements', 'id');
  const threadIds = new Set(threads.map((thread) => thread.id));
  const threadsByKey = indexBy(threads, (thread) => thread.key);
  const projectsById = indexBy(projects, (project) => project.id);
  const reservedSkeinsByKey = new Map<string, number>();

  return items.map((item, index) => {
    const path = ['requirements', index];
    const fields = parseValue(requirementSchema, item, path);
    assertUniqueId(fields.id, index);
    const project = projectsById.get(fields.projectId);
    if (!project) {
      throw createFieldError([...path, 'projectId'], 'expected the id of a project in this backup');
    }
    if (fields.threadId !== null && !threadIds.has(fields.threadId)) {
      throw createFieldError([...path, 'threadId'], 'expected the id of a thread in this backup');
    }
    if (fields.consumedSkeins > fields.neededSkeins) {
      throw createFieldError(
        [...path, 'consumedSkeins'],
        `expected at most the ${formatSkeins(fields.neededSkeins)} needed`,
      );
    }

    const { key, brand, code } = createIdentity(fields.brand, fields.code);
    const thread = threadsByKey.get(key);
    const requirement: Requirement = {
      id: fields.id,
      projectId: project.id,
      threadId: thread?.id ?? null,
      key,
      brand,
      code,
      hex: thread?.hex ?? fields.hex,
      neededSkeins: fields.neededSkeins,
      reservedSkeins: fields.reservedSkeins,
      consumedSkeins: fields.consumedSkeins,
      updatedAt: fields.updatedAt,
    };
    const totalReservedSkeins = (reservedSkeinsByKey.get(key) ?? 0) + fields.reservedSkeins;
    const problem = findReservationProblem(requirement, project, thread, totalReservedSkeins);
    if (problem !== null) throw createFieldError([...path, 'reservedSkeins'], problem);
    reservedSkeinsByKey.set(key, totalReservedSkeins);
    return requirement;
  });
}

export function readShoppingChecks(
  items: readonly unknown[],
  requirements: readonly Requirement[],
): ShoppingCheck[] {
  const assertUniqueKey = createUniquenessCheck('shoppingChecks', 'key');
  const requirementKeys = new Set(requirements.map((requirement) => requirement.key));
  return items.map((item, index) => {
    const check = parseValue(shoppingCheckSchema, item, ['shoppingChecks', index]);
    // A key that already matches is kept: `normalizeText` is not idempotent for a letter such as
    // "J" with U+030C, which has a composed form only in lowercase.
    const key = requirementKeys.has(check.key) ? check.key : normalizeText(check.key);
    assertUniqueKey(key, index);
    return { ...check, key };
  });
}
