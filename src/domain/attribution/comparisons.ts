import { removeById, upsertById } from '@/domain/arrays';
import type { Comparison, ItemRecord, Photo, RecordUpdate } from '@/domain/records/types';

import type { ComparisonResult } from './attributionTerms';

/** A comparison that holds its photos instead of their IDs, so that a form can stage them. */
export interface ComparisonWithPhotos extends Omit<Comparison, 'photoId' | 'referencePhotoId'> {
  photo: Photo | null;
  referencePhoto: Photo | null;
}

export function getComparisonsWithPhotos(record: ItemRecord): ComparisonWithPhotos[] {
  return record.comparisons.map(({ photoId, referencePhotoId, ...fields }) => ({
    ...fields,
    photo: record.photos.find(({ id }) => id === photoId) ?? null,
    referencePhoto: record.photos.find(({ id }) => id === referencePhotoId) ?? null,
  }));
}

export function getOwnPhotos(comparison: ComparisonWithPhotos): Photo[] {
  return [comparison.photo, comparison.referencePhoto].filter((photo) => photo !== null);
}

/** Replaces `comparison` and its photos, or adds it first: comparisons are stored newest first. */
export function putComparison(comparison: ComparisonWithPhotos): RecordUpdate {
  const { photo, referencePhoto, ...fields } = comparison;
  const entry = {
    ...fields,
    photoId: photo?.id ?? null,
    referencePhotoId: referencePhoto?.id ?? null,
  };
  return (record) => ({
    ...record,
    photos: [...omitComparisonPhotos(record, comparison.id), ...getOwnPhotos(comparison)],
    comparisons: record.comparisons.some(({ id }) => id === entry.id)
      ? upsertById(record.comparisons, entry)
      : [entry, ...record.comparisons],
  });
}

/** Removes a comparison and its photos. */
export function removeComparison(comparisonId: string): RecordUpdate {
  return (record) => ({
    ...record,
    photos: omitComparisonPhotos(record, comparisonId),
    comparisons: removeById(record.comparisons, comparisonId),
  });
}

export function setComparisonResult(comparisonId: string, result: ComparisonResult): RecordUpdate {
  return (record) => ({
    ...record,
    comparisons: record.comparisons.map((comparison) =>
      comparison.id === comparisonId ? { ...comparison, result } : comparison,
    ),
  });
}

function omitComparisonPhotos({ comparisons, photos }: ItemRecord, comparisonId: string): Photo[] {
  const comparison = comparisons.find(({ id }) => id === comparisonId);
  return photos.filter(
    ({ id }) => id !== comparison?.photoId && id !== comparison?.referencePhotoId,
  );
}
