import type { PropsWithChildren, ReactNode } from 'react';

import { toggleMembership } from '../domain/collections';
import type { Records } from '../domain/records';
import { listBrandGroups } from '../domain/stock/groups';
import { Chip, ChipScroller } from './Chip';

/** Lists of brands are not virtualized. Search finds the threads of smaller brands. */
export const MAX_LISTED_BRANDS = 30;

interface BrandChipsProps {
  readonly threads: Records['threads'];
  readonly selectedKeys: readonly string[];
  readonly onChange: (brandKeys: readonly string[]) => void;
}

/** A multi-select brand filter. `children` are further chips, shown first. */
export function BrandChips({
  threads,
  selectedKeys,
  onChange,
  children,
}: PropsWithChildren<BrandChipsProps>): ReactNode {
  return (
    <ChipScroller>
      {children}
      <Chip
        role="checkbox"
        label="All"
        isSelected={selectedKeys.length === 0}
        onPress={() => onChange([])}
      />
      {listBrandGroups(threads)
        .slice(0, MAX_LISTED_BRANDS)
        .map(({ brandKey, brand }) => (
          <Chip
            key={brandKey}
            role="checkbox"
            label={brand}
            isSelected={selectedKeys.includes(brandKey)}
            onPress={() => onChange(toggleMembership(selectedKeys, brandKey))}
          />
        ))}
    </ChipScroller>
  );
}
