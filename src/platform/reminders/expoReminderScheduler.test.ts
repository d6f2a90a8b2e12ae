import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { WEEKDAY_NAMES } from '@/domain/reminders/weeklyReminder';

import { createExpoReminderScheduler } from './expoReminderScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { WEEKLY: 'weekly' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const scheduler = createExpoReminderScheduler();
const REMINDER = { dayIndex: 0, hour: 18, minute: 30, message: '2 items have missing details' };
const TAP_RESPONSE = {} as Notifications.NotificationResponse;

function stubPermission(response: { status: string; granted: boolean; canAskAgain: boolean }) {
  notifications.getPermissionsAsync.mockResolvedValue(
    response as Notifications.NotificationPermissionsStatus,
  );
}

function listScheduleRequests() {
  return notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  stubPermission({ status: 'granted', granted: true, canAskAgain: true });
});

describe('scheduling', () => {
  it.each([
    ['Sunday', 1],
    ['Monday', 2],
    ['Tuesday', 3],
    ['Wednesday', 4],
    ['Thursday', 5],
    ['Friday', 6],
    ['Saturday', 7],
  ] as const)('converts %s to weekday %i', async (dayName, weekday) => {
    await scheduler.scheduleReminder({ ...REMINDER, dayIndex: WEEKDAY_NAMES.indexOf(dayName) });

    expect(listScheduleRequests()).toMatchObject([{ trigger: { weekday } }]);
  });

  it('schedules the message weekly at the given time', async () => {
    await scheduler.scheduleReminder(REMINDER);

    expect(listScheduleRequests()).toMatchObject([
      { content: { body: REMINDER.message }, trigger: { type: 'weekly', hour: 18, minute: 30 } },
    ]);
  });

  it('schedules and cancels under one identifier', async () => {
    await scheduler.scheduleReminder(REMINDER);
    await scheduler.scheduleReminder({ ...REMINDER, dayIndex: 4 });
    await scheduler.cancelReminder();

    const [[identifier]] = notifications.cancelScheduledNotificationAsync.mock.calls;
    expect(listScheduleRequests()).toMatchObject([{ identifier }, { identifier }]);
  });
});

describe('permission', () => {
  it.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
    [{ status: 'denied', granted: true, canAskAgain: true }, 'blocked'],
  ])('reads %j as %s', async (response, expectedPermission) => {
    stubPermission(response);

    expect(await scheduler.getPermission()).toBe(expectedPermission);
  });
});

describe('Android channel', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('is created before the permission is requested', async () => {
    await scheduler.requestPermission();

    const [channelCallIndex] = notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    const [requestCallIndex] = notifications.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelCallIndex).toBeLessThan(requestCallIndex);
  });

  it('is the channel of the trigger', async () => {
    await scheduler.scheduleReminder(REMINDER);

    const [[channelId]] = notifications.setNotificationChannelAsync.mock.calls;
    expect(listScheduleRequests()).toMatchObject([{ trigger: { channelId } }]);
  });

  it('blocks the permission when the user disabled it', async () => {
    notifications.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    } as Notifications.NotificationChannel);

    expect(await scheduler.getPermission()).toBe('blocked');
  });
});

describe('tap subscription', () => {
  const onTap = jest.fn();

  it('reports the tap that launched the app only once', () => {
    notifications.getLastNotificationResponse.mockReturnValue(TAP_RESPONSE);
    notifications.clearLastNotificationResponse.mockImplementation(() =>
      notifications.getLastNotificationResponse.mockReturnValue(null),
    );

    scheduler.subscribeToTaps(onTap);
    scheduler.subscribeToTaps(onTap);

    expect(onTap).toHaveBeenCalledTimes(1);
  });

  it('reports a second tap with an identical response', () => {
    scheduler.subscribeToTaps(onTap);
    const [[emitResponse]] = notifications.addNotificationResponseReceivedListener.mock.calls;

    emitResponse(TAP_RESPONSE);
    emitResponse(TAP_RESPONSE);

    expect(onTap).toHaveBeenCalledTimes(2);
  });

  it('lets a notification show while the app is open', async () => {
    scheduler.subscribeToTaps(onTap);
    const [[handler]] = notifications.setNotificationHandler.mock.calls;

    const behavior = await handler?.handleNotification({} as Notifications.Notification);

    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
  });
});
