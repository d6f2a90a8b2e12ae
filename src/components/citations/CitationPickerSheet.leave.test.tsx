import { act, screen } from '@testing-library/react-native';

import { createItemRecord } from '@test/fixtures/records';
import { openSectionScreen } from '@test/recordActions';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton } from '@test/userActions';

it('asks before a reminder tap discards a typed citation', async () => {
  const device = await renderApp({ records: [createItemRecord({ title: 'Islandia' })] });
  await openSectionScreen('Islandia', 'Provenance & References');
  await pressButton('Add a citation');
  await pressButton('New citation');
  await fillField('Work', 'Maps of Iceland');

  act(() => device.reminderScheduler.tapNotification());
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('Maps of Iceland')).toBeOnTheScreen();
});
