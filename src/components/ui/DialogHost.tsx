import { useEffect, useId, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, ScrollView, View } from 'react-native';

import { SHADOWS } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import {
  answerConfirmation,
  registerDialogHost,
  useDialogStore,
  type Confirmation,
} from '@/stores/dialogStore';

import { Button } from './Button';
import { Columns } from './Columns';
import { Text } from './Text';
import { Toast } from './Toast';

/**
 * Draws the dialog and the toast over `children`. The dialog is a view and not a Modal, because
 * iOS cannot dismiss a Modal and the Modal that presented it at the same time.
 */
export function DialogHost({ children }: { children: ReactNode }): ReactNode {
  const hostId = useId();
  const isTopmost = useDialogStore((state) => state.hostIds.at(-1) === hostId);
  const request = useDialogStore((state) => (isTopmost ? state.request : null));
  useEffect(() => registerDialogHost(hostId), [hostId]);

  return (
    <View className="flex-1">
      <View aria-hidden={request !== null} collapsable={false} className="flex-1">
        {children}
      </View>
      {isTopmost && <Toast />}
      {request && <ConfirmationDialog confirmation={request} />}
    </View>
  );
}

function ConfirmationDialog({ confirmation }: { confirmation: Confirmation }): ReactNode {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = confirmation;
  // A screen reader announces a new window, but not a new view.
  useAnnouncement(`${title} ${message}`);

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      answerConfirmation(false);
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View className="absolute inset-0 items-center justify-center bg-scrim px-5 py-16">
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={() => answerConfirmation(false)}
        style={SHADOWS.floating}
        className="max-h-full w-full max-w-[400px] gap-5 rounded-[20px] bg-surface p-5"
      >
        <ScrollView className="grow-0" contentContainerClassName="gap-2">
          <Text role="heading" variant="screenTitle" color="heading">
            {title}
          </Text>
          <Text>{message}</Text>
        </ScrollView>
        <Columns>
          <Button
            variant="secondary"
            label={cancelLabel}
            onPress={() => answerConfirmation(false)}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answerConfirmation(true)}
          />
        </Columns>
      </View>
    </View>
  );
}
