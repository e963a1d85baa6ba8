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

/** Shares the file that `writeFile` creates. If either step fails, the file is deleted at once. */
async function shareExport(
  name: string,
  mimeType: string,
  writeFile: (file: File) => Promise<void> | void,
): Promise<void> {
  deleteExpiredExports();
  const directory = new Directory(Paths.cache, EXPORTS_DIRECTORY, String(Date.now()));
  directory.create({ intermediates: true });
  try {
    const file = new File(directory, name);
    await writeFile(file);
    await shareAsync(file.uri, { mimeType });
  } catch (error) {
    directory.delete();
    throw error;
  }
}

function writeText(file: File, text: string): void {
  file.create();
  file.write(text);
}

async function writePdf(file: File, html: string): Promise<void> {
  try {
    // The report sets its own margins and page breaks. `textZoom` keeps Android's font size
    // setting from changing its layout.
    const { uri } = await printToFileAsync({ html, textZoom: 100 });
    await new File(uri).move(file);
  } finally {
    deleteCacheSubdirectory(PRINT_DIRECTORY);
  }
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

    exportTextFile: ({ name, mimeType, text }) =>
      shareExport(name, mimeType, (file) => writeText(file, text)),

    exportPdf: ({ name, html }) =>
      shareExport(name, 'application/pdf', (file) => writePdf(file, html)),

    async deleteTemporaryFiles() {
      deleteCacheSubdirectory(PICKER_DIRECTORY);
      deleteCacheSubdirectory(PRINT_DIRECTORY);
      deleteExpiredExports();
    },
  };
}
