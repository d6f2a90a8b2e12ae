import { createContext } from 'react';
import { useStore } from 'zustand';

import type { DraftUpdate, EditorDraft } from '@/domain/editor/editorDraft';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { EditorState, EditorStore } from '@/stores/editorStore';

export const EditorStoreContext = createContext<EditorStore | null>(null);

export function useEditorState<Value>(selectValue: (state: EditorState) => Value): Value {
  return useStore(useRequiredContext(EditorStoreContext, 'EditorStoreContext'), selectValue);
}

/** Renders the caller again only when the selected value changes. */
export function useDraftValue<Value>(selectValue: (draft: EditorDraft) => Value): Value {
  return useEditorState((state) => selectValue(state.draft));
}

export function useUpdateDraft(): (update: DraftUpdate) => void {
  return useEditorState((state) => state.updateDraft);
}
