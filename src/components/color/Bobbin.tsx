import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { usePalette } from '../../context/PaletteContext';

/** The outline of a floss card, and the hole near its top. */
const CARD_PATH =
  'M6 1h28a4 4 0 0 1 4 4v2c0 3-5 3-5 6v22c0 3 5 3 5 6v2a4 4 0 0 1-4 4H6a4 4 0 0 1-4-4v-2c0-3 5-3 5-6V13c0-3-5-3-5-6V5a4 4 0 0 1 4-4z' +
  'M20 3.7a1.9 1.9 0 1 0 0 3.8a1.9 1.9 0 1 0 0-3.8z';

/** A floss bobbin wound with the exact color `hex`. */
export function Bobbin({ hex }: { readonly hex: string }): ReactNode {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={42} height={50} viewBox="0 0 40 48">
      <Path
        d={CARD_PATH}
        fillRule="evenodd"
        fill={palette.fill}
        stroke={palette.hairline}
        strokeWidth={0.75}
      />
      <Rect
        x={4}
        y={10}
        width={32}
        height={29}
        rx={5}
        fill={hex}
        stroke={palette.hairline}
        strokeWidth={0.75}
      />
    </Svg>
  );
}
