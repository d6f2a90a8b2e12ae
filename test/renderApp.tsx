import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import type { AppDependencies } from '@/platform/appDependencies';
import { resetDashboardQuery } from '@/stores/dashboardStore';
import { answerConfirmation } from '@/stores/dialogStore';
import { hideToast } from '@/stores/toastStore';

import { createFakeDevice, type FakeDevice, type InitialData } from './fakes/fakeDevice';
import { FakeTimePicker } from './fakes/FakeTimePicker';
import { flushUpdates } from './userActions';

/** Starts a new process of the app on `device`: only what the device stores carries over. */
export async function launchApp(device: FakeDevice, overrides: Partial<AppDependencies> = {}) {
  resetDashboardQuery('all');
  answerConfirmation(false);
  hideToast();
  const dependencies = {
    ...device,
    TimePicker: FakeTimePicker,
    openDatabase: async () => ({ repositories: device.repositories, isNewDatabase: false }),
    ...overrides,
  };
  render(<App dependencies={dependencies} />);
  await flushUpdates();
  await screen.findAllByRole('heading');
  await flushUpdates();
}

/** Renders the real screens and navigator on a fake device that holds `initialData`. */
export async function renderApp(initialData: InitialData = {}) {
  const device = await createFakeDevice(initialData);
  await launchApp(device);
  return device;
}

export async function restartApp(device: FakeDevice) {
  screen.unmount();
  await launchApp(device);
}
