const { expect, test } = require('@playwright/test');

const {
  fillFields,
  getButton,
  getField,
  getSheet,
  openApp,
  pressButton,
} = require('./support/actions');
const { openAppWithRecords, openProject, submitEditor } = require('./support/flows');
const {
  expectRequirementCounts,
  expectStockCounts,
  expectThreadLabels,
  getGroup,
  getHeading,
  getRow,
  getStockRows,
  getText,
} = require('./support/locators');
const { createSamplerRecords } = require('./support/records');

test.describe('a new thread', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await pressButton(page, 'Add thread');
  });

  test('a DMC thread is added by typing only its code', async ({ page }) => {
    await expect(getField(page, 'Code')).toBeFocused();
    await page.keyboard.type('3865');
    await pressButton(page, 'Save');
    await getRow(page, 'DMC 3865, Winter White, owned 1').click();
    await expect(getText(page, '#F9F7F1')).toBeVisible();
  });

  test('the reference color never overwrites typed values', async ({ page }) => {
    await fillFields(page, { Name: 'Soot', 'Hex color': '#111111', Code: '310' });
    await expect(getField(page, 'Name')).toHaveValue('Soot');
    await expect(getField(page, 'Hex color')).toHaveValue('#111111');
  });

  test('each invalid field gets a message and keeps its text until it is corrected', async ({
    page,
  }) => {
    await fillFields(page, { 'Hex color': 'navy', 'Owned skeins': '1.3' });
    await pressButton(page, 'Save');
    await expect(page.getByRole('alert')).toContainText([
      'Enter a code.',
      '“navy” is not a color',
      '“1.3” is not in quarter skeins',
    ]);
    await expect(getField(page, 'Owned skeins')).toHaveValue('1.3');

    await fillFields(page, { Code: '797', 'Hex color': '14d', 'Owned skeins': '1½' });
    await pressButton(page, 'Save');
    await expectStockCounts(page, 'DMC 797', { owned: 1.5, reserved: 0, available: 1.5 });
  });

  test('Save and add another keeps the brand and clears the rest', async ({ page }) => {
    await fillFields(page, { Brand: 'Acme', Code: '1', 'Hex color': '#101820' });
    await pressButton(page, 'Save and add another');
    await expect(getField(page, 'Hex color')).toHaveValue('');
    await expect(getField(page, 'Code')).toBeFocused();
    await fillFields(page, { Code: '2', 'Hex color': '#5B7F3A' });
    await pressButton(page, 'Save');
    await expectThreadLabels(getStockRows(page), ['Acme 1', 'Acme 2']);
  });

  test('leaving with unsaved changes asks first', async ({ page }) => {
    await fillFields(page, { Code: '310' });
    await pressButton(page, 'Back');
    await pressButton(page, 'Keep editing');
    await expect(getField(page, 'Code')).toHaveValue('310');
    await pressButton(page, 'Back');
    await pressButton(page, 'Discard');
    await expect(getHeading(page, 'No threads yet')).toBeVisible();
  });
});

test.describe('a reserved thread', () => {
  test.beforeEach(async ({ page }) => {
    await openAppWithRecords(
      page,
      createSamplerRecords({ ownedSkeins: 3, neededSkeins: 2, reservedSkeins: 2 }),
    );
    await getRow(page, 'Acme 310').click();
  });

  test('the stepper on the detail adds a quarter skein, with Undo', async ({ page }) => {
    await pressButton(page, 'Increase skeins owned');
    await expect(getGroup(page, 'Available 1.25')).toBeVisible();
    await pressButton(page, 'Undo');
    await expect(getGroup(page, 'Owned 3')).toBeVisible();
  });

  test('the brand is completed from the brands in stock', async ({ page }) => {
    await pressButton(page, 'Edit thread');
    await fillFields(page, { Brand: 'ac' });
    await pressButton(page, 'Acme');
    await expect(getField(page, 'Brand')).toHaveValue('Acme');
  });

  test('deleting is blocked', async ({ page }) => {
    await pressButton(page, 'Edit thread');
    await pressButton(page, 'Delete thread');
    await expect(getSheet(page)).toContainText(/Release reservations first.*Sampler/);
    await expect(getButton(getSheet(page), 'Delete')).toHaveCount(0);
  });

  test('owning fewer skeins than are reserved offers to release the excess', async ({ page }) => {
    await submitEditor(page, 'Edit thread', { 'Owned skeins': 0.5 });
    await expect(getSheet(page)).toContainText('Sampler');
    await pressButton(page, 'Release 1.5 and save');
    await expectStockCounts(page, 'Acme 310', { owned: 0.5, reserved: 0.5, available: 0 });
  });

  test('after a rename, projects can keep the old code and lose the reservation', async ({
    page,
  }) => {
    await submitEditor(page, 'Edit thread', { Code: '311' });
    await expect(getSheet(page)).toContainText('Sampler');
    await pressButton(page, 'Keep the old code');
    await openProject(page, 'Sampler');
    await expectRequirementCounts(page, 'Acme 310', { needed: 2, reserved: 0, consumed: 0 });
  });

  test('after a rename, projects can follow the thread and keep the reservation', async ({
    page,
  }) => {
    await submitEditor(page, 'Edit thread', { Code: '311' });
    await pressButton(page, 'Follow the thread');
    await openProject(page, 'Sampler');
    await expectRequirementCounts(page, 'Acme 311', { needed: 2, reserved: 2, consumed: 0 });
  });
});

test('deleting an unreserved thread names its projects, which keep their counts', async ({
  page,
}) => {
  await openAppWithRecords(
    page,
    createSamplerRecords({ ownedSkeins: 3, neededSkeins: 2, consumedSkeins: 0.5 }),
  );
  await getRow(page, 'Acme 310').click();
  await pressButton(page, 'Edit thread');
  await pressButton(page, 'Delete thread');
  await expect(getSheet(page)).toContainText('Sampler');
  await pressButton(getSheet(page), 'Delete');
  await expect(getHeading(page, 'No threads yet')).toBeVisible();
  await openProject(page, 'Sampler');
  await expectRequirementCounts(page, 'Acme 310', { needed: 2, reserved: 0, consumed: 0.5 });
  await expect(getGroup(page, 'Acme 310')).toContainText('Short 1.5');
});
