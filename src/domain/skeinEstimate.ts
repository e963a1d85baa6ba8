import { acceptValue, rejectValue, type Parsed } from './parsing';
import { SKEIN_STEP } from './quantity';

/** The thread that one color's stitches use, in full-cross equivalents. */
export interface StitchUsage {
  /** Crosses stitched with `EstimateSettings.strandCount` strands. */
  readonly crossCount: number;
  /** Sum of crosses × strands over stitches with their own strand count, such as back stitch. */
  readonly fixedStrandCrossCount: number;
}

export interface EstimateSettings {
  /** Stitches per inch. */
  readonly fabricCount: number;
  readonly strandCount: number;
  readonly marginPercent: number;
}

export const DEFAULT_ESTIMATE_SETTINGS: EstimateSettings = {
  fabricCount: 14,
  strandCount: 2,
  marginPercent: 20,
};

/** One-strand crosses per 8 m six-strand skein, per unit of fabric count (Needlework FAQ). */
const CROSSES_PER_SKEIN_FACTOR = 255;
const ROUNDING_TOLERANCE = 1e-9;
const STITCH_COUNT_PATTERN = /^(\d{1,9}|[1-9]\d{0,2}([.,'’\s]\d{3}){1,2})$/;

/** Returns the skeins that `usage` needs, rounded up to a quarter skein and at least that. */
export function estimateSkeins(usage: StitchUsage, settings: EstimateSettings): number {
  const strandCrosses = usage.crossCount * settings.strandCount + usage.fixedStrandCrossCount;
  const exactSkeins = strandCrosses / (CROSSES_PER_SKEIN_FACTOR * settings.fabricCount);
  const stepCount = (exactSkeins * (1 + settings.marginPercent / 100)) / SKEIN_STEP;
  return Math.max(1, Math.ceil(stepCount - ROUNDING_TOLERANCE)) * SKEIN_STEP;
}

/** Parses a whole number with optional thousands separators: "4000", "4,000", "4.000", "4 000". */
export function parseStitchCount(input: string): Parsed<number> {
  const text = input.trim();
  return STITCH_COUNT_PATTERN.test(text)
    ? acceptValue(Number(text.replace(/\D/g, '')))
    : rejectValue(`“${text}” is not a whole number of stitches.`);
}
