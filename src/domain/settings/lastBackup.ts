import { formatCount } from '@/domain/text/wording';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

/** Returns the index of the local calendar day of `instant`, unaffected by daylight saving time. */
function getDayIndex(instant: Date): number {
  return Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate()) / MS_PER_DAY;
}

/** Returns "Last backup made 12 days ago". `lastBackupAt` is an ISO timestamp. */
export function describeLastBackup(lastBackupAt: string | null, currentTime: Date): string {
  if (lastBackupAt === null) return 'No backup made yet';
  const dayCount = getDayIndex(currentTime) - getDayIndex(new Date(lastBackupAt));
  if (dayCount <= 0) return 'Last backup made today';
  if (dayCount === 1) return 'Last backup made yesterday';
  return `Last backup made ${formatCount(dayCount, 'day')} ago`;
}
