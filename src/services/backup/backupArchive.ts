import { strFromU8 } from 'fflate';
import type { z } from 'zod';

import { createBackupError } from '@/domain/backup/backupErrors';
import {
  getPhotoEntryName,
  MANIFEST_ENTRY_NAME,
  parseJsonEntry,
  parseManifest,
  type BackupManifest,
} from '@/domain/backup/backupFormat';
import type { PickedFile } from '@/platform/files/fileExchange';

import { readZipEntries, readZipEntry, type ZipEntry } from './zipReader';

/** Random access to a backup. Each read verifies its entry and rejects with FileRejectedError. */
export interface BackupArchive {
  manifest: BackupManifest;
  readJsonEntry<Value>(entryName: string, schema: z.ZodType<Value>): Promise<Value>;
  readPhotoFile(fileName: string): Promise<Uint8Array>;
}

export async function openBackupArchive(file: PickedFile): Promise<BackupArchive> {
  const entries = await readZipEntries(file);
  if (!entries.has(MANIFEST_ENTRY_NAME)) throw createBackupError('notBackup');

  function getEntry(entryName: string): ZipEntry {
    const entry = entries.get(entryName);
    if (!entry) throw createBackupError('missingEntry');
    return entry;
  }

  async function readText(entryName: string): Promise<string> {
    return strFromU8(await readZipEntry(file, getEntry(entryName)));
  }

  const manifest = parseManifest(await readText(MANIFEST_ENTRY_NAME));
  const listedFiles = new Map(manifest.photoFiles.map((listed) => [listed.name, listed]));

  return {
    manifest,
    readJsonEntry: async (entryName, schema) => parseJsonEntry(await readText(entryName), schema),
    async readPhotoFile(fileName) {
      const entry = getEntry(getPhotoEntryName(fileName));
      const listed = listedFiles.get(fileName);
      if (listed?.size !== entry.size || listed.crc32 !== entry.crc32) {
        throw createBackupError('corrupt');
      }
      return readZipEntry(file, entry);
    },
  };
}
