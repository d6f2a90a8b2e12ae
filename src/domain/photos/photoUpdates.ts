import { removeById, upsertById } from '@/domain/arrays';
import type { Photo, PhotoFile, RecordUpdate } from '@/domain/records/types';

import { rotateLocation } from './markers';

/** Adds `photo`, or replaces the photo that has its ID. Markers keep their relative positions. */
export function putPhoto(photo: Photo): RecordUpdate {
  return (record) => ({ ...record, photos: upsertById(record.photos, photo) });
}

/** Removes `removedPhoto` and the markers on it. The defect photos of those markers stay. */
export function removePhoto(removedPhoto: Photo): RecordUpdate {
  return (record) => ({
    ...record,
    photos: removeById(record.photos, removedPhoto.id).map((photo) =>
      photo.location?.side === removedPhoto.role ? { ...photo, location: null } : photo,
    ),
  });
}

/** Gives `rotatedPhoto` its image rotated 90 degrees clockwise, and moves its markers with it. */
export function applyPhotoRotation(rotatedPhoto: Photo, rotatedFile: PhotoFile): RecordUpdate {
  return (record) => ({
    ...record,
    photos: record.photos.map((photo) => {
      if (photo.id === rotatedPhoto.id) return { ...photo, ...rotatedFile };
      if (photo.location?.side !== rotatedPhoto.role) return photo;
      return { ...photo, location: rotateLocation(photo.location) };
    }),
  });
}
