import { InputError } from '../../domain/parsing';
import type { RecordLists } from '../../domain/records';
import { envelopeSchema, parseValue } from './backupSchema';
import { BACKUP_FORMAT_VERSION } from './formatVersion';
import { BACKUP_ADVICE, parseJson } from './parseJson';
import { readProjects, readRequirements, readShoppingChecks, readThreads } from './readLists';

export interface Backup {
  readonly exportedAt: string;
  readonly lists: RecordLists;
}

function assertSupportedFormat(json: unknown): void {
  if (typeof json !== 'object' || json === null || !('formatVersion' in json)) {
    throw new InputError(
      `This file is not a Skeinery backup: it has no formatVersion. ${BACKUP_ADVICE}`,
    );
  }
  if (typeof json.formatVersion === 'number' && json.formatVersion > BACKUP_FORMAT_VERSION) {
    throw new InputError(
      `This backup is from a newer version of Skeinery (formatVersion ${json.formatVersion}). Update the app, then import it again.`,
    );
  }
}

/**
 * Reads a backup into lists that satisfy every record invariant and input limit. Throws an
 * `InputError` for the first problem, with its path where it has one.
 */
export function readBackup(bytes: Uint8Array): Backup {
  const json = parseJson(bytes);
  assertSupportedFormat(json);
  const envelope = parseValue(envelopeSchema, json, []);
  const threads = readThreads(envelope.threads);
  const projects = readProjects(envelope.projects);
  const requirements = readRequirements(envelope.requirements, threads, projects);
  const shoppingChecks = readShoppingChecks(envelope.shoppingChecks, requirements);
  return {
    exportedAt: envelope.exportedAt,
    lists: { threads, projects, requirements, shoppingChecks },
  };
}
