const { expect, test } = require('@playwright/test');

const { chooseFile, getButton, openTab, pressButton } = require('./support/actions');
const { createTextFile, downloadFile, printReport } = require('./support/files');
const { importRecords, openAppOnPro } = require('./support/flows');
const { getRow } = require('./support/locators');
const { BLACK, BLUE, RED } = require('./support/records');

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: '2027-05-04T12:00:00' });
  await openAppOnPro(page);
  await importRecords(page, {
    threads: [
      { ...BLACK, name: '=SUM(A1)', ownedSkeins: 2 },
      { ...RED, name: '<b>Crème</b>, brûlée', ownedSkeins: 0.75 },
    ],
    projects: [
      {
        name: 'Fox & hen',
        requirements: [
          { ...BLACK, neededSkeins: 1, reservedSkeins: 0.5 },
          { ...BLUE, neededSkeins: 1 },
        ],
      },
      { name: 'Someday', status: 'planned', requirements: [{ ...RED, neededSkeins: 1 }] },
    ],
  });
  await openTab(page, 'Settings');
});

test('Export JSON downloads the specified format and shows the date', async ({ page }) => {
  const { name, text } = await downloadFile(page, 'Export JSON');
  expect(name).toBe('skeinery-backup-2027-05-04.json');
  expect(JSON.parse(text)).toEqual({
    formatVersion: 1,
    exportedAt: expect.any(String),
    threads: expect.arrayContaining([
      expect.objectContaining({ ...BLACK, labL: 0, labA: 0, labB: 0 }),
    ]),
    projects: expect.arrayContaining([expect.objectContaining({ name: 'Someday' })]),
    requirements: expect.arrayContaining([expect.objectContaining(BLUE)]),
    shoppingChecks: [],
  });
  await expect(getButton(page, 'Export JSON')).toContainText('Last exported May 4, 2027');
});

test('Export CSV downloads a row per thread that a spreadsheet reads as text', async ({ page }) => {
  const { name, text } = await downloadFile(page, 'Export CSV');
  expect(name).toBe('skeinery-stock-2027-05-04.csv');
  expect(text.split('\r\n')).toEqual([
    '\uFEFFbrand,code,name,hex,owned,reserved,available',
    "Acme,310,'=SUM(A1),#000000,2,0.5,1.5",
    'Acme,321,"<b>Crème</b>, brûlée",#C72B3B,0.75,0,0.75',
    '',
  ]);
});

test('the exported CSV imports back through Add many', async ({ page }) => {
  const { name, text } = await downloadFile(page, 'Export CSV');
  await importRecords(page, { threads: [] });
  await openTab(page, 'Stock');
  await pressButton(page, 'Add many');
  await chooseFile(page, 'Choose file', createTextFile(name, text));
  await pressButton(page, 'Add to stock');
  await expect(getRow(page, 'Acme 310, =SUM(A1), owned 2')).toBeVisible();
  await expect(getRow(page, 'Acme 321, <b>Crème</b>, brûlée, owned 0.75')).toBeVisible();
});

test('Export PDF prints the stock and the requirements of active projects', async ({
  page,
  context,
}) => {
  const html = await printReport(page);
  const reportPage = await context.newPage();
  await reportPage.setContent(html);
  const report = reportPage.locator('body');
  await expect(report).toContainText('<b>Crème</b>, brûlée');
  await expect(report).toContainText(/Fox & hen.*797/s);
  await expect(report).toContainText('May 4, 2027');
  await expect(report).toContainText('approximations');
  await expect(report).not.toContainText('Someday');
});
