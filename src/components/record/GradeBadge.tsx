import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { GRADE_COLORS } from '@/constants/theme';
import { formatGrade, type Grade } from '@/domain/condition/grades';

export function GradeBadge({ grade }: { grade: Grade | null }): ReactNode {
  return (
    <View
      style={{ backgroundColor: grade ? GRADE_COLORS[grade] : 'transparent' }}
      className={`rounded-badge px-2 ${grade ? 'py-0.5' : 'border border-dashed border-outline py-px'}`}
    >
      <Text variant="badge" maxFontSizeMultiplier={1.2} color={grade ? 'surface' : 'muted'}>
        {formatGrade(grade)}
      </Text>
    </View>
  );
}
