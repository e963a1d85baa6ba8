import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { normalizeHex } from '../../domain/color/hex';
import { SPACING } from '../../theme/metrics';
import { Swatch } from '../color/Swatch';
import { TextField, type TextFieldProps } from './TextField';

export interface HexFieldProps extends TextFieldProps {
  readonly value: string;
  readonly onChangeText: (text: string) => void;
}

export function HexField(props: HexFieldProps): ReactNode {
  return (
    <TextField
      placeholder="#RRGGBB"
      autoCapitalize="characters"
      autoCorrect={false}
      leading={<Swatch hex={normalizeHex(props.value)} style={styles.swatch} />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  swatch: { width: 30, height: 30, marginLeft: SPACING.sm, borderRadius: 10 },
});
