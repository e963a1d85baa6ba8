import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

interface ColorStripesProps {
  readonly colors: readonly { readonly hex: string }[];
  readonly style: StyleProp<ViewStyle>;
}

export function ColorStripes({ colors, style }: ColorStripesProps): ReactNode {
  return (
    <View style={[styles.row, style]}>
      {colors.map(({ hex }, index) => (
        <View key={index} style={[styles.stripe, { backgroundColor: hex }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', overflow: 'hidden' },
  stripe: { flex: 1 },
});
