import { formatTimestamp } from '@/domain/dates/calendar';
import { getDefectPhotos } from '@/domain/photos/photoRoles';
import { omitEmptyFacts, type Fact } from '@/domain/records/itemFacts';
import type { Condition, ItemRecord } from '@/domain/records/types';
import { formatCount, joinParts } from '@/domain/text/wording';

import { hasGradeChanges } from './conditionEdits';
import {
  formatDefectList,
  isScoredDefect,
  type DefectKey,
  type ScoredDefectKey,
  type UnscoredDefectKey,
} from './defects';
import type { GradeFields } from './gradeHistory';
import { formatGrade } from './grades';
import {
  DEFECT_WEIGHTS,
  formatPointRange,
  getGradeForPoints,
  suggestGrade,
  sumDefectPoints,
} from './grading';

export function formatPoints(defects: readonly ScoredDefectKey[]): string {
  return formatCount(sumDefectPoints(defects), 'point');
}

export function summarizeSuggestion(defects: readonly ScoredDefectKey[]): string {
  return `Suggested ${formatGrade(suggestGrade(defects))}, ${formatPoints(defects)}`;
}

/** Names the rule that decides the suggestion: the cap when it lowers the grade, else the range. */
export function explainSuggestion(defects: readonly ScoredDefectKey[]): string {
  if (defects.length === 0) return 'Nothing is ticked';
  const grade = suggestGrade(defects);
  const isCapped = grade !== getGradeForPoints(sumDefectPoints(defects));
  return isCapped
    ? `A serious defect caps it at ${formatGrade(grade)}`
    : `${formatPointRange(grade)} is ${formatGrade(grade)}`;
}

/** Lists `defects` by descending weight. */
function formatDefectsBySeverity(defects: readonly ScoredDefectKey[]): string {
  return formatDefectList(
    [...defects].sort((first, second) => DEFECT_WEIGHTS[second] - DEFECT_WEIGHTS[first]),
  );
}

/** An imported grade is an override without a suggestion, so its reason stands alone. */
export function describeOverride({ suggestedGrade, overrideReason }: GradeFields): string | null {
  if (overrideReason === null || suggestedGrade === null) return overrideReason;
  return `Suggested ${formatGrade(suggestedGrade)}. Overridden: ${overrideReason}`;
}

/** Returns null for an empty checklist that was never graded, as after an import. */
export function describeChecklist({ defects, suggestedGrade }: GradeFields): string | null {
  if (defects.length > 0) return formatDefectsBySeverity(defects);
  return suggestedGrade === null ? null : 'No defects on the checklist';
}

export function describeSavedGrade({ finalGrade, gradedAt }: Condition): string {
  if (finalGrade === null) return 'Not graded yet';
  return joinParts(
    [`Saved as ${formatGrade(finalGrade)}`, gradedAt && formatTimestamp(gradedAt)],
    ' on ',
  );
}

/** States what the Save of the Item Editor does to the grade. */
export function describeDraftGrade(edited: Condition, saved: Condition): string {
  if (edited.finalGrade === null) return 'Saving now leaves it ungraded';
  if (!hasGradeChanges(edited, saved)) return describeSavedGrade(saved);
  return 'Recorded when you save the sheet';
}

export function describeMintConflict(unscoredDefects: readonly UnscoredDefectKey[]): string {
  const defectList = formatDefectList(unscoredDefects).toLowerCase();
  return `Mint means no sign of age or use, but you noted what the points do not count: ${defectList}.`;
}

/** States what checking `key` does to the suggestion for `defects`. */
export function describeDefectEffect(key: DefectKey, defects: readonly ScoredDefectKey[]): string {
  if (!isScoredDefect(key)) {
    return 'It is not under Also Noted yet. It adds no points and leaves the grade as it is.';
  }
  const grade = suggestGrade([...defects, key]);
  const verb = grade === suggestGrade(defects) ? 'stays' : 'becomes';
  return `It is not on the checklist yet. It adds ${formatPoints([key])}, and the suggestion ${verb} ${formatGrade(grade)}. The grade changes only when you save it.`;
}

/** Returns "Graded 4 November 2026 · 3 photos · 2 treatments", without the parts that are empty. */
export function summarizeConditionRecord(record: ItemRecord): string {
  const { gradedAt } = record.condition;
  const photoCount = getDefectPhotos(record.photos).length;
  const treatmentCount = record.conservationEntries.length;
  return joinParts([
    gradedAt === null ? 'Not graded yet' : `Graded ${formatTimestamp(gradedAt)}`,
    photoCount > 0 && formatCount(photoCount, 'photo'),
    treatmentCount > 0 && formatCount(treatmentCount, 'treatment'),
  ]);
}

export function getPaperFacts({ unscoredDefects, watermark, paperNotes }: Condition): Fact[] {
  return omitEmptyFacts([
    ['Also noted', formatDefectList(unscoredDefects)],
    ['Watermark', watermark],
    ['Paper notes', paperNotes],
  ]);
}
