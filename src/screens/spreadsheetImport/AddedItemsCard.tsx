import type { ReactNode } from 'react';

import { DescriptionList } from '@/components/settings/DescriptionList';
import { Card, CardHeader } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatDateOrEra, formatMakerByline } from '@/domain/records/itemLabels';
import type { ItemRecord } from '@/domain/records/types';
import { formatInteger, joinParts } from '@/domain/text/wording';

const MAX_LISTED_COUNT = 3;

export function AddedItemsCard({ records }: { records: ItemRecord[] }): ReactNode {
  const entries = records.slice(0, MAX_LISTED_COUNT).map(({ item }) => ({
    title: item.title,
    description: joinParts([formatDateOrEra(item) ?? 'Undated', formatMakerByline(item)]),
  }));
  const otherCount = records.length - entries.length;
  return (
    <Card>
      <CardHeader title="Now in Your Vault" />
      <DescriptionList entries={entries} />
      {otherCount > 0 && (
        <Text variant="secondaryItalic">and {formatInteger(otherCount)} more</Text>
      )}
    </Card>
  );
}
