import { getColorFamily } from '../../src/domain/color/family';
import { EMPTY_RECORDS } from '../../src/domain/records';
import {
  findReferenceColor,
  listReferenceColors,
} from '../../src/domain/reference/referenceColors';
import { addThread, updateThread } from '../../src/domain/stock/commands';
import { resolveThread } from '../../src/domain/stock/identity';
import { suggestBrands, suggestReferenceColors } from '../../src/domain/stock/suggestions';
import { createThreadInput, Workspace } from '../support/workspace';

describe('the DMC table', () => {
  const colors = listReferenceColors();

  test('has 489 colors with distinct codes', () => {
    expect(colors).toHaveLength(489);
    expect(new Set(colors.map((color) => color.key)).size).toBe(489);
  });

  test('includes 01 to 35, B5200, Blanc and Ecru', () => {
    const paddedCodes = Array.from({ length: 35 }, (_, index) => `${index + 1}`.padStart(2, '0'));
    expect(colors.map((color) => color.code)).toEqual(
      expect.arrayContaining([...paddedCodes, 'B5200', 'Blanc', 'Ecru']),
    );
  });

  test('gives every color an uppercase six-digit hex', () => {
    expect(colors.filter((color) => !/^#[0-9A-F]{6}$/.test(color.hex))).toEqual([]);
  });

  test('has no blank, misspelled or abbreviated name', () => {
    const faultPattern = /^$|Darkv|Fuschia|\b(Vy|VD|Grn|Dk|Lt|Med|Ult)\b| {2}/;
    expect(colors.filter((color) => faultPattern.test(color.name))).toEqual([]);
  });

  test('has 309 as a dark rose, not a gray', () => {
    const color = findReferenceColor('DMC', '309');
    expect(['red', 'pink']).toContain(getColorFamily(color));
    expect(color.labL).toBeLessThan(55);
  });
});

describe('spellings', () => {
  test.each([
    ['dmc', '3', 'DMC', '03'],
    ['DMC', '0003', 'DMC', '03'],
    ['DMC', '0310', 'DMC', '310'],
    ['DMC', 'White', 'DMC', 'Blanc'],
    ['DMC', 'BLANK', 'DMC', 'Blanc'],
    ['DMC', '5200', 'DMC', 'B5200'],
    ['DMC', 'b5200', 'DMC', 'B5200'],
    ['DMC', 'Écru', 'DMC', 'Ecru'],
    ['ANC', '46', 'Anchor', '46'],
    ['Acme', '0003', 'Acme', '0003'],
  ])('%s %s is stored as %s %s', (enteredBrand, enteredCode, brand, code) => {
    const workspace = new Workspace();
    const id = workspace.addThread({ brand: enteredBrand, code: enteredCode });
    expect(workspace.getThread(id)).toMatchObject({ brand, code });
  });

  test.each([
    [
      { brand: 'DMC', code: 'White' },
      { brand: 'DMC', code: 'Blanc' },
    ],
    [
      { brand: 'ANC', code: '46' },
      { brand: 'Anchor', code: '46' },
    ],
  ])('a thread stored as %j is the same thread as %j', (stored, entered) => {
    const workspace = new Workspace();
    const threadId = workspace.addThread(entered);
    workspace.runCommand(updateThread(threadId, createThreadInput(stored)));
    const refusal = workspace.getRefusal(addThread(createThreadInput(entered)));
    expect(refusal).toMatchObject({ kind: 'duplicateThread', threadId });
  });

  test('a requirement under another spelling links to the stored thread', () => {
    const workspace = new Workspace();
    const threadId = workspace.addThread({ brand: 'DMC', code: '03' });
    const requirementId = workspace.addRequirement({ brand: 'dmc', code: '3' });
    expect(workspace.getRequirement(requirementId).threadId).toBe(threadId);
  });

  test('a typed hex takes precedence over the reference color', () => {
    const workspace = new Workspace();
    const id = workspace.addThread({ brand: 'DMC', code: '310', hex: '#111111' });
    expect(workspace.getThread(id).hex).toBe('#111111');
  });

  test.each([
    ['DMC', '99999'],
    ['Anchor', '310'],
    ['Acme', '310'],
  ])('%s %s gets no invented color', (brand, code) => {
    expect(resolveThread(EMPTY_RECORDS, brand, code).reference).toBeUndefined();
  });
});

describe('suggestions', () => {
  test('an exact code is the first suggestion', () => {
    expect(suggestReferenceColors('DMC', '31')[0]).toMatchObject({
      code: '31',
      name: 'Blueberry',
      hex: '#50518D',
    });
  });

  test('codes that start with the text follow in code order', () => {
    const codes = suggestReferenceColors('DMC', '31').map((color) => color.code);
    expect(codes.slice(1, 4)).toEqual(['310', '311', '312']);
  });

  test('a name suggests its thread', () => {
    expect(suggestReferenceColors('dmc', 'snow white')).toMatchObject([{ code: 'B5200' }]);
  });

  test('another brand gets no DMC suggestions', () => {
    expect(suggestReferenceColors('Acme', '310')).toEqual([]);
  });

  test('stored brands come before recognized ones, each once', () => {
    const workspace = new Workspace();
    workspace.addThread({ brand: 'Sullivans' });
    expect(suggestBrands(workspace.records, 'sul')).toEqual(['Sullivans', 'Sulky']);
  });
});
