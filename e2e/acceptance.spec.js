const { expect, test } = require('@playwright/test');

const {
  chooseFile,
  fillFields,
  getSheet,
  openApp,
  openTab,
  pressButton,
} = require('./support/actions');
const { createTextFile, downloadFile } = require('./support/files');
const {
  importRecords,
  openAppOnPro,
  openAppWithRecords,
  openProject,
  submitEditor,
  submitQuantity,
} = require('./support/flows');
const {
  expectRequirementCounts,
  expectStockCounts,
  expectThreadLabels,
  getGroup,
  getHeading,
  getPaywall,
  getRow,
  getStockRows,
  getText,
} = require('./support/locators');
const { BLACK, BLUE, RED, createGrayThreads, createSamplerRecords } = require('./support/records');

// Check 8 compares Lab values that no hex can express, so it is a unit test.

test('acceptance check 1: add a thread', async ({ page }) => {
  await openApp(page);
  await expect(getHeading(page, 'No threads yet')).toBeVisible();
  await submitEditor(page, 'Add thread', {
    Brand: 'Acme',
    Code: '310',
    'Hex color': '#000000',
    'Owned skeins': 2,
  });
  await expectThreadLabels(getStockRows(page), ['Acme 310']);
  await expectStockCounts(page, 'Acme 310', { owned: 2, reserved: 0, available: 2 });
});

test('acceptance check 2: a duplicate code is refused, with an offer to open the thread', async ({
  page,
}) => {
  await openAppWithRecords(page, { threads: [{ ...BLACK, ownedSkeins: 2 }] });
  await submitEditor(page, 'Add thread', { Brand: 'acme', Code: '310 ', 'Hex color': '#111111' });
  await expect(page.getByRole('alert')).toHaveText('Already in stock');
  await pressButton(page, 'Open existing thread');
  await expect(getGroup(page, 'Owned 2')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getHeading(page, 'New thread')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await expectThreadLabels(getStockRows(page), ['Acme 310']);
});

test('acceptance check 3: the Free thread limit opens the Paywall', async ({ page }) => {
  await openAppWithRecords(page, { threads: createGrayThreads(50) });
  await pressButton(page, 'Add thread');
  await expect(getPaywall(page)).toBeVisible();
  await pressButton(page, 'Close');
  await expect(getText(page, '50 of 50 threads')).toBeVisible();
});

test('acceptance check 4: the Free project limit opens the Paywall', async ({ page }) => {
  await openAppWithRecords(page, {
    projects: [
      { name: 'Fox' },
      { name: 'Owl', status: 'planned' },
      { name: 'Wren', status: 'finished' },
    ],
  });
  await openTab(page, 'Projects');
  await pressButton(page, 'Add project');
  await expect(getPaywall(page)).toBeVisible();
  await pressButton(page, 'Close');
  await expect(getText(page, '3 of 3 projects')).toBeVisible();
});

test('acceptance check 5: reserving beyond stock is refused', async ({ page }) => {
  await openAppWithRecords(page, createSamplerRecords({ ownedSkeins: 2, neededSkeins: 3 }));
  await openProject(page, 'Sampler');
  await submitQuantity(page, 'Acme 310', 'Reserve', 3);
  await expect(getSheet(page).getByRole('alert')).toHaveText('Only 2 skeins available.');

  await fillFields(getSheet(page), { Skeins: 2 });
  await pressButton(getSheet(page), 'Reserve');
  await pressButton(page, 'Back');
  await openTab(page, 'Stock');
  await expectStockCounts(page, 'Acme 310', { owned: 2, reserved: 2, available: 0 });
});

test('acceptance check 6: consumption lowers owned and reserved', async ({ page }) => {
  await openAppWithRecords(
    page,
    createSamplerRecords({ ownedSkeins: 2, neededSkeins: 2, reservedSkeins: 2 }),
  );
  await openProject(page, 'Sampler');
  await submitQuantity(page, 'Acme 310', 'Mark consumed', 1);
  await expectRequirementCounts(page, 'Acme 310', { needed: 2, reserved: 1, consumed: 1 });
  await pressButton(page, 'Back');
  await openTab(page, 'Stock');
  await expectStockCounts(page, 'Acme 310', { owned: 1, reserved: 1, available: 0 });
});

test('acceptance check 7: the shortfall of active projects is merged', async ({ page }) => {
  const requirements = [{ ...RED, neededSkeins: 2 }];
  await openAppWithRecords(page, {
    threads: [{ ...RED, ownedSkeins: 1 }],
    projects: [
      { name: 'Fox', requirements },
      { name: 'Owl', requirements },
    ],
  });
  await openTab(page, 'Shopping');
  await expect(page.getByRole('checkbox')).toHaveAccessibleName(
    'Acme 321, 3 skeins, for Fox and Owl',
  );
});

test('acceptance check 9: photo sampling is locked on Free', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Match');
  await pressButton(page, 'Choose photo');
  await expect(getPaywall(page)).toBeVisible();
});

