import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_PADDING, SHADOWS } from '@/constants/theme';

import { Icon } from './Icon';
import { usePageInsets } from './usePageInsets';

interface FloatingAddButtonProps {
  label: string;
  onPress: () => void;
}

export function FloatingAddButton({ label, onPress }: FloatingAddButtonProps): ReactNode {
  const bottom = useSafeAreaInsets().bottom + PAGE_PADDING;
  const right = usePageInsets().paddingHorizontal;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={{ ...SHADOWS.floating, bottom, right }}
      className="absolute h-[60px] w-[60px] items-center justify-center rounded-[20px] bg-primary active:opacity-80"
    >
      <Icon name="add" size={30} color="surface" />
    </Pressable>
  );
}
