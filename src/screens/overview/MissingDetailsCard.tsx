import type { ReactNode } from 'react';

import { Card, CardHeader, Divider } from '@/components/ui/Card';
import { NavigationRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { COLORS } from '@/constants/theme';
import type { CollectionOverview } from '@/domain/overview/collectionOverview';
import { REQUIRED_FIELD_LABELS } from '@/domain/records/completeness';
import { formatCount } from '@/domain/text/wording';
import { useOpenDashboard } from '@/hooks/useOpenDashboard';

import { BarChart } from './BarChart';

export function MissingDetailsCard({ overview }: { overview: CollectionOverview }): ReactNode {
  const openDashboard = useOpenDashboard();
  const bars = overview.missingFieldCounts.map(({ field, count }) => ({
    label: REQUIRED_FIELD_LABELS[field],
    count,
    color: COLORS.incomplete,
  }));
  return (
    <Card>
      <CardHeader title="Missing Details" icon="create-outline" />
      {overview.incompleteCount === 0 ? (
        <Text variant="secondaryItalic">None. Every record is complete.</Text>
      ) : (
        <>
          <BarChart bars={bars} />
          <Divider />
          <NavigationRow
            title={formatCount(overview.incompleteCount, 'incomplete item')}
            description="Open the list to fill the gaps"
            onPress={() => openDashboard('incomplete')}
          />
        </>
      )}
    </Card>
  );
}
