import * as fc from 'fast-check';

import { THREAD_FIELDS } from '../../src/domain/fields';
import { importStock } from '../../src/domain/import/commands';
import { addProject } from '../../src/domain/projects/commands';
import { listRecords } from '../../src/domain/records';
import { addThread, updateThread } from '../../src/domain/stock/commands';
import { grayArbitrary, hexArbitrary } from '../support/colorArbitraries';
import { planRows } from '../support/importRows';
import { LIFETIME_ENTITLEMENT, openTestStores } from '../support/testStores';
import { createBackup, createProjectInput, createThreadInput } from '../support/workspace';

let stores;

beforeEach(async () => {
  stores = await openTestStores();
});

test.each([
  "'); DROP TABLE threads; --",
  `Nan's "best" \\ red`,
  '? ?1 :name $id %_',
  '🧵 👩‍👩‍👧 刺繍 خيط',
  'two\r\nlines\tand a tab',
  '{"a": [1]}',
  'null',
  '007',
  '1e5',
])('the text %j stays the same text in every field', async (text) => {
  const threadFields = { brand: text, code: text, name: text, dyeLot: text, notes: text };
  const projectFields = { name: text, notes: text };
  await stores.executeCommand(addThread(createThreadInput(threadFields)));
  await stores.executeCommand(addProject(createProjectInput(projectFields)));
  expect(listRecords(await stores.readStoredRecords())).toMatchObject({
    threads: [threadFields],
    projects: [projectFields],
  });
});

test('any text that a field accepts survives the database and a backup', async () => {
  const { value: id } = await stores.executeCommand(addThread(createThreadInput()));
  const characterArbitrary = fc.oneof(
    { weight: 10, arbitrary: fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }) },
    { weight: 10, arbitrary: fc.nat(0x7f).map((code) => String.fromCharCode(code)) },
    { weight: 1, arbitrary: fc.constantFrom('\0', '\uD83E', '\uDDF5', '\uFEFF', '\u2028') },
  );
  const property = fc.asyncProperty(fc.string({ unit: characterArbitrary }), async (text) => {
    const { ok, value: notes } = THREAD_FIELDS.notes(text);
    fc.pre(ok);
    await stores.executeCommand(updateThread(id, createThreadInput({ notes })));
    expect(createBackup(await stores.readStoredRecords()).threads).toMatchObject([{ notes }]);
  });
  await fc.assert(property, { seed: 9, numRuns: 300 });
});

test('Lab values are read back exactly, across several insert batches', async () => {
  const hexes = fc.sample(fc.oneof(hexArbitrary, grayArbitrary), { seed: 10, numRuns: 1001 });
  const rows = hexes.map((hex, index) => ({ brand: 'Acme', code: `${index}`, hex }));
  await stores.acceptEntitlement(LIFETIME_ENTITLEMENT);
  await stores.executeCommand(importStock(planRows(stores.getRecords(), rows).entries, 'add'));
  const { threads } = await stores.readStoredRecords();
  expect(threads.size).toBe(1001);
  expect(threads).toEqual(stores.getRecords().threads);
});
