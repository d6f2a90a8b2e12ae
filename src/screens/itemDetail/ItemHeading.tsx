import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Byline } from '@/components/record/Byline';
import { GradeBadge } from '@/components/record/GradeBadge';
import { Text } from '@/components/ui/Text';
import { formatDateOrEra, formatMakerByline } from '@/domain/records/itemLabels';
import { useRecord } from '@/hooks/useRecordEditor';

const MAX_LARGE_TITLE_LENGTH = 110;

export function ItemHeading(): ReactNode {
  const { item, condition } = useRecord();
  return (
    <View className="gap-1.5">
      <Text
        role="heading"
        selectable
        variant={item.title.length <= MAX_LARGE_TITLE_LENGTH ? 'itemTitle' : 'cardTitle'}
      >
        {item.title}
      </Text>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Byline
            variant="body"
            dateLabel={formatDateOrEra(item)}
            makerLabel={formatMakerByline(item)}
          />
        </View>
        <GradeBadge grade={condition.finalGrade} />
      </View>
    </View>
  );
}
