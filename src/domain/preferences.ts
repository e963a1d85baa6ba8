import type { StockOrder } from './stock/order';

export const PALETTE_NAMES = ['Linen', 'Fern', 'Harbor', 'Pewter', 'Dusk'] as const;
export type PaletteName = (typeof PALETTE_NAMES)[number];

/** Settings of this installation. Backups do not carry them. */
export interface Preferences {
  readonly paletteName: PaletteName;
  /** If true, Dusk replaces the chosen palette while the system is in dark mode. */
  readonly followsSystemDarkMode: boolean;
  readonly stockLayout: 'list' | 'grid';
  readonly stockOrder: StockOrder;
  /** ISO 8601. */
  readonly lastBackupAt: string | null;
}

export const DEFAULT_PREFERENCES: Preferences = {
  paletteName: 'Linen',
  followsSystemDarkMode: true,
  stockLayout: 'list',
  stockOrder: 'code',
  lastBackupAt: null,
};
