import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles } from '../hooks/defineStyles';
import { RADII, SPACING } from '../theme/metrics';
import { CheckMark } from './CheckMark';
import { Touchable, type PressHandler } from './Touchable';

interface ChoiceTileProps {
  readonly label: string;
  readonly isSelected: boolean;
  readonly onPress: PressHandler;
}

export function ChoiceTile({
  label,
  isSelected,
  onPress,
  children,
}: PropsWithChildren<ChoiceTileProps>): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      {children}
      {isSelected && (
        <View style={styles.check}>
          <CheckMark isChecked size={20} />
        </View>
      )}
    </Touchable>
  );
}

export function ChoiceTileGroup({
  label,
  children,
}: PropsWithChildren<{ readonly label: string }>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.md,
    borderWidth: 2,
    borderColor: palette.rule,
    backgroundColor: palette.card,
  },
  selectedTile: { borderColor: palette.primary },
  check: { position: 'absolute', top: 2, right: 2 },
}));
