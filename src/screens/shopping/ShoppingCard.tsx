import { memo, type ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CheckMark } from '../../components/CheckMark';
import { Bobbin } from '../../components/color/Bobbin';
import { TrailingFigure } from '../../components/Figures';
import { Row } from '../../components/layout/Flex';
import { ListRow, RowCard } from '../../components/ListRow';
import { formatSkeins } from '../../domain/quantity';
import type { Requirement } from '../../domain/records';
import { receiveThread, setShoppingCheck } from '../../domain/shopping/commands';
import { formatThreadLabel } from '../../domain/threadKey';
import { useDispatchCommand } from '../../hooks/useDispatchCommand';

interface ShoppingCardProps {
  readonly requirement: Requirement;
  readonly skeins: number;
  readonly name: string | null;
  readonly projectNames: string;
  readonly isChecked: boolean;
  readonly canSubstitute: boolean;
  readonly onSubstitute: (key: string) => void;
}

export const ShoppingCard = memo(function ShoppingCard({
  requirement,
  skeins,
  name,
  projectNames,
  isChecked,
  canSubstitute,
  onSubstitute,
}: ShoppingCardProps): ReactNode {
  const dispatchCommand = useDispatchCommand();
  const { key, hex } = requirement;
  const label = formatThreadLabel(requirement);
  const receiveRow = (): Promise<unknown> =>
    dispatchCommand(receiveThread(key), {
      describeChange: (receivedSkeins) => `Received ${formatSkeins(receivedSkeins)} of ${label}`,
    });

  return (
    <RowCard label={label}>
      <ListRow
        role="checkbox"
        aria-checked={isChecked}
        aria-label={[label, name, formatSkeins(skeins), `for ${projectNames}`]
          .filter(Boolean)
          .join(', ')}
        title={label}
        subtitle={name}
        leading={
          <Row>
            <CheckMark isChecked={isChecked} />
            <Bobbin hex={hex} />
          </Row>
        }
        trailing={<TrailingFigure text={String(skeins)} label="to buy" />}
        onPress={() => dispatchCommand(setShoppingCheck(key, !isChecked))}
      >
        <AppText variant="label" tone="muted">
          For {projectNames}
        </AppText>
      </ListRow>
      <Row shouldWrap>
        {isChecked && (
          <Button
            label="Receive"
            hint={label}
            icon="bag-check-outline"
            isCompact
            onPress={receiveRow}
          />
        )}
        {!isChecked && canSubstitute && (
          <Button
            label="Substitute"
            hint={label}
            icon="swap-horizontal"
            variant="soft"
            isCompact
            onPress={() => onSubstitute(key)}
          />
        )}
      </Row>
    </RowCard>
  );
});
