import { assertConsistentCollection } from '@/domain/backup/assertConsistentCollection';
import { summarizeBackup, type BackupContents } from '@/domain/backup/backupContents';
import {
  CITATIONS_ENTRY_NAME,
  citationsEntrySchema,
  getRecordsEntryName,
  recordsEntrySchema,
  SETTINGS_ENTRY_NAME,
} from '@/domain/backup/backupFormat';
import { resolveMissingFiles } from '@/domain/backup/missingPhotoFiles';
import { toCalendarDate, type CalendarDate } from '@/domain/dates/calendar';
import { getFileNames } from '@/domain/photos/photoFiles';
import { settingsSchema } from '@/domain/records/schemas';
import type { Collection, ItemRecord } from '@/domain/records/types';
import type { PickedFile } from '@/platform/files/fileExchange';
import type { TaskOptions } from '@/services/timeSlicing';

import { openBackupArchive, type BackupArchive } from './backupArchive';
import { createProgressTracker, type ProgressTracker } from './progressTracker';

export interface VerifiedBackup {
  archive: BackupArchive;
  /** References only the photo files that `archive` has. */
  collection: Collection;
  contents: BackupContents;
}

/** Checks every record and photo of `file` and writes nothing. Rejects with FileRejectedError. */
export async function verifyBackup(
  file: PickedFile,
  currentTime: Date,
  options: TaskOptions = {},
): Promise<VerifiedBackup> {
  const archive = await openBackupArchive(file);
  const { manifest } = archive;
  const stepCount = manifest.recordsEntryCount + manifest.photoFiles.length;
  const tracker = createProgressTracker(stepCount, options);

  const collection = await readCollection(archive, tracker);
  assertConsistentCollection(collection, getLatestValidDate(manifest.createdAt, currentTime));

  const missingNames = new Set(manifest.missingPhotoFiles);
  const records = collection.records.map((record) => resolveMissingFiles(record, missingNames));
  for (const fileName of getFileNames(records.flatMap((record) => record.photos))) {
    await archive.readPhotoFile(fileName);
    await tracker.completeStep();
  }
  return {
    archive,
    collection: { ...collection, records },
    contents: summarizeBackup(collection, manifest),
  };
}

/** The phone that accepted a date can have had a later clock, and a time zone up to a day ahead. */
function getLatestValidDate(createdAt: string, currentTime: Date): CalendarDate {
  const latestTime = new Date(Math.max(Date.parse(createdAt), currentTime.getTime()));
  latestTime.setDate(latestTime.getDate() + 1);
  return toCalendarDate(latestTime);
}

async function readCollection(
  archive: BackupArchive,
  tracker: ProgressTracker,
): Promise<Collection> {
  const settings = await archive.readJsonEntry(SETTINGS_ENTRY_NAME, settingsSchema);
  const citations = await archive.readJsonEntry(CITATIONS_ENTRY_NAME, citationsEntrySchema);
  const records: ItemRecord[] = [];
  for (let entryIndex = 0; entryIndex < archive.manifest.recordsEntryCount; entryIndex++) {
    const batch = await archive.readJsonEntry(getRecordsEntryName(entryIndex), recordsEntrySchema);
    for (const record of batch) records.push(record);
    await tracker.completeStep();
  }
  return { records, citations, settings };
}
