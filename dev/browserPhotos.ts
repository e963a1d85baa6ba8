import { pickLibraryPhoto } from '../src/services/photoPicking';
import type { PhotoService } from '../src/services/photos';

export function createBrowserPhotos(): PhotoService {
  return {
    pickPhoto: () => pickLibraryPhoto((uri) => URL.revokeObjectURL(uri)),
    // In a browser, the picker and the manipulator write no files.
    deleteTemporaryFiles: () => Promise.resolve(),
  };
}
