import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card, CardHeader } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { EmptyState, QueryFallback } from '@/components/ui/PageStates';
import { Screen, ScrollPage } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { CollectionOverview } from '@/domain/overview/collectionOverview';
import { useOverview } from '@/hooks/useOverview';
import { useAppNavigation } from '@/navigation/routes';

import { CenturyCard } from './CenturyCard';
import { ConditionCard } from './ConditionCard';
import { InventorySheet } from './InventorySheet';
import { MakersCard } from './MakersCard';
import { MissingDetailsCard } from './MissingDetailsCard';
import { SummaryCard } from './SummaryCard';
import { TotalsCard } from './TotalsCard';

export function OverviewScreen(): ReactNode {
  const query = useOverview();
  const [isInventoryOpen, setIsInventoryOpen] = useState(false);
  const overview = query.data;
  if (!overview || overview.itemCount === 0) {
    return (
      <Screen title="Overview">
        {overview ? <EmptyOverview /> : <QueryFallback query={query} />}
      </Screen>
    );
  }

  const openInventory = (): void => setIsInventoryOpen(true);
  return (
    <Screen
      title="Overview"
      actions={<IconButton icon="share-outline" label="Share inventory" onPress={openInventory} />}
    >
      <OverviewCards overview={overview} onOpenInventory={openInventory} />
      {isInventoryOpen && (
        <InventorySheet overview={overview} onClose={() => setIsInventoryOpen(false)} />
      )}
    </Screen>
  );
}

interface OverviewCardsProps {
  overview: CollectionOverview;
  onOpenInventory: () => void;
}

function OverviewCards({ overview, onOpenInventory }: OverviewCardsProps): ReactNode {
  const { itemCount, valuationTotals, pricePaidTotals } = overview;
  return (
    <ScrollPage>
      <SummaryCard overview={overview} />
      <CenturyCard overview={overview} />
      <ConditionCard overview={overview} />
      <TotalsCard
        title="Valuation"
        icon="wallet-outline"
        totals={valuationTotals}
        itemCount={itemCount}
      />
      <TotalsCard
        title="Price Paid"
        icon="pricetag-outline"
        totals={pricePaidTotals}
        itemCount={itemCount}
      />
      <MakersCard makers={overview.topMakers} />
      <MissingDetailsCard overview={overview} />
      <Card>
        <CardHeader title="Inventory" icon="document-text-outline" />
        <Text color="muted">
          The whole collection in one PDF, for an insurer or your own files.
        </Text>
        <Button label="Make an inventory" onPress={onOpenInventory} />
      </Card>
    </ScrollPage>
  );
}

function EmptyOverview(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ScrollPage>
      <EmptyState
        icon="stats-chart-outline"
        title="Nothing to chart yet"
        message="Add a sheet to see your collection by century, condition, maker and value."
      >
        <Button
          icon="add"
          label="Add a sheet"
          onPress={() => navigation.navigate('ItemEditor', {})}
        />
      </EmptyState>
    </ScrollPage>
  );
}
