import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useStores } from '../../context/StoresContext';
import { formatSkeins } from '../../domain/quantity';
import { receiveAllChecked } from '../../domain/shopping/commands';
import { getShoppingList, listCheckedKeys } from '../../domain/shopping/shoppingList';
import { writeShoppingText } from '../../formats/shoppingText';
import { useDispatchCommand } from '../../hooks/useDispatchCommand';
import { useStatusMessages } from '../../hooks/useStatusMessages';
import { useRecords } from '../../hooks/useStoreState';
import { ShoppingRows } from './ShoppingRows';
import { NothingToBuy } from './ShoppingSummary';

export function ShoppingScreen(): ReactNode {
  const records = useRecords();
  const { services } = useStores();
  const dispatchCommand = useDispatchCommand();
  const { runTask } = useStatusMessages();
  const { rows, heldRows } = getShoppingList(records);

  const shareList = (): Promise<unknown> =>
    runTask({ failureText: 'The list couldn’t be shared. Try again.' }, () =>
      services.system.shareText(writeShoppingText(records)),
    );
  const receiveChecked = (): Promise<unknown> =>
    dispatchCommand(receiveAllChecked(), {
      describeChange: (skeins) => `Received ${formatSkeins(skeins)}`,
    });

  return (
    <Screen
      title="Shopping"
      actions={
        rows.length > 0 && (
          <Button label="Share" icon="share-outline" variant="soft" isCompact onPress={shareList} />
        )
      }
      footer={
        listCheckedKeys(records).length > 0 && (
          <Button
            label="Receive all checked"
            icon="bag-check-outline"
            shouldGrow
            onPress={receiveChecked}
          />
        )
      }
    >
      {rows.length + heldRows.length > 0 ? (
        <ShoppingRows records={records} />
      ) : (
        <ScrollBody>
          <NothingToBuy />
        </ScrollBody>
      )}
    </Screen>
  );
}
