import {
  addUnscoredDefect,
  getCheckedDefects,
  toggleDefect,
} from '@/domain/condition/conditionEdits';
import { describeDefectEffect } from '@/domain/condition/conditionText';
import { DEFECT_LABELS, isScoredDefect, type DefectKey } from '@/domain/condition/defects';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { requestConfirmation } from '@/stores/dialogStore';
import { showErrorToast } from '@/stores/toastStore';

import type { ConditionForm } from './conditionForm';

/**
 * Returns the function that offers to check the tag of a photo. A scored defect stays an unsaved
 * edit, because storing it would grade the sheet. An unscored one is applied to the record.
 */
export function useChecklistOffer(form: ConditionForm): (key: DefectKey) => Promise<void> {
  const { applyUpdate } = useRecordEditor();
  const { condition, savedCondition } = form;

  return async (key) => {
    if (getCheckedDefects(condition).includes(key)) return;
    const isAccepted = await requestConfirmation({
      title: `Tick “${DEFECT_LABELS[key]}” too?`,
      message: describeDefectEffect(key, condition.defects),
      confirmLabel: 'Tick it',
      cancelLabel: 'Not now',
    });
    if (!isAccepted) return;
    form.setFields(toggleDefect(key, condition, savedCondition));
    if (!isScoredDefect(key)) await applyUpdate(addUnscoredDefect(key)).catch(showErrorToast);
  };
}
