import * as fc from 'fast-check';

import { MAX_TEXT_LENGTHS } from '../../src/domain/inputLimits';
import { listRecords } from '../../src/domain/records';
import { createThreadKey } from '../../src/domain/threadKey';
import { readBackup } from '../../src/formats/backup/readBackup';
import { writeBackup } from '../../src/formats/backup/writeBackup';
import {
  createFixtureRecords,
  createStockRecords,
  encodeFixture,
  FIXTURE_TEXT,
} from './backupFixture';

const EXPORTED_AT = '2026-03-14T09:30:00.000Z';

const readText = (text) => readBackup(Buffer.from(text));
const readEditedLists = (editBackup) => readBackup(encodeFixture(editBackup)).lists;

/** Serializes the fixture with `mapEntries` applied to the entries of every object. */
function rewriteObjects(mapEntries) {
  return JSON.stringify(JSON.parse(FIXTURE_TEXT), (_key, value) => {
    const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
    return isObject ? Object.fromEntries(mapEntries(Object.entries(value))) : value;
  });
}

describe('the version 1 fixture', () => {
  test('opens with every field intact', () => {
    const { exportedAt, threads, projects, requirements, shoppingChecks } =
      JSON.parse(FIXTURE_TEXT);
    expect(readText(FIXTURE_TEXT)).toMatchObject({
      exportedAt,
      lists: { threads, projects, requirements, shoppingChecks },
    });
  });

  test('is written back with the same fields and no derived keys', () => {
    const text = writeBackup(createFixtureRecords(), EXPORTED_AT);
    expect(JSON.parse(text)).toEqual(JSON.parse(FIXTURE_TEXT));
  });

  test.each([
    ['a BOM', `\uFEFF${FIXTURE_TEXT}`],
    ['CRLF line endings', FIXTURE_TEXT.replaceAll('\n', '\r\n')],
    ['lowercase hex', FIXTURE_TEXT.replace(/#\w{6}/g, (hex) => hex.toLowerCase())],
    ['reordered keys', rewriteObjects((entries) => entries.reverse())],
    ['unknown keys', rewriteObjects((entries) => [...entries, ['isPro', true]])],
    [
      'absent optional fields',
      rewriteObjects((entries) => entries.filter(([, value]) => value !== null)),
    ],
    ['blank optional fields', FIXTURE_TEXT.replaceAll(': null', ': " "')],
    ['wrong Lab values', FIXTURE_TEXT.replace(/("lab[LAB]"): [^,]+/g, '$1: 7')],
    ['padded brands', FIXTURE_TEXT.replaceAll('"DMC"', '" DMC "')],
    ['null thread links', FIXTURE_TEXT.replace(/"threadId": "[^"]+"/g, '"threadId": null')],
    ['an uppercase shopping key', FIXTURE_TEXT.replace('anchor|403', 'Anchor|403')],
  ])('reads the same with %s', (_description, text) => {
    expect(readText(text)).toStrictEqual(readText(FIXTURE_TEXT));
  });
});

test('a requirement links by its key, whichever thread the file names', () => {
  const { threads, requirements } = readEditedLists((backup) => {
    backup.requirements[0].threadId = backup.threads[1].id;
    backup.requirements[1].threadId = backup.threads[1].id;
  });
  expect(requirements[0].threadId).toBe(threads[0].id);
  expect(requirements[1].threadId).toBeNull();
});

test('a linked requirement takes the hex of its thread', () => {
  const { requirements } = readEditedLists((backup) => {
    backup.requirements[0].hex = '#123456';
  });
  expect(requirements[0].hex).toBe('#000000');
});

test('a timestamp with an offset is kept as written', () => {
  const createdAt = '2026-01-10T09:00:00+01:00';
  const { threads } = readEditedLists((backup) => Object.assign(backup.threads[0], { createdAt }));
  expect(threads[0].createdAt).toBe(createdAt);
});

test('a shopping key that matches a requirement is not normalized a second time', () => {
  const key = createThreadKey('J\u030C', '403');
  const { shoppingChecks } = readEditedLists((backup) => {
    backup.requirements[1].brand = 'J\u030C';
    backup.shoppingChecks[0].key = key;
  });
  expect(shoppingChecks[0].key).toBe(key);
});

test.each(Object.entries(MAX_TEXT_LENGTHS))(
  'a %s of %i characters is accepted',
  (field, length) => {
    const text = 'x'.repeat(length);
    const { threads } = readEditedLists((backup) =>
      Object.assign(backup.threads[4], { [field]: text }),
    );
    expect(threads[4][field]).toBe(text);
  },
);

test('any Unicode text and quantity survives writing and reading', () => {
  const text = fc.string({ unit: 'grapheme' }).filter((value) => value.trim() !== '');
  const ownedSkeins = fc.nat(9999 * 4).map((quarterCount) => quarterCount / 4);
  const threads = fc.array(fc.record({ name: text, dyeLot: text, notes: text, ownedSkeins }));
  fc.assert(
    fc.property(threads, (threadOverrides) => {
      const records = createStockRecords(threadOverrides);
      const { lists } = readText(writeBackup(records, EXPORTED_AT));
      expect(lists).toEqual(listRecords(records));
      expect(lists.threads).toMatchObject(threadOverrides);
    }),
    { seed: 1 },
  );
});
