import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { StorageFullError } from '@/domain/errors';
import { createCompleteRecord, createPhoto } from '@test/fixtures/records';
import { renderApp, restartApp } from '@test/renderApp';
import { fillField, flushUpdates, openItem, pressButton, pressControl } from '@test/userActions';

const SEARCH_LABEL = 'Search titles, makers, places';
const islandia = createCompleteRecord(
  { title: 'Islandia', favorite: true },
  { photos: [createPhoto()] },
);
const guiana = createCompleteRecord(
  { title: 'Guiana', yearFrom: 1635, century: 17, cartographer: 'Willem Blaeu' },
  { photos: [createPhoto()] },
);
let device;

function getCardTitles() {
  return screen
    .queryAllByTestId('item-card')
    .map((card) => card.props.accessibilityLabel.split(',')[0]);
}

beforeEach(async () => {
  device = await renderApp({ records: [islandia, guiana] });
});

it('shows the date, maker and grade on a card', async () => {
  const card = await screen.findByRole('button', { name: 'Guiana' });

  expect(within(card).getByText('1635 · Willem Blaeu')).toBeOnTheScreen();
  expect(within(card).getByText('Fine')).toBeOnTheScreen();
});

it('narrows the list and the count to a search', async () => {
  await fillField(SEARCH_LABEL, 'blaeu');

  expect(await screen.findByText('1 of 2 items')).toBeOnTheScreen();
  expect(getCardTitles()).toEqual(['Guiana']);
});

it('keeps the previous results while a search runs', async () => {
  await screen.findByText('Guiana');
  device.repositories.search.listSummaries = () => new Promise(() => {});

  fireEvent.changeText(screen.getByRole('searchbox'), 'blaeu');
  await flushUpdates();

  expect(getCardTitles()).toHaveLength(2);
});

it('clears both the filter and the search when nothing matches', async () => {
  await pressControl('radio', 'Favorites');
  await fillField(SEARCH_LABEL, 'blaeu');
  await screen.findByText('No items match');

  await pressButton('Clear filter');

  await waitFor(() => expect(getCardTitles()).toHaveLength(2));
});

it('remembers the sort after a restart', async () => {
  await pressButton('Sort: Recently added');
  await pressControl('radio', 'Title');

  await restartApp(device);

  await waitFor(() => expect(getCardTitles()).toEqual(['Guiana', 'Islandia']));
});

it('remembers the layout after a restart', async () => {
  await pressButton('Show as gallery');

  await restartApp(device);

  expect(await screen.findByRole('button', { name: 'Show as list' })).toBeOnTheScreen();
});

it('counts an item as a favorite after a tap on its star', async () => {
  await pressControl('checkbox', 'Favorite Guiana');

  expect(await screen.findByRole('radio', { name: 'Favorites, 2' })).toBeOnTheScreen();
});

it('renders only the card whose star was tapped', async () => {
  await screen.findByText('Guiana');
  // Each render of a card resolves the URI of its thumbnail.
  const getUri = jest.spyOn(device.photoStorage, 'getUri');

  await pressControl('checkbox', 'Favorite Guiana');
  await screen.findByRole('checkbox', { name: 'Favorite Guiana', checked: true });

  expect(getUri.mock.calls).toEqual([[guiana.photos[0].thumbnailName]]);
});

it('says why a star could not be saved', async () => {
  device.database.failNextWrite(new StorageFullError());

  await pressControl('checkbox', 'Favorite Guiana');

  expect(await screen.findByText('Could not save — device storage full')).toBeOnTheScreen();
});

it('returns to All when the last item of the selected century is deleted', async () => {
  await pressControl('radio', '17th');
  await openItem('Guiana');

  await pressButton('Delete this sheet');
  await pressButton('Delete');

  expect(await screen.findByRole('radio', { name: 'All', checked: true })).toBeOnTheScreen();
});
