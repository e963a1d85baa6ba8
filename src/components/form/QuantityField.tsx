import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { parseSkeins, SKEIN_STEP } from '../../domain/quantity';
import { TEXT_STYLES } from '../../theme/typography';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface QuantityFieldProps extends TextFieldProps {
  readonly value: string;
  readonly onChangeText: (text: string) => void;
}

/** A number of skeins, typed or stepped by quarters. */
export function QuantityField(props: QuantityFieldProps): ReactNode {
  const parsed = parseSkeins(props.value);
  const skeins = parsed.ok ? parsed.value : 0;
  const addSkeins = (delta: number): void => props.onChangeText(String(skeins + delta));

  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      style={[TEXT_STYLES.figureInput, styles.input]}
      leading={
        <IconButton
          label="A quarter skein less"
          icon="remove"
          isRepeatable
          isDisabled={skeins === 0}
          onPress={() => addSkeins(-SKEIN_STEP)}
        />
      }
      trailing={
        <IconButton
          label="A quarter skein more"
          icon="add"
          isDisabled={!parsed.ok && props.value !== ''}
          isRepeatable
          onPress={() => addSkeins(SKEIN_STEP)}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ input: { textAlign: 'center' } });
