import isEqual from 'fast-deep-equal';

import { toggleValue } from '@/domain/arrays';
import { trimTextFields } from '@/domain/records/prepareRecordForSave';
import { setConditionFields } from '@/domain/records/recordUpdates';
import type { Condition, RecordUpdate } from '@/domain/records/types';

import {
  isScoredDefect,
  SCORED_DEFECT_KEYS,
  UNSCORED_DEFECT_KEYS,
  type DefectKey,
  type ScoredDefectKey,
  type UnscoredDefectKey,
} from './defects';
import { pickGradeFields, type GradeFields } from './gradeHistory';
import { getOverride, type GradeOverride } from './gradeOverride';
import { suggestGrade } from './grading';

/** The fields of a condition record that are saved without grading. */
type PaperFields = Pick<Condition, 'paperNotes' | 'watermark' | 'unscoredDefects'>;

export function pickPaperFields({
  paperNotes,
  watermark,
  unscoredDefects,
}: Condition): PaperFields {
  return trimTextFields({ paperNotes, watermark, unscoredDefects });
}

export function hasPaperChanges(edited: Condition, saved: Condition): boolean {
  return !isEqual(pickPaperFields(edited), pickPaperFields(saved));
}

export function hasGradeChanges(edited: Condition, saved: Condition): boolean {
  return !isEqual(pickGradeFields(edited), pickGradeFields(saved));
}

/** A null `override` accepts the suggestion for `defects`. */
export function buildGradeFields(
  defects: ScoredDefectKey[],
  override: GradeOverride | null,
): GradeFields {
  const suggestedGrade = suggestGrade(defects);
  return {
    defects,
    suggestedGrade,
    finalGrade: override?.grade ?? suggestedGrade,
    overrideReason: override?.reason ?? null,
  };
}

export function getCheckedDefects({ defects, unscoredDefects }: Condition): DefectKey[] {
  return [...defects, ...unscoredDefects];
}

/**
 * Returns the fields of `edited` that change when `key` is toggled. Reverting the checklist
 * restores the grade fields of `saved`, so that an ungraded sheet does not become Mint.
 */
export function toggleDefect(
  key: DefectKey,
  edited: Condition,
  saved: Condition,
): Partial<Condition> {
  if (!isScoredDefect(key)) {
    const toggledKeys = toggleValue(edited.unscoredDefects, key);
    return { unscoredDefects: sortKeys(toggledKeys, UNSCORED_DEFECT_KEYS) };
  }
  const defects = sortKeys(toggleValue(edited.defects, key), SCORED_DEFECT_KEYS);
  const override = getOverride(edited);
  const isReverted = isEqual(defects, saved.defects) && isEqual(override, getOverride(saved));
  return isReverted ? pickGradeFields(saved) : buildGradeFields(defects, override);
}

export function addUnscoredDefect(key: UnscoredDefectKey): RecordUpdate {
  return (record) => {
    const keys = [...record.condition.unscoredDefects, key];
    return setConditionFields({ unscoredDefects: sortKeys(keys, UNSCORED_DEFECT_KEYS) })(record);
  };
}

export function isMintWithUnscoredDefects({ finalGrade, unscoredDefects }: Condition): boolean {
  return finalGrade === 'Mint' && unscoredDefects.length > 0;
}

/** A fixed order makes equal sets compare as equal, so that they add no history entry. */
function sortKeys<Key>(keys: Key[], checklistOrder: readonly Key[]): Key[] {
  return checklistOrder.filter((key) => keys.includes(key));
}
