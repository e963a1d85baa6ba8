import { isDeepStrictEqual } from 'node:util';

import * as fc from 'fast-check';

import { replaceWithBackup } from '../../src/domain/backup/commands';
import { importStock } from '../../src/domain/import/commands';
import { addThread } from '../../src/domain/stock/commands';
import { planRows } from '../support/importRows';
import {
  COMMAND_NAMES,
  createRandomCommand,
  createSequenceArbitrary,
} from '../support/randomOperations';
import { LIFETIME_ENTITLEMENT, openTestStores } from '../support/testStores';
import { createBackup, createThreadInput, Workspace } from '../support/workspace';
import { injectWriteFault } from '../support/writeFaults';

function countStatements({ removed, added }) {
  return [...Object.values(removed), ...Object.values(added)].filter((rows) => rows.length > 0)
    .length;
}

/** Maps each command name to the sampled records and command that write the most statements. */
function findScenarios() {
  const scenarios = new Map();
  for (const operations of fc.sample(createSequenceArbitrary(150), { seed: 8, numRuns: 12 })) {
    const workspace = new Workspace();
    const snapshots = [];
    for (const operation of operations) {
      const { records } = workspace;
      snapshots.push(records);
      const command = createRandomCommand(operation, records, snapshots);
      const result = workspace.tryCommand(command);
      if (isDeepStrictEqual(workspace.records, records)) continue;
      const statementCount = countStatements(result.changes);
      if (statementCount > (scenarios.get(operation.name)?.statementCount ?? 0)) {
        scenarios.set(operation.name, { records, command, statementCount });
      }
    }
  }
  return scenarios;
}

/** Fails each statement of `write` in turn, from BEGIN to COMMIT, then lets it succeed. */
async function expectAtomicWrite(stores, write, hasAutomaticRollback) {
  const stateBefore = stores.recordsStore.getState();
  let failedSql = null;
  for (let failingIndex = 0; failedSql !== 'COMMIT'; failingIndex += 1) {
    const removeFault = injectWriteFault(stores.connection, { failingIndex, hasAutomaticRollback });
    await expect(write()).rejects.toThrow();
    failedSql = removeFault();
    expect(failedSql).toMatch(failingIndex === 0 ? /^BEGIN/ : /^(DELETE|INSERT|COMMIT)/);
    expect(stores.recordsStore.getState()).toBe(stateBefore);
    expect(await stores.readStoredRecords()).toEqual(stateBefore.records);
  }

  await write();
  expect(stores.getRecords()).not.toEqual(stateBefore.records);
  expect(await stores.readStoredRecords()).toEqual(stores.getRecords());
}

function createLargeImport(records, rowCount) {
  const rows = Array.from({ length: rowCount }, (_, index) => ({
    brand: 'Bulk',
    code: `${index}`,
    hex: '#112233',
  }));
  return importStock(planRows(records, rows).entries, 'add');
}

const scenarios = findScenarios();

describe.each([
  ['leaves the transaction open', false],
  ['rolls the transaction back', true],
])('when a failed statement %s', (_, hasAutomaticRollback) => {
  async function expectAtomicCommandAndUndo(stores, command) {
    const records = stores.getRecords();
    await expectAtomicWrite(stores, () => stores.executeWithUndo(command), hasAutomaticRollback);
    await expectAtomicWrite(stores, stores.undoLastChange, hasAutomaticRollback);
    expect(stores.getRecords()).toEqual(records);
  }

  test.each(COMMAND_NAMES)('%s and its Undo change nothing, and can be retried', async (name) => {
    const { records, command } = scenarios.get(name);
    const stores = await openTestStores();
    await stores.acceptEntitlement(LIFETIME_ENTITLEMENT);
    await stores.executeCommand(replaceWithBackup(createBackup(records)));
    await expectAtomicCommandAndUndo(stores, command);
  });

  test('an import of several batches saves none of them', async () => {
    const stores = await openTestStores();
    await stores.acceptEntitlement(LIFETIME_ENTITLEMENT);
    await expectAtomicCommandAndUndo(stores, createLargeImport(stores.getRecords(), 501));
  });
});

test('a database that is really full saves nothing, and accepts a smaller write', async () => {
  const stores = await openTestStores();
  await stores.acceptEntitlement(LIFETIME_ENTITLEMENT);
  // SQLite raises a maximum below the current page count to that count.
  await stores.connection.execAsync('PRAGMA max_page_count = 1');
  await expect(
    stores.executeCommand(createLargeImport(stores.getRecords(), 200)),
  ).rejects.toThrow();

  await stores.executeCommand(addThread(createThreadInput()));
  expect([...stores.getRecords().threadsByKey.keys()]).toEqual(['acme|310']);
  expect(await stores.readStoredRecords()).toEqual(stores.getRecords());
});
