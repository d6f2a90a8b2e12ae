import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Byline } from '@/components/record/Byline';
import { Card } from '@/components/ui/Card';
import { LinkButton } from '@/components/ui/LinkButton';
import { Text } from '@/components/ui/Text';
import type { HistoricalStyle } from '@/domain/attribution/historicalStyles';
import {
  formatStylePeriod,
  formatStyleReference,
  getItemPeriod,
} from '@/domain/attribution/stylePeriods';
import { useRecord } from '@/hooks/useRecordEditor';

import { PeriodBar } from './PeriodBar';
import { ResultBadge } from './ResultBadge';
import { StyleDrawing } from './StyleDrawing';

interface StyleCardProps {
  historicalStyle: HistoricalStyle;
  /** True when the period of the style overlaps the date of the item. */
  isMatching: boolean;
  onCompare: () => void;
}

export function StyleCard({ historicalStyle, isMatching, onCompare }: StyleCardProps): ReactNode {
  const { item, comparisons } = useRecord();
  const { id, name, period, description, makers } = historicalStyle;
  const latestComparison = comparisons.find(
    ({ referenceText }) => referenceText === formatStyleReference(historicalStyle),
  );

  return (
    <Card>
      <View className="flex-row items-start gap-3">
        <StyleDrawing styleId={id} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="cardTitle" maxFontSizeMultiplier={1.5}>
            {name}
          </Text>
          <Byline dateLabel={formatStylePeriod(period)} makerLabel={makers} />
          <Text variant="secondary" color="text">
            {description}
          </Text>
        </View>
      </View>
      <View className="-mb-3">
        <PeriodBar stylePeriod={period} itemPeriod={getItemPeriod(item)} isMatching={isMatching} />
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <LinkButton
            icon="git-compare-outline"
            label="Compare with this style"
            accessibilityLabel={`Compare with this style: ${name}`}
            onPress={onCompare}
          />
          {latestComparison && <ResultBadge result={latestComparison.result} />}
        </View>
      </View>
    </Card>
  );
}
