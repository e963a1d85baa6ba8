import type { PixelImage } from '../domain/photo/pixelImage';

/** A downscaled photo. It exists only in memory. */
export interface Photo {
  readonly dataUri: string;
  readonly pixels: PixelImage;
}

export type PhotoPickResult =
  | { readonly status: 'picked'; readonly photo: Photo }
  | { readonly status: 'canceled' | 'denied' | 'unreadable' };

export interface PhotoService {
  pickPhoto(): Promise<PhotoPickResult>;
  /** Deletes the copies that an interrupted pick left in the cache directory. */
  deleteTemporaryFiles(): Promise<void>;
}
