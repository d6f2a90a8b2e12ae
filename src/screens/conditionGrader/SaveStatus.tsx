import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { MAX_HEADER_FONT_SCALE } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

const STATES = {
  empty: { icon: 'ellipse-outline', color: 'muted' },
  unsaved: { icon: 'alert-circle-outline', color: 'warning' },
  saved: { icon: 'checkmark-circle', color: 'primary' },
} as const;

interface SaveStatusProps {
  state: keyof typeof STATES;
  message: string;
}

/** One line in the footer that says what is stored. */
export function SaveStatus({ state, message }: SaveStatusProps): ReactNode {
  const { icon, color } = STATES[state];
  return (
    <View className="-my-1 flex-row items-center justify-center gap-1.5">
      <Icon name={icon} size={16} color={color} />
      <Text
        aria-live="polite"
        variant="secondary"
        color={color}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        className="shrink"
      >
        {message}
      </Text>
    </View>
  );
}
