import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { createFakeDevice } from '@test/fakes/fakeDevice';
import { createCompleteRecord, createItemRecord } from '@test/fixtures/records';

import { syncReminder } from './reminderService';

function createDeviceWithReminders(incompleteCount: number) {
  const incompleteRecords = Array.from({ length: incompleteCount }, (_, index) =>
    createItemRecord({ id: `incomplete-${index}` }),
  );
  return createFakeDevice({
    records: [createCompleteRecord(), ...incompleteRecords],
    settings: { remindersOn: true, reminderDay: 3, reminderTime: '08:05' },
  });
}

it('schedules the reminder at the stored day and time', async () => {
  const device = await createDeviceWithReminders(1);

  await syncReminder(device);

  expect(device.reminderScheduler.scheduledReminder).toMatchObject({
    dayIndex: 3,
    hour: 8,
    minute: 5,
  });
});

it.each([
  [1, '1 item has missing details'],
  [2, '2 items have missing details'],
  [1200, '1,200 items have missing details'],
])('words a count of %i as "%s"', async (incompleteCount, expectedMessage) => {
  const device = await createDeviceWithReminders(incompleteCount);

  await syncReminder(device);

  expect(device.reminderScheduler.scheduledReminder?.message).toBe(expectedMessage);
});

it('cancels the reminder when the count falls to 0', async () => {
  const device = await createDeviceWithReminders(1);
  await syncReminder(device);
  await device.repositories.items.deleteRecords(['incomplete-0']);

  await syncReminder(device);

  expect(device.reminderScheduler.scheduledReminder).toBeNull();
});

it('cancels the reminder when reminders are off', async () => {
  const device = await createDeviceWithReminders(1);
  await syncReminder(device);
  await device.repositories.settings.updateSettings({ remindersOn: false });

  await syncReminder(device);

  expect(device.reminderScheduler.scheduledReminder).toBeNull();
});

it('ends on the latest count when a write overlaps a slow sync', async () => {
  const device = await createDeviceWithReminders(1);
  jest
    .spyOn(device.reminderScheduler, 'cancelReminder')
    .mockImplementationOnce(() => waitForTimeout(50));
  const slowSync = syncReminder(device);
  await waitForTimeout(0);

  await device.repositories.items.insertRecords([createItemRecord()]);
  await Promise.all([slowSync, syncReminder(device)]);

  expect(device.reminderScheduler.scheduledReminder?.message).toBe('2 items have missing details');
});

it('resolves with the status "failed" when scheduling rejects', async () => {
  const device = await createDeviceWithReminders(1);
  device.reminderScheduler.isSchedulingFailing = true;

  expect(await syncReminder(device)).toEqual({ kind: 'failed' });
});

it('leaves no outdated count scheduled after a failure', async () => {
  const device = await createDeviceWithReminders(1);
  await syncReminder(device);
  await device.repositories.items.insertRecords([createItemRecord()]);
  device.reminderScheduler.isSchedulingFailing = true;

  await syncReminder(device);

  expect(device.reminderScheduler.scheduledReminder).toBeNull();
});
