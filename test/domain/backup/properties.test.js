import * as fc from 'fast-check';

import { mergeBackup, replaceWithBackup } from '../../../src/domain/backup/commands';
import { EMPTY_RECORDS } from '../../../src/domain/records';
import { assertInvariants } from '../../support/invariants';
import { createRandomCommand, createSequenceArbitrary } from '../../support/randomOperations';
import { createBackup, Workspace } from '../../support/workspace';

function applyOperations(records, operations) {
  const workspace = new Workspace(records);
  const snapshots = [];
  for (const operation of operations) {
    snapshots.push(workspace.records);
    workspace.tryCommand(createRandomCommand(operation, workspace.records, snapshots));
  }
  return workspace.records;
}

function applyCommand(records, command) {
  const workspace = new Workspace(records);
  workspace.runCommand(command);
  return workspace.records;
}

const mergeRecords = (local, incoming) => applyCommand(local, mergeBackup(createBackup(incoming)));

// Both states of a pair descend from a common one, so that their ids collide as well as their keys.
const sequenceArbitrary = createSequenceArbitrary(0, 40);
const statePairs = fc
  .sample(fc.tuple(sequenceArbitrary, sequenceArbitrary, sequenceArbitrary), {
    seed: 7,
    numRuns: 150,
  })
  .map(([commonOperations, ...branches]) => {
    const commonRecords = applyOperations(EMPTY_RECORDS, commonOperations);
    return branches.map((operations) => applyOperations(commonRecords, operations));
  });

test('export then Replace restores any reachable state exactly', () => {
  for (const [local, exported] of statePairs) {
    expect(applyCommand(local, replaceWithBackup(createBackup(exported)))).toEqual(exported);
  }
});

test('merging any two reachable states keeps the invariants', () => {
  for (const [local, incoming] of statePairs) assertInvariants(mergeRecords(local, incoming));
});

test('merging twice changes nothing', () => {
  for (const [local, incoming] of statePairs) {
    const merged = mergeRecords(local, incoming);
    expect(mergeRecords(merged, incoming)).toEqual(merged);
  }
});

test('merging keeps the larger owned count of every thread', () => {
  for (const states of statePairs) {
    const merged = mergeRecords(...states);
    for (const key of states.flatMap((records) => [...records.threadsByKey.keys()])) {
      const counts = states.map((records) => records.threadsByKey.get(key)?.ownedSkeins ?? 0);
      expect(merged.threadsByKey.get(key).ownedSkeins).toBe(Math.max(...counts));
    }
  }
});

test('merging leaves the counts of local requirements unchanged', () => {
  for (const [local, incoming] of statePairs) {
    const { requirements } = mergeRecords(local, incoming);
    for (const {
      id,
      neededSkeins,
      reservedSkeins,
      consumedSkeins,
    } of local.requirements.values()) {
      expect(requirements.get(id)).toMatchObject({ neededSkeins, reservedSkeins, consumedSkeins });
    }
  }
});
