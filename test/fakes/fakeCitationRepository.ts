import {
  detachCitation,
  detachCitationFromDraft,
  getCitationIds,
} from '@/domain/citations/citationReferences';
import { buildCitationKeys, formatCitation } from '@/domain/citations/citationText';
import type { Citation } from '@/domain/records/types';
import { getSearchWords, matchesSearchWords } from '@/domain/text/searchText';
import { compareKeys } from '@/domain/text/sortKey';
import { CITATION_PREVIEW_ITEM_COUNT, type CitationRepository } from '@/repositories/repositories';

import type { FakeDatabase } from './fakeDatabase';
import { omitIndexFields, slicePage, sortSummaries } from './fakeSearchRepository';

export function createFakeCitationRepository(database: FakeDatabase): CitationRepository {
  function findCitingItems(citationId: string) {
    return sortSummaries(database.buildSummaries(), 'title')
      .filter(({ itemId }) => getCitationIds(database.records.get(itemId)!).includes(citationId))
      .map(omitIndexFields);
  }

  function buildUsage(citation: Citation) {
    const items = findCitingItems(citation.id);
    return {
      citation,
      itemCount: items.length,
      previewItems: items.slice(0, CITATION_PREVIEW_ITEM_COUNT),
    };
  }

  return {
    getCitations: async (citationIds) =>
      [...database.citations.values()].filter(({ id }) => citationIds.includes(id)),

    async listCitationUsages(searchText, page) {
      const words = getSearchWords(searchText);
      const citations = [...database.citations.values()]
        .filter((citation) => matchesSearchWords(buildCitationKeys(citation).searchText, words))
        .sort((a, b) => compareKeys(buildCitationKeys(a).sortKey, buildCitationKeys(b).sortKey));
      return slicePage(citations, page).map(buildUsage);
    },

    async getCitationUsage(citationId) {
      const citation = database.citations.get(citationId);
      return citation ? buildUsage(citation) : null;
    },

    listCitingItems: async (citationId, page) => slicePage(findCitingItems(citationId), page),

    async putCitation(citation) {
      database.beginWrite();
      database.citations.set(citation.id, citation);
    },

    async deleteCitation(citationId) {
      database.beginWrite();
      const citation = database.citations.get(citationId);
      if (!citation) return;
      for (const [itemId, record] of database.records) {
        database.records.set(itemId, detachCitation(record, citationId, formatCitation(citation)));
      }
      for (const [itemId, draft] of database.drafts) {
        database.drafts.set(itemId, detachCitationFromDraft(draft, citation));
      }
      database.citations.delete(citationId);
    },
  };
}
