import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AddPhotoTile } from '@/components/photos/AddPhotoTile';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { PhotoLimitText } from '@/components/photos/PhotoLimitText';
import { PhotoSourceSheet } from '@/components/photos/PhotoSourceSheet';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { Thumbnail } from '@/components/photos/Thumbnail';
import {
  findSheetPhoto,
  getSheetPhotos,
  PHOTO_ROLE_LABELS,
  SHEET_SIDES,
  type PhotoRole,
} from '@/domain/photos/photoRoles';
import { MAX_PHOTOS_PER_ITEM } from '@/domain/records/limits';
import type { Photo } from '@/domain/records/types';

import { useDraftValue } from './useEditorStore';

export function SheetPhotoGrid(): ReactNode {
  const photos = useDraftValue((draft) => draft.record.photos);
  const [addedRole, setAddedRole] = useState<PhotoRole | null>(null);
  const [viewedPhotoId, setViewedPhotoId] = useState<string | null>(null);
  const isAtLimit = photos.length >= MAX_PHOTOS_PER_ITEM;

  function renderPhoto(photo: Photo): ReactNode {
    return (
      <Pressable
        key={photo.id}
        role="button"
        aria-label={`View ${photo.role} photo`}
        onPress={() => setViewedPhotoId(photo.id)}
        className="active:opacity-70"
      >
        <Thumbnail thumbnailName={photo.thumbnailName} className="aspect-[4/3] w-full" />
      </Pressable>
    );
  }

  function renderAddTile(role: PhotoRole): ReactNode {
    if (isAtLimit) return null;
    return (
      <AddPhotoTile
        key={role}
        label={PHOTO_ROLE_LABELS[role]}
        accessibilityLabel={`Add ${role} photo`}
        onPress={() => setAddedRole(role)}
      />
    );
  }

  return (
    <View className="gap-2">
      <PhotoGrid>
        {SHEET_SIDES.map((side) => {
          const photo = findSheetPhoto(photos, side);
          return photo ? renderPhoto(photo) : renderAddTile(side);
        })}
        {photos.filter((photo) => photo.role === 'detail').map(renderPhoto)}
        {renderAddTile('detail')}
      </PhotoGrid>
      {isAtLimit && <PhotoLimitText />}
      {addedRole && <PhotoSourceSheet role={addedRole} onClose={() => setAddedRole(null)} />}
      {viewedPhotoId !== null && (
        <PhotoViewer
          photos={getSheetPhotos(photos)}
          initialPhotoId={viewedPhotoId}
          onClose={() => setViewedPhotoId(null)}
        />
      )}
    </View>
  );
}
