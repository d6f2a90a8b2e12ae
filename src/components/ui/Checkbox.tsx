import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  description?: string;
}

export function Checkbox({ label, isChecked, onChange, description }: CheckboxProps): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={description}
      onPress={() => onChange(!isChecked)}
      className="min-h-11 flex-row items-center gap-2.5 active:opacity-60"
    >
      <View
        className={`h-[22px] w-[22px] items-center justify-center rounded border-[1.5px] ${isChecked ? 'border-primary bg-primary' : 'border-outline bg-surface'}`}
      >
        {isChecked && <Icon name="checkmark" size={17} color="surface" />}
      </View>
      <View className="flex-1">
        <Text>{label}</Text>
        {!!description && <Text variant="secondary">{description}</Text>}
      </View>
    </Pressable>
  );
}
