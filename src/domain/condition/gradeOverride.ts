import type { FormResult } from '@/domain/formResult';
import { MIN_OVERRIDE_REASON_LENGTH } from '@/domain/records/limits';

import type { GradeFields } from './gradeHistory';
import type { Grade } from './grades';

export interface GradeOverride {
  grade: Grade;
  reason: string;
}

export interface OverrideValues {
  grade: Grade | null;
  reason: string;
}

export function getOverride({ finalGrade, overrideReason }: GradeFields): GradeOverride | null {
  if (finalGrade === null || overrideReason === null) return null;
  return { grade: finalGrade, reason: overrideReason };
}

/** Choosing `suggestedGrade` needs no reason and gives an `override` of null. */
export function parseOverride(
  { grade, reason }: OverrideValues,
  suggestedGrade: Grade,
): FormResult<OverrideValues, { override: GradeOverride | null }> {
  if (grade === null) return { ok: false, errors: { grade: 'Choose your grade.' } };
  if (grade === suggestedGrade) return { ok: true, value: { override: null } };

  const trimmedReason = reason.trim();
  if (trimmedReason.length < MIN_OVERRIDE_REASON_LENGTH) {
    const message = `Give a reason of at least ${MIN_OVERRIDE_REASON_LENGTH} characters.`;
    return { ok: false, errors: { reason: message } };
  }
  return { ok: true, value: { override: { grade, reason: trimmedReason } } };
}
