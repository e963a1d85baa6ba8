import { usePrompt } from '../../context/PromptContext';
import { useStores } from '../../context/StoresContext';
import type { ProjectInput } from '../../domain/fields';
import { updateProject } from '../../domain/projects/commands';
import { listRequirementRows, summarizeRows } from '../../domain/projects/queries';
import { formatSkeins } from '../../domain/quantity';
import type { Project } from '../../domain/records';
import { useDispatchCommand } from '../../hooks/useDispatchCommand';

/** Returns a function that updates a project, and resolves true if it did. Finishing asks first. */
export function useProjectUpdate(): (
  project: Project,
  patch: Partial<ProjectInput>,
) => Promise<boolean> {
  const { recordsStore } = useStores();
  const dispatchCommand = useDispatchCommand();
  const showPrompt = usePrompt();

  /** Resolves null if the user cancels. */
  async function askShouldConsume(project: Project): Promise<boolean | null> {
    const summary = summarizeRows(listRequirementRows(recordsStore.getState().records, project));
    const consumableSkeins = summary.reservedSkeins + summary.reservableSkeins;
    if (consumableSkeins === 0) return false;
    return showPrompt({
      title: `Finish ${project.name}?`,
      message: 'Did you stitch with the rest of the thread that it needs?',
      options: [
        {
          label: 'Consume and finish',
          value: true,
          detail: `Takes ${formatSkeins(consumableSkeins)} out of your stock.`,
        },
        {
          label: 'Finish without consuming',
          value: false,
          variant: 'soft',
          detail: 'Releases its reservations and leaves your stock as it is.',
        },
      ],
    });
  }

  return async (project, patch) => {
    const isFinishing = patch.status === 'finished' && project.status !== 'finished';
    const shouldConsume = isFinishing ? await askShouldConsume(project) : false;
    if (shouldConsume === null) return false;
    const result = await dispatchCommand(updateProject(project.id, patch, { shouldConsume }), {
      describeChange: () => `${isFinishing ? 'Finished' : 'Updated'} ${patch.name ?? project.name}`,
    });
    return result.ok;
  };
}
