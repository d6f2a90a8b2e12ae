import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { SHADOWS } from '@/constants/theme';
import { hideToast, useToastStore } from '@/stores/toastStore';

import { ErrorNotice } from './Notice';
import { usePageInsets } from './usePageInsets';

const TOAST_DURATION_MS = 5000;

export function Toast(): ReactNode {
  const errorMessage = useToastStore((state) => state.errorMessage);
  const insets = usePageInsets({ hasFloatingButton: true });

  useEffect(() => {
    if (!errorMessage) return;
    const timeoutId = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [errorMessage]);

  if (!errorMessage) return null;
  return (
    <View style={insets} className="pointer-events-none absolute inset-x-0 bottom-0">
      <KeyboardStickyView>
        <View style={SHADOWS.floating} className="rounded-input">
          <ErrorNotice message={errorMessage} />
        </View>
      </KeyboardStickyView>
    </View>
  );
}
