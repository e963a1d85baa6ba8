import { StyleSheet } from 'react-native';

import { usePalette } from '../context/PaletteContext';
import { memoizeByIdentity } from '../domain/collections';
import type { Palette } from '../theme/palettes';

/** Returns a hook for the style sheet of the current palette. Each sheet is created once. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const getStyleSheet = memoizeByIdentity((palette: Palette) =>
    StyleSheet.create(buildStyles(palette)),
  );
  return function useStyles() {
    return getStyleSheet(usePalette());
  };
}