test('acceptance check 10: a JSON round trip restores every record', async ({ page }) => {
  const records = {
    threads: [
      { ...BLACK, ownedSkeins: 2, dyeLot: 'L-7' },
      { ...RED, ownedSkeins: 0.75, name: 'Crème "rouge"' },
      { ...BLUE, ownedSkeins: 0, notes: 'Top drawer\nLeft' },
    ],
    projects: [
      {
        name: 'Sampler',
        requirements: [{ ...BLACK, neededSkeins: 3, reservedSkeins: 1.5, consumedSkeins: 1 }],
      },
    ],
  };
  await openAppWithRecords(page, records);
  await openTab(page, 'Settings');
  const { name, text } = await downloadFile(page, 'Export JSON');

  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Delete everything');
  await openTab(page, 'Stock');
  await expect(getHeading(page, 'No threads yet')).toBeVisible();

  await chooseFile(page, 'Import JSON', createTextFile(name, text));
  await pressButton(page, 'Replace');
  await expectStockCounts(page, 'Acme 310', { owned: 2, reserved: 1.5, available: 0.5 });
  await openTab(page, 'Settings');
  const restoredBackup = JSON.parse((await downloadFile(page, 'Export JSON')).text);
  expect(restoredBackup).toEqual({ ...JSON.parse(text), exportedAt: expect.any(String) });
  expect(restoredBackup.threads).toEqual(
    expect.arrayContaining(records.threads.map((thread) => expect.objectContaining(thread))),
  );
  expect(restoredBackup.requirements).toMatchObject(records.projects[0].requirements);
});

test('acceptance check 11: Pro works offline after a relaunch', async ({ page, context }) => {
  await openAppOnPro(page);
  await importRecords(page, { threads: [{ ...BLACK, ownedSkeins: 2 }] });
  // A browser needs the network to load the app, so only the store is offline during the launch.
  await openApp(page, { store: 'unreachable' });
  await context.setOffline(true);
  await openTab(page, 'Settings');
  await expect(getHeading(page, 'You are on Pro')).toBeVisible();
  const { text } = await downloadFile(page, 'Export CSV');
  expect(text).toContain('Acme,310,,#000000,2,0,2');
});

test('acceptance check 12: denied photo permission is explained, with a settings link', async ({
  page,
}) => {
  const dialogMessages = [];
  page.on('dialog', (dialog) => {
    dialogMessages.push(dialog.message());
    return dialog.dismiss();
  });
  await openAppOnPro(page, { photos: 'denied' });
  await openTab(page, 'Match');
  await pressButton(page, 'Choose photo');
  await expect(getHeading(page, 'Photo access is off')).toBeVisible();
  await pressButton(page, 'Open settings');
  await expect.poll(() => dialogMessages).toEqual([expect.stringContaining('system settings')]);

  await fillFields(page, { 'Target hex': '#000000' });
  await expect(getRow(page, 'DMC 310')).toBeVisible();
});
