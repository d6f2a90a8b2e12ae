import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { RecordContext, RecordEditorContext, type RecordEditor } from '@/hooks/useRecordEditor';
import type { EditorStore } from '@/stores/editorStore';

import { EditorStoreContext } from './useEditorStore';

interface DraftProviderProps {
  store: EditorStore;
  editor: RecordEditor;
  children: ReactNode;
}

/** Gives the sections that the editor shares with other screens the draft as their record. */
export function DraftProvider({ store, editor, children }: DraftProviderProps): ReactNode {
  const record = useStore(store, (state) => state.draft.record);
  return (
    <EditorStoreContext value={store}>
      <RecordEditorContext value={editor}>
        <RecordContext value={record}>{children}</RecordContext>
      </RecordEditorContext>
    </EditorStoreContext>
  );
}
