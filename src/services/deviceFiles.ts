import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { deleteCacheSubdirectory } from './cacheDirectory';
import { pickDocument } from './documentPicking';
import type { FileService } from './files';

// The cache subdirectories that expo-document-picker and expo-print write to.
const PICKER_DIRECTORY = 'DocumentPicker';
const PRINT_DIRECTORY = 'Print';
/** Holds one subdirectory per export, named after its creation time in milliseconds. */
const EXPORTS_DIRECTORY = 'Exports';
/** On Android, `shareAsync` can resolve before the receiving app has read the file. */
const EXPORT_RETENTION_MS = 60 * 60 * 1000;

function deleteExpiredExports(): void {
  const exportsDirectory = new Directory(Paths.cache, EXPORTS_DIRECTORY);
  if (!exportsDirectory.exists) return;
  for (const entry of exportsDirectory.list()) {
    // The absolute value also expires an export from before the clock was set back.
    const isRecent = Math.abs(Date.now() - Number(entry.name)) < EXPORT_RETENTION_MS;
    if (!isRecent) entry.delete();
  }
}

/** Returns a location for an export called `name`, apart from earlier exports of that name. */
function prepareExportFile(name: string): File {
  deleteExpiredExports();
  const directory = new Directory(Paths.cache, EXPORTS_DIRECTORY, String(Date.now()));
  directory.create({ intermediates: true, idempotent: true });
  return new File(directory, name);
}

export function createDeviceFiles(): FileService {
  return {
    async pickFile() {
      try {
        return await pickDocument((asset) => new File(asset.uri));
      } finally {
        deleteCacheSubdirectory(PICKER_DIRECTORY);
      }
    },

    async exportTextFile({ name, mimeType, text }) {
      const file = prepareExportFile(name);
      file.create();
      file.write(text);
      await shareAsync(file.uri, { mimeType });
    },

    async exportPdf({ name, html }) {
      const file = prepareExportFile(name);
      try {
        // The report sets its own margins and page breaks. `textZoom` keeps Android's font size
        // setting from changing its layout.
        const { uri } = await printToFileAsync({ html, textZoom: 100 });
        await new File(uri).move(file);
      } finally {
        deleteCacheSubdirectory(PRINT_DIRECTORY);
      }
      await shareAsync(file.uri, { mimeType: 'application/pdf' });
    },

    async deleteTemporaryFiles() {
      deleteCacheSubdirectory(PICKER_DIRECTORY);
      deleteCacheSubdirectory(PRINT_DIRECTORY);
      deleteExpiredExports();
    },
  };
}
