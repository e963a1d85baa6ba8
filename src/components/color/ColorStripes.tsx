import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

interface ColorStripesProps {
  readonly colors: readonly { readonly hex: string }[];
  /** More colors than this are sampled at even intervals. */
  readonly maxStripeCount: number;
  readonly style: StyleProp<ViewStyle>;
}

export function ColorStripes({ colors, maxStripeCount, style }: ColorStripesProps): ReactNode {
  const stripeCount = Math.min(colors.length, maxStripeCount);
  return (
    <View style={[styles.row, style]}>
      {Array.from({ length: stripeCount }, (_, index) => {
        const color = colors[Math.floor((index * colors.length) / stripeCount)];
        return <View key={index} style={[styles.stripe, { backgroundColor: color?.hex }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', overflow: 'hidden' },
  stripe: { flex: 1 },
});
