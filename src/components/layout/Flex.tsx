import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING, type SpacingName } from '../../theme/metrics';

interface ColumnProps extends ViewProps {
  readonly gap?: SpacingName;
  readonly shouldFill?: boolean;
}

export function Column({ gap = 'md', shouldFill, style, ...viewProps }: ColumnProps): ReactNode {
  return <View {...viewProps} style={[{ gap: SPACING[gap] }, shouldFill && styles.fill, style]} />;
}

interface RowProps extends ViewProps {
  readonly gap?: SpacingName;
  readonly shouldWrap?: boolean;
  readonly isSpaceBetween?: boolean;
}

export function Row({
  gap = 'sm',
  shouldWrap,
  isSpaceBetween,
  style,
  ...viewProps
}: RowProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        { columnGap: SPACING[gap] },
        shouldWrap && styles.wrap,
        isSpaceBetween && styles.spaceBetween,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap', rowGap: SPACING.xs },
  spaceBetween: { justifyContent: 'space-between' },
});
