import { useState, type ReactNode } from 'react';

import { normalizeHex } from '../../domain/color/hex';
import { IconButton } from '../IconButton';
import { ColorPickerSheet } from '../sheets/ColorPickerSheet';
import { HexField, type HexFieldProps } from './HexField';

/** A hex field with a button that opens the color picker. */
export function ColorField(props: HexFieldProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <HexField
        {...props}
        trailing={
          <IconButton
            label="Pick a color"
            icon="color-palette-outline"
            tone="primary"
            onPress={() => setIsPickerOpen(true)}
          />
        }
      />
      {isPickerOpen && (
        <ColorPickerSheet
          initialHex={normalizeHex(props.value)}
          onPick={props.onChangeText}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
