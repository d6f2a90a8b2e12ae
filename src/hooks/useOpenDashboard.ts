import type { ItemFilter } from '@/domain/search/itemQuery';
import { useAppNavigation } from '@/navigation/routes';
import { resetDashboardQuery } from '@/stores/dashboardStore';

export function useOpenDashboard(): (filter: ItemFilter) => void {
  const navigation = useAppNavigation();
  return (filter) => {
    resetDashboardQuery(filter);
    navigation.popTo('Dashboard');
  };
}
