import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { defineStyles } from '../../hooks/defineStyles';

interface SwatchProps {
  /** Null draws a dashed outline, for a color that is not known yet. */
  readonly hex: string | null;
  readonly style: StyleProp<ViewStyle>;
}

export function Swatch({ hex, style, children }: PropsWithChildren<SwatchProps>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.swatch, hex ? { backgroundColor: hex } : styles.empty, style]}>
      {children}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  swatch: { borderWidth: StyleSheet.hairlineWidth, borderColor: palette.hairline },
  empty: { borderWidth: 1, borderStyle: 'dashed', borderColor: palette.muted },
}));
