import { FREE_LIMITS, LIMITED_KINDS } from '../freeLimits';
import type { Records } from '../records';
import { formatCount } from '../textFormat';
import type { MergeSummary } from './commands';

export function describeRecordCounts(threadCount: number, projectCount: number): string {
  return `${formatCount(threadCount, 'thread')} and ${formatCount(projectCount, 'project')}`;
}

export function describeMerge(summary: MergeSummary): string {
  const {
    addedThreadCount,
    addedProjectCount,
    addedRequirementCount,
    raisedThreadCount,
    trimmedReservationCount,
  } = summary;
  const sentences = [
    `Keeps what is here. Adds ${formatCount(addedThreadCount, 'thread')}, ${formatCount(addedProjectCount, 'project')} and ${formatCount(addedRequirementCount, 'requirement')}.`,
  ];
  if (raisedThreadCount > 0) {
    sentences.push(
      `Raises the count of ${formatCount(raisedThreadCount, 'thread')}, which brings back any skeins used since.`,
    );
  }
  if (trimmedReservationCount > 0) {
    sentences.push(
      `Trims ${formatCount(trimmedReservationCount, 'reservation')} to what is available.`,
    );
  }
  return sentences.join(' ');
}

/** Describes what Replace and "Delete all data" remove. */
export function describeRemoval(records: Records, isPro: boolean): string {
  if (records.threads.size + records.projects.size === 0) return 'There is nothing here to remove.';
  const removal = `Removes the ${describeRecordCounts(records.threads.size, records.projects.size)} on this phone.`;
  const needsPro = !isPro && LIMITED_KINDS.some((kind) => records[kind].size > FREE_LIMITS[kind]);
  return needsPro
    ? `${removal} That is more than Free holds, so restoring them will need Pro.`
    : removal;
}
