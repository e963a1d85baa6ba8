import * as fc from 'fast-check';

import * as backupCommands from '../../src/domain/backup/commands';
import * as importCommands from '../../src/domain/import/commands';
import * as projectCommands from '../../src/domain/projects/commands';
import * as requirementCommands from '../../src/domain/projects/requirements';
import * as reservationCommands from '../../src/domain/projects/reservations';
import { substituteThread } from '../../src/domain/projects/substitutes';
import { listRecords } from '../../src/domain/records';
import * as shoppingCommands from '../../src/domain/shopping/commands';
import { getShoppingList, listUnreservedNeeds } from '../../src/domain/shopping/shoppingList';
import * as stockCommands from '../../src/domain/stock/commands';
import { hexArbitrary } from './colorArbitraries';
import { planRows } from './importRows';
import { createBackup } from './workspace';

const MISSING_RECORD = { id: 'missing', key: 'acme|missing', brand: 'Acme', code: 'missing' };

// Few identities, so that keys collide: by case, normalization, spelling and separator.
const identityArbitrary = fc.constantFrom(
  { brand: 'Acme', code: '310' },
  { brand: 'ACME', code: '310' },
  { brand: 'Acme', code: 'ÉCRU' },
  { brand: 'Acme', code: 'e\u0301cru' },
  { brand: 'DMC', code: '03' },
  { brand: 'dmc', code: '3' },
  { brand: 'ANC', code: '46' },
  { brand: 'Anchor', code: '46' },
  { brand: 'A|B', code: 'C' },
  { brand: 'A', code: 'B|C' },
);
const textArbitrary = fc.constantFrom(null, 'Rose', `it's "🧵"`, '{"a": 1}', '007');
const createSkeinsArbitrary = (min, max) =>
  fc.integer({ min: min * 4, max: max * 4 }).map((quarterCount) => quarterCount / 4);
const createIdentifiedArbitrary = (fields) =>
  fc
    .tuple(identityArbitrary, fc.record(fields))
    .map(([identity, values]) => ({ ...identity, ...values }));

/** Enough rows to bring a few threads to the Free limit. */
const BULK_ROWS = Array.from({ length: 46 }, (_, index) => ({
  brand: 'Bulk',
  code: `${index}`,
  hex: '#336699',
}));

/** Maps a name to a function from resolved arguments to a command. */
const COMMAND_FACTORIES = {
  addThread: ({ threadInput }) => stockCommands.addThread(threadInput),
  editThread: ({ thread: { id, brand, code }, threadInput, choices }) =>
    stockCommands.updateThread(id, { ...threadInput, brand, code }, choices),
  renameThread: ({ thread, threadInput, choices }) =>
    stockCommands.updateThread(thread.id, threadInput, choices),
  adjustOwnedSkeins: ({ thread, deltaSkeins, choices }) =>
    stockCommands.adjustOwnedSkeins(thread.id, deltaSkeins, choices),
  deleteThreads: ({ threadIds }) => stockCommands.deleteThreads(threadIds),

  addProject: ({ projectInput }) => projectCommands.addProject(projectInput),
  updateProject: ({ project, projectInput, shouldConsume }) =>
    projectCommands.updateProject(project.id, projectInput, { shouldConsume }),
  deleteProject: ({ project }) => projectCommands.deleteProject(project.id),

  addRequirement: ({ project, requirementInput }) =>
    requirementCommands.addRequirement(project.id, requirementInput),
  addThreadsToProject: ({ project, threadIds, skeins }) =>
    requirementCommands.addThreadsToProject(project.id, threadIds, skeins),
  updateRequirement: ({ requirement, requirementInput }) =>
    requirementCommands.updateRequirement(requirement.id, requirementInput),
  changeNeededSkeins: ({ reservation: { id, brand, code }, requirementInput }) =>
    requirementCommands.updateRequirement(id, { ...requirementInput, brand, code }),
  removeRequirement: ({ requirement }) => requirementCommands.removeRequirement(requirement.id),

  reserveSkeins: ({ requirement, skeins }) =>
    reservationCommands.reserveSkeins(requirement.id, skeins),
  releaseSkeins: ({ reservation, skeins }) =>
    reservationCommands.releaseSkeins(reservation.id, skeins),
  consumeSkeins: ({ reservation, skeins }) =>
    reservationCommands.consumeSkeins(reservation.id, skeins),
  reserveAllAvailable: ({ project }) => reservationCommands.reserveAllAvailable(project.id),
  substituteRequirement: ({ requirement, thread }) => substituteThread([requirement.id], thread.id),
  substituteShoppingRow: ({ shoppingRequirementIds, thread }) =>
    substituteThread(shoppingRequirementIds, thread.id),

  setShoppingCheck: ({ shoppingKey, isChecked }) =>
    shoppingCommands.setShoppingCheck(shoppingKey, isChecked),
  receiveThread: ({ shoppingKey }) => shoppingCommands.receiveThread(shoppingKey),
  receiveAllChecked: () => shoppingCommands.receiveAllChecked(),
  releaseHeldSkeins: ({ heldKey }) => shoppingCommands.releaseHeldSkeins(heldKey),

  importStock: ({ records, importRows, countMode }) =>
    importCommands.importStock(planRows(records, importRows).entries, countMode),
  importBulkStock: ({ records, countMode }) =>
    importCommands.importStock(planRows(records, BULK_ROWS).entries, countMode),
  importPattern({ records, importRows, project, isNewProject, shouldReserve }) {
    const { entries } = planRows(records, importRows, { purpose: 'pattern' });
    const target = isNewProject ? { newProjectName: 'Pattern' } : { projectId: project.id };
    return importCommands.importPattern(entries, target, { shouldReserve });
  },

  mergeBackup: ({ snapshot }) => backupCommands.mergeBackup(createBackup(snapshot)),
  replaceWithBackup: ({ snapshot }) => backupCommands.replaceWithBackup(createBackup(snapshot)),
  deleteAllRecords: () => backupCommands.deleteAllRecords(),
};

