import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Fact } from '@/domain/records/itemFacts';

import { Text } from './Text';

const MAX_HALF_WIDTH_LENGTH = 22;
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

/** Labelled values in two columns. A long value takes a whole row. */
export function FactGrid({ facts }: { facts: Fact[] }): ReactNode {
  const hasTwoColumns = useWindowDimensions().fontScale <= MAX_TWO_COLUMN_FONT_SCALE;
  if (facts.length === 0) return null;
  return (
    <View className="flex-row flex-wrap justify-between gap-y-3">
      {facts.map(({ label, value }) => (
        <View
          key={label}
          className={hasTwoColumns && value.length <= MAX_HALF_WIDTH_LENGTH ? 'w-[48%]' : 'w-full'}
        >
          <Text variant="label">{label}</Text>
          <Text selectable>{value}</Text>
        </View>
      ))}
    </View>
  );
}
