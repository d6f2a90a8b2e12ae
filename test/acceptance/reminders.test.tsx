import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeDevice, type FakeDevice } from '@test/fakes/fakeDevice';
import { createCompleteRecord, createItemRecord } from '@test/fixtures/records';
import { launchApp, renderApp } from '@test/renderApp';
import { resetSystemState, setAppState } from '@test/systemState';
import { fillField, flushUpdates, openItem, pressButton, pressControl } from '@test/userActions';

const RECORDS = [
  createItemRecord({ title: 'Islandia' }),
  createCompleteRecord({ title: 'Guiana' }),
];
const DATA_WITH_REMINDERS = { records: RECORDS, settings: { remindersOn: true } };
const SEARCH_LABEL = 'Search titles, makers, places';

async function tapNotification(device: FakeDevice) {
  act(() => device.reminderScheduler.tapNotification());
  await flushUpdates();
}

function getScheduledMessage(device: FakeDevice) {
  return device.reminderScheduler.scheduledReminder?.message ?? null;
}

async function renderWithScheduledReminder() {
  const device = await renderApp(DATA_WITH_REMINDERS);
  await waitFor(() => expect(getScheduledMessage(device)).not.toBeNull());
  return device;
}

function findIncompleteChip() {
  return screen.findByRole('radio', { name: 'Incomplete' });
}

async function startNewItem() {
  await pressButton('Add a sheet');
  await fillField('Title', 'Maris Pacifici');
}

beforeEach(resetSystemState);

describe('acceptance check 11: reminder', () => {
  let device: FakeDevice;

  beforeEach(async () => {
    device = await renderApp({ records: RECORDS });
    device.reminderScheduler.permission = 'requestable';
    await pressButton('Settings');
    await pressControl('switch', 'Data-gap reminders');
  });

  it('delivers the notification at the scheduled time', () => {
    const sundayAtTen = new Date(2026, 10, 8, 10, 0);

    expect(device.reminderScheduler.getMessageAt(sundayAtTen)).toBe('1 item has missing details');
  });

  it('opens the Incomplete filter on a tap', async () => {
    await tapNotification(device);

    expect(await findIncompleteChip()).toBeChecked();
    await waitFor(() => expect(screen.queryByText('Guiana')).not.toBeOnTheScreen());
    expect(screen.getByRole('button', { name: 'Islandia' })).toBeOnTheScreen();
  });
});

describe('the scheduled count', () => {
  it('is set at launch', async () => {
    const device = await renderWithScheduledReminder();

    expect(getScheduledMessage(device)).toBe('1 item has missing details');
  });

  it('rises when an incomplete item is saved', async () => {
    const device = await renderWithScheduledReminder();

    await startNewItem();
    await pressButton('Save');

    expect(getScheduledMessage(device)).toBe('2 items have missing details');
  });

  it('is canceled when the last incomplete item is deleted', async () => {
    const device = await renderWithScheduledReminder();

    await openItem('Islandia');
    await pressButton(/^Delete/);
    await pressButton('Delete');

    expect(getScheduledMessage(device)).toBeNull();
  });

  it('is set again on a return to the foreground', async () => {
    const device = await renderWithScheduledReminder();
    await setAppState('background');
    device.reminderScheduler.scheduledReminder = null;

    await setAppState('active');

    expect(getScheduledMessage(device)).toBe('1 item has missing details');
  });
});

it('saves an item although scheduling fails', async () => {
  const device = await renderApp(DATA_WITH_REMINDERS);
  device.reminderScheduler.isSchedulingFailing = true;

  await startNewItem();
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  expect(screen.queryByText(/^Could not/)).not.toBeOnTheScreen();
});

describe('a tap', () => {
  it('opens the Incomplete filter from a cold start', async () => {
    const device = await createFakeDevice(DATA_WITH_REMINDERS);
    device.reminderScheduler.tapNotification();

    await launchApp(device);

    expect(await findIncompleteChip()).toBeChecked();
  });

  it('opens the Incomplete filter from the background', async () => {
    const device = await renderApp(DATA_WITH_REMINDERS);
    await openItem('Guiana');
    await setAppState('background');

    await tapNotification(device);
    await setAppState('active');

    expect(await findIncompleteChip()).toBeChecked();
  });

  it('opens the Incomplete filter again the next week', async () => {
    const device = await renderApp(DATA_WITH_REMINDERS);
    await tapNotification(device);
    await pressControl('radio', 'All');

    await tapNotification(device);

    expect(await findIncompleteChip()).toBeChecked();
  });

  it('clears the search', async () => {
    const device = await renderApp(DATA_WITH_REMINDERS);
    await fillField(SEARCH_LABEL, 'Guiana');

    await tapNotification(device);

    expect(screen.getByPlaceholderText(SEARCH_LABEL)).toHaveDisplayValue('');
  });
});

describe('a tap over an unsaved form', () => {
  beforeEach(async () => {
    const device = await renderApp(DATA_WITH_REMINDERS);
    await startNewItem();
    await tapNotification(device);
  });

  it('opens the Incomplete filter after Discard', async () => {
    await pressButton('Discard');

    expect(await findIncompleteChip()).toBeChecked();
  });

  it('keeps the form after Keep editing', async () => {
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Maris Pacifici')).toBeOnTheScreen();
  });

  it('keeps the previous filter after Keep editing', async () => {
    await pressButton('Keep editing');
    await pressButton('Save');
    await pressButton('Back');

    expect(await screen.findByRole('radio', { name: 'All' })).toBeChecked();
  });
});
