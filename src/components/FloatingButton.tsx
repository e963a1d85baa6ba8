import type { ReactNode } from 'react';

import { defineStyles } from '../hooks/defineStyles';
import { SHADOWS, SPACING } from '../theme/metrics';
import { Icon } from './Icon';
import { Touchable, type PressHandler } from './Touchable';

const BUTTON_SIZE = 60;

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SPACING.lg;

export function FloatingButton({
  label,
  onPress,
}: {
  readonly label: string;
  readonly onPress: PressHandler;
}): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name="add" size={30} tone="inverse" />
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  button: {
    position: 'absolute',
    right: SPACING.xl,
    bottom: SPACING.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BUTTON_SIZE / 2,
    backgroundColor: palette.primary,
    boxShadow: SHADOWS.high,
  },
}));
