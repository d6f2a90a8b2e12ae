import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ItemRow } from '@/components/record/ItemRow';
import { CARD_FRAME_CLASSES } from '@/components/ui/Card';
import { QueryFallback } from '@/components/ui/PageStates';
import { usePageInsets } from '@/components/ui/usePageInsets';
import { SHADOWS } from '@/constants/theme';
import type { ItemSummary } from '@/domain/search/itemSummary';
import { useCitingItems } from '@/hooks/useCitations';
import { useAppNavigation } from '@/navigation/routes';

interface CitingItemListProps {
  citationId: string;
  header: ReactElement;
}

export function CitingItemList({ citationId, header }: CitingItemListProps): ReactNode {
  const navigation = useAppNavigation();
  const summaries = useCitingItems(citationId);
  const insets = usePageInsets();

  function renderSummary({ item }: ListRenderItemInfo<ItemSummary>): ReactElement {
    return (
      <View style={SHADOWS.card} className={`mb-2 p-3 ${CARD_FRAME_CLASSES}`}>
        <ItemRow
          summary={item}
          onPress={() => navigation.navigate('ItemDetail', { itemId: item.itemId })}
        />
      </View>
    );
  }

  return (
    <FlashList
      data={summaries.rows}
      renderItem={renderSummary}
      ListHeaderComponent={header}
      ListEmptyComponent={summaries.rows ? null : <QueryFallback query={summaries} />}
      onEndReached={summaries.loadNextPage}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={insets}
    />
  );
}