export const COMMAND_NAMES = Object.keys(COMMAND_FACTORIES);

/** Commands that build up records outweigh those that delete them. */
const DEFAULT_WEIGHT = 8;
const WEIGHTS = {
  addThread: 16,
  addRequirement: 32,
  reserveAllAvailable: 16,
  setShoppingCheck: 16,
  deleteProject: 4,
  deleteThreads: 4,
  importBulkStock: 1,
  replaceWithBackup: 2,
  deleteAllRecords: 1,
};

const projectInputArbitrary = fc.record({
  name: fc.constantFrom('Sampler', "Nan's roses"),
  status: fc.constantFrom('active', 'active', 'planned', 'paused', 'finished'),
  notes: textArbitrary,
});
const textFields = { name: textArbitrary, dyeLot: textArbitrary, notes: textArbitrary };
const importRowArbitrary = createIdentifiedArbitrary({
  ...textFields,
  hex: fc.option(hexArbitrary),
  skeins: fc.option(createSkeinsArbitrary(0, 3)),
  usage: fc.option(fc.record({ crossCount: fc.nat(4000), fixedStrandCrossCount: fc.nat(500) })),
});

/** An operation carries the arguments of every command. `selectors` choose existing records. */
const operationArbitrary = fc.record({
  name: fc.oneof(
    ...COMMAND_NAMES.map((name) => ({
      arbitrary: fc.constant(name),
      weight: WEIGHTS[name] ?? DEFAULT_WEIGHT,
    })),
  ),
  selectors: fc.tuple(fc.nat(9999), fc.nat(9999)),
  isPro: fc.boolean(),
  shouldUndo: fc.nat(4).map((value) => value === 0),
  threadInput: createIdentifiedArbitrary({
    ...textFields,
    hex: hexArbitrary,
    ownedSkeins: createSkeinsArbitrary(0, 5),
  }),
  projectInput: projectInputArbitrary,
  requirementInput: createIdentifiedArbitrary({
    hex: hexArbitrary,
    neededSkeins: createSkeinsArbitrary(0.25, 4),
  }),
  importRows: fc.array(importRowArbitrary, { minLength: 1, maxLength: 3 }),
  choices: fc.record({
    shouldReleaseExcess: fc.boolean(),
    requirementsOnRename: fc.constantFrom(undefined, 'keep', 'follow'),
  }),
  skeins: createSkeinsArbitrary(0.25, 1.5),
  deltaSkeins: createSkeinsArbitrary(-2, 2),
  countMode: fc.constantFrom('keepLarger', 'add'),
  isChecked: fc.constantFrom(true, true, false),
  isNewProject: fc.boolean(),
  shouldConsume: fc.boolean(),
  shouldReserve: fc.boolean(),
});

export function createSequenceArbitrary(minLength, maxLength = minLength) {
  return fc.noBias(fc.array(operationArbitrary, { minLength, maxLength, size: 'max' }));
}

/** Returns the command of `operation` for `records`. Merge and Replace read a backup of one of `snapshots`. */
export function createRandomCommand(operation, records, snapshots) {
  const [firstSelector, secondSelector] = operation.selectors;
  const selectItem = (items, selector = firstSelector) =>
    items[selector % items.length] ?? MISSING_RECORD;
  const selectKey = (rows) => selectItem(rows.map((row) => row.requirement)).key;
  const { threads, projects, requirements } = listRecords(records);
  const { rows, heldRows } = getShoppingList(records);
  const thread = selectItem(threads, secondSelector);

  return COMMAND_FACTORIES[operation.name]({
    ...operation,
    records,
    thread,
    threadIds: [...new Set([thread.id, selectItem(threads).id])],
    project: selectItem(projects),
    requirement: selectItem(requirements),
    reservation: selectItem(requirements.filter(({ reservedSkeins }) => reservedSkeins > 0)),
    shoppingKey: selectKey(rows),
    shoppingRequirementIds: listUnreservedNeeds(records, selectKey(rows)).map(({ id }) => id),
    heldKey: selectKey(heldRows),
    snapshot: selectItem(snapshots),
  });
}
