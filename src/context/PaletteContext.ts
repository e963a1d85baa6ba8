import { createContext, use } from 'react';

import { PALETTES, type Palette } from '../theme/palettes';

export const PaletteContext = createContext<Palette>(PALETTES.Linen);

export function usePalette(): Palette {
  return use(PaletteContext);
}
