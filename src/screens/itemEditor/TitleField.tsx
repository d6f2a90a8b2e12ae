import type { ReactNode } from 'react';

import { TextField } from '@/components/ui/TextField';
import { setDraftItemFields } from '@/domain/editor/draftUpdates';
import { getTitleError } from '@/domain/records/fieldRules';

import { useDraftValue, useEditorState, useUpdateDraft } from './useEditorStore';

export function TitleField(): ReactNode {
  const updateDraft = useUpdateDraft();
  const title = useDraftValue((draft) => draft.record.item.title);
  const showsError = useEditorState((state) => state.showsAllErrors) || title.trim() !== '';
  return (
    <TextField
      label="Title"
      kind="title"
      size="wrapping"
      isRequired
      value={title}
      onChangeText={(text) =>
        updateDraft(setDraftItemFields({ title: text.replaceAll('\n', ' ') }))
      }
      error={showsError ? getTitleError(title) : null}
    />
  );
}
