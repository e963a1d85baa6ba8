import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ColorStripes } from '../../components/color/ColorStripes';
import { Icon } from '../../components/Icon';
import { sampleEvenly, sortBy } from '../../domain/collections';
import { getColorSortKey } from '../../domain/color/family';
import { createStoredColor } from '../../domain/color/lab';
import type { RequirementRow } from '../../domain/projects/queries';
import { defineStyles } from '../../hooks/defineStyles';

interface ProjectMosaicProps {
  readonly rows: readonly RequirementRow[];
  readonly maxColumnCount: number;
  readonly maxRowCount: number;
  readonly style: StyleProp<ViewStyle>;
}

/** A project's picture: a grid of its colors. */
export function ProjectMosaic({
  rows,
  maxColumnCount,
  maxRowCount,
  style,
}: ProjectMosaicProps): ReactNode {
  const styles = useStyles();
  const sampledColors = sampleEvenly(rows, maxColumnCount * maxRowCount).map((row) =>
    createStoredColor(row.requirement.hex),
  );
  const colors = sortBy(sampledColors, getColorSortKey);
  const rowCount = Math.min(maxRowCount, Math.ceil(colors.length / maxColumnCount));
  const getRowStart = (rowIndex: number): number =>
    Math.ceil((rowIndex * colors.length) / rowCount);

  return (
    <View style={[styles.mosaic, style]}>
      {rowCount === 0 && <Icon name="color-palette-outline" size={32} tone="muted" />}
      {Array.from({ length: rowCount }, (_, index) => (
        <ColorStripes
          key={index}
          colors={colors.slice(getRowStart(index), getRowStart(index + 1))}

          style={styles.row}
        />
      ))}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  mosaic: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.hairline,
    backgroundColor: palette.fill,
  },
  row: { flex: 1, alignSelf: 'stretch' },
}));
