const { expect, test } = require('@playwright/test');

const { openApp, openTab, pressButton } = require('./support/actions');
const { openProject } = require('./support/flows');
const { getStockRows } = require('./support/locators');

const MAX_ELEMENT_COUNT = 1500;

test.beforeEach(({ page }) => openApp(page, { sample: 5000 }));

test('a list stays virtualized while another screen covers it and edits a record', async ({
  page,
}) => {
  await getStockRows(page).first().click();
  await pressButton(page, 'Increase skeins owned');
  await pressButton(page, 'Undo');
  await pressButton(page, 'Back');
  expect(await page.locator('*').count()).toBeLessThan(MAX_ELEMENT_COUNT);
});

test('the stock, shopping, project and requirement lists are virtualized', async ({ page }) => {
  await openTab(page, 'Shopping');
  await expect(page.getByText('to buy').first()).toBeVisible();
  await openProject(page, 'Fox in the ferns 10');
  await expect(page.getByText(/needed · /).first()).toBeVisible();
  expect(await page.locator('*').count()).toBeLessThan(MAX_ELEMENT_COUNT);
});
