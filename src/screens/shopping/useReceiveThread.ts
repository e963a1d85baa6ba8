import { useRef } from 'react';

import { useStores } from '../../context/StoresContext';
import { formatSkeins } from '../../domain/quantity';
import type { Records, Requirement } from '../../domain/records';
import { receiveThread } from '../../domain/shopping/commands';
import { formatThreadLabel } from '../../domain/threadKey';
import { useDispatchCommand } from '../../hooks/useDispatchCommand';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Returns the Receive handler that all rows share. Receiving a row moves the next one under the
 * finger, so a press that directly follows a Receive is ignored as half of a double tap.
 */
export function useReceiveThread(): (requirement: Requirement) => Promise<void> {
  const { recordsStore } = useStores();
  const dispatchCommand = useDispatchCommand();
  const lastReceiveRef = useRef<{ records: Records; completedAt: number } | null>(null);

  return async (requirement) => {
    const lastReceive = lastReceiveRef.current;
    const isDoubleTap =
      lastReceive?.records === recordsStore.getState().records &&
      performance.now() - lastReceive.completedAt < DOUBLE_TAP_INTERVAL_MS;
    if (isDoubleTap) return;

    const result = await dispatchCommand(receiveThread(requirement.key), {
      describeChange: (skeins) =>
        `Received ${formatSkeins(skeins)} of ${formatThreadLabel(requirement)}`,
    });
    if (!result.ok) return;
    lastReceiveRef.current = {
      records: recordsStore.getState().records,
      completedAt: performance.now(),
    };
  };
}
