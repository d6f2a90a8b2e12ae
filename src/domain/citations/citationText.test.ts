import { createCitation, createCitationLink } from '@test/fixtures/records';

import {
  applyCitationLink,
  formatCitation,
  formatCitationDetails,
  formatCitationLocator,
} from './citationText';

const citation = createCitation({ pagePlate: '12', catalogueNo: '74' });

describe('applyCitationLink', () => {
  it('overrides only the values that the link has', () => {
    const link = createCitationLink(citation, { catalogueNo: '122' });

    expect(applyCitationLink(citation, link)).toEqual({ ...citation, catalogueNo: '122' });
  });
});

describe('formatCitationLocator', () => {
  it('prefixes values that start with a digit', () => {
    expect(formatCitationLocator(citation)).toBe('p. 12, no. 74');
  });

  it('keeps values that have their own prefix', () => {
    const prefixed = createCitation({ pagePlate: 'pl. XIV', catalogueNo: 'Ort 12' });

    expect(formatCitationLocator(prefixed)).toBe('pl. XIV, Ort 12');
  });
});

describe('formatCitation', () => {
  it('joins the author, work, year and locator', () => {
    expect(formatCitation(citation)).toBe(
      'Rodney W. Shirley, The Mapping of the World, 1983, p. 12, no. 74',
    );
  });

  it('omits absent fields', () => {
    expect(formatCitation(createCitation({ author: null, year: null }))).toBe(citation.work);
  });
});

describe('formatCitationDetails', () => {
  it('formats every field except the work', () => {
    expect(formatCitationDetails(citation)).toBe('Rodney W. Shirley, 1983 · p. 12, no. 74');
  });
});
