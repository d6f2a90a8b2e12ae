import { create } from 'zustand';

import type { ItemFilter } from '@/domain/search/itemQuery';

interface DashboardState {
  filter: ItemFilter;
  searchText: string;
}

export const useDashboardStore = create<DashboardState>(() => ({ filter: 'all', searchText: '' }));

export function setDashboardFilter(filter: ItemFilter): void {
  useDashboardStore.setState({ filter });
}

export function setDashboardSearchText(searchText: string): void {
  useDashboardStore.setState({ searchText });
}

/** Selects `filter` and clears the search, so that the Dashboard lists every item of the filter. */
export function resetDashboardQuery(filter: ItemFilter): void {
  useDashboardStore.setState({ filter, searchText: '' });
}
