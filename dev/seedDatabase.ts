import type { Connection } from '../src/db/connection';
import { migrateDatabase } from '../src/db/migrate';
import { commitChanges } from '../src/db/records';
import { EMPTY_RECORDS, listRecords } from '../src/domain/records';
import { createSampleRecords, type SampleOptions } from './sampleData';

export async function seedEmptyDatabase(
  connection: Connection,
  options: SampleOptions,
  createId: () => string,
): Promise<void> {
  await migrateDatabase(connection);
  const existingRow = await connection.getFirstAsync(
    'SELECT id FROM threads UNION ALL SELECT id FROM projects LIMIT 1',
  );
  if (existingRow) return;
  await commitChanges(connection, {
    removed: listRecords(EMPTY_RECORDS),
    added: listRecords(createSampleRecords(options, createId)),
  });
}
