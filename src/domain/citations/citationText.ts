import type { Citation, CitationLink } from '@/domain/records/types';
import { normalizeSearchText } from '@/domain/text/searchText';
import { getSortKey } from '@/domain/text/sortKey';
import { joinParts } from '@/domain/text/wording';

import type { CitationContent } from './citationForm';

/** Returns `citation` with the page and catalogue number of `link` where the link has its own. */
export function applyCitationLink(citation: Citation, link: CitationLink): Citation {
  return {
    ...citation,
    pagePlate: link.pagePlate ?? citation.pagePlate,
    catalogueNo: link.catalogueNo ?? citation.catalogueNo,
  };
}

/** Returns "p. 12, no. 74". A value that starts with a letter has its own prefix: "Ort 12". */
export function formatCitationLocator({ pagePlate, catalogueNo }: CitationContent): string {
  return joinParts([prefixNumber('p.', pagePlate), prefixNumber('no.', catalogueNo)], ', ');
}

/** Returns the whole citation on one line. */
export function formatCitation(citation: CitationContent): string {
  const { author, work, year } = citation;
  return joinParts([author, work, year?.toString(), formatCitationLocator(citation)], ', ');
}

/** Returns the line below the title of a work: "Philip D. Burden, 1996 · no. 74". */
export function formatCitationDetails(citation: CitationContent): string {
  const authorAndYear = joinParts([citation.author, citation.year?.toString()], ', ');
  return joinParts([authorAndYear, formatCitationLocator(citation)]);
}

/** Returns the derived values by which the library is searched and ordered. */
export function buildCitationKeys(citation: CitationContent): {
  searchText: string;
  sortKey: string;
} {
  return {
    searchText: normalizeSearchText(formatCitation(citation)),
    sortKey: getSortKey(citation.work),
  };
}

function prefixNumber(prefix: string, value: string | null): string | null {
  return value !== null && /^\d/.test(value) ? `${prefix} ${value}` : value;
}
