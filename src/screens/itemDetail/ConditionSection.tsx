import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ConservationTimeline } from '@/components/condition/ConservationTimeline';
import { DamageMap } from '@/components/condition/DamageMap';
import { DefectPhotoGrid } from '@/components/condition/DefectPhotoGrid';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { GradeBadge } from '@/components/record/GradeBadge';
import { Button } from '@/components/ui/Button';
import { FactGrid } from '@/components/ui/FactGrid';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import {
  describeChecklist,
  describeOverride,
  getPaperFacts,
  summarizeConditionRecord,
} from '@/domain/condition/conditionText';
import { getDefectPhotos, PHOTO_ROLE_LABELS, SHEET_SIDES } from '@/domain/photos/photoRoles';
import type { Photo } from '@/domain/records/types';
import { useRecord } from '@/hooks/useRecordEditor';
import { useAppNavigation } from '@/navigation/routes';

import { DetailSection } from './DetailSection';

export function ConditionSection(): ReactNode {
  const record = useRecord();
  const { finalGrade } = record.condition;
  return (
    <DetailSection
      section="condition"
      summary={describeChecklist(record.condition) ?? summarizeConditionRecord(record)}
      badge={finalGrade && <GradeBadge grade={finalGrade} />}
    >
      <ConditionDetails />
    </DetailSection>
  );
}

function ConditionDetails(): ReactNode {
  const navigation = useAppNavigation();
  const record = useRecord();
  const [viewedPhoto, setViewedPhoto] = useState<Photo | null>(null);
  const { item, condition, conservationEntries } = record;
  const defectPhotos = getDefectPhotos(record.photos);
  const markedSides = SHEET_SIDES.filter((side) =>
    defectPhotos.some((photo) => photo.location?.side === side),
  );
  const checklistText = describeChecklist(condition);
  const overrideText = describeOverride(condition);

  return (
    <>
      {markedSides.map((side) => (
        <Field
          key={side}
          label={markedSides.includes('back') ? PHOTO_ROLE_LABELS[side] : undefined}
        >
          <DamageMap side={side} onMarkerPress={setViewedPhoto} />
        </Field>
      ))}
      <View>
        {checklistText !== null && <Text>{checklistText}</Text>}
        {overrideText !== null && <Text variant="bodyItalic">{overrideText}</Text>}
        <Text variant="secondary">{summarizeConditionRecord(record)}</Text>
      </View>
      <FactGrid facts={getPaperFacts(condition)} />
      {defectPhotos.length > 0 && (
        <Field label="Defect photos">
          <DefectPhotoGrid photos={defectPhotos} onView={setViewedPhoto} />
        </Field>
      )}
      {conservationEntries.length > 0 && (
        <Field label="Conservation">
          <ConservationTimeline entries={conservationEntries} />
        </Field>
      )}
      <Button
        variant="secondary"
        label="Open Condition Grader"
        onPress={() => navigation.navigate('ConditionGrader', { itemId: item.id })}
      />
      {viewedPhoto && (
        <PhotoViewer
          photos={defectPhotos}
          initialPhotoId={viewedPhoto.id}
          onClose={() => setViewedPhoto(null)}
        />
      )}
    </>
  );
}
