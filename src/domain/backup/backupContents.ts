import { getFileNames } from '@/domain/photos/photoFiles';
import type { Collection, ItemRecord } from '@/domain/records/types';

import type { BackupManifest } from './backupFormat';

export interface CollectionCounts {
  itemCount: number;
  photoCount: number;
  citationCount: number;
}

export interface BackupContents extends CollectionCounts {
  createdAt: string;
  /** The titles of the sheets that have a photo whose file is not in the backup. */
  titlesWithMissingPhotos: string[];
}

export function countCollection({ records, citations }: Collection): CollectionCounts {
  return {
    itemCount: records.length,
    photoCount: records.reduce((count, record) => count + record.photos.length, 0),
    citationCount: citations.length,
  };
}

export function summarizeBackup(collection: Collection, manifest: BackupManifest): BackupContents {
  const missingNames = new Set(manifest.missingPhotoFiles);
  const hasMissingPhoto = (record: ItemRecord): boolean =>
    getFileNames(record.photos).some((fileName) => missingNames.has(fileName));
  return {
    ...countCollection(collection),
    createdAt: manifest.createdAt,
    titlesWithMissingPhotos: collection.records
      .filter(hasMissingPhoto)
      .map(({ item }) => item.title),
  };
}
