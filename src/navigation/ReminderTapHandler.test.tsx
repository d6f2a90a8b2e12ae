import { act, screen } from '@testing-library/react-native';

import { createItemRecord, createPhoto } from '@test/fixtures/records';
import { renderApp } from '@test/renderApp';
import { flushUpdates, openItem, pressButton } from '@test/userActions';

it('does not navigate on a reminder tap while nested overlays are open', async () => {
  const photos = [createPhoto({ role: 'front' })];
  const device = await renderApp({
    records: [createItemRecord({ title: 'Islandia' }, { photos })],
  });
  await openItem('Islandia');
  await pressButton('View front photo');
  await pressButton('Replace');

  act(() => device.reminderScheduler.tapNotification());
  await flushUpdates();

  expect(screen.getByRole('heading', { name: 'Replace Photo' })).toBeOnTheScreen();
});
