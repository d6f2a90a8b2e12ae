import type { ConditionForm } from '@/components/condition/conditionForm';
import { isMintWithUnscoredDefects } from '@/domain/condition/conditionEdits';
import { describeMintConflict } from '@/domain/condition/conditionText';
import { setConditionFields } from '@/domain/records/recordUpdates';
import type { Condition } from '@/domain/records/types';
import { requestConfirmation } from '@/stores/dialogStore';

import { useDraftValue, useUpdateDraft } from './useEditorStore';

/**
 * Writes every edit to the draft, so that the editor's Save stores it. Save works from any step,
 * so Mint beside an unscored defect is confirmed when the edit creates that combination.
 */
export function useDraftConditionForm(): ConditionForm {
  const updateDraft = useUpdateDraft();
  const condition = useDraftValue((draft) => draft.record.condition);
  const savedCondition = useDraftValue((draft) => draft.baseline.condition);

  function writeFields(fields: Partial<Condition>): void {
    updateDraft((draft) => ({ ...draft, record: setConditionFields(fields)(draft.record) }));
  }

  async function setFields(fields: Partial<Condition>): Promise<void> {
    writeFields(fields);
    const edited = { ...condition, ...fields };
    if (isMintWithUnscoredDefects(condition) || !isMintWithUnscoredDefects(edited)) return;

    const isConfirmed = await requestConfirmation({
      title: 'Grade as Mint?',
      message: describeMintConflict(edited.unscoredDefects),
      confirmLabel: 'Grade as Mint',
      cancelLabel: 'Leave ungraded',
    });
    if (!isConfirmed) writeFields({ suggestedGrade: null, finalGrade: null, overrideReason: null });
  }

  return { condition, savedCondition, setFields };
}
