import { strToU8 } from 'fflate';

import { splitIntoBatches } from '@/domain/arrays';
import { summarizeBackup, type BackupContents } from '@/domain/backup/backupContents';
import {
  CITATIONS_ENTRY_NAME,
  FORMAT_NAME,
  FORMAT_VERSION,
  getPhotoEntryName,
  getRecordsEntryName,
  MANIFEST_ENTRY_NAME,
  SETTINGS_ENTRY_NAME,
  type BackupManifest,
} from '@/domain/backup/backupFormat';
import { formatIsoDate } from '@/domain/dates/calendar';
import { getFileNames } from '@/domain/photos/photoFiles';
import type { Collection } from '@/domain/records/types';
import type { ExportFile } from '@/platform/files/fileExchange';
import { getToday, type ServiceContext } from '@/services/serviceContext';
import type { TaskOptions } from '@/services/timeSlicing';

import { createProgressTracker, type ProgressTracker } from './progressTracker';
import { createZipWriter, type ZipWriter } from './zipWriter';

/** Small enough to serialize or validate one entry without stalling the UI. */
const RECORDS_PER_ENTRY = 200;

export interface CreatedBackup {
  file: ExportFile;
  contents: BackupContents;
}

/** Writes the whole collection to a zip file. A failure or a cancellation leaves no file. */
export async function createBackup(
  context: ServiceContext,
  options: TaskOptions = {},
): Promise<CreatedBackup> {
  const collection = await context.repositories.collection.readCollection();
  const output = await context.fileExchange.createExportFile(
    `Platemark-backup-${formatIsoDate(getToday(context))}.zip`,
    'application/zip',
  );
  try {
    const manifest = await writeArchive(context, createZipWriter(output), collection, options);
    return { file: await output.finishFile(), contents: summarizeBackup(collection, manifest) };
  } catch (error) {
    await output.discardFile();
    throw error;
  }
}

async function writeArchive(
  context: ServiceContext,
  zip: ZipWriter,
  { records, citations, settings }: Collection,
  options: TaskOptions,
): Promise<BackupManifest> {
  const createdAt = context.getCurrentTime().toISOString();
  const recordBatches = splitIntoBatches(records, RECORDS_PER_ENTRY);
  const fileNames = getFileNames(records.flatMap((record) => record.photos));
  const tracker = createProgressTracker(recordBatches.length + fileNames.length, options);

  await writeJsonEntry(zip, SETTINGS_ENTRY_NAME, settings);
  await writeJsonEntry(zip, CITATIONS_ENTRY_NAME, citations);
  for (const [entryIndex, batch] of recordBatches.entries()) {
    await writeJsonEntry(zip, getRecordsEntryName(entryIndex), batch);
    await tracker.completeStep();
  }
  const photoLists = await writePhotoEntries(context, zip, fileNames, tracker);

  const manifest: BackupManifest = {
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    createdAt,
    recordsEntryCount: recordBatches.length,
    ...photoLists,
  };
  await writeJsonEntry(zip, MANIFEST_ENTRY_NAME, manifest);
  await zip.writeCentralDirectory();
  return manifest;
}

/** A file that cannot be read is listed as missing, so that it does not prevent the backup. */
async function writePhotoEntries(
  context: ServiceContext,
  zip: ZipWriter,
  fileNames: string[],
  tracker: ProgressTracker,
): Promise<Pick<BackupManifest, 'photoFiles' | 'missingPhotoFiles'>> {
  const photoFiles: BackupManifest['photoFiles'] = [];
  const missingPhotoFiles: string[] = [];
  for (const name of fileNames) {
    const bytes = await context.photoStorage.readFile(name).catch(() => null);
    if (bytes) {
      const crc32 = await zip.writeEntry(getPhotoEntryName(name), bytes);
      photoFiles.push({ name, size: bytes.length, crc32 });
    } else {
      missingPhotoFiles.push(name);
    }
    await tracker.completeStep();
  }
  return { photoFiles, missingPhotoFiles };
}

async function writeJsonEntry(zip: ZipWriter, name: string, value: unknown): Promise<void> {
  await zip.writeEntry(name, strToU8(JSON.stringify(value)));
}
