const { expect, test } = require('@playwright/test');

const { openApp, openTab } = require('./support/actions');
const { getCheckbox, getHeading, getRadio, getText } = require('./support/locators');

const TEXT_COLORS = {
  Linen: 'rgb(61, 61, 61)',
  Harbor: 'rgb(42, 59, 69)',
  Dusk: 'rgb(241, 236, 228)',
};

async function expectPalette(page, paletteName) {
  await expect(getRadio(page, paletteName)).toBeChecked();
  await expect(getHeading(page, 'Settings')).toHaveCSS('color', TEXT_COLORS[paletteName]);
}

async function openSettings(page) {
  await openApp(page);
  await openTab(page, 'Settings');
}

test.beforeEach(({ page }) => openSettings(page));

test('a chosen palette applies at once and survives a reload', async ({ page }) => {
  await getRadio(page, 'Harbor').click();
  await expectPalette(page, 'Harbor');
  await openSettings(page);
  await expectPalette(page, 'Harbor');
});

test('the dark palette follows the system until that is turned off', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectPalette(page, 'Dusk');
  await getCheckbox(page, 'Follow dark mode').click();
  await expectPalette(page, 'Linen');
});

test('About has the approximation and independence notes and the color credit', async ({
  page,
}) => {
  await expect(getText(page, 'are approximations')).toBeVisible();
  await expect(getText(page, 'not endorsed by any thread maker')).toBeVisible();
  await expect(getText(page, /MakeBead.*CC BY 4\.0/)).toBeVisible();
});
