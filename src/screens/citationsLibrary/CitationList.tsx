import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { LinkButton } from '@/components/ui/LinkButton';
import { EmptyState, QueryFallback } from '@/components/ui/PageStates';
import { usePageInsets } from '@/components/ui/usePageInsets';
import { useCitationUsages, type CitationUsage } from '@/hooks/useCitations';

import { CitationUsageCard } from './CitationUsageCard';

interface CitationListProps {
  searchText: string;
  onClearSearch: () => void;
}

export function CitationList({ searchText, onClearSearch }: CitationListProps): ReactNode {
  const usages = useCitationUsages(searchText);
  const { paddingHorizontal, paddingBottom } = usePageInsets({ hasFloatingButton: true });
  const listRef = useRef<FlashListRef<CitationUsage>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [searchText]);

  if (!usages.rows) return <QueryFallback query={usages} />;

  const noMatches = (
    <View className="pt-1.5">
      <EmptyState
        icon="search-outline"
        title="No citations match"
        message="Try fewer words, or add the work."
      >
        <LinkButton label="Show all citations" onPress={onClearSearch} />
      </EmptyState>
    </View>
  );
  return (
    <FlashList
      ref={listRef}
      data={usages.rows}
      renderItem={renderUsage}
      ListEmptyComponent={noMatches}
      onEndReached={usages.loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal, paddingBottom }}
    />
  );
}

function renderUsage({ item }: ListRenderItemInfo<CitationUsage>): ReactElement {
  return <CitationUsageCard usage={item} />;
}
