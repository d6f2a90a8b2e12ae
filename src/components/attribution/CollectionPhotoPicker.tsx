import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Byline } from '@/components/record/Byline';
import { ItemRow } from '@/components/record/ItemRow';
import { LinkButton } from '@/components/ui/LinkButton';
import { QueryFallback } from '@/components/ui/PageStates';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import type { ItemSummary } from '@/domain/search/itemSummary';
import { useItemRecord } from '@/hooks/useItems';
import { useItemSummaries } from '@/hooks/useItemSearch';

import { RecordPhotoPicker, type RecordPhotoPickerProps } from './RecordPhotoPicker';

interface CollectionPhotoPickerProps extends Pick<RecordPhotoPickerProps, 'onSelect'> {
  excludedItemId: string;
}

/** Lists the other items of the collection, then the photos of the selected one. */
export function CollectionPhotoPicker({
  excludedItemId,
  onSelect,
}: CollectionPhotoPickerProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [selectedSummary, setSelectedSummary] = useState<ItemSummary | null>(null);
  const query = useItemSummaries({ filter: 'all', searchText: searchText.trim(), sort: 'title' });
  const summaries = query.rows?.filter(({ itemId }) => itemId !== excludedItemId);

  if (selectedSummary) {
    return (
      <SelectedItemPhotos
        summary={selectedSummary}
        onSelect={onSelect}
        onBack={() => setSelectedSummary(null)}
      />
    );
  }
  return (
    <>
      <Text color="muted">
        Photograph a known example, or copy a photo from another sheet in your vault.
      </Text>
      <SearchField
        placeholder="Search your other sheets"
        value={searchText}
        onChangeText={setSearchText}
      />
      <View className="min-h-40 gap-3">
        {!summaries && <QueryFallback query={query} />}
        {summaries?.length === 0 && (
          <Text variant="bodyItalic" color="muted" className="pt-12 text-center">
            {searchText.trim() === ''
              ? 'Your vault has no other sheet yet.'
              : 'No other sheet matches. Try fewer words.'}
          </Text>
        )}
        {summaries?.map((summary) => (
          <ItemRow
            key={summary.itemId}
            summary={summary}
            onPress={() => setSelectedSummary(summary)}
          />
        ))}
        {query.hasNextPage && <LinkButton label="Show more sheets" onPress={query.loadNextPage} />}
      </View>
    </>
  );
}

interface SelectedItemPhotosProps extends Pick<RecordPhotoPickerProps, 'onSelect'> {
  summary: ItemSummary;
  onBack: () => void;
}

function SelectedItemPhotos({ summary, onSelect, onBack }: SelectedItemPhotosProps): ReactNode {
  const query = useItemRecord(summary.itemId);
  return (
    <>
      <View>
        <LinkButton
          icon="chevron-back"
          label="All sheets"
          className="self-start"
          onPress={onBack}
        />
        <Text variant="cardTitle" numberOfLines={2}>
          {summary.title}
        </Text>
        <Byline dateLabel={summary.dateLabel} makerLabel={summary.makerLabel} />
      </View>
      {query.data ? (
        <RecordPhotoPicker record={query.data} onSelect={onSelect} />
      ) : (
        <QueryFallback query={query} />
      )}
    </>
  );
}
