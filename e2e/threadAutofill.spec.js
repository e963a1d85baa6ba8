const { expect, test } = require('@playwright/test');

const { fillFields, getField, openApp, pressButton } = require('./support/actions');
const { submitEditor } = require('./support/flows');
const { getRow, getText } = require('./support/locators');

async function correctCodeAfterSaving(page, valuesByName) {
  await submitEditor(page, 'Add thread', { Code: '310', ...valuesByName });
  await getRow(page, 'DMC 310').click();
  await pressButton(page, 'Edit thread');
  await fillFields(page, { Code: '666' });
}

test.beforeEach(({ page }) => openApp(page));

test('correcting a code replaces the name and color that were filled in', async ({ page }) => {
  await correctCodeAfterSaving(page, {});
  await expect(getField(page, 'Name')).toHaveValue('Bright Red');
  await expect(getField(page, 'Hex color')).toHaveValue('#E31D42');
});

test('correcting a code keeps the name and color that the user typed', async ({ page }) => {
  await correctCodeAfterSaving(page, { Name: 'Soot', 'Hex color': '#111111' });
  await expect(getField(page, 'Name')).toHaveValue('Soot');
  await expect(getField(page, 'Hex color')).toHaveValue('#111111');
});

test('searching for a color name that is not in stock suggests its DMC codes', async ({ page }) => {
  await submitEditor(page, 'Add thread', { Code: '310' });
  await fillFields(page, { Search: 'lavender' });
  await pressButton(page, 'DMC 209 Lavender Dark');
  await expect(getText(page, 'DMC 209 is not in stock')).toBeVisible();
});
