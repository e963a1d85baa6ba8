export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export type SpacingName = keyof typeof SPACING;

export const RADII = { sm: 12, md: 16, lg: 20, sheet: 24, xl: 28 } as const;

export const SHADOWS = {
  low: '0 2px 8px rgba(0, 0, 0, 0.06)',
  medium: '0 4px 16px rgba(0, 0, 0, 0.1)',
  high: '0 8px 28px rgba(0, 0, 0, 0.14)',
} as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 720;
/** Fits a 60-character name at 200% text, and stops a longer one from filling the screen. */
export const MAX_TITLE_LINES = 7;

/** Centers a view as one column on tablets and desktop browsers. */
export const CENTERED_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;
