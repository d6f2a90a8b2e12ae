import { createFileNames } from '@/domain/photos/photoFiles';
import type { ItemRecord, Photo } from '@/domain/records/types';
import { deleteUnreferencedFiles } from '@/services/photos/photoCleanup';
import type { ServiceContext } from '@/services/serviceContext';
import type { TaskOptions } from '@/services/timeSlicing';

import type { BackupArchive } from './backupArchive';
import { createProgressTracker, type ProgressTracker } from './progressTracker';
import type { VerifiedBackup } from './verifyBackup';

/** For the progress only: inserting this many records counts as much as copying one file. */
const RECORDS_PER_STEP = 20;

/** Exists in the photo directory while a restore runs. No row references it. */
const MARKER_FILE_NAME = 'restore-in-progress';

interface FileCopy {
  sourceName: string;
  targetName: string;
}

/**
 * Replaces the collection with `backup`, all or nothing. The photos are copied under new names
 * beside the current ones, one transaction replaces the rows, and only then are the old files
 * deleted. A killed process leaves only unreferenced files, which the next launch deletes.
 */
export async function restoreBackup(
  context: ServiceContext,
  { archive, collection }: VerifiedBackup,
  onProgress?: TaskOptions['onProgress'],
): Promise<void> {
  const { records, fileCopies } = assignNewFileNames(context, collection.records);
  const settings = { ...collection.settings, lastBackupAt: archive.manifest.createdAt };
  const stepCount = Math.max(1, fileCopies.length + records.length / RECORDS_PER_STEP);

  let replacedNames: string[];
  try {
    await context.photoStorage.writeFile(MARKER_FILE_NAME, new Uint8Array(1));
    await copyFiles(context, archive, fileCopies, createProgressTracker(stepCount, { onProgress }));
    replacedNames = await context.repositories.collection.replaceCollection(
      { ...collection, records, settings },
      (recordCount) =>
        onProgress?.((fileCopies.length + recordCount / RECORDS_PER_STEP) / stepCount),
    );
  } catch (error) {
    const copiedNames = fileCopies.map((fileCopy) => fileCopy.targetName);
    await deleteUnreferencedFiles(context, [...copiedNames, MARKER_FILE_NAME]);
    throw error;
  }
  await deleteUnreferencedFiles(context, [MARKER_FILE_NAME, ...replacedNames]);
}

/** True after a process was killed during a restore, until launch recovery deletes the marker. */
export function wasRestoreInterrupted(context: ServiceContext): Promise<boolean> {
  return context.photoStorage.readFile(MARKER_FILE_NAME).then(
    () => true,
    () => false,
  );
}

/** The names are generated, so that no text of the archive decides where a file is written. */
function assignNewFileNames(
  context: ServiceContext,
  sourceRecords: ItemRecord[],
): { records: ItemRecord[]; fileCopies: FileCopy[] } {
  const fileCopies: FileCopy[] = [];

  function renamePhoto(photo: Photo): Photo {
    const { fileName, thumbnailName } = createFileNames(context.generateId());
    fileCopies.push(
      { sourceName: photo.fileName, targetName: fileName },
      { sourceName: photo.thumbnailName, targetName: thumbnailName },
    );
    return { ...photo, fileName, thumbnailName };
  }

  const records = sourceRecords.map((record) => ({
    ...record,
    photos: record.photos.map(renamePhoto),
  }));
  return { records, fileCopies };
}

async function copyFiles(
  context: ServiceContext,
  archive: BackupArchive,
  fileCopies: FileCopy[],
  tracker: ProgressTracker,
): Promise<void> {
  for (const { sourceName, targetName } of fileCopies) {
    await context.photoStorage.writeFile(targetName, await archive.readPhotoFile(sourceName));
    await tracker.completeStep();
  }
}
