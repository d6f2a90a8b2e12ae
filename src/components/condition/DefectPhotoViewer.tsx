import { useState, type ReactNode } from 'react';

import { PhotoViewer } from '@/components/photos/PhotoViewer';
import type { Photo } from '@/domain/records/types';

import type { ConditionForm } from './conditionForm';
import { DefectPhotoSheet } from './DefectPhotoSheet';

interface DefectPhotoViewerProps {
  form: ConditionForm;
  photos: Photo[];
  initialPhotoId: string;
  onClose: () => void;
}

export function DefectPhotoViewer({ form, ...viewerProps }: DefectPhotoViewerProps): ReactNode {
  const [editedPhoto, setEditedPhoto] = useState<Photo | null>(null);
  return (
    <PhotoViewer {...viewerProps} onEdit={setEditedPhoto}>
      {editedPhoto && (
        <DefectPhotoSheet
          conditionForm={form}
          metadata={editedPhoto}
          onClose={() => setEditedPhoto(null)}
        />
      )}
    </PhotoViewer>
  );
}
