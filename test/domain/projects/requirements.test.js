import { updateProject } from '../../../src/domain/projects/commands';
import {
  listProjects,
  listRequirementRows,
  summarizeRows,
} from '../../../src/domain/projects/queries';
import {
  addThreadsToProject,
  removeRequirement,
  updateRequirement,
} from '../../../src/domain/projects/requirements';
import { updateThread } from '../../../src/domain/stock/commands';
import { getAvailableSkeins } from '../../../src/domain/stock/counts';
import { createRequirementInput, createThreadInput, Workspace } from '../../support/workspace';

let workspace, threadId, projectId;

beforeEach(() => {
  workspace = new Workspace();
  threadId = workspace.addThread({ ownedSkeins: 4 });
  projectId = workspace.addProject();
});

const listRows = () =>
  listRequirementRows(workspace.records, workspace.records.projects.get(projectId));
const listShortfalls = () => listRows().map((row) => row.shortfallSkeins);
const listRequirements = () => listRows().map((row) => row.requirement);

describe('adding a requirement', () => {
  test('gives a raised row of an unowned thread the newly typed color', () => {
    const input = { projectId, brand: 'Acme', code: 'Unowned' };
    const id = workspace.addRequirement({ ...input, hex: '#111111' });
    workspace.addRequirement({ ...input, hex: '#222222' });
    expect(workspace.getRequirement(id).hex).toBe('#222222');
  });

  test('links a typed code to the owned thread and takes its color', () => {
    workspace.addRequirement({ projectId, brand: ' ACME ', hex: '#FFFFFF' });
    expect(listRequirements()).toMatchObject([{ threadId, brand: 'Acme', hex: '#000000' }]);
  });

  test('creates no thread for a code that is not owned', () => {
    workspace.addRequirement({ projectId, code: '321', hex: '#CC0000' });
    expect(listRequirements()).toMatchObject([{ threadId: null, hex: '#CC0000' }]);
    expect(workspace.records.threads.size).toBe(1);
  });

  test('raises the row of a thread that the project already lists', () => {
    const id = workspace.addRequirement({ projectId, neededSkeins: 2 });
    workspace.addRequirement({ projectId, brand: 'acme', neededSkeins: 0.5 });
    expect(listRequirements()).toMatchObject([{ id, neededSkeins: 2.5 }]);
  });

  test('adds one row for each selected thread', () => {
    const otherId = workspace.addThread({ code: '321' });
    workspace.runCommand(addThreadsToProject(projectId, [threadId, otherId], 1));
    expect(listRequirements()).toMatchObject([
      { threadId, neededSkeins: 1 },
      { threadId: otherId, neededSkeins: 1 },
    ]);
  });
});

describe('a requirement with 2 skeins reserved and 1 consumed', () => {
  let requirementId;
  const editRequirement = (overrides) =>
    updateRequirement(requirementId, createRequirementInput(overrides));

  beforeEach(() => {
    requirementId = workspace.addRequirement({
      projectId,
      neededSkeins: 4,
      reservedSkeins: 2,
      consumedSkeins: 1,
    });
  });

  test.each([
    [5, 2],
    [3, 2],
    [1.5, 0.5],
    [1, 0],
  ])('needing %d keeps %d reserved', (neededSkeins, reservedSkeins) => {
    workspace.runCommand(editRequirement({ neededSkeins }));
    expect(listRequirements()).toMatchObject([{ neededSkeins, reservedSkeins, consumedSkeins: 1 }]);
  });

  test('cannot need less than it consumed', () => {
    expect(workspace.getRefusal(editRequirement({ neededSkeins: 0.75 })).message).toContain(
      'already used 1 skein',
    );
  });

  test('cannot move its consumed skeins to another thread', () => {
    expect(workspace.getRefusal(editRequirement({ code: '321' })).kind).toBe('threadConsumed');
  });

  test('returns the reserved skeins, but not the consumed one, when removed', () => {
    workspace.runCommand(removeRequirement(requirementId));
    expect(listRows()).toEqual([]);
    expect(getAvailableSkeins(workspace.records, 'acme|310')).toBe(3);
  });
});

test('changing the thread of a requirement relinks it and releases its reservation', () => {
  const otherId = workspace.addThread({ code: '321', hex: '#CC0000' });
  const id = workspace.addRequirement({ projectId, reservedSkeins: 2 });
  workspace.runCommand(updateRequirement(id, createRequirementInput({ code: '321' })));
  expect(listRequirements()).toMatchObject([
    { threadId: otherId, hex: '#CC0000', reservedSkeins: 0 },
  ]);
});

describe('the shortfall badge', () => {
  test('is needed minus consumed, reserved and available', () => {
    workspace.addRequirement({ projectId, neededSkeins: 6, consumedSkeins: 1, reservedSkeins: 2 });
    workspace.addRequirement({ reservedSkeins: 0.25 });
    expect(listShortfalls()).toEqual([6 - 1 - 2 - 0.75]);
  });

  test('is zero when more than enough is available', () => {
    workspace.addRequirement({ projectId, neededSkeins: 1 });
    expect(listShortfalls()).toEqual([0]);
  });

  test('shares the available skeins in order among two rows of one thread', () => {
    workspace.addRequirement({ projectId, code: '310', neededSkeins: 3 });
    workspace.addRequirement({ projectId, code: '311', neededSkeins: 3 });
    const input = createThreadInput({ code: '311', ownedSkeins: 4 });
    workspace.runCommand(updateThread(threadId, input, { requirementsOnRename: 'follow' }));
    expect(listShortfalls()).toEqual([0, 2]);
  });

  test('is zero in a finished project', () => {
    workspace.addRequirement({ projectId, neededSkeins: 9 });
    workspace.runCommand(updateProject(projectId, { status: 'finished' }));
    expect(listShortfalls()).toEqual([0]);
  });
});

describe('the project summary', () => {
  test('shows 0% without requirements', () => {
    expect(summarizeRows(listRows())).toMatchObject({ progressPercent: 0, colorCount: 0 });
  });

  test('shows consumed divided by needed, over all rows', () => {
    workspace.addRequirement({ projectId, neededSkeins: 3, consumedSkeins: 1, reservedSkeins: 1 });
    workspace.addRequirement({ projectId, code: '321', neededSkeins: 1 });
    expect(summarizeRows(listRows()).progressPercent).toBe(25);
  });

  test('counts the colors without a shortfall as ready', () => {
    workspace.addRequirement({ projectId });
    workspace.addRequirement({ projectId, code: '321' });
    expect(summarizeRows(listRows())).toMatchObject({ readyColorCount: 1, colorCount: 2 });
  });
});

test('projects sort by status, active first, then by name', () => {
  workspace.addProject({ name: 'Alphabet', status: 'finished' });
  workspace.addProject({ name: 'Birds', status: 'planned' });
  workspace.addProject({ name: 'roses' });
  const names = listProjects(workspace.records.projects).map((project) => project.name);
  expect(names).toEqual(['roses', 'Sampler', 'Birds', 'Alphabet']);
});
