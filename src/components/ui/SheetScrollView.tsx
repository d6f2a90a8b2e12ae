import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent, type TextInput } from 'react-native';

/** Keeps the label above an input visible too, and the message or suggestions below it. */
const INPUT_CLEARANCE = { top: 28, bottom: 56 };

/** A text field passes its input when it gains focus or grows, and null when it loses focus. */
export const TrackInputContext = createContext<((input: TextInput | null) => void) | null>(null);

/**
 * Keeps the focused field visible while the keyboard shrinks a bottom sheet, which iOS does not.
 * KeyboardAwareScrollView would scroll too far, because it assumes that its own frame stays still.
 */
export function SheetScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<TextInput | null>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const trackInput = useCallback((input: TextInput | null) => {
    focusedInputRef.current = input;
    if (!input || !contentRef.current) return;
    input.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + INPUT_CLEARANCE.bottom - viewport.height;
      const maxOffset = top - INPUT_CLEARANCE.top;
      const offset = Math.max(0, minOffset, Math.min(viewport.offset, maxOffset));
      if (offset !== viewport.offset) scrollRef.current?.scrollTo({ y: offset, animated: false });
    });
  }, []);

  function handleLayout(event: LayoutChangeEvent): void {
    viewportRef.current.height = event.nativeEvent.layout.height;
    trackInput(focusedInputRef.current);
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={handleLayout}
      onScroll={(event) => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
      }}
      className="grow-0"
    >
      <View ref={contentRef} className="gap-3 px-5 pb-4 pt-1">
        <TrackInputContext value={trackInput}>{children}</TrackInputContext>
      </View>
    </ScrollView>
  );
}
