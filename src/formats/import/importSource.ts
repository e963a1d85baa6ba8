import type { ImportRow } from '../../domain/import/importRow';

export type ColumnRole =
  | 'code'
  | 'brand'
  | 'name'
  | 'skeins'
  | 'stitches'
  | 'strands'
  | 'hex'
  | 'red'
  | 'green'
  | 'blue'
  | 'status'
  | 'dyeLot'
  | 'notes'
  | 'ignore';

/** User-facing names of the roles, in menu order. */
export const COLUMN_ROLE_LABELS: Readonly<Record<ColumnRole, string>> = {
  code: 'Code',
  brand: 'Brand',
  name: 'Name',
  skeins: 'Skeins',
  stitches: 'Stitches',
  strands: 'Strands',
  hex: 'Hex color',
  red: 'Red',
  green: 'Green',
  blue: 'Blue',
  status: 'Owned or not',
  dyeLot: 'Dye lot',
  notes: 'Notes',
  ignore: 'Not used',
};

export interface TableColumn {
  /** The header text, or "Column 3" if there is none. */
  readonly title: string;
  readonly sampleValue: string;
  readonly role: ColumnRole;
}

export type ImportInput =
  | { readonly kind: 'text'; readonly text: string }
  | { readonly kind: 'file'; readonly name: string; readonly bytes: Uint8Array };

export interface ReadOptions {
  /** The brand of rows that name none. */
  readonly defaultBrand: string;
  readonly purpose: 'stock' | 'pattern';
  /** Overrides the detected roles, one per column. */
  readonly columnRoles?: readonly ColumnRole[];
  readonly signal?: AbortSignal;
  /** Receives non-decreasing values from 0 to 1. */
  readonly onProgress?: (fraction: number) => void;
}

export interface ImportSource {
  readonly rows: readonly ImportRow[];
  /** Null unless the input is a table. */
  readonly columns: readonly TableColumn[] | null;
  /** The pattern's title, else the file name without its extension. */
  readonly title: string | null;
  readonly fabricCount: number | null;
  readonly strandCount: number | null;
}
