import { updateProject } from '../../src/domain/projects/commands';
import {
  receiveAllChecked,
  receiveThread,
  releaseHeldSkeins,
  setShoppingCheck,
} from '../../src/domain/shopping/commands';
import { getShoppingList, listCheckedKeys } from '../../src/domain/shopping/shoppingList';
import { adjustOwnedSkeins } from '../../src/domain/stock/commands';
import { writeShoppingText } from '../../src/formats/shoppingText';
import { Workspace } from '../support/workspace';

const KEY = 'acme|310';
let workspace, threadId;

beforeEach(() => {
  workspace = new Workspace();
  threadId = workspace.addThread({ ownedSkeins: 1 });
});

function getSkeinsByKey(listName = 'rows') {
  const rows = getShoppingList(workspace.records)[listName];
  return Object.fromEntries(rows.map((row) => [row.requirement.key, row.skeins]));
}

describe('the shopping list', () => {
  test('merges the needs of active projects into one row, less what is owned', () => {
    workspace.addRequirement({ neededSkeins: 2 });
    workspace.addRequirement({ brand: 'ACME', neededSkeins: 2 });
    expect(getShoppingList(workspace.records).rows).toMatchObject([{ skeins: 3 }]);
  });

  test('rounds up to a whole skein once, after summing', () => {
    for (const neededSkeins of [0.5, 0.5, 0.25])
      workspace.addRequirement({ code: '321', neededSkeins });
    expect(getSkeinsByKey()).toEqual({ 'acme|321': 2 });
  });

  test('has no row when stock exactly covers the need', () => {
    workspace.addRequirement({ neededSkeins: 1 });
    expect(getSkeinsByKey()).toEqual({});
  });

  test('does not buy consumed or reserved skeins again', () => {
    workspace.addRequirement({ neededSkeins: 2, consumedSkeins: 0.5, reservedSkeins: 0.5 });
    expect(getSkeinsByKey()).toEqual({ [KEY]: 1 });
  });

  test.each(['planned', 'paused', 'finished'])('ignores a %s project', (status) => {
    workspace.addRequirement({ projectId: workspace.addProject({ status }), neededSkeins: 9 });
    expect(getSkeinsByKey()).toEqual({});
  });

  test('is shared as plain text, by brand and in code order', () => {
    workspace.addRequirement({ brand: 'DMC', code: '3713', neededSkeins: 0.25 });
    workspace.addRequirement({ brand: 'DMC', code: '797', neededSkeins: 2 });
    workspace.addRequirement({ neededSkeins: 4 });
    expect(writeShoppingText(workspace.records).split('\n\n')).toEqual([
      'Thread to buy',
      'Acme\n310: 3 skeins',
      'DMC\n797 (Royal Blue): 2 skeins\n3713 (Salmon Very Light): 1 skein',
    ]);
  });
});

describe.each(['planned', 'paused'])('skeins that a %s project reserves', (status) => {
  let holderId;

  beforeEach(() => {
    holderId = workspace.addRequirement({
      projectId: workspace.addProject({ status }),
      reservedSkeins: 1,
    });
  });

  test('are noted apart from the list when an active project lacks them', () => {
    workspace.addRequirement({ neededSkeins: 0.75 });
    expect(getSkeinsByKey('rows')).toEqual({});
    expect(getSkeinsByKey('heldRows')).toEqual({ [KEY]: 0.75 });
  });

  test('are noted when buying the shortfall would still leave the project short', () => {
    workspace.addRequirement({ neededSkeins: 3 });
    expect(getSkeinsByKey('rows')).toEqual({ [KEY]: 2 });
    expect(getSkeinsByKey('heldRows')).toEqual({ [KEY]: 1 });
  });

  test('are not noted when no active project needs them', () => {
    expect(getSkeinsByKey('heldRows')).toEqual({});
  });

  test('are released only as far as the active project lacks them', () => {
    workspace.addRequirement({ neededSkeins: 0.75 });
    workspace.runCommand(releaseHeldSkeins(KEY));
    expect(workspace.getRequirement(holderId).reservedSkeins).toBe(0.25);
  });
});

describe('receiving', () => {
  test('raises the owned count by the shortfall and reserves nothing', () => {
    const requirementId = workspace.addRequirement({ neededSkeins: 2.25 });
    expect(workspace.runCommand(receiveThread(KEY))).toBe(2);
    expect(workspace.getThread(threadId).ownedSkeins).toBe(3);
    expect(workspace.getRequirement(requirementId).reservedSkeins).toBe(0);
  });

  test('adds nothing the second time', () => {
    workspace.addRequirement({ neededSkeins: 3 });
    workspace.runCommand(receiveThread(KEY));
    expect(workspace.runCommand(receiveThread(KEY))).toBe(0);
    expect(workspace.getThread(threadId).ownedSkeins).toBe(3);
  });

  test('creates a missing thread and links the requirements of every project', () => {
    const color = { brand: 'DMC', code: '321', hex: '#CC0000' };
    const plannedId = workspace.addRequirement({
      projectId: workspace.addProject({ status: 'planned' }),
      ...color,
    });
    workspace.addRequirement({ ...color, neededSkeins: 3 });
    workspace.runCommand(receiveThread('dmc|321'));
    const thread = workspace.getThread(workspace.getRequirement(plannedId).threadId);
    expect(thread).toMatchObject({ ...color, name: 'Red', ownedSkeins: 3 });
  });

  test('all checked leaves the unchecked rows', () => {
    for (const code of ['310', '321', '666']) {
      workspace.addRequirement({ code, neededSkeins: 2 });
      workspace.runCommand(setShoppingCheck(`acme|${code}`, code !== '666'));
    }
    expect(workspace.runCommand(receiveAllChecked())).toBe(3);
    expect(getSkeinsByKey()).toEqual({ 'acme|666': 2 });
  });
});

describe('a check', () => {
  let projectId;

  beforeEach(() => {
    projectId = workspace.addProject();
    workspace.addRequirement({ projectId, neededSkeins: 2.5 });
    workspace.runCommand(setShoppingCheck(KEY, true));
  });

  test.each([
    ['clears when its row is received', () => receiveThread(KEY), []],
    ['clears when its row grows', () => adjustOwnedSkeins(threadId, -1), []],
    ['stays when its row shrinks', () => adjustOwnedSkeins(threadId, 1), [KEY]],
    [
      'stays when the rounded quantity is unchanged',
      () => adjustOwnedSkeins(threadId, -0.5),
      [KEY],
    ],
  ])('%s', (_, createCommand, expectedKeys) => {
    workspace.runCommand(createCommand());
    expect(listCheckedKeys(workspace.records)).toEqual(expectedKeys);
  });

  test('does not return with a row that had disappeared', () => {
    workspace.runCommand(updateProject(projectId, { status: 'paused' }));
    workspace.runCommand(updateProject(projectId, { status: 'active' }));
    expect(listCheckedKeys(workspace.records)).toEqual([]);
  });

  test('is not stored for a row that does not exist', () => {
    workspace.runCommand(setShoppingCheck('acme|999', true));
    expect(listCheckedKeys(workspace.records)).toEqual([KEY]);
  });
});
