import { yieldToEventLoop, type TaskOptions } from '@/services/timeSlicing';

export class TaskCancelledError extends Error {
  constructor() {
    super('The signal of the task was aborted');
  }
}

/** The AbortSignal of React Native has no `throwIfAborted`. */
export function assertNotCancelled({ signal }: TaskOptions): void {
  if (signal?.aborted) throw new TaskCancelledError();
}

export interface ProgressTracker {
  /** Reports progress and yields to the UI. Rejects with TaskCancelledError after an abort. */
  completeStep(): Promise<void>;
}

export function createProgressTracker(stepCount: number, options: TaskOptions): ProgressTracker {
  let completedCount = 0;
  return {
    async completeStep() {
      completedCount++;
      options.onProgress?.(completedCount / stepCount);
      await yieldToEventLoop();
      assertNotCancelled(options);
    },
  };
}
