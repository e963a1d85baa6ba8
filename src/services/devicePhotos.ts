import { File, Paths } from 'expo-file-system';

import { deleteCacheSubdirectory } from './cacheDirectory';
import { pickLibraryPhoto } from './photoPicking';
import type { PhotoService } from './photos';

/** On iOS, the picker can write its copy to the cache directory itself, not to a subdirectory. */
function deleteCachedFile(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Deletes the cache subdirectories that expo-image-picker and expo-image-manipulator write to. */
async function deletePhotoCopies(): Promise<void> {
  deleteCacheSubdirectory('ImagePicker');
  deleteCacheSubdirectory('ImageManipulator');
}

export function createDevicePhotos(): PhotoService {
  return {
    pickPhoto: () => pickLibraryPhoto(deleteCachedFile).finally(deletePhotoCopies),
    deleteTemporaryFiles: deletePhotoCopies,
  };
}
