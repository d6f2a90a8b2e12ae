import { useEffect } from 'react';

import { runLaunchCleanup, type Launch } from '@/services/launchCleanup';

import { useServiceContext } from './useServiceContext';

/** Leaves the JavaScript thread and the database to the first screen. */
const CLEANUP_DELAY_MS = 400;

export function useLaunchCleanup(launch: Launch): void {
  const context = useServiceContext();
  useEffect(() => {
    // A failed cleanup loses nothing, and the next launch repeats it.
    const timeoutId = setTimeout(
      () => runLaunchCleanup(context, launch).catch(() => undefined),
      CLEANUP_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [context, launch]);
}
