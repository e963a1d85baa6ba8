import type { ReactNode } from 'react';

import { findReferenceColor, type ReferenceColor } from '../../domain/reference/referenceColors';
import { suggestReferenceColors } from '../../domain/stock/suggestions';
import { Chip, ChipScroller } from '../Chip';

/** Returns a note if `hex` is the reference value for `brand` and `code`. */
export function getReferenceColorHint({
  brand,
  code,
  hex,
}: Pick<ReferenceColor, 'brand' | 'code' | 'hex'>): string | undefined {
  return findReferenceColor(brand, code)?.hex === hex ? 'Approximate reference color' : undefined;
}

interface ReferenceSuggestionsProps {
  readonly brand: string;
  /** Part of a code or a name. */
  readonly query: string;
  readonly onSelect: (color: ReferenceColor) => void;
}

export function ReferenceSuggestions({
  brand,
  query,
  onSelect,
}: ReferenceSuggestionsProps): ReactNode {
  const colors = suggestReferenceColors(brand, query);
  if (colors.length === 0) return null;
  return (
    <ChipScroller>
      {colors.map((color) => (
        <Chip
          key={color.key}
          label={`${color.code} ${color.name}`}
          hex={color.hex}
          onPress={() => onSelect(color)}
        />
      ))}
    </ChipScroller>
  );
}
