const { expect, test } = require('@playwright/test');

const { chooseFile, openTab, pressButton } = require('./support/actions');
const { downloadFile, getSamplePath, printReport, shareShoppingList } = require('./support/files');
const { openAppWithRecords, submitEditor } = require('./support/flows');
const { getRow } = require('./support/locators');
const { createPngFile, tapPhoto } = require('./support/photos');
const { BLACK } = require('./support/records');

test('no request leaves the origin in a tour of the whole app', async ({
  page,
  context,
  baseURL,
}) => {
  test.slow();
  const requestedOrigins = new Set();
  const recordOrigin = (request) => requestedOrigins.add(new URL(request.url()).origin);
  context.on('request', recordOrigin);
  page.on('websocket', recordOrigin);
  await openAppWithRecords(page, { threads: [{ ...BLACK, ownedSkeins: 1 }] });

  await test.step('Stock', async () => {
    await submitEditor(page, 'Add thread', { Code: '321' });
    await pressButton(page, 'Add many');
    await chooseFile(page, 'Choose file', getSamplePath('owned-and-to-buy.csv'));
    await pressButton(page, 'DMC color card');
    await pressButton(page, 'Done');
    await pressButton(page, 'Add to stock');
    await pressButton(page, 'Show as color wall');
    await getRow(page, 'DMC 321').click();
    await pressButton(page, 'Back');
    await pressButton(page, 'Stash overview');
    await pressButton(page, 'Back');
  });

  await test.step('Projects and Shopping', async () => {
    await openTab(page, 'Projects');
    await submitEditor(page, 'Add project', { Name: 'Harbor' });
    await submitEditor(page, 'Add requirement', { Code: '797' });
    await pressButton(page, 'Add many');
    await chooseFile(page, 'Choose file', getSamplePath('quirks.oxs'));
    await pressButton(page, 'Add to project');
    await pressButton(page, 'What to buy');
    await shareShoppingList(page);
  });

  await test.step('the Paywall and Match', async () => {
    await openTab(page, 'Match');
    await pressButton(page, 'Choose photo');
    await pressButton(page, 'Subscribe');
    await chooseFile(
      page,
      'Choose photo',
      createPngFile({ width: 8, height: 8, getPixel: () => [0, 0, 0, 255] }),
    );
    await tapPhoto(page, 0.5, 0.5);
    await pressButton(page, 'Match this color');
  });

  await test.step('Settings', async () => {
    await openTab(page, 'Settings');
    await downloadFile(page, 'Export JSON');
    await downloadFile(page, 'Export CSV');
    await printReport(page);
    for (const title of ['Privacy', 'Terms']) {
      await pressButton(page, title);
      await pressButton(page, 'Back');
    }
  });

  expect([...requestedOrigins]).toEqual([new URL(baseURL).origin]);
});
