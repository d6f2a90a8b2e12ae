import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/theme';

interface FavoriteButtonProps {
  label: string;
  isFavorite: boolean;
  onPress: () => void;
  color?: ColorName;
}

export function FavoriteButton({
  label,
  isFavorite,
  onPress,
  color = 'favorite',
}: FavoriteButtonProps): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isFavorite}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center active:opacity-50"
    >
      <Icon name={isFavorite ? 'star' : 'star-outline'} size={22} color={color} />
    </Pressable>
  );
}
