import type { Collection } from '@/domain/records/types';

import type { BackupManifest } from './backupFormat';
import { hasMissingFile, resolveMissingFiles } from './missingPhotoFiles';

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
  const restorableRecords = collection.records.map((record) =>
    resolveMissingFiles(record, missingNames),
  );
  return {
    ...countCollection({ ...collection, records: restorableRecords }),
    createdAt: manifest.createdAt,
    titlesWithMissingPhotos: collection.records
      .filter((record) => hasMissingFile(record, missingNames))
      .map(({ item }) => item.title),
  };
}
