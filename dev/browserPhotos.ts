import { pickLibraryPhoto } from '../src/services/photoPicking';
import type { PhotoService } from '../src/services/photos';

/**
 * Requests animation frames until `promise` settles. Chromium runs `canvas.toBlob` in the idle time
 * between frames, and without frames each of the manipulator's three calls can wait a second.
 */
function requestFramesUntilSettled<Result>(promise: Promise<Result>): Promise<Result> {
  let requestId = requestAnimationFrame(function requestNextFrame() {
    requestId = requestAnimationFrame(requestNextFrame);
  });
  return promise.finally(() => cancelAnimationFrame(requestId));
}

export function createBrowserPhotos(): PhotoService {
  return {
    pickPhoto: () => requestFramesUntilSettled(pickLibraryPhoto((uri) => URL.revokeObjectURL(uri))),
    // In a browser, the picker and the manipulator write no files.
    deleteTemporaryFiles: () => Promise.resolve(),
  };
}
