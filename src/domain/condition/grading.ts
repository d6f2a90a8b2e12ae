import type { ScoredDefectKey } from './defects';
import { GRADES, type Grade } from './grades';

export const DEFECT_WEIGHTS: Record<ScoredDefectKey, 1 | 2 | 3> = {
  lightToning: 1,
  minorFoxing: 1,
  trimmedMargin: 1,
  heavyFoxing: 2,
  marginalTear: 2,
  stain: 2,
  foldReinforcement: 2,
  tearIntoImage: 3,
  lossInImage: 3,
  laidDown: 3,
  heavyRestoration: 3,
};

/** The inclusive range of points that gives each grade. */
const GRADE_POINT_RANGES: Record<Grade, { min: number; max: number }> = {
  Mint: { min: 0, max: 0 },
  Fine: { min: 1, max: 2 },
  VeryGood: { min: 3, max: 4 },
  Good: { min: 5, max: 7 },
  Fair: { min: 8, max: 10 },
  Poor: { min: 11, max: Infinity },
};

/** A defect of this weight limits the suggestion to CAPPED_GRADE at best. */
export const CAPPING_WEIGHT = 3;
export const CAPPED_GRADE: Grade = 'Good';

export function sumDefectPoints(defectKeys: readonly ScoredDefectKey[]): number {
  return defectKeys.reduce((total, key) => total + DEFECT_WEIGHTS[key], 0);
}

export function getGradeForPoints(points: number): Grade {
  return GRADES.find((grade) => points <= GRADE_POINT_RANGES[grade].max) ?? 'Poor';
}

export function suggestGrade(defectKeys: readonly ScoredDefectKey[]): Grade {
  const computedGrade = getGradeForPoints(sumDefectPoints(defectKeys));
  const hasCappingDefect = defectKeys.some((key) => DEFECT_WEIGHTS[key] === CAPPING_WEIGHT);
  const exceedsCap = GRADES.indexOf(computedGrade) < GRADES.indexOf(CAPPED_GRADE);
  return hasCappingDefect && exceedsCap ? CAPPED_GRADE : computedGrade;
}

/** Returns "0 points", "5 to 7 points" or "11 or more points". */
export function formatPointRange(grade: Grade): string {
  const { min, max } = GRADE_POINT_RANGES[grade];
  if (min === max) return `${min} points`;
  return max === Infinity ? `${min} or more points` : `${min} to ${max} points`;
}
