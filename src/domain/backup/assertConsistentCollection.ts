import { getCitationIds } from '@/domain/citations/citationReferences';
import type { CalendarDate } from '@/domain/dates/calendar';
import { validateItemDate } from '@/domain/dates/itemDate';
import type { Collection, ItemRecord } from '@/domain/records/types';

import { createInconsistencyError } from './backupErrors';

/** Checks the database constraints that the schemas cannot express. Throws FileRejectedError. */
export function assertConsistentCollection(
  { records, citations }: Collection,
  latestDate: CalendarDate,
): void {
  const photos = records.flatMap((record) => record.photos);
  const items = records.map((record) => record.item);
  if (hasDuplicates(items, 'id')) throw createInconsistencyError('a sheet appears twice');
  if (hasDuplicates(citations, 'id')) throw createInconsistencyError('a citation appears twice');
  if (hasDuplicates(photos, 'fileName') || hasDuplicates(photos, 'thumbnailName')) {
    throw createInconsistencyError('two photos share one file');
  }

  const citationIds = new Set(citations.map((citation) => citation.id));
  for (const record of records) {
    const problem = findRecordProblem(record, citationIds, latestDate);
    if (problem) throw createInconsistencyError(`“${record.item.title}” ${problem}`);
  }
}

function findRecordProblem(
  record: ItemRecord,
  citationIds: Set<string>,
  latestDate: CalendarDate,
): string | null {
  if (!validateItemDate(record.item, latestDate).ok) return 'has an impossible date';
  if (hasDuplicateEntries(record)) return 'has the same entry twice';
  if (!getCitationIds(record).every((citationId) => citationIds.has(citationId))) {
    return 'cites a work that is missing';
  }
  if (hasDanglingPhotoReference(record)) return 'compares a photo that is missing';
  return null;
}

function hasDuplicateEntries(record: ItemRecord): boolean {
  return (
    hasDuplicates(record.photos, 'id') ||
    hasDuplicates(record.conservationEntries, 'id') ||
    hasDuplicates(record.comparisons, 'id') ||
    hasDuplicates(record.provenanceEntries, 'id') ||
    hasDuplicates(record.citationLinks, 'citationId')
  );
}

function hasDanglingPhotoReference({ comparisons, photos }: ItemRecord): boolean {
  return comparisons
    .flatMap((comparison) => [comparison.photoId, comparison.referencePhotoId])
    .some((photoId) => photoId !== null && !photos.some((photo) => photo.id === photoId));
}

function hasDuplicates<Row>(rows: Row[], key: keyof Row): boolean {
  return new Set(rows.map((row) => row[key])).size < rows.length;
}
