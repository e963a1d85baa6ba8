import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { EMPTY_RECORDS, listRecords } from '../../src/domain/records';
import { receiveAllChecked } from '../../src/domain/shopping/commands';
import { openStores } from '../../src/store/openStores';
import { assertInvariants } from '../support/invariants';
import { createSqliteConnection } from '../support/sqliteConnection';
import { createTestServices, LIFETIME_ENTITLEMENT, openTestStores } from '../support/testStores';
import { injectWriteFault } from '../support/writeFaults';

// Written by release 1.0.0. Every later release must open it, so it must never be regenerated.
const VERSION_1_BYTES = readFileSync(join(__dirname, '../fixtures/database-v1.sqlite'));
const PAGE_SIZE = 1024;
const USER_VERSION_OFFSET = 60;
const READ_ONLY_SQL_PATTERN = /^(SELECT [^;]*|PRAGMA user_version|PRAGMA foreign_keys = ON)$/;

describe('a version 1 database', () => {
  let stores, lists;

  beforeEach(async () => {
    stores = await openTestStores({ connection: await createSqliteConnection(VERSION_1_BYTES) });
    lists = listRecords(stores.getRecords());
  });

  test('keeps every thread and its count', () => {
    expect(
      Object.fromEntries(lists.threads.map((thread) => [thread.key, thread.ownedSkeins])),
    ).toEqual({
      'dmc|310': 4.5,
      'dmc|321': 1.25,
      'anchor|2': 0,
      'a\\|b|écru': 0.75,
    });
  });

  test('keeps every field of a thread', () => {
    expect(stores.getRecords().threadsByKey.get('dmc|321')).toMatchObject({
      id: '00000000-0000-4000-8000-000000000001',
      brand: 'DMC',
      code: '321',
      name: 'Red',
      hex: '#C72B3B',
      dyeLot: '007',
      notes: 'Nan\'s "best" red 🧵\nTop drawer',
      createdAt: '2026-03-14T09:00:00.000Z',
      updatedAt: '2026-03-14T09:00:00.000Z',
    });
  });

  test('keeps a project of every status', () => {
    expect(Object.fromEntries(lists.projects.map(({ name, status }) => [name, status]))).toEqual({
      Sampler: 'active',
      Roses: 'paused',
      Birds: 'planned',
      Bookmark: 'finished',
    });
  });

  test('keeps the needed, reserved and consumed counts', () => {
    const counts = lists.requirements.map((requirement) => [
      `${stores.getRecords().projects.get(requirement.projectId).name} ${requirement.code}`,
      [requirement.neededSkeins, requirement.reservedSkeins, requirement.consumedSkeins],
    ]);
    expect(Object.fromEntries(counts)).toEqual({
      'Sampler 310': [3, 1.5, 0.5],
      'Sampler 321': [2, 0, 0],
      'Sampler 797': [0.25, 0, 0],
      'Roses 321': [1, 1, 0],
      'Bookmark 310': [1, 0, 1],
    });
  });

  test('keeps the shopping checks', () => {
    expect(
      Object.fromEntries(lists.shoppingChecks.map(({ key, checked }) => [key, checked])),
    ).toEqual({ 'dmc|797': true, 'dmc|321': false });
  });

  test('keeps the entitlement cache', () => {
    expect(stores.entitlementStore.getState().cache).toEqual({
      ...LIFETIME_ENTITLEMENT,
      checkedAt: '2026-03-14T09:00:00.000Z',
    });
  });

  test('keeps the preferences', () => {
    expect(stores.preferencesStore.getState().preferences).toMatchObject({
      paletteName: 'Harbor',
      stockLayout: 'grid',
    });
  });

  test('accepts a write and keeps the invariants', async () => {
    await stores.executeCommand(receiveAllChecked());
    const records = await stores.readStoredRecords();
    expect(records.threadsByKey.get('dmc|797').ownedSkeins).toBe(1);
    assertInvariants(records);
  });
});

describe('a database that cannot be used', () => {
  function createNewerBytes() {
    const bytes = Buffer.from(VERSION_1_BYTES);
    bytes.writeUInt32BE(999, USER_VERSION_OFFSET);
    return bytes;
  }

  test.each([
    ['from a newer version', 'newerVersion', createNewerBytes()],
    ['that is not SQLite', 'unreadable', Buffer.from('not a database\n'.repeat(200))],
    ['that is truncated', 'unreadable', VERSION_1_BYTES.subarray(0, 5 * PAGE_SIZE)],
    [
      'with a corrupt table page',
      'unreadable',
      Buffer.from(VERSION_1_BYTES).fill(0xff, PAGE_SIZE, 2 * PAGE_SIZE),
    ],
  ])('a file %s is reported as %s and is only read', async (_, reason, bytes) => {
    const connection = await createSqliteConnection(bytes);
    const spies = ['execAsync', 'runAsync', 'getFirstAsync'].map((name) =>
      jest.spyOn(connection, name),
    );
    expect(await openStores(createTestServices(connection))).toMatchObject({
      ok: false,
      failure: { reason },
    });
    // sql.js cannot export a corrupt file, so its statements are checked instead of its bytes.
    const statements = spies.flatMap((spy) => spy.mock.calls.map(([sql]) => sql));
    expect(statements.filter((sql) => !READ_ONLY_SQL_PATTERN.test(sql))).toEqual([]);
  });

  test('a file from a newer version is left byte-identical', async () => {
    const bytes = createNewerBytes();
    const connection = await createSqliteConnection(bytes);
    await openStores(createTestServices(connection));
    expect(bytes.equals(await connection.serializeAsync())).toBe(true);
  });

  test('a connection that cannot be opened is reported with its error', async () => {
    const openConnection = () => Promise.reject(new Error('database is locked'));
    const { failure } = await openStores(createTestServices(null, { openConnection }));
    expect(failure).toEqual({ reason: 'unreadable', detail: expect.stringContaining('locked') });
  });
});

test.each([0, 1, 2, 3, 4])(
  'a first launch that fails at statement %d succeeds the next time',
  async (failingIndex) => {
    const connection = await createSqliteConnection();
    injectWriteFault(connection, { failingIndex });
    expect((await openStores(createTestServices(connection))).ok).toBe(false);
    expect((await openTestStores({ connection })).getRecords()).toEqual(EMPTY_RECORDS);
  },
);
