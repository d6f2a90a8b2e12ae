import type { Condition } from '@/domain/records/types';

/** A condition record being edited, in the Condition Grader or in the draft of the Item Editor. */
export interface ConditionForm {
  /** `savedCondition` with the unsaved edits applied. */
  condition: Condition;
  savedCondition: Condition;
  setFields(fields: Partial<Condition>): void;
}
