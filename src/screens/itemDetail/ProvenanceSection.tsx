import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CitationRow } from '@/components/citations/CitationRow';
import { ProvenanceRow } from '@/components/provenance/ProvenanceRow';
import { Button } from '@/components/ui/Button';
import { FactGrid } from '@/components/ui/FactGrid';
import { Text } from '@/components/ui/Text';
import { getCitationIds, getLinkedCitations } from '@/domain/citations/citationReferences';
import { getProvenanceFacts, summarizeProvenance } from '@/domain/provenance/provenanceText';
import { useCitations } from '@/hooks/useCitations';
import { useRecord } from '@/hooks/useRecordEditor';
import { useToday } from '@/hooks/useServiceContext';
import { useAppNavigation } from '@/navigation/routes';

import { DetailSection } from './DetailSection';

export function ProvenanceSection(): ReactNode {
  const navigation = useAppNavigation();
  const record = useRecord();
  const today = useToday();
  return (
    <DetailSection section="provenance" summary={summarizeProvenance(record, today)}>
      <ProvenanceTimeline />
      <LinkedCitations />
      <FactGrid facts={getProvenanceFacts(record, today)} />
      <Button
        variant="secondary"
        label="Open Provenance"
        onPress={() => navigation.navigate('Provenance', { itemId: record.item.id })}
      />
    </DetailSection>
  );
}

function ProvenanceTimeline(): ReactNode {
  const entries = useRecord().provenanceEntries;
  if (entries.length === 0) return <Text color="muted">No dealer, sale or former owner yet.</Text>;
  return (
    <View className="-my-1">
      {entries.map((entry) => (
        <ProvenanceRow key={entry.id} entry={entry} isLast={entry === entries.at(-1)} />
      ))}
    </View>
  );
}

function LinkedCitations(): ReactNode {
  const navigation = useAppNavigation();
  const record = useRecord();
  const citations = getLinkedCitations(record, useCitations(getCitationIds(record)));
  if (citations.length === 0) return null;
  return (
    <View className="gap-1">
      <Text variant="label">Citations</Text>
      {citations.map((citation) => (
        <CitationRow
          key={citation.id}
          citation={citation}
          onPress={() => navigation.navigate('CitationDetail', { citationId: citation.id })}
        />
      ))}
    </View>
  );
}
