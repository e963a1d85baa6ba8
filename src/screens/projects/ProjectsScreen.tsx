import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Chip, ChipScroller } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Toolbar } from '../../components/layout/Toolbar';
import { ListHeader, VirtualList } from '../../components/layout/VirtualList';
import { RecordCount } from '../../components/RecordCount';
import { toggleMembership } from '../../domain/collections';
import { listProjects } from '../../domain/projects/queries';
import { PROJECT_STATUSES, type ProjectStatus, type Records } from '../../domain/records';
import { capitalizeText } from '../../domain/textFormat';
import { useAddProject } from '../../hooks/useAddProject';
import { useColumnCount } from '../../hooks/useColumnCount';
import { useProGate } from '../../hooks/useProGate';
import { useRecords } from '../../hooks/useStoreState';
import { PROJECT_CARD_MARGIN, PROJECT_CARD_MIN_WIDTH, ProjectCard } from './ProjectCard';

function ProjectGrid({ records }: { readonly records: Records }): ReactNode {
  const [statuses, setStatuses] = useState<readonly ProjectStatus[]>([]);
  const columnCount = useColumnCount(PROJECT_CARD_MIN_WIDTH);
  const projects = listProjects(records.projects).filter(
    (project) => statuses.length === 0 || statuses.includes(project.status),
  );

  return (
    <>
      <Toolbar>
        <ChipScroller>
          <Chip
            role="checkbox"
            label="All"
            isSelected={statuses.length === 0}
            onPress={() => setStatuses([])}
          />
          {PROJECT_STATUSES.map((status) => (
            <Chip
              key={status}
              role="checkbox"
              label={capitalizeText(status)}
              isSelected={statuses.includes(status)}
              onPress={() => setStatuses(toggleMembership(statuses, status))}
            />
          ))}
        </ChipScroller>
      </Toolbar>
      <VirtualList
        key={columnCount}
        data={projects}
        numColumns={columnCount}
        cellMargin={PROJECT_CARD_MARGIN}
        scrollResetKey={statuses.join()}
        hasFloatingButton
        keyExtractor={(project) => project.id}
        ListHeaderComponent={
          <ListHeader>
            <RecordCount kind="projects" count={records.projects.size} />
          </ListHeader>
        }
        ListEmptyComponent={
          <EmptyState
            icon="funnel-outline"
            title="Nothing matches"
            hint="No project has that status. Choose All to see every one."
          />
        }
        renderItem={({ item }) => <ProjectCard records={records} project={item} />}
      />
    </>
  );
}

export function ProjectsScreen(): ReactNode {
  const navigation = useNavigation();
  const records = useRecords();
  const checkAccess = useProGate();
  const addProject = useAddProject();
  const isEmpty = records.projects.size === 0;

  function openPatternImport(): void {
    if (checkAccess('projects')) navigation.navigate('ImportPattern', {});
  }

  const importButton = (
    <Button
      label="Import pattern"
      icon="document-text-outline"
      variant="soft"
      isCompact={!isEmpty}
      onPress={openPatternImport}
    />
  );

  return (
    <Screen title="Projects" actions={!isEmpty && importButton}>
      {isEmpty ? (
        <ScrollBody hasFloatingButton>
          <EmptyState
            icon="albums-outline"
            title="No projects yet"
            hint="List the thread that a pattern needs, and see what you have and what to buy."
          >
            <Button label="Start a project" icon="add" onPress={addProject} />
            {importButton}
          </EmptyState>
        </ScrollBody>
      ) : (
        <ProjectGrid records={records} />
      )}
      <FloatingButton label="Add project" onPress={addProject} />
    </Screen>
  );
}
