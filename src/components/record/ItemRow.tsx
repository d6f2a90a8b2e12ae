import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Thumbnail } from '@/components/photos/Thumbnail';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ItemSummary } from '@/domain/search/itemSummary';
import { joinParts } from '@/domain/text/wording';

interface ItemRowProps {
  summary: ItemSummary;
  onPress: () => void;
  /** Takes the first line, and moves the title of the item to the second. */
  heading?: string;
}

/** A compact link to an item, for use inside a card or a sheet. */
export function ItemRow({ summary, onPress, heading }: ItemRowProps): ReactNode {
  const title = heading ?? summary.title;
  const description = joinParts([heading && summary.title, summary.dateLabel, summary.makerLabel]);
  return (
    <Pressable
      role="button"
      aria-label={joinParts([title, description], ', ')}
      onPress={() => onPress()}
      className="min-h-11 flex-row items-center gap-3 active:opacity-60"
    >
      <Thumbnail thumbnailName={summary.thumbnailName} className="h-11 w-14" />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {description !== '' && (
          <Text variant="secondary" numberOfLines={2}>
            {description}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" color="muted" />
    </Pressable>
  );
}
