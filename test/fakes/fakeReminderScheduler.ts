import type { WeeklyReminder } from '@/domain/reminders/weeklyReminder';
import type {
  NotificationPermission,
  ReminderScheduler,
} from '@/platform/reminders/reminderScheduler';

export class FakeReminderScheduler implements ReminderScheduler {
  permission: NotificationPermission = 'granted';
  /** What the user's answer to the system prompt makes of a requestable permission. */
  promptResult: NotificationPermission = 'granted';
  promptCount = 0;
  isSchedulingFailing = false;
  scheduledReminder: WeeklyReminder | null = null;
  private tapListener: (() => void) | null = null;
  private hasPendingTap = false;

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'requestable') {
      this.promptCount++;
      this.permission = this.promptResult;
    }
    return this.permission;
  }

  async scheduleReminder(reminder: WeeklyReminder) {
    if (this.isSchedulingFailing) throw new Error('isSchedulingFailing is true');
    this.scheduledReminder = reminder;
  }

  async cancelReminder() {
    this.scheduledReminder = null;
  }

  subscribeToTaps(onTap: () => void) {
    this.tapListener = onTap;
    if (this.hasPendingTap) onTap();
    this.hasPendingTap = false;
    return () => {
      this.tapListener = null;
    };
  }

  /** Returns the message that the system shows at the local time `instant`, or null. */
  getMessageAt(instant: Date) {
    if (this.permission !== 'granted' || !this.scheduledReminder) return null;
    const { dayIndex, hour, minute, message } = this.scheduledReminder;
    const isDue =
      instant.getDay() === dayIndex &&
      instant.getHours() === hour &&
      instant.getMinutes() === minute;
    return isDue ? message : null;
  }

  /** A tap while the app is not running is reported after the next launch. */
  tapNotification() {
    if (this.tapListener) this.tapListener();
    else this.hasPendingTap = true;
  }
}
