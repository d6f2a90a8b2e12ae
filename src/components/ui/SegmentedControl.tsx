import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Option } from './option';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** "tab" when the control switches the content of the screen. */
  role?: 'radio' | 'tab';
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="flex-row flex-wrap rounded-input border border-border bg-input px-0.5"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role={role}
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={role === 'radio' ? isSelected : undefined}
            aria-selected={role === 'tab' ? isSelected : undefined}
            onPress={() => onChange(option.value)}
            className="min-h-11 grow px-px py-[3px] active:opacity-60"
          >
            <View
              className={`min-w-[38px] grow items-center justify-center rounded-[9px] px-0.5 ${isSelected ? 'bg-primary' : 'bg-input'}`}
            >
              <Text variant="secondary" color={isSelected ? 'surface' : 'text'}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
