const { expect, test } = require('@playwright/test');

const {
  fillFields,
  getButton,
  getField,
  openApp,
  openTab,
  pressButton,
} = require('./support/actions');
const {
  importRecords,
  openAppOnPro,
  openAppWithRecords,
  submitEditor,
} = require('./support/flows');
const {
  expectPreviewSummary,
  expectStockCounts,
  expectThreadLabels,
  getCheckbox,
  getHeading,
  getPaywall,
  getRadio,
  getRow,
  getStockRows,
  getText,
} = require('./support/locators');
const { createGrayThreads } = require('./support/records');

const DAY_MS = 24 * 60 * 60 * 1000;

async function openPaywall(page, parameters) {
  await openApp(page, parameters);
  await openTab(page, 'Settings');
  await pressButton(page, 'Upgrade to Pro');
}

/** Expands the dev panel, clicks its `control` and collapses it. Needs the `panel=1` parameter. */
async function clickDevControl(page, control) {
  await pressButton(page, 'Dev controls');
  await control.click();
  await pressButton(page, 'Dev controls');
}

async function expectFreeAfterClosing(page) {
  await pressButton(page, 'Close');
  await expect(getHeading(page, 'You are on Free')).toBeVisible();
}

test('the Paywall shows the prices and the trial that the store returns', async ({ page }) => {
  await openPaywall(page);
  await expect(getRow(page, 'Monthly', 'radio')).toContainText('$1.99');
  await expect(getRow(page, 'Yearly', 'radio')).toContainText(/\$11\.99.*7 days free/);
  await expect(getRow(page, 'Lifetime', 'radio')).toContainText('$29.99');
});

test('the Paywall offers no trial to a user who is not eligible', async ({ page }) => {
  await openPaywall(page, { trial: 0 });
  await expect(getRow(page, 'Yearly', 'radio')).toContainText('$11.99');
  await expect(getText(page, 'days free')).toHaveCount(0);
});

test('buying turns Pro on, also for a relaunch without the store', async ({ page }) => {
  await openPaywall(page);
  await getRow(page, 'Lifetime', 'radio').click();
  await pressButton(page, 'Buy Lifetime');
  await expect(getHeading(page, 'You are on Pro')).toBeVisible();

  await openApp(page, { store: 'unreachable' });
  await openTab(page, 'Settings');
  await expect(getText(page, 'Lifetime plan')).toBeVisible();
});

test('restoring finds a purchase that the app has not seen', async ({ page }) => {
  await openPaywall(page, { pro: 1, store: 'unreachable', panel: 1 });
  await clickDevControl(page, getRadio(page, 'normal'));
  await pressButton(page, 'Restore purchases');
  await expect(getHeading(page, 'You are on Pro')).toBeVisible();
});

test('restoring without a purchase says so and grants nothing', async ({ page }) => {
  await openPaywall(page);
  await pressButton(page, 'Restore purchases');
  await expect(page.getByRole('status')).toContainText('no purchase to restore');
  await expectFreeAfterClosing(page);
});

test('a refused purchase shows the message of the store', async ({ page }) => {
  await openPaywall(page, { store: 'refuse' });
  await pressButton(page, 'Subscribe');
  await expect(page.getByRole('alert')).toContainText('Your payment method was declined.');
  await expectFreeAfterClosing(page);
});

test('a canceled purchase ends without a message', async ({ page }) => {
  await openPaywall(page, { store: 'cancel' });
  await pressButton(page, 'Subscribe');
  await expect(getButton(page, 'Subscribe')).toBeEnabled();
  await expect(page.getByRole('status').or(page.getByRole('alert'))).toHaveCount(0);
  await expectFreeAfterClosing(page);
});

test('a pending purchase grants Pro only once it is approved', async ({ page }) => {
  await openPaywall(page, { store: 'pending', panel: 1 });
  await pressButton(page, 'Subscribe');
  await expect(getText(page, 'Your purchase is pending')).toBeVisible();
  await expectFreeAfterClosing(page);

  await clickDevControl(page, getButton(page, 'Approve purchase'));
  await expect(getHeading(page, 'You are on Pro')).toBeVisible();
});

test('an unreachable store can be retried', async ({ page }) => {
  await openPaywall(page, { store: 'unreachable', panel: 1 });
  await expect(page.getByRole('alert')).toContainText('The store can’t be reached');
  await clickDevControl(page, getRadio(page, 'normal'));
  await pressButton(page, 'Try again');
  await expect(getRow(page, 'Monthly', 'radio')).toBeVisible();
});

test('a store that never answers does not block the launch, and the Paywall times out', async ({
  page,
}) => {
  await page.clock.install();
  await openPaywall(page, { store: 'silent' });
  await expect(getText(page, 'Getting prices from the store')).toBeVisible();
  await page.clock.fastForward('01:00');
  await expect(page.getByRole('alert')).toContainText('The store isn’t answering');
  await expectFreeAfterClosing(page);
});

test('after a lapse, threads above the limit are editable but none can be added', async ({
  page,
}) => {
  await openAppOnPro(page, { panel: 1 });
  await importRecords(page, { threads: createGrayThreads(52) });
  await clickDevControl(page, getCheckbox(page, 'Owns Pro'));
  await expect(getText(page, '52 of 50 threads')).toBeVisible();

  await fillFields(page, { Search: '52' });
  await expectThreadLabels(getStockRows(page), ['Gray 52']);
  await getRow(page, 'Gray 52').click();
  await submitEditor(page, 'Edit thread', { 'Owned skeins': 4 });
  await expectStockCounts(page, 'Gray 52', { owned: 4, reserved: 0, available: 4 });
  await pressButton(page, 'Add thread');
  await expect(getPaywall(page)).toBeVisible();
});

test('Lifetime needs confirming after seven days offline, and resuming online confirms it', async ({
  page,
}) => {
  await openAppOnPro(page);
  await page.clock.install({ time: Date.now() + 8 * DAY_MS });
  await openApp(page, { store: 'unreachable', panel: 1 });
  await openTab(page, 'Settings');
  await expect(getText(page, 'Connect to confirm your purchase')).toBeVisible();

  await clickDevControl(page, getRadio(page, 'normal'));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(getHeading(page, 'You are on Pro')).toBeVisible();
});

test('a list typed past the Free limit survives the Paywall and saves after buying', async ({
  page,
}) => {
  const listText = '310 x2, 321, 797';
  await openAppWithRecords(page, { threads: createGrayThreads(49) });
  await pressButton(page, 'Add many');
  await fillFields(page, { 'List of threads': listText });
  await pressButton(page, 'Add to stock');
  await expect(getText(page, 'That would make 52 threads, and Free holds 50')).toBeVisible();

  await pressButton(page, 'Subscribe');
  await expect(getField(page, 'List of threads')).toHaveValue(listText);
  await expectPreviewSummary(page, ['New: 3']);
  await pressButton(page, 'Add to stock');
  await expect(getText(page, /^52 threads$/)).toBeVisible();
});

for (const buttonName of ['Export CSV', 'Export PDF']) {
  test(`${buttonName} opens the Paywall on Free`, async ({ page }) => {
    await openApp(page);
    await openTab(page, 'Settings');
    await pressButton(page, buttonName);
    await expect(getPaywall(page)).toBeVisible();
    await expect(getText(page, 'export is part of Pro')).toBeVisible();
  });
}
