const { expect, test } = require('@playwright/test');

const dmcTable = require('../src/domain/reference/dmc.json');
const { generatePattern } = require('../test/support/generatePattern');
const {
  chooseFile,
  fillFields,
  getButton,
  openApp,
  openTab,
  pressButton,
} = require('./support/actions');
const { createTextFile, getSamplePath, writeOversizedFile } = require('./support/files');
const {
  importRecords,
  openAppOnPro,
  openAppWithRecords,
  openProject,
  startTapCounter,
} = require('./support/flows');
const {
  expectPreviewSummary,
  expectStockCounts,
  getCheckbox,
  getGroup,
  getHeading,
  getRow,
  getText,
} = require('./support/locators');

const INVALID_PATTERNS = [
  {
    description: 'a truncated pattern',
    text: generatePattern({ stitchCount: 100, colorCount: 3 }).slice(0, -200),
    expectedMessage: 'cut short',
  },
  {
    description: 'XML that is not a chart',
    text: '<?xml version="1.0"?><recipe/>',
    expectedMessage: 'not an OXS pattern',
  },
  {
    description: 'a deeply nested chart',
    text: `<chart>${'<part>'.repeat(10_000)}${'</part>'.repeat(10_000)}</chart>`,
    expectedMessage: 'nested too deep',
  },
];

/** Returns the first `count` DMC colors, which are those that `generatePattern` uses. */
function createDmcThreads(count) {
  return dmcTable.colors.slice(0, count).map((entry) => {
    const [code, hex] = entry.split(' ');
    return { brand: 'DMC', code, hex, ownedSkeins: 1 };
  });
}

async function openPatternImport(page) {
  await openTab(page, 'Projects');
  await pressButton(page, 'Import pattern');
}

function choosePattern(page, stitchCount) {
  const text = generatePattern({ stitchCount, colorCount: 90, title: 'Meadow' });
  return chooseFile(page, 'Choose file', createTextFile('meadow.oxs', text));
}

test.describe('a 90-color pattern that needs a quarter skein of each', () => {
  async function createProject(page) {
    await openPatternImport(page);
    await choosePattern(page, 900);
    await pressButton(page, 'Create project');
    await expect(getHeading(page, 'Meadow')).toBeVisible();
  }

  test.beforeEach(({ page }) => openAppOnPro(page));

  test('becomes a reserved project with its shopping list in at most 6 taps', async ({ page }) => {
    await importRecords(page, { threads: createDmcThreads(62) });
    const getTapCount = await startTapCounter(page);
    await createProject(page);
    await expect(getText(page, '62 of 90 colors ready')).toBeVisible();
    await expect(getGroup(page, 'Reserved 15.5')).toBeVisible();
    await pressButton(page, 'What to buy');
    await expect(getText(page, '28 skeins in 28 colors')).toBeVisible();

    const filePickerTapCount = 1;
    expect((await getTapCount()) + filePickerTapCount).toBeLessThanOrEqual(6);
  });

  test('is finished, consuming all of it, in at most 5 taps', async ({ page }) => {
    await importRecords(page, { threads: createDmcThreads(90) });
    await createProject(page);
    await openApp(page);
    const getTapCount = await startTapCounter(page);
    await openProject(page, 'Meadow');
    await pressButton(page, 'Finish project');
    await pressButton(page, 'Consume and finish');
    await expect(getGroup(page, 'Consumed 22.5')).toBeVisible();
    expect(await getTapCount()).toBeLessThanOrEqual(5);

    await pressButton(page, 'Back');
    await openTab(page, 'Stock');
    await pressButton(page, 'Stash overview');
    await expect(getButton(page, 'Skeins, 67.5')).toBeVisible();
  });
});

