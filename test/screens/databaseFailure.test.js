import { screen } from '@testing-library/react-native';

import { createSqliteConnection } from '../support/sqliteConnection';
import { findHeading, pressButton } from './support/actions';
import { renderApp } from './support/renderApp';

test('an unreadable database is reported with its error', async () => {
  const connection = await createSqliteConnection(new Uint8Array(4096).fill(0xff));

  await renderApp({ connection });

  expect(await findHeading('Your records can’t be opened')).toBeVisible();
  expect(screen.getByText(/file is not a database/)).toBeVisible();
});

test('a database from a newer version asks for an update and is left unchanged', async () => {
  const connection = await createSqliteConnection();
  await connection.execAsync('CREATE TABLE fabrics (id TEXT); PRAGMA user_version = 99');
  const bytes = await connection.serializeAsync();

  await renderApp({ connection });

  expect(await findHeading('Update Skeinery')).toBeVisible();
  expect(await connection.serializeAsync()).toEqual(bytes);
});

test('Try again opens a database that has become readable', async () => {
  const openConnection = jest
    .fn(createSqliteConnection)
    .mockRejectedValueOnce(new Error('disk I/O error'));
  await renderApp({ openConnection });

  await pressButton('Try again');

  expect(await findHeading('No threads yet')).toBeVisible();
});
