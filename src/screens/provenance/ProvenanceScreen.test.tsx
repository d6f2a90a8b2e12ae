import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { StorageFullError } from '@/domain/errors';
import type { FakeDevice } from '@test/fakes/fakeDevice';
import {
  createCitation,
  createCitationLink,
  createItemRecord,
  createProvenanceEntry,
} from '@test/fixtures/records';
import { listDisplayedSources, moveEntry, openProvenance } from '@test/provenanceActions';
import { getStoredRecord } from '@test/recordActions';
import { renderApp } from '@test/renderApp';
import { fillField, flushUpdates, pressButton } from '@test/userActions';

const STORAGE_FULL_MESSAGE = 'Could not save — device storage full';

const linkedCitation = createCitation({ work: 'The Mapping of the World' });
const unlinkedCitation = createCitation({ work: 'Maps of Iceland' });
const record = createItemRecord(
  { title: 'Islandia' },
  {
    provenanceEntries: ['Auction', 'Fair'].map((source) => createProvenanceEntry({ source })),
    citationLinks: [createCitationLink(linkedCitation)],
  },
);

let device: FakeDevice;

beforeEach(async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  device = await renderApp({ records: [record], citations: [linkedCitation, unlinkedCitation] });
  await openProvenance('Islandia');
});

describe('provenance entries', () => {
  it('shows an edited entry in the list', async () => {
    await pressButton('Auction');
    await fillField('Date', '1987');
    await fillField('Price paid', '£1,900');
    await pressButton('Save');

    expect(await screen.findByText('1987 · £1,900')).toBeOnTheScreen();
  });

  it('deletes an entry after confirmation', async () => {
    await pressButton('Auction');
    await pressButton('Delete this source');
    await pressButton('Delete');

    expect(getStoredRecord(device).provenanceEntries).toMatchObject([{ source: 'Fair' }]);
  });

  it('shows an error for a price that is no amount', async () => {
    await pressButton('Auction');
    await fillField('Price paid', 'gift');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/can’t be read as an amount/);
  });

  it('keeps the form open when the save fails', async () => {
    await pressButton('Add a source');
    await fillField('Source', 'Private library');
    device.database.failNextWrite(new StorageFullError());
    await pressButton('Save');

    expect(screen.getByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Private library')).toBeOnTheScreen();
  });

  it('moves an entry down by its accessibility action', async () => {
    await moveEntry('Auction', 'moveDown');

    await waitFor(() => expect(listDisplayedSources()).toEqual(['Fair', 'Auction']));
  });

  it('keeps the order and says why when a move fails', async () => {
    device.database.failNextWrite(new StorageFullError());
    await moveEntry('Auction', 'moveDown');

    expect(screen.getByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
    expect(listDisplayedSources()).toEqual(['Auction', 'Fair']);
  });
});

describe('citation links', () => {
  it('links a citation from the library', async () => {
    await pressButton('Add a citation');
    await pressButton(/^Maps of Iceland/);

    expect(getStoredRecord(device).citationLinks).toContainEqual(
      createCitationLink(unlinkedCitation),
    );
  });

  it('does not offer a citation that is already linked', async () => {
    await pressButton('Add a citation');

    const picker = within(screen.getByLabelText('Cite a Work'));
    await picker.findByText('Maps of Iceland');
    expect(picker.queryByText('The Mapping of the World')).not.toBeOnTheScreen();
  });

  it('adds a standard reference to the library when it is picked', async () => {
    await pressButton('Add a citation');
    await pressButton(/^Ortelius Atlas Maps/);

    const { citationId } = getStoredRecord(device).citationLinks[1];
    expect(device.database.citations.get(citationId)?.work).toBe('Ortelius Atlas Maps');
  });

  it('links a citation that is created on the spot', async () => {
    await pressButton('Add a citation');
    await pressButton('New citation');
    await fillField('Work', 'Kortasaga Íslands');
    await fillField('Year', '1971');
    await pressButton('Save and cite');

    expect(
      await screen.findByRole('button', { name: 'Kortasaga Íslands, 1971' }),
    ).toBeOnTheScreen();
  });

  it('stores a page and number on the link and not on the citation', async () => {
    await pressButton(/^The Mapping of the World/);
    await fillField('Page or plate', '144');
    await fillField('Catalogue no.', '122');
    await pressButton('Save');

    expect(await screen.findByText(/1983 · p\. 144, no\. 122$/)).toBeOnTheScreen();
    expect(device.database.citations.get(linkedCitation.id)).toEqual(linkedCitation);
  });

  it('unlinks a citation without deleting it', async () => {
    await pressButton(/^The Mapping of the World/);
    await pressButton('Unlink from this sheet');
    await pressButton('Unlink');

    expect(await screen.findByText(/^No citations yet/)).toBeOnTheScreen();
    expect(device.database.citations.has(linkedCitation.id)).toBe(true);
  });
});

describe('valuation', () => {
  it('dates a first valuation today', async () => {
    await pressButton('Add a valuation');
    await fillField('Value', 'EUR 9.000');
    await pressButton('Save');

    expect(getStoredRecord(device).item.valuation).toEqual({
      amountMinor: 900_000,
      currency: 'EUR',
      date: expect.stringContaining('November 2026'),
    });
  });
});

describe('typed notes', () => {
  const REMARKS = 'Ask for the invoice';

  beforeEach(() => fillField('General remarks', REMARKS));

  async function blurRemarks() {
    fireEvent(screen.getByDisplayValue(REMARKS), 'blur');
    await flushUpdates();
  }

  it('are not written on a keystroke', () => {
    expect(getStoredRecord(device).notes.remarks).toBeNull();
  });

  it('are saved when the field loses focus', async () => {
    await blurRemarks();

    expect(getStoredRecord(device).notes.remarks).toBe(REMARKS);
  });

  it('are saved when the app goes to the background', async () => {
    await act(async () => {
      for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
        listener('background');
      }
    });
    await flushUpdates();

    expect(getStoredRecord(device).notes.remarks).toBe(REMARKS);
  });

  it('show in Detail after leaving the screen', async () => {
    await pressButton('Back');

    expect(await screen.findByText(REMARKS)).toBeOnTheScreen();
  });

  it('stay in the field when the save on leaving fails', async () => {
    device.database.failNextWrite(new StorageFullError());
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(REMARKS)).toBeOnTheScreen();
  });

  it('can be saved again after a failure', async () => {
    device.database.failNextWrite(new StorageFullError());
    await blurRemarks();
    await pressButton('Save notes again');

    expect(getStoredRecord(device).notes.remarks).toBe(REMARKS);
  });
});
