import { EMPTY_RECORDS } from '../../src/domain/records';
import { addProject } from '../../src/domain/projects/commands';
import { addRequirement } from '../../src/domain/projects/requirements';
import { consumeSkeins, reserveSkeins } from '../../src/domain/projects/reservations';
import { runCommand } from '../../src/domain/runCommand';
import { addThread } from '../../src/domain/stock/commands';
import { readBackup } from '../../src/formats/backup/readBackup';
import { writeBackup } from '../../src/formats/backup/writeBackup';
import { assertInvariants } from './invariants';

const START_TIME_MS = Date.parse('2026-03-14T09:00:00Z');

let issuedIdCount = 0;

export function createSequentialId() {
  issuedIdCount += 1;
  return `id-${String(issuedIdCount).padStart(8, '0')}`;
}

export function createThreadInput(overrides) {
  const blankFields = { name: null, dyeLot: null, notes: null };
  return {
    brand: 'Acme',
    code: '310',
    hex: '#000000',
    ownedSkeins: 2,
    ...blankFields,
    ...overrides,
  };
}

export function createProjectInput(overrides) {
  return { name: 'Sampler', status: 'active', notes: null, ...overrides };
}

export function createRequirementInput(overrides) {
  return { brand: 'Acme', code: '310', hex: '#000000', neededSkeins: 2, ...overrides };
}

/** Writes `records` as a backup file, and returns the lists that reading that file gives. */
export function createBackup(records) {
  const text = writeBackup(records, new Date(START_TIME_MS).toISOString());
  return readBackup(new TextEncoder().encode(text)).lists;
}

/** Runs commands on records in memory, and checks the invariants after each one. */
export class Workspace {
  isPro = true;
  commandCount = 0;

  constructor(records = EMPTY_RECORDS) {
    this.records = records;
  }

  /** Returns the result of `command`. The clock advances one second per command. */
  tryCommand(command) {
    this.commandCount += 1;
    const now = new Date(START_TIME_MS + this.commandCount * 1000).toISOString();
    const context = { now, isPro: this.isPro, createId: createSequentialId };
    const result = runCommand(this.records, command, context);
    if (result.ok) this.records = result.records;
    assertInvariants(this.records);
    return result;
  }

  /** Returns the value of `command`. Throws if it is refused. */
  runCommand(command) {
    const result = this.tryCommand(command);
    if (!result.ok) throw new Error(`Unexpected refusal: ${result.refusal.message}`);
    return result.value;
  }

  /** Returns the refusal of `command`. Throws if it succeeds. */
  getRefusal(command) {
    const result = this.tryCommand(command);
    if (result.ok) throw new Error('Expected a refusal, but the command succeeded');
    return result.refusal;
  }

  addThread(overrides) {
    return this.runCommand(addThread(createThreadInput(overrides)));
  }

  addThreads(count, brand = 'Bulk') {
    return Array.from({ length: count }, (_, index) => this.addThread({ brand, code: `${index}` }));
  }

  addProject(overrides) {
    return this.runCommand(addProject(createProjectInput(overrides)));
  }

  addProjects(count, status = 'active') {
    return Array.from({ length: count }, () => this.addProject({ status }));
  }

  /**
   * Adds a requirement to `projectId`, by default a new active project. Then consumes
   * `consumedSkeins` from stock and reserves `reservedSkeins`.
   */
  addRequirement({
    projectId = this.addProject(),
    reservedSkeins = 0,
    consumedSkeins = 0,
    ...overrides
  } = {}) {
    const id = this.runCommand(addRequirement(projectId, createRequirementInput(overrides)));
    const totalSkeins = reservedSkeins + consumedSkeins;
    if (totalSkeins > 0) this.runCommand(reserveSkeins(id, totalSkeins));
    if (consumedSkeins > 0) this.runCommand(consumeSkeins(id, consumedSkeins));
    return id;
  }

  getThread(id) {
    return this.records.threads.get(id);
  }

  getRequirement(id) {
    return this.records.requirements.get(id);
  }
}
