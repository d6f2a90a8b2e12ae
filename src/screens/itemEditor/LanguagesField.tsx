import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SuggestionChips } from '@/components/fields/AutocompleteField';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import { toggleValue } from '@/domain/arrays';
import { addLegendLanguages, setDraftItemFields } from '@/domain/editor/draftUpdates';

import { useDraftValue, useUpdateDraft } from './useEditorStore';

export function LanguagesField(): ReactNode {
  const updateDraft = useUpdateDraft();
  const languages = useDraftValue((draft) => draft.record.item.legendLanguages);
  const typedText = useDraftValue((draft) => draft.languageText);

  return (
    <Field label="Legend language">
      {languages.length > 0 && (
        <ChipGroup>
          {languages.map((language) => (
            <Chip
              key={language}
              isSelected
              label={language}
              accessibilityLabel={`Remove ${language}`}
              trailingIcon="close"
              onPress={() =>
                updateDraft(
                  setDraftItemFields({ legendLanguages: toggleValue(languages, language) }),
                )
              }
            />
          ))}
        </ChipGroup>
      )}
      <View>
        <TextField
          label="Legend language"
          kind="name"
          isLabelHidden
          placeholder="Add a language"
          value={typedText}
          onChangeText={(languageText) => updateDraft((draft) => ({ ...draft, languageText }))}
          onSubmit={() => updateDraft(addLegendLanguages(typedText))}
        />
        <SuggestionChips
          field="legendLanguage"
          typedText={typedText}
          excludedValues={languages}
          onSelect={(language) => updateDraft(addLegendLanguages(language))}
        />
      </View>
    </Field>
  );
}
