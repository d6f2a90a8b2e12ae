export type PhotoSource = 'camera' | 'library';

/** The picker's own temporary copy of an image. The original is never opened for writing. */
export interface PickedImage {
  uri: string;
  name: string | null;
}

export interface PhotoPicker {
  /** Returns no image when the user cancels. Rejects with PermissionDeniedError. */
  pickImages(source: PhotoSource, selectionLimit: number): Promise<PickedImage[]>;
  /** Returns the images of a pick that ended after Android killed the process. */
  getPendingImages(): Promise<PickedImage[]>;
  deleteTemporaryCopy(image: PickedImage): void;
}
