import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { formatInteger, joinParts } from '@/domain/text/wording';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  count?: number;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  count,
  icon,
  trailingIcon,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const color = isSelected ? 'surface' : 'text';
  const secondaryColor = isSelected ? 'surface' : 'muted';
  const countText = count === undefined ? null : formatInteger(count);
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel ?? joinParts([label, countText], ', ')}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 max-w-full justify-center py-1 active:opacity-60"
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-[18px] border px-[11px] ${isSelected ? 'border-primary bg-primary' : 'border-outline bg-surface'}`}
      >
        {icon && <Icon name={icon} size={17} color={color} />}
        <Text variant="secondary" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {countText !== null && (
          <Text variant="secondary" color={secondaryColor}>
            {countText}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={16} color={secondaryColor} />}
      </View>
    </Pressable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap items-center gap-x-1.5">{children}</View>;
}
