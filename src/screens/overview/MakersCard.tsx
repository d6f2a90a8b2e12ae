import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card, CardHeader, Divider } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { MakerCount } from '@/domain/overview/collectionOverview';
import { ITEM_TEXT_LABELS } from '@/domain/records/itemLabels';
import { formatCount } from '@/domain/text/wording';

export function MakersCard({ makers }: { makers: MakerCount[] }): ReactNode {
  if (makers.length === 0) return null;
  return (
    <Card>
      <CardHeader title="Most Frequent Makers" icon="people-outline" />
      <View className="gap-2">
        {makers.map((maker, index) => (
          <Fragment key={`${maker.field} ${maker.name}`}>
            {index > 0 && <Divider />}
            <MakerRow {...maker} />
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

function MakerRow({ name, field, count }: MakerCount): ReactNode {
  const countLabel = formatCount(count, 'item');
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}, ${ITEM_TEXT_LABELS[field]}: ${countLabel}`}
      className="flex-row items-center gap-3"
    >
      <View className="flex-1">
        <Text numberOfLines={2}>{name}</Text>
        <Text variant="secondaryItalic">{ITEM_TEXT_LABELS[field]}</Text>
      </View>
      <Text variant="label">{countLabel}</Text>
    </View>
  );
}
