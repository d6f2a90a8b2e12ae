import { useId, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { create } from 'zustand';

import { Chip } from '@/components/ui/Chip';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import type { SuggestionField } from '@/domain/suggestions/suggestionTerms';
import { useSuggestions } from '@/hooks/useItemSearch';

/** The field that was focused last. Its suggestions stay when the keyboard closes. */
const useActiveFieldStore = create<{ fieldId: string | null }>(() => ({ fieldId: null }));

interface SuggestionChipsProps {
  field: SuggestionField;
  typedText: string;
  excludedValues?: string[];
  onSelect: (value: string) => void;
}

export function SuggestionChips({
  field,
  typedText,
  excludedValues = [],
  onSelect,
}: SuggestionChipsProps): ReactNode {
  const suggestions = useSuggestions(field, typedText).filter(
    (value) => !excludedValues.includes(value),
  );
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-1.5 pt-1"
    >
      {suggestions.map((value) => (
        <Chip key={value} label={value} onPress={() => onSelect(value)} />
      ))}
    </ScrollView>
  );
}

/** A free-text field that offers the values of `field` from the collection and the vocabulary. */
export function AutocompleteField({
  field,
  ...props
}: TextFieldProps & { field: SuggestionField }): ReactNode {
  const fieldId = useId();
  const isActive = useActiveFieldStore((state) => state.fieldId === fieldId);

  function handleFocusChange(isFocused: boolean): void {
    if (isFocused) useActiveFieldStore.setState({ fieldId });
  }

  return (
    <View>
      <TextField kind="name" {...props} onFocusChange={handleFocusChange} />
      {isActive && (
        <SuggestionChips
          field={field}
          typedText={props.value ?? ''}
          onSelect={props.onChangeText}
        />
      )}
    </View>
  );
}
