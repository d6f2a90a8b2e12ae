import { getErrorMessage, StorageFullError } from '@/domain/errors';

/** Decimal units, as the file managers of both platforms show them. */
const KILOBYTE = 1000;
const MEGABYTE = 1000 * KILOBYTE;
const GIGABYTE = 1000 * MEGABYTE;

/** Formats "12 KB", "3.4 MB" or "1.2 GB", with a non-breaking space. */
export function formatFileSize(byteCount: number): string {
  if (byteCount >= GIGABYTE) return `${(byteCount / GIGABYTE).toFixed(1)}\u00a0GB`;
  if (byteCount >= MEGABYTE) return `${(byteCount / MEGABYTE).toFixed(1)}\u00a0MB`;
  return `${Math.ceil(byteCount / KILOBYTE)}\u00a0KB`;
}

export function describeOpenFailure(error: unknown): string {
  return error instanceof StorageFullError
    ? 'Your device storage is too full to open this file. Free some space and try again.'
    : getErrorMessage(error, 'This file could not be opened. Save it to this phone and try again.');
}
