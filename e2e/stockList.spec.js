const { expect, test } = require('@playwright/test');

const { fillFields, getButton, getField, getSheet, pressButton } = require('./support/actions');
const { openAppWithRecords, openProject, submitEditor } = require('./support/flows');
const {
  expectRequirementCounts,
  expectThreadLabels,
  getCheckbox,
  getHeading,
  getNearestOwnedRows,
  getRadio,
  getRow,
  getStockRows,
  getText,
  readThreadLabels,
} = require('./support/locators');

const DMC_BLACK = { brand: 'DMC', code: '310', hex: '#000000' };
const RECORDS = {
  threads: [
    { brand: 'DMC', code: 'B5200', name: 'Snow White', hex: '#FFFFFF', ownedSkeins: 0.25 },
    {
      brand: 'DMC',
      code: '3843',
      name: 'Electric Blue',
      hex: '#14AAD0',
      ownedSkeins: 1,
      createdAt: '2026-04-01T00:00:00Z',
    },
    { ...DMC_BLACK, name: 'Black', ownedSkeins: 3 },
    { brand: 'DMC', code: '666', name: 'Bright Red', hex: '#E31D42', ownedSkeins: 1 },
    { brand: 'Anchor', code: '1310', name: 'Navy', hex: '#13477D', ownedSkeins: 2 },
  ],
  projects: [
    { name: 'Sampler', requirements: [{ ...DMC_BLACK, neededSkeins: 1, reservedSkeins: 1 }] },
  ],
};
const LABELS_IN_CODE_ORDER = ['Anchor 1310', 'DMC 310', 'DMC 666', 'DMC 3843', 'DMC B5200'];

async function expectSearchResults(page, query, expectedLabels) {
  await fillFields(page, { Search: query });
  await expectThreadLabels(getStockRows(page), expectedLabels);
}

async function expectFirstThread(page, expectedLabel) {
  await expect
    .poll(async () => (await readThreadLabels(getStockRows(page)))[0])
    .toBe(expectedLabel);
}

test.beforeEach(({ page }) => openAppWithRecords(page, RECORDS));

test('text search matches brand, code and name, with an exact code first', async ({ page }) => {
  await expectSearchResults(page, 'aNCH', ['Anchor 1310']);
  await expectSearchResults(page, '310', ['DMC 310', 'Anchor 1310']);
  await expectSearchResults(page, 'dmc 310', ['DMC 310']);
  await expectSearchResults(page, 'snow', ['DMC B5200']);
  await expectSearchResults(page, '', LABELS_IN_CODE_ORDER);
});

test('a hex search sorts every thread by ΔE00', async ({ page }) => {
  await expectSearchResults(page, '#fff', [
    'DMC B5200',
    'DMC 3843',
    'DMC 666',
    'Anchor 1310',
    'DMC 310',
  ]);
});

test('the color picker starts a color search', async ({ page }) => {
  await pressButton(page, 'Find by color');
  // The middle of the slider is cyan.
  await page.getByTestId('hue-slider').click();
  await pressButton(page, 'Use this color');
  await expect(getField(page, 'Search')).toHaveValue(/^#[0-9A-F]{6}$/);
  await expectFirstThread(page, 'DMC 3843');
});

test('a search without a result offers to add the thread', async ({ page }) => {
  await fillFields(page, { Search: 'X99' });
  await expect(getHeading(page, 'Not in stock')).toBeVisible();
  await pressButton(page, 'Add it');
  await expect(getField(page, 'Code')).toHaveValue('X99');
});

test('a DMC code that is not in stock shows the nearest owned threads and can be added', async ({
  page,
}) => {
  await fillFields(page, { Search: '321' });
  await expect(getText(page, 'DMC 321 is not in stock')).toBeVisible();
  await expect(getNearestOwnedRows(page).first()).toHaveAccessibleName(/^DMC 666,/);
  await submitEditor(page, 'Add', {});
  await expectThreadLabels(getStockRows(page), ['DMC 321']);
});

test('a brand chip filters the list, and All resets it', async ({ page }) => {
  await getCheckbox(page, 'Anchor').click();
  await expectThreadLabels(getStockRows(page), ['Anchor 1310']);
  await getCheckbox(page, 'All').click();
  await expectThreadLabels(getStockRows(page), LABELS_IN_CODE_ORDER);
});

for (const [filterName, expectedLabel] of [
  ['Running low', 'DMC B5200'],
  ['Reserved', 'DMC 310'],
]) {
  test(`the ${filterName} filter shows only its threads`, async ({ page }) => {
    await pressButton(page, 'Sort and filter');
    await getCheckbox(getSheet(page), filterName).click();
    await pressButton(page, 'Done');
    await expectThreadLabels(getStockRows(page), [expectedLabel]);
  });
}

test('the color wall shows tiles side by side, in the chosen order', async ({ page }) => {
  await pressButton(page, 'Show as color wall');
  await pressButton(page, 'Sort and filter');
  await getRadio(page, 'Recently added').click();
  await pressButton(page, 'Done');
  await expectFirstThread(page, 'DMC 3843');
  const firstBox = await getRow(page, 'DMC 3843').boundingBox();
  const secondBox = await getRow(page, 'Anchor 1310').boundingBox();
  expect(secondBox.y).toBe(firstBox.y);
});

test('a long press on the wall starts a selection that is added to a project', async ({ page }) => {
  await pressButton(page, 'Show as color wall');
  await expect(getButton(page, 'Show as list')).toBeVisible();
  await getRow(page, 'DMC 666').hover();
  await page.mouse.down();
  await expect(getHeading(page, '1 selected')).toBeVisible();
  await page.mouse.up();
  await getRow(page, 'DMC 310', 'checkbox').click();
  await pressButton(page, 'Add to project');
  await getRow(getSheet(page), 'Sampler').click();

  await openProject(page, 'Sampler');
  await expectRequirementCounts(page, 'DMC 310', { needed: 2, reserved: 1, consumed: 0 });
  await expectRequirementCounts(page, 'DMC 666', { needed: 1, reserved: 0, consumed: 0 });
});

test('deleting a selection can be undone', async ({ page }) => {
  await pressButton(page, 'Select');
  await getRow(page, 'Anchor 1310', 'checkbox').click();
  await getRow(page, 'DMC 666', 'checkbox').click();
  await pressButton(page, 'Delete');
  await pressButton(getSheet(page), 'Delete');
  await expectThreadLabels(getStockRows(page), ['DMC 310', 'DMC 3843', 'DMC B5200']);
  await pressButton(page, 'Undo');
  await expectThreadLabels(getStockRows(page), LABELS_IN_CODE_ORDER);
});

test('the overview totals the stash, and tapping a color family filters Stock', async ({
  page,
}) => {
  await pressButton(page, 'Stash overview');
  await expect(getButton(page, 'Colors, 5')).toBeVisible();
  await expect(getButton(page, 'Skeins, 7.25')).toBeVisible();
  await expect(getButton(page, 'DMC, 4 colors')).toBeVisible();
  await pressButton(page, 'Blue, 2 colors');
  await expectThreadLabels(getStockRows(page), ['Anchor 1310', 'DMC 3843']);
});
