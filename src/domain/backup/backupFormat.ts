// The entries of a backup archive. docs/backup-format.md describes them.
import { z } from 'zod';

import { citationSchema, itemRecordSchema } from '@/domain/records/schemas';

import { createBackupError } from './backupErrors';

export const FORMAT_NAME = 'platemark-backup';
export const FORMAT_VERSION = 1;

export const MANIFEST_ENTRY_NAME = 'manifest.json';
export const SETTINGS_ENTRY_NAME = 'settings.json';
export const CITATIONS_ENTRY_NAME = 'citations.json';

export function getRecordsEntryName(entryIndex: number): string {
  return `records/${entryIndex + 1}.json`;
}

export function getPhotoEntryName(fileName: string): string {
  return `photos/${fileName}`;
}

export const recordsEntrySchema = z.array(itemRecordSchema);
export const citationsEntrySchema = z.array(citationSchema);

/** The fields that every version of the format has. */
const manifestHeaderSchema = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.int().positive(),
});

const manifestSchema = manifestHeaderSchema.extend({
  createdAt: z.iso.datetime(),
  recordsEntryCount: z.int().nonnegative(),
  photoFiles: z.array(z.object({ name: z.string(), size: z.int(), crc32: z.uint32() })),
  /** Files that a record references and that could not be read when the backup was made. */
  missingPhotoFiles: z.array(z.string()),
});

export type BackupManifest = z.infer<typeof manifestSchema>;

/** Checks the version before the other fields, which a newer version can have changed. */
export function parseManifest(text: string): BackupManifest {
  const header = manifestHeaderSchema.safeParse(parseJson(text));
  if (!header.success) throw createBackupError('notBackup', header.error);
  if (header.data.formatVersion > FORMAT_VERSION) throw createBackupError('newerVersion');
  return parseJsonEntry(text, manifestSchema);
}

export function parseJsonEntry<Value>(text: string, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(parseJson(text));
  if (!result.success) throw createBackupError('unreadableRecords', result.error);
  return result.data;
}

/** Returns undefined for malformed `text`, which every entry schema then rejects. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
