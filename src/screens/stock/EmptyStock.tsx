import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useAddThread } from '../../hooks/useAddThread';
import { useBackupImport } from '../../hooks/useBackupImport';

export function EmptyStock(): ReactNode {
  const navigation = useNavigation();
  const addThread = useAddThread();
  const importBackup = useBackupImport();
  return (
    <ScrollBody hasFloatingButton>
      <EmptyState
        icon="file-tray-stacked-outline"
        title="No threads yet"
        hint="Type a DMC code and its name and color fill in. Or bring in your whole stash at once."
      >
        <Button label="Add a thread" icon="add" onPress={() => addThread()} />
        <Button
          label="Add many"
          icon="duplicate-outline"
          variant="soft"
          onPress={() => navigation.navigate('AddMany')}
        />
        <Button
          label="Import JSON"
          icon="download-outline"
          variant="plain"
          onPress={importBackup}
        />
      </EmptyState>
    </ScrollBody>
  );
}
