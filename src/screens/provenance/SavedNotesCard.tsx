import type { ReactNode } from 'react';

import { NotesCard } from '@/components/provenance/NotesCard';
import { LinkButton } from '@/components/ui/LinkButton';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

import { useNotesAutosave } from './useNotesAutosave';

/** Holds the typed text itself, so that a keystroke renders only this card. */
export function SavedNotesCard(): ReactNode {
  const { notes, setFields, saveNotes, errorMessage } = useNotesAutosave();

  function handleFocusChange(isFocused: boolean): void {
    if (!isFocused) saveNotes();
  }

  return (
    <NotesCard notes={notes} onChange={setFields} onFocusChange={handleFocusChange}>
      <ErrorNotice message={errorMessage} />
      {errorMessage ? (
        <LinkButton label="Save notes again" onPress={saveNotes} />
      ) : (
        <Text variant="secondaryItalic">Notes are saved automatically.</Text>
      )}
    </NotesCard>
  );
}
