import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QuantityField } from '../../components/form/QuantityField';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Toolbar } from '../../components/layout/Toolbar';
import { VirtualList } from '../../components/layout/VirtualList';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/sheets/Sheet';
import { listProjects } from '../../domain/projects/queries';
import { addThreadsToProject } from '../../domain/projects/requirements';
import { parsePositiveSkeins } from '../../domain/quantity';
import type { Project } from '../../domain/records';
import { capitalizeText, formatCount } from '../../domain/textFormat';
import { useAddProject } from '../../hooks/useAddProject';
import { useDispatchCommand } from '../../hooks/useDispatchCommand';
import { useForm } from '../../hooks/useForm';
import { useRecords } from '../../hooks/useStoreState';
import { SPACING } from '../../theme/metrics';

interface AddToProjectSheetProps {
  readonly threadIds: readonly string[];
  readonly onDone: () => void;
  readonly onClose: () => void;
}

export function AddToProjectSheet({
  threadIds,
  onDone,
  onClose,
}: AddToProjectSheetProps): ReactNode {
  const projects = listProjects(useRecords().projects).filter(
    (project) => project.status !== 'finished',
  );
  const dispatchCommand = useDispatchCommand();
  const addProject = useAddProject();
  const form = useForm({ skeins: parsePositiveSkeins }, { skeins: '1' });
  const countText = formatCount(threadIds.length, 'thread');

  async function addToProject(project: Project): Promise<void> {
    const input = form.parseInput();
    if (!input) return;
    const result = await dispatchCommand(addThreadsToProject(project.id, threadIds, input.skeins), {
      describeChange: () => `Added ${countText} to ${project.name}`,
      onError: (message) => form.setError('skeins', message),
    });
    if (result.ok) onDone();
  }

  function openProjectEditor(): void {
    onClose();
    addProject();
  }

  return (
    <Sheet title={`Add ${countText} to…`} onClose={onClose} isFullHeight>
      <Toolbar>
        <QuantityField label="Skeins needed of each" {...form.bindField('skeins')} />
      </Toolbar>
      <VirtualList
        data={projects}
        keyExtractor={(project) => project.id}
        ListEmptyComponent={
          <EmptyState
            icon="albums-outline"
            title="No open projects"
            hint="Start one first. Your selection stays here."
          >
            <Button label="Start a project" onPress={openProjectEditor} />
          </EmptyState>
        }
        renderItem={({ item: project }) => (
          <ListRow
            title={project.name}
            subtitle={capitalizeText(project.status)}
            leading={<IconTile name="albums-outline" />}
            trailing={<Icon name="add-circle-outline" size={24} tone="primary" />}
            style={styles.row}
            onPress={() => addToProject(project)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
