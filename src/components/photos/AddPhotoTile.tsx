import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface AddPhotoTileProps {
  label: string;
  accessibilityLabel: string;
  onPress: () => void;
}

/** A dashed 4:3 frame, as wide as its parent, that stands where a photo can be added. */
export function AddPhotoTile({ label, accessibilityLabel, onPress }: AddPhotoTileProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="aspect-[4/3] w-full items-center justify-center rounded-photo border border-dashed border-outline bg-input active:opacity-60"
    >
      <Icon name="camera-outline" size={24} color="primary" />
      <Text variant="secondaryStrong" color="primary" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Pressable>
  );
}
