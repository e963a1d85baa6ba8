import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { usePalette } from '../context/PaletteContext';
import type { Tone } from '../theme/palettes';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly tone?: Tone;
}

/** A decorative glyph. The control around it carries the accessible name. */
export function Icon({ name, size = 20, tone = 'text' }: IconProps): ReactNode {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={palette[tone]} />;
}
