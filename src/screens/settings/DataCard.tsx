import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { usePrompt } from '../../context/PromptContext';
import { useStores } from '../../context/StoresContext';
import { deleteAllRecords } from '../../domain/backup/commands';
import { describeRemoval } from '../../domain/backup/descriptions';
import { formatCalendarDay } from '../../formats/dates';
import { useBackupImport } from '../../hooks/useBackupImport';
import { useDispatchCommand } from '../../hooks/useDispatchCommand';
import { useProGate, type GatedFeature } from '../../hooks/useProGate';
import {
  EXPORT_FAILURE_MESSAGE,
  useStatusMessages,
  WRITE_FAILURE_MESSAGE,
} from '../../hooks/useStatusMessages';
import { usePreference, useTierStatus } from '../../hooks/useStoreState';
import { exportBackupJson, exportReportPdf, exportStockCsv } from '../../store/exports';
import type { Stores } from '../../store/openStores';
import { SettingsRow } from './SettingsRow';

export function DataCard(): ReactNode {
  const stores = useStores();
  const isPro = useTierStatus() === 'pro';
  const lastBackupAt = usePreference('lastBackupAt');
  const checkAccess = useProGate();
  const dispatchCommand = useDispatchCommand();
  const importBackup = useBackupImport();
  const showPrompt = usePrompt();
  const { runTask } = useStatusMessages();

  async function runExport(
    exportFile: (stores: Stores) => Promise<void>,
    feature?: GatedFeature,
  ): Promise<void> {
    if (feature && !checkAccess(feature)) return;
    await runTask(
      { progressText: 'Preparing the file…', failureText: EXPORT_FAILURE_MESSAGE },
      () => exportFile(stores),
    );
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await showPrompt({
      title: 'Delete all data?',
      message: `${describeRemoval(stores.recordsStore.getState().records, isPro)} A Pro purchase is not affected.`,
      options: [{ label: 'Delete everything', value: true, variant: 'danger' }],
    });
    if (!isConfirmed) return;
    await runTask({ progressText: 'Deleting…', failureText: WRITE_FAILURE_MESSAGE }, () =>
      dispatchCommand(deleteAllRecords(), { describeChange: () => 'Deleted all data' }),
    );
  }

  return (
    <Card title="Your data" icon="folder-open-outline">
      <SettingsRow
        label="Export JSON"
        icon="share-outline"
        hint={
          lastBackupAt
            ? `Last exported ${formatCalendarDay(lastBackupAt)}`
            : 'A full backup. None made yet.'
        }
        onPress={() => runExport(exportBackupJson)}
      />
      <SettingsRow
        label="Import JSON"
        icon="download-outline"
        hint="Merge or restore a backup"
        onPress={importBackup}
      />
      <SettingsRow
        label="Export CSV"
        icon="grid-outline"
        hint="Stock as a spreadsheet"
        isLocked={!isPro}
        onPress={() => runExport(exportStockCsv, 'csv')}
      />
      <SettingsRow
        label="Export PDF"
        icon="print-outline"
        hint="Stock and active projects"
        isLocked={!isPro}
        onPress={() => runExport(exportReportPdf, 'pdf')}
      />
      <SettingsRow
        label="Delete all data"
        icon="trash-outline"
        isDestructive
        onPress={confirmDeletion}
      />
    </Card>
  );
}
