import {
  addThread,
  adjustOwnedSkeins,
  deleteThreads,
  updateThread,
} from '../../../src/domain/stock/commands';
import { getAvailableSkeins } from '../../../src/domain/stock/counts';
import { createThreadInput, Workspace } from '../../support/workspace';

let workspace;
let threadId;

beforeEach(() => {
  workspace = new Workspace();
  threadId = workspace.addThread({ brand: 'Acme', code: '310', ownedSkeins: 2 });
});

function editThread(overrides, choices) {
  return updateThread(threadId, createThreadInput(overrides), choices);
}

describe('adding a thread', () => {
  test('makes all of its skeins available', () => {
    expect(getAvailableSkeins(workspace.records, 'acme|310')).toBe(2);
  });

  test('refuses a duplicate in another case, and identifies the existing thread', () => {
    const refusal = workspace.getRefusal(
      addThread(createThreadInput({ brand: 'acme', code: '310 ' })),
    );
    expect(refusal).toEqual({ kind: 'duplicateThread', message: 'Already in stock', threadId });
  });

  test('accepts the same code under another brand', () => {
    workspace.addThread({ brand: 'Zenith', code: '310' });
    expect(workspace.records.threads.size).toBe(2);
  });

  test('links the requirements that have its key', () => {
    const requirementId = workspace.addRequirement({ code: '321', hex: '#FF0000' });
    const addedId = workspace.addThread({ brand: 'ACME', code: '321', hex: '#CC0000' });
    expect(workspace.getRequirement(requirementId)).toMatchObject({
      threadId: addedId,
      hex: '#CC0000',
      reservedSkeins: 0,
    });
  });
});

describe('editing a thread', () => {
  test('recomputes Lab from the new hex', () => {
    workspace.runCommand(editThread({ hex: '#FF0000' }));
    expect(workspace.getThread(threadId)).toMatchObject({
      labL: expect.closeTo(53.24),
      labA: expect.closeTo(80.09),
      labB: expect.closeTo(67.2),
    });
  });

  test('advances updatedAt and keeps createdAt', () => {
    const { createdAt } = workspace.getThread(threadId);
    workspace.runCommand(editThread({ notes: 'Top drawer' }));
    const thread = workspace.getThread(threadId);
    expect(thread.createdAt).toBe(createdAt);
    expect(Date.parse(thread.updatedAt)).toBeGreaterThan(Date.parse(createdAt));
  });

  test('leaves the record untouched when no field differs', () => {
    const thread = workspace.getThread(threadId);
    workspace.runCommand(editThread({}));
    expect(workspace.getThread(threadId)).toBe(thread);
  });

  test('carries a new hex to its requirements', () => {
    const requirementId = workspace.addRequirement();
    workspace.runCommand(editThread({ hex: '#222222' }));
    expect(workspace.getRequirement(requirementId).hex).toBe('#222222');
  });

  test('is refused once the thread is deleted', () => {
    workspace.runCommand(deleteThreads([threadId]));
    expect(workspace.getRefusal(editThread({})).kind).toBe('missingRecord');
  });

  test('steps the owned count by a quarter skein', () => {
    expect(workspace.runCommand(adjustOwnedSkeins(threadId, -0.25))).toBe(1.75);
    expect(workspace.getThread(threadId).ownedSkeins).toBe(1.75);
  });

  test.each([-2.25, 0.1, 9998])('refuses to change 2 owned skeins by %d', (deltaSkeins) => {
    expect(workspace.getRefusal(adjustOwnedSkeins(threadId, deltaSkeins)).kind).toBe(
      'invalidQuantity',
    );
  });
});

