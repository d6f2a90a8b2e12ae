import type { ReactNode } from 'react';

import { AutocompleteField } from '@/components/fields/AutocompleteField';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { setDraftItemFields } from '@/domain/editor/draftUpdates';
import { ITEM_TEXT_LABELS, type ItemTextField } from '@/domain/records/itemLabels';
import type { ItemSuggestionField } from '@/domain/suggestions/suggestionTerms';

import { useDraftValue, useUpdateDraft } from './useEditorStore';

type FieldBinding = Pick<TextFieldProps, 'label' | 'value' | 'onChangeText'>;
type FieldOptions = Omit<TextFieldProps, keyof FieldBinding>;
type OptionalTextField = Exclude<ItemTextField, 'title'>;

function useFieldBinding(field: OptionalTextField): FieldBinding {
  const updateDraft = useUpdateDraft();
  return {
    label: ITEM_TEXT_LABELS[field],
    value: useDraftValue((draft) => draft.record.item[field]),
    onChangeText: (text) => updateDraft(setDraftItemFields({ [field]: text || null })),
  };
}

export function DraftTextField({
  field,
  ...options
}: FieldOptions & { field: OptionalTextField }): ReactNode {
  const binding = useFieldBinding(field);
  return <TextField {...binding} {...options} />;
}

export function DraftAutocompleteField({
  field,
  ...options
}: FieldOptions & { field: ItemSuggestionField }): ReactNode {
  const binding = useFieldBinding(field);
  return <AutocompleteField field={field} {...binding} {...options} />;
}
