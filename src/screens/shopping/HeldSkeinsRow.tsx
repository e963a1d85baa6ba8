import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Bobbin } from '../../components/color/Bobbin';
import { ListRow } from '../../components/ListRow';
import { listReservations } from '../../domain/projects/reservations';
import { formatSkeins } from '../../domain/quantity';
import { listProjectNames, type Records, type Requirement } from '../../domain/records';
import { releaseHeldSkeins } from '../../domain/shopping/commands';
import { listUnreservedNeeds, type ShoppingRow } from '../../domain/shopping/shoppingList';
import { isActiveRequirement } from '../../domain/stock/counts';
import { formatNameList } from '../../domain/textFormat';
import { formatThreadLabel } from '../../domain/threadKey';
import { useDispatchCommand } from '../../hooks/useDispatchCommand';

export function HeldSkeinsRow({
  records,
  row,
}: {
  readonly records: Records;
  readonly row: ShoppingRow;
}): ReactNode {
  const dispatchCommand = useDispatchCommand();
  const { key, hex } = row.requirement;
  const label = formatThreadLabel(row.requirement);
  const skeinsText = formatSkeins(row.skeins);
  const formatProjects = (requirements: Requirement[]): string =>
    formatNameList(listProjectNames(records, requirements));
  const inactiveReservations = listReservations(records, key).filter(
    (requirement) => !isActiveRequirement(records, requirement),
  );

  return (
    <ListRow
      title={label}
      subtitle={`${skeinsText} needed for ${formatProjects(listUnreservedNeeds(records, key))}, but reserved for ${formatProjects(inactiveReservations)}.`}
      leading={<Bobbin hex={hex} />}
      trailing={
        <Button
          label="Release"
          hint={label}
          variant="soft"
          isCompact
          onPress={() =>
            dispatchCommand(releaseHeldSkeins(key), {
              describeChange: () => `Released ${skeinsText} of ${label}`,
            })
          }
        />
      }
    />
  );
}
