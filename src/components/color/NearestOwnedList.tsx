import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { getAvailableSkeins } from '../../domain/stock/counts';
import { findNearestOwned } from '../../domain/stock/matching';
import { useRecords } from '../../hooks/useStoreState';
import { AppText } from '../AppText';
import { Column } from '../layout/Flex';
import { MatchRow } from './MatchRow';

interface NearestOwnedListProps {
  readonly targetHex: string;
  readonly limit: number;
  readonly excludedThreadId?: string;
}

export function NearestOwnedList({
  targetHex,
  limit,
  excludedThreadId,
}: NearestOwnedListProps): ReactNode {
  const navigation = useNavigation();
  const records = useRecords();
  const matches = findNearestOwned(records.threads, targetHex, {
    limit,
    isEligible: (thread) => thread.id !== excludedThreadId,
  });
  if (matches.length === 0)
    return <AppText tone="muted">You have no other thread in stock to compare yet.</AppText>;

  return (
    <Column role="group" aria-label="Nearest owned threads">
      {matches.map((match, index) => (
        <MatchRow
          // Keyed by rank, so that rows update in place while the target changes during a drag.
          key={index}
          rank={index + 1}
          targetHex={targetHex}
          match={match}
          detail={`${getAvailableSkeins(records, match.item.key)} available`}
          onPress={() =>
            navigation.dispatch(StackActions.push('ThreadDetail', { threadId: match.item.id }))
          }
        />
      ))}
    </Column>
  );
}
