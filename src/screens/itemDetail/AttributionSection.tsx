import type { ReactNode } from 'react';

import { EvidenceList } from '@/components/attribution/EvidenceList';
import { Button } from '@/components/ui/Button';
import { FactGrid } from '@/components/ui/FactGrid';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import {
  formatAttributionSummary,
  getAttributionFacts,
} from '@/domain/attribution/attributionFacts';
import { useRecord } from '@/hooks/useRecordEditor';
import { useAppNavigation } from '@/navigation/routes';

import { DetailSection } from './DetailSection';

export function AttributionSection(): ReactNode {
  const navigation = useAppNavigation();
  const record = useRecord();
  return (
    <DetailSection section="attribution" summary={formatAttributionSummary(record)}>
      <FactGrid facts={getAttributionFacts(record.item)} />
      {record.comparisons.length > 0 ? (
        <Field label="Evidence by maker">
          <EvidenceList />
        </Field>
      ) : (
        <Text color="muted">No cartouche, border or printing compared yet.</Text>
      )}
      <Button
        variant="secondary"
        label="Open Workspace"
        onPress={() => navigation.navigate('Attribution', { itemId: record.item.id })}
      />
    </DetailSection>
  );
}
