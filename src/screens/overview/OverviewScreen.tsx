import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState, QueryFallback } from '@/components/ui/PageStates';
import { Screen, ScrollPage } from '@/components/ui/Screen';
import { useOverview } from '@/hooks/useOverview';
import { useAppNavigation } from '@/navigation/routes';

import { CenturyCard } from './CenturyCard';
import { ConditionCard } from './ConditionCard';
import { InventoryCard } from './InventoryCard';
import { MakersCard } from './MakersCard';
import { MissingDetailsCard } from './MissingDetailsCard';
import { SummaryCard } from './SummaryCard';
import { TotalsCard } from './TotalsCard';

export function OverviewScreen(): ReactNode {
  return (
    <Screen title="Overview">
      <OverviewContent />
    </Screen>
  );
}

function OverviewContent(): ReactNode {
  const query = useOverview();
  const overview = query.data;
  if (!overview) return <QueryFallback query={query} />;
  const { itemCount, valuationTotals, pricePaidTotals } = overview;
  if (itemCount === 0) return <EmptyOverview />;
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
      <InventoryCard overview={overview} />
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
