import { deleteProject, updateProject } from '../../../src/domain/projects/commands';
import {
  consumeSkeins,
  releaseSkeins,
  reserveAllAvailable,
  reserveSkeins,
} from '../../../src/domain/projects/reservations';
import { getAvailableSkeins, getReservedSkeins } from '../../../src/domain/stock/counts';
import { Workspace } from '../../support/workspace';

const KEY = 'acme|310';
let workspace, threadId, projectId, requirementId;

beforeEach(() => {
  workspace = new Workspace();
  threadId = workspace.addThread({ ownedSkeins: 2 });
  projectId = workspace.addProject();
  requirementId = workspace.addRequirement({ projectId, neededSkeins: 3 });
});

function getCounts() {
  const { reservedSkeins, consumedSkeins } = workspace.getRequirement(requirementId);
  const { ownedSkeins } = workspace.getThread(threadId);
  return { owned: ownedSkeins, reserved: reservedSkeins, consumed: consumedSkeins };
}

describe('reserving', () => {
  test('lowers available and leaves owned unchanged', () => {
    workspace.runCommand(reserveSkeins(requirementId, 2));
    expect(getAvailableSkeins(workspace.records, KEY)).toBe(0);
    expect(getCounts()).toEqual({ owned: 2, reserved: 2, consumed: 0 });
  });

  test('is refused beyond stock', () => {
    expect(workspace.getRefusal(reserveSkeins(requirementId, 3)).message).toBe(
      'Only 2 skeins available.',
    );
  });

  test.each(['planned', 'active', 'paused'])(
    'cannot take the skeins of another %s project',
    (status) => {
      workspace.addRequirement({
        projectId: workspace.addProject({ status }),
        reservedSkeins: 1.5,
      });
      expect(workspace.getRefusal(reserveSkeins(requirementId, 0.75)).message).toContain('0.5');
    },
  );

  test('is refused beyond needed minus consumed', () => {
    workspace.addThread({ code: '321', ownedSkeins: 9 });
    const id = workspace.addRequirement({ code: '321', neededSkeins: 2, consumedSkeins: 1 });
    expect(workspace.getRefusal(reserveSkeins(id, 1.25)).message).toContain('only 1 skein more');
  });

  test('is refused for a thread that is not owned', () => {
    const id = workspace.addRequirement({ code: '321' });
    expect(workspace.getRefusal(reserveSkeins(id, 1)).kind).toBe('invalidQuantity');
  });

  test('all available takes what each row can get', () => {
    workspace.addThread({ code: '321', ownedSkeins: 9 });
    workspace.addRequirement({ projectId, code: '321', neededSkeins: 1.5 });
    workspace.addRequirement({ projectId, code: 'Unowned' });
    expect(workspace.runCommand(reserveAllAvailable(projectId))).toBe(3.5);
    expect(getReservedSkeins(workspace.records, KEY)).toBe(2);
    expect(getReservedSkeins(workspace.records, 'acme|321')).toBe(1.5);
  });
});

describe('with 1.5 of 2 owned skeins reserved', () => {
  beforeEach(() => {
    workspace.runCommand(reserveSkeins(requirementId, 1.5));
  });

  test('releasing lowers only the reserved count', () => {
    workspace.runCommand(releaseSkeins(requirementId, 1));
    expect(getCounts()).toEqual({ owned: 2, reserved: 0.5, consumed: 0 });
  });

  test('consuming moves skeins from reserved and owned to consumed', () => {
    workspace.runCommand(consumeSkeins(requirementId, 1));
    expect(getCounts()).toEqual({ owned: 1, reserved: 0.5, consumed: 1 });
  });

  describe.each(Object.entries({ reserveSkeins, releaseSkeins, consumeSkeins }))(
    '%s',
    (_, createCommand) => {
      test.each([0, -1, 0.1, 1.75, NaN])('refuses %d skeins', (skeins) => {
        expect(workspace.getRefusal(createCommand(requirementId, skeins)).kind).toBe(
          'invalidQuantity',
        );
      });
    },
  );

  test('pausing the project keeps the reservation', () => {
    workspace.runCommand(updateProject(projectId, { status: 'paused' }));
    expect(getReservedSkeins(workspace.records, KEY)).toBe(1.5);
  });

  test('finishing the project releases the reservation', () => {
    workspace.runCommand(updateProject(projectId, { status: 'finished' }));
    expect(getCounts()).toEqual({ owned: 2, reserved: 0, consumed: 0 });
  });

  test('finishing can consume what is reserved or available, but not what others reserve', () => {
    workspace.addRequirement({ reservedSkeins: 0.25 });
    workspace.runCommand(updateProject(projectId, { status: 'finished' }, { shouldConsume: true }));
    expect(getCounts()).toEqual({ owned: 0.25, reserved: 0, consumed: 1.75 });
  });

  test('reopening keeps the consumed count and reserves nothing', () => {
    workspace.runCommand(consumeSkeins(requirementId, 0.5));
    workspace.runCommand(updateProject(projectId, { status: 'finished' }));
    workspace.runCommand(updateProject(projectId, { status: 'active' }));
    expect(getCounts()).toEqual({ owned: 1.5, reserved: 0, consumed: 0.5 });
  });

  test('deleting the project deletes only its own requirements and reservations', () => {
    const otherId = workspace.addRequirement({ reservedSkeins: 0.25 });
    workspace.runCommand(deleteProject(projectId));
    expect([...workspace.records.requirements.keys()]).toEqual([otherId]);
    expect(getAvailableSkeins(workspace.records, KEY)).toBe(1.75);
  });
});

test('finishing consumes no more than the remaining need', () => {
  const plentifulId = workspace.addThread({ code: '321', ownedSkeins: 9 });
  workspace.addRequirement({ projectId, code: '321', neededSkeins: 2, consumedSkeins: 0.5 });
  workspace.runCommand(updateProject(projectId, { status: 'finished' }, { shouldConsume: true }));
  expect(workspace.getThread(plentifulId).ownedSkeins).toBe(7);
});

test('a finished project cannot reserve', () => {
  workspace.runCommand(updateProject(projectId, { status: 'finished' }));
  expect(workspace.getRefusal(reserveSkeins(requirementId, 1)).kind).toBe('projectFinished');
  expect(workspace.getRefusal(reserveAllAvailable(projectId)).kind).toBe('projectFinished');
});
