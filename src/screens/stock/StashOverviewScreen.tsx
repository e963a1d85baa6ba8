import type { ReactNode } from 'react';

import { MAX_LISTED_BRANDS } from '../../components/BrandChips';
import { Card } from '../../components/Card';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useStores } from '../../context/StoresContext';
import { sumBy } from '../../domain/collections';
import { filterThreads, NO_FILTERS, type StockFilters } from '../../domain/stock/filters';
import { listBrandGroups, listFamilyGroups } from '../../domain/stock/groups';
import { listThreads } from '../../domain/stock/order';
import { capitalizeText } from '../../domain/textFormat';
import { useRecords } from '../../hooks/useStoreState';
import type { ScreenProps } from '../../navigation/routes';
import { StashBar } from './StashBar';
import { TotalTile, TotalTileGrid } from './TotalTile';

export function StashOverviewScreen({ navigation }: ScreenProps<'StashOverview'>): ReactNode {
  const records = useRecords();
  const { viewStore } = useStores();
  const threads = listThreads(records.threads, 'color');
  const familyGroups = listFamilyGroups(records.threads);
  const brandGroups = listBrandGroups(records.threads);
  const largestFamilySize = Math.max(...familyGroups.map((group) => group.threads.length));
  const lowThreads = filterThreads(records, threads, { ...NO_FILTERS, isLowOnly: true });

  function showInStock(filters: Partial<StockFilters>): void {
    viewStore.setState({ stockQuery: '', stockFilters: { ...NO_FILTERS, ...filters } });
    navigation.goBack();
  }

  return (
    <Screen title="Stash overview">
      <ScrollBody>
        <Card>
          <TotalTileGrid>
            <TotalTile
              label="Colors"
              icon="color-palette-outline"
              tone="primary"
              value={threads.length}
              onPress={() => showInStock({})}
            />
            <TotalTile
              label="Skeins"
              icon="layers-outline"
              tone="success"
              value={sumBy(threads, (thread) => thread.ownedSkeins)}
              onPress={() => showInStock({})}
            />
            <TotalTile
              label="Skeins reserved"
              icon="bookmark-outline"
              tone="accent"
              value={sumBy(
                records.requirements.values(),
                (requirement) => requirement.reservedSkeins,
              )}
              onPress={() => showInStock({ isReservedOnly: true })}
            />
            <TotalTile
              label="Running low"
              icon="hourglass-outline"
              tone="warning"
              value={lowThreads.length}
              onPress={() => showInStock({ isLowOnly: true })}
            />
          </TotalTileGrid>
        </Card>
        <Card title="By color family" icon="color-filter-outline">
          {familyGroups.map(({ family, threads: members }) => (
            <StashBar
              key={family}
              label={capitalizeText(family)}
              threads={members}
              fullWidthCount={largestFamilySize}
              onPress={() => showInStock({ families: [family] })}
            />
          ))}
        </Card>
        <Card
          title="By brand"
          icon="pricetag-outline"
          detail={
            brandGroups.length > MAX_LISTED_BRANDS ? `the ${MAX_LISTED_BRANDS} largest` : undefined
          }
        >
          {brandGroups.slice(0, MAX_LISTED_BRANDS).map(({ brandKey, brand }) => (
            <StashBar
              key={brandKey}
              label={brand}
              threads={filterThreads(records, threads, { ...NO_FILTERS, brandKeys: [brandKey] })}
              fullWidthCount={brandGroups[0]?.threads.length ?? 1}
              onPress={() => showInStock({ brandKeys: [brandKey] })}
            />
          ))}
        </Card>
      </ScrollBody>
    </Screen>
  );
}
