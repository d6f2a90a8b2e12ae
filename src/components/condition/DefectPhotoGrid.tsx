import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { Thumbnail } from '@/components/photos/Thumbnail';
import { LinkButton } from '@/components/ui/LinkButton';
import { Text } from '@/components/ui/Text';
import { DEFECT_LABELS } from '@/domain/condition/defects';
import { getDefectMarkers } from '@/domain/photos/markers';
import type { Photo } from '@/domain/records/types';
import { joinParts } from '@/domain/text/wording';

import { MarkerPin } from './MarkerPin';

/** A tile is a third of the row, where larger text would break inside a word. */
const MAX_LABEL_SCALE = 1.3;

interface DefectPhotoGridProps {
  photos: Photo[];
  onView: (photo: Photo) => void;
  /** Adds a link below each photo that has no tag. */
  onTag?: (photo: Photo) => void;
}

export function DefectPhotoGrid({ photos, onView, onTag }: DefectPhotoGridProps): ReactNode {
  const markers = getDefectMarkers(photos);
  return (
    <PhotoGrid>
      {photos.map((photo) => (
        <View key={photo.id}>
          <PhotoTile
            photo={photo}
            markerNumber={markers.find((marker) => marker.photo === photo)?.number}
            onPress={() => onView(photo)}
          />
          {onTag && photo.defectTag === null && (
            <LinkButton
              variant="secondaryStrong"
              label="Add a tag"
              className="-mb-2 self-start"
              onPress={() => onTag(photo)}
            />
          )}
        </View>
      ))}
    </PhotoGrid>
  );
}

interface PhotoTileProps {
  photo: Photo;
  markerNumber: number | undefined;
  onPress: () => void;
}

function PhotoTile({ photo, markerNumber, onPress }: PhotoTileProps): ReactNode {
  const tagLabel = photo.defectTag && DEFECT_LABELS[photo.defectTag];
  const hasMarker = markerNumber !== undefined;
  return (
    <Pressable
      role="button"
      aria-label={joinParts(
        ['View defect photo', hasMarker && `marker ${markerNumber}`, tagLabel, photo.caption],
        ', ',
      )}
      onPress={onPress}
      className="active:opacity-70"
    >
      <Thumbnail thumbnailName={photo.thumbnailName} className="aspect-[4/3] w-full" />
      {hasMarker && (
        <View className="absolute left-1 top-1">
          <MarkerPin number={markerNumber} />
        </View>
      )}
      {tagLabel !== null && (
        <Text
          variant="secondary"
          color="text"
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          className="-mr-1.5 pt-1"
        >
          {tagLabel}
        </Text>
      )}
      {photo.caption !== null && (
        <Text variant="secondaryItalic" numberOfLines={2} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {photo.caption}
        </Text>
      )}
    </Pressable>
  );
}
