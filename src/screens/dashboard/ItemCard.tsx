import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Thumbnail } from '@/components/photos/Thumbnail';
import { Byline } from '@/components/record/Byline';
import { FavoriteButton } from '@/components/record/FavoriteButton';
import { GradeBadge } from '@/components/record/GradeBadge';
import { CARD_FRAME_CLASSES } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SHADOWS } from '@/constants/theme';
import { formatGrade } from '@/domain/condition/grades';
import type { Settings } from '@/domain/records/types';
import type { ItemSummary } from '@/domain/search/itemSummary';
import { joinParts } from '@/domain/text/wording';

/** The summary is spread into primitive props, so a card renders only when its own values change. */
interface ItemCardProps extends ItemSummary {
  layout: Settings['dashboardLayout'];
  onOpen: (itemId: string) => void;
  onToggleFavorite: (itemId: string) => void;
}

export const ItemCard = memo(function ItemCard({
  layout,
  onOpen,
  onToggleFavorite,
  ...summary
}: ItemCardProps): ReactNode {
  const { itemId, title, dateLabel, makerLabel, grade, isIncomplete } = summary;
  return (
    <View className="mx-1.5 mb-3 grow">
      <Pressable
        role="button"
        testID="item-card"
        aria-label={joinParts(
          [title, dateLabel, makerLabel, formatGrade(grade), isIncomplete && 'Incomplete'],
          ', ',
        )}
        onPress={() => onOpen(itemId)}
        style={SHADOWS.card}
        className={`grow active:opacity-70 ${CARD_FRAME_CLASSES}`}
      >
        {layout === 'list' ? <ListCardContent {...summary} /> : <GalleryCardContent {...summary} />}
      </Pressable>
      {/* A sibling of the card, because a screen reader cannot reach a button inside a button. */}
      <View pointerEvents="box-none" className="absolute inset-x-0 top-0 items-end">
        {layout === 'gallery' && (
          <View className="pointer-events-none self-stretch px-2 pt-1">
            <View className="aspect-[4/3] w-full" />
          </View>
        )}
        <FavoriteButton
          label={`Favorite ${title}`}
          isFavorite={summary.favorite}
          onPress={() => onToggleFavorite(itemId)}
        />
      </View>
    </View>
  );
});

function ListCardContent(summary: ItemSummary): ReactNode {
  return (
    <View className="flex-row gap-3 p-2.5">
      <Thumbnail thumbnailName={summary.thumbnailName} className="h-24 w-1/3 max-w-32" />
      <View className="flex-1 justify-between gap-1.5 pt-0.5">
        <View className="gap-0.5">
          <Text variant="cardTitle" numberOfLines={2} maxFontSizeMultiplier={1.8} className="pr-7">
            {summary.title}
          </Text>
          <Byline dateLabel={summary.dateLabel} makerLabel={summary.makerLabel} numberOfLines={1} />
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <GradeBadge grade={summary.grade} />
          {summary.isIncomplete && <IncompleteIndicator />}
        </View>
      </View>
    </View>
  );
}

function GalleryCardContent(summary: ItemSummary): ReactNode {
  return (
    <View className="grow gap-2 p-2">
      <View>
        <Thumbnail thumbnailName={summary.thumbnailName} className="aspect-[4/3] w-full" />
        {summary.isIncomplete && (
          <View className="absolute bottom-1 left-1 rounded-badge bg-surface px-1.5">
            <IncompleteIndicator />
          </View>
        )}
      </View>
      <View className="grow pr-7">
        <Text variant="cardTitle" numberOfLines={2} maxFontSizeMultiplier={1.2}>
          {summary.title}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-1">
        <Text variant="secondary">{summary.dateLabel ?? 'Undated'}</Text>
        <GradeBadge grade={summary.grade} />
      </View>
    </View>
  );
}

function IncompleteIndicator(): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="h-2 w-2 rounded-full bg-incomplete" />
      <Text variant="secondary">Incomplete</Text>
    </View>
  );
}
