import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { TrailingFigure } from '../../components/Figures';
import { ListRow } from '../../components/ListRow';
import { listProjects } from '../../domain/projects/queries';
import { listKeyRequirements, type Records } from '../../domain/records';
import { capitalizeText } from '../../domain/textFormat';

export function ThreadProjectsCard({
  records,
  threadKey,
}: {
  readonly records: Records;
  readonly threadKey: string;
}): ReactNode {
  const navigation = useNavigation();
  const requirements = listKeyRequirements(records, threadKey);
  const rows = listProjects(records.projects).flatMap((project) =>
    requirements
      .filter((requirement) => requirement.projectId === project.id)
      .map((requirement) => ({ project, requirement })),
  );

  return (
    <Card title="In projects" icon="albums-outline">
      {rows.length === 0 && <AppText tone="muted">No project uses this thread.</AppText>}
      {rows.map(({ project, requirement }) => (
        <ListRow
          key={requirement.id}
          title={project.name}
          subtitle={`${capitalizeText(project.status)} · ${requirement.neededSkeins} needed · ${requirement.consumedSkeins} consumed`}
          trailing={<TrailingFigure text={String(requirement.reservedSkeins)} label="reserved" />}
          onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
        />
      ))}
    </Card>
  );
}
