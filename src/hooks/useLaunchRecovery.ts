import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { runLaunchRecovery, type Launch } from '@/services/launchRecovery';
import { showErrorToast } from '@/stores/toastStore';

import { useServiceContext } from './useServiceContext';

/** Leaves the JavaScript thread and the database to the first screen. */
const RECOVERY_DELAY_MS = 400;

export function useLaunchRecovery(launch: Launch): void {
  const context = useServiceContext();
  const { mutate: startRecovery } = useMutation({
    mutationFn: () => runLaunchRecovery(context, launch),
    onError: showErrorToast,
  });
  useEffect(() => {
    const timeoutId = setTimeout(() => startRecovery(), RECOVERY_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [startRecovery]);
}
