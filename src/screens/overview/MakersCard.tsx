import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card, CardHeader, Divider } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { groupByKey } from '@/domain/arrays';
import type { MakerCount } from '@/domain/overview/collectionOverview';
import { ITEM_TEXT_LABELS } from '@/domain/records/itemLabels';
import { formatCount } from '@/domain/text/wording';

export function MakersCard({ makers }: { makers: MakerCount[] }): ReactNode {
  if (makers.length === 0) return null;
  return (
    <Card>
      <CardHeader title="Most Frequent Makers" icon="people-outline" />
      <View className="gap-2">
        {[...groupByKey(makers, (maker) => maker.name)].map(([name, fieldCounts], index) => (
          <Fragment key={name}>
            {index > 0 && <Divider />}
            <MakerRow name={name} fieldCounts={fieldCounts} />
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

function MakerRow({ name, fieldCounts }: { name: string; fieldCounts: MakerCount[] }): ReactNode {
  const facts = fieldCounts.map(({ field, count }) => ({
    label: ITEM_TEXT_LABELS[field],
    value: formatCount(count, 'item'),
  }));
  const description = [name, ...facts.map(({ label, value }) => `${label}: ${value}`)].join(', ');
  return (
    <View accessible role="group" aria-label={description}>
      <Text variant="strong" numberOfLines={2}>
        {name}
      </Text>
      {facts.map(({ label, value }) => (
        <View key={label} className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="secondaryItalic">{label}</Text>
          <Text variant="secondary" color="text">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
