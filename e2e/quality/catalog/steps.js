const { expect } = require('@playwright/test');

const actions = require('../../support/actions');
const { openWithRecords } = require('./records');

// Each function returns a step: an asynchronous function of the page.

/** Returns the open sheet, or else the page. */
async function getActiveScope(page) {
  const sheet = actions.getSheet(page);
  return (await sheet.count()) > 0 ? sheet : page;
}

const launchEmpty = (parameters) => (page) => actions.openApp(page, parameters);
const launchWithRecords = (tabName) => (page) => openWithRecords(page, tabName);
const selectTab = (name) => (page) => actions.openTab(page, name);
const tapButton = (name) => (page) => actions.getButton(page, name).first().click();
const tapRow = (text) => (page) => page.getByRole('button', { name: text }).first().click();
const tapCheckbox = (text) => (page) => page.getByRole('checkbox', { name: text }).first().click();
const pickFile = (buttonName, file) => (page) => actions.chooseFile(page, buttonName, file);

const typeValues = (valuesByName) => async (page) =>
  actions.fillFields(await getActiveScope(page), valuesByName);

const waitForText = (text) => (page) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

const openSheet = (buttonName) => async (page) => {
  await tapButton(buttonName)(page);
  await expect(actions.getSheet(page)).toBeVisible();
};

const closeSheet =
  (buttonName = 'Close') =>
  async (page) => {
    await actions.pressButton(actions.getSheet(page), buttonName);
    await expect(actions.getSheet(page)).toHaveCount(0);
  };

async function runSteps(page, steps) {
  for (const step of steps) await step(page);
}

module.exports = {
  closeSheet,
  getActiveScope,
  launchEmpty,
  launchWithRecords,
  openSheet,
  pickFile,
  runSteps,
  selectTab,
  tapButton,
  tapCheckbox,
  tapRow,
  typeValues,
  waitForText,
};
