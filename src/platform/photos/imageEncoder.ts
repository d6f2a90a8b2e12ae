export interface CropRectangle {
  originX: number;
  originY: number;
  width: number;
  height: number;
}

export interface ImageEdits {
  /** In pixels of the source image. */
  crop?: CropRectangle;
  /** Clockwise. */
  rotationDegrees?: number;
}

export interface EncodedImage {
  temporaryUri: string;
  width: number;
  height: number;
}

export interface ImageEncoder {
  /**
   * Writes a JPEG copy of `sourceUri` whose long edge is at most `maxEdgePx`.
   * Rejects with UnreadableImageError or StorageFullError.
   */
  encodeJpeg(sourceUri: string, maxEdgePx: number, edits?: ImageEdits): Promise<EncodedImage>;
}
