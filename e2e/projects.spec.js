const { expect, test } = require('@playwright/test');

const {
  fillFields,
  getButton,
  getField,
  getSheet,
  openTab,
  pressButton,
} = require('./support/actions');
const { openAppWithRecords, openProject, submitQuantity } = require('./support/flows');
const {
  expectRequirementCounts,
  expectStockCounts,
  expectThreadLabels,
  getCheckbox,
  getHeading,
  getRow,
  getText,
} = require('./support/locators');
const { RED, createGrayThreads, createSamplerRecords } = require('./support/records');

test.describe('a project that is partly stitched', () => {
  async function expectStockAfterLeaving(page, counts) {
    await pressButton(page, 'Back');
    await openTab(page, 'Stock');
    await expectStockCounts(page, 'Acme 310', counts);
  }

  async function editNeededSkeins(page, skeins) {
    await getRow(page, 'Acme 310').click();
    await fillFields(page, { 'Needed skeins': skeins });
    await pressButton(page, 'Save');
  }

  test.beforeEach(async ({ page }) => {
    await openAppWithRecords(
      page,
      createSamplerRecords({
        ownedSkeins: 5,
        neededSkeins: 4,
        reservedSkeins: 2,
        consumedSkeins: 1,
      }),
    );
    await openProject(page, 'Sampler');
  });

  test('Release opens on the whole reservation and frees it', async ({ page }) => {
    await pressButton(page, 'Release');
    await expect(getField(page, 'Skeins')).toHaveValue('2');
    await pressButton(getSheet(page), 'Release');
    await expectStockAfterLeaving(page, { owned: 5, reserved: 0, available: 5 });
  });

  test('consuming more than is reserved is refused', async ({ page }) => {
    await submitQuantity(page, 'Acme 310', 'Mark consumed', 2.25);
    await expect(getSheet(page).getByRole('alert')).toHaveText('Only 2 skeins reserved.');
  });

  test('consuming can be undone', async ({ page }) => {
    await submitQuantity(page, 'Acme 310', 'Mark consumed', '1,5');
    await expectRequirementCounts(page, 'Acme 310', { needed: 4, reserved: 0.5, consumed: 2.5 });
    await pressButton(page, 'Undo');
    await expectStockAfterLeaving(page, { owned: 5, reserved: 2, available: 3 });
  });

  test('the need cannot fall below what is consumed', async ({ page }) => {
    await editNeededSkeins(page, 0.75);
    await expect(page.getByRole('alert')).toContainText('You have already used 1 skein');
  });

  test('lowering the need releases the excess reservation', async ({ page }) => {
    await editNeededSkeins(page, 1.5);
    await expectRequirementCounts(page, 'Acme 310', { needed: 1.5, reserved: 0.5, consumed: 1 });
  });

  test('picking a thread that is already listed raises its row', async ({ page }) => {
    await pressButton(page, 'Add requirement');
    await pressButton(page, 'Choose from stock');
    await getRow(getSheet(page), 'Acme 310').click();
    await pressButton(page, 'Save');
    await expectRequirementCounts(page, 'Acme 310', { needed: 5, reserved: 2, consumed: 1 });
  });

  test('a requirement is estimated from its stitches', async ({ page }) => {
    await pressButton(page, 'Add requirement');
    await fillFields(page, { Code: '321' });
    await pressButton(page, 'Estimate from stitches');
    await fillFields(page, { 'Full cross stitches': 4000 });
    await pressButton(page, 'Use this estimate');
    await pressButton(page, 'Save');
    await expectRequirementCounts(page, 'DMC 321', { needed: 2.75, reserved: 0, consumed: 0 });
  });

  test('removing a requirement releases its reservation', async ({ page }) => {
    await getRow(page, 'Acme 310').click();
    await pressButton(page, 'Remove requirement');
    await expect(getHeading(page, 'No requirements yet')).toBeVisible();
    await expectStockAfterLeaving(page, { owned: 5, reserved: 0, available: 5 });
  });

  test('finishing without consuming releases the reservation, and reopening reserves nothing', async ({
    page,
  }) => {
    await pressButton(page, 'Finish project');
    await pressButton(page, 'Finish without consuming');
    await expect(getButton(page, 'Reopen project')).toBeVisible();
    await expect(getButton(page, 'Reserve')).toHaveCount(0);
    await pressButton(page, 'Reopen project');
    await expect(getButton(page, 'Reserve')).toBeVisible();
    await expectRequirementCounts(page, 'Acme 310', { needed: 4, reserved: 0, consumed: 1 });
  });

  test('deleting the project releases its reservations', async ({ page }) => {
    await pressButton(page, 'Delete project');
    await pressButton(getSheet(page), 'Delete');
    await expect(getHeading(page, 'No projects yet')).toBeVisible();
    await openTab(page, 'Stock');
    await expectStockCounts(page, 'Acme 310', { owned: 5, reserved: 0, available: 5 });
  });

  test('leaving the project editor with unsaved changes asks first', async ({ page }) => {
    await pressButton(page, 'Edit project');
    await fillFields(page, { Name: 'Renamed' });
    await pressButton(page, 'Back');
    await pressButton(page, 'Discard');
    await expect(getHeading(page, 'Sampler')).toBeVisible();
  });
});

test('a planned project shows whether it could start today', async ({ page }) => {
  await openAppWithRecords(page, {
    threads: [{ ...RED, ownedSkeins: 1 }],
    projects: [
      { name: 'Fox', status: 'planned', requirements: [{ ...RED, neededSkeins: 1 }] },
      { name: 'Owl', status: 'planned', requirements: [{ ...RED, neededSkeins: 2 }] },
    ],
  });
  await openTab(page, 'Projects');
  await expect(getRow(page, 'Fox')).toContainText('Could start today');
  await expect(getRow(page, 'Owl')).toContainText('Needs thread to start');
});

test('the requirements of a long project are searched and filtered to the short ones', async ({
  page,
}) => {
  const threads = createGrayThreads(30);
  const requirements = threads.map(({ brand, code, hex }) => ({
    brand,
    code,
    hex,
    neededSkeins: 1,
  }));
  const requirementRows = page.getByRole('group', { name: /^Gray/ });
  await openAppWithRecords(page, {
    threads: threads.slice(0, 28),
    projects: [{ name: 'Fog', requirements }],
  });
  await openProject(page, 'Fog');
  await expect(getText(page, '28 of 30 colors ready')).toBeVisible();
  await getCheckbox(page, 'Short only').click();
  await expectThreadLabels(requirementRows, ['Gray 29', 'Gray 30']);
  await fillFields(page, { Search: '30' });
  await expectThreadLabels(requirementRows, ['Gray 30']);
});
