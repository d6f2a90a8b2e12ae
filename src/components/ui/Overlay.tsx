import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { answerConfirmation, useDialogStore } from '@/stores/dialogStore';

import { OverlayOpeningContext } from './autoFocus';
import { DialogHost } from './DialogHost';

/** Android calls `onShow` before the window of the Modal has focus, and has no event for that. */
const WINDOW_FOCUS_DELAY_MS = Platform.OS === 'android' ? 150 : 0;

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
  const [isOpening, setIsOpening] = useState(true);

  // A covered field would otherwise keep the focus, and reopen the keyboard after the overlay.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  /** Android's back button, which no BackHandler receives in a Modal, or VoiceOver's escape. */
  function handleBack(): void {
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
      onShow={() => setTimeout(() => setIsOpening(false), WINDOW_FOCUS_DELAY_MS)}
      onRequestClose={handleBack}
    >
      <GestureHandlerRootView onAccessibilityEscape={handleBack} style={{ flex: 1 }}>
        <OverlayOpeningContext value={isOpening}>
          <DialogHost>{children}</DialogHost>
        </OverlayOpeningContext>
      </GestureHandlerRootView>
    </Modal>
  );
}
