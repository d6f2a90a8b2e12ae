import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatCount, formatInteger } from '@/domain/text/wording';

const LABEL_WIDTH = 90;
const COUNT_CHARACTER_WIDTH = 8;
const COUNT_GAP = 8;
/** A larger label would leave no width for its bar on a small phone. */
const MAX_LABEL_SCALE = 1.5;

interface BarChartProps {
  bars: { label: string; count: number; color: string }[];
}

/** Horizontal bars of item counts, scaled to the largest. Screen readers read one bar at a time. */
export function BarChart({ bars }: BarChartProps): ReactNode {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_SCALE);
  const maxCount = Math.max(...bars.map(({ count }) => count));
  const countWidth = COUNT_GAP + formatInteger(maxCount).length * COUNT_CHARACTER_WIDTH * fontScale;
  return (
    <View className="gap-1">
      {bars.map(({ label, count, color }) => (
        <View
          key={label}
          accessible
          role="img"
          aria-label={`${label}: ${formatCount(count, 'item')}`}
          className="flex-row items-center"
        >
          <Text
            variant="secondary"
            color="text"
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            style={{ width: LABEL_WIDTH * fontScale }}
          >
            {label}
          </Text>
          {count > 0 && (
            <View
              style={{ flexGrow: count, backgroundColor: color }}
              className="h-3 min-w-1 rounded"
            />
          )}
          <Text
            variant="secondary"
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            style={{ minWidth: countWidth, paddingLeft: count > 0 ? COUNT_GAP : 0 }}
          >
            {formatInteger(count)}
          </Text>
          <View style={{ flexGrow: maxCount - count }} />
        </View>
      ))}
    </View>
  );
}
