import { screen, within } from '@testing-library/react-native';

import { WRITE_FAILURE_MESSAGE } from '../../src/hooks/useStatusMessages';
import { injectWriteFault } from '../support/writeFaults';
import {
  addProject,
  addThread,
  confirmSheet,
  fillFields,
  findSheet,
  pressButton,
} from './support/actions';
import { renderApp } from './support/renderApp';

let connection;

beforeEach(async () => {
  ({ connection } = await renderApp());
});

describe('a failed write in an editor', () => {
  beforeEach(async () => {
    await pressButton('Add thread');
    await fillFields({ Code: '310', Notes: 'Top drawer' });
    injectWriteFault(connection, { failingIndex: 1 });
    await pressButton('Save');
  });

  test('shows an error, keeps the text and stores nothing', async () => {
    expect(await screen.findByText(WRITE_FAILURE_MESSAGE)).toBeVisible();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Top drawer');
    expect(await connection.getAllAsync('SELECT code FROM threads')).toEqual([]);
  });

  test('does not affect the next write', async () => {
    await screen.findByText(WRITE_FAILURE_MESSAGE);
    await pressButton('Save');
    expect(await screen.findByLabelText(/^DMC 310, Black, owned 1/)).toBeVisible();
    expect(screen.queryByText(WRITE_FAILURE_MESSAGE)).not.toBeOnTheScreen();
    expect(await connection.getAllAsync('SELECT code FROM threads')).toEqual([{ code: '310' }]);
  });
});

describe('a failed write in a sheet', () => {
  let sheet;

  beforeEach(async () => {
    await addThread({ Code: '310', 'Owned skeins': '2' });
    await addProject('Fox', { Code: '310', 'Needed skeins': '2' });
    await pressButton('Reserve');
    await fillFields({ Skeins: '1.5' });
    sheet = within(await findSheet());
    injectWriteFault(connection, { failingIndex: 2 });
    await pressButton('Reserve', sheet);
  });

  test('shows the error in the sheet and keeps the quantity', async () => {
    expect(await sheet.findByText(WRITE_FAILURE_MESSAGE)).toBeVisible();
    expect(sheet.getByLabelText('Skeins')).toHaveDisplayValue('1.5');
  });

  test('does not affect the next write', async () => {
    await sheet.findByText(WRITE_FAILURE_MESSAGE);
    await confirmSheet('Reserve');
    expect(await screen.findByText('2 needed · 1.5 reserved · 0 consumed')).toBeVisible();
  });
});
