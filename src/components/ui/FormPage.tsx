import { useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, PAGE_PADDING } from '@/constants/theme';

import { ErrorNotice } from './Notice';
import { usePageInsets } from './usePageInsets';

/** Keeps the message and the suggestions below a focused field visible too. */
const FOCUSED_FIELD_CLEARANCE = 90;

interface FormPageProps {
  /** Buttons that stay at the bottom of the screen, above the keyboard. */
  footer?: ReactNode;
  /** The message of a failed save, shown above the footer. */
  errorMessage?: string | null;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** A scrolling column of cards that keeps the focused field above the keyboard. */
export function FormPage({
  footer,
  errorMessage = null,
  scrollRef,
  children,
}: FormPageProps): ReactNode {
  const pageInsets = usePageInsets();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = Boolean(footer || errorMessage);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={[
          pageInsets,
          { gap: CARD_GAP },
          hasFooter && { paddingBottom: PAGE_PADDING },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {hasFooter && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottom)}
            style={{
              paddingHorizontal: pageInsets.paddingHorizontal,
              paddingBottom: bottom + CARD_GAP,
            }}
            className="gap-3 border-t border-border bg-surface pt-3"
          >
            <ErrorNotice message={errorMessage} />
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}
