import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  PermissionStatus,
} from 'expo-image-picker';

import { loadDownscaledPhoto } from './photoDownscaling';
import type { PhotoPickResult } from './photos';

/** Shows the system's photo picker and loads the chosen photo. The caller deletes its copies. */
export async function pickLibraryPhoto(): Promise<PhotoPickResult> {
  // The system picker needs no permission, so the status is read but never requested.
  const permission = await getMediaLibraryPermissionsAsync();
  if (permission.status === PermissionStatus.DENIED) return { status: 'denied' };

  try {
    const result = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 });
    const asset = result.assets?.[0];
    if (!asset) return { status: 'canceled' };
    return { status: 'picked', photo: await loadDownscaledPhoto(asset.uri) };
  } catch {
    return { status: 'unreadable' };
  }
}
