import { useMutation, type MutationStatus } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { prepareRestore, type RestorePlan } from '@/services/backup/prepareRestore';
import { restoreBackup, wasRestoreInterrupted } from '@/services/backup/restoreBackup';
import { resetDashboardQuery } from '@/stores/dashboardStore';

import { useAsyncAction } from './useAsyncAction';
import { useCancellableTask, type CancellableTask } from './useCancellableTask';
import { useServiceContext } from './useServiceContext';

/** Deletes the copy of the picked file when the screen closes. */
export function usePrepareRestore(): CancellableTask<RestorePlan> {
  const task = useCancellableTask(prepareRestore);
  const file = task.state.status === 'succeeded' ? task.state.result.file : null;
  useEffect(() => () => file?.deleteCopy(), [file]);
  return task;
}

interface Restore {
  status: MutationStatus;
  fraction: number;
  error: Error | null;
  /** A call during a run, as in a double tap, is ignored. */
  startRestore(): void;
}

export function useRestoreBackup(plan: RestorePlan): Restore {
  const context = useServiceContext();
  const { runAction } = useAsyncAction();
  const [fraction, setFraction] = useState(0);
  const { status, error, mutateAsync } = useMutation({
    mutationFn: () => restoreBackup(context, plan.backup, setFraction),
    onMutate: () => setFraction(0),
    onSuccess() {
      resetDashboardQuery('all');
      context.playHaptic('success');
    },
  });
  return { status, fraction, error, startRestore: () => runAction(() => mutateAsync()) };
}

/** Reads once, at mount. A query would read again after launch recovery deleted the marker. */
export function useInterruptedRestore(): { wasInterrupted: boolean; dismissNotice(): void } {
  const context = useServiceContext();
  const [wasInterrupted, setWasInterrupted] = useState(false);
  useEffect(() => {
    wasRestoreInterrupted(context).then((result) => {
      if (result) setWasInterrupted(true);
    });
  }, [context]);
  return { wasInterrupted, dismissNotice: () => setWasInterrupted(false) };
}
