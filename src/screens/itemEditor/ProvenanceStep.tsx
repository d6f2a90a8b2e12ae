import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { CitationsCard } from '@/components/citations/CitationsCard';
import { NotesCard } from '@/components/provenance/NotesCard';
import { ProvenanceEntrySheet } from '@/components/provenance/ProvenanceEntrySheet';
import { ProvenanceHeader } from '@/components/provenance/ProvenanceHeader';
import { ProvenanceRow } from '@/components/provenance/ProvenanceRow';
import { useMoveEntry } from '@/components/provenance/useMoveEntry';
import { ValuationCard } from '@/components/provenance/ValuationCard';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { setNoteFields } from '@/domain/records/recordUpdates';
import type { ProvenanceEntry } from '@/domain/records/types';
import { useRecordEditor } from '@/hooks/useRecordEditor';

import { useDraftValue } from './useEditorStore';

export function ProvenanceStep(): ReactNode {
  const citationLinks = useDraftValue((draft) => draft.record.citationLinks);
  const valuation = useDraftValue((draft) => draft.record.item.valuation);
  return (
    <>
      <DraftProvenanceCard />
      <CitationsCard citationLinks={citationLinks} />
      <DraftNotesCard />
      <ValuationCard valuation={valuation} />
    </>
  );
}

/** Reorders with buttons, because a draggable list must be the scroll container of its screen. */
function DraftProvenanceCard(): ReactNode {
  const entries = useDraftValue((draft) => draft.record.provenanceEntries);
  const [isAdding, setIsAdding] = useState(false);
  const [editedEntry, setEditedEntry] = useState<ProvenanceEntry | null>(null);
  const hasEntries = entries.length > 0;
  const lastIndex = entries.length - 1;

  return (
    <Card>
      <ProvenanceHeader hasEntries={hasEntries} onAdd={() => setIsAdding(true)} />
      {hasEntries && (
        <View className="-my-1">
          {entries.map((entry, index) => (
            <ProvenanceRow
              key={entry.id}
              entry={entry}
              isLast={index === lastIndex}
              onPress={() => setEditedEntry(entry)}
            >
              {lastIndex > 0 && <MoveButtons entry={entry} index={index} lastIndex={lastIndex} />}
            </ProvenanceRow>
          ))}
        </View>
      )}
      {isAdding && <ProvenanceEntrySheet onClose={() => setIsAdding(false)} />}
      {editedEntry && (
        <ProvenanceEntrySheet entry={editedEntry} onClose={() => setEditedEntry(null)} />
      )}
    </Card>
  );
}

interface MoveButtonsProps {
  entry: ProvenanceEntry;
  index: number;
  lastIndex: number;
}

function MoveButtons({ entry, index, lastIndex }: MoveButtonsProps): ReactNode {
  const moveEntry = useMoveEntry();
  return (
    <>
      <IconButton
        icon="chevron-up"
        color="muted"
        label={`Move ${entry.source} up`}
        isDisabled={index === 0}
        onPress={() => moveEntry(entry, index - 1)}
      />
      <IconButton
        icon="chevron-down"
        color="muted"
        label={`Move ${entry.source} down`}
        isDisabled={index === lastIndex}
        onPress={() => moveEntry(entry, index + 1)}
      />
    </>
  );
}

function DraftNotesCard(): ReactNode {
  const notes = useDraftValue((draft) => draft.record.notes);
  const { applyUpdate } = useRecordEditor();
  return <NotesCard notes={notes} onChange={(fields) => applyUpdate(setNoteFields(fields))} />;
}
