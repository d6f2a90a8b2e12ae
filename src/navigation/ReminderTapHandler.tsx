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

  useEffect(() => {
    let isTapPending = false;

    /** Waits for an inner overlay to close, because iOS cannot close two in one update. */
    function handlePendingTap(): void {
      if (!isTapPending || countOpenOverlays() > 1) return;
      isTapPending = false;
      navigation.popTo('Dashboard', { reminderTapId: generateId() });
    }

    const unsubscribeFromOverlays = useDialogStore.subscribe(handlePendingTap);
    const unsubscribeFromTaps = reminderScheduler.subscribeToTaps(() => {
      isTapPending = true;
      handlePendingTap();
    });
    return () => {
      unsubscribeFromOverlays();
      unsubscribeFromTaps();
    };
  }, [generateId, navigation, reminderScheduler]);

  useEffect(() => {
    if (reminderTapId) resetDashboardQuery('incomplete');
  }, [reminderTapId]);

  return children;
}

/** The app root and each overlay register one dialog host. */
function countOpenOverlays(): number {
  return useDialogStore.getState().hostIds.length - 1;
}
