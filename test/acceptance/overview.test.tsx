import { screen } from '@testing-library/react-native';

import type { ItemRecord } from '@/domain/records/types';
import { createCompleteRecord, createItemRecord } from '@test/fixtures/records';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const RECORDS = [
  createCompleteRecord({
    title: 'Islandia',
    valuation: { amountMinor: 500_000, currency: 'EUR', date: null },
  }),
  createCompleteRecord({
    title: 'Africae nova descriptio',
    yearFrom: 1635,
    century: 17,
    valuation: { amountMinor: 120_000, currency: 'GBP', date: null },
  }),
  createItemRecord({ title: 'Chart of the Baltic' }),
];

async function openOverview(records: ItemRecord[]) {
  await renderApp({ records });
  await pressButton('Overview');
}

describe('Overview', () => {
  it('offers to add a sheet when the collection is empty', async () => {
    await openOverview([]);

    expect(await screen.findByText('Nothing to chart yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add a sheet' })).toBeOnTheScreen();
  });

  it('says that nothing is missing when the only item is complete', async () => {
    await openOverview([createCompleteRecord()]);

    expect(await screen.findByText('None. Every record is complete.')).toBeOnTheScreen();
  });

  it('names each figure and bar for screen readers', async () => {
    await openOverview(RECORDS);

    expect(await screen.findByLabelText('Items: 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('18th century: 0 items')).toBeOnTheScreen();
    expect(screen.getByLabelText('Fine: 2 items')).toBeOnTheScreen();
    expect(screen.getByLabelText('Abraham Ortelius, Cartographer: 2 items')).toBeOnTheScreen();
    expect(screen.getByLabelText('Provenance: 1 item')).toBeOnTheScreen();
  });

  it('shows one valuation per currency, with the unvalued items apart', async () => {
    await openOverview(RECORDS);

    expect(await screen.findByText('€5,000')).toBeOnTheScreen();
    expect(screen.getByText('£1,200')).toBeOnTheScreen();
    expect(screen.getByText('1 item has no valuation.')).toBeOnTheScreen();
  });

  it.each([
    ['17th century: 1 item', 'Africae nova descriptio'],
    ['Complete: 67%', 'Chart of the Baltic'],
    ['1 incomplete item', 'Chart of the Baltic'],
  ])('opens the Dashboard on the items behind "%s"', async (buttonName, expectedTitle) => {
    await openOverview(RECORDS);

    await pressButton(buttonName);

    expect(await screen.findByText('1 of 3 items')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('opens the oldest sheet', async () => {
    await openOverview(RECORDS);

    await pressButton('Oldest: 1590');

    expect(await screen.findByRole('heading', { name: 'Islandia' })).toBeOnTheScreen();
  });
});
