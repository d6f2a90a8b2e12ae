/** Ordered from best to worst. */
export const GRADES = ['Mint', 'Fine', 'VeryGood', 'Good', 'Fair', 'Poor'] as const;
export type Grade = (typeof GRADES)[number];

export function formatGrade(grade: Grade | null): string {
  if (grade === null) return 'Not graded';
  return grade === 'VeryGood' ? 'Very Good' : grade;
}
