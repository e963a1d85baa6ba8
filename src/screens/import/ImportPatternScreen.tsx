import { useState, type ReactNode } from 'react';

import { Card } from '../../components/Card';
import { CheckboxRow } from '../../components/form/CheckboxRow';
import { TextField } from '../../components/form/TextField';
import { PROJECT_FIELDS } from '../../domain/fields';
import { importPattern, type PatternTarget } from '../../domain/import/commands';
import { planImport } from '../../domain/import/importPlan';
import { DEFAULT_ESTIMATE_SETTINGS, type EstimateSettings } from '../../domain/skeinEstimate';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useRecords } from '../../hooks/useStoreState';
import type { ScreenProps } from '../../navigation/routes';
import { EstimateCard } from './EstimateCard';
import { ImportInputCard } from './ImportInputCard';
import { ImportScreen } from './ImportScreen';
import { createPatternCategories, describeAvailability } from './patternCategories';
import { useImportForm } from './useImportForm';
import { useImportSave } from './useImportSave';

const DEFAULT_PROJECT_NAME = 'New pattern';

/** Imports a pattern as a new project, or into the project `projectId`. */
export function ImportPatternScreen({
  navigation,
  route,
}: ScreenProps<'ImportPattern'>): ReactNode {
  const records = useRecords();
  const project = records.projects.get(route.params.projectId ?? '');
  const form = useImportForm('pattern');
  const { source } = form;
  const nameForm = useForm({ name: PROJECT_FIELDS.name }, { name: '' }, () => ({
    name: source?.title ?? DEFAULT_PROJECT_NAME,
  }));
  const [settingOverrides, setSettingOverrides] = useState<Partial<EstimateSettings>>({});
  const [shouldReserve, setShouldReserve] = useState(true);
  const disableGuard = useDiscardGuard(form.hasInput);

  const canReserve = project?.status !== 'finished';
  const estimateSettings: EstimateSettings = {
    fabricCount: source?.fabricCount ?? DEFAULT_ESTIMATE_SETTINGS.fabricCount,
    strandCount: source?.strandCount ?? DEFAULT_ESTIMATE_SETTINGS.strandCount,
    marginPercent: DEFAULT_ESTIMATE_SETTINGS.marginPercent,
    ...settingOverrides,
  };
  const plan = planImport(records, source?.rows ?? [], {
    purpose: 'pattern',
    estimateSettings,
    chosenColors: form.chosenColors,
  });
  const saveImport = useImportSave(plan);

  function parseTarget(): PatternTarget | null {
    if (project) return { projectId: project.id };
    const input = nameForm.parseInput();
    return input && { newProjectName: input.name };
  }

  async function savePattern(): Promise<void> {
    const target = parseTarget();
    if (!target) return;
    const result = await saveImport(
      importPattern(plan.entries, target, { shouldReserve: canReserve && shouldReserve }),
    );
    if (!result?.ok) return;
    disableGuard();
    if (project) navigation.goBack();
    else navigation.replace('ProjectDetail', { projectId: result.value });
  }

  return (
    <ImportScreen
      title={project ? 'Add many' : 'Import pattern'}
      saveLabel={project ? 'Add to project' : 'Create project'}
      form={form}
      plan={plan}
      categories={createPatternCategories(records)}
      describeEntry={(entry) => describeAvailability(records, entry)}
      onSave={savePattern}
    >
      <ImportInputCard
        form={form}
        placeholder="310 x2, 321, 3865 x0.5"
        hint="Choose an OXS or CSV file, or paste the pattern’s key with its skeins or stitch counts."
      />
      {plan.entries.length > 0 && canReserve && (
        <Card>
          {!project && <TextField label="Name" isRequired {...nameForm.bindField('name')} />}
          <CheckboxRow
            label="Reserve what is available"
            isChecked={shouldReserve}
            onChange={setShouldReserve}
          />
        </Card>
      )}
      {plan.entries.some((entry) => entry.isEstimate) && (
        <EstimateCard
          settings={estimateSettings}
          onChange={(patch) => setSettingOverrides({ ...settingOverrides, ...patch })}
        />
      )}
    </ImportScreen>
  );
}
