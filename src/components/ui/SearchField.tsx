import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TEXT_INPUT_APPEARANCE } from './textInputAppearance';

const MAX_QUERY_LENGTH = 300;

interface SearchFieldProps {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2.5 rounded-input border border-outline bg-surface pl-3.5">
      <Icon name="search-outline" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        {...TEXT_INPUT_APPEARANCE}
        className="min-h-[46px] min-w-0 flex-1 p-0 font-serif text-[17px] text-text"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="muted"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
