import type { DocumentPickerAsset } from 'expo-document-picker';

import { pickDocument } from '../src/services/documentPicking';
import type { FileService, TextFile } from '../src/services/files';

/** No event reports that a download has started, so its URL is revoked after a delay. */
const DOWNLOAD_URL_LIFETIME_MS = 60_000;
const PRINT_FRAME_ID = 'print-frame';

function getAssetFile(asset: DocumentPickerAsset): File {
  if (!asset.file) throw new Error(`The document picker returned no File for "${asset.name}".`);
  return asset.file;
}

function downloadTextFile({ name, mimeType, text }: TextFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: `${mimeType};charset=utf-8` }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
}

/** Opens the print dialog for `html`. The frame outlives the call, as the dialog may still use it. */
async function printHtml(name: string, html: string): Promise<void> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.title = name;
  frame.srcdoc = html;
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

export function createBrowserFiles(): FileService {
  return {
    pickFile: () => pickDocument(getAssetFile),
    exportTextFile: async (file) => downloadTextFile(file),
    exportPdf: ({ name, html }) => printHtml(name, html),
    // In a browser, imports and exports write no temporary files.
    deleteTemporaryFiles: () => Promise.resolve(),
  };
}
