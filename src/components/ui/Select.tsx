import { useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Chip } from './Chip';
import { Field } from './Field';
import { Icon } from './Icon';
import type { Option } from './option';
import { OptionSheet } from './OptionSheet';
import { Text } from './Text';

export interface SelectProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  placeholder?: string;
  /** A "field" shows its label and matches a text field. A "chip" fits at the end of a row. */
  appearance?: 'field' | 'chip';
}

export function Select<Value>({
  label,
  options,
  value,
  onChange,
  placeholder = 'Choose',
  appearance = 'field',
}: SelectProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const text = selectedOption?.label ?? placeholder;
  const accessibilityLabel = `${label}: ${text}`;

  return (
    <>
      {appearance === 'chip' ? (
        <Chip
          label={text}
          accessibilityLabel={accessibilityLabel}
          trailingIcon="chevron-down"
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <Field label={label}>
          <Pressable
            role="button"
            aria-label={accessibilityLabel}
            onPress={() => setIsOpen(true)}
            className="min-h-12 flex-row items-center rounded-input border border-outline bg-input pl-3.5 pr-2 active:opacity-60"
          >
            <Text color={selectedOption ? 'text' : 'muted'} numberOfLines={1} className="flex-1">
              {text}
            </Text>
            <Icon name="chevron-down" size={18} color="muted" />
          </Pressable>
        </Field>
      )}
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
