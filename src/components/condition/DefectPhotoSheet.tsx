import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PhotoImportNotice } from '@/components/photos/PhotoImportNotice';
import { Thumbnail } from '@/components/photos/Thumbnail';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { getCheckedDefects } from '@/domain/condition/conditionEdits';
import { putPhoto, removePhoto } from '@/domain/photos/photoUpdates';
import type { Photo, PhotoMetadata } from '@/domain/records/types';
import { useRecordEditor, useSaveLabel } from '@/hooks/useRecordEditor';

import type { ConditionForm } from './conditionForm';
import { DefectTagField } from './DefectTagField';
import { LocationField } from './LocationField';
import { useChecklistOffer } from './useChecklistOffer';
import { useDefectPhotoForm, type DefectPhotoForm } from './useDefectPhotoForm';

interface DefectPhotoSheetProps {
  conditionForm: ConditionForm;
  /** A photo of the record, or the metadata of a new marker. */
  metadata: PhotoMetadata;
  /** Omit inside PhotoViewer: deleting its last photo would close both overlays in one update. */
  allowsDeletion?: boolean;
  onClose: () => void;
}

export function DefectPhotoSheet({
  conditionForm,
  metadata,
  allowsDeletion,
  onClose,
}: DefectPhotoSheetProps): ReactNode {
  const { applyUpdate } = useRecordEditor();
  const saveLabel = useSaveLabel();
  const form = useDefectPhotoForm(metadata);
  const offerToCheck = useChecklistOffer(conditionForm);
  const { storedPhoto, values, importStatus } = form;
  const isImporting = importStatus.kind === 'working';

  async function savePhoto(photo: Photo): Promise<void> {
    await applyUpdate(putPhoto(photo));
    // Not awaited, so that the sheet closes behind the dialog.
    if (photo.defectTag && photo.defectTag !== metadata.defectTag) offerToCheck(photo.defectTag);
  }

  const deletion = storedPhoto && {
    message: 'The photo, its caption and any marker will be removed. The checklist stays as it is.',
    onDelete: () => applyUpdate(removePhoto(storedPhoto)),
  };

  return (
    <FormSheet
      title={storedPhoto ? 'Defect Photo' : 'Mark a Defect'}
      subject="photo"
      form={form}
      saveLabel={saveLabel}
      isSaveDisabled={isImporting || !form.file}
      deletion={allowsDeletion ? deletion : undefined}
      onSave={savePhoto}
      onClose={onClose}
    >
      <View className="flex-row items-center gap-3">
        <Thumbnail
          thumbnailName={form.file?.thumbnailName ?? null}
          className="h-[75px] w-[100px]"
        />
        <View className="flex-1">
          {isImporting ? <PhotoImportNotice status={importStatus} /> : <ImageSources form={form} />}
        </View>
      </View>
      {!isImporting && <PhotoImportNotice status={importStatus} />}
      <DefectTagField
        checkedKeys={getCheckedDefects(conditionForm.condition)}
        value={values.defectTag}
        onChange={(defectTag) => form.setFields({ defectTag })}
      />
      <TextField
        label="Caption"
        placeholder="What it is and how large"
        value={values.caption}
        onChangeText={(text) => form.setFields({ caption: text || null })}
      />
      <LocationField photoId={metadata.id} value={values.location} onChange={form.setLocation} />
    </FormSheet>
  );
}

function ImageSources({ form }: { form: DefectPhotoForm }): ReactNode {
  const { location } = form.values;
  return (
    <>
      <Text variant="secondary">
        {form.isCrop ? 'Cut from the sheet photo. Or use:' : 'Replace the picture from:'}
      </Text>
      <ChipGroup>
        <Chip icon="camera-outline" label="Camera" onPress={() => form.pickImage('camera')} />
        <Chip icon="images-outline" label="Library" onPress={() => form.pickImage('library')} />
        {location && !form.isCrop && (
          <Chip
            icon="crop-outline"
            label="Sheet photo"
            onPress={() => form.cropSheetPhoto(location)}
          />
        )}
      </ChipGroup>
    </>
  );
}
