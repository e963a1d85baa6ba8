const { expect, test } = require('@playwright/test');

const { getButton } = require('../support/actions');
const { LONG_PROJECT_NAME } = require('./catalog/records');
const {
  getActiveScope,
  launchWithRecords,
  openSheet,
  runSteps,
  tapButton,
  tapRow,
} = require('./catalog/steps');
const { waitForStableLayout } = require('./support/rendering');

/** An iPhone SE below its status bar, and the part of that which its keyboard leaves. */
const FULL_VIEWPORT = { width: 375, height: 647 };
const VIEWPORT_ABOVE_KEYBOARD = { width: 375, height: 387 };
const FULLY_VISIBLE = { ratio: 0.99 };

const openStock = launchWithRecords('Stock');
const openProjects = launchWithRecords('Projects');
const openProject = [openProjects, tapRow(LONG_PROJECT_NAME)];
const openRequirementEditor = [...openProject, tapButton('Add requirement')];

const FORMS = {
  'Thread editor': {
    steps: [openStock, tapButton('Add thread')],
    buttonName: 'Save and add another',
  },
  'Project editor': { steps: [openProjects, tapButton('Add project')], buttonName: 'Save' },
  'Requirement editor': { steps: openRequirementEditor, buttonName: 'Save and add another' },
  'Add many': { steps: [openStock, tapButton('Add many')], buttonName: 'Add to stock' },
  'Import pattern': {
    steps: [openProjects, tapButton('Import pattern')],
    buttonName: 'Create project',
  },
  'the quantity sheet': { steps: [...openProject, openSheet('Reserve')], buttonName: 'Reserve' },
  'the estimate sheet': {
    steps: [...openRequirementEditor, openSheet('Estimate from stitches')],
    buttonName: 'Use this estimate',
  },
  'the thread picker': {
    steps: [...openRequirementEditor, openSheet('Choose from stock')],
    buttonName: /^Anchor 47/,
  },
  'the color picker': {
    steps: [openStock, openSheet('Find by color')],
    buttonName: 'Use this color',
  },
  'the color card': {
    steps: [openStock, tapButton('Add many'), openSheet('DMC color card')],
    buttonName: 'Done',
  },
  'the project picker': {
    steps: [openStock, tapButton('Select'), tapButton('Select all'), openSheet('Add to project')],
    buttonName: /^Fox in the ferns/,
  },
};

for (const [formName, { steps, buttonName }] of Object.entries(FORMS)) {
  test(`the keyboard covers neither the focused field nor the button of ${formName}`, async ({
    page,
  }) => {
    await runSteps(page, steps);
    const scope = await getActiveScope(page);
    const button = getButton(scope, buttonName);
    await expect(button).toBeVisible();
    await expect(scope.getByRole('textbox')).not.toHaveCount(0);

    for (const field of await scope.getByRole('textbox').all()) {
      await page.setViewportSize(FULL_VIEWPORT);
      await field.click();
      await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);
      await waitForStableLayout(page);

      await expect(field).toBeFocused();
      await expect(field).toBeInViewport(FULLY_VISIBLE);
      await expect(button).toBeInViewport(FULLY_VISIBLE);
    }
  });
}
