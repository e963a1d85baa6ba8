import { useState, type ReactNode } from 'react';

import { BrandChips } from '../../components/BrandChips';
import { SearchField } from '../../components/form/SearchField';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout/Flex';
import { Toolbar } from '../../components/layout/Toolbar';
import { ColorPickerSheet } from '../../components/sheets/ColorPickerSheet';
import { normalizeHex } from '../../domain/color/hex';
import type { Records } from '../../domain/records';
import { useViewState } from '../../hooks/useStoreState';
import { FamilyChips, StockLevelChips } from './FilterChips';
import { SortFilterSheet } from './SortFilterSheet';

export function StockToolbar({ threads }: { readonly threads: Records['threads'] }): ReactNode {
  const [query, setQuery] = useViewState('stockQuery');
  const [filters, setFilters] = useViewState('stockFilters');
  const [openSheet, setOpenSheet] = useState<'color' | 'filters' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Toolbar>
      <Row gap="xs">
        <Column shouldFill>
          <SearchField value={query} placeholder="Code, name or #hex" onChangeText={setQuery} />
        </Column>
        <IconButton
          label="Find by color"
          icon="color-palette-outline"
          onPress={() => setOpenSheet('color')}
        />
        <IconButton
          label="Sort and filter"
          icon="options-outline"
          onPress={() => setOpenSheet('filters')}
        />
      </Row>
      <BrandChips
        threads={threads}
        selectedKeys={filters.brandKeys}
        onChange={(brandKeys) => setFilters({ ...filters, brandKeys })}
      >
        <StockLevelChips isSelectedOnly />
        <FamilyChips isSelectedOnly />
      </BrandChips>
      {openSheet === 'color' && (
        <ColorPickerSheet
          initialHex={query.startsWith('#') ? normalizeHex(query) : null}
          onPick={setQuery}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'filters' && <SortFilterSheet onClose={closeSheet} />}
    </Toolbar>
  );
}
