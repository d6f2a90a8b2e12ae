import { useState, type ReactNode } from 'react';
import { FlatList, Pressable, useWindowDimensions, View } from 'react-native';

import { PhotoImage } from '@/components/photos/PhotoImage';
import { PhotoSourceSheet } from '@/components/photos/PhotoSourceSheet';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { CompassRose } from '@/components/ui/CompassRose';
import { LinkButton } from '@/components/ui/LinkButton';
import { Text } from '@/components/ui/Text';
import { getSheetPhotos, PHOTO_ROLE_LABELS } from '@/domain/photos/photoRoles';
import type { Photo } from '@/domain/records/types';
import { joinParts } from '@/domain/text/wording';
import { useRecord } from '@/hooks/useRecordEditor';

const PAGE_ASPECT_RATIO = 1.5;
const MAX_PAGE_HEIGHT = 440;

export function PhotoCarousel(): ReactNode {
  const photos = getSheetPhotos(useRecord().photos);
  const [isAdding, setIsAdding] = useState(false);
  const [viewedPhotoId, setViewedPhotoId] = useState<string | null>(null);

  return (
    <View className="bg-viewer">
      {photos.length > 0 ? (
        <PhotoPager photos={photos} onOpen={setViewedPhotoId} />
      ) : (
        <View className="items-center pb-1 pt-5">
          <CompassRose size={104} />
          <LinkButton
            icon="camera-outline"
            color="header"
            label="Photograph this sheet"
            onPress={() => setIsAdding(true)}
          />
        </View>
      )}
      {isAdding && <PhotoSourceSheet role="front" onClose={() => setIsAdding(false)} />}
      {viewedPhotoId !== null && (
        <PhotoViewer
          photos={photos}
          initialPhotoId={viewedPhotoId}
          onClose={() => setViewedPhotoId(null)}
        />
      )}
    </View>
  );
}

interface PhotoPagerProps {
  photos: Photo[];
  onOpen: (photoId: string) => void;
}

function PhotoPager({ photos, onOpen }: PhotoPagerProps): ReactNode {
  const { width } = useWindowDimensions();
  const height = Math.min(width / PAGE_ASPECT_RATIO, MAX_PAGE_HEIGHT);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const pageIndex = Math.max(0, Math.min(scrolledIndex, photos.length - 1));
  const visiblePhoto = photos[pageIndex];

  return (
    <>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photos}
        // Each page decodes a full-size image, so only the neighbors of the visible page are mounted.
        initialNumToRender={1}
        windowSize={2}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        onScroll={(event) =>
          setScrolledIndex(Math.round(event.nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item: photo }) => (
          <Pressable
            role="button"
            aria-label={`View ${photo.role} photo`}
            onPress={() => onOpen(photo.id)}
            style={{ width, height }}
            className="px-4 pt-4 active:opacity-80"
          >
            <PhotoImage photo={photo} style={{ flex: 1 }} />
          </Pressable>
        )}
      />
      <Text variant="secondary" color="header" className="py-2 text-center">
        {joinParts([
          visiblePhoto && PHOTO_ROLE_LABELS[visiblePhoto.role],
          photos.length > 1 && `${pageIndex + 1} of ${photos.length}`,
        ])}
      </Text>
    </>
  );
}
