import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center active:opacity-50 ${isDisabled ? 'opacity-30' : ''}`}
    >
      <Icon name={icon} size={24} color={color} />
    </Pressable>
  );
}
