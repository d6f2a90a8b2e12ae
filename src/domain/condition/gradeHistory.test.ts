import { createCondition } from '@test/fixtures/conditions';

import { buildGradeFields } from './conditionEdits';
import { recordGradeChange } from './gradeHistory';

const FIRST_TIMESTAMP = '2019-02-02T12:00:00.000Z';
const SECOND_TIMESTAMP = '2026-11-04T12:00:00.000Z';

describe('recordGradeChange', () => {
  const firstFields = buildGradeFields(['stain'], { grade: 'Fair', reason: 'badly cockled' });
  const graded = recordGradeChange(null, createCondition(firstFields), FIRST_TIMESTAMP);

  it('sets gradedAt for a first grade', () => {
    expect(graded.gradedAt).toBe(FIRST_TIMESTAMP);
  });

  it('keeps the earlier grade, date, defects and reason on a regrade', () => {
    const secondFields = buildGradeFields([], null);

    const regraded = recordGradeChange(graded, { ...graded, ...secondFields }, SECOND_TIMESTAMP);

    expect(regraded.gradeHistory).toEqual([
      { ...firstFields, gradedAt: FIRST_TIMESTAMP },
      { ...secondFields, gradedAt: SECOND_TIMESTAMP },
    ]);
  });

  it('adds an entry when only the defects change', () => {
    const next = createCondition({ ...graded, defects: ['marginalTear'] });

    expect(recordGradeChange(graded, next, SECOND_TIMESTAMP).gradeHistory).toHaveLength(2);
  });

  it('adds no entry when only the notes change', () => {
    const next = createCondition({ ...graded, paperNotes: 'Laid', unscoredDefects: ['crease'] });

    expect(recordGradeChange(graded, next, SECOND_TIMESTAMP)).toEqual(next);
  });

  it('clears gradedAt and keeps the history when the grade is removed', () => {
    const next = createCondition({ ...graded, finalGrade: null });

    expect(recordGradeChange(graded, next, SECOND_TIMESTAMP)).toMatchObject({
      gradedAt: null,
      gradeHistory: graded.gradeHistory,
    });
  });
});
