import { deleteCacheSubdirectory } from './cacheDirectory';
import { pickLibraryPhoto } from './photoPicking';
import type { PhotoService } from './photos';

/** Deletes the cache subdirectories that expo-image-picker and expo-image-manipulator write to. */
async function deletePhotoCopies(): Promise<void> {
  deleteCacheSubdirectory('ImagePicker');
  deleteCacheSubdirectory('ImageManipulator');
}

export function createDevicePhotos(): PhotoService {
  return {
    pickPhoto: () => pickLibraryPhoto().finally(deletePhotoCopies),
    deleteTemporaryFiles: deletePhotoCopies,
  };
}
