import { yieldWithProgress, type TaskOptions } from '@/services/timeSlicing';

export interface ProgressTracker {
  /** Calls `yieldWithProgress` with the fraction of the steps that are complete. */
  completeStep(): Promise<void>;
}

export function createProgressTracker(stepCount: number, options: TaskOptions): ProgressTracker {
  let completedCount = 0;
  return {
    completeStep() {
      completedCount++;
      return yieldWithProgress(options, completedCount / stepCount);
    },
  };
}
