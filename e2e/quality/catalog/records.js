const { openApp, openTab, pressButton } = require('../../support/actions');
const { createBackupFile, createRequirement, restoreBackup } = require('../support/backups');

// Each of these has 60 characters.
const LONG_BRAND = 'The Little Northern Valley Hand Dyed Silk and Cotton Company';
const LONG_THREAD_NAME = 'Antique rose with a hint of terracotta, very dark variegated';
const LONG_PROJECT_NAME = 'Wedding sampler for Alexandra and Christopher, second border';

const THREADS = [
  ['DMC', '310', 'Black', '#000000', 3],
  ['DMC', '321', 'Red', '#C72B3B', 1.25],
  ['DMC', '699', 'Green', '#056517', 1],
  ['DMC', 'B5200', 'Snow White', '#FFFFFF', 120.75],
  ['Anchor', '47', 'Carmine', '#C42A38', 6],
  ['Anchor', '132', null, '#2F4F9E', 0],
  [LONG_BRAND, '7041', LONG_THREAD_NAME, '#C9303F', 12.75],
].map(([brand, code, name, hex, ownedSkeins]) => ({
  id: code,
  brand,
  code,
  name,
  hex,
  ownedSkeins,
  dyeLot: 'L-2041',
  notes: 'Top drawer. One skein is started.',
}));

const PROJECTS = [
  { id: 'fox', name: 'Fox in the ferns', status: 'active', notes: '14-count Aida' },
  { id: 'wedding', name: LONG_PROJECT_NAME, status: 'active' },
  { id: 'lemons', name: 'Lemon grove', status: 'planned' },
  { id: 'moth', name: 'Moth and moon', status: 'finished' },
];

function createRequirements() {
  const [black, red, green, white, , , longNamedThread] = THREADS;
  const [fox, wedding, lemons, moth] = PROJECTS;
  return [
    createRequirement(fox, black, { neededSkeins: 3, reservedSkeins: 1.5, consumedSkeins: 0.5 }),
    createRequirement(fox, red, { neededSkeins: 3 }),
    createRequirement(fox, green),
    createRequirement(fox, white),
    createRequirement(fox, { brand: 'DMC', code: '740', hex: '#FF8B00' }),
    createRequirement(wedding, longNamedThread, { neededSkeins: 2, reservedSkeins: 1 }),
    createRequirement(wedding, { brand: LONG_BRAND, code: '7042', hex: '#C52C3A' }),
    createRequirement(lemons, green, { reservedSkeins: 1 }),
    createRequirement(moth, white, { consumedSkeins: 1 }),
  ];
}

const BACKUP_FILE = createBackupFile({
  threads: THREADS,
  projects: PROJECTS,
  requirements: createRequirements(),
});

/** Opens the tab `tabName` on Pro, with records that produce every kind of row. */
async function openWithRecords(page, tabName) {
  await openApp(page, { pro: 1 });
  await restoreBackup(page, BACKUP_FILE);
  await pressButton(page, 'Dismiss');
  await openTab(page, tabName);
}

module.exports = { BACKUP_FILE, LONG_PROJECT_NAME, LONG_THREAD_NAME, openWithRecords };
