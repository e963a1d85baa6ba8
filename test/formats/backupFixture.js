import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createRecords } from '../../src/domain/records';
import { readBackup } from '../../src/formats/backup/readBackup';

export const FIXTURE_TEXT = readFileSync(
  path.join(__dirname, '../fixtures/backup-v1.json'),
  'utf8',
);

/** Returns the bytes of the fixture after `editBackup` has modified its parsed JSON in place. */
export function encodeFixture(editBackup = () => {}) {
  const backup = JSON.parse(FIXTURE_TEXT);
  editBackup(backup);
  return Buffer.from(JSON.stringify(backup));
}

export function createFixtureRecords(editBackup) {
  return createRecords(readBackup(encodeFixture(editBackup)).lists);
}

/** Returns records with no projects and one thread per item of `threadOverrides`. */
export function createStockRecords(threadOverrides) {
  return createFixtureRecords((backup) => {
    const threads = threadOverrides.map((overrides, index) => ({
      ...backup.threads[0],
      id: `thread-${index}`,
      code: String(index),
      ...overrides,
    }));
    Object.assign(backup, { threads, projects: [], requirements: [], shoppingChecks: [] });
  });
}
