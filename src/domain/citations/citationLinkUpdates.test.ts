import {
  createCitation,
  createCitationLink,
  createComparison,
  createItemRecord,
} from '@test/fixtures/records';

import { linkCitation, replaceCitationLink, unlinkCitation } from './citationLinkUpdates';

const link = createCitationLink(createCitation(), { catalogueNo: '122' });
const otherLink = createCitationLink(createCitation());
const comparisons = [createComparison({ citationId: link.citationId })];
const record = createItemRecord({}, { citationLinks: [link, otherLink], comparisons });

describe('linkCitation', () => {
  it('keeps the existing link of a citation that is linked again', () => {
    expect(linkCitation(link.citationId)(record).citationLinks).toEqual([link, otherLink]);
  });
});

describe('replaceCitationLink', () => {
  it('keeps the index of the link', () => {
    const editedLink = { ...link, pagePlate: '144' };

    expect(replaceCitationLink(editedLink)(record).citationLinks).toEqual([editedLink, otherLink]);
  });
});

describe('unlinkCitation', () => {
  it('removes the link and leaves the comparisons', () => {
    expect(unlinkCitation(link.citationId)(record)).toEqual({
      ...record,
      citationLinks: [otherLink],
    });
  });
});
