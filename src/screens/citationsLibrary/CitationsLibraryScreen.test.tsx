import { screen, waitFor } from '@testing-library/react-native';

import { createCitation, createCitationLink, createItemRecord } from '@test/fixtures/records';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton } from '@test/userActions';

describe('an empty library', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('Citations Library');
    await screen.findByText('Your library is empty');
    await pressButton('Add a citation');
  });

  it('adds a standard reference that is suggested while typing', async () => {
    await fillField('Work', 'ortel');
    await pressButton(/^Ortelius Atlas Maps/);
    await pressButton('Save');

    expect(await screen.findByText('Not used by any item yet')).toBeOnTheScreen();
    expect(screen.getByText('Marcel van den Broecke, 1996')).toBeOnTheScreen();
  });

  it('refuses a citation without a work', async () => {
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Give the title of the work.');
  });
});

describe('a library with citations', () => {
  beforeEach(async () => {
    const citation = createCitation({ work: 'The Mapping of the World' });
    await renderApp({
      citations: [citation, createCitation({ work: 'Atlantes Neerlandici', author: 'Koeman' })],
      records: [
        createItemRecord({ title: 'Islandia' }, { citationLinks: [createCitationLink(citation)] }),
      ],
    });
    await pressButton('Citations Library');
  });

  it('lists only the citations that match the search', async () => {
    await fillField('Search authors and works', 'koeman');

    await waitFor(() =>
      expect(screen.queryByText('The Mapping of the World')).not.toBeOnTheScreen(),
    );
    expect(screen.getByText('Atlantes Neerlandici')).toBeOnTheScreen();
  });

  it('opens an item from its thumbnail', async () => {
    await pressButton('Open Islandia');

    expect(await screen.findByRole('heading', { name: 'Islandia' })).toBeOnTheScreen();
  });

  it('opens an item from the screen of a citation', async () => {
    await pressButton(/^The Mapping of the World/);
    await pressButton('Islandia');

    expect(await screen.findByRole('heading', { name: 'Islandia' })).toBeOnTheScreen();
  });

  it('says how many items an edit affects', async () => {
    await pressButton(/^The Mapping of the World/);
    await pressButton('Edit this citation');

    expect(screen.getByText('Changes affect 1 item')).toBeOnTheScreen();
  });

  it('shows an edit after returning to the list', async () => {
    await pressButton(/^The Mapping of the World/);
    await pressButton('Edit this citation');
    await fillField('Year', '2001');
    await pressButton('Save');
    await pressButton('Back');

    expect(await screen.findByText('Rodney W. Shirley, 2001')).toBeOnTheScreen();
  });
});
