const { expect, test } = require('@playwright/test');

const { getSheet, openTab, pressButton } = require('./support/actions');
const { openAppWithRecords, openProject } = require('./support/flows');
const {
  expectRequirementCounts,
  expectThreadLabels,
  getCheckbox,
  getGroup,
  getHeading,
  getRow,
  getText,
} = require('./support/locators');
const { RED } = require('./support/records');

// The comments give each thread's ΔE00 from RED, as computed by culori.
const CHERRY = { brand: 'Acme', code: 'Cherry', hex: '#C52D3D' }; // 0.62
const POPPY = { brand: 'Acme', code: 'Poppy', hex: '#CC3040' }; // 1.57
const GARNET = { brand: 'Acme', code: 'Garnet', hex: '#B71F33' }; // 4.07
const SCARLET = { brand: 'Acme', code: 'Scarlet', hex: '#E31D42' }; // 5.25

test.beforeEach(({ page }) =>
  openAppWithRecords(page, {
    threads: [CHERRY, POPPY, GARNET, SCARLET].map((thread) => ({ ...thread, ownedSkeins: 3 })),
    projects: [
      {
        name: 'Fox',
        requirements: [
          { ...RED, neededSkeins: 2.5, consumedSkeins: 0.5 },
          { ...GARNET, neededSkeins: 1 },
        ],
      },
      { name: 'Owl', requirements: [{ ...POPPY, neededSkeins: 2 }] },
    ],
  }),
);

test('only spare threads under ΔE00 5 are offered, and one already in the project is marked', async ({
  page,
}) => {
  await openProject(page, 'Fox');
  await pressButton(getGroup(page, 'Acme 321'), 'Substitute');
  const candidates = getSheet(page).getByRole('button', { name: 'ΔE00' });
  await expectThreadLabels(candidates, ['Acme Cherry', 'Acme Garnet']);
  await expect(candidates.first()).toHaveAccessibleName(/ΔE00 0\.62, indistinguishable, 3 spare$/);
  await expect(candidates.last()).toHaveAccessibleName(
    /ΔE00 4\.07, close, 2 spare, Already in the project/,
  );
});

test('a substitute takes the unconsumed need and is reserved', async ({ page }) => {
  await openProject(page, 'Fox');
  await pressButton(getGroup(page, 'Acme 321'), 'Substitute');
  await getRow(getSheet(page), 'Acme Cherry').click();
  await expectRequirementCounts(page, 'Acme Cherry', { needed: 2, reserved: 2, consumed: 0 });
  await expectRequirementCounts(page, 'Acme 321', { needed: 0.5, reserved: 0, consumed: 0.5 });
});

test('substituting from Shopping saves the announced skeins, and can be undone', async ({
  page,
}) => {
  await openTab(page, 'Shopping');
  await expect(getText(page, 'Substitutes could save 2 skeins')).toBeVisible();
  await pressButton(page, 'Substitute');
  await getRow(getSheet(page), 'Acme Cherry').click();
  await expect(getHeading(page, 'Nothing to buy for active projects.')).toBeVisible();
  await pressButton(page, 'Undo');
  await expect(getCheckbox(page, 'Acme 321, 2 skeins, for Fox')).toBeVisible();
});
