import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import type { CitationContent } from '@/domain/citations/citationForm';
import type { Citation } from '@/domain/records/types';
import type { CitationUsage } from '@/repositories/repositories';
import { addCitation } from '@/services/citationService';

import { queryKeys } from './queryKeys';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useServiceContext } from './useServiceContext';

/** Returns those of `citationIds` that exist and are loaded, in the order of their creation. */
export function useCitations(citationIds: string[]): Citation[] {
  const { citations } = useServiceContext().repositories;
  const query = useQuery({
    queryKey: queryKeys.citationsById(citationIds),
    queryFn: () => citations.getCitations(citationIds),
    enabled: citationIds.length > 0,
    placeholderData: keepPreviousData,
  });
  return (query.data ?? []).filter(({ id }) => citationIds.includes(id));
}

export function useCitationUsages(searchText: string): PagedQuery<CitationUsage> {
  const { citations } = useServiceContext().repositories;
  return usePagedQuery(queryKeys.citationUsages(searchText), (page) =>
    citations.listCitationUsages(searchText, page),
  );
}

export function useAddCitation(): (content: CitationContent) => Promise<Citation> {
  const context = useServiceContext();
  return useMutation({ mutationFn: (content: CitationContent) => addCitation(context, content) })
    .mutateAsync;
}
