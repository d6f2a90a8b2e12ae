import type { ReactNode } from 'react';

import { Field } from '@/components/ui/Field';
import { FormSheet } from '@/components/ui/FormSheet';
import { buildOptions } from '@/components/ui/option';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { buildGradeFields } from '@/domain/condition/conditionEdits';
import { GRADE_EXPLANATIONS } from '@/domain/condition/explanations';
import type { GradeFields } from '@/domain/condition/gradeHistory';
import { getOverride, parseOverride, type OverrideValues } from '@/domain/condition/gradeOverride';
import { formatGrade, GRADES } from '@/domain/condition/grades';
import { suggestGrade } from '@/domain/condition/grading';
import type { Condition } from '@/domain/records/types';
import { useForm } from '@/hooks/useForm';
import { useSaveLabel } from '@/hooks/useRecordEditor';

const GRADE_OPTIONS = buildOptions(GRADES, formatGrade);

interface OverrideSheetProps {
  condition: Condition;
  onSave: (gradeFields: GradeFields) => Promise<void>;
  onClose: () => void;
}

export function OverrideSheet({ condition, onSave, onClose }: OverrideSheetProps): ReactNode {
  const suggestedGrade = suggestGrade(condition.defects);
  const initialValues: OverrideValues = getOverride(condition) ?? { grade: null, reason: '' };
  const form = useForm(initialValues, (values) => parseOverride(values, suggestedGrade));
  const { grade, reason } = form.values;
  const saveLabel = useSaveLabel(grade === null ? 'Save' : `Save as ${formatGrade(grade)}`);

  return (
    <FormSheet
      title="Override the Grade"
      subject="override"
      form={form}
      saveLabel={saveLabel}
      onSave={({ override }) => onSave(buildGradeFields(condition.defects, override))}
      onClose={onClose}
    >
      <Text color="muted">
        {`The points suggest ${formatGrade(suggestedGrade)}, but the grade is your judgment.`}
      </Text>
      <Field label="Your grade" error={form.errors.grade} hint={grade && GRADE_EXPLANATIONS[grade]}>
        <SegmentedControl
          label="Your grade"
          options={GRADE_OPTIONS}
          value={grade}
          onChange={(selectedGrade) => form.setFields({ grade: selectedGrade })}
        />
      </Field>
      {grade === suggestedGrade ? (
        <Text variant="secondaryItalic">This is the suggested grade, so it needs no reason.</Text>
      ) : (
        <TextField
          label="Reason"
          isRequired
          size="growing"
          placeholder="What the points do not show"
          value={reason}
          error={form.errors.reason}
          onChangeText={(text) => form.setFields({ reason: text })}
        />
      )}
    </FormSheet>
  );
}
