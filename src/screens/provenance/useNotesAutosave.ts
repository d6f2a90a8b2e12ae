import { useNavigation, usePreventRemove } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { getErrorMessage } from '@/domain/errors';
import { trimTextFields } from '@/domain/records/prepareRecordForSave';
import { setNoteFields } from '@/domain/records/recordUpdates';
import type { ItemNotes } from '@/domain/records/types';
import { useRecord, useRecordEditor } from '@/hooks/useRecordEditor';
import { confirmDiscard } from '@/stores/dialogStore';

const DISCARD_MESSAGE = 'Your notes could not be saved. What you typed will be lost if you leave.';

interface NotesAutosave {
  notes: ItemNotes;
  setFields(fields: Partial<ItemNotes>): void;
  /** Resolves with false when the write failed. The typed text then stays. */
  saveNotes(): Promise<boolean>;
  errorMessage: string | null;
}

/** The notes as typed. They are saved when the app leaves the foreground or the screen closes. */
export function useNotesAutosave(): NotesAutosave {
  const navigation = useNavigation();
  const { applyUpdate } = useRecordEditor();
  const storedNotes = useRecord().notes;
  const [notes, setNotes] = useState(storedNotes);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const hasUnsavedChanges = !isEqual(trimTextFields(notes), storedNotes);

  async function saveNotes(): Promise<boolean> {
    if (!hasUnsavedChanges) return true;
    try {
      await applyUpdate(setNoteFields(notes));
      setErrorMessage(null);
      return true;
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      return false;
    }
  }

  const handleAppStateChange = useEffectEvent(saveNotes);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => handleAppStateChange());
    return () => subscription.remove();
  }, []);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave = (await saveNotes()) || (await confirmDiscard(DISCARD_MESSAGE));
    if (canLeave) navigation.dispatch(data.action);
  });

  return {
    notes,
    setFields: (fields) => setNotes((current) => ({ ...current, ...fields })),
    saveNotes,
    errorMessage: hasUnsavedChanges ? errorMessage : null,
  };
}
