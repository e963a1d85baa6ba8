import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/layout/Flex';
import { Touchable } from '../../components/Touchable';
import { listRequirementRows, summarizeRows } from '../../domain/projects/queries';
import type { Project, Records } from '../../domain/records';
import { defineStyles } from '../../hooks/defineStyles';
import { RADII, SHADOWS, SPACING } from '../../theme/metrics';
import { ProjectMosaic } from './ProjectMosaic';
import { ProjectProgress } from './ProjectProgress';

export const PROJECT_CARD_MIN_WIDTH = 160;
export const PROJECT_CARD_MARGIN = 6;

export function ProjectCard({
  records,
  project,
}: {
  readonly records: Records;
  readonly project: Project;
}): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const rows = listRequirementRows(records, project);
  return (
    <Touchable
      style={styles.card}
      onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
    >
      <ProjectMosaic rows={rows} maxColumnCount={4} maxRowCount={3} style={styles.mosaic} />
      <Column gap="sm" style={styles.caption}>
        <AppText variant="strong">{project.name}</AppText>
        <ProjectProgress status={project.status} summary={summarizeRows(rows)} />
      </Column>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  card: {
    flexGrow: 1,
    marginHorizontal: PROJECT_CARD_MARGIN,
    marginBottom: 2 * PROJECT_CARD_MARGIN,
    borderRadius: RADII.md,
    backgroundColor: palette.card,
    boxShadow: SHADOWS.low,
  },
  mosaic: { height: 104, borderTopLeftRadius: RADII.md, borderTopRightRadius: RADII.md },
  caption: { padding: SPACING.md },
}));
