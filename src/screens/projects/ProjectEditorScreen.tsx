import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceChips } from '../../components/form/ChoiceChips';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { PROJECT_FIELDS } from '../../domain/fields';
import { addProject } from '../../domain/projects/commands';
import { PROJECT_STATUSES } from '../../domain/records';
import { capitalizeText } from '../../domain/textFormat';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useDispatchCommand } from '../../hooks/useDispatchCommand';
import { useForm } from '../../hooks/useForm';
import { useRecords } from '../../hooks/useStoreState';
import type { ScreenProps } from '../../navigation/routes';
import { useProjectUpdate } from './useProjectUpdate';

export function ProjectEditorScreen({
  navigation,
  route,
}: ScreenProps<'ProjectEditor'>): ReactNode {
  const project = useRecords().projects.get(route.params.projectId ?? '');
  const form = useForm(PROJECT_FIELDS, {
    name: project?.name ?? '',
    status: project?.status ?? 'active',
    notes: project?.notes ?? '',
  });
  const disableGuard = useDiscardGuard(form.isDirty);
  const dispatchCommand = useDispatchCommand();
  const updateProject = useProjectUpdate();

  async function saveProject(): Promise<void> {
    const input = form.parseInput();
    if (!input) return;
    if (project) {
      if (!(await updateProject(project, input))) return;
      disableGuard();
      navigation.goBack();
      return;
    }
    const result = await dispatchCommand(addProject(input), {
      describeChange: () => `Added ${input.name}`,
    });
    if (!result.ok) return;
    disableGuard();
    navigation.replace('ProjectDetail', { projectId: result.value });
  }

  return (
    <Screen
      title={project ? 'Edit project' : 'New project'}
      isEditor
      actions={<Button label="Save" isCompact onPress={saveProject} />}
    >
      <ScrollBody>
        <Card>
          <TextField label="Name" isRequired autoFocus={!project} {...form.bindField('name')} />
          <ChoiceChips
            label="Status"
            options={PROJECT_STATUSES}
            value={form.texts.status}
            getOptionLabel={capitalizeText}
            onChange={(status) => form.setTexts({ status })}
          />
          <AppText variant="label" tone="muted">
            Only active projects add to your shopping list. Planned and paused ones keep their
            reservations.
          </AppText>
        </Card>
        <Card>
          <TextField label="Notes" multiline {...form.bindField('notes')} />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
