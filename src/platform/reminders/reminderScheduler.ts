import type { WeeklyReminder } from '@/domain/reminders/weeklyReminder';

/** The app can prompt for a "requestable" permission. Only system settings lift a "blocked" one. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

/** Manages the app's only notification, which is local. */
export interface ReminderScheduler {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the permission is requestable. */
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces the scheduled reminder, if there is one. */
  scheduleReminder(reminder: WeeklyReminder): Promise<void>;
  cancelReminder(): Promise<void>;
  /** Reports each tap once, including one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(onTap: () => void): () => void;
}
