import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef, type ReactNode, type Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { LinkButton } from '@/components/ui/LinkButton';
import { EmptyState, QueryFallback } from '@/components/ui/PageStates';
import { usePageInsets } from '@/components/ui/usePageInsets';
import { CARD_GAP } from '@/constants/theme';
import type { ItemSummary } from '@/domain/search/itemSummary';
import { useOpenItem, useToggleFavorite } from '@/hooks/useItems';
import { useItemSummaries } from '@/hooks/useItemSearch';
import { useSettings } from '@/hooks/useSettings';
import { resetDashboardQuery } from '@/stores/dashboardStore';

import { ItemCard } from './ItemCard';
import { ListHeader } from './ListHeader';
import { useDashboardQuery } from './useDashboardQuery';

const MIN_GALLERY_COLUMN_COUNT = 2;
const MIN_GALLERY_CARD_WIDTH = 200;
/** Each keystroke renders the cards within this distance of the screen too. */
const DRAW_DISTANCE = 180;

export function ItemList(): ReactNode {
  const query = useDashboardQuery();
  const summaries = useItemSummaries(query);
  const listRef = useRef<FlashListRef<ItemSummary>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query.filter, query.searchText, query.sort]);

  if (!summaries.rows) return <QueryFallback query={summaries} />;
  return (
    <CardList listRef={listRef} summaries={summaries.rows} onEndReached={summaries.loadNextPage} />
  );
}

interface CardListProps {
  listRef: Ref<FlashListRef<ItemSummary>>;
  summaries: ItemSummary[];
  onEndReached: () => void;
}

/** Memoized, so that a keystroke renders the list once: when its results arrive. */
const CardList = memo(function CardList({
  listRef,
  summaries,
  onEndReached,
}: CardListProps): ReactNode {
  const openItem = useOpenItem();
  const toggleFavorite = useToggleFavorite();
  const layout = useSettings().dashboardLayout;
  const { paddingHorizontal, paddingBottom } = usePageInsets({ hasFloatingButton: true });
  const contentWidth = useWindowDimensions().width - 2 * paddingHorizontal;
  const galleryColumnCount = Math.max(
    MIN_GALLERY_COLUMN_COUNT,
    Math.floor(contentWidth / MIN_GALLERY_CARD_WIDTH),
  );

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<ItemSummary>) => (
      <ItemCard {...item} layout={layout} onOpen={openItem} onToggleFavorite={toggleFavorite} />
    ),
    [layout, openItem, toggleFavorite],
  );

  // No keyExtractor: with one, FlashList 2.0 draws some cards twice after the results change.
  return (
    <FlashList
      ref={listRef}
      key={layout}
      data={summaries}
      renderItem={renderItem}
      numColumns={layout === 'list' ? 1 : galleryColumnCount}
      drawDistance={DRAW_DISTANCE}
      ListHeaderComponent={ListHeader}
      ListEmptyComponent={NoMatches}
      onEndReached={onEndReached}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: paddingHorizontal - CARD_GAP / 2, paddingBottom }}
    />
  );
});

function NoMatches(): ReactNode {
  return (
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
}
