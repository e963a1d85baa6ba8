import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { FREE_LIMITS } from '../../domain/freeLimits';
import type { ImportPlan } from '../../domain/import/importPlan';
import type { Records } from '../../domain/records';
import { formatCount } from '../../domain/textFormat';
import { useTierStatus } from '../../hooks/useStoreState';

/** Warns, before saving, that a stock import exceeds the Free limit. */
export function FreeLimitNotice({
  records,
  plan,
}: {
  readonly records: Records;
  readonly plan: ImportPlan;
}): ReactNode {
  const isPro = useTierStatus() === 'pro';
  const newCount = plan.entries.filter((entry) => !entry.thread && entry.hex !== null).length;
  const remainingCount = Math.max(0, FREE_LIMITS.threads - records.threads.size);
  if (isPro || newCount <= remainingCount) return null;
  return (
    <Notice
      icon="lock-closed"
      text={`This adds ${formatCount(newCount, 'thread')}, and Free has room for ${remainingCount} more. Saving it needs Pro.`}
    />
  );
}
