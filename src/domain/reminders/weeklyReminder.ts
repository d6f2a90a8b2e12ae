import type { Settings } from '@/domain/records/types';
import { formatCount } from '@/domain/text/wording';

import { parseTimeOfDay, type TimeOfDay } from './timeOfDay';

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

export interface WeeklyReminder extends TimeOfDay {
  /** An index of WEEKDAY_NAMES. */
  dayIndex: number;
  message: string;
}

export type ReminderStatus =
  | { kind: 'scheduled'; reminder: WeeklyReminder }
  | { kind: 'disabled' | 'noIncompleteItems' | 'failed' };

/** Returns the reminder that must exist, or the reason that none must. */
export function planReminder(settings: Settings, incompleteCount: number): ReminderStatus {
  if (!settings.remindersOn) return { kind: 'disabled' };
  if (incompleteCount === 0) return { kind: 'noIncompleteItems' };
  const reminder = {
    dayIndex: settings.reminderDay,
    ...parseTimeOfDay(settings.reminderTime),
    message: `${formatCount(incompleteCount, 'item has', 'items have')} missing details`,
  };
  return { kind: 'scheduled', reminder };
}

/** Returns what the next reminder will say or why there is none, or null when reminders are off. */
export function describeNextReminder(
  status: ReminderStatus,
  isPermissionMissing: boolean,
): string | null {
  if (status.kind === 'disabled') return null;
  if (isPermissionMissing) return 'No reminder without notifications';
  if (status.kind === 'scheduled') return `Next: “${status.reminder.message}”`;
  return status.kind === 'failed' ? 'No reminder is set' : 'No reminder: no details are missing';
}
