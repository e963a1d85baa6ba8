import { renderAsync } from '@testing-library/react-native';

import { App } from '../../../App';
import { createSqliteConnection } from '../../support/sqliteConnection';
import { createTestServices } from '../../support/testStores';

/** Renders the whole app on `connection`, by default a new database, and returns its services. */
export async function renderApp({ connection, ...serviceOverrides } = {}) {
  const database = connection ?? (await createSqliteConnection());
  const services = createTestServices(database, {
    files: { exportTextFile: jest.fn(), deleteTemporaryFiles: jest.fn() },
    photos: { deleteTemporaryFiles: jest.fn() },
    ...serviceOverrides,
  });
  await renderAsync(<App services={services} />);
  return { ...services, connection: database };
}
