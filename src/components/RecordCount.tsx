import type { ReactNode } from 'react';

import { FREE_LIMITS, type LimitedKind } from '../domain/freeLimits';
import { formatCount, formatNumber } from '../domain/textFormat';
import { useTierStatus } from '../hooks/useStoreState';
import { AppText } from './AppText';

const SINGULAR_NOUNS = { threads: 'thread', projects: 'project' };

/** The number of records, and on Free how much of the limit that is. */
export function RecordCount({
  kind,
  count,
}: {
  readonly kind: LimitedKind;
  readonly count: number;
}): ReactNode {
  const isPro = useTierStatus() === 'pro';
  const isAtLimit = !isPro && count >= FREE_LIMITS[kind];
  return (
    <AppText variant="caption" tone={isAtLimit ? 'warning' : 'muted'}>
      {isPro
        ? formatCount(count, SINGULAR_NOUNS[kind])
        : `${formatNumber(count)} of ${FREE_LIMITS[kind]} ${kind} on Free`}
    </AppText>
  );
}
