import { importStock } from '../../../src/domain/import/commands';
import { planRows } from '../../support/importRows';
import { Workspace } from '../../support/workspace';

let workspace;

beforeEach(() => {
  workspace = new Workspace();
});

const planEntries = (rows, options) => planRows(workspace.records, rows, options).entries;
const saveRows = (rows, mode = 'keepLarger') =>
  workspace.runCommand(importStock(planEntries(rows), mode));

describe('planning', () => {
  test('gives a bare code one skein and its reference name and color', () => {
    expect(planEntries([{ code: '321' }])).toMatchObject([
      { skeins: 1, name: 'Red', hex: '#C72B3B' },
    ]);
  });

  test('adds up a code that repeats under any spelling', () => {
    const rows = [{ code: '3', skeins: 0.5 }, { code: '03' }, { brand: 'dmc', code: '0003' }];
    expect(planEntries(rows)).toMatchObject([{ code: '03', skeins: 2.5 }]);
  });

  test('keeps every distinct dye lot of a repeated code', () => {
    const rows = ['A1', 'B2', 'A1'].map((dyeLot) => ({ code: '310', dyeLot }));
    expect(planEntries(rows)).toMatchObject([{ dyeLot: 'A1; B2' }]);
  });

  test('keeps a stated count of zero', () => {
    expect(planEntries([{ code: '310', skeins: 0 }])).toMatchObject([{ skeins: 0 }]);
  });

  test('lists a row that the reader skipped, with its reason', () => {
    const skippedRow = { kind: 'skipped', reason: 'Not owned.' };
    expect(planRows(workspace.records, [skippedRow])).toMatchObject({
      entries: [],
      skippedRows: [skippedRow],
    });
  });

  test.each(['brand', 'code', 'name', 'dyeLot', 'notes'])(
    'lists a row with NUL in its %s',
    (fieldName) => {
      const plan = planRows(workspace.records, [{ code: '310', [fieldName]: 'A\u0000B' }]);
      expect(plan).toMatchObject({ entries: [], skippedRows: [{ location: 'Line 1' }] });
    },
  );

  test('lists each row of a code whose total is too large to store', () => {
    const rows = [{ code: '310', skeins: 9999 }, { code: '321' }, { code: '310' }];
    const { entries, skippedRows } = planRows(workspace.records, rows);
    expect(entries).toMatchObject([{ code: '321' }]);
    expect(skippedRows.map((row) => row.location)).toEqual(['Line 1', 'Line 3']);
  });
});

describe('the color of a row', () => {
  const row = { code: '321', hex: '#808080' };

  test('is that of the stored thread first', () => {
    workspace.addThread({ brand: 'DMC', code: '321', hex: '#AA0000' });
    expect(planEntries([row])).toMatchObject([{ hex: '#AA0000', colorConflict: null }]);
  });

  test('is that of the file before that of a requirement', () => {
    workspace.addRequirement({ brand: 'DMC', code: '321', hex: '#BB0000' });
    expect(planEntries([{ code: '321', hex: '#C03040' }])).toMatchObject([{ hex: '#C03040' }]);
  });

  test('is that of a requirement before the reference', () => {
    workspace.addRequirement({ brand: 'DMC', code: '321', hex: '#BB0000' });
    expect(planEntries([{ code: '321' }])).toMatchObject([{ hex: '#BB0000' }]);
  });

  test('is that of the file before the reference', () => {
    expect(planEntries([{ code: '321', hex: '#C03040' }])).toMatchObject([
      { hex: '#C03040', colorConflict: null },
    ]);
  });

  test('is offered beside the reference when they differ by ΔE00 10 or more', () => {
    expect(planEntries([row])[0].colorConflict).toEqual({
      inputHex: '#808080',
      referenceHex: '#C72B3B',
    });
  });

  test('is the one chosen in the preview', () => {
    const chosenColors = new Map([['dmc|321', '#C72B3B']]);
    expect(planEntries([row], { chosenColors })).toMatchObject([{ hex: '#C72B3B' }]);
  });

  test('is never invented', () => {
    expect(planEntries([{ code: '99999' }])).toMatchObject([{ hex: null }]);
  });
});

describe('saving', () => {
  test('adds only the entries that have a color', () => {
    saveRows([{ code: '310', skeins: 2.5, notes: 'Cone' }, { code: '99999' }]);
    expect([...workspace.records.threads.values()]).toMatchObject([
      { code: '310', name: 'Black', ownedSkeins: 2.5, notes: 'Cone' },
    ]);
  });

  test.each([
    ['keepLarger', 1, 2],
    ['keepLarger', 3, 3],
    ['add', 3, 5],
  ])('in mode %s combines %d imported and 2 owned skeins into %d', (mode, skeins, expected) => {
    const id = workspace.addThread({ brand: 'DMC', ownedSkeins: 2 });
    saveRows([{ code: '310', skeins }], mode);
    expect(workspace.getThread(id).ownedSkeins).toBe(expected);
  });

  test('fills the blank fields of a stored thread and keeps the others', () => {
    const id = workspace.addThread({ brand: 'DMC', notes: 'Mine' });
    saveRows([{ code: '310', notes: 'Imported', dyeLot: 'A1' }]);
    expect(workspace.getThread(id)).toMatchObject({ notes: 'Mine', dyeLot: 'A1' });
  });

  test('changes nothing the second time', () => {
    const rows = [{ code: '310' }, { code: '310' }, { code: 'white', dyeLot: 'A1' }];
    saveRows(rows);
    const { records } = workspace;
    saveRows(rows);
    expect(workspace.records).toEqual(records);
  });

  test('links requirements to the new threads', () => {
    const id = workspace.addRequirement({ brand: 'DMC', code: 'Blanc' });
    saveRows([{ code: 'White' }]);
    expect(workspace.getThread(workspace.getRequirement(id).threadId).code).toBe('Blanc');
  });
});
