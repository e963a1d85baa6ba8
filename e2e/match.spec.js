const { expect, test } = require('@playwright/test');

const { fillFields, getSheet, openTab, pressButton } = require('./support/actions');
const { openAppWithRecords } = require('./support/flows');
const {
  expectThreadLabels,
  getGroup,
  getNearestOwnedRows,
  getRow,
  getText,
} = require('./support/locators');
const { BLACK, createGrayThreads } = require('./support/records');

function listGrayLabels(firstCode, count) {
  return Array.from({ length: count }, (_, index) => `Gray ${firstCode + index}`);
}

test.beforeEach(async ({ page }) => {
  await openAppWithRecords(page, {
    threads: [
      ...createGrayThreads(12),
      { ...BLACK, ownedSkeins: 0 },
      { brand: 'Acme', code: 'Leaf', hex: '#6AC46D', ownedSkeins: 1 },
    ],
  });
  await openTab(page, 'Match');
});

test('a hex lists the ten nearest threads that have skeins, apart from those to buy', async ({
  page,
}) => {
  await fillFields(page, { 'Target hex': '000' });
  await expectThreadLabels(getNearestOwnedRows(page), listGrayLabels(1, 10));
  await expect(getRow(getGroup(page, 'Nearest threads to buy'), 'DMC 310')).toBeVisible();
});

test('a distance is never rounded up across a band boundary', async ({ page }) => {
  await fillFields(page, { 'Target hex': '#6DC866' });
  await expect(getNearestOwnedRows(page).first()).toHaveAccessibleName(
    /^Acme Leaf, ΔE00 1\.99, very close/,
  );
});

test('a target thread is left out of its own matches', async ({ page }) => {
  await pressButton(page, 'Choose thread');
  await getRow(getSheet(page), 'Gray 1').click();
  await expectThreadLabels(getNearestOwnedRows(page), listGrayLabels(2, 10));
});

test('a match opens its detail, with the five nearest colors and the disclaimer', async ({
  page,
}) => {
  await fillFields(page, { 'Target hex': '#000000' });
  await getRow(page, 'Gray 1').click();
  await expectThreadLabels(getNearestOwnedRows(page), listGrayLabels(2, 5));
  await expect(getText(page, 'approximations')).toBeVisible();
});

test('an invalid target gets a message', async ({ page }) => {
  await fillFields(page, { 'Target hex': 'navy' });
  await expect(page.getByRole('alert')).toContainText('“navy” is not a color');
});
