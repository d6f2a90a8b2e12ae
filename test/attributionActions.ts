import { screen, waitFor } from '@testing-library/react-native';

import type { ItemRecord } from '@/domain/records/types';

import type { InitialData } from './fakes/fakeDevice';
import { openSectionScreen } from './recordActions';
import { renderApp } from './renderApp';
import { fillField, pressButton } from './userActions';

/** Starts the app with `record` among its data, and opens the workspace of `record`. */
export async function renderWorkspace(
  record: ItemRecord,
  { records = [], citations }: InitialData = {},
) {
  const device = await renderApp({ records: [record, ...records], citations });
  await openSectionScreen(record.item.title, 'Attribution');
  return device;
}

export async function startComparison(observation: string) {
  await pressButton('Add a comparison');
  await fillField('What you see', observation);
}

/** Saves the open comparison form and waits until it has closed. */
export async function saveComparison() {
  await pressButton('Save Comparison');
  await waitFor(() => expect(screen.queryByText('Save Comparison')).not.toBeOnTheScreen());
}
