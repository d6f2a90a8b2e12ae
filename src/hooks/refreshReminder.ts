import type { QueryClient } from '@tanstack/react-query';

import { syncReminder } from '@/services/reminderService';
import type { ServiceContext } from '@/services/serviceContext';

import { queryKeys } from './queryKeys';

/** Runs `syncReminder` and publishes the result to `useReminderStatus`. Never rejects. */
export async function refreshReminder(
  context: ServiceContext,
  queryClient: QueryClient,
): Promise<void> {
  queryClient.setQueryData(queryKeys.reminderStatus, await syncReminder(context));
}
