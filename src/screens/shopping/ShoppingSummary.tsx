import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { sumBy } from '../../domain/collections';
import { formatSkeins } from '../../domain/quantity';
import type { Records } from '../../domain/records';
import { getShoppingList } from '../../domain/shopping/shoppingList';
import { formatCount } from '../../domain/textFormat';
import { useSubstituteSavings } from './useSubstituteSavings';

export function NothingToBuy(): ReactNode {
  return (
    <EmptyState
      icon="basket-outline"
      title="Nothing to buy for active projects."
      hint="When an active project needs more thread than you own, it shows up here."
    />
  );
}

function describeSavings(savedSkeins: number | null): string {
  if (savedSkeins === null) return 'Looking for substitutes…';
  return savedSkeins > 0
    ? `Substitutes could save ${formatSkeins(savedSkeins)}`
    : 'No close substitutes in your stock';
}

export function ShoppingSummary({ records }: { readonly records: Records }): ReactNode {
  const savedSkeins = useSubstituteSavings(records);
  const { rows } = getShoppingList(records);
  if (rows.length === 0) return <NothingToBuy />;
  return (
    <ListRow
      title={`${formatSkeins(sumBy(rows, (row) => row.skeins))} in ${formatCount(rows.length, 'color')}`}
      leading={<IconTile name="basket-outline" />}
    >
      <AppText variant="caption" tone={savedSkeins ? 'success' : 'muted'}>
        {describeSavings(savedSkeins)}
      </AppText>
    </ListRow>
  );
}
