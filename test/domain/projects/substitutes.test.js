import { findSubstitutes, substituteThread } from '../../../src/domain/projects/substitutes';
import { listProjectRequirements } from '../../../src/domain/records';
import { computeSubstituteSavings } from '../../../src/domain/shopping/savings';
import { listUnreservedNeeds } from '../../../src/domain/shopping/shoppingList';
import { consumeSkeins, reserveSkeins } from '../../../src/domain/projects/reservations';
import { computeShortfalls } from '../../support/invariants';
import { Workspace } from '../../support/workspace';

// Distances from the original color: about 0.8, 4.8 and 5.1.
const ORIGINAL = { code: 'Original', hex: '#808080' };
const NEAREST = { code: 'Nearest', hex: '#828282' };
const WITHIN_LIMIT = { code: 'Within limit', hex: '#8D8D8D' };
const BEYOND_LIMIT = { code: 'Beyond limit', hex: '#8E8E8E' };

let workspace, projectId, requirementId;

beforeEach(() => {
  workspace = new Workspace();
  projectId = workspace.addProject();
  requirementId = workspace.addRequirement({ projectId, ...ORIGINAL, neededSkeins: 2 });
});

function listSubstitutes() {
  return findSubstitutes(workspace.records, [workspace.getRequirement(requirementId)], {
    limit: 5,
  });
}

function computeSavings() {
  const generator = computeSubstituteSavings(workspace.records);
  let step = generator.next();
  while (!step.done) step = generator.next();
  return step.value;
}

describe('candidates', () => {
  test('are the owned threads under ΔE00 5, the nearest first', () => {
    for (const color of [BEYOND_LIMIT, WITHIN_LIMIT, NEAREST]) workspace.addThread(color);
    expect(listSubstitutes().map(({ item }) => item.code)).toEqual(['Nearest', 'Within limit']);
  });

  test('leave out the original thread', () => {
    workspace.addThread({ ...ORIGINAL, ownedSkeins: 9 });
    expect(listSubstitutes()).toEqual([]);
  });

  test.each([
    ['needed by an active project', 'active', 0, []],
    ['reserved by a paused project', 'paused', 0.25, []],
    ['only needed by a planned project', 'planned', 0, [{ spareSkeins: 2 }]],
  ])('account for skeins %s', (_, status, reservedSkeins, expected) => {
    workspace.addThread({ ...NEAREST, ownedSkeins: 2 });
    const otherProjectId = workspace.addProject({ status });
    workspace.addRequirement({
      projectId: otherProjectId,
      ...NEAREST,
      neededSkeins: 0.25,
      reservedSkeins,
    });
    expect(listSubstitutes()).toMatchObject(expected);
  });

  test('are marked only if the same project already uses them', () => {
    workspace.addThread({ ...NEAREST, ownedSkeins: 9 });
    workspace.addThread({ ...WITHIN_LIMIT, ownedSkeins: 9 });
    workspace.addRequirement({ projectId, ...NEAREST });
    workspace.addRequirement(WITHIN_LIMIT);
    expect(listSubstitutes().map((match) => match.isAlreadyInProject)).toEqual([true, false]);
  });
});

describe('substituting', () => {
  let threadId;
  const listRequirements = () => listProjectRequirements(workspace.records, projectId);

  beforeEach(() => {
    threadId = workspace.addThread({ ...NEAREST, ownedSkeins: 3 });
  });

  test('moves the need to the substitute and reserves it', () => {
    workspace.runCommand(substituteThread([requirementId], threadId));
    expect(listRequirements()).toMatchObject([{ threadId, neededSkeins: 2, reservedSkeins: 2 }]);
  });

  test('leaves consumed skeins recorded on the original', () => {
    workspace.addThread({ ...ORIGINAL, ownedSkeins: 1 });
    workspace.runCommand(reserveSkeins(requirementId, 1));
    workspace.runCommand(consumeSkeins(requirementId, 0.5));
    workspace.runCommand(substituteThread([requirementId], threadId));
    expect(listRequirements()).toMatchObject([
      { id: requirementId, neededSkeins: 0.5, reservedSkeins: 0, consumedSkeins: 0.5 },
      { threadId, neededSkeins: 1.5, reservedSkeins: 1.5, consumedSkeins: 0 },
    ]);
  });

  test('raises the row of a substitute that the project already lists', () => {
    const id = workspace.addRequirement({ projectId, ...NEAREST, neededSkeins: 1 });
    workspace.runCommand(substituteThread([requirementId], threadId));
    expect(listRequirements()).toMatchObject([{ id, neededSkeins: 3, reservedSkeins: 2 }]);
  });

  test('removes a shopping row that two projects share', () => {
    workspace.addRequirement({ ...ORIGINAL, neededSkeins: 1 });
    const requirementIds = listUnreservedNeeds(workspace.records, 'acme|original').map(
      ({ id }) => id,
    );
    workspace.runCommand(substituteThread(requirementIds, threadId));
    expect(computeShortfalls(workspace.records).size).toBe(0);
  });

  test('moves nothing if the spare skeins cover only some of the requirements', () => {
    const otherId = workspace.addRequirement({ ...ORIGINAL, neededSkeins: 1.25 });
    expect(
      workspace.getRefusal(substituteThread([requirementId, otherId], threadId)).message,
    ).toContain('spare');
    expect(listRequirements()).toMatchObject([{ id: requirementId, neededSkeins: 2 }]);
  });
});

describe('savings', () => {
  test('are zero without a close color', () => {
    workspace.addThread(BEYOND_LIMIT);
    expect(computeSavings()).toBe(0);
  });

  test('count the whole skeins that would leave the shopping list', () => {
    workspace.addThread({ ...ORIGINAL, ownedSkeins: 1.5 });
    workspace.addThread(NEAREST);
    expect(computeSavings()).toBe(1);
  });

  test.each([
    [3, 2],
    [4, 4],
  ])('count each of %d spare skeins once across two rows', (ownedSkeins, expected) => {
    workspace.addRequirement({ projectId, code: 'Second', hex: ORIGINAL.hex, neededSkeins: 2 });
    workspace.addThread({ ...NEAREST, ownedSkeins });
    expect(computeSavings()).toBe(expected);
  });
});
