const { expect } = require('@playwright/test');

const { chooseFile, fillFields, getSheet, openApp, openTab, pressButton } = require('./actions');
const { createBackupFile } = require('./files');
const { getGroup, getHeading, getRow } = require('./locators');

/** Opens the app on Stock, after the store has confirmed Pro and the app has cached that. */
async function openAppOnPro(page, parameters = {}) {
  await openApp(page, { pro: 1, ...parameters });
  await openTab(page, 'Settings');
  await expect(getHeading(page, 'You are on Pro')).toBeVisible();
  await openTab(page, 'Stock');
}

/** Replaces all data with `records` (see `createBackup`), from Settings or from an empty Stock. */
async function importRecords(page, records) {
  await chooseFile(page, 'Import JSON', createBackupFile(records));
  await pressButton(page, 'Replace');
  await expect(page.getByRole('status')).toContainText('Restored');
  await pressButton(page, 'Dismiss');
}

async function openAppWithRecords(page, records, parameters = {}) {
  await openApp(page, parameters);
  await importRecords(page, records);
}

async function openProject(page, name) {
  await openTab(page, 'Projects');
  await getRow(page, name).click();
}

/** Opens an editor with `buttonName`, fills its fields and presses Save. */
async function submitEditor(page, buttonName, valuesByName) {
  await pressButton(page, buttonName);
  await fillFields(page, valuesByName);
  await pressButton(page, 'Save');
}

/** Submits `skeins` in a requirement's "Reserve", "Release" or "Mark consumed" sheet. */
async function submitQuantity(page, label, actionName, skeins) {
  await pressButton(getGroup(page, label), actionName);
  await fillFields(getSheet(page), { Skeins: skeins });
  await pressButton(getSheet(page), actionName);
}

/** Returns a function that reads how many taps the page has received since this call. */
async function startTapCounter(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });
  return () => page.evaluate(() => window.tapCount);
}

module.exports = {
  importRecords,
  openAppOnPro,
  openAppWithRecords,
  openProject,
  startTapCounter,
  submitEditor,
  submitQuantity,
};
