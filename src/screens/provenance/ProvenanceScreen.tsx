import { useState, type ReactNode } from 'react';

import { CitationsCard } from '@/components/citations/CitationsCard';
import { ProvenanceEntrySheet } from '@/components/provenance/ProvenanceEntrySheet';
import { ValuationCard } from '@/components/provenance/ValuationCard';
import { SavedRecordProvider } from '@/components/record/SavedRecordProvider';
import { SECTION_HEADINGS } from '@/components/record/sectionHeadings';
import { Screen } from '@/components/ui/Screen';
import type { ProvenanceEntry } from '@/domain/records/types';
import { useRecord } from '@/hooks/useRecordEditor';
import type { ScreenProps } from '@/navigation/routes';

import { DraggableProvenanceList } from './DraggableProvenanceList';
import { SavedNotesCard } from './SavedNotesCard';

const SCREEN_TITLE = SECTION_HEADINGS.provenance.title;

export function ProvenanceScreen({ route }: ScreenProps<'Provenance'>): ReactNode {
  const { itemId, startsWithNewEntry = false } = route.params;
  return (
    <SavedRecordProvider itemId={itemId} screenTitle={SCREEN_TITLE}>
      <ProvenanceContent startsWithNewEntry={startsWithNewEntry} />
    </SavedRecordProvider>
  );
}

function ProvenanceContent({ startsWithNewEntry }: { startsWithNewEntry: boolean }): ReactNode {
  const { item, provenanceEntries, citationLinks } = useRecord();
  const [isAdding, setIsAdding] = useState(startsWithNewEntry);
  const [editedEntry, setEditedEntry] = useState<ProvenanceEntry | null>(null);
  return (
    <Screen title={SCREEN_TITLE}>
      <DraggableProvenanceList
        storedEntries={provenanceEntries}
        onAdd={() => setIsAdding(true)}
        onEdit={setEditedEntry}
      >
        <CitationsCard citationLinks={citationLinks} />
        <SavedNotesCard />
        <ValuationCard valuation={item.valuation} />
      </DraggableProvenanceList>
      {isAdding && <ProvenanceEntrySheet onClose={() => setIsAdding(false)} />}
      {editedEntry && (
        <ProvenanceEntrySheet entry={editedEntry} onClose={() => setEditedEntry(null)} />
      )}
    </Screen>
  );
}
