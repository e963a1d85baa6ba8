import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles } from '../hooks/defineStyles';
import { RADII, SPACING } from '../theme/metrics';
import type { Tone } from '../theme/palettes';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface TagProps {
  readonly label: string;
  readonly tone?: Tone;
  readonly icon?: IconName;
}

export function Tag({ label, tone = 'muted', icon }: TagProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <AppText variant="tag" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  tag: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.sm,
    backgroundColor: palette.fill,
  },
}));
