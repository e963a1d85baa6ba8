import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles } from '../hooks/defineStyles';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import type { Tone } from '../theme/palettes';
import { Icon, type IconName } from './Icon';
import { Touchable, type PressHandler } from './Touchable';

interface IconButtonProps {
  readonly label: string;
  readonly icon: IconName;
  readonly onPress: PressHandler;
  readonly variant?: 'soft' | 'plain' | 'primary';
  readonly tone?: Tone;
  readonly isDisabled?: boolean;
  readonly isRepeatable?: boolean;
}

const DISC_SIZE = 38;

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'soft',
  tone,
  isDisabled,
  isRepeatable,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.disc, styles[variant]]}>
        <Icon name={icon} tone={variant === 'primary' ? 'inverse' : tone} />
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  target: { padding: (MIN_TOUCH_SIZE - DISC_SIZE) / 2, borderRadius: MIN_TOUCH_SIZE / 2 },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DISC_SIZE / 2,
  },
  soft: { backgroundColor: palette.fill },
  primary: { backgroundColor: palette.primary },
  plain: {},
}));
