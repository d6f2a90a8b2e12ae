import type { Citation, CitationLink } from '@/domain/records/types';

function createCitation(key: string, author: string, work: string, year: number): Citation {
  return { id: `sample-citation-${key}`, author, work, year, pagePlate: null, catalogueNo: null };
}

export function createCitationLink(
  citation: Citation,
  catalogueNo: string | null = null,
): CitationLink {
  return { citationId: citation.id, pagePlate: null, catalogueNo };
}

export const BROECKE_CITATION = createCitation(
  'broecke',
  'Marcel van den Broecke',
  'Ortelius Atlas Maps',
  1996,
);
export const BURDEN_CITATION = createCitation(
  'burden',
  'Philip D. Burden',
  'The Mapping of North America',
  1996,
);
export const SHIRLEY_CITATION = createCitation(
  'shirley',
  'Rodney W. Shirley',
  'The Mapping of the World',
  1983,
);
export const KOEMAN_CITATION = createCitation(
  'koeman',
  'Cornelis Koeman',
  'Atlantes Neerlandici',
  1967,
);
/** No record links to this citation, so the library shows its unused state. */
export const CUMMING_CITATION = createCitation(
  'cumming',
  'William P. Cumming',
  'The Southeast in Early Maps',
  1958,
);
