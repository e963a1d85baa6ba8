import { importPattern } from '../../../src/domain/import/commands';
import { listProjectRequirements } from '../../../src/domain/records';
import {
  DEFAULT_ESTIMATE_SETTINGS,
  estimateSkeins,
  parseStitchCount,
} from '../../../src/domain/skeinEstimate';
import { planRows } from '../../support/importRows';
import { Workspace } from '../../support/workspace';

let workspace;

beforeEach(() => {
  workspace = new Workspace();
});

const createUsage = (crossCount, fixedStrandCrossCount = 0) => ({
  crossCount,
  fixedStrandCrossCount,
});
const planPattern = (rows) => planRows(workspace.records, rows, { purpose: 'pattern' });

function savePattern(rows, { target = { newProjectName: 'Piggies' }, shouldReserve = false } = {}) {
  return workspace.runCommand(importPattern(planPattern(rows).entries, target, { shouldReserve }));
}

describe('skein estimates', () => {
  test('default to 14 count, 2 strands and a 20% margin', () => {
    expect(DEFAULT_ESTIMATE_SETTINGS).toEqual({
      fabricCount: 14,
      strandCount: 2,
      marginPercent: 20,
    });
  });

  test.each([
    [1785, { marginPercent: 0 }, 1],
    [1786, { marginPercent: 0 }, 1.25],
    [1785, { marginPercent: 0, strandCount: 3 }, 1.5],
    [2295, { marginPercent: 0, fabricCount: 18 }, 1],
    [1, {}, 0.25],
    [4000, {}, 2.75],
    [2975, {}, 2],
    [44_625, { marginPercent: 10 }, 27.5],
  ])('give %d crosses with %j %d skeins', (crossCount, overrides, expected) => {
    const settings = { ...DEFAULT_ESTIMATE_SETTINGS, ...overrides };
    expect(estimateSkeins(createUsage(crossCount), settings)).toBe(expected);
  });

  test('count back stitch at its own strands', () => {
    const settings = { fabricCount: 14, strandCount: 6, marginPercent: 0 };
    expect(estimateSkeins(createUsage(0, 3570), settings)).toBe(1);
  });

  test.each(['4000', '4,000', '4.000', '4 000'])('read "%s" as 4000 stitches', (text) => {
    expect(parseStitchCount(text)).toEqual({ ok: true, value: 4000 });
  });

  test.each(['', '4.5', '-3', '40,00', 'many'])('refuse "%s" stitches', (text) => {
    expect(parseStitchCount(text).ok).toBe(false);
  });
});

describe('planning', () => {
  test('sums the stitches of a thread before rounding up', () => {
    const rows = [100, 100, 100].map((count) => ({ code: '310', usage: createUsage(count) }));
    expect(planPattern(rows).entries).toMatchObject([{ skeins: 0.25, isEstimate: true }]);
  });

  test('prefers stated skeins to an estimate', () => {
    const { entries } = planPattern([{ code: '310', skeins: 1, usage: createUsage(9000) }]);
    expect(entries).toMatchObject([{ skeins: 1, isEstimate: false }]);
  });

  test.each([
    ['skeins', { skeins: 0 }],
    ['stitches', { usage: createUsage(0) }],
  ])('lists a thread with no %s as left out', (_, fields) => {
    expect(planPattern([{ code: '310', ...fields }])).toMatchObject({
      entries: [],
      skippedRows: [{ reason: 'It needs no skeins.' }],
    });
  });

  test.each([
    ['the stored color first', '310', '#111111'],
    ['the reference color before that of the file', '321', '#C72B3B'],
    ['the color of the file for an unknown code', '99999', '#808080'],
  ])('takes %s', (_, code, hex) => {
    workspace.addThread({ brand: 'DMC', code: '310', hex: '#111111' });
    expect(planPattern([{ code, hex: '#808080' }]).entries).toMatchObject([
      { hex, colorConflict: null },
    ]);
  });
});

describe('saving', () => {
  test('starts an active project named after the pattern, and adds no stock', () => {
    const projectId = savePattern([{ code: '310' }]);
    expect(workspace.records.projects.get(projectId)).toMatchObject({
      name: 'Piggies',
      status: 'active',
    });
    expect(workspace.records.threads.size).toBe(0);
  });

  test.each([
    [true, 2],
    [false, 0],
  ])('with shouldReserve %s reserves %d of 2 owned skeins', (shouldReserve, reservedSkeins) => {
    const threadId = workspace.addThread({ brand: 'DMC', ownedSkeins: 2 });
    const projectId = savePattern([{ code: '310', skeins: 3 }, { code: '321' }], { shouldReserve });
    expect(listProjectRequirements(workspace.records, projectId)).toMatchObject([
      { threadId, neededSkeins: 3, reservedSkeins },
      { threadId: null, neededSkeins: 1, reservedSkeins: 0 },
    ]);
  });

  test('leaves out an entry without a color', () => {
    savePattern([{ code: '99999' }]);
    expect(workspace.records.requirements.size).toBe(0);
  });

  test('raises a row that the target project already has', () => {
    const projectId = workspace.addProject();
    const id = workspace.addRequirement({ projectId, brand: 'DMC', neededSkeins: 2 });
    savePattern([{ code: '310' }], { target: { projectId } });
    expect(listProjectRequirements(workspace.records, projectId)).toMatchObject([
      { id, neededSkeins: 3 },
    ]);
  });

  test('reserves nothing for the other rows of the target project', () => {
    workspace.addThread();
    const id = workspace.addRequirement();
    const target = { projectId: workspace.getRequirement(id).projectId };
    savePattern([{ code: '321' }], { target, shouldReserve: true });
    expect(workspace.getRequirement(id).reservedSkeins).toBe(0);
  });
});
