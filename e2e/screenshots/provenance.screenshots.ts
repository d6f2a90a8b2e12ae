import {
  createCitation,
  createCitationLink,
  createItemRecord,
  createProvenanceEntry,
} from '@test/fixtures/records';

import { test } from '../previewApp';
import { dragEntry, openProvenance } from '../provenanceActions';

test('provenance', async ({ app, page }) => {
  await app.openScenario();
  await openProvenance(app, 'Maris Pacifici');
  await app.captureAllWidths('provenance');
  await app.pressButton(/^Auction, London/);
  await app.captureAllWidths('provenance-entry');
  await app.pressButton('Close');
  await app.pressButton(/^Ortelius Atlas Maps/);
  await app.captureScreen('provenance-link');
  await app.pressButton('Close');
  await app.pressButton('Add a citation');
  await app.captureScreen('citation-picker');
  await app.findByRole('searchbox', 'Search authors and works').fill('Mapmakers');
  await app.captureScreen('citation-picker-search');
  await app.pressButton('New citation');
  await app.captureScreen('citation-picker-form');
  await app.pressButton(/^Mapmakers of the Sixteenth/);
  await app.pressButton('Save and cite');
  await dragEntry(app, 'Map fair, Paris', 'Auction, London, lot 214');
  await app.captureScreen('provenance-drag');
  await page.mouse.up();
});

test('provenance in Detail and the Editor', async ({ app }) => {
  await app.openScenario();
  await app.openItem('Maris Pacifici');
  await app.pressButton('Provenance & References');
  await app.findByRole('button', /^Ortelius Atlas Maps/).waitFor();
  await app.findByRole('button', 'Delete this sheet').scrollIntoViewIfNeeded();
  await app.captureScreen('detail-provenance');
  await app.pressButton('Edit');
  await app.pressControl('tab', /Provenance/);
  await app.captureAllWidths('editor-provenance');
});

test('provenance of a new sheet', async ({ app }) => {
  await app.openScenario('empty');
  await app.storeRecords([createItemRecord({ title: 'Islandia' })]);
  await openProvenance(app, 'Islandia');
  await app.captureScreen('provenance-empty');
  await app.pressButton('Add a valuation');
  await app.fillField('Value', '4.500 €');
  await app.captureScreen('provenance-valuation');
  await app.pressButton('Save');
  await app.pressButton('Add a source');
  await app.fillField('Price paid', 'gift');
  await app.fillField('Date', '31 February 1990');
  await app.pressButton('Save');
  await app.captureScreen('provenance-entry-errors');
});

test('notes that cannot be saved', async ({ app }) => {
  await app.openScenario('storage-full');
  await openProvenance(app, 'Maris Pacifici');
  await app.fillField('General remarks', 'Ask the dealer for the old invoice.');
  await app.pressButton('Back');
  await app.pressButton('Keep editing');
  await app.findByRole('button', 'Save notes again').scrollIntoViewIfNeeded();
  await app.captureScreen('provenance-notes-error');
});

test('long provenance and citation', async ({ app }) => {
  const longText = 'The library of the Counts of Oettingen-Wallerstein at Schloss Harburg, Bavaria';
  const citation = createCitation({ work: `${longText}. ${longText}`, pagePlate: 'pl. XIV' });
  const entry = createProvenanceEntry({ source: longText, notes: longText, date: 'spring 1985' });
  const record = createItemRecord(
    { title: 'Suevia' },
    {
      provenanceEntries: [entry, createProvenanceEntry()],
      citationLinks: [createCitationLink(citation)],
    },
  );
  await app.openScenario('empty');
  await app.storeRecords([record], [citation]);
  await openProvenance(app, 'Suevia');
  await app.captureScreen('provenance-long');
  await app.pressButton('Back');
  await app.pressButton(/^The library of the Counts/);
  await app.findByRole('button', 'Suevia').waitFor();
  await app.captureScreen('citation-detail-long');
});

test('citations library', async ({ app }) => {
  await app.openScenario();
  await app.pressButton('Citations Library');
  await app.findByRole('button', /^Ortelius Atlas Maps/).waitFor();
  await app.captureAllWidths('citations-library');
  await app.pressButton(/^Ortelius Atlas Maps/);
  await app.findByRole('button', /^Islandia/).waitFor();
  await app.captureAllWidths('citation-detail');
  await app.pressButton('Edit this citation');
  await app.captureScreen('citation-edit');
  await app.pressButton('Close');
  await app.pressButton('Delete this citation');
  await app.captureScreen('citation-delete');
  await app.pressButton('Delete');
  await app.pressButton(/^The Southeast in Early Maps/);
  await app.findByRole('heading', 'Not used by any item yet').waitFor();
  await app.captureScreen('citation-detail-unused');
  await app.pressButton('Back');
  await app.findByRole('searchbox', 'Search authors and works').fill('Tooley');
  await app.captureScreen('citations-library-no-match');
});

test('empty citations library', async ({ app }) => {
  await app.openScenario('empty');
  await app.pressButton('Citations Library');
  await app.captureScreen('citations-library-empty');
  await app.pressButton('Add a citation');
  await app.fillField('Work', 'Mapping');
  await app.captureScreen('citation-new');
});
