import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Period } from '@/domain/attribution/historicalStyles';

const TICK_YEARS = [1500, 1600, 1700, 1800, 1900];
const FIRST_YEAR = 1500;
const LAST_YEAR = 2000;

const MARKER_CLASSES = 'h-[18px] min-w-1 rounded-[3px] border-2 border-danger';

interface PeriodBarProps {
  stylePeriod: Period;
  itemPeriod: Period | null;
  isMatching: boolean;
}

/** Hidden from screen readers, because the guide states both periods in text. */
export function PeriodBar({ stylePeriod, itemPeriod, isMatching }: PeriodBarProps): ReactNode {
  return (
    <View aria-hidden>
      <View className="h-[18px] justify-center">
        <View className="h-2 overflow-hidden rounded-full bg-background">
          <View
            style={getSpanStyle(stylePeriod)}
            className={`absolute h-2 rounded-full ${isMatching ? 'bg-primary' : 'bg-outline'}`}
          />
        </View>
        {itemPeriod && (
          <View style={getSpanStyle(itemPeriod)} className={`absolute top-0 ${MARKER_CLASSES}`} />
        )}
      </View>
      <View className="flex-row">
        {TICK_YEARS.map((year) => (
          <View key={year} className="flex-1 border-l border-border pl-1">
            <Text variant="badge" color="muted" maxFontSizeMultiplier={1.2}>
              {year}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

/** Explains the marker that each PeriodBar draws at the date of the item. */
export function PeriodLegend({ dateLabel }: { dateLabel: string }): ReactNode {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <View className={`w-1.5 ${MARKER_CLASSES}`} />
      <Text variant="secondary" color="text" className="shrink">{`This sheet, ${dateLabel}`}</Text>
    </View>
  );
}

function getSpanStyle({ yearFrom, yearTo }: Period): ViewStyle {
  const startPercent = getAxisPercent(yearFrom ?? FIRST_YEAR);
  const endPercent = getAxisPercent(yearTo ?? LAST_YEAR);
  return { left: `${startPercent}%`, width: `${endPercent - startPercent}%` };
}

function getAxisPercent(year: number): number {
  const clampedYear = Math.min(Math.max(year, FIRST_YEAR), LAST_YEAR);
  return (100 * (clampedYear - FIRST_YEAR)) / (LAST_YEAR - FIRST_YEAR);
}
