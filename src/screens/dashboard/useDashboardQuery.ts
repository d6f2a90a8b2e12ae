import type { ItemQuery } from '@/domain/search/itemQuery';
import { useSettings } from '@/hooks/useSettings';
import { useDashboardStore } from '@/stores/dashboardStore';

export function useDashboardQuery(): ItemQuery {
  const { filter, searchText } = useDashboardStore();
  return { filter, searchText: searchText.trim(), sort: useSettings().dashboardSort };
}
