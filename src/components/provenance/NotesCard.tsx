import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';
import { NOTE_LABELS } from '@/domain/provenance/provenanceText';
import type { ItemNotes } from '@/domain/records/types';

interface NotesCardProps {
  notes: ItemNotes;
  onChange: (fields: Partial<ItemNotes>) => void;
  onFocusChange?: (isFocused: boolean) => void;
  /** Shown below the fields. */
  children?: ReactNode;
}

export function NotesCard({ notes, onChange, onFocusChange, children }: NotesCardProps): ReactNode {
  return (
    <Card>
      <TextField
        label={NOTE_LABELS.attributionNotes}
        size="growing"
        placeholder="Who made it, and how you know"
        value={notes.attributionNotes}
        onChangeText={(text) => onChange({ attributionNotes: text || null })}
        onFocusChange={onFocusChange}
      />
      <TextField
        label={NOTE_LABELS.remarks}
        size="paragraph"
        placeholder="Anything else worth remembering"
        value={notes.remarks}
        onChangeText={(text) => onChange({ remarks: text || null })}
        onFocusChange={onFocusChange}
      />
      {children}
    </Card>
  );
}
