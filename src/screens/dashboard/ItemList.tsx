import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { InterruptedRestoreNotice } from '@/components/backup/InterruptedRestoreNotice';
import { LinkButton } from '@/components/ui/LinkButton';
import { EmptyState, QueryFallback } from '@/components/ui/PageStates';
import { Text } from '@/components/ui/Text';
import { usePageInsets } from '@/components/ui/usePageInsets';
import { CARD_GAP } from '@/constants/theme';
import type { FilterCounts } from '@/domain/search/itemQuery';
import type { ItemSummary } from '@/domain/search/itemSummary';
import { useToggleFavorite } from '@/hooks/useItems';
import { useSettings } from '@/hooks/useSettings';
import { useAppNavigation } from '@/navigation/routes';
import { resetDashboardQuery } from '@/stores/dashboardStore';

import { DraftNotices } from './DraftNotices';
import { FilterChips } from './FilterChips';
import { ItemCard } from './ItemCard';
import { ListControls } from './ListControls';
import { useDashboardItems } from './useDashboardItems';

const MIN_GALLERY_COLUMN_COUNT = 2;
const MIN_GALLERY_CARD_WIDTH = 200;

export function ItemList({ counts }: { counts: FilterCounts }): ReactNode {
  const navigation = useAppNavigation();
  const toggleFavorite = useToggleFavorite();
  const layout = useSettings().dashboardLayout;
  const { query, summaries, countLabel } = useDashboardItems(counts);
  const { paddingHorizontal, paddingBottom } = usePageInsets({ hasFloatingButton: true });
  const contentWidth = useWindowDimensions().width - 2 * paddingHorizontal;
  const galleryColumnCount = Math.max(
    MIN_GALLERY_COLUMN_COUNT,
    Math.floor(contentWidth / MIN_GALLERY_CARD_WIDTH),
  );

  const listRef = useRef<FlashListRef<ItemSummary>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query.filter, query.searchText, query.sort]);

  const openItem = useCallback(
    (itemId: string) => navigation.navigate('ItemDetail', { itemId }),
    [navigation],
  );
  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<ItemSummary>) => (
      <ItemCard {...item} layout={layout} onOpen={openItem} onToggleFavorite={toggleFavorite} />
    ),
    [layout, openItem, toggleFavorite],
  );

  const header = (
    <View className="gap-1 px-1.5">
      <InterruptedRestoreNotice />
      <DraftNotices />
      <View>
        <FilterChips counts={counts} />
        <View className="flex-row flex-wrap items-center justify-between">
          <Text aria-live="polite" variant="heading">
            {countLabel}
          </Text>
          <ListControls />
        </View>
      </View>
    </View>
  );
  const noMatches = (
    <View className="px-1.5">
      <EmptyState
        icon="search-outline"
        title="No items match"
        message="Try fewer words, or another filter."
      >
        <LinkButton label="Clear filter" onPress={() => resetDashboardQuery('all')} />
      </EmptyState>
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      key={layout}
      data={summaries.rows}
      renderItem={renderItem}
      keyExtractor={getItemId}
      numColumns={layout === 'list' ? 1 : galleryColumnCount}
      ListHeaderComponent={header}
      ListEmptyComponent={summaries.rows ? noMatches : <QueryFallback query={summaries} />}
      onEndReached={summaries.loadNextPage}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: paddingHorizontal - CARD_GAP / 2, paddingBottom }}
    />
  );
}

function getItemId(summary: ItemSummary): string {
  return summary.itemId;
}
