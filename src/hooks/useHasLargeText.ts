import { useWindowDimensions } from 'react-native';

/** The window width, divided by the font scale, that side-by-side layouts need. */
const MIN_SCALED_WIDTH = 280;

/** Returns true if the text is so large for the window that side-by-side parts must stack. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
