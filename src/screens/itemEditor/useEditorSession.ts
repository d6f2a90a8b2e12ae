import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { describeDraftLoss, hasDraftChanges } from '@/domain/editor/draftValidation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDiscardDraft, useSaveDraft } from '@/hooks/useDrafts';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useServiceContext } from '@/hooks/useServiceContext';
import { useAppNavigation } from '@/navigation/routes';
import type { LoadedDraft } from '@/services/draftService';
import { getToday } from '@/services/serviceContext';
import { createEditorStore, type EditorStore } from '@/stores/editorStore';

import { createDraftEditor, type DraftEditor } from './createDraftEditor';

interface EditorSession {
  store: EditorStore;
  editor: DraftEditor;
  /** Saves a valid draft and opens its Detail. */
  saveAndClose(): Promise<void>;
  isSaving: boolean;
  errorMessage: string | null;
}

/** The lifecycle of a draft: autosave, then either Save or Discard. */
export function useEditorSession({ draft, isRecovered }: LoadedDraft): EditorSession {
  const context = useServiceContext();
  const navigation = useAppNavigation();
  const saveDraft = useSaveDraft();
  const discardDraft = useDiscardDraft();
  const { runAction, isRunning, errorMessage } = useAsyncAction();
  const [store] = useState(() => createEditorStore(draft));
  const [editor] = useState(() => createDraftEditor(context, store));
  const itemId = draft.record.item.id;

  const { allowLeave } = useLeaveGuard({
    hasUnsavedChanges: useStore(store, (state) => hasDraftChanges(state.draft, getToday(context))),
    message: describeDraftLoss(draft),
    onDiscard() {
      editor.markDiscarded();
      discardDraft(itemId);
    },
  });

  useEffect(() => {
    const unsubscribeFromStore = store.subscribe(editor.scheduleAutosave);
    const appStateSubscription = AppState.addEventListener('change', editor.flushAutosave);
    return () => {
      unsubscribeFromStore();
      appStateSubscription.remove();
      editor.cancelAutosave();
      // Edits that the user reverted close without a question, but their draft is still stored.
      const isReverted = !hasDraftChanges(store.getState().draft, getToday(context));
      if (isReverted && (isRecovered || editor.hasStoredDraft())) discardDraft(itemId);
    };
  }, [context, discardDraft, editor, isRecovered, itemId, store]);

  async function saveAndClose(): Promise<void> {
    await runAction(async () => {
      await editor.waitForPhotoTasks();
      if (editor.isDiscarded()) return;
      editor.cancelAutosave();
      try {
        await saveDraft(store.getState().draft);
      } catch (error) {
        editor.scheduleAutosave();
        throw error;
      }
      context.playHaptic('success');
      allowLeave();
      if (draft.isNewItem) navigation.replace('ItemDetail', { itemId });
      else navigation.popTo('ItemDetail', { itemId });
    });
  }

  return { store, editor, saveAndClose, isSaving: isRunning, errorMessage };
}
