import { useState, type ReactNode } from 'react';

import { Card, CardHeader } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { getDefectPhotos } from '@/domain/photos/photoRoles';
import { MAX_PHOTOS_PER_ITEM } from '@/domain/records/limits';
import type { Photo } from '@/domain/records/types';
import { useRecord } from '@/hooks/useRecordEditor';

import type { ConditionForm } from './conditionForm';
import { DefectPhotoGrid } from './DefectPhotoGrid';
import { DefectPhotoSheet } from './DefectPhotoSheet';
import { DefectPhotoViewer } from './DefectPhotoViewer';
import type { DefectPhotoImport } from './useDefectPhotoImport';

interface DefectPhotosCardProps {
  form: ConditionForm;
  photoImport: DefectPhotoImport;
  /** Shown below the photos. */
  children?: ReactNode;
}

export function DefectPhotosCard({
  form,
  photoImport,
  children,
}: DefectPhotosCardProps): ReactNode {
  const { photos } = useRecord();
  const defectPhotos = getDefectPhotos(photos);
  const [viewedPhoto, setViewedPhoto] = useState<Photo | null>(null);
  const { editedPhoto, setEditedPhoto } = photoImport;

  return (
    <Card>
      <CardHeader icon="images-outline" title="Defect Photos">
        <Text variant="secondary" className="max-w-[35%] text-right">
          {`${photos.length} of ${MAX_PHOTOS_PER_ITEM} photos`}
        </Text>
      </CardHeader>
      {defectPhotos.length > 0 ? (
        <DefectPhotoGrid photos={defectPhotos} onView={setViewedPhoto} onTag={setEditedPhoto} />
      ) : (
        <Text color="muted">
          No close-ups yet. Light from the side shows tears and creases best, and a ruler in the
          frame gives their size.
        </Text>
      )}
      {children}
      {viewedPhoto && (
        <DefectPhotoViewer
          form={form}
          photos={defectPhotos}
          initialPhotoId={viewedPhoto.id}
          onClose={() => setViewedPhoto(null)}
        />
      )}
      {editedPhoto && (
        <DefectPhotoSheet
          conditionForm={form}
          metadata={editedPhoto}
          allowsDeletion
          onClose={() => setEditedPhoto(null)}
        />
      )}
    </Card>
  );
}
