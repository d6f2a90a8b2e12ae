import { StackActions, useRoute, type Route } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { useServiceContext } from '@/hooks/useServiceContext';
import { resetDashboardQuery } from '@/stores/dashboardStore';

import { useAppNavigation } from './routes';

type DashboardRoute = Route<'Dashboard', { reminderTapId: string } | undefined>;

/**
 * Opens the Incomplete filter when the user taps a reminder. Wraps the Dashboard, which is mounted
 * whenever navigation is ready. The tap is a route parameter, so that it changes nothing when a
 * leave guard cancels the navigation.
 */
export function ReminderTapHandler({ children }: { children: ReactNode }): ReactNode {
  const { reminderScheduler, generateId } = useServiceContext();
  const navigation = useAppNavigation();
  const reminderTapId = useRoute<DashboardRoute>().params?.reminderTapId;

  useEffect(
    () =>
      reminderScheduler.subscribeToTaps(() =>
        navigation.dispatch(StackActions.popTo('Dashboard', { reminderTapId: generateId() })),
      ),
    [generateId, navigation, reminderScheduler],
  );

  useEffect(() => {
    if (reminderTapId) resetDashboardQuery('incomplete');
  }, [reminderTapId]);

  return children;
}
