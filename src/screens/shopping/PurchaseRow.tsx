import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CheckMark } from '../../components/CheckMark';
import { Bobbin } from '../../components/color/Bobbin';
import { Column, Row } from '../../components/layout/Flex';
import { ListRow, RowActions } from '../../components/ListRow';
import { formatSkeins } from '../../domain/quantity';
import type { Requirement } from '../../domain/records';
import { receiveThread, setShoppingCheck } from '../../domain/shopping/commands';
import { formatThreadLabel } from '../../domain/threadKey';
import { useDispatchCommand } from '../../hooks/useDispatchCommand';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { SPACING } from '../../theme/metrics';

interface PurchaseRowProps {
  readonly requirement: Requirement;
  readonly skeins: number;
  readonly name: string | null;
  readonly projectNames: string;
  readonly isChecked: boolean;
  readonly canSubstitute: boolean;
  readonly onSubstitute: (key: string) => void;
}

export const PurchaseRow = memo(function PurchaseRow({
  requirement,
  skeins,
  name,
  projectNames,
  isChecked,
  canSubstitute,
  onSubstitute,
}: PurchaseRowProps): ReactNode {
  const dispatchCommand = useDispatchCommand();
  const hasLargeText = useHasLargeText();
  const { key, hex } = requirement;
  const label = formatThreadLabel(requirement);
  const receiveRow = (): Promise<unknown> =>
    dispatchCommand(receiveThread(key), {
      describeChange: (receivedSkeins) => `Received ${formatSkeins(receivedSkeins)} of ${label}`,
    });

  return (
    <View role="group" aria-label={label}>
      <Row shouldWrap={hasLargeText}>
        <Column style={styles.checkbox}>
          <ListRow
            role="checkbox"
            aria-checked={isChecked}
            aria-label={[label, name, formatSkeins(skeins), `for ${projectNames}`]
              .filter(Boolean)
              .join(', ')}
            title={label}
            subtitle={name}
            minTextWidth={80}
            leading={
              <Row>
                <CheckMark isChecked={isChecked} />
                <Bobbin hex={hex} />
              </Row>
            }
            onPress={() => dispatchCommand(setShoppingCheck(key, !isChecked))}
          >
            <AppText variant="label" tone="muted">
              For {projectNames}
            </AppText>
          </ListRow>
        </Column>
        <View style={hasLargeText ? styles.quantityLine : styles.quantity}>
          <AppText variant="figure" tone="primary">
            {skeins}
          </AppText>
          {isChecked ? (
            <Button label="Receive" hint={label} isCompact onPress={receiveRow} />
          ) : (
            <AppText variant="label" tone="muted">
              to buy
            </AppText>
          )}
        </View>
      </Row>
      {canSubstitute && (
        <RowActions>
          <Button
            label="Substitute"
            hint={label}
            icon="swap-horizontal"
            variant="soft"
            isCompact
            onPress={() => onSubstitute(key)}
          />
        </RowActions>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  checkbox: { width: '100%', flexShrink: 1 },
  // Both are sized for the Receive button, so that checking a row does not move the rows below it.
  quantity: { minWidth: 76, minHeight: 68, alignItems: 'center', justifyContent: 'center' },
  quantityLine: {
    minHeight: 60,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
});
