import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { countMarkersOn } from '@/domain/photos/markers';
import { applyPhotoRotation, removePhoto } from '@/domain/photos/photoUpdates';
import type { Photo } from '@/domain/records/types';
import { formatCount } from '@/domain/text/wording';
import { usePhotoImport } from '@/hooks/usePhotoImport';
import { useRecord, useRecordEditor } from '@/hooks/useRecordEditor';
import { requestConfirmation } from '@/stores/dialogStore';
import { showErrorToast } from '@/stores/toastStore';

import { PhotoImportNotice } from './PhotoImportNotice';
import { PhotoSourceSheet } from './PhotoSourceSheet';

interface PhotoActionsProps {
  photo: Photo;
  onEdit?: (photo: Photo) => void;
  onDeleted: () => void;
}

/** The toolbar of the photo viewer. */
export function PhotoActions({ photo, onEdit, onDeleted }: PhotoActionsProps): ReactNode {
  const { photos } = useRecord();
  const { applyUpdate } = useRecordEditor();
  const { status, copyPhoto } = usePhotoImport();
  const [isReplacing, setIsReplacing] = useState(false);

  function handleRotate(): void {
    copyPhoto(photo, { rotationDegrees: 90 }, (file) =>
      applyUpdate(applyPhotoRotation(photo, file)),
    );
  }

  async function handleDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this photo?',
      message: describeDeletion(photo, countMarkersOn(photo, photos)),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await applyUpdate(removePhoto(photo)).then(onDeleted, showErrorToast);
  }

  return (
    <>
      {status.kind !== 'working' && <PhotoImportNotice status={status} />}
      <View className="flex-row">
        {onEdit && (
          <ToolbarButton icon="create-outline" label="Edit" onPress={() => onEdit(photo)} />
        )}
        <ToolbarButton
          icon="refresh-outline"
          label={status.kind === 'working' ? 'Rotating…' : 'Rotate'}
          onPress={handleRotate}
        />
        <ToolbarButton
          icon="camera-reverse-outline"
          label="Replace"
          onPress={() => setIsReplacing(true)}
        />
        <ToolbarButton icon="trash-outline" label="Delete" onPress={handleDelete} />
      </View>
      {isReplacing && (
        <PhotoSourceSheet
          role={photo.role}
          replacedPhoto={photo}
          onClose={() => setIsReplacing(false)}
        />
      )}
    </>
  );
}

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function ToolbarButton({ icon, label, onPress }: ToolbarButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-14 flex-1 items-center justify-center gap-0.5 active:opacity-50"
    >
      <Icon name={icon} size={24} color="surface" />
      <Text variant="label" color="header" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Pressable>
  );
}

function describeDeletion(photo: Photo, markerCount: number): string {
  if (markerCount > 0) {
    return `Its ${formatCount(markerCount, 'marker')} will be removed from the damage map. Your defect photos stay.`;
  }
  return photo.location
    ? 'The photo and its marker will be removed from this sheet.'
    : 'The photo will be removed from this sheet.';
}
