import assert from 'node:assert/strict';

import { convertHexToLab } from '../../src/domain/color/lab';
import { getShoppingList } from '../../src/domain/shopping/shoppingList';
import { createThreadKey } from '../../src/domain/threadKey';

function assertHolds(condition, invariant, record) {
  if (!condition) assert.fail(`Invariant "${invariant}" fails for ${JSON.stringify(record)}`);
}

function isQuarterMultiple(skeins) {
  return skeins >= 0 && Number.isInteger(skeins * 4);
}

function assertThreadInvariants(thread, requirements) {
  const reservedSkeins = requirements
    .filter((requirement) => requirement.threadId === thread.id)
    .reduce((sum, requirement) => sum + requirement.reservedSkeins, 0);
  const { l, a, b } = convertHexToLab(thread.hex);
  assertHolds(isQuarterMultiple(thread.ownedSkeins), 'owned is a multiple of 0.25', thread);
  assertHolds(reservedSkeins <= thread.ownedSkeins, 'reserved <= owned', thread);
  assertHolds(
    thread.labL === l && thread.labA === a && thread.labB === b,
    'Lab matches hex',
    thread,
  );
}

function assertRequirementInvariants(requirement, project, thread) {
  const { neededSkeins, reservedSkeins, consumedSkeins } = requirement;
  const conditions = {
    'the project exists': project !== undefined,
    'quantities are multiples of 0.25': [neededSkeins, reservedSkeins, consumedSkeins].every(
      isQuarterMultiple,
    ),
    'needed > 0': neededSkeins > 0,
    'reserved + consumed <= needed': reservedSkeins + consumedSkeins <= neededSkeins,
    'linked exactly when a thread has its key': requirement.threadId === (thread?.id ?? null),
    'a linked requirement has the hex of its thread': !thread || requirement.hex === thread.hex,
    'an unlinked requirement reserves nothing': Boolean(thread) || reservedSkeins === 0,
    'a finished project reserves nothing': project?.status !== 'finished' || reservedSkeins === 0,
  };
  for (const [invariant, condition] of Object.entries(conditions)) {
    assertHolds(condition, invariant, requirement);
  }
}

/** Returns the positive shortfalls by thread key, computed without the indexes of `records`. */
export function computeShortfalls(records) {
  const balances = new Map();
  const addToBalance = (key, skeins) => balances.set(key, (balances.get(key) ?? 0) + skeins);
  for (const { key, projectId, neededSkeins, consumedSkeins } of records.requirements.values()) {
    if (records.projects.get(projectId).status !== 'active') continue;
    addToBalance(key, neededSkeins - consumedSkeins);
  }
  for (const { key, ownedSkeins } of records.threads.values()) addToBalance(key, -ownedSkeins);
  return new Map(
    [...balances]
      .filter(([, skeins]) => skeins > 0)
      .map(([key, skeins]) => [key, Math.ceil(skeins)]),
  );
}

/** Throws unless `records` satisfies every invariant. Does not rely on the indexes of `records`. */
export function assertInvariants(records) {
  const threads = [...records.threads.values()];
  const requirements = [...records.requirements.values()];
  const threadsByKey = new Map(threads.map((thread) => [thread.key, thread]));

  for (const record of [...threads, ...requirements]) {
    const expectedKey = createThreadKey(record.brand, record.code);
    assertHolds(record.key === expectedKey, 'key matches brand and code', record);
  }
  for (const thread of threads) {
    assertHolds(threadsByKey.get(thread.key) === thread, 'keys are unique', thread);
    assertThreadInvariants(thread, requirements);
  }
  for (const requirement of requirements) {
    const project = records.projects.get(requirement.projectId);
    assertRequirementInvariants(requirement, project, threadsByKey.get(requirement.key));
  }
  const shortfalls = computeShortfalls(records);
  const listedShortfalls = getShoppingList(records).rows.map((row) => [
    row.requirement.key,
    row.skeins,
  ]);
  assert.deepEqual(new Map(listedShortfalls), shortfalls);
  for (const check of records.shoppingChecks.values()) {
    assertHolds(shortfalls.has(check.key), 'a check has a shopping row', check);
  }
}
