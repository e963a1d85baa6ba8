import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { MatchRow } from '../../components/color/MatchRow';
import { NearestOwnedList } from '../../components/color/NearestOwnedList';
import { Column } from '../../components/layout/Flex';
import { ApproximationNote } from '../../components/Notice';
import type { ReferenceColor } from '../../domain/reference/referenceColors';
import { resolveThread } from '../../domain/stock/identity';
import { findNearestToBuy } from '../../domain/stock/matching';
import { useAddThread } from '../../hooks/useAddThread';
import { useRecords } from '../../hooks/useStoreState';

const OWNED_MATCH_COUNT = 10;
const REFERENCE_MATCH_COUNT = 5;

interface MatchResultsProps {
  readonly targetHex: string;
  readonly excludedThreadId?: string;
}

export function MatchResults({ targetHex, excludedThreadId }: MatchResultsProps): ReactNode {
  const navigation = useNavigation();
  const records = useRecords();
  const addThread = useAddThread();

  function openReferenceColor({ brand, code }: ReferenceColor): void {
    const { thread } = resolveThread(records, brand, code);
    if (thread) navigation.navigate('ThreadDetail', { threadId: thread.id });
    else addThread({ brand, code });
  }

  return (
    <>
      <Card title="Nearest in your stock" icon="file-tray-stacked-outline">
        <NearestOwnedList
          targetHex={targetHex}
          limit={OWNED_MATCH_COUNT}
          excludedThreadId={excludedThreadId}
        />
      </Card>
      <Card title="Nearest to buy" icon="basket-outline" detail="approximate colors">
        <Column role="group" aria-label="Nearest threads to buy">
          {findNearestToBuy(records, targetHex, REFERENCE_MATCH_COUNT).map((match, index) => (
            <MatchRow
              key={index}
              rank={index + 1}
              targetHex={targetHex}
              match={match}
              onPress={() => openReferenceColor(match.item)}
            />
          ))}
        </Column>
      </Card>
      <ApproximationNote />
    </>
  );
}
