const { expect } = require('@playwright/test');

const { chooseFile, getSheet, openTab, pressButton } = require('../../support/actions');

const TIMESTAMP = '2026-03-14T09:30:00.000Z';

/** Returns a backup as a file chooser payload. Adds the timestamps to each record. */
function createBackupFile({ threads, projects, requirements }) {
  const addTimestamps = (record) => ({ createdAt: TIMESTAMP, updatedAt: TIMESTAMP, ...record });
  const backup = {
    formatVersion: 1,
    exportedAt: TIMESTAMP,
    threads: threads.map(addTimestamps),
    projects: projects.map(addTimestamps),
    requirements: requirements.map(addTimestamps),
    shoppingChecks: [],
  };
  return {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify(backup)),
  };
}

/** `thread` has no `id` if it is not owned. */
function createRequirement(project, { id, brand, code, hex }, quantities) {
  return {
    id: `${project.id}-${code}`,
    projectId: project.id,
    threadId: id ?? null,
    brand,
    code,
    hex,
    neededSkeins: 1,
    reservedSkeins: 0,
    consumedSkeins: 0,
    ...quantities,
  };
}

/** Opens the sheet that offers Merge and Replace for `file`. */
async function chooseBackup(page, file) {
  await openTab(page, 'Settings');
  await chooseFile(page, 'Import JSON', file);
  await expect(getSheet(page)).toBeVisible();
}

async function restoreBackup(page, file) {
  await chooseBackup(page, file);
  await pressButton(page, 'Replace');
  await page.getByRole('status').getByText('Restored').waitFor();
}

module.exports = { chooseBackup, createBackupFile, createRequirement, restoreBackup };
