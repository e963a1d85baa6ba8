import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { defineStyles } from '../hooks/defineStyles';
import { MIN_TOUCH_SIZE, RADII, SHADOWS, SPACING } from '../theme/metrics';
import type { Tone } from '../theme/palettes';
import { AppText } from './AppText';
import { Row } from './layout/Flex';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Partial<TouchableProps> {
  readonly title: string;
  readonly titleTone?: Tone;
  /** Shown at the end of the title's line. */
  readonly badge?: ReactNode;
  readonly subtitle?: string | null;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
  /** Draws the row as a card of its own, for use directly on the page. */
  readonly isCard?: boolean;
  /** The width that the lines need at a font scale of 1. The row wraps rather than give them less. */
  readonly minTextWidth?: number;
}

/** A picture, lines of text and a value. `children` are further lines under the subtitle. */
export function ListRow({
  title,
  titleTone,
  badge,
  subtitle,
  leading,
  trailing,
  isCard,
  minTextWidth = 104,
  children,
  onPress,
  style,
  ...touchableProps
}: PropsWithChildren<ListRowProps>): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const rowStyle = [styles.row, isCard && styles.card, style];
  const titleText = (
    <AppText variant="strong" tone={titleTone}>
      {title}
    </AppText>
  );
  const content = (
    <>
      {leading}
      <View style={[styles.lines, { flexBasis: minTextWidth * fontScale }]}>
        {badge ? (
          <Row isSpaceBetween shouldWrap>
            {titleText}
            {badge}
          </Row>
        ) : (
          titleText
        )}
        {subtitle ? (
          <AppText variant="caption" tone="muted">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable {...touchableProps} onPress={onPress} style={rowStyle}>
      {content}
    </Touchable>
  );
}

/** The card around a list item that holds a row and its buttons. */
export function RowCard({
  label,
  children,
}: PropsWithChildren<{ readonly label: string }>): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.card}>
      {children}
    </View>
  );
}

/** The buttons under a row, on the side that a thumb reaches. */
export function RowActions({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <Row shouldWrap style={styles.actions}>
      {children}
    </Row>
  );
}

const useStyles = defineStyles((palette) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.md,
  },
  actions: { justifyContent: 'flex-end' },
  lines: { flexGrow: 1, flexShrink: 1 },
  trailing: { flexShrink: 1, marginLeft: 'auto' },
  card: {
    marginBottom: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.md,
    backgroundColor: palette.card,
    boxShadow: SHADOWS.low,
  },
}));
