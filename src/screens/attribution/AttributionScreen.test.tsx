import { screen, within } from '@testing-library/react-native';

import { StorageFullError } from '@/domain/errors';
import type { Item } from '@/domain/records/types';
import { renderWorkspace, saveComparison, startComparison } from '@test/attributionActions';
import { createCitation, createComparison, createItemRecord } from '@test/fixtures/records';
import { getStoredRecord } from '@test/recordActions';
import { fillField, pressButton, pressControl } from '@test/userActions';

function createComparedRecord(itemFields: Partial<Item> = {}) {
  return createItemRecord(itemFields, {
    comparisons: [createComparison({ candidateMaker: 'Blaeu' })],
  });
}

describe('comparisons', () => {
  it('stores every field of a new comparison', async () => {
    const record = createItemRecord();
    const citation = createCitation({ work: 'Dutch Lettering' });
    const device = await renderWorkspace(record, { citations: [citation] });

    await startComparison('Hatched coasts');
    await pressControl('radio', 'Printing style');
    await fillField('Compared with', 'Atlas Novus');
    await pressButton('Link a citation');
    await pressButton(/^Dutch Lettering/);
    await fillField('Candidate maker', 'Blaeu');
    await pressControl('radio', 'Consistent');
    await saveComparison();

    expect(getStoredRecord(device).comparisons).toMatchObject([
      {
        featureType: 'printingStyle',
        observation: 'Hatched coasts',
        referenceText: 'Atlas Novus',
        citationId: citation.id,
        candidateMaker: 'Blaeu',
        result: 'consistent',
      },
    ]);
  });

  it('lists a new comparison first', async () => {
    await renderWorkspace(createComparedRecord());

    await startComparison('Hatched coasts');
    await pressControl('radio', 'Printing style');
    await saveComparison();

    const [firstButton] = screen.getAllByRole('button', { name: /^Edit comparison/ });
    expect(firstButton).toHaveAccessibleName('Edit comparison: Printing style');
  });

  it('shows the cited work on the card', async () => {
    const citation = createCitation({ work: 'Dutch Lettering' });
    const comparisons = [createComparison({ citationId: citation.id })];

    await renderWorkspace(createItemRecord({}, { comparisons }), { citations: [citation] });

    expect(await screen.findByText('Dutch Lettering')).toBeOnTheScreen();
  });

  it('refuses a comparison without an observation', async () => {
    await renderWorkspace(createItemRecord());
    await startComparison(' ');

    await pressButton('Save Comparison');

    expect(screen.getByRole('alert')).toHaveTextContent('Say what you see on this sheet.');
  });

  it('keeps the form open when storage is full', async () => {
    const device = await renderWorkspace(createItemRecord());
    await startComparison('Hatched coasts');
    device.database.failNextWrite(new StorageFullError());

    await pressButton('Save Comparison');

    expect(await screen.findByText('Could not save — device storage full')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Hatched coasts')).toBeOnTheScreen();
  });

  it('updates the evidence after an edit', async () => {
    await renderWorkspace(createComparedRecord());

    await pressButton('Edit comparison: Cartouche · Blaeu');
    await pressControl('radio', 'Inconsistent');
    await saveComparison();

    expect(screen.getByRole('button', { name: 'Blaeu, 1 inconsistent' })).toBeOnTheScreen();
  });

  it('returns to the empty state after the last comparison is deleted', async () => {
    await renderWorkspace(createComparedRecord());

    await pressButton('Edit comparison: Cartouche · Blaeu');
    await pressButton('Delete this comparison');
    await pressButton('Delete');

    expect(await screen.findByText('Who made this sheet?')).toBeOnTheScreen();
  });
});

describe('setting the cartographer', () => {
  it('sets the selected candidate after a confirmation', async () => {
    await renderWorkspace(createComparedRecord());

    await pressButton('Blaeu, 1 consistent');
    await pressButton('Set');

    expect(await screen.findByLabelText('Blaeu, cartographer, 1 consistent')).toBeOnTheScreen();
  });

  it('names the cartographer who would be replaced', async () => {
    await renderWorkspace(createComparedRecord({ cartographer: 'Hondius' }));

    await pressButton('Blaeu, 1 consistent');

    expect(screen.getByText(/^Blaeu will replace Hondius/)).toBeOnTheScreen();
  });

  it('never sets it from the evidence alone', async () => {
    const record = createComparedRecord();
    const device = await renderWorkspace(record);

    await startComparison('Hatched coasts');
    await fillField('Candidate maker', 'Blaeu');
    await pressControl('radio', 'Consistent');
    await saveComparison();

    expect(getStoredRecord(device).item.cartographer).toBeNull();
  });
});

describe('style guide', () => {
  function getGuideQueries() {
    return within(screen.getByLabelText('Style Guide'));
  }

  it('lists the styles that fit the date first', async () => {
    await renderWorkspace(createItemRecord({ dateKind: 'year', yearFrom: 1750 }));

    await pressButton('Style guide');

    const headings = getGuideQueries()
      .getAllByRole('heading')
      .map((heading) => heading.props.children);
    expect(headings.slice(1, 5)).toEqual([
      'Fits the Date',
      'Rococo',
      'Other Periods',
      'Banner or tablet',
    ]);
  });

  it('asks for a date when the sheet has none', async () => {
    await renderWorkspace(createItemRecord());

    await pressButton('Style guide');

    expect(screen.getByText('This sheet has no date yet')).toBeOnTheScreen();
  });

  it('starts a comparison with the selected style as its reference', async () => {
    await renderWorkspace(createItemRecord());
    await pressButton('Style guide');
    await pressControl('tab', 'Borders');

    await pressButton('Compare with this style: Piano key');

    expect(screen.getByDisplayValue('Piano key, c. 1810–1870')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Border ornament' })).toBeChecked();
  });

  it('shows the result on a style that has been compared', async () => {
    await renderWorkspace(createItemRecord());
    await pressButton('Style guide');
    await pressButton('Compare with this style: Rococo');
    await fillField('What you see', 'A symmetric frame');
    await pressControl('radio', 'Inconsistent');

    await saveComparison();

    expect(getGuideQueries().getByText('Inconsistent')).toBeOnTheScreen();
  });
});
