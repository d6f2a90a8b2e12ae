import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeDevice, type InitialData } from '@test/fakes/fakeDevice';
import type { FakeReminderScheduler } from '@test/fakes/fakeReminderScheduler';
import { createCompleteRecord, createItemRecord } from '@test/fixtures/records';
import { launchApp } from '@test/renderApp';
import { resetSystemState, setAppState } from '@test/systemState';
import { fillField, pressButton, pressControl } from '@test/userActions';

const REMINDERS_OFF = { records: [createItemRecord(), createItemRecord()] };
const REMINDERS_ON = { ...REMINDERS_OFF, settings: { remindersOn: true } };
const NEXT_REMINDER_TEXT = 'Next: “2 items have missing details”';
const PERMISSION_NOTICE_TITLE = 'Notifications are off';

async function openSettings(
  initialData: InitialData,
  schedulerState: Partial<FakeReminderScheduler> = {},
) {
  const device = await createFakeDevice(initialData);
  Object.assign(device.reminderScheduler, schedulerState);
  await launchApp(device);
  await pressButton('Settings');
  return device;
}

function toggleReminders() {
  return pressControl('switch', 'Data-gap reminders');
}

function getReminderSwitch() {
  return screen.getByRole('switch', { name: 'Data-gap reminders' });
}

beforeEach(resetSystemState);

describe('the schedule', () => {
  it('shows what the next reminder will say', async () => {
    await openSettings(REMINDERS_OFF);

    await toggleReminders();

    expect(await screen.findByText(NEXT_REMINDER_TEXT)).toBeOnTheScreen();
  });

  it('says why there is no reminder when every item is complete', async () => {
    await openSettings({ records: [createCompleteRecord()] });

    await toggleReminders();

    expect(await screen.findByText('No reminder: no details are missing')).toBeOnTheScreen();
  });

  it('moves to the chosen day and time', async () => {
    const { reminderScheduler } = await openSettings(REMINDERS_ON);

    await pressControl('radio', 'Friday');
    await pressButton('Time: 10:00');
    await fillField('Reminder time', '07:05');

    expect(reminderScheduler.scheduledReminder).toMatchObject({ dayIndex: 5, hour: 7, minute: 5 });
    expect(await screen.findByRole('button', { name: 'Time: 07:05' })).toBeOnTheScreen();
  });

  it('is canceled when reminders are turned off', async () => {
    const { reminderScheduler } = await openSettings(REMINDERS_ON);
    await screen.findByText(NEXT_REMINDER_TEXT);

    await toggleReminders();

    expect(reminderScheduler.scheduledReminder).toBeNull();
  });
});

describe('a refused permission', () => {
  async function refusePermission() {
    const device = await openSettings(REMINDERS_OFF, {
      permission: 'requestable',
      promptResult: 'blocked',
    });
    await toggleReminders();
    await screen.findByText(PERMISSION_NOTICE_TITLE);
    return device;
  }

  it('reverts the switch', async () => {
    const { reminderScheduler } = await refusePermission();

    expect(getReminderSwitch()).not.toBeChecked();
    expect(reminderScheduler.scheduledReminder).toBeNull();
  });

  it('links to system settings', async () => {
    const device = await refusePermission();

    await pressButton('Open Settings');

    expect(device.openSystemSettingsCount).toBe(1);
  });

  it('is no longer shown after it is granted in system settings', async () => {
    const { reminderScheduler } = await refusePermission();

    await setAppState('background');
    reminderScheduler.permission = 'granted';
    await setAppState('active');

    await waitFor(() => expect(screen.queryByText(PERMISSION_NOTICE_TITLE)).not.toBeOnTheScreen());
  });
});

it('shows a permission that was withdrawn while the app was in the background', async () => {
  const { reminderScheduler } = await openSettings(REMINDERS_ON);
  await screen.findByText(NEXT_REMINDER_TEXT);

  await setAppState('background');
  reminderScheduler.permission = 'blocked';
  await setAppState('active');

  expect(await screen.findByText(PERMISSION_NOTICE_TITLE)).toBeOnTheScreen();
  expect(screen.getByText('No reminder without notifications')).toBeOnTheScreen();
});

describe('reminders restored on a device that never prompted', () => {
  it('show no prompt until the user asks', async () => {
    const { reminderScheduler } = await openSettings(REMINDERS_ON, { permission: 'requestable' });

    await screen.findByText('No reminder without notifications');

    expect(reminderScheduler.promptCount).toBe(0);
  });

  it('start after the user allows notifications', async () => {
    await openSettings(REMINDERS_ON, { permission: 'requestable' });

    await pressButton('Allow notifications');

    expect(await screen.findByText(NEXT_REMINDER_TEXT)).toBeOnTheScreen();
  });
});

describe('a scheduling failure', () => {
  it('is shown', async () => {
    await openSettings(REMINDERS_ON, { isSchedulingFailing: true });

    expect(await screen.findByText('Could not update the reminder')).toBeOnTheScreen();
  });

  it('can be retried', async () => {
    const { reminderScheduler } = await openSettings(REMINDERS_ON, { isSchedulingFailing: true });
    await screen.findByText('Could not update the reminder');
    reminderScheduler.isSchedulingFailing = false;

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText(NEXT_REMINDER_TEXT)).toBeOnTheScreen();
  });
});
