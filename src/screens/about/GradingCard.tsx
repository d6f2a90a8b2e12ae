import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GradeBadge } from '@/components/record/GradeBadge';
import { Card, CardHeader, Divider } from '@/components/ui/Card';
import { FactGrid } from '@/components/ui/FactGrid';
import { Text } from '@/components/ui/Text';
import { formatDefectList, SCORED_DEFECT_KEYS } from '@/domain/condition/defects';
import { formatGrade, GRADES } from '@/domain/condition/grades';
import {
  CAPPED_GRADE,
  CAPPING_WEIGHT,
  DEFECT_WEIGHTS,
  formatPointRange,
} from '@/domain/condition/grading';
import { formatCount } from '@/domain/text/wording';

const DEFECTS_BY_WEIGHT = [...new Set(Object.values(DEFECT_WEIGHTS))].map((weight) => ({
  label: `${formatCount(weight, 'point')} each`,
  value: formatDefectList(SCORED_DEFECT_KEYS.filter((key) => DEFECT_WEIGHTS[key] === weight)),
}));

export function GradingCard(): ReactNode {
  return (
    <Card>
      <CardHeader title="How Grades Are Suggested" icon="shield-checkmark-outline" />
      <Text>The defects you tick add points, and their total suggests a grade.</Text>
      <FactGrid facts={DEFECTS_BY_WEIGHT} />
      <View className="gap-2 rounded-input bg-input p-3">
        {GRADES.map((grade) => (
          <View key={grade} accessible className="flex-row flex-wrap items-center gap-x-3">
            <GradeBadge grade={grade} />
            <View className="h-px grow bg-border" />
            <Text>{formatPointRange(grade)}</Text>
          </View>
        ))}
      </View>
      <Text>
        With any {CAPPING_WEIGHT}-point defect, the suggestion is {formatGrade(CAPPED_GRADE)} at
        best.
      </Text>
      <Divider />
      <Text variant="secondary">
        The points are Platemark’s own aid, and are not endorsed by the ABAA. The grade is your
        judgment: you can always set another and note why.
      </Text>
    </Card>
  );
}
