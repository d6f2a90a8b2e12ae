import { getSearchWords, matchesSearchWords } from '@/domain/text/searchText';

import type { CitationContent } from './citationForm';
import { buildCitationKeys } from './citationText';

const STANDARD_REFERENCES: CitationContent[] = [
  { author: 'Rodney W. Shirley', work: 'The Mapping of the World', year: 1983 },
  { author: 'Philip D. Burden', work: 'The Mapping of North America', year: 1996 },
  { author: 'Cornelis Koeman', work: 'Atlantes Neerlandici', year: 1967 },
  { author: 'Peter van der Krogt', work: 'Koeman’s Atlantes Neerlandici', year: 1997 },
  { author: 'Marcel van den Broecke', work: 'Ortelius Atlas Maps', year: 1996 },
  {
    author: 'Robert W. Karrow',
    work: 'Mapmakers of the Sixteenth Century and Their Maps',
    year: 1993,
  },
  { author: 'William P. Cumming', work: 'The Southeast in Early Maps', year: 1958 },
].map((reference) => ({ ...reference, pagePlate: null, catalogueNo: null }));

/** Returns the standard references that match `typedText` and are not in `libraryCitations`. */
export function suggestStandardReferences(
  typedText: string,
  libraryCitations: CitationContent[],
): CitationContent[] {
  const searchWords = getSearchWords(typedText);
  const librarySortKeys = libraryCitations.map((citation) => buildCitationKeys(citation).sortKey);
  return STANDARD_REFERENCES.filter((reference) => {
    const { searchText, sortKey } = buildCitationKeys(reference);
    return matchesSearchWords(searchText, searchWords) && !librarySortKeys.includes(sortKey);
  });
}
