import { screen } from '@testing-library/react-native';

import { DatabaseVersionError } from '@/domain/errors';
import { createFakeDevice } from '@test/fakes/fakeDevice';
import { createItemRecord } from '@test/fixtures/records';
import { launchApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

async function launchWithOneFailure(error) {
  const device = await createFakeDevice({ records: [createItemRecord({ title: 'Islandia' })] });
  const openDatabase = jest
    .fn()
    .mockRejectedValueOnce(error)
    .mockResolvedValue({ repositories: device.repositories, isNewDatabase: false });
  await launchApp(device, { openDatabase });
}

it('opens the stored collection after Retry', async () => {
  await launchWithOneFailure(new Error('disk I/O error'));

  await pressButton('Retry');

  expect(await screen.findByText('Islandia')).toBeOnTheScreen();
});

it('explains that the database is from a newer version', async () => {
  await launchWithOneFailure(new DatabaseVersionError(2, 1));

  expect(screen.getByText(/saved by a newer version of Platemark/)).toBeOnTheScreen();
});
