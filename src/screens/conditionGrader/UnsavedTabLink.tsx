import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { MAX_HEADER_FONT_SCALE } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

interface UnsavedTabLinkProps {
  message: string;
  onPress: () => void;
}

/** Leads to a tab that is not shown and has unsaved edits. */
export function UnsavedTabLink({ message, onPress }: UnsavedTabLinkProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={message}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2 rounded-input border border-warning-border bg-warning-subtle px-3 active:opacity-60"
    >
      <Icon name="alert-circle-outline" color="warning" />
      <Text
        variant="secondaryStrong"
        color="warning"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        className="flex-1"
      >
        {message}
      </Text>
      <Icon name="chevron-forward" size={18} color="warning" />
    </Pressable>
  );
}
