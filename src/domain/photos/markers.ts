import type { DefectLocation, Photo } from '@/domain/records/types';

import { findSheetPhoto, PHOTO_ROLE_LABELS, SHEET_SIDES, type SheetSide } from './photoRoles';

/** The width of the crop around a marker, as a fraction of the long edge of the sheet photo. */
const CROP_FRACTION = 0.25;
const CROP_ASPECT_RATIO = 4 / 3;

/** The centers of the cells of a 3 by 3 grid over the sheet photo. */
export const SHEET_REGIONS = [
  { name: 'upper left', x: 1 / 6, y: 1 / 6 },
  { name: 'top center', x: 3 / 6, y: 1 / 6 },
  { name: 'upper right', x: 5 / 6, y: 1 / 6 },
  { name: 'center left', x: 1 / 6, y: 3 / 6 },
  { name: 'center', x: 3 / 6, y: 3 / 6 },
  { name: 'center right', x: 5 / 6, y: 3 / 6 },
  { name: 'lower left', x: 1 / 6, y: 5 / 6 },
  { name: 'bottom center', x: 3 / 6, y: 5 / 6 },
  { name: 'lower right', x: 5 / 6, y: 5 / 6 },
];

interface Point {
  x: number;
  y: number;
}

interface Size {
  width: number;
  height: number;
}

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

/** Returns the sides that can hold a marker. */
export function getPhotographedSides(photos: Photo[]): SheetSide[] {
  return SHEET_SIDES.filter((side) => findSheetPhoto(photos, side));
}

/** Clamps the fractions `x` and `y` to the sheet photo. The default is its center. */
export function createLocation(side: SheetSide, x = 0.5, y = 0.5): DefectLocation {
  return { side, x: clampToRange(x, 0, 1), y: clampToRange(y, 0, 1) };
}

/** Returns the pixel rectangle around the fractions `x` and `y`, shifted to fit in `image`. */
export function getMarkerCrop(
  { x, y }: Point,
  image: Size,
): Size & { originX: number; originY: number } {
  const preferredWidth = Math.max(image.width, image.height) * CROP_FRACTION;
  const width = Math.min(Math.ceil(preferredWidth), image.width);
  const height = Math.min(Math.ceil(preferredWidth / CROP_ASPECT_RATIO), image.height);
  return {
    originX: clampToRange(Math.round(x * image.width - width / 2), 0, image.width - width),
    originY: clampToRange(Math.round(y * image.height - height / 2), 0, image.height - height),
    width,
    height,
  };
}

/** Returns the side and the nearest region: "Front, lower right". */
export function describeLocation({ side, x, y }: DefectLocation): string {
  const getDistance = (point: Point): number => Math.hypot(point.x - x, point.y - y);
  const { name } = SHEET_REGIONS.reduce((nearest, region) =>
    getDistance(region) < getDistance(nearest) ? region : nearest,
  );
  return `${PHOTO_ROLE_LABELS[side]}, ${name}`;
}

/** Returns "93% across, 89% down". */
export function formatCoordinates({ x, y }: Point): string {
  return `${Math.round(x * 100)}% across, ${Math.round(y * 100)}% down`;
}

function clampToRange(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}
