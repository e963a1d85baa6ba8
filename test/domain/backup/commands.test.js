import {
  deleteAllRecords,
  mergeBackup,
  replaceWithBackup,
} from '../../../src/domain/backup/commands';
import { updateProject } from '../../../src/domain/projects/commands';
import { removeRequirement, updateRequirement } from '../../../src/domain/projects/requirements';
import { consumeSkeins } from '../../../src/domain/projects/reservations';
import { EMPTY_RECORDS, listRecords } from '../../../src/domain/records';
import { setShoppingCheck } from '../../../src/domain/shopping/commands';
import { listCheckedKeys } from '../../../src/domain/shopping/shoppingList';
import { updateThread } from '../../../src/domain/stock/commands';
import {
  createBackup,
  createRequirementInput,
  createThreadInput,
  Workspace,
} from '../../support/workspace';

const KEY = 'acme|310';
let source, threadId, projectId, requirementId, backup;

beforeEach(() => {
  source = new Workspace();
  threadId = source.addThread({ name: 'Black', dyeLot: 'A1', ownedSkeins: 3 });
  projectId = source.addProject();
  requirementId = source.addRequirement({ projectId, neededSkeins: 5, reservedSkeins: 2 });
  source.runCommand(setShoppingCheck(KEY, true));
  backup = createBackup(source.records);
});

test('Delete all data leaves no records', () => {
  source.runCommand(deleteAllRecords());
  expect(source.records).toEqual(EMPTY_RECORDS);
});

describe('on another phone', () => {
  let target;

  beforeEach(() => {
    target = new Workspace();
  });

  test('Replace removes the local records and keeps the ids and timestamps of the backup', () => {
    target.addThreads(2);
    target.addThread({ hex: '#FFFFFF' });
    target.addRequirement({ reservedSkeins: 1 });
    target.runCommand(replaceWithBackup(backup));
    expect(target.records).toEqual(source.records);
  });

  test('Merge into empty records adds everything', () => {
    target.runCommand(mergeBackup(backup));
    expect(target.records).toEqual(source.records);
  });

  test('Merge keeps the local fields of a thread with the same key, and fills blank ones', () => {
    const localFields = { brand: 'ACME', name: 'Jet', hex: '#111111' };
    const id = target.addThread(localFields);
    target.runCommand(mergeBackup(backup));
    expect(listRecords(target.records).threads).toMatchObject([
      { id, ...localFields, dyeLot: 'A1' },
    ]);
  });

  test.each([
    [1, 3],
    [4, 4],
  ])('Merge of 3 skeins into %d keeps %d', (ownedSkeins, expected) => {
    const id = target.addThread({ ownedSkeins });
    target.runCommand(mergeBackup(backup));
    expect(target.getThread(id).ownedSkeins).toBe(expected);
  });

  test('Merge links an incoming requirement to the local thread', () => {
    const localId = target.addThread({ hex: '#111111' });
    target.runCommand(mergeBackup(backup));
    expect(target.getRequirement(requirementId)).toMatchObject({
      threadId: localId,
      hex: '#111111',
    });
  });

  test('Merge trims an incoming reservation to what is available', () => {
    target.addThread({ ownedSkeins: 3 });
    const localId = target.addRequirement({ neededSkeins: 3, reservedSkeins: 2.5 });
    target.runCommand(mergeBackup(backup));
    expect(target.getRequirement(localId).reservedSkeins).toBe(2.5);
    expect(target.getRequirement(requirementId).reservedSkeins).toBe(0.5);
  });

  test('Merge drops an incoming check whose row does not exist', () => {
    target.addThread({ ownedSkeins: 5 });
    target.runCommand(mergeBackup(backup));
    expect(target.records.shoppingChecks.size).toBe(0);
  });

  test('Merge adds both of two incoming rows of one thread', () => {
    source.addRequirement({ projectId, code: '311' });
    source.runCommand(
      updateThread(threadId, createThreadInput({ code: '311' }), {
        requirementsOnRename: 'follow',
      }),
    );
    target.runCommand(mergeBackup(createBackup(source.records)));
    expect(listRecords(target.records).requirements).toMatchObject([
      { code: '311' },
      { code: '311' },
    ]);
  });

  test('Merge reports the records added, counts raised and reservations trimmed', () => {
    source.addThreads(3);
    source.addRequirement({ projectId, code: '321' });
    target.addThread({ ownedSkeins: 2 });
    target.addRequirement({ reservedSkeins: 2 });
    expect(target.runCommand(mergeBackup(createBackup(source.records)))).toEqual({
      addedThreadCount: 3,
      addedProjectCount: 1,
      addedRequirementCount: 2,
      raisedThreadCount: 1,
      trimmedReservationCount: 1,
    });
  });
});

describe('merging an older backup of the same records', () => {
  test('brings back skeins used since, and keeps the local requirement', () => {
    source.runCommand(consumeSkeins(requirementId, 1));
    source.runCommand(mergeBackup(backup));
    expect(source.getThread(threadId).ownedSkeins).toBe(3);
    expect(source.getRequirement(requirementId)).toMatchObject({
      reservedSkeins: 1,
      consumedSkeins: 1,
    });
  });

  test('gives a new id to an incoming thread whose id a renamed thread has', () => {
    source.runCommand(
      updateThread(threadId, createThreadInput({ code: '311' }), { requirementsOnRename: 'keep' }),
    );
    source.runCommand(mergeBackup(backup));
    expect(source.getThread(threadId).code).toBe('311');
    expect(source.records.threadsByKey.get(KEY).id).not.toBe(threadId);
  });

  test('keeps the local fields of a project with the same id', () => {
    source.runCommand(updateProject(projectId, { name: 'Renamed', status: 'paused' }));
    source.runCommand(mergeBackup(backup));
    expect(listRecords(source.records).projects).toMatchObject([
      { name: 'Renamed', status: 'paused' },
    ]);
  });

  test('matches a requirement by id, even if its key changed', () => {
    source.runCommand(updateRequirement(requirementId, createRequirementInput({ code: '321' })));
    source.runCommand(mergeBackup(backup));
    expect(listRecords(source.records).requirements).toMatchObject([{ code: '321' }]);
  });

  test('matches a requirement by project and key, even if its id changed', () => {
    source.runCommand(removeRequirement(requirementId));
    const id = source.addRequirement({ projectId, neededSkeins: 1 });
    source.runCommand(mergeBackup(backup));
    expect(listRecords(source.records).requirements).toMatchObject([{ id, neededSkeins: 1 }]);
  });

  test('reserves nothing in a project that has since been finished', () => {
    source.runCommand(removeRequirement(requirementId));
    source.runCommand(updateProject(projectId, { status: 'finished' }));
    source.runCommand(mergeBackup(backup));
    expect(source.getRequirement(requirementId)).toMatchObject({
      neededSkeins: 5,
      reservedSkeins: 0,
    });
  });

  test('keeps a row unchecked that was unchecked locally', () => {
    source.runCommand(setShoppingCheck(KEY, false));
    source.runCommand(mergeBackup(backup));
    expect(listCheckedKeys(source.records)).toEqual([]);
  });
});
