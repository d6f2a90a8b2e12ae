import { useEffect, useEffectEvent, useState } from 'react';

import { getMarkerCrop } from '@/domain/photos/markers';
import { findSheetPhoto } from '@/domain/photos/photoRoles';
import type { DefectLocation, Photo, PhotoFile, PhotoMetadata } from '@/domain/records/types';
import { trimToNull } from '@/domain/text/wording';
import { useForm } from '@/hooks/useForm';
import { usePhotoImport, type PhotoImportStatus } from '@/hooks/usePhotoImport';
import { useRecord } from '@/hooks/useRecordEditor';
import type { PhotoSource } from '@/platform/photos/photoPicker';

type DefectPhotoValues = Pick<Photo, 'caption' | 'defectTag' | 'location'>;

export interface DefectPhotoForm {
  /** Undefined for a new marker. */
  storedPhoto: Photo | undefined;
  values: DefectPhotoValues;
  /** Undefined until the first crop of a new marker exists. */
  file: PhotoFile | undefined;
  /** True while `file` is an unsaved crop, which follows the marker. */
  isCrop: boolean;
  importStatus: PhotoImportStatus;
  hasChanges: boolean;
  setFields(fields: Partial<DefectPhotoValues>): void;
  setLocation(location: DefectLocation | null): void;
  cropSheetPhoto(location: DefectLocation): void;
  pickImage(source: PhotoSource): void;
  validateForm(): Photo | null;
}

/** Stages the image and the fields of one defect photo. The record does not change. */
export function useDefectPhotoForm(metadata: PhotoMetadata): DefectPhotoForm {
  const { photos } = useRecord();
  const { status, pickPhotos, copyPhoto } = usePhotoImport();
  const [storedPhoto] = useState(photos.find(({ id }) => id === metadata.id));
  const [staged, setStaged] = useState<{ file: PhotoFile; isCrop: boolean } | null>(null);
  const { values, setFields, hasChanges } = useForm(metadata, (value) => ({ ok: true, value }));
  const file = staged?.file ?? storedPhoto;
  const isCrop = staged?.isCrop ?? false;
  // The crop of a new marker is automatic, so discarding it needs no confirmation.
  const hasImageChange = staged !== null && (storedPhoto !== undefined || !isCrop);

  function cropSheetPhoto(location: DefectLocation): void {
    const sheetPhoto = findSheetPhoto(photos, location.side);
    if (!sheetPhoto) return;
    copyPhoto(sheetPhoto, { crop: getMarkerCrop(location, sheetPhoto) }, (crop) =>
      setStaged({ file: crop, isCrop: true }),
    );
  }

  const createInitialCrop = useEffectEvent(() => {
    if (!storedPhoto && metadata.location) cropSheetPhoto(metadata.location);
  });
  useEffect(() => createInitialCrop(), []);

  return {
    storedPhoto,
    values,
    file,
    isCrop,
    importStatus: status,
    hasChanges: hasChanges || hasImageChange,
    setFields,
    cropSheetPhoto,
    setLocation(location) {
      setFields({ location });
      if (location && isCrop) cropSheetPhoto(location);
    },
    pickImage(source) {
      pickPhotos({
        source,
        metadata: values,
        onPhoto: (photo) => setStaged({ file: photo, isCrop: false }),
      });
    },
    validateForm() {
      if (!file) return null;
      const { fileName, thumbnailName, width, height } = file;
      const caption = trimToNull(values.caption);
      return { ...values, caption, fileName, thumbnailName, width, height };
    },
  };
}
