import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Thread } from '../../domain/records';
import { getAvailableSkeins } from '../../domain/stock/counts';
import { filterThreads, NO_FILTERS } from '../../domain/stock/filters';
import { listThreadsByCode } from '../../domain/stock/order';
import { searchThreads } from '../../domain/stock/search';
import { formatThreadLabel } from '../../domain/threadKey';
import { useDebouncedText } from '../../hooks/useDebouncedText';
import { useRecords } from '../../hooks/useStoreState';
import { BrandChips } from '../BrandChips';
import { Bobbin } from '../color/Bobbin';
import { EmptyState } from '../EmptyState';
import { TrailingFigure } from '../Figures';
import { SearchField } from '../form/SearchField';
import { Toolbar } from '../layout/Toolbar';
import { VirtualList } from '../layout/VirtualList';
import { ListRow } from '../ListRow';
import { Sheet } from './Sheet';

interface ThreadPickerSheetProps {
  readonly onPick: (thread: Thread) => void;
  readonly onClose: () => void;
}

export function ThreadPickerSheet({ onPick, onClose }: ThreadPickerSheetProps): ReactNode {
  const records = useRecords();
  const [query, setQuery] = useState('');
  const [brandKeys, setBrandKeys] = useState<readonly string[]>([]);
  const debouncedQuery = useDebouncedText(query);
  const candidates = filterThreads(records, listThreadsByCode(records.threads), {
    ...NO_FILTERS,
    brandKeys,
  });
  const { threads } = searchThreads(records, candidates, debouncedQuery);

  return (
    <Sheet title="Choose a thread" onClose={onClose} isFullHeight>
      <Toolbar>
        <SearchField value={query} placeholder="Code, name or #hex" onChangeText={setQuery} />
        <BrandChips threads={records.threads} selectedKeys={brandKeys} onChange={setBrandKeys} />
      </Toolbar>
      <VirtualList
        data={threads}
        keyExtractor={(thread) => thread.id}
        scrollResetKey={JSON.stringify([debouncedQuery, brandKeys])}
        ListEmptyComponent={
          <EmptyState icon="search-outline" title="Not in stock" hint="Try another code or name." />
        }
        renderItem={({ item: thread }) => (
          <ListRow
            title={formatThreadLabel(thread)}
            subtitle={thread.name}
            leading={<Bobbin hex={thread.hex} />}
            trailing={
              <TrailingFigure
                text={String(getAvailableSkeins(records, thread.key))}
                label="available"
              />
            }
            style={styles.row}
            onPress={() => {
              onPick(thread);
              onClose();
            }}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 6 } });
