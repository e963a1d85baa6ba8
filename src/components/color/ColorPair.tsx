import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles } from '../../hooks/defineStyles';
import { RADII } from '../../theme/metrics';

const INNER_RADIUS = 9;

/** Two colors that touch each other on a neutral surround, the target on the left. */
export function ColorPair({
  targetHex,
  hex,
}: {
  readonly targetHex: string;
  readonly hex: string;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.surround}>
      <View style={[styles.target, { backgroundColor: targetHex }]} />
      <View style={[styles.candidate, { backgroundColor: hex }]} />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  surround: {
    width: 62,
    height: 48,
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADII.sm,
    backgroundColor: palette.surround,
  },
  target: { flex: 1, borderTopLeftRadius: INNER_RADIUS, borderBottomLeftRadius: INNER_RADIUS },
  candidate: { flex: 1, borderTopRightRadius: INNER_RADIUS, borderBottomRightRadius: INNER_RADIUS },
}));
