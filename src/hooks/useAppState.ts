import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(notifyChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', notifyChange);
  return () => subscription.remove();
}

function isAppActive(): boolean {
  return AppState.currentState === 'active';
}

export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToAppState, isAppActive);
}

/** Calls `onForeground` each time that the app returns to the foreground. */
export function useForegroundListener(onForeground: () => void): void {
  const handleChange = useEffectEvent(() => {
    if (isAppActive()) onForeground();
  });
  useEffect(() => subscribeToAppState(() => handleChange()), []);
}
