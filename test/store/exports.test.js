import { replaceWithBackup } from '../../src/domain/backup/commands';
import { exportBackupJson } from '../../src/store/exports';
import { FREE_ENTITLEMENT, LIFETIME_ENTITLEMENT, openTestStores } from '../support/testStores';
import { createBackup, Workspace } from '../support/workspace';
import { injectWriteFault } from '../support/writeFaults';

let stores, exportTextFile;

beforeEach(async () => {
  exportTextFile = jest.fn(async () => undefined);
  stores = await openTestStores({ files: { exportTextFile } });
  await stores.acceptEntitlement(LIFETIME_ENTITLEMENT);
});

const getExportedJson = () => JSON.parse(exportTextFile.mock.lastCall[0].text);
const getLastBackupAt = () => stores.preferencesStore.getState().preferences.lastBackupAt;

test('works on Free above the limits', async () => {
  const workspace = new Workspace();
  workspace.addThreads(51);
  await stores.executeCommand(replaceWithBackup(createBackup(workspace.records)));
  await stores.acceptEntitlement(FREE_ENTITLEMENT);
  await exportBackupJson(stores);
  expect(getExportedJson().threads).toHaveLength(51);
});

test('works when the database cannot be written', async () => {
  injectWriteFault(stores.connection);
  await exportBackupJson(stores);
  expect(getExportedJson().formatVersion).toBe(1);
});

test('does not carry the entitlement', async () => {
  await exportBackupJson(stores);
  expect(Object.keys(getExportedJson())).toEqual([
    'formatVersion',
    'exportedAt',
    'threads',
    'projects',
    'requirements',
    'shoppingChecks',
  ]);
});

test('records the date of the export', async () => {
  await exportBackupJson(stores);
  expect(getLastBackupAt()).toBe(getExportedJson().exportedAt);
});

test('records no date if the file cannot be written', async () => {
  exportTextFile.mockRejectedValue(new Error('No space left on device'));
  await expect(exportBackupJson(stores)).rejects.toThrow('No space left');
  expect(getLastBackupAt()).toBeNull();
});
