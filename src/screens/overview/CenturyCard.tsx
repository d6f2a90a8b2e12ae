import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Card, CardHeader } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatCentury } from '@/domain/dates/century';
import type { CollectionOverview } from '@/domain/overview/collectionOverview';
import { describeUncountedItems } from '@/domain/overview/overviewText';
import { formatEra } from '@/domain/records/itemLabels';
import { formatCount, formatInteger } from '@/domain/text/wording';
import { useOpenDashboard } from '@/hooks/useOpenDashboard';

const MAX_BAR_HEIGHT = 86;
/** Six columns share the width of a small phone, where a larger label would wrap. */
const MAX_LABEL_SCALE = 1.25;
const COLUMN_CLASSES = 'flex-1 items-center justify-end gap-0.5';

export function CenturyCard({ overview }: { overview: CollectionOverview }): ReactNode {
  const { itemCount, centuryCounts } = overview;
  const maxCount = Math.max(...centuryCounts.map(({ count }) => count));
  const footnote = describeUncountedItems(itemCount, centuryCounts, 'era');
  return (
    <Card>
      <CardHeader title="By Century" icon="hourglass-outline" />
      {maxCount > 0 && (
        <View className="-mx-1.5 flex-row">
          {centuryCounts.map(({ century, count }) => (
            <CenturyColumn key={century} century={century} count={count} maxCount={maxCount} />
          ))}
        </View>
      )}
      {footnote !== null && <Text variant="secondaryItalic">{footnote}</Text>}
    </Card>
  );
}

interface CenturyColumnProps {
  century: number;
  count: number;
  maxCount: number;
}

function CenturyColumn({ century, count, maxCount }: CenturyColumnProps): ReactNode {
  const openDashboard = useOpenDashboard();
  const description = `${formatEra(century)}: ${formatCount(count, 'item')}`;
  const axisLabel = (
    <Text variant="secondary" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
      {formatCentury(century)}
    </Text>
  );

  if (count === 0) {
    return (
      <View accessible role="img" aria-label={description} className={COLUMN_CLASSES}>
        <View className="h-0.5 w-4/5 bg-border" />
        {axisLabel}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={description}
      accessibilityHint="Lists these items"
      onPress={() => openDashboard(century)}
      className={`active:opacity-60 ${COLUMN_CLASSES}`}
    >
      <Text variant="secondaryStrong" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {formatInteger(count)}
      </Text>
      <View
        style={{ height: (MAX_BAR_HEIGHT * count) / maxCount }}
        className="min-h-1 w-4/5 rounded-t-badge bg-outline"
      />
      {axisLabel}
    </Pressable>
  );
}
