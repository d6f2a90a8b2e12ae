import { useEffect, type ReactNode } from 'react';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { formatCentury } from '@/domain/dates/century';
import { getFilterCount, type FilterCounts, type ItemFilter } from '@/domain/search/itemQuery';
import { setDashboardFilter, useDashboardStore } from '@/stores/dashboardStore';

export function FilterChips({ counts }: { counts: FilterCounts }): ReactNode {
  const selectedFilter = useDashboardStore((state) => state.filter);
  const isSelectedCenturyGone =
    typeof selectedFilter === 'number' && getFilterCount(counts, selectedFilter) === 0;
  useEffect(() => {
    if (isSelectedCenturyGone) setDashboardFilter('all');
  }, [isSelectedCenturyGone]);

  const chips: { filter: ItemFilter; label: string; count?: number }[] = [
    { filter: 'all', label: 'All' },
    { filter: 'favorites', label: 'Favorites', count: counts.favorites },
    { filter: 'unsigned', label: 'Unsigned', count: counts.unsigned },
    { filter: 'incomplete', label: 'Incomplete', count: counts.incomplete },
    ...counts.centuries.map(({ century, count }) => ({
      filter: century,
      label: formatCentury(century),
      count,
    })),
  ];

  return (
    <ChipGroup>
      {chips.map(({ filter, label, count }) => (
        <Chip
          key={filter}
          role="radio"
          label={label}
          count={count}
          isSelected={filter === selectedFilter}
          onPress={() => setDashboardFilter(filter)}
        />
      ))}
    </ChipGroup>
  );
}
