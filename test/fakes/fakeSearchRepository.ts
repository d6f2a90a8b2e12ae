import { groupByKey } from '@/domain/arrays';
import { CENTURIES } from '@/domain/dates/century';
import type { ItemFilter, ItemQuery, ItemSort, Page } from '@/domain/search/itemQuery';
import type { IndexedItemSummary, ItemSummary } from '@/domain/search/itemSummary';
import { buildSimilarTitleQuery } from '@/domain/search/similarTitle';
import { getSuggestionTerms } from '@/domain/suggestions/suggestionTerms';
import { getSearchWords, matchesSearchWords } from '@/domain/text/searchText';
import { compareKeys } from '@/domain/text/sortKey';
import type { SearchRepository } from '@/repositories/repositories';

import type { FakeDatabase } from './fakeDatabase';

export function slicePage<Value>(values: Value[], page: Page) {
  return values.slice(page.offset, page.offset + page.limit);
}

export function omitIndexFields(indexed: IndexedItemSummary): ItemSummary {
  const { century, unsigned, missingFields, searchText, titleSearchText, sortKeys, ...summary } =
    indexed;
  return summary;
}

export function sortSummaries(summaries: IndexedItemSummary[], sort: ItemSort) {
  return summaries.sort((a, b) => compareKeys(a.sortKeys[sort], b.sortKeys[sort]));
}

function matchesFilter(summary: IndexedItemSummary, filter: ItemFilter) {
  if (filter === 'favorites') return summary.favorite;
  if (filter === 'unsigned') return summary.unsigned;
  if (filter === 'incomplete') return summary.isIncomplete;
  return filter === 'all' || summary.century === filter;
}

export function createFakeSearchRepository(database: FakeDatabase): SearchRepository {
  function findMatches({ filter, searchText, sort }: ItemQuery) {
    const words = getSearchWords(searchText);
    return sortSummaries(database.buildSummaries(), sort).filter(
      (summary) => matchesFilter(summary, filter) && matchesSearchWords(summary.searchText, words),
    );
  }

  return {
    listSummaries: async (query, page) => slicePage(findMatches(query), page).map(omitIndexFields),

    listItemIds: async (sort) =>
      sortSummaries(database.buildSummaries(), sort).map(({ itemId }) => itemId),

    countMatches: async (query) => findMatches(query).length,

    async getFilterCounts() {
      const summaries = database.buildSummaries();
      const countItems = (filter: ItemFilter) =>
        summaries.filter((summary) => matchesFilter(summary, filter)).length;
      return {
        all: countItems('all'),
        favorites: countItems('favorites'),
        unsigned: countItems('unsigned'),
        incomplete: countItems('incomplete'),
        centuries: CENTURIES.map((century) => ({ century, count: countItems(century) })).filter(
          ({ count }) => count > 0,
        ),
      };
    },

    async findSimilarItem(title, excludedItemId) {
      const query = buildSimilarTitleQuery(title);
      if (!query) return null;
      const getLengthDifference = (summary: IndexedItemSummary) =>
        Math.abs(summary.titleSearchText.length - query.normalizedTitle.length);
      const [bestMatch] = database
        .buildSummaries()
        .filter(({ itemId }) => itemId !== excludedItemId)
        .filter(
          ({ titleSearchText }) =>
            matchesSearchWords(titleSearchText, query.keywords) ||
            query.normalizedTitle.startsWith(`${titleSearchText} `),
        )
        .sort((a, b) => getLengthDifference(a) - getLengthDifference(b));
      return bestMatch ? omitIndexFields(bestMatch) : null;
    },

    async listSuggestions(fields, searchText, limit) {
      const words = getSearchWords(searchText);
      const terms = [...database.records.values()]
        .flatMap(getSuggestionTerms)
        .filter(
          (term) => fields.includes(term.field) && matchesSearchWords(term.searchText, words),
        );
      return [...groupByKey(terms, (term) => term.value)]
        .sort(
          ([valueA, usesA], [valueB, usesB]) =>
            usesB.length - usesA.length || compareKeys(valueA, valueB),
        )
        .slice(0, limit)
        .map(([value]) => value);
    },
  };
}
