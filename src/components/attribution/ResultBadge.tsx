import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import {
  COMPARISON_RESULT_LABELS,
  type ComparisonResult,
} from '@/domain/attribution/attributionTerms';

const APPEARANCES = {
  consistent: { icon: 'checkmark-circle', color: 'primary' },
  inconsistent: { icon: 'close-circle', color: 'danger' },
  inconclusive: { icon: 'help-circle-outline', color: 'muted' },
} as const;

export function ResultBadge({ result }: { result: ComparisonResult }): ReactNode {
  const { icon, color } = APPEARANCES[result];
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={17} color={color} />
      <Text variant="secondary" color={color} maxFontSizeMultiplier={1.4}>
        {COMPARISON_RESULT_LABELS[result]}
      </Text>
    </View>
  );
}
