import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  PermissionStatus,
} from 'expo-image-picker';

import { loadDownscaledPhoto } from './photoDownscaling';
import type { PhotoPickResult } from './photos';

/** Shows the system's photo picker, loads the chosen photo and passes its URI to `releaseUri`. */
export async function pickLibraryPhoto(
  releaseUri: (uri: string) => void,
): Promise<PhotoPickResult> {
  // The system picker needs no permission, so the status is read but never requested.
  const permission = await getMediaLibraryPermissionsAsync();
  if (permission.status === PermissionStatus.DENIED) return { status: 'denied' };

  try {
    const result = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 });
    const asset = result.assets?.[0];
    if (!asset) return { status: 'canceled' };
    const photo = await loadDownscaledPhoto(asset.uri).finally(() => releaseUri(asset.uri));
    return { status: 'picked', photo };
  } catch {
    return { status: 'unreadable' };
  }
}
