import type { ReactNode } from 'react';

import { Card, CardHeader } from '@/components/ui/Card';
import { StatisticRow } from '@/components/ui/StatisticRow';
import type { ImportPlan } from '@/domain/spreadsheet/importPlan';
import { formatInteger } from '@/domain/text/wording';

interface SummaryCardProps {
  fileName: string;
  plan: ImportPlan | null;
  children?: ReactNode;
}

function formatPendingCount(count: number | undefined): string {
  return count === undefined ? '…' : formatInteger(count);
}

export function SummaryCard({ fileName, plan, children }: SummaryCardProps): ReactNode {
  return (
    <Card>
      <CardHeader icon="document-text-outline" title={fileName} />
      <StatisticRow
        statistics={[
          { label: 'New', value: formatPendingCount(plan?.records.length) },
          { label: 'Already here', value: formatPendingCount(plan?.existingCount) },
          { label: 'To check', value: formatPendingCount(plan?.warnings.length) },
        ]}
      />
      {children}
    </Card>
  );
}
