import { Mutex } from 'async-mutex';

import { planReminder, type ReminderStatus } from '@/domain/reminders/weeklyReminder';

import type { ServiceContext } from './serviceContext';

/** Serializes the runs, so that an earlier count never replaces a later one. */
const syncMutex = new Mutex();

/**
 * Makes the scheduled notification match the stored settings and incomplete count. A closed app
 * runs no code when the notification fires, so this follows every write, launch and return to the
 * foreground. Never rejects: a failure resolves with the status "failed".
 */
export async function syncReminder(context: ServiceContext): Promise<ReminderStatus> {
  try {
    return await syncMutex.runExclusive(() => replaceReminder(context));
  } catch {
    return { kind: 'failed' };
  }
}

async function replaceReminder({
  repositories,
  reminderScheduler,
}: ServiceContext): Promise<ReminderStatus> {
  const settings = await repositories.settings.getSettings();
  const counts = await repositories.search.getFilterCounts();
  const status = planReminder(settings, counts.incomplete);
  // Cancels in either case, so that a scheduling failure leaves no outdated count.
  await reminderScheduler.cancelReminder();
  if (status.kind === 'scheduled') await reminderScheduler.scheduleReminder(status.reminder);
  return status;
}
