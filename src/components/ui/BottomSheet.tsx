import { useEffect, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP } from '@/constants/theme';
import { useReduceMotion } from '@/hooks/useReduceMotion';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';

const ENTRY_OFFSET = 48;
const ENTRY_TIMING = { duration: 180, easing: Easing.out(Easing.cubic) };

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  /** Stays below the scrolling content, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Open while it is mounted. See Overlay for the rules on nesting. */
export function BottomSheet({ title, onClose, footer, children }: BottomSheetProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const offset = useSharedValue(useReduceMotion() ? 0 : ENTRY_OFFSET);
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, ENTRY_TIMING)), [offset]);

  return (
    <Overlay label={title} onClose={onClose}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => onClose()}
        className="absolute inset-0 bg-scrim"
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent: 'flex-end', paddingTop: top + CARD_GAP }}
      >
        <Animated.View
          style={[{ flexShrink: 1, width: '100%', maxWidth: 560, alignSelf: 'center' }, entryStyle]}
        >
          <View style={{ paddingBottom: bottom }} className="shrink rounded-t-3xl bg-surface">
            <View className="flex-row items-center pl-5 pr-2 pt-2.5">
              <Text role="heading" variant="screenTitle" color="heading" className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            <SheetScrollView>{children}</SheetScrollView>
            {!!footer && <View className="gap-3 px-5 pb-3 pt-1">{footer}</View>}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
