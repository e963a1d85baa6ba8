import { memoizeByIdentity, sortBy, sumBy } from '../collections';
import {
  listProjectRequirements,
  type Project,
  type ProjectStatus,
  type Records,
  type Requirement,
} from '../records';
import { getAvailableSkeins, getUnreservedNeed } from '../stock/counts';
import { getCodeSortKey } from '../stock/order';
import { normalizeText } from '../threadKey';

export interface RequirementRow {
  readonly requirement: Requirement;
  /** The row's share of the available skeins, at most its unreserved need. */
  readonly reservableSkeins: number;
  readonly shortfallSkeins: number;
}

export interface ProjectSummary {
  readonly neededSkeins: number;
  readonly reservedSkeins: number;
  readonly consumedSkeins: number;
  readonly reservableSkeins: number;
  /** Consumed ÷ needed, rounded down so that 100 means complete. */
  readonly progressPercent: number;
  readonly colorCount: number;
  readonly readyColorCount: number;
}

const STATUS_ORDER: readonly ProjectStatus[] = ['active', 'planned', 'paused', 'finished'];

/** Sorts projects by status, active first, and then by name. */
export const listProjects = memoizeByIdentity((projects: Records['projects']): readonly Project[] =>
  sortBy(
    projects.values(),
    ({ status, name, id }) => `${STATUS_ORDER.indexOf(status)}${normalizeText(name)}\0${id}`,
  ),
);

/** Lists rows in code order. Rows of the same thread share its available skeins in that order. */
export function listRequirementRows(records: Records, project: Project): RequirementRow[] {
  const requirements = sortBy(
    listProjectRequirements(records, project.id),
    (requirement) => `${getCodeSortKey(requirement)}\0${requirement.id}`,
  );
  const unassignedSkeinsByKey = new Map<string, number>();
  return requirements.map((requirement) => {
    const { key } = requirement;
    const need = project.status === 'finished' ? 0 : getUnreservedNeed(requirement);
    const unassignedSkeins = unassignedSkeinsByKey.get(key) ?? getAvailableSkeins(records, key);
    const reservableSkeins = Math.min(need, unassignedSkeins);
    unassignedSkeinsByKey.set(key, unassignedSkeins - reservableSkeins);
    return { requirement, reservableSkeins, shortfallSkeins: need - reservableSkeins };
  });
}

function countColors(rows: readonly RequirementRow[]): number {
  return new Set(rows.map((row) => row.requirement.key)).size;
}

export function summarizeRows(rows: readonly RequirementRow[]): ProjectSummary {
  const neededSkeins = sumBy(rows, (row) => row.requirement.neededSkeins);
  const consumedSkeins = sumBy(rows, (row) => row.requirement.consumedSkeins);
  const colorCount = countColors(rows);
  return {
    neededSkeins,
    consumedSkeins,
    reservedSkeins: sumBy(rows, (row) => row.requirement.reservedSkeins),
    reservableSkeins: sumBy(rows, (row) => row.reservableSkeins),
    progressPercent: neededSkeins === 0 ? 0 : Math.floor((100 * consumedSkeins) / neededSkeins),
    colorCount,
    readyColorCount: colorCount - countColors(rows.filter((row) => row.shortfallSkeins > 0)),
  };
}
