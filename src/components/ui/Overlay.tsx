import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { answerConfirmation, useDialogStore } from '@/stores/dialogStore';

import { DialogHost } from './DialogHost';

interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A full-screen modal layer that is open while it is mounted. iOS presents one modal at a time:
 * render a second overlay inside the first, never close both in one update, and keep an overlay
 * open while it launches a system picker or the share sheet.
 */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  /** A Modal receives Android's back button before any BackHandler. */
  function handleBackButton(): void {
    if (useDialogStore.getState().request) answerConfirmation(false);
    else onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={label}
      onRequestClose={handleBackButton}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <DialogHost>{children}</DialogHost>
      </GestureHandlerRootView>
    </Modal>
  );
}
