import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles } from '../hooks/defineStyles';
import { RADII } from '../theme/metrics';
import type { Tone } from '../theme/palettes';
import { Icon, type IconName } from './Icon';

export function IconTile({
  name,
  tone = 'primary',
}: {
  readonly name: IconName;
  readonly tone?: Tone;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon name={name} tone={tone} />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  tile: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sm,
    backgroundColor: palette.fill,
  },
}));
