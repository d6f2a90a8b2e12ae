import type { ReactNode } from 'react';

import { PhotoImportNotice } from '@/components/photos/PhotoImportNotice';
import { PhotoSourceButtons } from '@/components/photos/PhotoSourceButtons';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { LinkButton } from '@/components/ui/LinkButton';
import { Text } from '@/components/ui/Text';
import type { Item, Photo } from '@/domain/records/types';
import type { PhotoImport } from '@/hooks/usePhotoImport';
import { useRecord } from '@/hooks/useRecordEditor';
import type { PhotoSource } from '@/platform/photos/photoPicker';

import { CollectionPhotoPicker } from './CollectionPhotoPicker';
import { RecordPhotoPicker } from './RecordPhotoPicker';

export interface PhotoFieldProps {
  role: 'comparison' | 'reference';
  photo: Photo | null;
  /** `sourceItem` is set when `photo` is a copy of a photo of that item. */
  onChange: (photo: Photo | null, sourceItem?: Item) => void;
}

interface ComparisonPhotoSheetProps extends PhotoFieldProps {
  /** Owned by the form, because `usePhotoImport` deletes unsaved files when it unmounts. */
  photoImport: PhotoImport;
  onClose: () => void;
}

/** Stages one photo of a comparison: from the camera, the library or the collection. */
export function ComparisonPhotoSheet({
  role,
  photo,
  onChange,
  photoImport,
  onClose,
}: ComparisonPhotoSheetProps): ReactNode {
  const record = useRecord();
  const { status, createMetadata, pickPhotos, copyPhoto } = photoImport;
  const isWorking = status.kind === 'working';

  async function handlePick(source: PhotoSource): Promise<void> {
    const metadata = photo ?? createMetadata(role);
    if (await pickPhotos({ source, metadata, onPhoto: onChange })) onClose();
  }

  async function handleCopy(sourcePhoto: Photo, sourceItem: Item): Promise<void> {
    const metadata = photo ?? createMetadata(role);
    const isCopied = await copyPhoto(sourcePhoto, {}, (file) =>
      onChange({ ...metadata, ...file }, sourceItem),
    );
    if (isCopied) onClose();
  }

  function handleRemove(): void {
    onChange(null);
    onClose();
  }

  /** Stays open during an import, so that the form cannot be saved without its photo. */
  function handleClose(): void {
    if (!isWorking) onClose();
  }

  const footer = (
    <>
      <PhotoImportNotice status={status} />
      <PhotoSourceButtons isDisabled={isWorking} onSelect={handlePick} />
      {photo && !isWorking && (
        <LinkButton
          icon="trash-outline"
          color="danger"
          label="Remove this photo"
          onPress={handleRemove}
        />
      )}
    </>
  );

  if (role === 'reference') {
    return (
      <BottomSheet title="Reference Photo" onClose={handleClose} footer={footer}>
        <CollectionPhotoPicker excludedItemId={record.item.id} onSelect={handleCopy} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title="Photo of This Sheet" onClose={handleClose} footer={footer}>
      <Text color="muted">Come close, so that the feature fills the frame.</Text>
      <RecordPhotoPicker record={record} onSelect={handleCopy} />
    </BottomSheet>
  );
}
