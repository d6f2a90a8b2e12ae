import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GradeBadge } from '@/components/record/GradeBadge';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { GRADE_EXPLANATIONS } from '@/domain/condition/explanations';
import { formatGrade, GRADES } from '@/domain/condition/grades';
import { CAPPED_GRADE, formatPointRange } from '@/domain/condition/grading';

export function GradeGuideSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <BottomSheet title="The Grades" onClose={onClose}>
      {GRADES.map((grade) => (
        <View key={grade} accessible className="gap-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <GradeBadge grade={grade} />
            <Text variant="secondaryItalic">{formatPointRange(grade)}</Text>
          </View>
          <Text>{GRADE_EXPLANATIONS[grade]}</Text>
        </View>
      ))}
      <Notice
        tone="primary"
        title="The grade is your judgment"
        message={`The points are Platemark’s own aid. Any serious defect caps its suggestion at ${formatGrade(CAPPED_GRADE)}, and you can always override it.`}
      />
    </BottomSheet>
  );
}
