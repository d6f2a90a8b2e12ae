import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Fact } from '@/domain/records/itemFacts';

import { Text } from './Text';

/** Large figures side by side, each above its label. */
export function StatisticRow({ statistics }: { statistics: Fact[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {statistics.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className="min-w-[28%] grow items-center"
        >
          <Text variant="itemTitle">{value}</Text>
          <Text variant="label">{label}</Text>
        </View>
      ))}
    </View>
  );
}
