const { cp, readFile } = require('node:fs/promises');
const { isDeepStrictEqual } = require('node:util');

const { expect, test } = require('@playwright/test');

const { createRandomSource } = require('../../dev/random');
const { openTab, pressButton } = require('../support/actions');
const {
  chooseBackup,
  createBackupFile,
  createRequirement,
  restoreBackup,
} = require('./support/backups');
const { launchKillableBrowser } = require('./support/killableBrowser');

const RANDOM_KILL_COUNT = 20;
const SEED = 7;
const THREAD_COUNT = 5000;
const PROJECT_COUNT = 50;

function createLargeBackup(brand) {
  const threads = Array.from({ length: THREAD_COUNT }, (_, index) => ({
    id: `${brand}-thread-${index}`,
    brand,
    code: String(index),
    hex: `#${(index * 3001).toString(16).padStart(6, '0')}`,
    ownedSkeins: 2,
  }));
  const projects = Array.from({ length: PROJECT_COUNT }, (_, index) => ({
    id: `${brand}-project-${index}`,
    name: `${brand} project ${index}`,
    status: 'active',
  }));
  const requirements = threads.map((thread, index) =>
    createRequirement(projects[index % PROJECT_COUNT], thread, { reservedSkeins: 1 }),
  );
  return createBackupFile({ threads, projects, requirements });
}

/** Exports a backup, and returns all of its records by id. */
async function exportRecords(page) {
  await openTab(page, 'Settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export JSON'),
  ]);
  const { threads, projects, requirements } = JSON.parse(await readFile(await download.path()));
  return new Map([...threads, ...projects, ...requirements].map((record) => [record.id, record]));
}

/** Queues a write and waits for it. Writes are sequential, so those from launch have then ended. */
async function waitForQueuedWrites(page) {
  await openTab(page, 'Settings');
  const paletteOption = page.getByRole('radio', { name: 'Fern' });
  await paletteOption.click();
  await expect(paletteOption).toBeChecked();
}

test('a browser killed during Replace reopens with all old or all new records', async ({
  baseURL,
  launchOptions,
  viewport,
}, testInfo) => {
  test.setTimeout(900_000);
  const options = { ...launchOptions, baseURL, viewport };
  const profileDirectory = testInfo.outputPath('profile');
  const referenceDirectory = testInfo.outputPath('reference-profile');
  const newBackup = createLargeBackup('New');

  let browser = await launchKillableBrowser(profileDirectory, options);
  await restoreBackup(browser.page, createLargeBackup('Old'));
  const oldRecords = await exportRecords(browser.page);
  await browser.close();

  // An uninterrupted Replace, in a copy of the profile, counts the transaction's file writes.
  await cp(profileDirectory, referenceDirectory, { recursive: true });
  browser = await launchKillableBrowser(referenceDirectory, options);
  await waitForQueuedWrites(browser.page);
  const writeCount = await browser.countWrites(() => restoreBackup(browser.page, newBackup));
  const newRecords = await exportRecords(browser.page);
  await browser.close();

  function classifyRecords(records) {
    if (isDeepStrictEqual(records, oldRecords)) return 'old';
    return isDeepStrictEqual(records, newRecords) ? 'new' : 'mixed';
  }

  // The last write commits the transaction, so every earlier one lies inside it.
  const random = createRandomSource(SEED);
  const writeNumbers = Array.from(
    { length: RANDOM_KILL_COUNT },
    () => 1 + random.nextInteger(writeCount - 1),
  );

  browser = await launchKillableBrowser(profileDirectory, options);
  for (const writeNumber of writeNumbers) {
    await chooseBackup(browser.page, newBackup);
    await browser.killAfterWrite(writeNumber, () => pressButton(browser.page, 'Replace'));

    browser = await launchKillableBrowser(profileDirectory, options);
    const outcome = classifyRecords(await exportRecords(browser.page));
    expect(outcome, `killed after write ${writeNumber} of ${writeCount}`).toBe('old');
  }

  await restoreBackup(browser.page, newBackup);
  await browser.killProcesses();
  browser = await launchKillableBrowser(profileDirectory, options);
  expect(classifyRecords(await exportRecords(browser.page)), 'killed after the commit').toBe('new');
  await browser.close();
});
