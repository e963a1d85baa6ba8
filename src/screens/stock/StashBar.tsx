import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { ColorStripes } from '../../components/color/ColorStripes';
import { Row } from '../../components/layout/Flex';
import { Touchable } from '../../components/Touchable';
import { sampleEvenly } from '../../domain/collections';
import type { Thread } from '../../domain/records';
import { formatCount } from '../../domain/textFormat';
import { defineStyles } from '../../hooks/defineStyles';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';

const FULL_WIDTH_STRIPE_COUNT = 24;

interface StashBarProps {
  readonly label: string;
  readonly threads: readonly Thread[];
  /** The number of threads that fills the whole width. */
  readonly fullWidthCount: number;
  readonly onPress: () => void;
}

/** A bar of a chart, drawn in its threads' own colors. */
export function StashBar({ label, threads, fullWidthCount, onPress }: StashBarProps): ReactNode {
  const styles = useStyles();
  const fraction = threads.length / fullWidthCount;
  const countText = formatCount(threads.length, 'color');
  return (
    <Touchable aria-label={`${label}, ${countText}`} onPress={onPress} style={styles.row}>
      <Row isSpaceBetween shouldWrap>
        <AppText variant="chip">{label}</AppText>
        <AppText variant="caption" tone="muted">
          {countText}
        </AppText>
      </Row>
      <ColorStripes
        colors={sampleEvenly(threads, Math.ceil(fraction * FULL_WIDTH_STRIPE_COUNT))}
        style={[styles.bar, { width: `${fraction * 100}%` }]}
      />
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { minHeight: MIN_TOUCH_SIZE, gap: SPACING.xs },
  bar: {
    height: 22,
    minWidth: 12,
    borderRadius: 6,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.hairline,
  },
}));
