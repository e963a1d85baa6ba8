import { groupBy, sortBy } from '../../domain/collections';
import { MAX_TEXT_LENGTHS } from '../../domain/inputLimits';
import type { StitchUsage } from '../../domain/skeinEstimate';
import type { ImportSource } from './importSource';

type Heading = Pick<ImportSource, 'title' | 'fabricCount' | 'strandCount'>;

const MIN_FABRIC_COUNT = 5;
const MAX_FABRIC_COUNT = 60;
const FABRIC_PATTERN = /\b(\d{1,2})[ -]?(?:count|ct)\b/i;
const OVER_TWO_PATTERN = /\bover (?:2|two)\b/i;
const STRANDS_PATTERN = /\b(\d) strands?\b/i;

export function parseStrandCount(text: string | undefined): number | null {
  return text !== undefined && /^[1-6]$/.test(text.trim()) ? Number(text) : null;
}

export function validateFabricCount(count: number): number | null {
  return count >= MIN_FABRIC_COUNT && count <= MAX_FABRIC_COUNT ? count : null;
}

export function normalizeTitle(text: string): string | null {
  return text.trim().slice(0, MAX_TEXT_LENGTHS.name) || null;
}

export function findMostCommon(values: readonly number[]): number | null {
  const groups = groupBy(values, (value) => value).values();
  return sortBy(groups, (group) => -group.length)[0]?.[0] ?? null;
}

/** Crosses at `commonStrandCount` follow the strands setting. Others keep their `strandCount`. */
export function createUsage(
  crossCount: number,
  strandCount: number | null = null,
  commonStrandCount: number | null = null,
): StitchUsage {
  return strandCount === null || strandCount === commonStrandCount
    ? { crossCount, fixedStrandCrossCount: 0 }
    : { crossCount: 0, fixedStrandCrossCount: crossCount * strandCount };
}

/** Reads the lines above a key, such as "Harbor at dusk - 14 count, 2 strands". */
export function readHeading(lines: readonly string[]): Heading {
  const text = lines.join('\n');
  const threadsPerStitch = OVER_TWO_PATTERN.test(text) ? 2 : 1;
  const [beforeFabric = ''] = (lines[0] ?? '').split(FABRIC_PATTERN);
  const [title = ''] = beforeFabric.split(STRANDS_PATTERN);
  return {
    title: /:\s*$/.test(title) ? null : normalizeTitle(title.replace(/^#+|[\s,(·–—-]+$/g, '')),
    fabricCount: validateFabricCount(Number(FABRIC_PATTERN.exec(text)?.[1]) / threadsPerStitch),
    strandCount: parseStrandCount(STRANDS_PATTERN.exec(text)?.[1]),
  };
}
