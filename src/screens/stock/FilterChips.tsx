import type { ReactNode } from 'react';

import { Chip } from '../../components/Chip';
import { toggleMembership } from '../../domain/collections';
import { FAMILY_NAMES, type ColorFamily } from '../../domain/color/family';
import { capitalizeText } from '../../domain/textFormat';
import { useViewState } from '../../hooks/useStoreState';

const STOCK_LEVEL_FILTERS = [
  { name: 'isLowOnly', label: 'Running low' },
  { name: 'isReservedOnly', label: 'Reserved' },
] as const;

const FAMILY_SAMPLE_HEXES: Record<ColorFamily, string> = {
  pink: '#F2A0B5',
  red: '#C72B3B',
  orange: '#F08A2E',
  yellow: '#F5D547',
  green: '#4F9153',
  blue: '#4673AE',
  purple: '#835B9B',
  brown: '#83583A',
  neutral: '#ABABAB',
};

interface FilterChipsProps {
  readonly isSelectedOnly?: boolean;
}

export function StockLevelChips({ isSelectedOnly }: FilterChipsProps): ReactNode {
  const [filters, setFilters] = useViewState('stockFilters');
  return STOCK_LEVEL_FILTERS.filter(({ name }) => filters[name] || !isSelectedOnly).map(
    ({ name, label }) => (
      <Chip
        key={name}
        role="checkbox"
        label={label}
        isSelected={filters[name]}
        onPress={() => setFilters({ ...filters, [name]: !filters[name] })}
      />
    ),
  );
}

export function FamilyChips({ isSelectedOnly }: FilterChipsProps): ReactNode {
  const [filters, setFilters] = useViewState('stockFilters');
  return (isSelectedOnly ? filters.families : FAMILY_NAMES).map((family) => (
    <Chip
      key={family}
      role="checkbox"
      label={capitalizeText(family)}
      hex={FAMILY_SAMPLE_HEXES[family]}
      isSelected={filters.families.includes(family)}
      onPress={() =>
        setFilters({ ...filters, families: toggleMembership(filters.families, family) })
      }
    />
  ));
}
