import type { ReactNode } from 'react';

import { Card, CardHeader } from '@/components/ui/Card';
import { COLORS, GRADE_COLORS } from '@/constants/theme';
import { formatGrade } from '@/domain/condition/grades';
import type { CollectionOverview } from '@/domain/overview/collectionOverview';

import { BarChart } from './BarChart';

export function ConditionCard({ overview }: { overview: CollectionOverview }): ReactNode {
  const bars = overview.gradeCounts.map(({ grade, count }) => ({
    label: formatGrade(grade),
    count,
    color: grade ? GRADE_COLORS[grade] : COLORS.header,
  }));
  return (
    <Card>
      <CardHeader title="By Condition" icon="shield-checkmark-outline" />
      <BarChart bars={bars} />
    </Card>
  );
}
