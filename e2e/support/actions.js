const { expect } = require('@playwright/test');

/** Loads the app with the dev entry's query parameters, and waits for its first screen. */
async function openApp(page, parameters = {}) {
  await page.goto(`/?${new URLSearchParams({ panel: 0, ...parameters })}`);
  await expect(page.getByRole('tab', { name: 'Stock' })).toBeVisible({ timeout: 60_000 });
}

function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

function getSheet(page) {
  return page.getByRole('dialog');
}

function pressButton(scope, name) {
  return getButton(scope, name).click();
}

function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

async function fillFields(scope, valuesByName) {
  for (const [name, value] of Object.entries(valuesByName)) {
    await getField(scope, name).fill(String(value));
  }
}

/** Presses `buttonName` and answers its file chooser with `file`, a path or a Playwright payload. */
async function chooseFile(page, buttonName, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

module.exports = {
  chooseFile,
  fillFields,
  getButton,
  getField,
  getSheet,
  openApp,
  openTab,
  pressButton,
};
