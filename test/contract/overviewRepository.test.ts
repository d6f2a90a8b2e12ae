import { buildOverview, TOP_MAKER_COUNT } from '@/domain/overview/collectionOverview';
import { setItemFields } from '@/domain/records/recordUpdates';
import type { ItemRecord } from '@/domain/records/types';
import type { Repositories } from '@/repositories/repositories';
import {
  createCompleteRecord,
  createItemRecord,
  createProvenanceEntry,
} from '@test/fixtures/records';

import { REPOSITORY_IMPLEMENTATIONS } from './implementations';

function createValuedRecord(amountMinor: number, currency: string) {
  return createItemRecord({ valuation: { amountMinor, currency, date: null } });
}

describe.each(REPOSITORY_IMPLEMENTATIONS)('overview repository: $name', ({ openRepositories }) => {
  let repositories: Repositories;

  beforeEach(async () => {
    repositories = await openRepositories();
  });

  async function readOverview() {
    return buildOverview(await repositories.overview.getAggregates());
  }

  async function readOverviewOf(records: ItemRecord[]) {
    await repositories.items.insertRecords(records);
    return readOverview();
  }

  it('has no counts or totals for an empty collection', async () => {
    expect(await readOverview()).toMatchObject({
      itemCount: 0,
      oldestItem: null,
      topMakers: [],
      valuationTotals: [],
      pricePaidTotals: [],
    });
  });

  it('counts all items and the incomplete ones', async () => {
    const overview = await readOverviewOf([
      createCompleteRecord(),
      createItemRecord(),
      createItemRecord({ favorite: true }),
    ]);

    expect(overview).toMatchObject({ itemCount: 3, incompleteCount: 2 });
  });

  it('reports the century, grade and missing fields of a group', async () => {
    await repositories.items.insertRecords([createCompleteRecord({ publisher: null })]);

    expect((await repositories.overview.getAggregates()).groups).toEqual([
      { century: 16, grade: 'Fine', missingFields: ['publisher'], itemCount: 1 },
    ]);
  });

  it('reports a missing century and grade as null', async () => {
    await repositories.items.insertRecords([createItemRecord()]);

    expect((await repositories.overview.getAggregates()).groups).toMatchObject([
      { century: null, grade: null },
    ]);
  });

  it('moves an updated item to its new century', async () => {
    const record = createItemRecord({ century: 16 });
    await repositories.items.insertRecords([record]);

    await repositories.items.updateRecord(record.item.id, setItemFields({ century: 17 }));

    expect((await readOverview()).centuryCounts.slice(0, 2)).toEqual([
      { century: 16, count: 0 },
      { century: 17, count: 1 },
    ]);
  });

  it('no longer counts a deleted item', async () => {
    const emptyOverview = await readOverview();
    const record = createCompleteRecord();
    await repositories.items.insertRecords([record]);

    await repositories.items.deleteRecords([record.item.id]);

    expect(await readOverview()).toEqual(emptyOverview);
  });

  it('finds the oldest item among those that have a year', async () => {
    const oldest = createCompleteRecord({ title: 'Typus Orbis', yearFrom: 1570 });

    const overview = await readOverviewOf([
      createItemRecord({ century: 16 }),
      createCompleteRecord(),
      oldest,
    ]);

    expect(overview.oldestItem).toEqual({
      itemId: oldest.item.id,
      title: 'Typus Orbis',
      year: 1570,
    });
  });

  it('compares exact dates within the oldest year', async () => {
    const overview = await readOverviewOf([
      createCompleteRecord({ title: 'October', dateKind: 'exact', dateExact: '1590-10-01' }),
      createCompleteRecord({ title: 'May', dateKind: 'exact', dateExact: '1590-05-20' }),
    ]);

    expect(overview.oldestItem?.title).toBe('May');
  });

  it('counts each maker per field, most frequent first', async () => {
    const overview = await readOverviewOf([
      createItemRecord({ cartographer: 'Blaeu', publisher: 'Blaeu' }),
      createItemRecord({ engraver: 'Gerritsz', publisher: 'Blaeu' }),
    ]);

    expect(overview.topMakers).toEqual([
      { name: 'Blaeu', field: 'publisher', count: 2 },
      { name: 'Blaeu', field: 'cartographer', count: 1 },
      { name: 'Gerritsz', field: 'engraver', count: 1 },
    ]);
  });

  it.each(['Not stated', 'not stated'])('does not count "%s" as a maker', async (publisher) => {
    expect((await readOverviewOf([createItemRecord({ publisher })])).topMakers).toEqual([]);
  });

  it('limits the makers to TOP_MAKER_COUNT', async () => {
    const records = Array.from({ length: TOP_MAKER_COUNT + 1 }, (_, index) =>
      createItemRecord({ cartographer: `Maker ${index}` }),
    );

    expect((await readOverviewOf(records)).topMakers).toHaveLength(TOP_MAKER_COUNT);
  });

  it('never adds valuations in different currencies', async () => {
    const overview = await readOverviewOf([
      createValuedRecord(700, 'EUR'),
      createValuedRecord(100, 'GBP'),
      createValuedRecord(250, 'GBP'),
    ]);

    expect(overview.valuationTotals).toEqual([
      { total: { amountMinor: 350, currency: 'GBP' }, count: 2 },
      { total: { amountMinor: 700, currency: 'EUR' }, count: 1 },
    ]);
  });

  it('counts a valuation of zero, but not a missing one', async () => {
    const overview = await readOverviewOf([createValuedRecord(0, 'EUR'), createItemRecord()]);

    expect(overview.valuationTotals).toEqual([
      { total: { amountMinor: 0, currency: 'EUR' }, count: 1 },
    ]);
  });

  it('totals only the priced purchases of the collector', async () => {
    const price = { amountMinor: 500, currency: 'EUR' };
    const earlierSale = createProvenanceEntry({ price: { amountMinor: 90, currency: 'EUR' } });
    const purchase = createProvenanceEntry({ price, isAcquisition: true });
    const gift = createProvenanceEntry({ isAcquisition: true });

    const overview = await readOverviewOf([
      createItemRecord({}, { provenanceEntries: [earlierSale, purchase] }),
      createItemRecord({}, { provenanceEntries: [gift] }),
    ]);

    expect(overview.pricePaidTotals).toEqual([{ total: price, count: 1 }]);
  });
});
