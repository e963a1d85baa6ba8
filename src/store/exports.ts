import dayjs from 'dayjs';

import { writeBackup } from '../formats/backup/writeBackup';
import { writeReportHtml } from '../formats/reportHtml';
import { writeStockCsv } from '../formats/stockCsv';
import type { Stores } from './openStores';

function createFileName(subject: string, extension: string): string {
  return `skeinery-${subject}-${dayjs().format('YYYY-MM-DD')}.${extension}`;
}

export async function exportBackupJson({
  services,
  recordsStore,
  preferencesStore,
}: Stores): Promise<void> {
  const exportedAt = dayjs().toISOString();
  await services.files.exportTextFile({
    name: createFileName('backup', 'json'),
    mimeType: 'application/json',
    text: writeBackup(recordsStore.getState().records, exportedAt),
  });
  // The backup has succeeded even if its date cannot be stored.
  await preferencesStore
    .getState()
    .updatePreferences({ lastBackupAt: exportedAt })
    .catch(() => undefined);
}

export function exportStockCsv({ services, recordsStore }: Stores): Promise<void> {
  return services.files.exportTextFile({
    name: createFileName('stock', 'csv'),
    mimeType: 'text/csv',
    text: writeStockCsv(recordsStore.getState().records),
  });
}

export function exportReportPdf({ services, recordsStore }: Stores): Promise<void> {
  return services.files.exportPdf({
    name: createFileName('report', 'pdf'),
    html: writeReportHtml(recordsStore.getState().records, dayjs().toISOString()),
  });
}
