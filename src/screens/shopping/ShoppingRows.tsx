import { useState, type ReactNode } from 'react';

import { SectionTitle, type SectionTitleProps } from '../../components/Card';
import { ListHeader, VirtualList } from '../../components/layout/VirtualList';
import { SubstituteSheet } from '../../components/sheets/SubstituteSheet';
import { findSubstitutes } from '../../domain/projects/substitutes';
import { listProjectNames, type Records } from '../../domain/records';
import {
  getShoppingList,
  groupRowsByBrand,
  listActiveNeeds,
  listUnreservedNeeds,
  type ShoppingList,
  type ShoppingRow,
} from '../../domain/shopping/shoppingList';
import { findThreadName } from '../../domain/stock/identity';
import { formatCount, formatNameList } from '../../domain/textFormat';
import { GroupSegment, type SegmentPosition } from './GroupSegment';
import { HeldSkeinsRow } from './HeldSkeinsRow';
import { PurchaseRow } from './PurchaseRow';
import { ShoppingSummary } from './ShoppingSummary';

type RowKind = 'purchase' | 'held';

type ListItem = { readonly key: string; readonly position: SegmentPosition } & (
  | { readonly kind: 'header'; readonly heading: SectionTitleProps }
  | { readonly kind: RowKind; readonly row: ShoppingRow }
);

function createGroupItems(kind: RowKind, title: string, rows: readonly ShoppingRow[]): ListItem[] {
  if (rows.length === 0) return [];
  const icon = kind === 'purchase' ? 'pricetag-outline' : 'bookmark-outline';
  const heading = { title, icon, detail: formatCount(rows.length, 'color') } as const;
  const rowItems = rows.map((row, index): ListItem => ({
    key: `${kind} ${row.requirement.key}`,
    position: index === rows.length - 1 ? 'last' : 'middle',
    kind,
    row,
  }));
  return [
    { key: `header ${kind} ${title}`, position: 'header', kind: 'header', heading },
    ...rowItems,
  ];
}

function createListItems({ rows, heldRows }: ShoppingList): ListItem[] {
  return groupRowsByBrand(rows)
    .flatMap((group) => createGroupItems('purchase', group.brand, group.rows))
    .concat(createGroupItems('held', 'Held by other projects', heldRows));
}

export function ShoppingRows({ records }: { readonly records: Records }): ReactNode {
  const [substituteKey, setSubstituteKey] = useState<string | null>(null);

  function renderContent(item: ListItem): ReactNode {
    if (item.kind === 'header') return <SectionTitle {...item.heading} />;
    if (item.kind === 'held') return <HeldSkeinsRow records={records} row={item.row} />;
    const { requirement, skeins } = item.row;
    const { key } = requirement;
    return (
      <PurchaseRow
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
        data={createListItems(getShoppingList(records))}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        ListHeaderComponent={
          <ListHeader>
            <ShoppingSummary records={records} />
          </ListHeader>
        }
        renderItem={({ item }) => (
          <GroupSegment position={item.position}>{renderContent(item)}</GroupSegment>
        )}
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
