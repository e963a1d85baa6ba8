import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { Column, Row } from '../../components/layout/Flex';
import { ProgressBar } from '../../components/ProgressBar';
import { Tag } from '../../components/Tag';
import type { ProjectSummary } from '../../domain/projects/queries';
import type { ProjectStatus } from '../../domain/records';
import { capitalizeText, formatCount } from '../../domain/textFormat';
import type { Tone } from '../../theme/palettes';

const STATUS_TAGS: Record<ProjectStatus, { icon: IconName; tone: Tone }> = {
  planned: { icon: 'calendar-outline', tone: 'primary' },
  active: { icon: 'play', tone: 'success' },
  paused: { icon: 'pause', tone: 'warning' },
  finished: { icon: 'checkmark-done', tone: 'muted' },
};

function describeReadiness(
  status: ProjectStatus,
  { colorCount, readyColorCount }: ProjectSummary,
): string {
  if (colorCount === 0) return 'No colors yet';
  const colors = formatCount(colorCount, 'color');
  return status === 'finished' ? colors : `${readyColorCount} of ${colors} ready`;
}

interface ProjectProgressProps {
  readonly status: ProjectStatus;
  readonly summary: ProjectSummary;
}

/** A project's status, its progress bar, and how many of its colors are ready. */
export function ProjectProgress({ status, summary }: ProjectProgressProps): ReactNode {
  const canStart = summary.readyColorCount === summary.colorCount;
  return (
    <Column gap="sm">
      <Row isSpaceBetween shouldWrap>
        <Tag label={capitalizeText(status)} {...STATUS_TAGS[status]} />
        <AppText variant="tag" tone="muted">
          {summary.progressPercent}%
        </AppText>
      </Row>
      <ProgressBar label="Skeins consumed" percent={summary.progressPercent} />
      <AppText variant="label" tone="muted">
        {describeReadiness(status, summary)}
      </AppText>
      {status === 'planned' && summary.colorCount > 0 && (
        <AppText variant="tag" tone={canStart ? 'success' : 'warning'}>
          {canStart ? 'Could start today' : 'Needs thread to start'}
        </AppText>
      )}
    </Column>
  );
}