describe('lowering owned below reserved', () => {
  let activeRequirementId;
  let pausedRequirementId;

  beforeEach(() => {
    const projectId = workspace.addProject({ name: 'Roses', status: 'paused' });
    activeRequirementId = workspace.addRequirement({ reservedSkeins: 1 });
    pausedRequirementId = workspace.addRequirement({ projectId, reservedSkeins: 1 });
  });

  test('is refused with the project names and the skeins to release', () => {
    expect(workspace.getRefusal(editThread({ ownedSkeins: 0.5 }))).toEqual({
      kind: 'ownedBelowReserved',
      excessSkeins: 1.5,
      message: expect.stringContaining('Roses and Sampler'),
    });
  });

  test('is also refused for the stepper', () => {
    expect(workspace.getRefusal(adjustOwnedSkeins(threadId, -0.25)).excessSkeins).toBe(0.25);
  });

  test('releases only the excess on request, from inactive projects first', () => {
    workspace.runCommand(editThread({ ownedSkeins: 0.5 }, { shouldReleaseExcess: true }));
    expect(workspace.getThread(threadId).ownedSkeins).toBe(0.5);
    expect(workspace.getRequirement(pausedRequirementId).reservedSkeins).toBe(0);
    expect(workspace.getRequirement(activeRequirementId).reservedSkeins).toBe(0.5);
  });
});

describe('changing the key of a thread that a project lists', () => {
  let requirementId;

  beforeEach(() => {
    requirementId = workspace.addRequirement({ reservedSkeins: 1 });
  });

  test('names the projects and asks for a choice', () => {
    expect(workspace.getRefusal(editThread({ code: '311' }))).toEqual({
      kind: 'renameNeedsChoice',
      message: expect.stringContaining('Sampler'),
    });
  });

  test('unlinks and releases requirements that keep the old code', () => {
    workspace.runCommand(
      editThread({ code: '311', hex: '#222222' }, { requirementsOnRename: 'keep' }),
    );
    expect(workspace.getRequirement(requirementId)).toMatchObject({
      code: '310',
      hex: '#000000',
      threadId: null,
      reservedSkeins: 0,
    });
  });

  test('keeps the reservation of requirements that follow the thread', () => {
    workspace.runCommand(editThread({ code: '311' }, { requirementsOnRename: 'follow' }));
    expect(workspace.getRequirement(requirementId)).toMatchObject({
      code: '311',
      threadId,
      reservedSkeins: 1,
    });
  });

  test('still refuses owned below the reservations that follow', () => {
    const command = editThread({ code: '311', ownedSkeins: 0 }, { requirementsOnRename: 'follow' });
    expect(workspace.getRefusal(command).kind).toBe('ownedBelowReserved');
  });

  test('links the requirements that already have the new key', () => {
    const unlinkedId = workspace.addRequirement({ code: '311' });
    workspace.runCommand(editThread({ code: '311' }, { requirementsOnRename: 'keep' }));
    expect(workspace.getRequirement(unlinkedId).threadId).toBe(threadId);
  });

  test('refuses the key of another thread', () => {
    const otherId = workspace.addThread({ code: '311' });
    expect(workspace.getRefusal(editThread({ code: '311' }))).toMatchObject({
      message: 'Already in stock',
      threadId: otherId,
    });
  });

  test('asks nothing when only the letter case changes', () => {
    workspace.runCommand(editThread({ brand: 'ACME' }));
    expect(workspace.getRequirement(requirementId)).toMatchObject({
      brand: 'ACME',
      reservedSkeins: 1,
    });
  });
});

describe('deleting threads', () => {
  test('deletes none while one of them is reserved', () => {
    const unreservedId = workspace.addThread({ code: '311' });
    workspace.addRequirement({ reservedSkeins: 0.25 });
    const { message } = workspace.getRefusal(deleteThreads([unreservedId, threadId]));
    expect(message).toContain('Release reservations first');
    expect(workspace.records.threads.size).toBe(2);
  });

  test('unlinks their requirements and keeps the counts', () => {
    const requirementId = workspace.addRequirement({ neededSkeins: 3, consumedSkeins: 1 });
    workspace.runCommand(deleteThreads([threadId]));
    expect(workspace.getRequirement(requirementId)).toMatchObject({
      threadId: null,
      neededSkeins: 3,
      consumedSkeins: 1,
    });
  });

  test('returns the names of the projects that list them', () => {
    workspace.addRequirement();
    expect(workspace.runCommand(deleteThreads([threadId]))).toEqual(['Sampler']);
  });
});

test('editing a code to another spelling keeps the stored key', () => {
  const id = workspace.addThread({ brand: 'DMC', code: 'Blanc' });
  workspace.runCommand(updateThread(id, createThreadInput({ brand: 'DMC', code: 'White' })));
  expect(workspace.getThread(id).key).toBe('dmc|blanc');
});
