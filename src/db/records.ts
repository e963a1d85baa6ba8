import type { ChangeSet } from '../domain/draft';
import type { RecordLists } from '../domain/records';
import type { Connection } from './connection';
import { projectsTable } from './projects';
import { requirementsTable } from './requirements';
import { shoppingChecksTable } from './shoppingChecks';
import { threadsTable } from './threads';

export async function readRecordLists(connection: Connection): Promise<RecordLists> {
  const [threads, projects, requirements, shoppingChecks] = await Promise.all([
    threadsTable.readAll(connection),
    projectsTable.readAll(connection),
    requirementsTable.readAll(connection),
    shoppingChecksTable.readAll(connection),
  ]);
  return { threads, projects, requirements, shoppingChecks };
}

/** Commits in one transaction. Deleting first lets two threads exchange their unique keys. */
export function commitChanges(
  connection: Connection,
  { removed, added }: ChangeSet,
): Promise<void> {
  return connection.withTransactionAsync(async () => {
    await shoppingChecksTable.deleteRows(connection, removed.shoppingChecks);
    await requirementsTable.deleteRows(connection, removed.requirements);
    await projectsTable.deleteRows(connection, removed.projects);
    await threadsTable.deleteRows(connection, removed.threads);

    await threadsTable.insertRows(connection, added.threads);
    await projectsTable.insertRows(connection, added.projects);
    await requirementsTable.insertRows(connection, added.requirements);
    await shoppingChecksTable.insertRows(connection, added.shoppingChecks);
  });
}
