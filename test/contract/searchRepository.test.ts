import { setItemFields } from '@/domain/records/recordUpdates';
import type { Repositories } from '@/repositories/repositories';
import {
  createCitation,
  createCitationLink,
  createCompleteRecord,
  createItemRecord,
  createPhoto,
} from '@test/fixtures/records';

import { REPOSITORY_IMPLEMENTATIONS } from './implementations';

const citation = createCitation();
const frontPhoto = createPhoto();
const typus = createCompleteRecord(
  {
    title: 'TYPVS ORBIS TERRARVM',
    favorite: true,
    inventoryNumber: 'M-012',
    createdAt: '2026-01-01T00:00:00.000Z',
  },
  {
    photos: [createPhoto({ role: 'back' }), frontPhoto],
    citationLinks: [createCitationLink(citation, { catalogueNo: '122' })],
  },
);
const france = createCompleteRecord(
  {
    title: '[Île de France]',
    yearFrom: 1711,
    century: 18,
    cartographer: 'Delisle',
    engraver: 'Desrosiers',
    createdAt: '2026-03-01T00:00:00.000Z',
  },
  { condition: { finalGrade: 'Mint' }, notes: { remarks: 'Wedding present' } },
);
const chart = createItemRecord({
  title: 'chart of the Zuiderzee',
  unsigned: true,
  depictedRegion: 'Holland',
  createdAt: '2026-02-01T00:00:00.000Z',
});

function getIds(records) {
  return records.map((record) => record.item.id);
}

describe.each(REPOSITORY_IMPLEMENTATIONS)('SearchRepository on $name', ({ openRepositories }) => {
  let repositories: Repositories;

  async function listIds(query, page = { offset: 0, limit: 10 }) {
    const summaries = await repositories.search.listSummaries(
      { filter: 'all', searchText: '', sort: 'title', ...query },
      page,
    );
    return summaries.map((summary) => summary.itemId);
  }

  beforeEach(async () => {
    repositories = await openRepositories();
    await repositories.citations.putCitation(citation);
    await repositories.items.insertRecords([typus, france, chart]);
  });

  it('returns the card fields of an item', async () => {
    const summaries = await repositories.search.listSummaries(
      { filter: 'favorites', searchText: '', sort: 'title' },
      { offset: 0, limit: 1 },
    );

    expect(summaries).toEqual([
      {
        itemId: typus.item.id,
        title: 'TYPVS ORBIS TERRARVM',
        dateLabel: '1590',
        makerLabel: 'Abraham Ortelius',
        grade: 'Fine',
        thumbnailName: frontPhoto.thumbnailName,
        favorite: true,
        isIncomplete: false,
      },
    ]);
  });

  it.each([
    ['recent', [france, chart, typus]],
    ['title', [chart, france, typus]],
    ['oldest', [typus, france, chart]],
    ['newest', [france, typus, chart]],
    ['maker', [typus, france, chart]],
    ['grade', [france, typus, chart]],
  ])('sorts by %s with missing values last', async (sort, expectedRecords) => {
    expect(await listIds({ sort })).toEqual(getIds(expectedRecords));
  });

  it.each([
    ['favorites', [typus]],
    ['unsigned', [chart]],
    ['incomplete', [chart]],
    [18, [france]],
  ])('filters by %s', async (filter, expectedRecords) => {
    expect(await listIds({ filter })).toEqual(getIds(expectedRecords));
  });

  it.each([
    ['terrarum typus', [typus]],
    ['ILE', [france]],
    ['rosier', [france]],
    ['holland', [chart]],
    ['m-012', [typus]],
    ['wedding', [france]],
    ['shirley 122', [typus]],
    ['ty%us', []],
    ['typus delisle', []],
  ])('searches for "%s"', async (searchText, expectedRecords) => {
    expect(await listIds({ searchText })).toEqual(getIds(expectedRecords));
  });

  it('combines a search with a filter', async () => {
    expect(await listIds({ searchText: 'plantin', filter: 18 })).toEqual(getIds([france]));
  });

  it('returns the requested page', async () => {
    expect(await listIds({}, { offset: 1, limit: 1 })).toEqual(getIds([france]));
  });

  it('lists every item ID in sort order', async () => {
    expect(await repositories.search.listItemIds('title')).toEqual(getIds([chart, france, typus]));
  });

  it('counts the matches of a search', async () => {
    expect(
      await repositories.search.countMatches({
        filter: 'all',
        searchText: 'plantin',
        sort: 'title',
      }),
    ).toBe(2);
  });

  it('counts the items of each filter', async () => {
    expect(await repositories.search.getFilterCounts()).toEqual({
      all: 3,
      favorites: 1,
      unsigned: 1,
      incomplete: 1,
      centuries: [
        { century: 16, count: 1 },
        { century: 18, count: 1 },
      ],
    });
  });

  it('moves an updated item between counts', async () => {
    await repositories.items.updateRecord(
      france.item.id,
      setItemFields({ century: 16, publisher: null }),
    );

    expect(await repositories.search.getFilterCounts()).toMatchObject({
      all: 3,
      incomplete: 2,
      centuries: [{ century: 16, count: 2 }],
    });
  });

  it('removes a deleted item from the counts', async () => {
    await repositories.items.deleteRecords([typus.item.id]);

    expect(await repositories.search.getFilterCounts()).toMatchObject({
      all: 2,
      favorites: 0,
      centuries: [{ century: 18, count: 1 }],
    });
  });

  it.each(['Typus orbis', 'Typus Orbis Terrarum cum privilegio'])(
    'finds the item that is similar to "%s"',
    async (title) => {
      expect(await repositories.search.findSimilarItem(title, 'new-item')).toMatchObject({
        itemId: typus.item.id,
      });
    },
  );

  it.each(['Typ', 'Orbis maritimus'])('finds no item that is similar to "%s"', async (title) => {
    expect(await repositories.search.findSimilarItem(title, 'new-item')).toBeNull();
  });

  it('does not report an item as similar to itself', async () => {
    expect(await repositories.search.findSimilarItem('Typus orbis', typus.item.id)).toBeNull();
  });

  it('suggests the most used value first', async () => {
    expect(await repositories.search.listSuggestions(['cartographer', 'publisher'], '', 2)).toEqual(
      ['Plantin', 'Abraham Ortelius'],
    );
  });

  it('suggests only the values that match the typed text', async () => {
    expect(await repositories.search.listSuggestions(['cartographer'], 'ORTEL', 5)).toEqual([
      'Abraham Ortelius',
    ]);
  });
});
