import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { getCompletePercent, type CollectionOverview } from '@/domain/overview/collectionOverview';
import type { Fact } from '@/domain/records/itemFacts';
import { formatInteger } from '@/domain/text/wording';
import { useOpenDashboard } from '@/hooks/useOpenDashboard';
import { useAppNavigation } from '@/navigation/routes';

const FIGURE_CLASSES = 'min-w-[28%] grow';

export function SummaryCard({ overview }: { overview: CollectionOverview }): ReactNode {
  const { itemCount, incompleteCount, oldestItem } = overview;
  const navigation = useAppNavigation();
  const openDashboard = useOpenDashboard();

  const oldestLink = oldestItem && {
    hint: `Opens ${oldestItem.title}`,
    onPress: () => navigation.navigate('ItemDetail', { itemId: oldestItem.itemId }),
  };
  const incompleteLink = {
    hint: 'Lists the incomplete items',
    onPress: () => openDashboard('incomplete'),
  };
  return (
    <Card>
      <View className="flex-row flex-wrap gap-2">
        <Figure label={itemCount === 1 ? 'Item' : 'Items'} value={formatInteger(itemCount)} />
        <Figure
          label="Oldest"
          value={oldestItem ? String(oldestItem.year) : '—'}
          link={oldestLink}
        />
        <Figure
          label="Complete"
          value={`${getCompletePercent(itemCount, incompleteCount)}%`}
          link={incompleteCount > 0 ? incompleteLink : null}
        />
      </View>
    </Card>
  );
}

interface FigureProps extends Fact {
  link?: { hint: string; onPress: () => void } | null;
}

function Figure({ label, value, link }: FigureProps): ReactNode {
  const statistic = <StatisticRow statistics={[{ label, value }]} />;
  if (!link) return <View className={FIGURE_CLASSES}>{statistic}</View>;
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${value}`}
      accessibilityHint={link.hint}
      onPress={link.onPress}
      className={`active:opacity-60 ${FIGURE_CLASSES}`}
    >
      <View aria-hidden>{statistic}</View>
    </Pressable>
  );
}
