import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { SwipeDirection } from 'react-native-zoom-toolkit';

import { DarkOverlay } from '@/components/ui/DarkOverlay';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { DEFECT_LABELS } from '@/domain/condition/defects';
import { PHOTO_ROLE_LABELS } from '@/domain/photos/photoRoles';
import type { Photo } from '@/domain/records/types';

import { PhotoActions } from './PhotoActions';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  /** The photos to page through, taken from the current record. */
  photos: Photo[];
  initialPhotoId: string;
  onClose: () => void;
  /** Adds an Edit action. Pass the sheet that it opens as `children`. */
  onEdit?: (photo: Photo) => void;
  children?: ReactNode;
}

export function PhotoViewer({
  photos,
  initialPhotoId,
  onClose,
  onEdit,
  children,
}: PhotoViewerProps): ReactNode {
  const [requestedIndex, setRequestedIndex] = useState(() =>
    photos.findIndex(({ id }) => id === initialPhotoId),
  );
  const index = Math.max(0, Math.min(requestedIndex, photos.length - 1));
  const photo = photos[index];
  if (!photo) return null;

  function handleSwipe(direction: SwipeDirection): void {
    if (direction === 'left') setRequestedIndex(index + 1);
    if (direction === 'right') setRequestedIndex(index - 1);
  }

  function handleDeleted(): void {
    if (photos.length === 1) onClose();
  }

  return (
    <DarkOverlay
      title={photo.defectTag ? DEFECT_LABELS[photo.defectTag] : PHOTO_ROLE_LABELS[photo.role]}
      onClose={onClose}
    >
      <ZoomablePhoto photo={photo} onSwipe={handleSwipe} />
      <View className="w-full max-w-content gap-1 self-center px-4 py-2">
        {photo.caption !== null && (
          <Text variant="bodyItalic" color="surface" numberOfLines={4} className="text-center">
            {photo.caption}
          </Text>
        )}
        {photos.length > 1 && (
          <View className="flex-row items-center justify-center gap-3">
            <IconButton
              icon="chevron-back"
              label="Previous photo"
              color="surface"
              isDisabled={index === 0}
              onPress={() => setRequestedIndex(index - 1)}
            />
            <Text color="header">{`${index + 1} of ${photos.length}`}</Text>
            <IconButton
              icon="chevron-forward"
              label="Next photo"
              color="surface"
              isDisabled={index === photos.length - 1}
              onPress={() => setRequestedIndex(index + 1)}
            />
          </View>
        )}
        <PhotoActions photo={photo} onEdit={onEdit} onDeleted={handleDeleted} />
      </View>
      {children}
    </DarkOverlay>
  );
}
