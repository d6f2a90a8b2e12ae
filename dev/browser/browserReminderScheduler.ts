import type { ReminderScheduler } from '@/platform/reminders/reminderScheduler';

export function createBrowserReminderScheduler(): ReminderScheduler {
  return {};
}
