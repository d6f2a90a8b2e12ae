import {
  createFileNames,
  MAX_PHOTO_EDGE_PX,
  MAX_THUMBNAIL_EDGE_PX,
} from '@/domain/photos/photoFiles';
import type { PhotoFile } from '@/domain/records/types';
import type { ImageEdits } from '@/platform/photos/imageEncoder';
import type { ServiceContext } from '@/services/serviceContext';

/** Stores a compressed copy of `sourceUri` and its thumbnail under new names, or neither. */
export async function createPhotoFile(
  context: ServiceContext,
  sourceUri: string,
  edits?: ImageEdits,
): Promise<PhotoFile> {
  const { imageEncoder, photoStorage } = context;
  const { fileName, thumbnailName } = createFileNames(context.generateId());

  const image = await imageEncoder.encodeJpeg(sourceUri, MAX_PHOTO_EDGE_PX, edits);
  await photoStorage.storeTemporaryJpeg(image.temporaryUri, fileName);
  try {
    const thumbnail = await imageEncoder.encodeJpeg(
      photoStorage.getUri(fileName),
      MAX_THUMBNAIL_EDGE_PX,
    );
    await photoStorage.storeTemporaryJpeg(thumbnail.temporaryUri, thumbnailName);
  } catch (error) {
    await photoStorage.deleteFile(fileName);
    throw error;
  }
  return { fileName, thumbnailName, width: image.width, height: image.height };
}
