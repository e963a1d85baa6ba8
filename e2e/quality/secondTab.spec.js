const { expect, test } = require('@playwright/test');

const { openApp } = require('../support/actions');
const { findAccessibilityFaults } = require('./support/accessibilityFaults');
const { findLayoutFaults } = require('./support/layoutFaults');
const { setTextScale } = require('./support/rendering');

async function openSecondTab(firstTab) {
  await openApp(firstTab);
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(firstTab.url());
  await secondTab.getByRole('heading', { name: 'Your records can’t be opened' }).waitFor();
  return secondTab;
}

test('a second tab says that the app is open in another', async ({ page }) => {
  const secondTab = await openSecondTab(page);
  await expect(secondTab.getByText('Skeinery is open in another tab')).toBeVisible();
});

test('the failure screen passes axe and has full-size touch targets', async ({ page }) => {
  expect(await findAccessibilityFaults(await openSecondTab(page))).toEqual([]);
});

test('the failure screen fits a narrow phone and 200% text', async ({ page }) => {
  const secondTab = await openSecondTab(page);
  await secondTab.setViewportSize({ width: 320, height: 568 });
  await setTextScale(secondTab, 2);
  expect(await secondTab.evaluate(findLayoutFaults)).toEqual([]);
});
