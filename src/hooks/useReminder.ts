import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import type { ReminderStatus } from '@/domain/reminders/weeklyReminder';

import { queryKeys } from './queryKeys';
import { refreshReminder } from './refreshReminder';
import { useForegroundListener } from './useAppState';
import { useServiceContext } from './useServiceContext';

/** The first screen loads and paints before the sync at launch reads the database. */
const LAUNCH_SYNC_DELAY_MS = 500;

/** Returns the result of the latest sync, or undefined before the first one. */
export function useReminderStatus(): ReminderStatus | undefined {
  return useQuery<ReminderStatus>({ queryKey: queryKeys.reminderStatus, queryFn: skipToken }).data;
}

export function useRefreshReminder(): () => void {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  return useCallback(() => refreshReminder(context, queryClient), [context, queryClient]);
}

/** Syncs at launch and on each return to the foreground. The query client syncs after a write. */
export function useReminderSync(): void {
  const startRefresh = useRefreshReminder();
  useForegroundListener(startRefresh);
  useEffect(() => {
    const timeoutId = setTimeout(startRefresh, LAUNCH_SYNC_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [startRefresh]);
}
