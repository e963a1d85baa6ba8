import type { Connection } from './connection';
import { CREATE_TABLES } from './migrations/001-create-tables';

/** Migration N upgrades version N - 1 to N. Append only: released migrations never change. */
const MIGRATIONS: readonly string[] = [CREATE_TABLES];

export class NewerDatabaseError extends Error {
  override readonly name = 'NewerDatabaseError';
}

/** Configures `connection` and applies pending migrations. Leaves a newer database untouched. */
export async function migrateDatabase(connection: Connection): Promise<void> {
  const row = await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const databaseVersion = row?.user_version ?? 0;
  if (databaseVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(
      `Database version ${databaseVersion} exceeds supported version ${MIGRATIONS.length}`,
    );
  }
  // The journal mode is stored in the file, so opening an existing one needs no write.
  if (databaseVersion === 0) await connection.execAsync('PRAGMA journal_mode = WAL');
  await connection.execAsync('PRAGMA foreign_keys = ON');
  for (const [index, migration] of MIGRATIONS.entries()) {
    const version = index + 1;
    if (version <= databaseVersion) continue;
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${migration} PRAGMA user_version = ${version};`),
    );
  }
}
