import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { confirmDiscard } from '@/stores/dialogStore';

interface LeaveGuardOptions {
  hasUnsavedChanges: boolean;
  /** Names what is lost. */
  message: string;
  onDiscard?: () => void;
}

/** Asks before any navigation removes the screen. Call `allowLeave` before navigating after Save. */
export function useLeaveGuard({ hasUnsavedChanges, message, onDiscard }: LeaveGuardOptions): {
  allowLeave(): void;
} {
  const navigation = useNavigation();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (!isLeaveAllowedRef.current) {
      if (!(await confirmDiscard(message))) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return {
    allowLeave() {
      isLeaveAllowedRef.current = true;
    },
  };
}
