import { mergeBackup, replaceWithBackup } from '../../src/domain/backup/commands';
import { hasReachedFreeLimit } from '../../src/domain/freeLimits';
import { importPattern, importStock } from '../../src/domain/import/commands';
import { addProject, updateProject } from '../../src/domain/projects/commands';
import { receiveThread } from '../../src/domain/shopping/commands';
import { addThread, deleteThreads, updateThread } from '../../src/domain/stock/commands';
import { planRows } from '../support/importRows';
import {
  createBackup,
  createProjectInput,
  createThreadInput,
  Workspace,
} from '../support/workspace';

/** Creates the records on Pro, then switches to Free. The threads are "Bulk 0", "Bulk 1" and so on. */
function createFreeWorkspace({ threadCount = 0, projectCount = 0, status }) {
  const workspace = new Workspace();
  workspace.addThreads(threadCount);
  workspace.addProjects(projectCount, status);
  workspace.isPro = false;
  return workspace;
}

const createSizedBackup = (counts) => createBackup(createFreeWorkspace(counts).records);

describe('creating records on Free', () => {
  test.each([
    ['threads', { threadCount: 49 }, false],
    ['threads', { threadCount: 50 }, true],
    ['projects', { projectCount: 2 }, false],
    ['projects', { projectCount: 3 }, true],
  ])('the limit of %s is reached with %j: %s', (kind, counts, expected) => {
    expect(hasReachedFreeLimit(createFreeWorkspace(counts).records, kind)).toBe(expected);
  });

  test('the 50th thread is the last, even if it has no skeins', () => {
    const workspace = createFreeWorkspace({ threadCount: 49 });
    workspace.addThread({ code: 'Last', ownedSkeins: 0 });
    expect(workspace.getRefusal(addThread(createThreadInput())).kind).toBe('freeLimit');
  });

  test('the 3rd project is the last, even if the others are finished', () => {
    const workspace = createFreeWorkspace({ projectCount: 2, status: 'finished' });
    workspace.addProject();
    expect(workspace.getRefusal(addProject(createProjectInput())).kind).toBe('freeLimit');
  });

  test('requirements do not count', () => {
    const workspace = createFreeWorkspace({ threadCount: 50 });
    const projectId = workspace.addProject();
    for (let index = 0; index < 60; index += 1)
      workspace.addRequirement({ projectId, code: `${index}` });
    expect(workspace.records.requirements.size).toBe(60);
  });

  test('Receive is refused only when it would create a thread', () => {
    const workspace = createFreeWorkspace({ threadCount: 50 });
    workspace.addRequirement({ brand: 'Bulk', code: '0', neededSkeins: 3 });
    workspace.addRequirement({ brand: 'Acme', code: '310' });
    expect(workspace.runCommand(receiveThread('bulk|0'))).toBe(1);
    expect(workspace.getRefusal(receiveThread('acme|310')).kind).toBe('freeLimit');
  });

  test('a stock import past the limit is refused whole, with the counts', () => {
    const workspace = createFreeWorkspace({ threadCount: 49 });
    const { entries } = planRows(workspace.records, [{ code: '310' }, { code: '321' }]);
    expect(workspace.getRefusal(importStock(entries, 'keepLarger')).message).toMatch(
      /51 threads.*50 threads/,
    );
    expect(workspace.records.threads.size).toBe(49);
  });

  test('a pattern import cannot create a 4th project', () => {
    const workspace = createFreeWorkspace({ projectCount: 3 });
    const command = importPattern([], { newProjectName: 'Piggies' }, { shouldReserve: false });
    expect(workspace.getRefusal(command).kind).toBe('freeLimit');
  });

  describe.each(Object.entries({ mergeBackup, replaceWithBackup }))('%s', (_, createCommand) => {
    test('accepts a backup at both limits', () => {
      const workspace = createFreeWorkspace({});
      workspace.runCommand(createCommand(createSizedBackup({ threadCount: 50, projectCount: 3 })));
      expect([workspace.records.threads.size, workspace.records.projects.size]).toEqual([50, 3]);
    });

    test('refuses a backup above the limits, with the counts', () => {
      const command = createCommand(createSizedBackup({ threadCount: 51, projectCount: 4 }));
      expect(createFreeWorkspace({}).getRefusal(command)).toEqual({
        kind: 'freeLimit',
        message: expect.stringMatching(/51 threads and 4 projects.*50 threads and 3 projects/),
      });
    });
  });
});

describe('after Pro lapses with 55 threads', () => {
  let workspace, threadId;

  beforeEach(() => {
    workspace = createFreeWorkspace({ threadCount: 55 });
    [threadId] = workspace.records.threads.keys();
  });

  test('a thread can be edited and renamed', () => {
    workspace.runCommand(updateThread(threadId, createThreadInput({ code: 'Renamed' })));
    expect(workspace.getThread(threadId).code).toBe('Renamed');
  });

  test('deleting a thread makes no room for another', () => {
    workspace.runCommand(deleteThreads([threadId]));
    expect(workspace.getRefusal(addThread(createThreadInput())).kind).toBe('freeLimit');
  });

  test('an import that only raises counts succeeds', () => {
    const { entries } = planRows(workspace.records, [{ brand: 'Bulk', code: '0', skeins: 7 }]);
    workspace.runCommand(importStock(entries, 'keepLarger'));
    expect(workspace.getThread(threadId).ownedSkeins).toBe(7);
  });

  test('a Merge that adds only projects, within their limit, succeeds', () => {
    workspace.runCommand(mergeBackup(createSizedBackup({ threadCount: 55, projectCount: 3 })));
    expect(workspace.records.projects.size).toBe(3);
  });

  test('a Replace that ends above the limit is refused, even with fewer threads', () => {
    const command = replaceWithBackup(createSizedBackup({ threadCount: 51 }));
    expect(workspace.getRefusal(command).kind).toBe('freeLimit');
  });
});

test('projects beyond the limit stay editable after Pro lapses', () => {
  const workspace = createFreeWorkspace({ projectCount: 5 });
  const projectId = [...workspace.records.projects.keys()].at(-1);
  workspace.runCommand(updateProject(projectId, { name: 'Renamed' }));
  expect(workspace.records.projects.get(projectId).name).toBe('Renamed');
});
