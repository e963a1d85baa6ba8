import { useState, type ReactElement, type ReactNode } from 'react';

import { ListHeader, ListSectionTitle, VirtualList } from '../../components/layout/VirtualList';
import { SubstituteSheet } from '../../components/sheets/SubstituteSheet';
import { findSubstitutes } from '../../domain/projects/substitutes';
import { listProjectNames, type Records } from '../../domain/records';
import {
  getShoppingList,
  groupRowsByBrand,
  listActiveNeeds,
  listUnreservedNeeds,
  type ShoppingRow,
} from '../../domain/shopping/shoppingList';
import { findThreadName } from '../../domain/stock/identity';
import { formatCount, formatNameList } from '../../domain/textFormat';
import { HeldSkeinsCard } from './HeldSkeinsCard';
import { ShoppingCard } from './ShoppingCard';
import { ShoppingSummary } from './ShoppingSummary';

type ListItem =
  | { readonly kind: 'brand' | 'heldTitle'; readonly title: string; readonly rowCount: number }
  | { readonly kind: 'purchase' | 'held'; readonly row: ShoppingRow };

function createListItems(records: Records): ListItem[] {
  const { rows, heldRows } = getShoppingList(records);
  const items: ListItem[] = [];
  for (const group of groupRowsByBrand(rows)) {
    items.push({ kind: 'brand', title: group.brand, rowCount: group.rows.length });
    for (const row of group.rows) items.push({ kind: 'purchase', row });
  }
  if (heldRows.length > 0)
    items.push({ kind: 'heldTitle', title: 'Held by other projects', rowCount: heldRows.length });
  for (const row of heldRows) items.push({ kind: 'held', row });
  return items;
}

export function ShoppingRows({ records }: { readonly records: Records }): ReactNode {
  const [substituteKey, setSubstituteKey] = useState<string | null>(null);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if ('title' in item) {
      return (
        <ListSectionTitle
          title={item.title}
          icon={item.kind === 'brand' ? 'pricetag-outline' : 'bookmark-outline'}
          detail={formatCount(item.rowCount, 'color')}
        />
      );
    }
    if (item.kind === 'held') return <HeldSkeinsCard records={records} row={item.row} />;
    const { requirement, skeins } = item.row;
    const { key } = requirement;
    return (
      <ShoppingCard
        requirement={requirement}
        skeins={skeins}
        name={findThreadName(records, requirement)}
        projectNames={formatNameList(listProjectNames(records, listActiveNeeds(records, key)))}
        isChecked={records.shoppingChecks.get(key)?.checked ?? false}
        canSubstitute={
          findSubstitutes(records, listUnreservedNeeds(records, key), { limit: 1 }).length > 0
        }
        onSubstitute={setSubstituteKey}
      />
    );
  }

  return (
    <>
      <VirtualList
        data={createListItems(records)}
        keyExtractor={(item) =>
          `${item.kind} ${'title' in item ? item.title : item.row.requirement.key}`
        }
        getItemType={(item) => item.kind}
        ListHeaderComponent={
          <ListHeader>
            <ShoppingSummary records={records} />
          </ListHeader>
        }
        renderItem={renderItem}
      />
      {substituteKey !== null && (
        <SubstituteSheet
          requirements={listUnreservedNeeds(records, substituteKey)}
          onClose={() => setSubstituteKey(null)}
        />
      )}
    </>
  );
}
