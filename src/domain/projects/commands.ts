import { isNoOpPatch, type Command, type CommandDraft } from '../command';
import type { ProjectInput } from '../fields';
import { listProjectRequirements } from '../records';
import { requireRecord } from '../refusal';
import { consumeSkeins, releaseFromRequirements, reserveAllAvailable } from './reservations';

export function addProject({ name, status, notes }: ProjectInput): Command<string> {
  return (draft) => {
    const { now, createId } = draft.context;
    const id = createId();
    draft.putProject({ id, name, status, notes, createdAt: now, updatedAt: now });
    return id;
  };
}

/** Consumes the remaining need of a project, as far as it is reserved or available. */
function consumeRemainingNeed(draft: CommandDraft, projectId: string): void {
  reserveAllAvailable(projectId)(draft);
  for (const { id, reservedSkeins } of listProjectRequirements(draft.records, projectId)) {
    if (reservedSkeins > 0) consumeSkeins(id, reservedSkeins)(draft);
  }
}

/** Finishing releases the project's reservations, after consuming them if `shouldConsume` is set. */
export function updateProject(
  projectId: string,
  patch: Partial<ProjectInput>,
  { shouldConsume = false } = {},
): Command {
  return (draft) => {
    const project = requireRecord(draft.records.projects, projectId);
    if (isNoOpPatch(project, patch)) return;
    if (patch.status === 'finished' && project.status !== 'finished') {
      if (shouldConsume) consumeRemainingNeed(draft, projectId);
      releaseFromRequirements(draft, listProjectRequirements(draft.records, projectId), Infinity);
    }
    draft.putProject({ ...project, ...patch, updatedAt: draft.context.now });
  };
}

export function deleteProject(projectId: string): Command {
  return (draft) => {
    draft.deleteProject(requireRecord(draft.records.projects, projectId));
    for (const requirement of listProjectRequirements(draft.records, projectId)) {
      draft.deleteRequirement(requirement);
    }
  };
}
