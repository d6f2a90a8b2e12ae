import {
  createCitation,
  createCitationLink,
  createComparison,
  createItemRecord,
} from '@test/fixtures/records';

import { detachCitation, getCitationIds, getLinkedCitations } from './citationReferences';

const first = createCitation();
const second = createCitation({ work: 'Atlantes Neerlandici' });

describe('getCitationIds', () => {
  it('returns each ID once, over links and comparisons', () => {
    const comparisons = [first.id, second.id, null].map((citationId) =>
      createComparison({ citationId }),
    );
    const record = createItemRecord(
      {},
      { citationLinks: [createCitationLink(first)], comparisons },
    );

    expect(getCitationIds(record)).toEqual([first.id, second.id]);
  });
});

describe('getLinkedCitations', () => {
  const citationLinks = [createCitationLink(second), createCitationLink(first)];

  it('follows the order of the links', () => {
    expect(getLinkedCitations({ citationLinks }, [first, second])).toEqual([second, first]);
  });

  it('omits a link whose citation is not loaded', () => {
    expect(getLinkedCitations({ citationLinks }, [first])).toEqual([first]);
  });
});

describe('detachCitation', () => {
  const comparisons = [createComparison({ citationId: first.id })];
  const record = createItemRecord({}, { comparisons });

  it('gives fallbackText to a comparison that has no referenceText', () => {
    expect(detachCitation(record, first.id, 'Shirley').comparisons).toMatchObject([
      { citationId: null, referenceText: 'Shirley' },
    ]);
  });

  it('leaves the comparisons of another citation unchanged', () => {
    expect(detachCitation(record, second.id, 'Koeman')).toEqual(record);
  });
});
