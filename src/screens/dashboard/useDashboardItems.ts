import { getFilterCount, type FilterCounts, type ItemQuery } from '@/domain/search/itemQuery';
import type { ItemSummary } from '@/domain/search/itemSummary';
import { formatCount, formatInteger } from '@/domain/text/wording';
import { useItemSummaries, useMatchCount } from '@/hooks/useItemSearch';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { useSettings } from '@/hooks/useSettings';
import { useDashboardStore } from '@/stores/dashboardStore';

interface DashboardItems {
  query: ItemQuery;
  summaries: PagedQuery<ItemSummary>;
  /** "48 items", or "9 of 48 items" under a filter or a search. */
  countLabel: string;
}

export function useDashboardItems(counts: FilterCounts): DashboardItems {
  const { filter, searchText } = useDashboardStore();
  const query = { filter, searchText: searchText.trim(), sort: useSettings().dashboardSort };
  const summaries = useItemSummaries(query);

  // Counting matches scans the collection, so it waits for the first page and runs only if that page is full.
  const isSearching = query.searchText !== '';
  const countedMatches = useMatchCount(
    query,
    isSearching && summaries.hasNextPage && !summaries.isPlaceholderData,
  );
  const searchMatchCount = summaries.hasNextPage ? countedMatches : summaries.rows?.length;
  const matchCount = (isSearching ? searchMatchCount : undefined) ?? getFilterCount(counts, filter);

  const totalLabel = formatCount(counts.all, 'item');
  const isNarrowed = isSearching || filter !== 'all';
  return {
    query,
    summaries,
    countLabel: isNarrowed ? `${formatInteger(matchCount)} of ${totalLabel}` : totalLabel,
  };
}
