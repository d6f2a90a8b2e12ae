import { useRef, useState } from 'react';

import { getErrorMessage } from '@/domain/errors';

interface AsyncAction {
  /** Resolves with true when `action` succeeded. A call during a run, as in a double tap, is ignored. */
  runAction(action: () => Promise<unknown>): Promise<boolean>;
  isRunning: boolean;
  errorMessage: string | null;
}

export function useAsyncAction(fallbackMessage?: string): AsyncAction {
  // State updates too late to stop a second tap in the same frame.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAction(action: () => Promise<unknown>): Promise<boolean> {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await action();
      return true;
    } catch (error) {
      setErrorMessage(getErrorMessage(error, fallbackMessage));
      return false;
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning, errorMessage };
}
