import isEqual from 'fast-deep-equal';

import type { Condition } from '@/domain/records/types';

/** The fields of a condition record that are only valid together. */
export type GradeFields = Pick<
  Condition,
  'defects' | 'suggestedGrade' | 'finalGrade' | 'overrideReason'
>;

export function pickGradeFields(condition: GradeFields): GradeFields {
  const { defects, suggestedGrade, finalGrade, overrideReason } = condition;
  return { defects, suggestedGrade, finalGrade, overrideReason };
}

/** Sets `gradedAt` and appends a history entry when `next` changes the grade fields of `previous`. */
export function recordGradeChange(
  previous: Condition | null,
  next: Condition,
  timestamp: string,
): Condition {
  const gradeFields = pickGradeFields(next);
  const { finalGrade } = gradeFields;
  if (finalGrade === null) return { ...next, gradedAt: null };
  if (previous && isEqual(pickGradeFields(previous), gradeFields)) return next;
  return {
    ...next,
    gradedAt: timestamp,
    gradeHistory: [...next.gradeHistory, { ...gradeFields, finalGrade, gradedAt: timestamp }],
  };
}
