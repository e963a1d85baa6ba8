import { sumBy } from '../../domain/collections';
import { listProjects, listRequirementRows, summarizeRows } from '../../domain/projects/queries';
import { formatSkeins } from '../../domain/quantity';
import type { Project, Records } from '../../domain/records';
import { getAvailableSkeins, getReservedSkeins } from '../../domain/stock/counts';
import { listThreadsByCode } from '../../domain/stock/order';
import { formatCount, formatNumber } from '../../domain/textFormat';

export interface ReportColumn {
  readonly label: string;
  readonly kind: 'text' | 'code' | 'hex' | 'count' | 'shortfall';
  /** In CSS pixels. The widths of a table fill the narrowest page, and grow on wider ones. */
  readonly width: number;
}

export interface ReportRow {
  readonly swatchHex: string;
  /** One unescaped text per column. */
  readonly cells: readonly string[];
}

export interface ReportTable {
  readonly title: string;
  readonly summary: string;
  readonly emptyText: string;
  readonly columns: readonly ReportColumn[];
  readonly rows: readonly ReportRow[];
}

const THREAD_COLUMNS: readonly ReportColumn[] = [
  { label: 'Brand', kind: 'text', width: 112 },
  { label: 'Code', kind: 'code', width: 76 },
  { label: 'Name', kind: 'text', width: 182 },
];

const STOCK_COLUMNS: readonly ReportColumn[] = [
  ...THREAD_COLUMNS,
  { label: 'Hex', kind: 'hex', width: 66 },
  { label: 'Owned', kind: 'count', width: 58 },
  { label: 'Reserved', kind: 'count', width: 66 },
  { label: 'Available', kind: 'count', width: 66 },
];

const PROJECT_COLUMNS: readonly ReportColumn[] = [
  ...THREAD_COLUMNS,
  { label: 'Needed', kind: 'count', width: 58 },
  { label: 'Reserved', kind: 'count', width: 66 },
  { label: 'Consumed', kind: 'count', width: 74 },
  { label: 'Short', kind: 'shortfall', width: 58 },
];

function createStockTable(records: Records): ReportTable {
  const threads = listThreadsByCode(records.threads);
  const ownedSkeins = sumBy(threads, (thread) => thread.ownedSkeins);
  return {
    title: 'Stock',
    summary: `${formatCount(threads.length, 'thread')} · ${formatSkeins(ownedSkeins)}`,
    emptyText: 'No threads yet.',
    columns: STOCK_COLUMNS,
    rows: threads.map((thread) => ({
      swatchHex: thread.hex,
      cells: [
        thread.brand,
        thread.code,
        thread.name ?? '',
        thread.hex,
        formatNumber(thread.ownedSkeins),
        formatNumber(getReservedSkeins(records, thread.key)),
        formatNumber(getAvailableSkeins(records, thread.key)),
      ],
    })),
  };
}

function createProjectTable(records: Records, project: Project): ReportTable {
  const rows = listRequirementRows(records, project);
  const { colorCount, consumedSkeins, neededSkeins } = summarizeRows(rows);
  const progressText = `${formatNumber(consumedSkeins)} of ${formatSkeins(neededSkeins)} consumed`;
  const details = rows.length > 0 ? [formatCount(colorCount, 'color'), progressText] : [];
  return {
    title: project.name,
    summary: ['Active project', ...details].join(' · '),
    emptyText: 'No requirements yet.',
    columns: PROJECT_COLUMNS,
    rows: rows.map(({ requirement, shortfallSkeins }) => {
      const thread = records.threadsByKey.get(requirement.key);
      return {
        swatchHex: requirement.hex,
        cells: [
          requirement.brand,
          requirement.code,
          thread ? (thread.name ?? '') : '(not in stock)',
          formatNumber(requirement.neededSkeins),
          formatNumber(requirement.reservedSkeins),
          formatNumber(requirement.consumedSkeins),
          shortfallSkeins > 0 ? formatNumber(shortfallSkeins) : '',
        ],
      };
    }),
  };
}

/** Lists the stock table, followed by one table per active project. */
export function listReportTables(records: Records): ReportTable[] {
  const projectTables = listProjects(records.projects)
    .filter((project) => project.status === 'active')
    .map((project) => createProjectTable(records, project));
  return [createStockTable(records), ...projectTables];
}
