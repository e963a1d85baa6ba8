export interface PixelImage {
  readonly width: number;
  readonly height: number;
  /** Four 8-bit channels per pixel in row-major order, with straight alpha. */
  readonly rgba: Uint8Array;
  readonly colorSpace: 'srgb' | 'display-p3';
}
