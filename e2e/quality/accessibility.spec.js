const { expect, test } = require('@playwright/test');

const { CATALOG } = require('./catalog');
const { runSteps } = require('./catalog/steps');
const { findAccessibilityFaults } = require('./support/accessibilityFaults');

for (const [flowName, states] of Object.entries(CATALOG)) {
  test(`every state of ${flowName} passes axe and has full-size touch targets`, async ({
    page,
  }) => {
    test.slow();
    for (const [stateName, steps] of Object.entries(states)) {
      await runSteps(page, steps);
      expect.soft(await findAccessibilityFaults(page), stateName).toEqual([]);
    }
  });
}
