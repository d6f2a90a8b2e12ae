import type { DefectLocation, Photo } from '@/domain/records/types';

export interface DefectMarker extends DefectLocation {
  /** Starts at 1 and runs across both sides. */
  number: number;
  photo: Photo;
}

export function getDefectMarkers(photos: Photo[]): DefectMarker[] {
  return photos
    .flatMap((photo) => (photo.location ? [{ ...photo.location, photo }] : []))
    .map((marker, index) => ({ ...marker, number: index + 1 }));
}

/** Returns the position of `location` after its sheet photo is rotated 90 degrees clockwise. */
export function rotateLocation({ side, x, y }: DefectLocation): DefectLocation {
  return { side, x: 1 - y, y: x };
}

export function countMarkersOn(sheetPhoto: Photo, photos: Photo[]): number {
  return photos.filter((photo) => photo.location?.side === sheetPhoto.role).length;
}
