import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AddPhotoTile } from '@/components/photos/AddPhotoTile';
import { PhotoLimitText } from '@/components/photos/PhotoLimitText';
import { Thumbnail } from '@/components/photos/Thumbnail';
import { Columns } from '@/components/ui/Columns';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { fillReferenceFields } from '@/domain/attribution/comparisonForm';
import { putComparison, type ComparisonWithPhotos } from '@/domain/attribution/comparisons';
import { PHOTO_ROLE_LABELS } from '@/domain/photos/photoRoles';
import { MAX_PHOTOS_PER_ITEM } from '@/domain/records/limits';
import type { Item, Photo } from '@/domain/records/types';
import { usePhotoImport } from '@/hooks/usePhotoImport';
import { RecordContext, useRecord } from '@/hooks/useRecordEditor';

import { ComparisonPhotoSheet, type PhotoFieldProps } from './ComparisonPhotoSheet';

const PHOTO_NAMES = { comparison: 'photo of this sheet', reference: 'reference photo' };

interface ComparisonPhotoFieldsProps {
  values: ComparisonWithPhotos;
  setFields: (fields: Partial<ComparisonWithPhotos>) => void;
}

export function ComparisonPhotoFields({
  values,
  setFields,
}: ComparisonPhotoFieldsProps): ReactNode {
  // The fields read the record as Save would leave it, so the photo limit counts staged photos.
  const stagedRecord = putComparison(values)(useRecord());

  function handleReferenceChange(referencePhoto: Photo | null, sourceItem?: Item): void {
    setFields({ referencePhoto });
    if (sourceItem) setFields(fillReferenceFields(values, sourceItem));
  }

  return (
    <RecordContext value={stagedRecord}>
      <Columns>
        <PhotoField
          role="comparison"
          photo={values.photo}
          onChange={(photo) => setFields({ photo })}
        />
        <PhotoField
          role="reference"
          photo={values.referencePhoto}
          onChange={handleReferenceChange}
        />
      </Columns>
    </RecordContext>
  );
}

function PhotoField(props: PhotoFieldProps): ReactNode {
  const { role, photo } = props;
  const isAtLimit = useRecord().photos.length >= MAX_PHOTOS_PER_ITEM;
  const photoImport = usePhotoImport();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function renderTile(): ReactNode {
    if (photo) {
      return (
        <Pressable
          role="button"
          aria-label={`Change ${PHOTO_NAMES[role]}`}
          onPress={() => setIsSheetOpen(true)}
          className="active:opacity-70"
        >
          <Thumbnail thumbnailName={photo.thumbnailName} className="aspect-[4/3] w-full" />
          <View className="absolute bottom-1.5 right-1.5 h-8 w-8 items-center justify-center rounded-full bg-scrim">
            <Icon name="camera-reverse-outline" size={18} color="surface" />
          </View>
        </Pressable>
      );
    }
    if (isAtLimit) return <PhotoLimitText />;
    return (
      <AddPhotoTile
        label="Add photo"
        accessibilityLabel={`Add ${PHOTO_NAMES[role]}`}
        onPress={() => setIsSheetOpen(true)}
      />
    );
  }

  return (
    <>
      <Field label={PHOTO_ROLE_LABELS[role]}>{renderTile()}</Field>
      {isSheetOpen && (
        <ComparisonPhotoSheet
          {...props}
          photoImport={photoImport}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
