import type { ReactNode } from 'react';

import { PhotoImportNotice } from '@/components/photos/PhotoImportNotice';
import { PhotoSourceButtons } from '@/components/photos/PhotoSourceButtons';
import { Notice } from '@/components/ui/Notice';
import { MAX_PHOTOS_PER_ITEM } from '@/domain/records/limits';
import { useRecord } from '@/hooks/useRecordEditor';

import type { DefectPhotoImport } from './useDefectPhotoImport';

/** The Library and Camera buttons with their progress or error, or the notice of the limit. */
export function DefectPhotoButtons({ photoImport }: { photoImport: DefectPhotoImport }): ReactNode {
  const { status, addPhotos } = photoImport;
  const canAddPhoto = useRecord().photos.length < MAX_PHOTOS_PER_ITEM;
  return (
    <>
      <PhotoImportNotice status={status} />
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
