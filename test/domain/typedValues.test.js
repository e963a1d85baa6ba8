import { PROJECT_FIELDS, REQUIREMENT_FIELDS, THREAD_FIELDS } from '../../src/domain/fields';
import { formatSkeins, parseSkeins } from '../../src/domain/quantity';
import { formatNameList } from '../../src/domain/textFormat';
import { createThreadKey } from '../../src/domain/threadKey';

describe('createThreadKey', () => {
  test('ignores case and surrounding spaces', () => {
    expect(createThreadKey(' ACME\t', '310 ')).toBe('acme|310');
  });

  test.each(['ÉCRU', 'E\u0301cru'])('gives "%s" the key of "écru"', (code) => {
    expect(createThreadKey('Acme', code)).toBe(createThreadKey('Acme', 'écru'));
  });

  test.each([
    [
      ['A|B', 'C'],
      ['A', 'B|C'],
    ],
    [
      ['A\\', 'B|C'],
      ['A|B\\', 'C'],
    ],
  ])('distinguishes %j from %j', (first, second) => {
    expect(createThreadKey(...first)).not.toBe(createThreadKey(...second));
  });
});

describe('quantities', () => {
  test.each([
    ['1.5', 1.5],
    ['1,5', 1.5],
    ['1 1/2', 1.5],
    ['1½', 1.5],
    ['1 ½', 1.5],
    ['¾', 0.75],
    ['1/4', 0.25],
    ['.25', 0.25],
    [' 12 ', 12],
    ['0', 0],
    ['9999', 9999],
  ])('"%s" is %d skeins', (text, value) => {
    expect(parseSkeins(text)).toEqual({ ok: true, value });
  });

  test.each([
    '1.3',
    '0.125',
    '1/3',
    '⅓',
    '1/0',
    '-1',
    'two',
    '1e2',
    '0x10',
    '1.5.5',
    '1 2',
    '1,000',
    '10000',
  ])('"%s" is refused by name, not rounded', (text) => {
    expect(parseSkeins(text)).toEqual({ ok: false, message: expect.stringContaining(`“${text}”`) });
  });

  test('a blank quantity is not read as zero', () => {
    expect(parseSkeins(' ').ok).toBe(false);
  });

  test('a requirement needs more than zero skeins', () => {
    expect(REQUIREMENT_FIELDS.neededSkeins('0').ok).toBe(false);
  });

  test.each([
    [1, '1 skein'],
    [0.25, '0.25 skeins'],
    [1234.75, '1,234.75 skeins'],
  ])('%d is shown as "%s"', (skeins, text) => {
    expect(formatSkeins(skeins)).toBe(text);
  });
});

describe('text fields', () => {
  test('a code may be words', () => {
    expect(THREAD_FIELDS.code(' Old Gold ')).toEqual({ ok: true, value: 'Old Gold' });
  });

  test.each([
    ['brand', THREAD_FIELDS],
    ['code', THREAD_FIELDS],
    ['name', PROJECT_FIELDS],
  ])('a blank required %s is refused', (fieldName, parsers) => {
    expect(parsers[fieldName]('  ')).toEqual({ ok: false, message: `Enter a ${fieldName}.` });
  });

  test.each(['name', 'dyeLot', 'notes'])('a blank optional %s is null', (fieldName) => {
    expect(THREAD_FIELDS[fieldName]('  ')).toEqual({ ok: true, value: null });
  });

  test('text over the length limit is refused, not truncated', () => {
    expect(THREAD_FIELDS.brand('x'.repeat(80)).ok).toBe(true);
    expect(THREAD_FIELDS.brand('x'.repeat(81)).ok).toBe(false);
  });

  test.each([
    ['NUL', '31\u00000'],
    ['a lone surrogate', 'Rose \uD83C'],
  ])('text with %s, which SQLite cannot return unchanged, is refused', (_, text) => {
    expect(THREAD_FIELDS.code(text).ok).toBe(false);
    expect(PROJECT_FIELDS.notes(text).ok).toBe(false);
  });

  test('emoji are accepted', () => {
    expect(THREAD_FIELDS.name('Rose 🌹')).toEqual({ ok: true, value: 'Rose 🌹' });
  });

  test('an unknown project status is refused', () => {
    expect(PROJECT_FIELDS.status('archived').ok).toBe(false);
  });
});

test.each([
  [['A'], 'A'],
  [['A', 'B'], 'A and B'],
  [['A', 'B', 'C', 'D', 'E'], 'A, B, C and 2 more'],
])('formatNameList shows %j as "%s"', (names, text) => {
  expect(formatNameList(names)).toBe(text);
});
