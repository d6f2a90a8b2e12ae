import { useState, type ReactNode } from 'react';

import { DefectChecklist } from '@/components/condition/DefectChecklist';
import { OverrideNotice } from '@/components/condition/OverrideNotice';
import { OverrideSheet } from '@/components/condition/OverrideSheet';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { FormPage } from '@/components/ui/FormPage';
import { buildGradeFields, isMintWithUnscoredDefects } from '@/domain/condition/conditionEdits';
import { describeMintConflict, describeSavedGrade } from '@/domain/condition/conditionText';
import type { GradeFields } from '@/domain/condition/gradeHistory';
import { getOverride } from '@/domain/condition/gradeOverride';
import { formatGrade } from '@/domain/condition/grades';
import { setConditionFields } from '@/domain/records/recordUpdates';
import type { Condition } from '@/domain/records/types';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { useServiceContext } from '@/hooks/useServiceContext';
import { requestConfirmation } from '@/stores/dialogStore';

import { SaveStatus } from './SaveStatus';
import type { GraderForm } from './useGraderForm';

export function GradeTab({ form }: { form: GraderForm }): ReactNode {
  const { playHaptic } = useServiceContext();
  const { applyUpdate } = useRecordEditor();
  const { runAction, isRunning, errorMessage } = useAsyncAction();
  const [isOverriding, setIsOverriding] = useState(false);
  const { condition, savedCondition, hasUnsavedGrade } = form;
  const gradeFields = buildGradeFields(condition.defects, getOverride(condition));
  const isSaved = savedCondition.finalGrade !== null && !hasUnsavedGrade;

  async function saveGrade(fields: GradeFields): Promise<void> {
    await applyUpdate(setConditionFields(fields));
    form.setFields(fields);
  }

  async function handleSave(): Promise<void> {
    if (!(await confirmGrade({ ...condition, ...gradeFields }))) return;
    if (await runAction(() => saveGrade(gradeFields))) playHaptic('success');
  }

  /** An unconfirmed override stays as an unsaved edit, so that its typed reason is not lost. */
  async function handleOverride(fields: GradeFields): Promise<void> {
    if (await confirmGrade({ ...condition, ...fields })) await saveGrade(fields);
    else form.setFields(fields);
  }

  const footer = (
    <>
      <GradeStatus form={form} />
      <Columns>
        <Button variant="secondary" label="Override" onPress={() => setIsOverriding(true)} />
        <Button
          label={isSaved ? 'Saved' : `Save as ${formatGrade(gradeFields.finalGrade)}`}
          isBusy={isRunning}
          isDisabled={isSaved}
          onPress={handleSave}
        />
      </Columns>
    </>
  );

  return (
    <>
      <FormPage footer={footer} errorMessage={isSaved ? null : errorMessage}>
        <OverrideNotice form={form} />
        <DefectChecklist form={form} />
      </FormPage>
      {isOverriding && (
        <OverrideSheet
          condition={condition}
          onSave={handleOverride}
          onClose={() => setIsOverriding(false)}
        />
      )}
    </>
  );
}

function GradeStatus({ form }: { form: GraderForm }): ReactNode {
  const { finalGrade } = form.savedCondition;
  if (!form.hasUnsavedGrade) {
    const message = describeSavedGrade(form.savedCondition);
    return <SaveStatus state={finalGrade ? 'saved' : 'empty'} message={message} />;
  }
  const storedState = finalGrade ? `graded ${formatGrade(finalGrade)}` : 'ungraded';
  return <SaveStatus state="unsaved" message={`Not saved yet: still ${storedState}`} />;
}

async function confirmGrade(condition: Condition): Promise<boolean> {
  if (!isMintWithUnscoredDefects(condition)) return true;
  return requestConfirmation({
    title: 'Save as Mint?',
    message: describeMintConflict(condition.unscoredDefects),
    confirmLabel: 'Save as Mint',
  });
}
