import { useEffect, useRef, useState } from 'react';

import type { ServiceContext } from '@/services/serviceContext';
import { TaskCancelledError, type TaskOptions } from '@/services/timeSlicing';

import { useServiceContext } from './useServiceContext';

type TaskState<Result> =
  | { status: 'idle' }
  | { status: 'running'; fraction: number }
  | { status: 'succeeded'; result: Result }
  | { status: 'failed'; error: unknown };

export interface CancellableTask<Result> {
  state: TaskState<Result>;
  /** A call during a run, as in a double tap, is ignored. */
  startTask(): void;
  cancelTask(): void;
}

/**
 * Runs a long task that stores nothing. A cancellation or a null result returns it to idle, and
 * unmounting cancels it.
 */
export function useCancellableTask<Result>(
  runTask: (context: ServiceContext, options: TaskOptions) => Promise<Result | null>,
): CancellableTask<Result> {
  const context = useServiceContext();
  const [state, setState] = useState<TaskState<Result>>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startTask(): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    setState({ status: 'running', fraction: 0 });
    try {
      const result = await runTask(context, {
        signal: controllerRef.current.signal,
        onProgress: (fraction) => setState({ status: 'running', fraction }),
      });
      setState(result === null ? { status: 'idle' } : { status: 'succeeded', result });
    } catch (error) {
      setState(
        error instanceof TaskCancelledError ? { status: 'idle' } : { status: 'failed', error },
      );
    } finally {
      controllerRef.current = null;
    }
  }

  return { state, startTask, cancelTask: () => controllerRef.current?.abort() };
}
