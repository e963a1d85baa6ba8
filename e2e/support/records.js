const { randomUUID } = require('node:crypto');

const TIMESTAMP = '2026-03-14T09:30:00.000Z';
const TIMESTAMPS = { createdAt: TIMESTAMP, updatedAt: TIMESTAMP };

const BLACK = { brand: 'Acme', code: '310', hex: '#000000' };
const RED = { brand: 'Acme', code: '321', hex: '#C72B3B' };
const BLUE = { brand: 'Acme', code: '797', hex: '#13477D' };

/** Returns the threads "Gray 1" to "Gray `count`", one skein each, from dark to light. */
function createGrayThreads(count) {
  return Array.from({ length: count }, (_, index) => ({
    brand: 'Gray',
    code: String(index + 1),
    hex: `#${(16 + index * 4).toString(16).repeat(3)}`,
    ownedSkeins: 1,
  }));
}

/** Returns records in which the active project "Sampler" needs the only thread, Acme 310. */
function createSamplerRecords({ ownedSkeins, ...requirementCounts }) {
  return {
    threads: [{ ...BLACK, ownedSkeins }],
    projects: [{ name: 'Sampler', requirements: [{ ...BLACK, ...requirementCounts }] }],
  };
}

/** Builds a version 1 backup. Each project lists its own `requirements` and defaults to active. */
function createBackup({ threads = [], projects = [] }) {
  const backup = {
    formatVersion: 1,
    exportedAt: TIMESTAMP,
    threads: threads.map((thread) => ({ id: randomUUID(), ...TIMESTAMPS, ...thread })),
    projects: [],
    requirements: [],
    shoppingChecks: [],
  };
  for (const { requirements = [], ...project } of projects) {
    const projectId = randomUUID();
    backup.projects.push({ id: projectId, status: 'active', ...TIMESTAMPS, ...project });
    for (const requirement of requirements) {
      backup.requirements.push({
        id: randomUUID(),
        projectId,
        reservedSkeins: 0,
        consumedSkeins: 0,
        updatedAt: TIMESTAMP,
        ...requirement,
      });
    }
  }
  return backup;
}

module.exports = { BLACK, BLUE, RED, createBackup, createGrayThreads, createSamplerRecords };
