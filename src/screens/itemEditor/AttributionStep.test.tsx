import { screen, waitFor } from '@testing-library/react-native';

import { startComparison } from '@test/attributionActions';
import type { FakeDevice } from '@test/fakes/fakeDevice';
import { createItemRecord } from '@test/fixtures/records';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton, pressControl } from '@test/userActions';

describe('the Attribution step of a new item', () => {
  let device: FakeDevice;

  beforeEach(async () => {
    device = await renderApp({ records: [createItemRecord({ title: 'Polus Arcticus' })] });
    await pressButton('Add a sheet');
    await fillField('Title', 'Islandia');
    await fillField('Year', '1590');
    await pressControl('tab', 'Attribution');
  });

  it('saves the attribution with the item', async () => {
    await pressControl('switch', 'Unsigned or uncertain');
    await pressControl('radio', 'Probable');
    await startComparison('Strapwork frame');
    await pressButton('Done');

    await pressButton('Save');

    expect(await screen.findByText('Unsigned · Probable · 1 comparison')).toBeOnTheScreen();
  });

  it('deletes the photo files of a comparison when the item is discarded', async () => {
    await startComparison('Strapwork frame');
    await pressButton('Add photo of this sheet');
    await pressButton('Camera');
    await pressButton('Done');

    await pressButton('Cancel');
    await pressButton('Discard');

    await waitFor(async () => expect(await device.photoStorage.listFileNames()).toEqual([]));
  });

  it('does not offer to replace a cartographer that is only spaces', async () => {
    await startComparison('Strapwork frame');
    await fillField('Candidate maker', 'Blaeu');
    await pressButton('Done');
    await pressControl('tab', 'Makers');
    await fillField('Cartographer', '  ');
    await pressControl('tab', 'Attribution');

    await pressButton('Blaeu, 1 inconclusive');

    expect(screen.getByText(/^Blaeu will be recorded as/)).toBeOnTheScreen();
  });

  it('marks the unsaved date in the style guide', async () => {
    await pressButton('Browse the style guide');

    expect(screen.getByText('This sheet, 1590')).toBeOnTheScreen();
  });
});
