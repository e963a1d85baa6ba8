import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles } from '../hooks/defineStyles';

export function ProgressBar({
  label,
  percent,
}: {
  readonly label: string;
  readonly percent: number;
}): ReactNode {
  const styles = useStyles();
  const clampedPercent = Math.min(100, Math.round(percent));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={clampedPercent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${clampedPercent}%` }]} />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: palette.rule },
  bar: { height: 6, borderRadius: 3, backgroundColor: palette.primary },
}));
