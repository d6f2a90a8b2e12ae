import { createDraft } from '@/domain/editor/draftUpdates';
import type { Citation } from '@/domain/records/types';
import type { Repositories } from '@/repositories/repositories';
import {
  createCitation,
  createCitationLink,
  createComparison,
  createItemRecord,
} from '@test/fixtures/records';

import { REPOSITORY_IMPLEMENTATIONS } from './implementations';

const FIRST_PAGE = { offset: 0, limit: 30 };
const citation = createCitation();

function createLinkedRecord(title: string) {
  return createItemRecord({ title }, { citationLinks: [createCitationLink(citation)] });
}

function createComparingRecord(referenceText: string | null) {
  const comparisons = [createComparison({ citationId: citation.id, referenceText })];
  return createItemRecord({}, { comparisons });
}

describe.each(REPOSITORY_IMPLEMENTATIONS)('CitationRepository: $name', ({ openRepositories }) => {
  let repositories: Repositories;

  beforeEach(async () => {
    repositories = await openRepositories();
    await repositories.citations.putCitation(citation);
  });

  async function storeCitation(fields: Partial<Citation>) {
    const stored = createCitation(fields);
    await repositories.citations.putCitation(stored);
    return stored;
  }

  async function listWorks(searchText: string, page = FIRST_PAGE) {
    const usages = await repositories.citations.listCitationUsages(searchText, page);
    return usages.map((usage) => usage.citation.work);
  }

  it('returns only the requested citations that exist', async () => {
    await storeCitation({ work: 'Atlantes Neerlandici' });

    expect(await repositories.citations.getCitations([citation.id, 'absent'])).toEqual([citation]);
  });

  it('orders the library by work, ignoring case and accents', async () => {
    await storeCitation({ work: 'Évolution des cartes' });
    await storeCitation({ work: 'atlantes' });

    expect(await listWorks('')).toEqual(['atlantes', 'Évolution des cartes', citation.work]);
  });

  it('returns the requested page of the library', async () => {
    await storeCitation({ work: 'Atlantes' });
    await storeCitation({ work: 'Bibliotheca' });

    expect(await listWorks('', { offset: 1, limit: 1 })).toEqual(['Bibliotheca']);
  });

  it('matches every search word across the work and the author', async () => {
    await storeCitation({ work: 'The Mapping of North America', author: 'Philip D. Burden' });

    expect(await listWorks('mapping burd')).toEqual(['The Mapping of North America']);
  });

  it('returns a usage of null for an unknown citation', async () => {
    expect(await repositories.citations.getCitationUsage('absent')).toBeNull();
  });

  it('counts each item once, over links and comparisons', async () => {
    const citationLinks = [createCitationLink(citation)];
    await repositories.items.insertRecords([
      { ...createComparingRecord(null), citationLinks },
      createComparingRecord(null),
      createItemRecord(),
    ]);

    expect((await repositories.citations.getCitationUsage(citation.id))?.itemCount).toBe(2);
  });

  it('counts the items of each listed citation separately', async () => {
    await storeCitation({ work: 'Atlantes Neerlandici' });
    await repositories.items.insertRecords(['A', 'B', 'C', 'D'].map(createLinkedRecord));

    const usages = await repositories.citations.listCitationUsages('', FIRST_PAGE);

    expect(usages.map((usage) => usage.itemCount)).toEqual([0, 4]);
  });

  it('previews the first three items by title', async () => {
    await repositories.items.insertRecords(['D', 'B', 'C', 'A'].map(createLinkedRecord));

    const usage = await repositories.citations.getCitationUsage(citation.id);

    expect(usage?.previewItems.map((summary) => summary.title)).toEqual(['A', 'B', 'C']);
  });

  it('pages the citing items by title', async () => {
    await repositories.items.insertRecords(['D', 'B', 'C', 'A'].map(createLinkedRecord));

    const page = { offset: 1, limit: 2 };
    const summaries = await repositories.citations.listCitingItems(citation.id, page);

    expect(summaries.map((summary) => summary.title)).toEqual(['B', 'C']);
  });

  it('keeps the links of a citation that is edited', async () => {
    await repositories.items.insertRecords([createLinkedRecord('Islandia')]);

    await repositories.citations.putCitation({ ...citation, year: 2001 });

    expect(await repositories.citations.getCitationUsage(citation.id)).toMatchObject({
      citation: { year: 2001 },
      itemCount: 1,
    });
  });

  it('finds a linked item by the edited catalogue number', async () => {
    await repositories.items.insertRecords([createLinkedRecord('Islandia')]);

    await repositories.citations.putCitation({ ...citation, catalogueNo: 'Ort 161' });

    const query = { filter: 'all', searchText: 'Ort 161', sort: 'title' } as const;
    expect(await repositories.search.countMatches(query)).toBe(1);
  });

  it('keeps a citation when its only item is deleted', async () => {
    const record = createLinkedRecord('Islandia');
    await repositories.items.insertRecords([record]);

    await repositories.items.deleteRecords([record.item.id]);

    expect(await repositories.citations.getCitationUsage(citation.id)).toEqual({
      citation,
      itemCount: 0,
      previewItems: [],
    });
  });

  describe('deleteCitation', () => {
    it('removes the citation from the library', async () => {
      await repositories.citations.deleteCitation(citation.id);

      expect(await listWorks('')).toEqual([]);
    });

    it('removes only the links to that citation', async () => {
      const otherLink = createCitationLink(await storeCitation({ work: 'Atlantes' }));
      const citationLinks = [createCitationLink(citation), otherLink];
      const record = createItemRecord({}, { citationLinks });
      await repositories.items.insertRecords([record]);

      await repositories.citations.deleteCitation(citation.id);

      const stored = await repositories.items.getRecord(record.item.id);
      expect(stored?.citationLinks).toEqual([otherLink]);
    });

    it.each([
      ['Blaeu, 1635', 'Blaeu, 1635'],
      [null, 'Rodney W. Shirley, The Mapping of the World, 1983'],
    ])('leaves a comparison that had referenceText %p with %p', async (referenceText, expected) => {
      const record = createComparingRecord(referenceText);
      await repositories.items.insertRecords([record]);

      await repositories.citations.deleteCitation(citation.id);

      const stored = await repositories.items.getRecord(record.item.id);
      expect(stored?.comparisons).toMatchObject([{ citationId: null, referenceText: expected }]);
    });

    it('removes the link from a stored draft', async () => {
      const record = createLinkedRecord('Islandia');
      const today = { year: 2026, month: 11, day: 4 };
      await repositories.drafts.putDraft(
        createDraft(record, { isNewItem: true, lengthUnit: 'cm', today }),
      );

      await repositories.citations.deleteCitation(citation.id);

      const draft = await repositories.drafts.getDraft(record.item.id);
      expect(draft?.record.citationLinks).toEqual([]);
    });
  });
});
