import { screen } from '@testing-library/react-native';

import { NearestOwnedList } from '../../src/components/color/NearestOwnedList';
import { EXPORT_FAILURE_MESSAGE } from '../../src/hooks/useStatusMessages';
import { addThread, fillFields, findHeading, openTab, pressButton } from './support/actions';
import { renderApp } from './support/renderApp';

// Thread detail and Match both render this list.
jest.mock('../../src/components/color/NearestOwnedList');

let files;

beforeAll(() => {
  NearestOwnedList.mockImplementation(() => {
    throw new Error('Injected render error');
  });
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
});

beforeEach(async () => {
  ({ files } = await renderApp());
  await addThread({ Code: '310' });
});

describe('a pushed screen that throws', () => {
  beforeEach(async () => {
    await pressButton(/^DMC 310/);
    await findHeading('Something went wrong');
  });

  test('offers a way back', async () => {
    await pressButton('Go back');
    expect(await findHeading('Stock')).toBeVisible();
  });

  test('still exports the records as JSON', async () => {
    await pressButton('Export JSON');
    const [{ text }] = files.exportTextFile.mock.lastCall;
    expect(JSON.parse(text).threads).toMatchObject([{ brand: 'DMC', code: '310' }]);
  });

  test('shows an export error until an export succeeds', async () => {
    files.exportTextFile.mockRejectedValueOnce(new Error('No space left on device'));
    await pressButton('Export JSON');
    expect(await screen.findByText(EXPORT_FAILURE_MESSAGE)).toBeVisible();

    await pressButton('Export JSON');
    expect(screen.queryByText(EXPORT_FAILURE_MESSAGE)).not.toBeOnTheScreen();
  });
});

describe('a tab that throws', () => {
  beforeEach(async () => {
    await openTab('Match');
    await fillFields({ 'Target hex': '#000000' });
    await findHeading('Something went wrong');
  });

  test('returns to its initial state after Try again', async () => {
    await pressButton('Try again');
    expect(await findHeading('Find your closest color')).toBeVisible();
  });

  test('leaves the other tabs usable', async () => {
    await openTab('Stock');
    expect(await screen.findByLabelText(/^DMC 310/)).toBeVisible();
  });
});
