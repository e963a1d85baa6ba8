const { expect, test } = require('@playwright/test');

const { chooseFile, getButton, getSheet, openTab, pressButton } = require('./support/actions');
const { createBackupFile, createTextFile, writeOversizedFile } = require('./support/files');
const { openAppWithRecords } = require('./support/flows');
const {
  expectStockCounts,
  expectThreadLabels,
  getStockRows,
  getText,
} = require('./support/locators');
const { BLACK, BLUE, RED, createBackup, createGrayThreads } = require('./support/records');

const VALID_BACKUP = createBackup({ threads: [{ ...RED, ownedSkeins: 1 }] });
const INVALID_HEX_BACKUP = createBackup({
  threads: [
    { ...RED, ownedSkeins: 1 },
    { ...BLUE, hex: 'navy', ownedSkeins: 1 },
  ],
});

const INVALID_FILES = [
  {
    description: 'a backup with an invalid field',
    text: JSON.stringify(INVALID_HEX_BACKUP),
    expectedMessage: 'threads[1].hex: expected a color like #AA3355',
  },
  {
    description: 'a truncated backup',
    text: JSON.stringify(VALID_BACKUP).slice(0, 150),
    expectedMessage: 'cut short',
  },
  {
    description: 'the JSON of another app',
    text: '{"recipes":[]}',
    expectedMessage: 'not a Skeinery backup',
  },
  {
    description: 'a backup in a newer format',
    text: JSON.stringify({ ...VALID_BACKUP, formatVersion: 2 }),
    expectedMessage: 'newer version',
  },
];

async function expectUnchangedStock(page) {
  await openTab(page, 'Stock');
  await expect(getStockRows(page)).toHaveAccessibleName(
    'Acme 310, owned 2, reserved 0, available 2',
  );
}

test.beforeEach(async ({ page }) => {
  await openAppWithRecords(page, { threads: [{ ...BLACK, ownedSkeins: 2 }] });
  await openTab(page, 'Settings');
});

for (const { description, text, expectedMessage } of INVALID_FILES) {
  test(`${description} is refused with its cause`, async ({ page }) => {
    await chooseFile(page, 'Import JSON', createTextFile('backup.json', text));
    await expect(page.getByRole('alert')).toContainText(expectedMessage);
    await expectUnchangedStock(page);
  });
}

test('a file over 64 MB is refused', async ({ page }, testInfo) => {
  const filePath = testInfo.outputPath('oversized.json');
  await writeOversizedFile(filePath);
  await chooseFile(page, 'Import JSON', filePath);
  await expect(page.getByRole('alert')).toContainText('over 64 MB');
});

test('a backup above the Free limit is refused with the counts', async ({ page }) => {
  await chooseFile(page, 'Import JSON', createBackupFile({ threads: createGrayThreads(51) }));
  await pressButton(page, 'Replace');
  await expect(getText(page, 'That would make 51 threads, and Free holds 50')).toBeVisible();
  await expect(getButton(page, 'Restore purchases')).toBeVisible();
  await pressButton(page, 'Close');
  await expectUnchangedStock(page);
});

test('Merge says what it will do, then adds threads and keeps the larger count', async ({
  page,
}) => {
  const threads = [
    { ...BLACK, brand: 'ACME', ownedSkeins: 5 },
    { ...RED, ownedSkeins: 1 },
  ];
  await chooseFile(page, 'Import JSON', createBackupFile({ threads }));
  await expect(getSheet(page)).toContainText(/Adds 1 thread.*Raises the count of 1 thread/);
  await pressButton(page, 'Merge');
  await openTab(page, 'Stock');
  await expectThreadLabels(getStockRows(page), ['Acme 310', 'Acme 321']);
  await expectStockCounts(page, 'Acme 310', { owned: 5, reserved: 0, available: 5 });
});

test('Replace says what it will remove, and can be undone', async ({ page }) => {
  await chooseFile(page, 'Import JSON', createBackupFile({ threads: createGrayThreads(2) }));
  await expect(getSheet(page)).toContainText('Removes the 1 thread');
  await pressButton(page, 'Replace');
  await expect(getText(page, '2 of 50 threads')).toBeVisible();
  await pressButton(page, 'Undo');
  await expect(getText(page, '1 of 50 threads')).toBeVisible();
  await expectUnchangedStock(page);
});
