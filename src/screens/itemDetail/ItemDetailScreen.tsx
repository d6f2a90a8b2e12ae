import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { FavoriteButton } from '@/components/record/FavoriteButton';
import { SavedRecordProvider } from '@/components/record/SavedRecordProvider';
import { LinkButton } from '@/components/ui/LinkButton';
import { MAX_HEADER_FONT_SCALE, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { usePageInsets } from '@/components/ui/usePageInsets';
import { useToggleFavorite } from '@/hooks/useItems';
import { useRecord } from '@/hooks/useRecordEditor';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';

import { AttributionSection } from './AttributionSection';
import { ConditionSection } from './ConditionSection';
import { DeleteItemButton } from './DeleteItemButton';
import { EditionSection, IdentificationSection, MakersSection } from './FactSections';
import { ItemHeading } from './ItemHeading';
import { MissingFields } from './MissingFields';
import { PhotoCarousel } from './PhotoCarousel';
import { ProvenanceSection } from './ProvenanceSection';
import { ShareReportButton } from './ShareReportButton';

/** The scroll distance past the photos at which the first line of the title is out of view. */
const TITLE_LINE_OFFSET = 48;

export function ItemDetailScreen({ route }: ScreenProps<'ItemDetail'>): ReactNode {
  return (
    <SavedRecordProvider itemId={route.params.itemId} screenTitle={null}>
      <DetailFrame photos={<PhotoCarousel />}>
        <ItemHeading />
        <MissingFields />
        <IdentificationSection />
        <MakersSection />
        <AttributionSection />
        <EditionSection />
        <ConditionSection />
        <ProvenanceSection />
        <DeleteItemButton />
      </DetailFrame>
    </SavedRecordProvider>
  );
}

/** Moves the title of the item into the header once it has scrolled out of view. */
function DetailFrame({ photos, children }: { photos: ReactNode; children: ReactNode }): ReactNode {
  const navigation = useAppNavigation();
  const { item } = useRecord();
  const toggleFavorite = useToggleFavorite();
  const insets = usePageInsets();
  const [contentOffset, setContentOffset] = useState(0);
  const [isTitleHidden, setIsTitleHidden] = useState(false);

  const title = isTitleHidden && (
    <Text variant="cardTitle" numberOfLines={1} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
      {item.title}
    </Text>
  );
  const actions = (
    <>
      <FavoriteButton
        label="Favorite"
        color="text"
        isFavorite={item.favorite}
        onPress={() => toggleFavorite(item.id)}
      />
      <ShareReportButton />
      <LinkButton
        label="Edit"
        variant="button"
        color="text"
        className="px-2.5"
        onPress={() => navigation.navigate('ItemEditor', { itemId: item.id })}
      />
    </>
  );

  return (
    <Screen title={title} actions={actions}>
      <ScrollView
        scrollEventThrottle={50}
        onScroll={(event) =>
          setIsTitleHidden(event.nativeEvent.contentOffset.y > contentOffset + TITLE_LINE_OFFSET)
        }
      >
        {photos}
        <View
          onLayout={(event) => setContentOffset(event.nativeEvent.layout.y)}
          style={insets}
          className="gap-3"
        >
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}
