import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { PhotoImage } from '@/components/photos/PhotoImage';
import { GradeBadge } from '@/components/record/GradeBadge';
import { ItemRow } from '@/components/record/ItemRow';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Divider } from '@/components/ui/Card';
import { FactGrid } from '@/components/ui/FactGrid';
import { QueryFallback } from '@/components/ui/PageStates';
import { Text } from '@/components/ui/Text';
import { getSheetPhotos } from '@/domain/photos/photoRoles';
import { getEditionFacts, getIdentificationFacts, getMakerFacts } from '@/domain/records/itemFacts';
import type { ItemRecord } from '@/domain/records/types';
import { useItemRecord } from '@/hooks/useItems';
import { useSimilarItem } from '@/hooks/useItemSearch';

import { useDraftValue } from './useEditorStore';

/** Shows an item whose title is like the one being typed. It never blocks Save. */
export function SimilarItemHint(): ReactNode {
  const itemId = useDraftValue((draft) => draft.record.item.id);
  const typedTitle = useDraftValue(({ record, baseline }) =>
    record.item.title === baseline.item.title ? '' : record.item.title,
  );
  const similarItem = useSimilarItem(typedTitle, itemId);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  if (!similarItem) return null;

  function openPreview(): void {
    Keyboard.dismiss();
    setIsPreviewOpen(true);
  }

  return (
    <View className="rounded-input bg-primary-subtle p-2">
      <ItemRow heading="You may already have this" summary={similarItem} onPress={openPreview} />
      {isPreviewOpen && (
        <ItemPreviewSheet itemId={similarItem.itemId} onClose={() => setIsPreviewOpen(false)} />
      )}
    </View>
  );
}

/** Not the Detail route, which could lead to a second editor on the draft that is still open. */
function ItemPreviewSheet({ itemId, onClose }: { itemId: string; onClose: () => void }): ReactNode {
  const query = useItemRecord(itemId);
  return (
    <BottomSheet title="In Your Vault" onClose={onClose}>
      {query.data ? <ItemPreview record={query.data} /> : <QueryFallback query={query} />}
    </BottomSheet>
  );
}

function ItemPreview({ record: { item, condition, photos } }: { record: ItemRecord }): ReactNode {
  const lengthUnit = useDraftValue((draft) => draft.lengthUnit);
  const [coverPhoto] = getSheetPhotos(photos);
  const facts = [
    ...getIdentificationFacts(item, lengthUnit),
    ...getMakerFacts(item),
    ...getEditionFacts(item),
  ];

  return (
    <>
      {coverPhoto && (
        <View className="aspect-[3/2] rounded-photo bg-viewer p-2">
          <PhotoImage photo={coverPhoto} style={{ flex: 1 }} />
        </View>
      )}
      <View className="flex-row items-center gap-3">
        <Text role="heading" variant="cardTitle" className="flex-1">
          {item.title}
        </Text>
        <GradeBadge grade={condition.finalGrade} />
      </View>
      <Divider />
      {facts.length > 0 ? (
        <FactGrid facts={facts} />
      ) : (
        <Text color="muted">No date, size or maker recorded yet.</Text>
      )}
    </>
  );
}
