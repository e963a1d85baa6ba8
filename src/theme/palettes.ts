import type { PaletteName } from '../domain/preferences';

export const SURFACE_TOKENS = ['page', 'card', 'fill'] as const;
/** Each of these reaches a contrast of 4.5:1 on every surface, and under `inverse` text. */
export const FOREGROUND_TOKENS = [
  'text',
  'muted',
  'primary',
  'accent',
  'danger',
  'success',
  'warning',
] as const;

export type Tone = (typeof FOREGROUND_TOKENS)[number] | 'inverse';
type ColorToken = (typeof SURFACE_TOKENS)[number] | Tone | 'rule' | 'hairline' | 'surround';

/** `hairline` borders swatches. `surround` is the neutral gray around compared colors. */
export interface Palette extends Readonly<Record<ColorToken, string>> {
  readonly isDark: boolean;
}

const LIGHT_DEFAULTS = {
  isDark: false,
  inverse: '#FFFFFF',
  danger: '#A3483D',
  success: '#3B733B',
  warning: '#85620F',
  hairline: 'rgba(0, 0, 0, 0.22)',
  surround: '#E4E4E4',
};

export const PALETTES: Readonly<Record<PaletteName, Palette>> = {
  Linen: {
    ...LIGHT_DEFAULTS,
    page: '#F7F4EF',
    card: '#FFFDF9',
    fill: '#F0EBE3',
    rule: '#E5DFD6',
    text: '#3D3D3D',
    muted: '#666666',
    primary: '#7A6448',
    accent: '#98562F',
  },
  Fern: {
    ...LIGHT_DEFAULTS,
    page: '#F4F7F2',
    card: '#FEFFFD',
    fill: '#E9EFE6',
    rule: '#DBE3D8',
    text: '#34403A',
    muted: '#5A685D',
    primary: '#486C4F',
    accent: '#9C4D57',
  },
  Harbor: {
    ...LIGHT_DEFAULTS,
    page: '#F2F7F9',
    card: '#FDFFFF',
    fill: '#E6EFF3',
    rule: '#D5E2E8',
    text: '#2A3B45',
    muted: '#536773',
    primary: '#356879',
    accent: '#86600F',
  },
  Pewter: {
    ...LIGHT_DEFAULTS,
    page: '#F4F5F8',
    card: '#FFFFFF',
    fill: '#EAEDF2',
    rule: '#DBDFE7',
    text: '#2D3442',
    muted: '#596375',
    primary: '#4F5F80',
    accent: '#74558A',
  },
  Dusk: {
    isDark: true,
    page: '#1B1917',
    card: '#262320',
    fill: '#332F2A',
    rule: '#443E37',
    text: '#F1ECE4',
    muted: '#B8AFA3',
    primary: '#D6BC96',
    accent: '#E6A57C',
    inverse: '#1B1917',
    danger: '#F09C90',
    success: '#93CB93',
    warning: '#E2C06A',
    hairline: 'rgba(255, 255, 255, 0.35)',
    surround: '#484848',
  },
};
