import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { joinParts } from '@/domain/text/wording';

import { BottomSheet } from './BottomSheet';
import { Icon } from './Icon';
import type { Option } from './option';
import { Text } from './Text';

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.label}
              role="radio"
              aria-label={
                option.accessibilityLabel ?? joinParts([option.label, option.description], ', ')
              }
              aria-checked={isSelected}
              onPress={() => {
                onClose();
                onChange(option.value);
              }}
              className={`min-h-12 flex-row items-center gap-3 rounded-input px-3 py-2 active:opacity-60 ${isSelected ? 'bg-primary-subtle' : 'bg-surface'}`}
            >
              <View className="flex-1">
                <Text variant={isSelected ? 'strong' : 'body'}>{option.label}</Text>
                {!!option.description && <Text variant="secondary">{option.description}</Text>}
              </View>
              {isSelected && <Icon name="checkmark" color="primary" />}
            </Pressable>
          );
        })}
      </View>
    </BottomSheet>
  );
}
