import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { screen, waitFor, within } from '@testing-library/react-native';

import { openSqliteDatabase } from '@/repositories/sqlite/openSqliteDatabase';
import { FakeDevice } from '@test/fakes/fakeDevice';
import {
  createCitation,
  createCitationLink,
  createCompleteRecord,
  createItemRecord,
  createProvenanceEntry,
} from '@test/fixtures/records';
import { NodeSqlConnection } from '@test/nodeSqlConnection';
import { listDisplayedSources, moveEntry, openProvenance } from '@test/provenanceActions';
import { launchApp, renderApp } from '@test/renderApp';
import { fillField, openItem, pressButton, pressControl } from '@test/userActions';

describe('acceptance check 9: reorder', () => {
  let databaseDirectory: string;
  let connection: NodeSqlConnection;

  beforeEach(() => {
    databaseDirectory = mkdtempSync(join(tmpdir(), 'platemark-'));
  });

  afterEach(() => {
    closeApp();
    rmSync(databaseDirectory, { recursive: true });
  });

  async function openDevice() {
    connection = new NodeSqlConnection(join(databaseDirectory, 'catalog.db'));
    const device = new FakeDevice();
    device.repositories = (await openSqliteDatabase(connection)).repositories;
    return device;
  }

  function closeApp() {
    screen.unmount();
    connection.closeConnection();
  }

  it('keeps the last entry at the top after the database file is reopened', async () => {
    const provenanceEntries = ['Library', 'Auction', 'Fair'].map((source) =>
      createProvenanceEntry({ source }),
    );
    const device = await openDevice();
    await device.storeData({
      records: [createItemRecord({ title: 'Islandia' }, { provenanceEntries })],
    });
    await launchApp(device);
    await openProvenance('Islandia');

    await moveEntry('Fair', 'moveUp');
    await waitFor(() => expect(listDisplayedSources()[1]).toBe('Fair'));
    await moveEntry('Fair', 'moveUp');
    await waitFor(() => expect(listDisplayedSources()[0]).toBe('Fair'));
    closeApp();
    await launchApp(await openDevice());
    await openProvenance('Islandia');

    expect(listDisplayedSources()).toEqual(['Fair', 'Library', 'Auction']);
  });
});

describe('acceptance check 10: citation deletion', () => {
  const TITLES = ['Islandia', 'Africa'];

  beforeEach(async () => {
    const citation = createCitation({ work: 'Ortelius Atlas Maps' });
    const citationLinks = [createCitationLink(citation)];
    const records = TITLES.map((title) => createItemRecord({ title }, { citationLinks }));
    await renderApp({ records, citations: [citation] });
    await pressButton('Citations Library');
    await pressButton(/^Ortelius Atlas Maps/);
    await pressButton('Delete this citation');
  });

  it('warns that 2 items use the citation', () => {
    expect(screen.getByText(/^“Ortelius Atlas Maps” is used by 2 items/)).toBeOnTheScreen();
  });

  it.each(TITLES)('leaves %s with no link', async (title) => {
    await pressButton('Delete');
    await screen.findByText('Your library is empty');
    await pressButton('Back');
    await openProvenance(title);

    expect(screen.getByText(/^No citations yet/)).toBeOnTheScreen();
  });
});

describe('filling the last missing field', () => {
  beforeEach(async () => {
    const record = createCompleteRecord({ title: 'Islandia' }, { provenanceEntries: [] });
    await renderApp({ records: [record, createItemRecord({ title: 'Africa' })] });
    await screen.findByRole('radio', { name: 'Incomplete, 2' });
    await openItem('Islandia');
    await pressButton('Add missing provenance');
    await fillField('Source', 'Map fair, Paris');
    await pressButton('Save');
    await pressButton('Back');
    await pressButton('Back');
  });

  it('clears the incomplete dot', () => {
    const card = screen.getByRole('button', { name: 'Islandia' });

    expect(within(card).queryByText('Incomplete')).not.toBeOnTheScreen();
  });

  it('lowers the Incomplete count', () => {
    expect(screen.getByRole('radio', { name: 'Incomplete, 1' })).toBeOnTheScreen();
  });
});

describe('a sheet bought at a fair', () => {
  it('counts as a purchase when its source is added later', async () => {
    await renderApp({ records: [createItemRecord({ title: 'Islandia' })] });
    await openItem('Islandia');

    await pressButton('Add missing provenance');

    expect(await screen.findByRole('switch', { name: 'Your purchase' })).toBeChecked();
  });

  it('is stored with its photo, title, dealer and price after nine taps and one Save', async () => {
    const device = await renderApp();

    await pressButton('Add a sheet');
    await pressButton('Add front photo');
    await pressButton('Camera');
    await fillField('Title', 'Islandia');
    await pressControl('tab', /Provenance/);
    await pressButton('Add a source');
    // Not a tap: the field opens focused.
    await fillField('Source', 'Map fair, Paris');
    await fillField('Price paid', '1 250,50 €');
    await pressButton('Done');
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Edit' });

    const { records } = await device.repositories.collection.readCollection();
    const price = { amountMinor: 125_050, currency: 'EUR' };
    expect(records).toMatchObject([
      {
        item: { title: 'Islandia' },
        photos: [{ role: 'front' }],
        provenanceEntries: [{ source: 'Map fair, Paris', price, isAcquisition: true }],
      },
    ]);
  });
});
