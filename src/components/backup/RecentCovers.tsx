import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Thumbnail } from '@/components/photos/Thumbnail';
import { useItemSummaries } from '@/hooks/useItemSearch';

const COVER_COUNT = 3;

/** A row of the newest cover photos. A compass rose fills each position that has none. */
export function RecentCovers(): ReactNode {
  const { rows = [] } = useItemSummaries({ filter: 'all', searchText: '', sort: 'recent' });
  const thumbnailNames = rows.flatMap((summary) => summary.thumbnailName ?? []);
  return (
    <View className="flex-row gap-2">
      {Array.from({ length: COVER_COUNT }, (_, index) => (
        <View key={index} className="flex-1">
          <Thumbnail
            thumbnailName={thumbnailNames[index] ?? null}
            className="aspect-[5/4] w-full"
          />
        </View>
      ))}
    </View>
  );
}
