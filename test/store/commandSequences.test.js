import assert from 'node:assert/strict';

import * as fc from 'fast-check';

import { listRecords } from '../../src/domain/records';
import { listCheckedKeys } from '../../src/domain/shopping/shoppingList';
import { assertInvariants, computeShortfalls } from '../support/invariants';
import {
  COMMAND_NAMES,
  createRandomCommand,
  createSequenceArbitrary,
} from '../support/randomOperations';
import { FREE_ENTITLEMENT, LIFETIME_ENTITLEMENT, openTestStores } from '../support/testStores';

// For a long run: RANDOM_OPERATION_COUNT=100000 npx jest commandSequences
const OPERATION_COUNT = Number(process.env.RANDOM_OPERATION_COUNT ?? 3000);
const SEQUENCE_LENGTH = 200;
const TIMEOUT_MS = OPERATION_COUNT * 50;

const REFUSAL_KINDS = [
  'duplicateThread',
  'freeLimit',
  'invalidQuantity',
  'missingRecord',
  'ownedBelowReserved',
  'projectFinished',
  'renameNeedsChoice',
  'threadConsumed',
  'threadReserved',
];

function listRaisedShortfallKeys(before, after) {
  const shortfallsBefore = computeShortfalls(before);
  return [...computeShortfalls(after)]
    .filter(([key, skeins]) => skeins > (shortfallsBefore.get(key) ?? 0))
    .map(([key]) => key);
}

function assertValidTransition({ name, isPro }, before, after) {
  const raisedKeys = listRaisedShortfallKeys(before, after);
  if (name.startsWith('substitute')) {
    assert.deepEqual(raisedKeys, [], 'A substitution raised a shortfall');
  }
  if (!name.endsWith('Backup')) {
    const staleKeys = listCheckedKeys(after).filter((key) => raisedKeys.includes(key));
    assert.deepEqual(staleKeys, [], 'A shopping row grew and stayed checked');
  }
  if (!isPro) {
    assert.ok(
      after.threads.size <= Math.max(50, before.threads.size),
      'Free thread limit exceeded',
    );
    assert.ok(
      after.projects.size <= Math.max(3, before.projects.size),
      'Free project limit exceeded',
    );
  }
}

/** Executes and checks `operation`. Returns its name if it changed records, or its refusal kind. */
async function verifyOperation(stores, operation, snapshots) {
  await stores.acceptEntitlement(operation.isPro ? LIFETIME_ENTITLEMENT : FREE_ENTITLEMENT);
  const before = stores.getRecords();
  const beforeJson = JSON.stringify(listRecords(before));
  const result = await stores.executeWithUndo(createRandomCommand(operation, before, snapshots));
  const after = stores.getRecords();

  assertInvariants(after);
  assertValidTransition(operation, before, after);
  assert.deepEqual(after, await stores.readStoredRecords());
  assert.equal(JSON.stringify(listRecords(before)), beforeJson, 'A command mutated its input');
  if (!result.ok) {
    assert.equal(after, before, 'A refused command changed the records');
    return result.refusal.kind;
  }
  if (after === before) return 'unchanged';

  if (operation.shouldUndo) {
    await stores.undoLastChange();
    assert.deepEqual(stores.getRecords(), before);
    assert.deepEqual(await stores.readStoredRecords(), before);
  }
  return operation.name;
}

const outcomes = new Set();

async function verifySequence(operations) {
  const stores = await openTestStores();
  const snapshots = [];
  for (const [index, operation] of operations.entries()) {
    snapshots.push(stores.getRecords());
    try {
      outcomes.add(await verifyOperation(stores, operation, snapshots));
    } catch (cause) {
      throw new Error(`Operation ${index} failed: ${JSON.stringify(operation)}`, { cause });
    }
  }
  await stores.connection.closeAsync();
}

test(
  'random commands keep the invariants, keep memory equal to the database, and can be undone',
  async () => {
    const sequenceArbitrary = createSequenceArbitrary(SEQUENCE_LENGTH);
    for (let seed = 0; seed * SEQUENCE_LENGTH < OPERATION_COUNT; seed += 1) {
      const [operations] = fc.sample(sequenceArbitrary, { seed, numRuns: 1 });
      await verifySequence(operations);
    }
    // Guards the generator: every command changed records, and every refusal occurred.
    expect([...COMMAND_NAMES, ...REFUSAL_KINDS].filter((name) => !outcomes.has(name))).toEqual([]);
  },
  TIMEOUT_MS,
);
