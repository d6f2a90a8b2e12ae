import { useState, type ReactNode } from 'react';

import { Card, CardHeader } from '@/components/ui/Card';
import { LinkButton } from '@/components/ui/LinkButton';
import { NavigationRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatEntryDate } from '@/domain/dates/entryDate';
import { formatMoney } from '@/domain/money/money';
import type { Valuation } from '@/domain/records/types';
import { useToday } from '@/hooks/useServiceContext';

import { ValuationSheet } from './ValuationSheet';

export function ValuationCard({ valuation }: { valuation: Valuation | null }): ReactNode {
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card>
      <CardHeader icon="pricetag-outline" title="Valuation">
        {!valuation && (
          <LinkButton
            label="Add"
            accessibilityLabel="Add a valuation"
            className="-m-1"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </CardHeader>
      {valuation ? (
        <NavigationRow
          title={formatMoney(valuation)}
          description={valuation.date ? formatEntryDate(valuation.date, today) : 'Undated'}
          onPress={() => setIsSheetOpen(true)}
        />
      ) : (
        <Text color="muted">Not valued yet. Add an appraisal or your own estimate.</Text>
      )}
      {isSheetOpen && (
        <ValuationSheet valuation={valuation} onClose={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
}
