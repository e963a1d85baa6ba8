const { expect, test } = require('@playwright/test');

const { fillFields, openApp, openTab, pressButton } = require('./support/actions');
const { openProject, submitEditor, submitQuantity } = require('./support/flows');
const {
  expectStockCounts,
  expectThreadLabels,
  getGroup,
  getHeading,
  getNearestOwnedRows,
  getRow,
  getText,
} = require('./support/locators');

const OWNED_SKEINS_BY_CODE = { 310: 3, 321: 1, 797: 0.5 };
const NEEDED_SKEINS_BY_CODE = { 310: 2, 321: 1, 699: 1, 725: 0.5, 797: 1, 3865: 1.25 };
const FINAL_COUNTS_BY_LABEL = {
  'DMC 310': { owned: 1.5, reserved: 0.5, available: 1 },
  'DMC 321': { owned: 0, reserved: 0, available: 0 },
  'DMC 699': { owned: 1, reserved: 1, available: 0 },
  'DMC 725': { owned: 1, reserved: 0.5, available: 0.5 },
  'DMC 797': { owned: 1.5, reserved: 1, available: 0.5 },
  'DMC 3865': { owned: 2, reserved: 1.25, available: 0.75 },
};

test('a six-color project is reserved, bought, stitched and still right after a reload', async ({
  page,
}) => {
  test.slow();
  await openApp(page);

  await test.step('enter the stock and the project', async () => {
    for (const [code, skeins] of Object.entries(OWNED_SKEINS_BY_CODE)) {
      await submitEditor(page, 'Add thread', { Code: code, 'Owned skeins': skeins });
    }
    await openTab(page, 'Projects');
    await submitEditor(page, 'Add project', { Name: 'Harbor' });
    for (const [code, skeins] of Object.entries(NEEDED_SKEINS_BY_CODE)) {
      await submitEditor(page, 'Add requirement', { Code: code, 'Needed skeins': skeins });
    }
    await expect(getText(page, '2 of 6 colors ready')).toBeVisible();
  });

  await test.step('reserve', async () => {
    await pressButton(page, 'Reserve all available');
    await expect(getGroup(page, 'Reserved 3.5')).toBeVisible();
  });

  await test.step('shop and receive', async () => {
    const shortLabels = ['DMC 699', 'DMC 725', 'DMC 797', 'DMC 3865'];
    await pressButton(page, 'What to buy');
    await expectThreadLabels(page.getByRole('checkbox'), shortLabels);
    await expect(getText(page, '5 skeins in 4 colors')).toBeVisible();
    for (const label of shortLabels) await getRow(page, label, 'checkbox').click();
    await pressButton(page, 'Receive all checked');
    await expect(getHeading(page, 'Nothing to buy for active projects.')).toBeVisible();
  });

  await test.step('reserve the rest and consume', async () => {
    await openProject(page, 'Harbor');
    await pressButton(page, 'Reserve all available');
    await expect(getGroup(page, 'Reserved 6.75')).toBeVisible();
    await submitQuantity(page, 'DMC 310', 'Mark consumed', 1.5);
    await submitQuantity(page, 'DMC 321', 'Mark consumed', 1);
    await pressButton(page, 'Back');
  });

  await test.step('match', async () => {
    await openTab(page, 'Match');
    await fillFields(page, { 'Target hex': '#154880' });
    await expect(getNearestOwnedRows(page).first()).toHaveAccessibleName(/^DMC 797,/);
    await expect(getNearestOwnedRows(page)).toHaveCount(5);
  });

  await test.step('reload', async () => {
    await openApp(page);
    for (const [label, counts] of Object.entries(FINAL_COUNTS_BY_LABEL)) {
      await expectStockCounts(page, label, counts);
    }
    await openProject(page, 'Harbor');
    await expect(getGroup(page, 'Needed 6.75')).toBeVisible();
    await expect(getGroup(page, 'Reserved 4.25')).toBeVisible();
    await expect(getGroup(page, 'Consumed 2.5')).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '37');
  });
});
