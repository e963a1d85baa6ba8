import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { defineStyles } from '../hooks/defineStyles';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Swatch } from './color/Swatch';
import { Touchable, type PressHandler } from './Touchable';

interface ChipProps {
  readonly label: string;
  readonly onPress: PressHandler;
  readonly role?: 'button' | 'checkbox' | 'radio';
  readonly isSelected?: boolean;
  readonly hex?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  hex,
}: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {hex && <Swatch hex={hex} style={styles.dot} />}
        <AppText variant="chip" tone={isSelected ? 'inverse' : 'muted'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** One scrolling line of chips. It extends through the gutters of its parent. */
export function ChipScroller({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = defineStyles((palette) => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexShrink: 1,
    justifyContent: 'center',
    borderRadius: RADII.lg,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    paddingVertical: 7,
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.card,
  },
  selectedPill: { borderColor: palette.primary, backgroundColor: palette.primary },
  dot: { width: 16, height: 16, borderRadius: 8 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  scrollerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
