import type { CommandDraft } from './command';
import type { Records } from './records';
import { RefusalError } from './refusal';
import { formatNumber } from './textFormat';

export const FREE_LIMITS = { threads: 50, projects: 3 } as const;
export type LimitedKind = keyof typeof FREE_LIMITS;
export const LIMITED_KINDS: readonly LimitedKind[] = ['threads', 'projects'];

export function hasReachedFreeLimit(records: Records, kind: LimitedKind): boolean {
  return records[kind].size >= FREE_LIMITS[kind];
}

/** On Free, refuses if a record count is above both its limit and its count in `baseline`. */
export function assertWithinFreeLimits(
  { context, records }: CommandDraft,
  baseline: Records,
): void {
  if (context.isPro) return;
  const exceededKinds = LIMITED_KINDS.filter(
    (kind) => records[kind].size > Math.max(FREE_LIMITS[kind], baseline[kind].size),
  );
  if (exceededKinds.length === 0) return;
  const counts = exceededKinds.map((kind) => `${formatNumber(records[kind].size)} ${kind}`);
  const limits = exceededKinds.map((kind) => `${FREE_LIMITS[kind]} ${kind}`);
  throw new RefusalError({
    kind: 'freeLimit',
    message: `That would make ${counts.join(' and ')}, and Free holds ${limits.join(' and ')}. Nothing was saved.`,
  });
}
