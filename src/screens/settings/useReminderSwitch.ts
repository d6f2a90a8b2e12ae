import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { queryKeys } from '@/hooks/queryKeys';
import { useForegroundListener } from '@/hooks/useAppState';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';

interface ReminderSwitch {
  /** Also true while the system prompt is open. */
  isOn: boolean;
  /** Turning the switch on requests the permission, and a refusal turns it off again. */
  setIsOn(isOn: boolean): void;
  /** True when the user asked for reminders and the system does not allow notifications. */
  isPermissionMissing: boolean;
  /** True when no prompt was refused yet, as after a restore that turned reminders on. */
  canRequestPermission: boolean;
  errorMessage: string | null;
}

export function useReminderSwitch(): ReminderSwitch {
  const { reminderScheduler } = useServiceContext();
  const queryClient = useQueryClient();
  const { remindersOn } = useSettings();
  const updateSettings = useUpdateSettings();
  const request = useAsyncAction('Could not turn reminders on — please try again');
  const [isRefused, setIsRefused] = useState(false);

  // The user can change the permission in system settings at any time.
  const { data: permission = 'granted', refetch: refetchPermission } = useQuery({
    queryKey: queryKeys.notificationPermission,
    queryFn: () => reminderScheduler.getPermission(),
    staleTime: 0,
  });
  useForegroundListener(refetchPermission);

  async function turnRemindersOn(): Promise<void> {
    const result = await reminderScheduler.requestPermission();
    queryClient.setQueryData(queryKeys.notificationPermission, result);
    setIsRefused(result !== 'granted');
    updateSettings({ remindersOn: result === 'granted' });
  }

  function setIsOn(isOn: boolean): void {
    if (isOn) request.runAction(turnRemindersOn);
    else updateSettings({ remindersOn: false });
  }

  return {
    isOn: remindersOn || request.isRunning,
    setIsOn,
    isPermissionMissing: permission !== 'granted' && (remindersOn || isRefused),
    canRequestPermission: permission === 'requestable' && !isRefused,
    errorMessage: request.errorMessage,
  };
}
