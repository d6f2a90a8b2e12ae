import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { COLORS } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'border-primary bg-primary', color: 'surface' },
  secondary: { className: 'border-primary bg-surface', color: 'primary' },
  danger: { className: 'border-danger bg-danger', color: 'surface' },
} as const;

/** Two buttons share a row, where a larger label would break inside a word. */
const MAX_LABEL_SCALE = 1.4;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
}: ButtonProps): ReactNode {
  const { className, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      className={`min-h-[52px] grow flex-row items-center justify-center gap-2 rounded-button border px-2 py-1 active:opacity-70 ${className} ${isDisabled ? 'opacity-40' : ''}`}
    >
      {isBusy && <ActivityIndicator aria-hidden color={COLORS[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <Text
        variant="button"
        color={color}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
