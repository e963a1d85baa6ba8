const { expect, test } = require('@playwright/test');

const dmcTable = require('../src/domain/reference/dmc.json');
const {
  chooseFile,
  fillFields,
  getButton,
  getField,
  openTab,
  pressButton,
} = require('./support/actions');
const { createTextFile, downloadFile } = require('./support/files');
const { openAppOnPro, openAppWithRecords, startTapCounter } = require('./support/flows');
const {
  expectPreviewSummary,
  expectStockCounts,
  expectThreadLabels,
  getRadio,
  getRow,
  getStockRows,
  getText,
} = require('./support/locators');
const { BLACK } = require('./support/records');

async function enterList(page, text) {
  await pressButton(page, 'Add many');
  await fillFields(page, { 'List of threads': text });
}

test('450 DMC colors are added with one paste and at most 5 taps', async ({ page, context }) => {
  const codes = dmcTable.colors.slice(0, 450).map((entry) => entry.split(' ')[0]);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openAppOnPro(page);
  await page.evaluate((text) => navigator.clipboard.writeText(text), codes.join(', '));
  const getTapCount = await startTapCounter(page);

  await pressButton(page, 'Add many');
  await getField(page, 'List of threads').click();
  await page.keyboard.press('ControlOrMeta+V');
  await pressButton(page, 'Add to stock');
  await expect(getText(page, /^450 threads$/)).toBeVisible();
  expect(await getTapCount()).toBeLessThanOrEqual(5);

  await openTab(page, 'Settings');
  const { threads } = JSON.parse((await downloadFile(page, 'Export JSON')).text);
  const savedEntries = threads.map(({ code, hex, name }) => `${code} ${hex} ${name}`);
  expect(savedEntries.sort()).toEqual(dmcTable.colors.slice(0, 450).sort());
});

test.describe('with DMC 310 in stock', () => {
  test.beforeEach(({ page }) =>
    openAppWithRecords(page, { threads: [{ ...BLACK, brand: 'DMC', ownedSkeins: 3 }] }),
  );

  test('every pasted entry is imported or listed with its reason, and saving can be undone', async ({
    page,
  }) => {
    await enterList(page, '310 x2; 321 x2; white; 99999; 797 x1,5');
    await expectPreviewSummary(page, [
      'Needs a color: 1',
      'Left out: 1',
      'New: 2',
      'Already in stock: 1',
    ]);
    await expect(getText(page, 'could be 1.5 skeins')).toBeVisible();
    await pressButton(page, 'Add to stock');
    await expectThreadLabels(getStockRows(page), ['DMC 310', 'DMC 321', 'DMC Blanc']);
    await expectStockCounts(page, 'DMC 310', { owned: 3, reserved: 0, available: 3 });
    await pressButton(page, 'Undo');
    await expectThreadLabels(getStockRows(page), ['DMC 310']);
  });

  test('a count can be added to the one in stock', async ({ page }) => {
    await enterList(page, '310 x2');
    await getRadio(page, 'Add to it').click();
    await pressButton(page, 'Add to stock');
    await expectStockCounts(page, 'DMC 310', { owned: 5, reserved: 0, available: 5 });
  });

  test('an unknown code is saved only once it has a color', async ({ page }) => {
    await enterList(page, '99999');
    await expectPreviewSummary(page, ['Needs a color: 1']);
    await expect(getButton(page, 'Add to stock')).toBeDisabled();
    await pressButton(page, 'Pick a color');
    await fillFields(page, { 'Picked hex': '#AA3355' });
    await pressButton(page, 'Use this color');
    await pressButton(page, 'Add to stock');
    await getRow(page, 'DMC 99999').click();
    await expect(getText(page, '#AA3355')).toBeVisible();
  });

  test('colors are ticked on the DMC color card', async ({ page }) => {
    await pressButton(page, 'Add many');
    await pressButton(page, 'DMC color card');
    await getRow(page, 'DMC 3713', 'checkbox').click();
    await getRow(page, 'DMC 761', 'checkbox').click();
    await pressButton(page, 'Done');
    await pressButton(page, 'Add to stock');
    await expectThreadLabels(getStockRows(page), ['DMC 310', 'DMC 761', 'DMC 3713']);
  });

  test('the role of a spreadsheet column can be changed', async ({ page }) => {
    await enterList(page, 'Code\tQuantity\tOwned\n321\t4\t1');
    await expect(getButton(page, 'Owned: Skeins')).toBeVisible();
    await pressButton(page, 'Quantity: Not used');
    await getRadio(page, 'Skeins').click();
    await expect(getButton(page, 'Owned: Not used')).toBeVisible();
    await pressButton(page, 'Add to stock');
    await expectStockCounts(page, 'DMC 321', { owned: 4, reserved: 0, available: 4 });
  });

  test('a color far from the reference can be replaced by it', async ({ page }) => {
    await pressButton(page, 'Add many');
    await chooseFile(page, 'Choose file', createTextFile('stash.csv', 'Code,Hex\n309,#564A4A\n'));
    await getRadio(page, 'Reference color').click();
    await pressButton(page, 'Add to stock');
    await getRow(page, 'DMC 309').click();
    await expect(getText(page, '#C12041')).toBeVisible();
  });

  test('a workbook is refused with what to do instead', async ({ page }) => {
    await pressButton(page, 'Add many');
    await chooseFile(page, 'Choose file', createTextFile('stash.xlsx', 'PK\x03\x04'));
    await expect(page.getByRole('alert')).toContainText(/stash\.xlsx.*Save the sheet as CSV/);
  });
});
