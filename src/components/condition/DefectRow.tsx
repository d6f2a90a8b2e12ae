import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Checkbox } from '@/components/ui/Checkbox';
import { getCheckedDefects } from '@/domain/condition/conditionEdits';
import { DEFECT_LABELS, type DefectKey } from '@/domain/condition/defects';
import { DEFECT_EXPLANATIONS } from '@/domain/condition/explanations';

import type { ConditionForm } from './conditionForm';
import { TaggedPhotosButton } from './TaggedPhotosButton';

interface DefectRowProps {
  form: ConditionForm;
  defectKey: DefectKey;
  showsExplanation: boolean;
  onToggle: () => void;
}

export function DefectRow({
  form,
  defectKey,
  showsExplanation,
  onToggle,
}: DefectRowProps): ReactNode {
  return (
    <View className={`flex-row items-center ${showsExplanation ? 'py-1' : ''}`}>
      <View className="flex-1">
        <Checkbox
          label={DEFECT_LABELS[defectKey]}
          description={showsExplanation ? DEFECT_EXPLANATIONS[defectKey] : undefined}
          isChecked={getCheckedDefects(form.condition).includes(defectKey)}
          onChange={onToggle}
        />
      </View>
      <TaggedPhotosButton form={form} defectKey={defectKey} />
    </View>
  );
}
