import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InterruptedRestoreNotice } from '@/components/backup/InterruptedRestoreNotice';
import { Text } from '@/components/ui/Text';
import { getFilterCount, type FilterCounts } from '@/domain/search/itemQuery';
import { formatCount, formatInteger } from '@/domain/text/wording';
import { useFilterCounts, useItemSummaries, useMatchCount } from '@/hooks/useItemSearch';

import { DraftNotices } from './DraftNotices';
import { FilterChips } from './FilterChips';
import { ListControls } from './ListControls';
import { useDashboardQuery } from './useDashboardQuery';

export function ListHeader(): ReactNode {
  const counts = useFilterCounts().data;
  if (!counts) return null;
  return (
    <View className="gap-1 px-1.5">
      <InterruptedRestoreNotice />
      <DraftNotices />
      <View>
        <FilterChips counts={counts} />
        <View className="flex-row flex-wrap items-center justify-between">
          <ItemCount counts={counts} />
          <ListControls />
        </View>
      </View>
    </View>
  );
}

/** Reads "48 items", or "9 of 48 items" under a filter or a search. */
function ItemCount({ counts }: { counts: FilterCounts }): ReactNode {
  const query = useDashboardQuery();
  const { rows, hasNextPage, isPlaceholderData } = useItemSummaries(query);

  // Counting scans the collection, so it waits for the first page and runs only if that is full.
  const isSearching = query.searchText !== '';
  const countedMatches = useMatchCount(query, isSearching && hasNextPage && !isPlaceholderData);
  const searchMatchCount = hasNextPage ? countedMatches : rows?.length;
  const matchCount =
    (isSearching ? searchMatchCount : undefined) ?? getFilterCount(counts, query.filter);

  const totalLabel = formatCount(counts.all, 'item');
  const isNarrowed = isSearching || query.filter !== 'all';
  return (
    <Text aria-live="polite" variant="heading">
      {isNarrowed ? `${formatInteger(matchCount)} of ${totalLabel}` : totalLabel}
    </Text>
  );
}
