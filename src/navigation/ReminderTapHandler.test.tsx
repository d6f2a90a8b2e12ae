import { act, screen } from '@testing-library/react-native';

import { createItemRecord, createPhoto } from '@test/fixtures/records';
import { renderApp } from '@test/renderApp';
import { flushUpdates, openItem, pressButton } from '@test/userActions';

beforeEach(async () => {
  const photos = [createPhoto({ role: 'front' })];
  const device = await renderApp({
    records: [createItemRecord({ title: 'Islandia' }, { photos })],
  });
  await openItem('Islandia');
  await pressButton('View front photo');
  await pressButton('Replace');

  act(() => device.reminderScheduler.tapNotification());
  await flushUpdates();
});

it('does not navigate on a reminder tap while nested overlays are open', () => {
  expect(screen.getByRole('heading', { name: 'Replace Photo' })).toBeOnTheScreen();
});

it('opens the Incomplete filter once the inner overlay closes', async () => {
  await pressButton('Close');

  expect(await screen.findByRole('radio', { name: 'Incomplete', checked: true })).toBeOnTheScreen();
});
