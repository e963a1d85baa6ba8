const { expect, test } = require('@playwright/test');

const { fillFields, getButton, getSheet, openTab, pressButton } = require('./support/actions');
const { openAppWithRecords, openProject, submitEditor } = require('./support/flows');
const {
  expectStockCounts,
  expectThreadLabels,
  getGroup,
  getHeading,
  getRow,
  getStockRows,
} = require('./support/locators');
const { BLACK, BLUE, createSamplerRecords } = require('./support/records');

/** Clicks `button` twice in one task, so the second click always precedes the first one's write. */
function clickTwice(button) {
  return button.evaluate((element) => {
    element.click();
    element.click();
  });
}

/** Queues a write and waits for it. Writes are sequential, so every earlier one has then ended. */
async function waitForQueuedWrites(page) {
  await openTab(page, 'Stock');
  await submitEditor(page, 'Add thread', { Code: '321' });
  await expect(getRow(page, 'DMC 321, Red, owned 1')).toBeVisible();
}

test.describe('when the second tap precedes the write', () => {
  test.beforeEach(({ page }) =>
    openAppWithRecords(
      page,
      createSamplerRecords({ ownedSkeins: 2, neededSkeins: 4, reservedSkeins: 2 }),
    ),
  );

  test('a double tap on Save creates one project', async ({ page }) => {
    await openTab(page, 'Projects');
    await pressButton(page, 'Add project');
    await fillFields(page, { Name: 'Fox' });
    await clickTwice(getButton(page, 'Save'));
    await expect(getHeading(page, 'Fox')).toBeVisible();
    await pressButton(page, 'Back');
    await waitForQueuedWrites(page);
    await openTab(page, 'Projects');
    await expect(getRow(page, 'Fox')).toHaveCount(1);
  });

  test('a double tap on Mark consumed consumes once', async ({ page }) => {
    await openProject(page, 'Sampler');
    await pressButton(page, 'Mark consumed');
    await fillFields(page, { Skeins: 0.5 });
    await clickTwice(getButton(getSheet(page), 'Mark consumed'));
    await pressButton(page, 'Back');
    await waitForQueuedWrites(page);
    await expectStockCounts(page, 'Acme 310', { owned: 1.5, reserved: 1.5, available: 0 });
  });

  test('a double tap on Receive adds once', async ({ page }) => {
    await openTab(page, 'Shopping');
    await getRow(page, 'Acme 310', 'checkbox').click();
    await clickTwice(getButton(page, 'Receive'));
    await waitForQueuedWrites(page);
    await expectStockCounts(page, 'Acme 310', { owned: 4, reserved: 2, available: 2 });
  });
});

test('a slow double tap on Receive does not receive the row that moves under the finger', async ({
  page,
}) => {
  const tapIntervalMs = 150;
  const requirements = [BLACK, BLUE].map((thread) => ({ ...thread, neededSkeins: 1 }));
  await page.clock.install({ time: '2027-05-04T12:00:00Z' });
  await openAppWithRecords(page, { projects: [{ name: 'Fox', requirements }] });
  await openTab(page, 'Shopping');
  await getRow(page, 'Acme 310', 'checkbox').click();
  await getRow(page, 'Acme 797', 'checkbox').click();
  await expect(getButton(page, 'Receive')).toHaveCount(2);
  const { x, y, width, height } = await getButton(
    getGroup(page, 'Acme 310'),
    'Receive',
  ).boundingBox();
  const tapReceive = () => page.touchscreen.tap(x + width / 2, y + height / 2);

  await page.clock.pauseAt('2027-05-04T13:00:00Z');
  await tapReceive();
  await expect(getGroup(page, 'Acme 310')).toBeHidden();
  await page.clock.runFor(tapIntervalMs);
  await tapReceive();
  await page.clock.runFor('00:01');
  await page.clock.resume();

  await waitForQueuedWrites(page);
  await expectThreadLabels(getStockRows(page), ['Acme 310', 'DMC 321']);
});
