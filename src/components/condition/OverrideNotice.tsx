import type { ReactNode } from 'react';

import { LinkButton } from '@/components/ui/LinkButton';
import { Notice } from '@/components/ui/Notice';
import { buildGradeFields } from '@/domain/condition/conditionEdits';
import { getOverride } from '@/domain/condition/gradeOverride';
import { formatGrade } from '@/domain/condition/grades';
import { suggestGrade } from '@/domain/condition/grading';

import type { ConditionForm } from './conditionForm';

/** Shows the override, if there is one, with a way to accept the suggestion instead. */
export function OverrideNotice({ form }: { form: ConditionForm }): ReactNode {
  const { defects } = form.condition;
  const override = getOverride(form.condition);
  if (!override) return null;
  return (
    <Notice
      tone="primary"
      icon="create-outline"
      title={`Your grade: ${formatGrade(override.grade)}`}
      message={`Reason: ${override.reason}`}
    >
      <LinkButton
        label={`Accept ${formatGrade(suggestGrade(defects))} as suggested`}
        onPress={() => form.setFields(buildGradeFields(defects, null))}
      />
    </Notice>
  );
}
