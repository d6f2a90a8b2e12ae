import { useState } from 'react';

import type { ConditionForm } from '@/components/condition/conditionForm';
import { hasGradeChanges, hasPaperChanges } from '@/domain/condition/conditionEdits';
import type { Condition } from '@/domain/records/types';
import { formatList } from '@/domain/text/wording';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRecord } from '@/hooks/useRecordEditor';

export interface GraderForm extends ConditionForm {
  hasUnsavedGrade: boolean;
  hasUnsavedNotes: boolean;
}

/** Holds the unsaved edits of every tab, and asks before the screen closes with any. */
export function useGraderForm(): GraderForm {
  const savedCondition = useRecord().condition;
  const [edits, setEdits] = useState<Partial<Condition>>({});
  const condition = { ...savedCondition, ...edits };
  const hasUnsavedGrade = hasGradeChanges(condition, savedCondition);
  const hasUnsavedNotes = hasPaperChanges(condition, savedCondition);

  const unsavedParts = formatList([hasUnsavedGrade && 'the grade', hasUnsavedNotes && 'the notes']);
  useLeaveGuard({
    hasUnsavedChanges: hasUnsavedGrade || hasUnsavedNotes,
    message: `Your changes to ${unsavedParts} will be lost. Everything else is already saved.`,
  });

  return {
    condition,
    savedCondition,
    hasUnsavedGrade,
    hasUnsavedNotes,
    setFields: (fields) => setEdits((current) => ({ ...current, ...fields })),
  };
}
