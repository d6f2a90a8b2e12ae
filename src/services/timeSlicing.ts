/** The longest that a loop holds the JavaScript thread before touches and renders get a turn. */
const TIME_SLICE_MS = 40;

export interface TaskOptions {
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Calls `visitValue` for each of `values`, yielding between time slices. Rejects once aborted. */
export async function forEachInTimeSlices<Value>(
  values: readonly Value[],
  visitValue: (value: Value, index: number) => void,
  { onProgress, signal }: TaskOptions = {},
): Promise<void> {
  let sliceStartMs = performance.now();
  for (const [index, value] of values.entries()) {
    visitValue(value, index);
    if (performance.now() - sliceStartMs < TIME_SLICE_MS) continue;

    onProgress?.((index + 1) / values.length);
    await yieldToEventLoop();
    if (signal?.aborted) throw new Error(`The loop was aborted at index ${index}`);
    sliceStartMs = performance.now();
  }
}
