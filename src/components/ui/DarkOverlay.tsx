import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { MAX_HEADER_FONT_SCALE } from './Screen';
import { Text } from './Text';

interface DarkOverlayProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The full-screen frame in which photos are examined. */
export function DarkOverlay({ title, onClose, children }: DarkOverlayProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <StatusBar style="light" />
      <View style={{ paddingTop: top, paddingBottom: bottom }} className="flex-1 bg-viewer">
        <View className="min-h-[52px] flex-row items-center gap-1 px-1.5">
          <IconButton icon="close" label="Close" color="surface" onPress={onClose} />
          <Text
            role="heading"
            variant="screenTitle"
            color="surface"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            className="flex-1"
          >
            {title}
          </Text>
        </View>
        {children}
      </View>
    </Overlay>
  );
}
