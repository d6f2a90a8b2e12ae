import { StorageFullError } from '@/domain/errors';
import { formatFileSize } from '@/domain/files/fileWording';
import type { Fact } from '@/domain/records/itemFacts';
import { formatCount, formatInteger } from '@/domain/text/wording';

import type { CollectionCounts } from './backupContents';

export function getCountFacts({ itemCount, photoCount, citationCount }: CollectionCounts): Fact[] {
  return [
    createCountFact(itemCount, 'Item'),
    createCountFact(photoCount, 'Photo'),
    createCountFact(citationCount, 'Citation'),
  ];
}

function createCountFact(count: number, noun: string): Fact {
  return { label: count === 1 ? noun : `${noun}s`, value: formatInteger(count) };
}

/** Formats "“Islandia”" or "“Islandia” and 2 other sheets". `titles` is not empty. */
export function formatTitleList([firstTitle, ...otherTitles]: string[]): string {
  if (otherTitles.length === 0) return `“${firstTitle}”`;
  return `“${firstTitle}” and ${formatCount(otherTitles.length, 'other sheet')}`;
}

export function describeBackupFailure(error: unknown): string {
  return error instanceof StorageFullError
    ? 'Could not back up — device storage full. Free some space and try again.'
    : 'Could not back up — please try again';
}

/** `backupSize` is in bytes. A restore needs about that much free space. */
export function describeRestoreFailure(error: unknown, backupSize: number): string {
  return error instanceof StorageFullError
    ? `Could not restore — device storage full. Your vault is unchanged. Free about ${formatFileSize(backupSize)} and try again.`
    : 'Could not restore — saving to this phone failed. Your vault is unchanged. Please try again.';
}
