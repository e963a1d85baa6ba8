import { parseStrandCount } from '../patternSettings';

export type Attributes = Readonly<Record<string, string | undefined>>;

/** The stitches of one palette index, in full-cross equivalents. */
export interface StitchTally {
  crossCount: number;
  /** Back stitch that takes its strand count from the palette entry. */
  backStitchCrossCount: number;
  /** Crosses × strands of back stitch that states its own strand count. */
  fixedStrandCrossCount: number;
  beadCount: number;
}

export type TalliesByIndex = Map<number, StitchTally>;

const WEIGHTS = { full: 1, threeQuarter: 0.75, half: 0.5, backStitchPerCell: 0.6 };
const OBJECT_WEIGHTS = new Map([
  ['quarter', 0.25],
  ['knot', 0.4],
  ['tent', WEIGHTS.half],
  ['horizontalhalf', WEIGHTS.half],
  ['verticalhalf', WEIGHTS.half],
]);
const HALF_STITCH_DIRECTIONS = [3, 4];
const BEAD_TYPE_PATTERN = /^(bead|bugle|button|sequin)/;

/** Parses a number with a decimal point or comma. Returns NaN if `text` is absent or empty. */
export function parseDecimal(text: string | undefined): number {
  return text ? Number(text.replace(',', '.')) : NaN;
}

export function createTally(): StitchTally {
  return { crossCount: 0, backStitchCrossCount: 0, fixedStrandCrossCount: 0, beadCount: 0 };
}

function getTally(tallies: TalliesByIndex, indexText: string | undefined): StitchTally {
  const paletteIndex = Number(indexText);
  let tally = tallies.get(paletteIndex);
  if (!tally) {
    tally = createTally();
    tallies.set(paletteIndex, tally);
  }
  return tally;
}

function isPoint(x: string | undefined, y: string | undefined): boolean {
  return Number.isFinite(parseDecimal(x) + parseDecimal(y));
}

/** Returns the length in cells of the path through (x1, y1), (x2, y2) and any later points. */
function measurePath(attributes: Attributes): number {
  const measureStep = (axis: 'x' | 'y', index: number): number =>
    parseDecimal(attributes[`${axis}${index + 1}`]) - parseDecimal(attributes[`${axis}${index}`]);
  let length = 0;
  for (let index = 1; ; index += 1) {
    const segmentLength = Math.hypot(measureStep('x', index), measureStep('y', index));
    if (!Number.isFinite(segmentLength)) return length;
    length += segmentLength;
  }
}

function tallyPartStitch(tallies: TalliesByIndex, attributes: Attributes): void {
  const isHalf = HALF_STITCH_DIRECTIONS.includes(Number(attributes.direction));
  const weight = isHalf ? WEIGHTS.half : WEIGHTS.threeQuarter;
  getTally(tallies, attributes.palindex1).crossCount += weight;
  getTally(tallies, attributes.palindex2).crossCount += weight;
}

function tallyBackStitch(tally: StitchTally, attributes: Attributes): void {
  const crossCount = measurePath(attributes) * WEIGHTS.backStitchPerCell;
  const strandCount = parseStrandCount(attributes.strands);
  if (strandCount === null) tally.backStitchCrossCount += crossCount;
  else tally.fixedStrandCrossCount += crossCount * strandCount;
}

/** Adds an element to `tallies`. Ignores other elements, and stitches without coordinates. */
export function tallyElement(tallies: TalliesByIndex, name: string, attributes: Attributes): void {
  if (name === 'stitch' || name === 'partstitch') {
    if (!isPoint(attributes.x, attributes.y)) return;
    if (name === 'stitch') getTally(tallies, attributes.palindex).crossCount += WEIGHTS.full;
    else tallyPartStitch(tallies, attributes);
  } else if (name === 'backstitch' || name === 'object') {
    if (!isPoint(attributes.x1, attributes.y1)) return;
    const tally = getTally(tallies, attributes.palindex);
    const objectType = attributes.objecttype ?? '';
    if (BEAD_TYPE_PATTERN.test(objectType)) tally.beadCount += 1;
    else if (name === 'backstitch') tallyBackStitch(tally, attributes);
    else if (objectType !== '') tally.crossCount += OBJECT_WEIGHTS.get(objectType) ?? WEIGHTS.full;
  }
}
