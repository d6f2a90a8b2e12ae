import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ConditionForm } from '@/components/condition/conditionForm';
import { ConservationCard } from '@/components/condition/ConservationCard';
import { DamageMapCard } from '@/components/condition/DamageMapCard';
import { DefectChecklist } from '@/components/condition/DefectChecklist';
import { DefectPhotoButtons } from '@/components/condition/DefectPhotoButtons';
import { DefectPhotosCard } from '@/components/condition/DefectPhotosCard';
import { OverrideNotice } from '@/components/condition/OverrideNotice';
import { OverrideSheet } from '@/components/condition/OverrideSheet';
import { PaperCard } from '@/components/condition/PaperCard';
import { SuggestionCard } from '@/components/condition/SuggestionCard';
import { UnscoredDefectsCard } from '@/components/condition/UnscoredDefectsCard';
import { useDefectPhotoImport } from '@/components/condition/useDefectPhotoImport';
import { GradeBadge } from '@/components/record/GradeBadge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { Text } from '@/components/ui/Text';
import { buildGradeFields } from '@/domain/condition/conditionEdits';
import { describeDraftGrade } from '@/domain/condition/conditionText';
import { formatGrade } from '@/domain/condition/grades';

import { useDraftConditionForm } from './useDraftConditionForm';

export function ConditionStep(): ReactNode {
  const form = useDraftConditionForm();
  const photoImport = useDefectPhotoImport();
  return (
    <>
      <SuggestionCard condition={form.condition} />
      <OverrideNotice form={form} />
      <DefectChecklist form={form} repeatsSuggestion />
      <DraftGradeCard form={form} />
      <PaperCard form={form} />
      <UnscoredDefectsCard form={form} />
      <DamageMapCard form={form} />
      <DefectPhotosCard form={form} photoImport={photoImport}>
        <DefectPhotoButtons photoImport={photoImport} />
      </DefectPhotosCard>
      <ConservationCard />
    </>
  );
}

/** Shows the grade that the editor's Save stores, with the ways to change it. */
function DraftGradeCard({ form }: { form: ConditionForm }): ReactNode {
  const [isOverriding, setIsOverriding] = useState(false);
  const { condition, savedCondition } = form;
  const suggestedFields = buildGradeFields(condition.defects, null);

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text role="heading" variant="heading">
            Your Grade
          </Text>
          <Text variant="secondary">{describeDraftGrade(condition, savedCondition)}</Text>
        </View>
        <GradeBadge grade={condition.finalGrade} />
      </View>
      <Columns>
        <Button variant="secondary" label="Override" onPress={() => setIsOverriding(true)} />
        {condition.finalGrade === null && (
          <Button
            variant="secondary"
            label={`Accept ${formatGrade(suggestedFields.finalGrade)}`}
            onPress={() => form.setFields(suggestedFields)}
          />
        )}
      </Columns>
      {isOverriding && (
        <OverrideSheet
          condition={condition}
          onSave={async (gradeFields) => form.setFields(gradeFields)}
          onClose={() => setIsOverriding(false)}
        />
      )}
    </Card>
  );
}
