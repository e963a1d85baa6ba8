const { AxeBuilder } = require('@axe-core/playwright');
const { expect } = require('@playwright/test');

const { waitForStableLayout } = require('./rendering');

const MIN_TOUCH_SIZE = 44;
const CONTROL_SELECTOR =
  'button, input, textarea, [role="button"], [role="checkbox"], [role="radio"], [role="tab"]';
/** The `text` token of the Dusk and Linen palettes. */
const TEXT_COLORS = { dark: 'rgb(241, 236, 228)', light: 'rgb(61, 61, 61)' };

async function findAxeViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await expect(page.getByRole('heading').first()).toHaveCSS('color', TEXT_COLORS[colorScheme]);
  await waitForStableLayout(page);
  // Legacy mode runs in the page itself, without opening another. The app has no frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id} (${colorScheme}): ${node.html}`));
}

function findSmallTouchTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map(
            ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
              `"${ariaLabel ?? textContent}" measures ${offsetWidth}×${offsetHeight}`,
          ),
      MIN_TOUCH_SIZE,
    );
}

/** Lists serious and critical axe violations, dark and light, and touch targets that are too small. */
async function findAccessibilityFaults(page) {
  return [
    ...(await findAxeViolations(page, 'dark')),
    ...(await findAxeViolations(page, 'light')),
    ...(await findSmallTouchTargets(page)),
  ];
}

module.exports = { findAccessibilityFaults };
