import { useState, type ReactNode } from 'react';

import { sumBy } from '../../domain/collections';
import { findSubstitutes, substituteThread } from '../../domain/projects/substitutes';
import { formatSkeins } from '../../domain/quantity';
import { listProjectNames, type Requirement, type Thread } from '../../domain/records';
import { getRemainingSkeins } from '../../domain/stock/counts';
import { formatNameList } from '../../domain/textFormat';
import { formatThreadLabel } from '../../domain/threadKey';
import { useDispatchCommand } from '../../hooks/useDispatchCommand';
import { useRecords } from '../../hooks/useStoreState';
import { AppText } from '../AppText';
import { MatchRow } from '../color/MatchRow';
import { ScrollBody } from '../layout/ScrollBody';
import { ApproximationNote, Notice } from '../Notice';
import { Sheet } from './Sheet';

const MAX_SUBSTITUTES = 5;

interface SubstituteSheetProps {
  /** The requirements to move. They share one thread key. */
  readonly requirements: readonly Requirement[];
  readonly onClose: () => void;
}

export function SubstituteSheet({ requirements, onClose }: SubstituteSheetProps): ReactNode {
  const records = useRecords();
  const dispatchCommand = useDispatchCommand();
  const [error, setError] = useState<string>();
  const original = requirements[0];
  if (!original) return null;
  const originalLabel = formatThreadLabel(original);

  const chooseSubstitute = async (thread: Thread): Promise<void> => {
    const requirementIds = requirements.map((requirement) => requirement.id);
    const result = await dispatchCommand(substituteThread(requirementIds, thread.id), {
      describeChange: () => `Using ${formatThreadLabel(thread)} instead of ${originalLabel}`,
      onError: setError,
    });
    if (result.ok) onClose();
  };

  return (
    <Sheet title={`Instead of ${originalLabel}`} onClose={onClose}>
      <ScrollBody>
        <AppText variant="caption" tone="muted">
          Choose a close color that you can spare. Skeinery reserves{' '}
          {formatSkeins(sumBy(requirements, getRemainingSkeins))} of it for{' '}
          {formatNameList(listProjectNames(records, requirements))}.
        </AppText>
        {error && <Notice text={error} isError />}
        {findSubstitutes(records, requirements, { limit: MAX_SUBSTITUTES }).map(
          (substitute, index) => (
            <MatchRow
              key={substitute.item.id}
              rank={index + 1}
              targetHex={original.hex}
              match={substitute}
              detail={`${substitute.spareSkeins} spare`}
              warning={
                substitute.isAlreadyInProject
                  ? 'Already in the project: two symbols would be one color'
                  : undefined
              }
              onPress={() => chooseSubstitute(substitute.item)}
            />
          ),
        )}
        <ApproximationNote />
      </ScrollBody>
    </Sheet>
  );
}
