import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { FloatingButton } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { filterThreads } from '../../domain/stock/filters';
import { listThreads } from '../../domain/stock/order';
import { searchThreads } from '../../domain/stock/search';
import { formatNumber } from '../../domain/textFormat';
import { useAddThread } from '../../hooks/useAddThread';
import { useDebouncedText } from '../../hooks/useDebouncedText';
import { usePreference, useRecords, useViewState } from '../../hooks/useStoreState';
import { useUpdatePreferences } from '../../hooks/useUpdatePreferences';
import { EmptyStock } from './EmptyStock';
import { SelectionActions } from './SelectionActions';
import { StockList } from './StockList';
import { StockToolbar } from './StockToolbar';
import { useThreadSelection } from './useThreadSelection';

function StockActions(): ReactNode {
  const navigation = useNavigation();
  const isGrid = usePreference('stockLayout') === 'grid';
  const updatePreferences = useUpdatePreferences();
  return (
    <>
      <Button
        label="Add many"
        icon="duplicate-outline"
        variant="soft"
        isCompact
        onPress={() => navigation.navigate('AddMany')}
      />
      <IconButton
        label={isGrid ? 'Show as list' : 'Show as color wall'}
        icon={isGrid ? 'list-outline' : 'grid-outline'}
        onPress={() => updatePreferences({ stockLayout: isGrid ? 'list' : 'grid' })}
      />
      <IconButton
        label="Stash overview"
        icon="stats-chart-outline"
        onPress={() => navigation.navigate('StashOverview')}
      />
    </>
  );
}

export function StockScreen(): ReactNode {
  const records = useRecords();
  const order = usePreference('stockOrder');
  const [query] = useViewState('stockQuery');
  const [filters] = useViewState('stockFilters');
  const debouncedQuery = useDebouncedText(query);
  const selection = useThreadSelection(records.threads);
  const addThread = useAddThread();

  const filteredThreads = filterThreads(records, listThreads(records.threads, order), filters);
  const result = searchThreads(records, filteredThreads, debouncedQuery);
  const { selectedIds } = selection;
  const addButton = <FloatingButton label="Add thread" onPress={() => addThread()} />;

  if (records.threads.size === 0) {
    return (
      <Screen title="Stock">
        <EmptyStock />
        {addButton}
      </Screen>
    );
  }

  return (
    <Screen
      title={selectedIds ? `${formatNumber(selectedIds.size)} selected` : 'Stock'}
      leading={
        selectedIds && (
          <IconButton label="Stop selecting" icon="close" onPress={selection.stopSelecting} />
        )
      }
      actions={
        selectedIds ? (
          <Button
            label="Select all"
            variant="plain"
            isCompact
            onPress={() => selection.selectThreads(result.threads)}
          />
        ) : (
          <StockActions />
        )
      }
      footer={
        selectedIds && (
          <SelectionActions threadIds={[...selectedIds]} onDone={selection.stopSelecting} />
        )
      }
    >
      <StockToolbar threads={records.threads} />
      <StockList
        records={records}
        result={result}
        selection={selection}
        scrollResetKey={JSON.stringify([debouncedQuery, filters, order])}
      />
      {!selectedIds && addButton}
    </Screen>
  );
}
