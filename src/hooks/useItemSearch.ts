import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { MAKER_FIELDS } from '@/domain/records/itemLabels';
import type { FilterCounts, ItemQuery } from '@/domain/search/itemQuery';
import type { ItemSummary } from '@/domain/search/itemSummary';
import type { SuggestionField } from '@/domain/suggestions/suggestionTerms';
import { buildSuggestions, MAX_SUGGESTION_COUNT } from '@/domain/suggestions/vocabulary';

import { queryKeys } from './queryKeys';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useServiceContext } from './useServiceContext';

/** One person is often the cartographer of one sheet and the publisher of another. */
const PERSON_FIELDS: SuggestionField[] = [...MAKER_FIELDS, 'candidateMaker'];

export function useItemSummaries(query: ItemQuery): PagedQuery<ItemSummary> {
  const { search } = useServiceContext().repositories;
  return usePagedQuery(queryKeys.itemSummaries(query), (page) => search.listSummaries(query, page));
}

export function useFilterCounts(): UseQueryResult<FilterCounts> {
  const { search } = useServiceContext().repositories;
  return useQuery({ queryKey: queryKeys.filterCounts, queryFn: () => search.getFilterCounts() });
}

/** Returns the previous count while the count for `query` is disabled or loading. */
export function useMatchCount(query: ItemQuery, isEnabled: boolean): number | undefined {
  const { search } = useServiceContext().repositories;
  return useQuery({
    queryKey: queryKeys.matchCount(query),
    queryFn: () => search.countMatches(query),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  }).data;
}

export function useSimilarItem(title: string, excludedItemId: string): ItemSummary | null {
  const { search } = useServiceContext().repositories;
  const query = useQuery({
    queryKey: queryKeys.similarItem(title, excludedItemId),
    queryFn: () => search.findSimilarItem(title, excludedItemId),
    placeholderData: keepPreviousData,
  });
  return query.data ?? null;
}

export function useSuggestions(field: SuggestionField, typedText: string): string[] {
  const { search } = useServiceContext().repositories;
  const sourceFields = typedText !== '' && PERSON_FIELDS.includes(field) ? PERSON_FIELDS : [field];
  const query = useQuery({
    queryKey: queryKeys.fieldSuggestions(field, typedText),
    queryFn: () => search.listSuggestions(sourceFields, typedText, MAX_SUGGESTION_COUNT),
    placeholderData: keepPreviousData,
  });
  return buildSuggestions(field, typedText, query.data ?? []);
}
