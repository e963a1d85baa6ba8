const { readFile, truncate, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { pressButton } = require('./actions');
const { PROJECT_DIRECTORY } = require('./environment');
const { createBackup } = require('./records');

const MAX_FILE_BYTES = 64 * 1024 * 1024;

function createTextFile(name, text) {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
}

function createBackupFile(records) {
  return createTextFile('backup.json', JSON.stringify(createBackup(records)));
}

function getSamplePath(fileName) {
  return path.join(PROJECT_DIRECTORY, 'test', 'fixtures', 'samples', fileName);
}

/** Writes a sparse file at `filePath` that is one byte over the import limit. */
async function writeOversizedFile(filePath) {
  await writeFile(filePath, '');
  await truncate(filePath, MAX_FILE_BYTES + 1);
}

/** Presses `buttonName` and returns the name and text of the file that it downloads. */
async function downloadFile(page, buttonName) {
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, buttonName);
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

/** Presses "Export PDF" and returns the HTML of the frame that calls `window.print`. */
async function printReport(page) {
  // Playwright cannot operate the print dialog. The script applies to frames created from now on.
  await page.addInitScript(() => {
    window.print = () => {
      window.top.printedHtml = document.documentElement.outerHTML;
    };
  });
  await pressButton(page, 'Export PDF');
  const htmlHandle = await page.waitForFunction(() => window.printedHtml);
  return htmlHandle.jsonValue();
}

/** Presses "Share" and returns the text passed to the share sheet, which desktop Chromium lacks. */
async function shareShoppingList(page) {
  await page.evaluate(() => {
    navigator.share = async ({ text }) => {
      window.sharedText = text;
    };
  });
  await pressButton(page, 'Share');
  const textHandle = await page.waitForFunction(() => window.sharedText);
  return textHandle.jsonValue();
}

module.exports = {
  createBackupFile,
  createTextFile,
  downloadFile,
  getSamplePath,
  printReport,
  shareShoppingList,
  writeOversizedFile,
};
