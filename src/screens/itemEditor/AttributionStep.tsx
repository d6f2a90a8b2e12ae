import type { ReactNode } from 'react';

import { AttributionStatusCard } from '@/components/attribution/AttributionStatusCard';

export function AttributionStep(): ReactNode {
  return <AttributionStatusCard />;
}
