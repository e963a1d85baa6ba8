const { expect, test } = require('@playwright/test');

const { getButton, openApp } = require('../support/actions');
const { PHONE_VIEWPORT } = require('../support/environment');
const { CATALOG } = require('./catalog');
const { LONG_PROJECT_NAME } = require('./catalog/records');
const { launchWithRecords, runSteps, tapRow } = require('./catalog/steps');
const { findLayoutFaults } = require('./support/layoutFaults');
const { emulateFontScale, setTextScale, waitForStableLayout } = require('./support/rendering');

/** The tall displays make virtualized lists render their later rows. The last is the default. */
const DISPLAYS = [
  { width: 320, height: 568, textScale: 1 },
  { width: 320, height: 2000, textScale: 1 },
  { width: 320, height: 4000, textScale: 2 },
  { ...PHONE_VIEWPORT, textScale: 2 },
  { ...PHONE_VIEWPORT, textScale: 1 },
];

test.beforeEach(({ page }) => emulateFontScale(page));

for (const [flowName, states] of Object.entries(CATALOG)) {
  test(`every state of ${flowName} fits a narrow phone and 200% text`, async ({ page }) => {
    test.slow();
    for (const [stateName, steps] of Object.entries(states)) {
      await runSteps(page, steps);
      for (const { width, height, textScale } of DISPLAYS) {
        await page.setViewportSize({ width, height });
        await setTextScale(page, textScale);
        await waitForStableLayout(page);
        const message = `${stateName} at ${width}×${height} with text scale ${textScale}`;
        await expect.poll(() => page.evaluate(findLayoutFaults), { message }).toEqual([]);
      }
    }
  });
}

test('a long title wraps between Back and the actions', async ({ page }) => {
  await runSteps(page, [launchWithRecords('Projects'), tapRow(LONG_PROJECT_NAME)]);
  const back = await getButton(page, 'Back').boundingBox();
  const title = await page.getByRole('heading', { name: LONG_PROJECT_NAME }).boundingBox();
  const action = await getButton(page, 'Edit project').boundingBox();
  expect(back.x + back.width).toBeLessThanOrEqual(title.x);
  expect(title.x + title.width).toBeLessThanOrEqual(action.x);
});

test.describe('the layout check', () => {
  const getTitle = (page) => page.getByRole('heading', { name: 'No threads yet' });
  test.beforeEach(({ page }) => openApp(page));

  test('doubles the font size and line height', async ({ page }) => {
    await setTextScale(page, 2);
    await expect(getTitle(page)).toHaveCSS('font-size', '40px');
    await expect(getTitle(page)).toHaveCSS('line-height', '52px');
  });

  test('reports text that is clipped, broken or overlapping', async ({ page }) => {
    await getTitle(page).evaluate((title) => {
      title.style.cssText = 'width: 50px; height: 26px';
    });
    const report = (await page.evaluate(findLayoutFaults)).join('\n');
    expect(report).toContain('"yet" is clipped');
    expect(report).toContain('"threads" breaks mid-word');
    expect(report).toContain('"threads" overlaps');
  });
});
