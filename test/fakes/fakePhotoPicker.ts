import { PermissionDeniedError } from '@/domain/errors';
import type { PhotoPicker, PhotoSource, PickedImage } from '@/platform/photos/photoPicker';

export function createPickedImage(name: string): PickedImage {
  return { uri: `file:///cache/${name}`, name };
}

export class FakePhotoPicker implements PhotoPicker {
  /** What the user picks. Empty means that they cancel. */
  images = [createPickedImage('sheet.jpg')];
  pendingImages: PickedImage[] = [];
  deniedSources: PhotoSource[] = [];
  readonly deletedCopies: PickedImage[] = [];

  async pickImages(source: PhotoSource, selectionLimit: number) {
    if (this.deniedSources.includes(source)) throw new PermissionDeniedError(source);
    return this.images.slice(0, source === 'camera' ? 1 : selectionLimit);
  }

  async getPendingImages() {
    return this.pendingImages.splice(0);
  }

  deleteTemporaryCopy(image: PickedImage) {
    this.deletedCopies.push(image);
  }
}
