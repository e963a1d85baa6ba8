import type { ReactNode } from 'react';

import { suggestBrands } from '../../domain/stock/suggestions';
import { useRecords } from '../../hooks/useStoreState';
import { Chip, ChipScroller } from '../Chip';
import { TextField, type TextFieldProps } from './TextField';

interface BrandFieldProps extends Partial<TextFieldProps> {
  readonly value: string;
  readonly onChangeText: (text: string) => void;
}

export function BrandField(props: BrandFieldProps): ReactNode {
  const brands = suggestBrands(useRecords(), props.value);
  return (
    <TextField
      label="Brand"
      autoCapitalize="words"
      autoCorrect={false}
      selectTextOnFocus
      {...props}
    >
      {brands.length > 0 && (
        <ChipScroller>
          {brands.map((brand) => (
            <Chip key={brand} label={brand} onPress={() => props.onChangeText(brand)} />
          ))}
        </ChipScroller>
      )}
    </TextField>
  );
}
