import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP } from '@/constants/theme';

import { IconButton } from './IconButton';
import { ParchmentBackground } from './ParchmentBackground';
import { Text } from './Text';
import { usePageInsets } from './usePageInsets';

/** A header keeps its title and actions in one row at any text size. */
export const MAX_HEADER_FONT_SCALE = 1.2;

interface ScreenProps {
  /** A string is set as the screen title. */
  title: ReactNode;
  backButton?: 'back' | 'close' | 'none';
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: the header with its double rule, over the parchment. */
export function Screen({ title, backButton = 'back', actions, children }: ScreenProps): ReactNode {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      <ParchmentBackground />
      <View style={{ paddingTop: top }} className="bg-header">
        <View className="min-h-[52px] w-full max-w-content flex-row items-center self-center px-1.5">
          {backButton === 'back' && (
            <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
          )}
          {backButton === 'close' && (
            <IconButton icon="close" label="Cancel" onPress={navigation.goBack} />
          )}
          <View className="flex-1">
            {typeof title === 'string' ? (
              <Text
                role="heading"
                variant="screenTitle"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              >
                {title}
              </Text>
            ) : (
              title
            )}
          </View>
          {actions}
        </View>
        <View className="h-[3px] border-y border-outline" />
      </View>
      {children}
    </View>
  );
}

interface ScrollPageProps extends Pick<ScrollViewProps, 'children'> {
  hasFloatingButton?: boolean;
}

/** A scrolling column of cards. A page with text fields or a footer uses FormPage. */
export function ScrollPage({ hasFloatingButton, children }: ScrollPageProps): ReactNode {
  const insets = usePageInsets({ hasFloatingButton });
  return (
    // A ScrollView also captures the taps in the bottom sheets that its children open.
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...insets, gap: CARD_GAP }}
    >
      {children}
    </ScrollView>
  );
}
