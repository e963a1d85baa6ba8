const { expect, test } = require('@playwright/test');

const { openApp, openTab, pressButton } = require('./support/actions');
const { shareShoppingList } = require('./support/files');
const { openAppWithRecords } = require('./support/flows');
const {
  expectStockCounts,
  expectThreadLabels,
  getGroup,
  getHeading,
  getPaywall,
  getRow,
  getText,
} = require('./support/locators');
const { BLACK, BLUE, createGrayThreads } = require('./support/records');

const DMC_RED = { brand: 'DMC', code: '666', hex: '#E31D42' };
const TWO_BRAND_PROJECT = {
  name: 'Fox',
  requirements: [
    { ...DMC_RED, neededSkeins: 0.25 },
    { ...BLACK, neededSkeins: 2.5 },
  ],
};

async function openShopping(page, records) {
  await openAppWithRecords(page, records);
  await openTab(page, 'Shopping');
}

async function receiveRow(page, label) {
  await getRow(page, label, 'checkbox').click();
  await pressButton(getGroup(page, label), 'Receive');
}

test('Share sends the whole skeins that active projects lack, grouped by brand', async ({
  page,
}) => {
  await openShopping(page, {
    projects: [
      TWO_BRAND_PROJECT,
      { name: 'Owl', status: 'paused', requirements: [{ ...BLUE, neededSkeins: 1 }] },
    ],
  });
  expect(await shareShoppingList(page)).toBe(
    'Thread to buy\n\nAcme\n310: 3 skeins\n\nDMC\n666 (Bright Red): 1 skein',
  );
});

test('a check survives a reload', async ({ page }) => {
  await openShopping(page, { projects: [TWO_BRAND_PROJECT] });
  await getRow(page, 'DMC 666', 'checkbox').click();
  await expect(getRow(page, 'DMC 666', 'checkbox')).toBeChecked();
  await openApp(page);
  await openTab(page, 'Shopping');
  await expectThreadLabels(page.getByRole('checkbox', { checked: true }), ['DMC 666']);
});

test('Receive creates a missing thread without reserving it, and can be undone', async ({
  page,
}) => {
  await openShopping(page, { projects: [TWO_BRAND_PROJECT] });
  await receiveRow(page, 'Acme 310');
  await openTab(page, 'Stock');
  await expectStockCounts(page, 'Acme 310', { owned: 3, reserved: 0, available: 3 });
  await pressButton(page, 'Undo');
  await expect(getHeading(page, 'No threads yet')).toBeVisible();
});

test('at the Free limit, Receive opens the Paywall only if it would create a thread', async ({
  page,
}) => {
  await openShopping(page, {
    threads: [{ ...BLACK, ownedSkeins: 1 }, ...createGrayThreads(49)],
    projects: [TWO_BRAND_PROJECT],
  });
  await receiveRow(page, 'Acme 310');
  await expect(page.getByRole('status')).toContainText('Received 2 skeins of Acme 310');
  await receiveRow(page, 'DMC 666');
  await expect(getPaywall(page)).toBeVisible();
  await pressButton(page, 'Close');
  await expectThreadLabels(page.getByRole('checkbox'), ['DMC 666']);
});

test('skeins held by a paused project are explained and can be released', async ({ page }) => {
  await openShopping(page, {
    threads: [{ ...BLACK, ownedSkeins: 2 }],
    projects: [
      { name: 'Fox', requirements: [{ ...BLACK, neededSkeins: 1.5 }] },
      {
        name: 'Owl',
        status: 'paused',
        requirements: [{ ...BLACK, neededSkeins: 2, reservedSkeins: 2 }],
      },
    ],
  });
  await expect(getText(page, '1.5 skeins needed for Fox, but reserved for Owl')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await pressButton(page, 'Release');
  await openTab(page, 'Stock');
  await expectStockCounts(page, 'Acme 310', { owned: 2, reserved: 0.5, available: 1.5 });
});
