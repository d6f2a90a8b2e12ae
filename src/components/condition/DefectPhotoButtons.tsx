import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PhotoImportNotice } from '@/components/photos/PhotoImportNotice';
import { PhotoSourceButtons } from '@/components/photos/PhotoSourceButtons';
import { Thumbnail } from '@/components/photos/Thumbnail';
import { NavigationRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { MAX_PHOTOS_PER_ITEM } from '@/domain/records/limits';
import { formatCount } from '@/domain/text/wording';
import { useRecord } from '@/hooks/useRecordEditor';

import type { DefectPhotoImport } from './useDefectPhotoImport';

/** The Library and Camera buttons with their progress or error, or the notice of the limit. */
export function DefectPhotoButtons({ photoImport }: { photoImport: DefectPhotoImport }): ReactNode {
  const { status, addPhotos, undescribedPhotos, setEditedPhoto } = photoImport;
  const [nextPhoto] = undescribedPhotos;
  const canAddPhoto = useRecord().photos.length < MAX_PHOTOS_PER_ITEM;
  return (
    <>
      <PhotoImportNotice status={status} />
      {nextPhoto && status.kind === 'idle' && (
        <View className="flex-row items-center gap-3 rounded-input bg-primary-subtle p-2">
          <Thumbnail thumbnailName={nextPhoto.thumbnailName} className="h-11 w-14" />
          <View className="flex-1">
            <NavigationRow
              title="Add a tag and caption"
              description={formatCount(undescribedPhotos.length, 'new photo')}
              onPress={() => setEditedPhoto(nextPhoto)}
            />
          </View>
        </View>
      )}
      {canAddPhoto ? (
        <PhotoSourceButtons isDisabled={status.kind === 'working'} onSelect={addPhotos} />
      ) : (
        <Notice
          tone="warning"
          icon="images-outline"
          title={`This sheet already has ${MAX_PHOTOS_PER_ITEM} photos`}
          message="Delete one to add another."
        />
      )}
    </>
  );
}
