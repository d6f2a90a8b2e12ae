import { getFileNames } from '@/domain/photos/photoFiles';
import { prepareRecordForSave } from '@/domain/records/prepareRecordForSave';
import type { ItemRecord } from '@/domain/records/types';

export function hasMissingFile(record: ItemRecord, missingNames: ReadonlySet<string>): boolean {
  return getFileNames(record.photos).some((fileName) => missingNames.has(fileName));
}

/**
 * Returns `record` with no reference to `missingNames`. The image and the thumbnail of a photo
 * substitute for each other, and a photo that has neither is removed.
 */
export function resolveMissingFiles(
  record: ItemRecord,
  missingNames: ReadonlySet<string>,
): ItemRecord {
  if (!hasMissingFile(record, missingNames)) return record;
  const photos = record.photos.flatMap((photo) => {
    const [fileName, thumbnailName] = getFileNames([photo]).filter(
      (name) => !missingNames.has(name),
    );
    return fileName ? { ...photo, fileName, thumbnailName: thumbnailName ?? fileName } : [];
  });
  return prepareRecordForSave(record, { ...record, photos }, record.item.updatedAt);
}
