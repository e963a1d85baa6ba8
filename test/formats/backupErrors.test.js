import * as fc from 'fast-check';

import { createRecords } from '../../src/domain/records';
import { InputError } from '../../src/domain/parsing';
import { readBackup } from '../../src/formats/backup/readBackup';
import { assertInvariants } from '../support/invariants';
import { encodeFixture, FIXTURE_TEXT } from './backupFixture';

/** Returns the fixture's bytes with `value` at `path`, which has the form "threads[3].hex". */
function encodeWithValue(path, value) {
  return encodeFixture((backup) => {
    const keys = path.match(/\w+/g);
    const lastKey = keys.pop();
    keys.reduce((parent, key) => parent[key], backup)[lastKey] = value;
  });
}

test.each([
  ['formatVersion', '1', 'expected the number 1'],
  ['exportedAt', undefined, 'expected a date and time like 2026-03-14T09:30:00Z'],
  ['projects', {}, 'expected a list'],
  ['threads[1]', null, 'expected a record in braces'],
  ['threads[3].hex', 'red', 'expected a color like #AA3355'],
  ['threads[3].hex', 310, 'expected a color like #AA3355'],
  ['threads[0].id', '', 'expected text that is not blank'],
  ['threads[0].id', 'x'.repeat(129), 'expected at most 128 characters'],
  ['threads[0].brand', ' ', 'expected text that is not blank'],
  ['threads[0].code', 310, 'expected text in quotes'],
  ['threads[0].dyeLot', '🧵'.repeat(41), 'expected at most 80 characters'],
  ['threads[0].name', 'a\0b', 'contains a character that cannot be saved'],
  ['threads[0].notes', 'a\uD83E', 'contains a character that cannot be saved'],
  ['projects[0].notes', '\uDDF5a', 'contains a character that cannot be saved'],
  ['threads[0].ownedSkeins', -1, 'expected a number from 0 to 9,999, in steps of 0.25'],
  ['threads[0].ownedSkeins', 1.1, 'expected a number from 0 to 9,999, in steps of 0.25'],
  ['threads[0].ownedSkeins', 10000, 'expected a number from 0 to 9,999, in steps of 0.25'],
  ['threads[0].ownedSkeins', '4', 'expected a number from 0 to 9,999, in steps of 0.25'],
  [
    'threads[0].createdAt',
    '2026-02-30T00:00:00Z',
    'expected a date and time like 2026-03-14T09:30:00Z',
  ],
  ['threads[1].code', ' 310', 'repeats the brand and code of threads[0]'],
  ['projects[0].status', 'done', 'expected one of planned, active, paused, finished'],
  ['requirements[0].projectId', 'unknown', 'expected the id of a project in this backup'],
  ['requirements[0].threadId', 'unknown', 'expected the id of a thread in this backup'],
  ['requirements[0].neededSkeins', 0, 'expected a number from 0.25 to 9,999, in steps of 0.25'],
  ['requirements[0].consumedSkeins', 3.25, 'expected at most the 3 skeins needed'],
  ['requirements[0].reservedSkeins', 2.75, 'expected at most the 2.5 skeins still needed'],
  ['requirements[1].reservedSkeins', 1, 'expected 0, because Anchor 403 is not in stock'],
  [
    'requirements[2].reservedSkeins',
    2.75,
    'projects reserve 4.25 skeins of DMC 310, more than the 4 owned',
  ],
  ['requirements[4].reservedSkeins', 1, 'expected 0, because the project is finished'],
  ['shoppingChecks[0].key', '403', 'expected a brand and code like dmc|310'],
  ['shoppingChecks[0].checked', 1, 'expected true or false'],
])('%s set to %j is refused with its path', (path, value, message) => {
  expect(() => readBackup(encodeWithValue(path, value))).toThrow(
    new InputError(`${path}: ${message}`),
  );
});

test('reserving exactly the owned skeins is accepted', () => {
  const { lists } = readBackup(encodeWithValue('requirements[2].reservedSkeins', 2.5));
  expect(lists.requirements[2].reservedSkeins).toBe(2.5);
});

test.each([
  ['threads', 'id'],
  ['projects', 'id'],
  ['requirements', 'id'],
  ['shoppingChecks', 'key'],
])('a duplicate in %s is refused by its %s', (listName, field) => {
  const bytes = encodeFixture((backup) => backup[listName].unshift(backup[listName][0]));
  expect(() => readBackup(bytes)).toThrow(
    `${listName}[1].${field}: repeats the ${field} of ${listName}[0]`,
  );
});

test('the first of several errors is reported', () => {
  const bytes = encodeFixture((backup) => {
    backup.threads[1].code = '310';
    backup.threads[3].hex = 'red';
  });
  expect(() => readBackup(bytes)).toThrow(/^threads\[1\]\.code:/);
});

test.each([
  ['an empty file', Buffer.from('\uFEFF\r\n'), 'is empty'],
  ['a CSV file', Buffer.from('brand,code\nDMC,310'), 'not valid JSON'],
  ['a syntax error', Buffer.from(FIXTURE_TEXT.replace(',', ',,')), 'not valid JSON'],
  ['UTF-16', Buffer.from(`\uFEFF${FIXTURE_TEXT}`, 'utf16le'), 'Save it as UTF-8'],
  ['another app’s JSON', Buffer.from('{"version":1,"items":[]}'), 'not a Skeinery backup'],
  ['a JSON list', Buffer.from('[]'), 'not a Skeinery backup'],
  ['a JSON null', Buffer.from('null'), 'not a Skeinery backup'],
  ['a newer format', Buffer.from('{"formatVersion":2}'), 'newer version of Skeinery'],
])('%s is refused with its cause', (_description, bytes, message) => {
  expect(() => readBackup(bytes)).toThrow(message);
});

test('a backup truncated at any byte is reported as cut short', () => {
  const bytes = encodeFixture();
  for (let length = 1; length < bytes.length; length += 1) {
    expect(() => readBackup(bytes.subarray(0, length))).toThrow('cut short');
  }
});

describe('a damaged backup throws an InputError or keeps the invariants', () => {
  function expectRefusedOrValid(bytes) {
    let backup;
    try {
      backup = readBackup(bytes);
    } catch (error) {
      expect(error).toBeInstanceOf(InputError);
      return;
    }
    // Clearing a check that has no shopping row is the job of the import command.
    assertInvariants(createRecords({ ...backup.lists, shoppingChecks: [] }));
  }

  test('with any byte overwritten', () => {
    const original = encodeFixture();
    fc.assert(
      fc.property(fc.nat(original.length - 1), fc.nat(255), (index, byte) => {
        const bytes = Uint8Array.from(original);
        bytes[index] = byte;
        expectRefusedOrValid(bytes);
      }),
      { seed: 2, numRuns: 1000 },
    );
  });

  test('with any field replaced', () => {
    const fixture = JSON.parse(FIXTURE_TEXT);
    const fields = ['threads', 'projects', 'requirements', 'shoppingChecks'].flatMap((listName) =>
      fixture[listName].flatMap((record, index) =>
        Object.entries(record).map(([key, value]) => ({
          path: `${listName}[${index}].${key}`,
          value,
        })),
      ),
    );
    const paths = fc.constantFrom(...Object.keys(fixture), ...fields.map((field) => field.path));
    const values = fc.oneof(
      fc.jsonValue(),
      fc.nat(5),
      fc.constantFrom(...fields.map((field) => field.value)),
    );
    fc.assert(
      fc.property(paths, values, (path, value) =>
        expectRefusedOrValid(encodeWithValue(path, value)),
      ),
      { seed: 3, numRuns: 2000 },
    );
  });
});
