import { recordGradeChange } from '@/domain/condition/gradeHistory';
import { PhotoLimitError } from '@/domain/errors';
import { findSheetPhoto, isSheetSide } from '@/domain/photos/photoRoles';
import { trimToNull } from '@/domain/text/wording';

import { MAX_PHOTOS_PER_ITEM } from './limits';
import type { Comparison, ItemRecord, Photo, ProvenanceEntry } from './types';

/**
 * Establishes the invariants of a stored record. Every create, edit and import passes through
 * here. `previous` is the stored version of `next`, or null for a new item.
 */
export function prepareRecordForSave(
  previous: ItemRecord | null,
  next: ItemRecord,
  timestamp: string,
): ItemRecord {
  assertPhotoLimit(next);
  return {
    item: {
      ...trimTextFields(next.item),
      createdAt: previous?.item.createdAt ?? timestamp,
      updatedAt: timestamp,
    },
    condition: recordGradeChange(
      previous?.condition ?? null,
      trimTextFields(next.condition),
      timestamp,
    ),
    notes: trimTextFields(next.notes),
    photos: next.photos.map((photo) => trimTextFields(reconcilePhoto(photo, next.photos))),
    conservationEntries: next.conservationEntries.map(trimTextFields),
    comparisons: next.comparisons.map((comparison) =>
      trimTextFields(unlinkDeletedPhotos(comparison, next.photos)),
    ),
    provenanceEntries: keepOneAcquisition(next.provenanceEntries).map(trimTextFields),
    citationLinks: next.citationLinks.map(trimTextFields),
  };
}

export function assertPhotoLimit(record: ItemRecord): void {
  if (record.photos.length > MAX_PHOTOS_PER_ITEM) throw new PhotoLimitError(record.photos.length);
}

/** Trims each string field. A blank one becomes null, which a NOT NULL column then rejects. */
export function trimTextFields<Fields extends object>(fields: Fields): Fields {
  const trimmedFields = { ...fields } as Record<string, unknown>;
  for (const name in trimmedFields) {
    const value = trimmedFields[name];
    if (typeof value === 'string') trimmedFields[name] = trimToNull(value);
  }
  return trimmedFields as Fields;
}

/** A merged draft can hold a second front or back, or a marker on a side that has no photo. */
function reconcilePhoto(photo: Photo, photos: Photo[]): Photo {
  if (isSheetSide(photo.role) && findSheetPhoto(photos, photo.role) !== photo) {
    return { ...photo, role: 'detail' };
  }
  if (photo.location && !findSheetPhoto(photos, photo.location.side)) {
    return { ...photo, location: null };
  }
  return photo;
}

function unlinkDeletedPhotos(comparison: Comparison, photos: Photo[]): Comparison {
  return {
    ...comparison,
    photoId: photos.find(({ id }) => id === comparison.photoId)?.id ?? null,
    referencePhotoId: photos.find(({ id }) => id === comparison.referencePhotoId)?.id ?? null,
  };
}

function keepOneAcquisition(entries: ProvenanceEntry[]): ProvenanceEntry[] {
  const acquisition = entries.find((entry) => entry.isAcquisition);
  return entries.map((entry) => ({ ...entry, isAcquisition: entry === acquisition }));
}
