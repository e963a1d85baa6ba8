import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { formatCount } from '../../domain/textFormat';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AddToProjectSheet } from './AddToProjectSheet';
import { useThreadDeletion } from './useThreadDeletion';

interface SelectionActionsProps {
  readonly threadIds: readonly string[];
  readonly onDone: () => void;
}

export function SelectionActions({ threadIds, onDone }: SelectionActionsProps): ReactNode {
  const confirmDeletion = useThreadDeletion();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasLargeText = useHasLargeText();
  const isEmpty = threadIds.length === 0;

  async function deleteSelection(): Promise<void> {
    if (await confirmDeletion(threadIds, formatCount(threadIds.length, 'thread'))) onDone();
  }

  return (
    <>
      <Button
        label="Add to project"
        icon="albums-outline"
        shouldGrow
        isDisabled={isEmpty}
        onPress={() => setIsSheetOpen(true)}
      />
      <Button
        label="Delete"
        icon="trash-outline"
        variant="danger"
        shouldGrow={hasLargeText}
        isDisabled={isEmpty}
        onPress={deleteSelection}
      />
      {isSheetOpen && (
        <AddToProjectSheet
          threadIds={threadIds}
          onDone={onDone}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
