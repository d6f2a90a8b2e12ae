import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { DEFECT_LABELS, type DefectKey } from '@/domain/condition/defects';
import { formatCount } from '@/domain/text/wording';
import { useRecord } from '@/hooks/useRecordEditor';

import type { ConditionForm } from './conditionForm';
import { DefectPhotoViewer } from './DefectPhotoViewer';

interface TaggedPhotosButtonProps {
  form: ConditionForm;
  defectKey: DefectKey;
}

/** Counts and opens the photos tagged with `defectKey`. Shows nothing when there are none. */
export function TaggedPhotosButton({ form, defectKey }: TaggedPhotosButtonProps): ReactNode {
  const { photos } = useRecord();
  const taggedIds = photos.filter((photo) => photo.defectTag === defectKey).map(({ id }) => id);
  // Fixed when the viewer opens, so that a photo stays in it after its tag is changed.
  const [viewedIds, setViewedIds] = useState<string[]>([]);
  const [firstViewedId] = viewedIds;

  return (
    <>
      {taggedIds.length > 0 && (
        <Pressable
          role="button"
          aria-label={`${DEFECT_LABELS[defectKey]}: ${formatCount(taggedIds.length, 'photo')}`}
          onPress={() => setViewedIds(taggedIds)}
          className="-mx-1 min-h-11 min-w-11 items-center justify-center px-1 active:opacity-50"
        >
          <View className="flex-row items-center gap-0.5 rounded-badge bg-primary-subtle px-1 py-0.5">
            <Icon name="camera-outline" size={15} color="primary" />
            <Text variant="secondaryStrong" color="primary">
              {taggedIds.length}
            </Text>
          </View>
        </Pressable>
      )}
      {firstViewedId !== undefined && (
        <DefectPhotoViewer
          form={form}
          photos={photos.filter(({ id }) => viewedIds.includes(id))}
          initialPhotoId={firstViewedId}
          onClose={() => setViewedIds([])}
        />
      )}
    </>
  );
}