test.describe('a 350,000-stitch pattern', () => {
  function getProgressBar(page) {
    return page.getByRole('progressbar', { name: 'Reading the file' });
  }

  /** Runs the paused clock until the progress exceeds `startPercent`, and returns the new value. */
  async function advanceProgress(page, startPercent) {
    const readPercent = async () =>
      Number(await getProgressBar(page).getAttribute('aria-valuenow'));
    await expect(async () => {
      await page.clock.runFor(5);
      expect(await readPercent()).toBeGreaterThan(startPercent);
    }).toPass({ intervals: [0] });
    return readPercent();
  }

  // The reader yields to a timer between slices, so a paused clock holds it partway through.
  test.beforeEach(async ({ page }) => {
    await page.clock.install({ time: '2027-05-04T12:00:00Z' });
    await openApp(page);
    await openPatternImport(page);
    await page.clock.pauseAt('2027-05-04T13:00:00Z');
    await choosePattern(page, 350_000);
    await expect(getProgressBar(page)).toBeVisible();
  });

  test('imports with a moving progress bar', async ({ page }) => {
    const firstPercent = await advanceProgress(page, 0);
    expect(await advanceProgress(page, firstPercent)).toBeLessThan(100);
    await page.clock.resume();
    await pressButton(page, 'Create project');
    await expect(getText(page, '0 of 90 colors ready')).toBeVisible();
  });

  test('is canceled partway through', async ({ page }) => {
    await advanceProgress(page, 0);
    await pressButton(page, 'Cancel');
    await page.clock.runFor('00:05');
    await expect(getProgressBar(page)).toBeHidden();
    await expect(getButton(page, 'Create project')).toBeDisabled();

    await page.clock.resume();
    await fillFields(page, { 'List of threads': '310' });
    await expectPreviewSummary(page, ['Must buy: 1']);
  });
});

test.describe('a key with stitch counts', () => {
  test.beforeEach(async ({ page }) => {
    await openAppWithRecords(page, {
      threads: [
        { brand: 'DMC', code: '310', hex: '#000000', ownedSkeins: 1 },
        { brand: 'DMC', code: '3865', hex: '#F9F7F1', ownedSkeins: 1 },
      ],
    });
    await openPatternImport(page);
    await chooseFile(page, 'Choose file', getSamplePath('pattern-key.txt'));
  });

  test('is compared with the stock, and can be saved without reserving', async ({ page }) => {
    // The line left out is the key's title.
    await expectPreviewSummary(page, ['Left out: 1', 'Must buy: 1', 'Have some: 1', 'Have it: 1']);
    await getCheckbox(page, 'Reserve what is available').click();
    await pressButton(page, 'Create project');
    await expect(getGroup(page, 'Needed 3.75')).toBeVisible();
    await expect(getGroup(page, 'Reserved 0')).toBeVisible();
  });

  test('has estimates that follow the strand count', async ({ page }) => {
    await expect(getGroup(page, 'DMC 310')).toContainText(/2\.75\s*estimated/);
    await getRow(page, 'Skein estimates').click();
    await pressButton(page, 'Increase strands');
    await expect(getGroup(page, 'DMC 310')).toContainText(/4\.25\s*estimated/);
  });

  test('is imported in one change that can be undone', async ({ page }) => {
    await pressButton(page, 'Create project');
    await expect(getGroup(page, 'Reserved 1.75')).toBeVisible();
    await pressButton(page, 'Undo');
    await expect(getHeading(page, 'No projects yet')).toBeVisible();
    await openTab(page, 'Stock');
    await expectStockCounts(page, 'DMC 310', { owned: 1, reserved: 0, available: 1 });
  });
});

test.describe('an invalid file', () => {
  async function expectRefusal(page, file, expectedMessage) {
    await openApp(page);
    await openPatternImport(page);
    await chooseFile(page, 'Choose file', file);
    await expect(page.getByRole('alert')).toContainText(expectedMessage);
    await expect(getButton(page, 'Create project')).toBeDisabled();
  }

  for (const { description, text, expectedMessage } of INVALID_PATTERNS) {
    test(`${description} is refused`, async ({ page }) => {
      await expectRefusal(page, createTextFile('pattern.oxs', text), expectedMessage);
    });
  }

  test('a file over 64 MB is refused', async ({ page }, testInfo) => {
    const filePath = testInfo.outputPath('oversized.oxs');
    await writeOversizedFile(filePath);
    await expectRefusal(page, filePath, 'over 64 MB');
  });
});
