import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import { formatNumber } from '../../domain/textFormat';
import { defineStyles } from '../../hooks/defineStyles';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { RADII, SPACING } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';

interface TotalTileProps {
  readonly label: string;
  readonly value: number;
  readonly icon: IconName;
  readonly tone: Tone;
  readonly onPress: () => void;
}

export function TotalTile({ label, value, icon, tone, onPress }: TotalTileProps): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      aria-label={`${label}, ${formatNumber(value)}`}
      onPress={onPress}
      style={[styles.tile, hasLargeText && styles.fullWidthTile]}
    >
      <IconTile name={icon} tone={tone} />
      <AppText variant="figure" tone={tone}>
        {formatNumber(value)}
      </AppText>
      <AppText variant="label" tone="muted" isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

export function TotalTileGrid({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return <View style={styles.grid}>{children}</View>;
}

const useStyles = defineStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    alignItems: 'center',
    gap: 2,
    padding: 10,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.page,
  },
  fullWidthTile: { flexBasis: '100%' },
}));
