import type { Photo } from '@/domain/records/types';

export const SHEET_SIDES = ['front', 'back'] as const;
export type SheetSide = (typeof SHEET_SIDES)[number];

const SHEET_PHOTO_ROLES = [...SHEET_SIDES, 'detail'] as const;

export const PHOTO_ROLES = [...SHEET_PHOTO_ROLES, 'defect', 'comparison', 'reference'] as const;
export type PhotoRole = (typeof PHOTO_ROLES)[number];

export const PHOTO_ROLE_LABELS: Record<PhotoRole, string> = {
  front: 'Front',
  back: 'Back',
  detail: 'Detail',
  defect: 'Defect',
  comparison: 'This sheet',
  reference: 'Reference',
};

export function isSheetSide(role: PhotoRole): role is SheetSide {
  return role === 'front' || role === 'back';
}

export function findSheetPhoto(photos: Photo[], side: SheetSide): Photo | undefined {
  return photos.find((photo) => photo.role === side);
}

/** Returns the front, the back and the details, in that order. The first is the cover photo. */
export function getSheetPhotos(photos: Photo[]): Photo[] {
  return SHEET_PHOTO_ROLES.flatMap((role) => photos.filter((photo) => photo.role === role));
}

export function getDefectPhotos(photos: Photo[]): Photo[] {
  return photos.filter((photo) => photo.role === 'defect');
}
