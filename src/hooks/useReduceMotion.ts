import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Cached, so that a component knows the setting at its first render. True until it is read. */
let isReduceMotionEnabled = true;

function subscribeToSetting(notifyChange: () => void): () => void {
  function handleChange(isEnabled: boolean): void {
    isReduceMotionEnabled = isEnabled;
    notifyChange();
  }
  AccessibilityInfo.isReduceMotionEnabled().then(handleChange);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', handleChange);
  return () => subscription.remove();
}

/** Follows the system setting. Reanimated's `useReducedMotion` is fixed at startup. */
export function useReduceMotion(): boolean {
  return useSyncExternalStore(subscribeToSetting, () => isReduceMotionEnabled);
}
