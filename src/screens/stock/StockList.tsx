import type { ReactNode } from 'react';

import { COLOR_TILE_MARGIN, COLOR_TILE_MIN_WIDTH } from '../../components/color/ColorTile';
import { VirtualList } from '../../components/layout/VirtualList';
import type { Records } from '../../domain/records';
import { getReservedSkeins } from '../../domain/stock/counts';
import type { SearchResult } from '../../domain/stock/search';
import { useColumnCount } from '../../hooks/useColumnCount';
import { usePreference } from '../../hooks/useStoreState';
import { StockItem } from './StockItem';
import { StockListHeader } from './StockListHeader';
import type { ThreadSelection } from './useThreadSelection';

interface StockListProps {
  readonly records: Records;
  readonly result: SearchResult;
  readonly selection: ThreadSelection;
  readonly scrollResetKey: string;
}

export function StockList({
  records,
  result,
  selection,
  scrollResetKey,
}: StockListProps): ReactNode {
  const isGrid = usePreference('stockLayout') === 'grid';
  const gridColumnCount = useColumnCount(COLOR_TILE_MIN_WIDTH);
  const columnCount = isGrid ? gridColumnCount : 1;

  return (
    <VirtualList
      key={columnCount}
      data={result.threads}
      numColumns={columnCount}
      cellMargin={isGrid ? COLOR_TILE_MARGIN : 0}
      scrollResetKey={scrollResetKey}
      keyboardDismissMode="on-drag"
      hasFloatingButton
      keyExtractor={(thread) => thread.id}
      ListHeaderComponent={
        <StockListHeader
          records={records}
          result={result}
          onStartSelecting={selection.selectedIds ? undefined : () => selection.selectThreads([])}
        />
      }
      renderItem={({ item: thread }) => (
        <StockItem
          thread={thread}
          reservedSkeins={getReservedSkeins(records, thread.key)}
          targetHex={result.targetHex}
          isTile={isGrid}
          isSelected={selection.selectedIds?.has(thread.id)}
          onToggle={selection.toggleThread}
        />
      )}
    />
  );
}
