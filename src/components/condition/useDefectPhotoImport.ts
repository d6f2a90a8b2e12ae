import { useState } from 'react';

import { putPhoto } from '@/domain/photos/photoUpdates';
import type { Photo } from '@/domain/records/types';
import { usePhotoImport, type PhotoImportStatus } from '@/hooks/usePhotoImport';
import { useRecord, useRecordEditor } from '@/hooks/useRecordEditor';
import type { PhotoSource } from '@/platform/photos/photoPicker';

export interface DefectPhotoImport {
  status: PhotoImportStatus;
  addPhotos(source: PhotoSource): void;
  /**
   * The added photos that still have no tag or caption. Their form never opens by itself, because
   * iOS cannot present a modal while the picker is being dismissed.
   */
  undescribedPhotos: Photo[];
  /** The photo whose form is open. */
  editedPhoto: Photo | null;
  setEditedPhoto(photo: Photo | null): void;
}

/** The state that DefectPhotoButtons and DefectPhotosCard share. */
export function useDefectPhotoImport(): DefectPhotoImport {
  const { photos } = useRecord();
  const { applyUpdate } = useRecordEditor();
  const { status, createMetadata, pickPhotos } = usePhotoImport();
  const [addedIds, setAddedIds] = useState<string[]>([]);
  const [editedPhoto, setEditedPhoto] = useState<Photo | null>(null);
  const undescribedPhotos = photos.filter(
    ({ id, defectTag, caption }) => addedIds.includes(id) && defectTag === null && caption === null,
  );

  function addPhotos(source: PhotoSource): void {
    pickPhotos({
      source,
      metadata: createMetadata('defect'),
      allowsMultiple: true,
      async onPhoto(photo) {
        await applyUpdate(putPhoto(photo));
        setAddedIds((ids) => [...ids, photo.id]);
      },
    });
  }

  return { status, addPhotos, undescribedPhotos, editedPhoto, setEditedPhoto };
}
