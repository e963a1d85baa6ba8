import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles } from '../hooks/defineStyles';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type PressHandler } from './Touchable';

const LABEL_TONES = {
  primary: 'inverse',
  soft: 'primary',
  plain: 'primary',
  danger: 'danger',
} as const;
export type ButtonVariant = keyof typeof LABEL_TONES;

interface ButtonProps {
  readonly label: string;
  readonly onPress: PressHandler;
  readonly variant?: ButtonVariant;
  readonly icon?: IconName;
  /** Draws a small pill inside a full-size touch target. */
  readonly isCompact?: boolean;
  readonly shouldGrow?: boolean;
  readonly isDisabled?: boolean;
  /** Tells screen reader users which record the button acts on. */
  readonly hint?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  shouldGrow,
  isDisabled,
  hint,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const tone = LABEL_TONES[variant];
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.target, shouldGrow && styles.grow]}
    >
      <View style={[styles.surface, isCompact && styles.compact, styles[variant]]}>
        {icon && <Icon name={icon} size={isCompact ? 16 : 19} tone={tone} />}
        <AppText variant={isCompact ? 'chip' : 'strong'} tone={tone} isCentered>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexShrink: 1,
    justifyContent: 'center',
    borderRadius: RADII.md,
  },
  grow: { flexGrow: 1 },
  surface: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.md,
  },
  compact: { minHeight: 34, paddingHorizontal: SPACING.md, borderRadius: RADII.lg },
  primary: { backgroundColor: palette.primary },
  soft: { backgroundColor: palette.fill },
  plain: {},
  danger: { borderWidth: 1.5, borderColor: palette.danger },
}));
