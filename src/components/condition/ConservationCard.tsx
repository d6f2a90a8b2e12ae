import { useState, type ReactNode } from 'react';

import { Card, CardHeader } from '@/components/ui/Card';
import { LinkButton } from '@/components/ui/LinkButton';
import { Text } from '@/components/ui/Text';
import type { ConservationEntry } from '@/domain/records/types';
import { useRecord } from '@/hooks/useRecordEditor';

import { ConservationSheet } from './ConservationSheet';
import { ConservationTimeline } from './ConservationTimeline';

export function ConservationCard(): ReactNode {
  const { conservationEntries } = useRecord();
  const [isAdding, setIsAdding] = useState(false);
  const [editedEntry, setEditedEntry] = useState<ConservationEntry | null>(null);

  return (
    <Card>
      <CardHeader icon="brush-outline" title="Conservation">
        <LinkButton
          label="Add"
          accessibilityLabel="Add a treatment"
          className="-my-1"
          onPress={() => setIsAdding(true)}
        />
      </CardHeader>
      {conservationEntries.length > 0 ? (
        <ConservationTimeline entries={conservationEntries} onEdit={setEditedEntry} />
      ) : (
        <Text color="muted">
          No treatments yet. Add any cleaning, repair or backing, including work done before the
          sheet was yours.
        </Text>
      )}
      {isAdding && <ConservationSheet onClose={() => setIsAdding(false)} />}
      {editedEntry && (
        <ConservationSheet entry={editedEntry} onClose={() => setEditedEntry(null)} />
      )}
    </Card>
  );
}
