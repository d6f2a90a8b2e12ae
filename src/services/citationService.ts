import type { CitationContent } from '@/domain/citations/citationForm';
import { formatCitation } from '@/domain/citations/citationText';
import type { Citation } from '@/domain/records/types';
import { getSortKey } from '@/domain/text/sortKey';

import type { ServiceContext } from './serviceContext';

const DUPLICATE_SEARCH_PAGE = { offset: 0, limit: 50 };

/** Stores `content` as a new citation, or returns the stored citation that has the same text. */
export async function addCitation(
  context: ServiceContext,
  content: CitationContent,
): Promise<Citation> {
  const { citations } = context.repositories;
  const text = formatCitation(content);
  const usages = await citations.listCitationUsages(text, DUPLICATE_SEARCH_PAGE);
  const duplicate = usages.find(
    (usage) => getSortKey(formatCitation(usage.citation)) === getSortKey(text),
  );
  if (duplicate) return duplicate.citation;

  const citation = { ...content, id: context.generateId() };
  await citations.putCitation(citation);
  return citation;
}

export function updateCitation(context: ServiceContext, citation: Citation): Promise<void> {
  return context.repositories.citations.putCitation(citation);
}

export function deleteCitation(context: ServiceContext, citationId: string): Promise<void> {
  return context.repositories.citations.deleteCitation(citationId);
}
