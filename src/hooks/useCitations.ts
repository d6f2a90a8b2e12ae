import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { CitationContent } from '@/domain/citations/citationForm';
import type { Citation } from '@/domain/records/types';
import type { ItemSummary } from '@/domain/search/itemSummary';
import type { CitationUsage } from '@/repositories/repositories';
import { addCitation, deleteCitation, updateCitation } from '@/services/citationService';

import { queryKeys } from './queryKeys';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useServiceContext } from './useServiceContext';

export type { CitationUsage };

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

/** The data is null when the citation does not exist. */
export function useCitationUsage(citationId: string): UseQueryResult<CitationUsage | null> {
  const { citations } = useServiceContext().repositories;
  return useQuery({
    queryKey: queryKeys.citationUsage(citationId),
    queryFn: () => citations.getCitationUsage(citationId),
  });
}

export function useCitingItems(citationId: string): PagedQuery<ItemSummary> {
  const { citations } = useServiceContext().repositories;
  return usePagedQuery(queryKeys.citingItems(citationId), (page) =>
    citations.listCitingItems(citationId, page),
  );
}

export function useAddCitation(): (content: CitationContent) => Promise<Citation> {
  const context = useServiceContext();
  return useMutation({ mutationFn: (content: CitationContent) => addCitation(context, content) })
    .mutateAsync;
}

export function useUpdateCitation(): (citation: Citation) => Promise<void> {
  const context = useServiceContext();
  return useMutation({ mutationFn: (citation: Citation) => updateCitation(context, citation) })
    .mutateAsync;
}

export function useDeleteCitation(): (citationId: string) => Promise<void> {
  const context = useServiceContext();
  return useMutation({ mutationFn: (citationId: string) => deleteCitation(context, citationId) })
    .mutateAsync;
}
