import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text, type TextColor, type TextVariant } from './Text';

interface LinkButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces a `label` that is ambiguous out of context, such as "Add". */
  accessibilityLabel?: string;
  icon?: IconName;
  color?: TextColor;
  variant?: TextVariant;
  className?: string;
}

export function LinkButton({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  color = 'primary',
  variant = 'strong',
  className = '',
}: LinkButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 active:opacity-50 ${className}`}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant={variant} color={color} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
