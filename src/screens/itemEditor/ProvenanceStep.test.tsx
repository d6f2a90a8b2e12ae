import { screen } from '@testing-library/react-native';

import type { FakeDevice } from '@test/fakes/fakeDevice';
import { createItemRecord, createProvenanceEntry } from '@test/fixtures/records';
import { getStoredRecord } from '@test/recordActions';
import { renderApp } from '@test/renderApp';
import { fillField, openItem, pressButton, pressControl } from '@test/userActions';

const provenanceEntries = ['Auction', 'Fair'].map((source) => createProvenanceEntry({ source }));
const record = createItemRecord({ title: 'Islandia' }, { provenanceEntries });

describe('the Provenance step of a saved item', () => {
  let device: FakeDevice;

  beforeEach(async () => {
    device = await renderApp({ records: [record] });
    await openItem('Islandia');
    await pressButton('Edit');
    await pressControl('tab', /Provenance/);
  });

  it('stores nothing before Save', async () => {
    await pressButton('Move Fair up');

    expect(getStoredRecord(device)).toEqual(record);
  });

  it('stores the order and the notes on Save', async () => {
    await pressButton('Move Fair up');
    await fillField('Attribution notes', 'Latin text on the back');
    await pressButton('Save');

    expect(getStoredRecord(device)).toMatchObject({
      provenanceEntries: [{ source: 'Fair' }, { source: 'Auction' }],
      notes: { attributionNotes: 'Latin text on the back' },
    });
  });

  it('does not mark a further source as the acquisition', async () => {
    await pressButton('Add a source');

    expect(screen.getByRole('switch', { name: 'Your purchase' })).not.toBeChecked();
  });
});
