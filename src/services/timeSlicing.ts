/** The longest that a loop holds the JavaScript thread before touches and renders get a turn. */
const TIME_SLICE_MS = 40;

export interface TaskOptions {
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export class TaskCancelledError extends Error {
  constructor() {
    super('The signal of the task was aborted');
  }
}

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** The AbortSignal of React Native has no `throwIfAborted`. */
export function assertNotCancelled({ signal }: TaskOptions): void {
  if (signal?.aborted) throw new TaskCancelledError();
}

/** Throws TaskCancelledError once `options.signal` is aborted. */
export function reportProgress(options: TaskOptions, fraction: number): void {
  assertNotCancelled(options);
  options.onProgress?.(fraction);
}

/** For work on the JavaScript thread: lets the UI show `fraction` and handle a cancellation. */
export async function yieldWithProgress(options: TaskOptions, fraction: number): Promise<void> {
  reportProgress(options, fraction);
  await yieldToEventLoop();
  assertNotCancelled(options);
}

/** Calls `visitValue` for each of `values`, yielding between time slices. Rejects once aborted. */
export async function forEachInTimeSlices<Value>(
  values: readonly Value[],
  visitValue: (value: Value) => void,
  options: TaskOptions = {},
): Promise<void> {
  let sliceStartMs = performance.now();
  for (const [index, value] of values.entries()) {
    visitValue(value);
    if (performance.now() - sliceStartMs < TIME_SLICE_MS) continue;

    await yieldWithProgress(options, (index + 1) / values.length);
    sliceStartMs = performance.now();
  }
}
