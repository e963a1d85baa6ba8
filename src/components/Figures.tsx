import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatNumber } from '../domain/textFormat';
import { defineStyles } from '../hooks/defineStyles';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { SPACING } from '../theme/metrics';
import type { Tone } from '../theme/palettes';
import { AppText } from './AppText';

interface Figure {
  readonly label: string;
  readonly value: number;
  readonly tone?: Tone;
}

/** Labeled counts side by side with dividers, or one per line with large text. */
export function FigureRow({ figures }: { readonly figures: readonly Figure[] }): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, tone }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${value}`}
          style={
            hasLargeText ? styles.fullWidthCell : [styles.cell, index > 0 && styles.dividedCell]
          }
        >
          <AppText variant="figure" tone={tone}>
            {formatNumber(value)}
          </AppText>
          <AppText variant="label" tone="muted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

interface TrailingFigureProps {
  readonly text: string;
  readonly label: string;
  readonly tone?: Tone;
}

/** The right-aligned value of a list row. */
export function TrailingFigure({ text, label, tone = 'primary' }: TrailingFigureProps): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View style={hasLargeText ? styles.inlineTrailing : styles.trailing}>
      <AppText variant="figure" tone={tone}>
        {text}
      </AppText>
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  cell: { flexGrow: 1, minWidth: '33%', alignItems: 'center', paddingHorizontal: SPACING.xs },
  dividedCell: { borderLeftWidth: 1, borderLeftColor: palette.rule },
  fullWidthCell: {
    width: '100%',
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  trailing: { alignItems: 'flex-end' },
  inlineTrailing: { flexDirection: 'row', alignItems: 'baseline', columnGap: SPACING.sm },
}));
