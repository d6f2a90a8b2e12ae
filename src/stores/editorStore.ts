import { createStore, type StoreApi } from 'zustand';

import type { DraftUpdate, EditorDraft } from '@/domain/editor/editorDraft';

export interface EditorState {
  draft: EditorDraft;
  /** True once a Save was refused. From then on, every invalid field shows its error. */
  showsAllErrors: boolean;
  updateDraft(update: DraftUpdate): void;
}

export type EditorStore = StoreApi<EditorState>;

/** Each open editor has its own store. A field subscribes to its own value only. */
export function createEditorStore(draft: EditorDraft): EditorStore {
  return createStore<EditorState>((setState) => ({
    draft,
    showsAllErrors: false,
    updateDraft: (update) => setState((state) => ({ draft: update(state.draft) })),
  }));
}
