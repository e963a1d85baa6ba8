const { expect } = require('@playwright/test');

/** Inactive tabs stay rendered behind the active one, under `aria-hidden`. */
const ACTIVE_SCREEN_SELECTOR = ':visible:not([aria-hidden="true"] *)';

/** Matches an accessible name whose first words are `label`. */
function createPrefixPattern(label) {
  return new RegExp(`^${label.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}[, ]`);
}

function getText(page, text) {
  return page.getByText(text).and(page.locator(ACTIVE_SCREEN_SELECTOR));
}

function getHeading(scope, name) {
  return scope.getByRole('heading', { name, exact: true });
}

function getGroup(scope, name) {
  return scope.getByRole('group', { name, exact: true });
}

function getCheckbox(scope, name) {
  return scope.getByRole('checkbox', { name, exact: true });
}

function getRadio(scope, name) {
  return scope.getByRole('radio', { name, exact: true });
}

/** Locates the row, tile or card whose accessible name starts with `label`. */
function getRow(scope, label, role = 'button') {
  return scope.getByRole(role, { name: createPrefixPattern(label) });
}

function getStockRows(page) {
  return page.getByRole('button', { name: /, owned [\d.]+, reserved/ });
}

function getNearestOwnedRows(page) {
  return getGroup(page, 'Nearest owned threads').getByRole('button');
}

function getPaywall(page) {
  return getHeading(page, 'Skeinery Pro');
}

/** Reads the labels of `rows` in screen order, which a recycling list's DOM order is not. */
function readThreadLabels(rows) {
  return rows.evaluateAll((elements) =>
    elements
      .map((element) => ({ name: element.ariaLabel, box: element.getBoundingClientRect() }))
      .sort((first, second) => first.box.y - second.box.y || first.box.x - second.box.x)
      .map(({ name }) => name.split(', ')[0]),
  );
}

async function expectThreadLabels(rows, expectedLabels) {
  await expect.poll(() => readThreadLabels(rows)).toEqual(expectedLabels);
}

async function expectStockCounts(page, label, { owned, reserved, available }) {
  await expect(getRow(page, label)).toHaveAccessibleName(
    new RegExp(`, owned ${owned}, reserved ${reserved}, available ${available}$`),
  );
}

async function expectRequirementCounts(page, label, { needed, reserved, consumed }) {
  const countsText = `${needed} needed · ${reserved} reserved · ${consumed} consumed`;
  await expect(getGroup(page, label).getByText(/needed ·/)).toHaveText(countsText);
}

/** Asserts the import preview's sections, given as texts such as "New: 3". */
async function expectPreviewSummary(page, expectedTexts) {
  await expect(getGroup(page, 'Preview summary').getByText(/: \d/)).toHaveText(expectedTexts);
}

module.exports = {
  expectPreviewSummary,
  expectRequirementCounts,
  expectStockCounts,
  expectThreadLabels,
  getCheckbox,
  getGroup,
  getHeading,
  getNearestOwnedRows,
  getPaywall,
  getRadio,
  getRow,
  getStockRows,
  getText,
  readThreadLabels,
};
