import type { PhotoFile, PhotoMetadata } from '@/domain/records/types';

export const MAX_PHOTO_EDGE_PX = 2048;
export const MAX_THUMBNAIL_EDGE_PX = 480;

/** The destination of a photo that is being taken, stored in case the process is killed. */
export interface PendingPhotoTarget {
  itemId: string;
  isDraft: boolean;
  metadata: PhotoMetadata;
}

export function getFileNames(photoFiles: PhotoFile[]): string[] {
  return [...new Set(photoFiles.flatMap((file) => [file.fileName, file.thumbnailName]))];
}

/** Returns the file names of `previous` that `next` does not have. */
export function getRemovedFileNames(previous: PhotoFile[], next: PhotoFile[]): string[] {
  const remainingNames = new Set(getFileNames(next));
  return getFileNames(previous).filter((fileName) => !remainingNames.has(fileName));
}

/** Returns the file names for a new image. `fileId` is a generated ID, never the user's text. */
export function createFileNames(fileId: string): Pick<PhotoFile, 'fileName' | 'thumbnailName'> {
  return { fileName: `${fileId}.jpg`, thumbnailName: `${fileId}.thumb.jpg` };
}
