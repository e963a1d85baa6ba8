import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import { toggleMembership } from '../../domain/collections';
import type { Records, Thread } from '../../domain/records';

export interface ThreadSelection {
  /** Null outside selection mode. */
  readonly selectedIds: ReadonlySet<string> | null;
  readonly toggleThread: (threadId: string) => void;
  /** Enters selection mode, and adds `threads` to the selection. */
  readonly selectThreads: (threads: readonly Thread[]) => void;
  readonly stopSelecting: () => void;
}

export function useThreadSelection(threads: Records['threads']): ThreadSelection {
  const [ids, setIds] = useState<readonly string[] | null>(null);
  if (ids !== null && threads.size === 0) setIds(null);
  const shouldHandleBack = useIsFocused() && ids !== null;

  useEffect(() => {
    if (!shouldHandleBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIds(null);
      return true;
    });
    return () => subscription.remove();
  }, [shouldHandleBack]);

  return {
    selectedIds: ids && new Set(ids.filter((id) => threads.has(id))),
    toggleThread: (threadId) => setIds((current) => toggleMembership(current ?? [], threadId)),
    selectThreads: (selectedThreads) =>
      setIds((current) => [
        ...new Set([...(current ?? []), ...selectedThreads.map((thread) => thread.id)]),
      ]),
    stopSelecting: () => setIds(null),
  };
}
