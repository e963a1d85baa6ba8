import type { Records } from '../../domain/records';
import { BACKUP_FORMAT_VERSION } from './formatVersion';

/**
 * Serializes `records` in the format that docs/formats.md describes. Every field is named here, so
 * that a derived field such as `key` stays out of the file.
 */
export function writeBackup(records: Records, exportedAt: string): string {
  return JSON.stringify({
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt,
    threads: Array.from(records.threads.values(), (thread) => ({
      id: thread.id,
      brand: thread.brand,
      code: thread.code,
      name: thread.name,
      hex: thread.hex,
      labL: thread.labL,
      labA: thread.labA,
      labB: thread.labB,
      ownedSkeins: thread.ownedSkeins,
      dyeLot: thread.dyeLot,
      notes: thread.notes,
      createdAt: thread.createdAt,
      updatedAt: thread.updatedAt,
    })),
    projects: Array.from(records.projects.values(), (project) => ({
      id: project.id,
      name: project.name,
      status: project.status,
      notes: project.notes,
      createdAt: project.createdAt,
      updatedAt: project.updatedAt,
    })),
    requirements: Array.from(records.requirements.values(), (requirement) => ({
      id: requirement.id,
      projectId: requirement.projectId,
      threadId: requirement.threadId,
      brand: requirement.brand,
      code: requirement.code,
      hex: requirement.hex,
      neededSkeins: requirement.neededSkeins,
      reservedSkeins: requirement.reservedSkeins,
      consumedSkeins: requirement.consumedSkeins,
      updatedAt: requirement.updatedAt,
    })),
    shoppingChecks: Array.from(records.shoppingChecks.values(), (check) => ({
      key: check.key,
      checked: check.checked,
      updatedAt: check.updatedAt,
    })),
  });
}
