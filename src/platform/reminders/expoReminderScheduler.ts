import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { WeeklyReminder } from '@/domain/reminders/weeklyReminder';

import type { NotificationPermission, ReminderScheduler } from './reminderScheduler';

/** The system replaces a scheduled notification that has the same identifier. */
const NOTIFICATION_ID = 'data-gap-reminder';
const ANDROID_CHANNEL_ID = 'data-gap-reminders';

export function createExpoReminderScheduler(): ReminderScheduler {
  return {
    getPermission,
    requestPermission,
    scheduleReminder,
    cancelReminder: () => cancelScheduledNotificationAsync(NOTIFICATION_ID),
    subscribeToTaps,
  };
}

async function getPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain, status } = await getPermissionsAsync();
  // Android 13 reports the status "denied" before the first request, so `canAskAgain` decides.
  if (!granted) return canAskAgain ? 'requestable' : 'blocked';
  // On Android `granted` can stay true while the app's notifications or its channel are disabled.
  return status === 'denied' || (await isAndroidChannelDisabled()) ? 'blocked' : 'granted';
}

async function requestPermission(): Promise<NotificationPermission> {
  // Android 13 shows the prompt only when the app has a channel.
  await createAndroidChannel();
  await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return getPermission();
}

async function scheduleReminder({
  dayIndex,
  hour,
  minute,
  message,
}: WeeklyReminder): Promise<void> {
  await createAndroidChannel();
  await scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: { title: 'Your vault', body: message },
    trigger: {
      type: SchedulableTriggerInputTypes.WEEKLY,
      channelId: ANDROID_CHANNEL_ID,
      // `weekday` is 1 for Sunday to 7 for Saturday.
      weekday: dayIndex + 1,
      hour,
      minute,
    },
  });
}

/** `useLastNotificationResponse` would ignore next week's tap, which has the same identifier. */
function subscribeToTaps(onTap: () => void): () => void {
  function handleResponse(): void {
    clearLastNotificationResponse();
    onTap();
  }
  enableForegroundPresentation();
  const subscription = addNotificationResponseReceivedListener(handleResponse);
  if (getLastNotificationResponse()) handleResponse();
  return () => subscription.remove();
}

/** Without a handler, a notification that arrives while the app is open is dropped. */
function enableForegroundPresentation(): void {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Data-gap reminders',
    importance: AndroidImportance.DEFAULT,
  });
}

async function isAndroidChannelDisabled(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await getNotificationChannelAsync(ANDROID_CHANNEL_ID);
  return channel?.importance === AndroidImportance.NONE;
}
