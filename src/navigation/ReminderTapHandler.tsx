import { useRoute } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { useServiceContext } from '@/hooks/useServiceContext';
import { resetDashboardQuery } from '@/stores/dashboardStore';
import { useDialogStore } from '@/stores/dialogStore';

import { useAppNavigation, type ScreenProps } from './routes';

/**
 * Opens the Incomplete filter when the user taps a reminder. Wraps the Dashboard, which is mounted
 * whenever navigation is ready. The tap is a route parameter, so that it changes nothing when a
 * leave guard cancels the navigation.
 */
export function ReminderTapHandler({ children }: { children: ReactNode }): ReactNode {
  const { reminderScheduler, generateId } = useServiceContext();
  const navigation = useAppNavigation();
  const reminderTapId = useRoute<ScreenProps<'Dashboard'>['route']>().params?.reminderTapId;

  useEffect(
    () =>
      reminderScheduler.subscribeToTaps(() => {
        // iOS cannot close nested overlays in one update: the outer one would stay and block the app.
        if (countOpenOverlays() > 1) return;
        navigation.popTo('Dashboard', { reminderTapId: generateId() });
      }),
    [generateId, navigation, reminderScheduler],
  );

  useEffect(() => {
    if (reminderTapId) resetDashboardQuery('incomplete');
  }, [reminderTapId]);

  return children;
}

/** The app root and each overlay register one dialog host. */
function countOpenOverlays(): number {
  return useDialogStore.getState().hostIds.length - 1;
}
