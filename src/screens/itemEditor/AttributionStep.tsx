import type { ReactNode } from 'react';

import { AttributionCards } from '@/components/attribution/AttributionCards';
import { useAttributionActions } from '@/components/attribution/useAttributionActions';

export function AttributionStep(): ReactNode {
  const { actions, overlays } = useAttributionActions();
  return (
    <>
      <AttributionCards actions={actions} />
      {overlays}
    </>
  );
}
