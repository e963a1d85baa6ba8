import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';

import { assertFileSize } from '../domain/inputLimits';
import type { PickedFile } from './files';

type ReadableFile = Pick<Blob, 'size' | 'arrayBuffer'>;

/** Shows the system's file picker and reads the chosen file through `openAsset`. */
export async function pickDocument(
  openAsset: (asset: DocumentPickerAsset) => ReadableFile,
): Promise<PickedFile | null> {
  // Every type is allowed: .oxs has no registered MIME type, and providers disagree on the types
  // of .csv and .json. With `base64`, the picker may read the file before its size is checked.
  const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true, base64: false });
  const asset = result.assets?.[0];
  if (!asset) return null;
  const file = openAsset(asset);
  assertFileSize(file.size);
  return { name: asset.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}
