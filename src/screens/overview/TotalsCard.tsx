import type { ReactNode } from 'react';

import { Card, CardHeader } from '@/components/ui/Card';
import { FactGrid } from '@/components/ui/FactGrid';
import type { IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { CurrencyTotal } from '@/domain/money/money';
import { describeUncountedItems, getTotalFacts } from '@/domain/overview/overviewText';

interface TotalsCardProps {
  title: string;
  icon: IconName;
  totals: CurrencyTotal[];
  /** The size of the collection, including the items that `totals` does not count. */
  itemCount: number;
}

export function TotalsCard({ title, icon, totals, itemCount }: TotalsCardProps): ReactNode {
  const footnote = describeUncountedItems(itemCount, totals, title.toLowerCase());
  return (
    <Card>
      <CardHeader title={title} icon={icon} />
      <FactGrid facts={getTotalFacts(totals)} />
      {footnote !== null && <Text variant="secondaryItalic">{footnote}</Text>}
    </Card>
  );
}
