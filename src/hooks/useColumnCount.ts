import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '../theme/metrics';

/** Returns how many grid columns of `minColumnWidth`, scaled with the text size, fit the screen. */
export function useColumnCount(minColumnWidth: number): number {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * SPACING.lg;
  return Math.max(1, Math.floor(contentWidth / (minColumnWidth * fontScale)));
}
