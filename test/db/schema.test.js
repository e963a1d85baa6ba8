import { replaceWithBackup } from '../../src/domain/backup/commands';
import { setShoppingCheck } from '../../src/domain/shopping/commands';
import { LIFETIME_ENTITLEMENT, openTestStores } from '../support/testStores';
import { createBackup, Workspace } from '../support/workspace';

let stores;

beforeEach(async () => {
  const workspace = new Workspace();
  workspace.addThread({ code: '310', ownedSkeins: 2 });
  workspace.addThread({ code: '321' });
  workspace.addRequirement({ code: '310', neededSkeins: 4, reservedSkeins: 1, consumedSkeins: 1 });
  workspace.runCommand(setShoppingCheck('acme|310', true));
  stores = await openTestStores();
  await stores.acceptEntitlement(LIFETIME_ENTITLEMENT);
  await stores.executeCommand(replaceWithBackup(createBackup(workspace.records)));
});

test.each([
  ['UNIQUE', "UPDATE threads SET key = 'acme|310'"],
  ['UNIQUE', "UPDATE threads SET id = 'same'"],
  ['UNIQUE', 'INSERT INTO shoppingChecks SELECT * FROM shoppingChecks'],
  ['NOT NULL', 'UPDATE threads SET id = NULL'],
  ['NOT NULL', 'UPDATE threads SET labL = NULL'],
  ['CHECK', "UPDATE threads SET brand = ''"],
  ['CHECK', "UPDATE threads SET code = ''"],
  ['CHECK', "UPDATE threads SET hex = '#aa3355'"],
  ['CHECK', 'UPDATE threads SET ownedSkeins = -0.25'],
  ['CHECK', 'UPDATE threads SET ownedSkeins = 1.1'],
  ['CHECK', "UPDATE projects SET name = ''"],
  ['CHECK', "UPDATE projects SET status = 'archived'"],
  ['CHECK', "UPDATE requirements SET hex = '#FFF'"],
  ['CHECK', 'UPDATE requirements SET neededSkeins = 0, reservedSkeins = 0, consumedSkeins = 0'],
  ['CHECK', 'UPDATE requirements SET neededSkeins = 1.75'],
  ['CHECK', 'UPDATE requirements SET neededSkeins = 4.1'],
  ['CHECK', 'UPDATE requirements SET reservedSkeins = -1'],
  ['CHECK', 'UPDATE requirements SET reservedSkeins = 0.1'],
  ['CHECK', 'UPDATE requirements SET consumedSkeins = -1'],
  ['CHECK', 'UPDATE requirements SET consumedSkeins = 0.1'],
  ['CHECK', 'UPDATE requirements SET threadId = NULL'],
  ['CHECK', 'UPDATE shoppingChecks SET checked = 2'],
  ['CHECK', 'UPDATE entitlementCache SET id = 2'],
  ['CHECK', "INSERT INTO preferences VALUES (1, '{')"],
  ['FOREIGN KEY', "UPDATE requirements SET projectId = 'missing'"],
  ['FOREIGN KEY', "UPDATE requirements SET threadId = 'missing'"],
  ['FOREIGN KEY', 'DELETE FROM projects'],
  ['FOREIGN KEY', 'DELETE FROM threads'],
])('a %s constraint refuses: %s', async (constraint, sql) => {
  await expect(stores.connection.runAsync(sql)).rejects.toThrow(`${constraint} constraint failed`);
});

test('a defective command that orphans a requirement fails at COMMIT and changes nothing', async () => {
  const records = stores.getRecords();
  const [project] = records.projects.values();
  await expect(stores.executeCommand((draft) => draft.deleteProject(project))).rejects.toThrow(
    'FOREIGN KEY',
  );
  expect(stores.getRecords()).toBe(records);
  expect(await stores.readStoredRecords()).toEqual(records);
});
