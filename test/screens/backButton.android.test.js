import { fireEventAsync, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import {
  addThread,
  confirmSheet,
  fillFields,
  findHeading,
  findSheet,
  pressAndroidBack,
  pressButton,
  waitForSheetToClose,
} from './support/actions';
import { renderApp } from './support/renderApp';

const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();

beforeEach(async () => {
  exitApp.mockClear();
  await renderApp();
});

test('Back closes an unchanged editor without asking', async () => {
  await pressButton('Add thread');
  await pressAndroidBack();
  expect(await findHeading('Stock')).toBeVisible();
});

describe('Back with unsaved changes', () => {
  beforeEach(async () => {
    await pressButton('Add thread');
    await fillFields({ Code: '310' });
    await pressAndroidBack();
  });

  test('keeps the text after Keep editing', async () => {
    await confirmSheet('Keep editing');
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('310');
  });

  test('keeps the text after a second Back, which closes the prompt', async () => {
    await fireEventAsync(await findSheet(), 'requestClose');
    await waitForSheetToClose();
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('310');
  });

  test('closes the editor and saves nothing after Discard', async () => {
    await confirmSheet('Discard');
    expect(await findHeading('No threads yet')).toBeVisible();
  });
});

describe('Back in selection mode', () => {
  beforeEach(async () => {
    await addThread({ Code: '310' });
    await fireEventAsync(await screen.findByLabelText(/^DMC 310/), 'longPress');
    await findHeading('1 selected');
  });

  test('ends the selection and stays in the app', async () => {
    await pressAndroidBack();
    expect(await findHeading('Stock')).toBeVisible();
    expect(exitApp).not.toHaveBeenCalled();
  });

  test('leaves the app on the second press', async () => {
    await pressAndroidBack();
    await pressAndroidBack();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test('leaves the app once Undo has removed the last thread', async () => {
    await pressButton('Undo');
    await findHeading('No threads yet');
    await pressAndroidBack();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });
});
