import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card, NotesCard } from '../../components/Card';
import { FigureRow } from '../../components/Figures';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/layout/Flex';
import { summarizeRows, type RequirementRow } from '../../domain/projects/queries';
import { reserveAllAvailable } from '../../domain/projects/reservations';
import { formatSkeins } from '../../domain/quantity';
import type { Project, ProjectStatus } from '../../domain/records';
import { useDispatchCommand } from '../../hooks/useDispatchCommand';
import { RADII } from '../../theme/metrics';
import { ProjectMosaic } from './ProjectMosaic';
import { ProjectProgress } from './ProjectProgress';
import { useProjectUpdate } from './useProjectUpdate';

const STATUS_TRANSITIONS: Record<
  ProjectStatus,
  { label: string; icon: IconName; status: ProjectStatus }
> = {
  planned: { label: 'Start project', icon: 'play', status: 'active' },
  active: { label: 'Finish project', icon: 'checkmark-done', status: 'finished' },
  paused: { label: 'Resume project', icon: 'play', status: 'active' },
  finished: { label: 'Reopen project', icon: 'refresh', status: 'active' },
};

interface ProjectOverviewProps {
  readonly project: Project;
  readonly rows: readonly RequirementRow[];
}

/** A project's totals, and the actions that apply to all of it. */
export function ProjectOverview({ project, rows }: ProjectOverviewProps): ReactNode {
  const navigation = useNavigation();
  const dispatchCommand = useDispatchCommand();
  const updateProject = useProjectUpdate();
  const summary = summarizeRows(rows);
  const transition = STATUS_TRANSITIONS[project.status];
  const needsShopping = project.status === 'active' && summary.readyColorCount < summary.colorCount;

  return (
    <>
      {rows.length > 0 && (
        <ProjectMosaic rows={rows} maxColumnCount={10} maxRowCount={2} style={styles.mosaic} />
      )}
      <Card>
        <FigureRow
          figures={[
            { label: 'Needed', value: summary.neededSkeins },
            { label: 'Reserved', value: summary.reservedSkeins, tone: 'accent' },
            { label: 'Consumed', value: summary.consumedSkeins, tone: 'primary' },
          ]}
        />
        <ProjectProgress status={project.status} summary={summary} />
        <Row shouldWrap>
          {summary.reservableSkeins > 0 && (
            <Button
              label="Reserve all available"
              icon="bookmark-outline"
              isCompact
              shouldGrow
              onPress={() =>
                dispatchCommand(reserveAllAvailable(project.id), {
                  describeChange: (skeins) => `Reserved ${formatSkeins(skeins)}`,
                })
              }
            />
          )}
          {needsShopping && (
            <Button
              label="What to buy"
              icon="basket-outline"
              variant="soft"
              isCompact
              shouldGrow
              onPress={() =>
                navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Shopping' }))
              }
            />
          )}
          {rows.length > 0 && (
            <Button
              label={transition.label}
              icon={transition.icon}
              variant="soft"
              isCompact
              shouldGrow
              onPress={() => updateProject(project, { status: transition.status })}
            />
          )}
        </Row>
      </Card>
      {project.notes && <NotesCard notes={project.notes} />}
    </>
  );
}

const styles = StyleSheet.create({ mosaic: { height: 72, borderRadius: RADII.lg } });
