import { useState } from 'react';

import { putPhoto } from '@/domain/photos/photoUpdates';
import type { Photo } from '@/domain/records/types';
import { usePhotoImport, type PhotoImportStatus } from '@/hooks/usePhotoImport';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import type { PhotoSource } from '@/platform/photos/photoPicker';

export interface DefectPhotoImport {
  status: PhotoImportStatus;
  addPhotos(source: PhotoSource): Promise<void>;
  /** The photo whose form is open. `addPhotos` sets it after adding a single photo. */
  editedPhoto: Photo | null;
  setEditedPhoto(photo: Photo | null): void;
}

/** The state that DefectPhotoButtons and DefectPhotosCard share. */
export function useDefectPhotoImport(): DefectPhotoImport {
  const { applyUpdate } = useRecordEditor();
  const { status, createMetadata, pickPhotos } = usePhotoImport();
  const [editedPhoto, setEditedPhoto] = useState<Photo | null>(null);

  async function addPhotos(source: PhotoSource): Promise<void> {
    const addedPhotos: Photo[] = [];
    const isComplete = await pickPhotos({
      source,
      metadata: createMetadata('defect'),
      allowsMultiple: true,
      async onPhoto(photo) {
        await applyUpdate(putPhoto(photo));
        addedPhotos.push(photo);
      },
    });
    if (isComplete && addedPhotos.length === 1) setEditedPhoto(addedPhotos[0] ?? null);
  }

  return { status, addPhotos, editedPhoto, setEditedPhoto };
}
