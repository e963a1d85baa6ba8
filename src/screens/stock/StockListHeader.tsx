import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/layout/Flex';
import { RecordCount } from '../../components/RecordCount';
import type { Records } from '../../domain/records';
import { countActiveFilters, NO_FILTERS } from '../../domain/stock/filters';
import type { SearchResult } from '../../domain/stock/search';
import { formatCount, formatNumber } from '../../domain/textFormat';
import { useViewState } from '../../hooks/useStoreState';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { MissingThreadCard, NoSearchResults } from './MissingThread';

interface StockListHeaderProps {
  readonly records: Records;
  readonly result: SearchResult;
  readonly onStartSelecting: (() => void) | undefined;
}

/** The result count, and what to do about a search or filter that finds nothing. */
export function StockListHeader({
  records,
  result,
  onStartSelecting,
}: StockListHeaderProps): ReactNode {
  const [filters, setFilters] = useViewState('stockFilters');
  const { threads, missingThread } = result;
  const isFiltered = countActiveFilters(filters) > 0;
  const clearFilters = (): void => setFilters(NO_FILTERS);
  const missingCard = missingThread?.reference && (
    <MissingThreadCard reference={missingThread.reference} />
  );

  if (threads.length === 0) {
    if (isFiltered) {
      return (
        <>
          {missingCard}
          <EmptyState
            icon="funnel-outline"
            title="Nothing matches"
            hint="Your filters may be hiding it."
          >
            <Button label="Clear filters" variant="soft" onPress={clearFilters} />
          </EmptyState>
        </>
      );
    }
    return missingCard ?? (missingThread && <NoSearchResults identity={missingThread.identity} />);
  }

  return (
    <>
      {missingCard}
      <Row shouldWrap gap="xs" style={styles.summary}>
        <Column style={styles.count}>
          {threads.length === records.threads.size ? (
            <RecordCount kind="threads" count={threads.length} />
          ) : (
            <AppText variant="caption" tone="muted">
              {formatNumber(threads.length)} of {formatCount(records.threads.size, 'thread')}
            </AppText>
          )}
        </Column>
        {isFiltered && (
          <Button label="Clear filters" variant="plain" isCompact onPress={clearFilters} />
        )}
        {onStartSelecting && (
          <Button label="Select" variant="plain" isCompact onPress={onStartSelecting} />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: MIN_TOUCH_SIZE, alignContent: 'center' },
  // With `flexShrink` too, Yoga would give this only flexible child a basis of 0, and never wrap.
  count: { flexGrow: 1, maxWidth: '100%' },
});
