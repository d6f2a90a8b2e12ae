import type { ReactNode } from 'react';

import { AttributionButtons, AttributionCards } from '@/components/attribution/AttributionCards';
import { useAttributionActions } from '@/components/attribution/useAttributionActions';
import { useRecord } from '@/hooks/useRecordEditor';

export function AttributionStep(): ReactNode {
  const hasComparisons = useRecord().comparisons.length > 0;
  const { actions, overlays } = useAttributionActions();
  return (
    <>
      <AttributionCards actions={actions} />
      {hasComparisons && <AttributionButtons actions={actions} />}
      {overlays}
    </>
  );
}
