import type { ReactNode } from 'react';

import { defineStyles } from '../../hooks/defineStyles';
import { RADII, SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { CheckMark } from '../CheckMark';
import { Row } from '../layout/Flex';
import { Touchable, type TouchableProps } from '../Touchable';
import { Swatch } from './Swatch';

export const COLOR_TILE_MIN_WIDTH = 86;
export const COLOR_TILE_MARGIN = 3;

interface ColorTileProps extends TouchableProps {
  readonly hex: string;
  readonly code: string;
  readonly caption?: string;
  readonly ownedSkeins?: number;
  /** Undefined unless the tile is a checkbox. */
  readonly isSelected: boolean | undefined;
}

export function ColorTile({
  hex,
  code,
  caption,
  ownedSkeins,
  isSelected,
  ...touchableProps
}: ColorTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <Swatch hex={hex} style={styles.swatch} />
      <Row gap="xs" isSpaceBetween shouldWrap style={styles.text}>
        <AppText variant="chip">{code}</AppText>
        {isSelected !== undefined && <CheckMark isChecked={isSelected} size={16} />}
        {isSelected === undefined && (
          <AppText variant="label" tone="primary">
            ×{ownedSkeins}
          </AppText>
        )}
      </Row>
      {caption && (
        <AppText variant="label" tone="muted" style={styles.text}>
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  tile: {
    flexGrow: 1,
    margin: COLOR_TILE_MARGIN,
    padding: 3,
    borderRadius: RADII.md,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.card,
  },
  selectedTile: { borderColor: palette.primary },
  swatch: { aspectRatio: 1.15, marginBottom: SPACING.xs, borderRadius: RADII.sm },
  text: { paddingHorizontal: 1 },
}));
