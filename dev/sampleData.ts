import { convertHexToRgb, convertRgbToHex } from '../src/domain/color/hex';
import type { CommandDraft } from '../src/domain/command';
import { addProject, updateProject } from '../src/domain/projects/commands';
import { addRequirement } from '../src/domain/projects/requirements';
import { consumeSkeins, reserveSkeins } from '../src/domain/projects/reservations';
import {
  EMPTY_RECORDS,
  type ProjectStatus,
  type Records,
  type Thread,
} from '../src/domain/records';
import { listReferenceColors } from '../src/domain/reference/referenceColors';
import { runCommand } from '../src/domain/runCommand';
import { insertThread } from '../src/domain/stock/commands';
import { getAvailableSkeins } from '../src/domain/stock/counts';
import { createThreadKey } from '../src/domain/threadKey';
import { createRandomSource, type RandomSource } from './random';

export interface SampleOptions {
  readonly threadCount: number;
  /** Defaults to one project per 50 threads, from 2 to 100. */
  readonly projectCount?: number;
  readonly seed?: number;
}

type SampleColor = Pick<Thread, 'brand' | 'code' | 'name' | 'hex'>;

const MAX_REQUIREMENTS_PER_PROJECT = 90;
const OTHER_BRANDS = ['Anchor', 'Cosmo', 'Madeira', 'Sullivans'];
const OWNED_SKEINS = [0.5, 1, 1, 1, 1.5, 2, 2, 3, 4];
const NEEDED_SKEINS = [0.25, 0.25, 0.5, 0.5, 0.75, 1, 1, 2];
const STATUS_CYCLE: readonly ProjectStatus[] = [
  'active',
  'planned',
  'active',
  'paused',
  'finished',
];
const PROJECT_NAMES = [
  'Harbor at dusk',
  'Wildflower sampler',
  'Fox in the ferns',
  'Winter village',
  'Tea towel border',
  'Moth and moon',
  'Lemon grove',
  'Tide pools',
  'Alpine meadow',
  'Library cat',
];

/** Creates distinct colors: real DMC ones while they last, mixed with made-up codes of other brands. */
function createColors(count: number, random: RandomSource): SampleColor[] {
  const unusedReferenceColors = [...listReferenceColors()];
  const shiftChannel = (channel: number): number =>
    Math.min(255, Math.max(0, channel + random.nextInteger(31) - 15));

  return Array.from({ length: count }, (_, index) => {
    if (random.nextInteger(4) > 0) {
      const [color] = unusedReferenceColors.splice(
        random.nextInteger(unusedReferenceColors.length),
        1,
      );
      if (color) return color;
    }
    const { name, hex } = random.pickItem(listReferenceColors());
    const [red, green, blue] = convertHexToRgb(hex);
    return {
      brand: random.pickItem(OTHER_BRANDS),
      code: String(index + 1),
      name,
      hex: convertRgbToHex([shiftChannel(red), shiftChannel(green), shiftChannel(blue)]),
    };
  });
}

function addSampleProject(
  draft: CommandDraft,
  index: number,
  colors: readonly SampleColor[],
  random: RandomSource,
): void {
  const repeatCount = Math.floor(index / PROJECT_NAMES.length);
  const name = `${PROJECT_NAMES[index % PROJECT_NAMES.length]}${repeatCount > 0 ? ` ${repeatCount + 1}` : ''}`;
  const status = STATUS_CYCLE[index % STATUS_CYCLE.length] ?? 'active';
  const projectId = addProject({ name, status: 'active', notes: null })(draft);

  const projectColors = new Set<SampleColor>();
  const requirementCount = Math.min(MAX_REQUIREMENTS_PER_PROJECT, Math.ceil(colors.length / 4));
  while (projectColors.size < requirementCount) projectColors.add(random.pickItem(colors));

  for (const { brand, code, hex } of projectColors) {
    const neededSkeins = random.pickItem(NEEDED_SKEINS);
    const requirementId = addRequirement(projectId, { brand, code, hex, neededSkeins })(draft);
    const skeins = Math.min(
      neededSkeins,
      getAvailableSkeins(draft.records, createThreadKey(brand, code)),
    );
    if (skeins === 0 || random.nextInteger(2) === 0) continue;
    reserveSkeins(requirementId, skeins)(draft);
    if (status !== 'planned' && random.nextInteger(2) === 0)
      consumeSkeins(requirementId, skeins)(draft);
  }
  updateProject(projectId, { status }, { shouldConsume: true })(draft);
}

export function createSampleRecords(
  { threadCount, projectCount, seed = 1 }: SampleOptions,
  createId: () => string,
): Records {
  const random = createRandomSource(seed);
  // The colors beyond `threadCount` are needed by projects but not owned.
  const colors = createColors(Math.ceil(threadCount * 1.1), random);
  const resolvedProjectCount =
    projectCount ?? Math.min(100, Math.max(2, Math.round(threadCount / 50)));

  function addSampleData(draft: CommandDraft): void {
    for (const color of colors.slice(0, threadCount)) {
      insertThread(draft, {
        ...color,
        ownedSkeins: random.pickItem(OWNED_SKEINS),
        dyeLot: null,
        notes: null,
      });
    }
    for (let index = 0; index < resolvedProjectCount; index += 1)
      addSampleProject(draft, index, colors, random);
  }

  const result = runCommand(EMPTY_RECORDS, addSampleData, {
    now: new Date().toISOString(),
    isPro: true,
    createId,
  });
  if (!result.ok) throw new Error(`Sample data was refused: ${result.refusal.message}`);
  return result.records;
}
