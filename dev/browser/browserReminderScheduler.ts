import { COLORS, SHADOWS } from '@/constants/theme';
import type { WeeklyReminder } from '@/domain/reminders/weeklyReminder';
import type {
  NotificationPermission,
  ReminderScheduler,
} from '@/platform/reminders/reminderScheduler';

import { getScenario } from './scenario';

interface PreviewNotifications {
  permission: NotificationPermission;
  isSchedulingFailing: boolean;
  scheduledReminder: WeeklyReminder | null;
  /** Shows the scheduled reminder now, if there is one. Alt+R does the same. */
  deliverReminder(): void;
}

declare global {
  interface Window {
    /** Stands in for the phone's notification service, for the console and the browser tests. */
    previewNotifications: PreviewNotifications;
  }
}

const BANNER_STYLE = `
  position: fixed; inset: 8px 8px auto; max-width: 420px; width: calc(100% - 16px); margin: auto;
  padding: 20px 16px; border: 0; border-radius: 16px; box-shadow: ${SHADOWS.floating.boxShadow};
  background: ${COLORS.viewer}; color: ${COLORS.surface};
  font: 15px system-ui; text-align: left; cursor: pointer;`;

export function createBrowserReminderScheduler(): ReminderScheduler {
  const banner = createBanner();
  const notifications: PreviewNotifications = {
    permission: getScenario() === 'notifications-denied' ? 'blocked' : 'granted',
    isSchedulingFailing: false,
    scheduledReminder: null,
    deliverReminder() {
      if (notifications.permission !== 'granted' || !notifications.scheduledReminder) return;
      banner.textContent = notifications.scheduledReminder.message;
      document.body.append(banner);
    },
  };
  window.previewNotifications = notifications;
  window.addEventListener(
    'keydown',
    (event) => {
      if (event.altKey && event.code === 'KeyR') notifications.deliverReminder();
    },
    { capture: true },
  );

  return {
    getPermission: async () => notifications.permission,
    async requestPermission() {
      if (notifications.permission === 'requestable') notifications.permission = 'granted';
      return notifications.permission;
    },
    async scheduleReminder(reminder) {
      if (notifications.isSchedulingFailing) throw new Error('isSchedulingFailing is true');
      notifications.scheduledReminder = reminder;
    },
    async cancelReminder() {
      notifications.scheduledReminder = null;
    },
    subscribeToTaps(onTap) {
      banner.addEventListener('click', onTap);
      return () => banner.removeEventListener('click', onTap);
    },
  };
}

function createBanner(): HTMLButtonElement {
  const banner = document.createElement('button');
  banner.style.cssText = BANNER_STYLE;
  banner.addEventListener('click', () => banner.remove());
  return banner;
}
