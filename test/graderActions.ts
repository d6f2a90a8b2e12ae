import type { FakeDevice } from './fakes/fakeDevice';
import { createItemRecord } from './fixtures/records';
import { renderApp } from './renderApp';
import { openItem, pressButton, pressControl } from './userActions';

/** Starts the app with one item that has `sections`, and opens `tab` of its Condition Grader. */
export async function openGrader(
  tab: 'Grade' | 'Notes' | 'Photos' | 'History',
  sections: Parameters<typeof createItemRecord>[1] = {},
) {
  const device = await renderApp({ records: [createItemRecord({ title: 'Islandia' }, sections)] });
  await openItem('Islandia');
  await pressButton('Condition');
  await pressButton('Open Condition Grader');
  await pressControl('tab', tab);
  return device;
}

/** Returns the only record that `device` stores. */
export function getStoredRecord(device: FakeDevice) {
  return [...device.database.records.values()][0];
}
