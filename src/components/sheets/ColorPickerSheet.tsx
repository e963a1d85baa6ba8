import { useState, type ReactNode } from 'react';

import { normalizeHex } from '../../domain/color/hex';
import { convertHexToHsv, convertHsvToHex, type Hsv } from '../../domain/color/hsv';
import { THREAD_FIELDS } from '../../domain/fields';
import { useForm } from '../../hooks/useForm';
import { Button } from '../Button';
import { ColorPicker } from '../color/ColorPicker';
import { HexField } from '../form/HexField';
import { ScrollBody } from '../layout/ScrollBody';
import { Sheet } from './Sheet';

const DEFAULT_HEX = '#C25B5B';

interface ColorPickerSheetProps {
  readonly initialHex: string | null;
  readonly onPick: (hex: string) => void;
  readonly onClose: () => void;
}

export function ColorPickerSheet({
  initialHex,
  onPick,
  onClose,
}: ColorPickerSheetProps): ReactNode {
  const form = useForm({ hex: THREAD_FIELDS.hex }, { hex: initialHex ?? DEFAULT_HEX });
  // Kept beside the hex, because a gray's hex does not preserve the slider's hue.
  const [color, setColor] = useState(() => convertHexToHsv(form.texts.hex));

  function handleDrag(nextColor: Hsv): void {
    setColor(nextColor);
    form.setTexts({ hex: convertHsvToHex(nextColor) });
  }

  function handleTyping(text: string): void {
    form.setTexts({ hex: text });
    const hex = normalizeHex(text);
    if (hex) setColor(convertHexToHsv(hex));
  }

  function confirmColor(): void {
    const input = form.parseInput();
    if (!input) return;
    onPick(input.hex);
    onClose();
  }

  return (
    <Sheet
      title="Pick a color"
      onClose={onClose}
      footer={<Button label="Use this color" onPress={confirmColor} />}
    >
      <ScrollBody>
        <ColorPicker color={color} onChange={handleDrag} />
        <HexField
          label="Picked hex"
          {...form.bindField('hex')}
          onChangeText={handleTyping}
          onSubmitEditing={confirmColor}
        />
      </ScrollBody>
    </Sheet>
  );
}
