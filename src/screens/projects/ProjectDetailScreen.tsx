import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { usePrompt } from '../../context/PromptContext';
import { deleteProject } from '../../domain/projects/commands';
import { useCloseWhenDeleted } from '../../hooks/useCloseWhenDeleted';
import { useDispatchCommand } from '../../hooks/useDispatchCommand';
import { useRecords } from '../../hooks/useStoreState';
import type { ScreenProps } from '../../navigation/routes';
import { RequirementList } from './RequirementList';

export function ProjectDetailScreen({
  navigation,
  route,
}: ScreenProps<'ProjectDetail'>): ReactNode {
  const { projectId } = route.params;
  const records = useRecords();
  const dispatchCommand = useDispatchCommand();
  const showPrompt = usePrompt();
  const project = records.projects.get(projectId);
  useCloseWhenDeleted(project);
  if (!project) return null;

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await showPrompt({
      title: `Delete ${project.name}?`,
      message:
        'Its requirements are deleted and its reservations released. Skeins already consumed stay out of your stock.',
      options: [{ label: 'Delete', value: true, variant: 'danger' }],
    });
    if (isConfirmed)
      await dispatchCommand(deleteProject(projectId), {
        describeChange: () => `Deleted ${project.name}`,
      });
  };

  return (
    <Screen
      title={project.name}
      actions={
        <>
          <IconButton
            label="Edit project"
            icon="create-outline"
            onPress={() => navigation.navigate('ProjectEditor', { projectId })}
          />
          <IconButton
            label="Delete project"
            icon="trash-outline"
            tone="danger"
            onPress={confirmDeletion}
          />
        </>
      }
      footer={
        <>
          <Button
            label="Add requirement"
            icon="add"
            shouldGrow
            onPress={() => navigation.navigate('RequirementEditor', { projectId })}
          />
          <Button
            label="Add many"
            variant="soft"
            shouldGrow
            onPress={() => navigation.navigate('ImportPattern', { projectId })}
          />
        </>
      }
    >
      <RequirementList records={records} project={project} />
    </Screen>
  );
}
