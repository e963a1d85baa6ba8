import { deltaE00, getLightnessScale } from './deltaE00';
import { getChroma, type Lab } from './lab';

interface Keyed {
  readonly key: string;
}

interface IndexEntry<Item> extends Lab {
  readonly chroma: number;
  readonly sectorMask: number;
  readonly item: Item;
}

/** Entries in ascending order of lightness. */
export type ColorIndex<Item> = readonly IndexEntry<Item>[];

export interface ColorMatch<Item> {
  readonly item: Item;
  readonly distance: number;
}

export interface NearestOptions<Item> {
  readonly limit: number;
  /** Exclusive upper bound on the distance. */
  readonly maxDistance?: number;
  readonly isEligible?: (item: Item) => boolean;
}

// Constants of the lower bound on ΔE00. docs/performance.md derives them.
const MAX_CHROMA_GAIN = 6.5;
const MIN_ROTATION_FACTOR = 0.133;
const MIN_ROTATION_FACTOR_WITHOUT_BLUE = 0.98;
const ROUNDING_TOLERANCE = 1e-9;

/**
 * Returns one bit for each hue sector, 0° to 180°, 90° to 225° and 325° to 90°, that contains the
 * color. Two colors that share a sector have a mean hue at least 50° from blue (275°).
 */
function getSectorMask({ a, b }: Lab): number {
  return (b > 0 ? 0b001 : 0) | (a < 0 && b > a ? 0b010 : 0) | (a > 0 && b > -0.7 * a ? 0b100 : 0);
}

export function createColorIndex<Item extends Keyed>(
  items: Iterable<Item>,
  getLab: (item: Item) => Lab,
): ColorIndex<Item> {
  const entries = Array.from(items, (item) => {
    const lab = getLab(item);
    return {
      l: lab.l,
      a: lab.a,
      b: lab.b,
      chroma: getChroma(lab),
      sectorMask: getSectorMask(lab),
      item,
    };
  });
  return entries.sort((x, y) => x.l - y.l);
}

/** Returns the index of the first entry whose lightness is at least `lightness`. */
function findLightnessIndex<Item>(entries: ColorIndex<Item>, lightness: number): number {
  let low = 0;
  let high = entries.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((entries[middle]?.l ?? Infinity) < lightness) low = middle + 1;
    else high = middle;
  }
  return low;
}

function insertMatch<Item extends Keyed>(
  matches: ColorMatch<Item>[],
  match: ColorMatch<Item>,
): void {
  const index = matches.findIndex(
    (other) =>
      match.distance < other.distance ||
      (match.distance === other.distance && match.item.key < other.item.key),
  );
  matches.splice(index === -1 ? matches.length : index, 0, match);
}

/**
 * Returns the entries nearest to `target`, exactly as a full sort by ΔE00 and then by key would.
 * Visits entries outward from the target's lightness, and evaluates the full formula only where a
 * cheap lower bound cannot exclude the entry.
 */
export function findNearest<Item extends Keyed>(
  entries: ColorIndex<Item>,
  target: Lab,
  { limit, maxDistance = Infinity, isEligible }: NearestOptions<Item>,
): ColorMatch<Item>[] {
  const { l, a, b } = target;
  const chroma = getChroma(target);
  const sectorMask = getSectorMask(target);
  const maxLightnessScale = Math.max(getLightnessScale(l / 2), getLightnessScale((l + 100) / 2));
  const matches: ColorMatch<Item>[] = [];
  let cutoff = maxDistance;
  let lighterIndex = findLightnessIndex(entries, l);
  let darkerIndex = lighterIndex - 1;

  for (;;) {
    const darker = darkerIndex >= 0 ? entries[darkerIndex] : undefined;
    const lighter = entries[lighterIndex];
    const isDarkerNext = darker && (!lighter || l - darker.l < lighter.l - l);
    const entry = isDarkerNext ? darker : lighter;
    if (!entry) return matches;
    if (isDarkerNext) darkerIndex -= 1;
    else lighterIndex += 1;

    const lightnessBound = (entry.l - l) / maxLightnessScale;
    const squaredBudget = cutoff * cutoff - lightnessBound * lightnessBound + ROUNDING_TOLERANCE;
    if (squaredBudget < 0) return matches;

    const deltaA = entry.a - a;
    const deltaB = entry.b - b;
    const maxChromaScale = 1 + 0.045 * ((chroma + entry.chroma) / 2 + MAX_CHROMA_GAIN);
    const factor =
      sectorMask & entry.sectorMask ? MIN_ROTATION_FACTOR_WITHOUT_BLUE : MIN_ROTATION_FACTOR;
    const squaredChromaticBound =
      (factor * (deltaA * deltaA + deltaB * deltaB)) / (maxChromaScale * maxChromaScale);
    if (squaredChromaticBound > squaredBudget) continue;

    const distance = deltaE00(target, entry);
    if (distance > cutoff || distance >= maxDistance) continue;
    if (isEligible && !isEligible(entry.item)) continue;
    insertMatch(matches, { item: entry.item, distance });
    if (matches.length > limit) matches.pop();
    cutoff = matches[limit - 1]?.distance ?? maxDistance;
  }
}
