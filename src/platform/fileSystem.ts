import { File, Paths } from 'expo-file-system';

import { StorageFullError } from '@/domain/errors';

const DISK_FULL_PATTERN = /ENOSPC|No space left/i;

/** Wide, because the system refuses writes before the reported free space reaches zero. */
const LOW_DISK_SPACE_BYTES = 200 * 1024 * 1024;

/** File errors have no disk-full code, and iOS localizes their text, so free space counts too. */
export function classifyWriteError(error: unknown): unknown {
  const isDiskFull =
    DISK_FULL_PATTERN.test(String(error)) || Paths.availableDiskSpace < LOW_DISK_SPACE_BYTES;
  return isDiskFull ? new StorageFullError(error) : error;
}

export function deleteIfExists(file: File): void {
  if (file.exists) file.delete();
}

/** Ignores a `uri` outside the cache directory, which can be one of the user's own files. */
export function deleteCacheFile(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) deleteIfExists(new File(uri));
}
