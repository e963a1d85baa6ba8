import { deleteAllRecords } from '../../src/domain/backup/commands';
import { addProject } from '../../src/domain/projects/commands';
import { addRequirement } from '../../src/domain/projects/requirements';
import { reserveSkeins } from '../../src/domain/projects/reservations';
import { receiveThread } from '../../src/domain/shopping/commands';
import { addThread, adjustOwnedSkeins } from '../../src/domain/stock/commands';
import { openTestStores } from '../support/testStores';
import {
  createProjectInput,
  createRequirementInput,
  createThreadInput,
} from '../support/workspace';

let stores, threadId, requirementId;

beforeEach(async () => {
  stores = await openTestStores();
  const executeForValue = async (command) => (await stores.executeCommand(command)).value;
  threadId = await executeForValue(addThread(createThreadInput({ ownedSkeins: 2 })));
  const projectId = await executeForValue(addProject(createProjectInput()));
  requirementId = await executeForValue(
    addRequirement(projectId, createRequirementInput({ neededSkeins: 5 })),
  );
});

const getOwnedSkeins = () => stores.getRecords().threads.get(threadId).ownedSkeins;
const getUndoOffer = () => stores.recordsStore.getState().undoOffer;
const executeTwice = (command) =>
  Promise.all([stores.executeCommand(command), stores.executeCommand(command)]);

describe('a double tap', () => {
  test('on Receive adds the shortfall once', async () => {
    await executeTwice(receiveThread('acme|310'));
    expect(getOwnedSkeins()).toBe(5);
  });

  test('on Reserve cannot reserve the same skeins twice', async () => {
    expect(await executeTwice(reserveSkeins(requirementId, 2))).toMatchObject([
      { ok: true },
      { ok: false },
    ]);
  });

  test('on Save creates one thread', async () => {
    const [, second] = await executeTwice(addThread(createThreadInput({ code: '321' })));
    expect(second.refusal.kind).toBe('duplicateThread');
  });

  test('on the stepper loses neither step', async () => {
    await executeTwice(adjustOwnedSkeins(threadId, 0.25));
    expect((await stores.readStoredRecords()).threads.get(threadId).ownedSkeins).toBe(2.5);
  });
});

describe('the write path', () => {
  test('commits each command before it publishes it or begins the next', async () => {
    const events = [];
    const { execAsync } = stores.connection;
    stores.connection.execAsync = (sql) => execAsync(sql).then(() => events.push(sql));
    stores.recordsStore.subscribe(() => events.push('publish'));
    await executeTwice(adjustOwnedSkeins(threadId, 1));
    expect(events).toEqual(['BEGIN', 'COMMIT', 'publish', 'BEGIN', 'COMMIT', 'publish']);
  });

  test('discards the writes of a command that throws, and runs the next', async () => {
    const failingResult = stores.executeCommand((draft) => {
      adjustOwnedSkeins(threadId, 5)(draft);
      throw new TypeError('Defect in a command');
    });
    const nextResult = stores.executeCommand(adjustOwnedSkeins(threadId, 1));
    await expect(failingResult).rejects.toThrow('Defect in a command');
    expect((await nextResult).value).toBe(3);
  });

  test('previews a command without changing memory or the database', async () => {
    expect(stores.previewCommand(deleteAllRecords()).changes.removed.threads).toHaveLength(1);
    expect(getOwnedSkeins()).toBe(2);
    expect(await stores.readStoredRecords()).toEqual(stores.getRecords());
  });
});

describe('Undo', () => {
  beforeEach(() =>
    stores.executeCommand(adjustOwnedSkeins(threadId, 1), (ownedSkeins) => `Now ${ownedSkeins}`),
  );

  test('is offered with the description of the change', () => {
    expect(getUndoOffer().description).toBe('Now 3');
  });

  test('reverses only the latest change, even when tapped twice', async () => {
    await stores.executeWithUndo(adjustOwnedSkeins(threadId, 4));
    await Promise.all([stores.undoLastChange(), stores.undoLastChange()]);
    expect(getOwnedSkeins()).toBe(3);
    expect(getUndoOffer()).toBeNull();
  });

  test('is withdrawn by a change that offers none', async () => {
    await stores.executeCommand(reserveSkeins(requirementId, 3));
    expect(getUndoOffer()).toBeNull();
  });

  test('does nothing if another change was queued before it', async () => {
    await Promise.all([
      stores.executeWithUndo(adjustOwnedSkeins(threadId, 4)),
      stores.undoLastChange(),
    ]);
    expect(getOwnedSkeins()).toBe(7);
  });

  test.each([
    ['is refused', -9],
    ['changes nothing', 0],
  ])('outlasts a command that %s', async (_, deltaSkeins) => {
    await stores.executeWithUndo(adjustOwnedSkeins(threadId, deltaSkeins));
    await stores.undoLastChange();
    expect(getOwnedSkeins()).toBe(2);
  });

  test('does nothing after its message was dismissed', async () => {
    stores.recordsStore.getState().dismissUndoOffer();
    await stores.undoLastChange();
    expect(getOwnedSkeins()).toBe(3);
  });

  test('completes if its message is dismissed while it is queued', async () => {
    const undoResult = stores.undoLastChange();
    stores.recordsStore.getState().dismissUndoOffer();
    await undoResult;
    expect(getOwnedSkeins()).toBe(2);
  });
});
