import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ChipGroup, ChoiceChips } from '../../components/form/ChoiceChips';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Sheet } from '../../components/sheets/Sheet';
import { STOCK_ORDERS, type StockOrder } from '../../domain/stock/order';
import { usePreference } from '../../hooks/useStoreState';
import { useUpdatePreferences } from '../../hooks/useUpdatePreferences';
import { FamilyChips, StockLevelChips } from './FilterChips';

const ORDER_LABELS: Record<StockOrder, string> = {
  code: 'Code',
  color: 'Color',
  recent: 'Recently added',
};

export function SortFilterSheet({ onClose }: { readonly onClose: () => void }): ReactNode {
  const order = usePreference('stockOrder');
  const updatePreferences = useUpdatePreferences();
  return (
    <Sheet
      title="Sort and filter"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <ScrollBody>
        <ChoiceChips
          label="Sort by"
          options={STOCK_ORDERS}
          value={order}
          getOptionLabel={(option) => ORDER_LABELS[option]}
          onChange={(stockOrder) => updatePreferences({ stockOrder })}
        />
        <ChipGroup label="Show only">
          <StockLevelChips />
        </ChipGroup>
        <ChipGroup label="Color family">
          <FamilyChips />
        </ChipGroup>
      </ScrollBody>
    </Sheet>
  );
}
