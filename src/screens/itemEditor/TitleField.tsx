import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ItemRow } from '@/components/record/ItemRow';
import { TextField } from '@/components/ui/TextField';
import { setDraftItemFields } from '@/domain/editor/draftUpdates';
import { getTitleError } from '@/domain/records/fieldRules';
import { useSimilarItem } from '@/hooks/useItemSearch';
import { useAppNavigation } from '@/navigation/routes';

import { useDraftValue, useEditorState, useUpdateDraft } from './useEditorStore';

export function TitleField(): ReactNode {
  const updateDraft = useUpdateDraft();
  const title = useDraftValue((draft) => draft.record.item.title);
  const showsError = useEditorState((state) => state.showsAllErrors) || title.trim() !== '';
  return (
    <TextField
      label="Title"
      kind="title"
      isRequired
      value={title}
      onChangeText={(text) => updateDraft(setDraftItemFields({ title: text }))}
      error={showsError ? getTitleError(title) : null}
    />
  );
}

/** Shows a sheet of the collection whose title is like the one being typed. It never blocks Save. */
export function SimilarItemHint(): ReactNode {
  const navigation = useAppNavigation();
  const itemId = useDraftValue((draft) => draft.record.item.id);
  const typedTitle = useDraftValue(({ record, baseline }) =>
    record.item.title === baseline.item.title ? '' : record.item.title,
  );
  const similarItem = useSimilarItem(typedTitle, itemId);
  if (!similarItem) return null;
  return (
    <View className="rounded-input bg-primary-subtle p-2">
      <ItemRow
        heading="You may already have this"
        summary={similarItem}
        onPress={() => navigation.navigate('ItemDetail', { itemId: similarItem.itemId })}
      />
    </View>
  );
}
