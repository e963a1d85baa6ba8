import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles } from '../../hooks/defineStyles';
import { RADII, SPACING } from '../../theme/metrics';

export type SegmentPosition = 'header' | 'middle' | 'last';

/** One slice of a group's card. Each slice is a list item, so a long group stays virtualized. */
export function GroupSegment({
  position,
  children,
}: PropsWithChildren<{ readonly position: SegmentPosition }>): ReactNode {
  const styles = useStyles();
  return <View style={[styles.segment, styles[position]]}>{children}</View>;
}

const useStyles = defineStyles((palette) => ({
  segment: {
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderTopColor: palette.fill,
    backgroundColor: palette.card,
  },
  header: {
    paddingVertical: SPACING.md,
    borderTopLeftRadius: RADII.md,
    borderTopRightRadius: RADII.md,
  },
  middle: { borderTopWidth: 1 },
  last: {
    marginBottom: SPACING.md,
    borderTopWidth: 1,
    borderBottomLeftRadius: RADII.md,
    borderBottomRightRadius: RADII.md,
  },
}));
