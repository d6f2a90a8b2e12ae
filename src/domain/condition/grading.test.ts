import fc from 'fast-check';

import { SCORED_DEFECT_KEYS, type ScoredDefectKey } from './defects';
import { GRADES, type Grade } from './grades';
import { DEFECT_WEIGHTS, formatPointRange, suggestGrade, sumDefectPoints } from './grading';

const MODERATE_DEFECTS = ['heavyFoxing', 'marginalTear', 'stain', 'foldReinforcement'] as const;

describe('DEFECT_WEIGHTS', () => {
  it.each([
    [1, ['lightToning', 'minorFoxing', 'trimmedMargin']],
    [2, MODERATE_DEFECTS],
    [3, ['tearIntoImage', 'lossInImage', 'laidDown', 'heavyRestoration']],
  ])('gives weight %i to %j', (weight, expectedKeys) => {
    expect(SCORED_DEFECT_KEYS.filter((key) => DEFECT_WEIGHTS[key] === weight)).toEqual(
      expectedKeys,
    );
  });
});

describe('suggestGrade', () => {
  it.each<[number, Grade, ScoredDefectKey[]]>([
    [0, 'Mint', []],
    [1, 'Fine', ['lightToning']],
    [2, 'Fine', ['stain']],
    [3, 'VeryGood', ['lightToning', 'stain']],
    [4, 'VeryGood', ['marginalTear', 'stain']],
    [5, 'Good', ['lightToning', 'marginalTear', 'stain']],
    [7, 'Good', ['lightToning', 'heavyFoxing', 'marginalTear', 'stain']],
    [8, 'Fair', [...MODERATE_DEFECTS]],
    [10, 'Fair', ['lightToning', 'minorFoxing', ...MODERATE_DEFECTS]],
    [11, 'Poor', ['lightToning', 'minorFoxing', 'trimmedMargin', ...MODERATE_DEFECTS]],
    [23, 'Poor', [...SCORED_DEFECT_KEYS]],
  ])('maps %i points to %s', (points, expectedGrade, defects) => {
    expect(sumDefectPoints(defects)).toBe(points);
    expect(suggestGrade(defects)).toBe(expectedGrade);
  });

  it.each<[ScoredDefectKey[]]>([
    [['tearIntoImage']],
    [['lossInImage']],
    [['laidDown']],
    [['heavyRestoration']],
    [['lightToning', 'lossInImage']],
  ])('caps the suggestion for %j at Good', (defects) => {
    expect(suggestGrade(defects)).toBe('Good');
  });

  it('keeps a grade that is worse than the cap', () => {
    expect(suggestGrade(['tearIntoImage', 'lossInImage', 'laidDown'])).toBe('Fair');
  });

  it('never improves when a defect is added', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray([...SCORED_DEFECT_KEYS], { minLength: 1 }), (defects) => {
        const indexBefore = GRADES.indexOf(suggestGrade(defects.slice(1)));

        expect(GRADES.indexOf(suggestGrade(defects))).toBeGreaterThanOrEqual(indexBefore);
      }),
      { numRuns: 1000 },
    );
  });
});

describe('formatPointRange', () => {
  it.each<[Grade, string]>([
    ['Mint', '0 points'],
    ['Good', '5 to 7 points'],
    ['Poor', '11 or more points'],
  ])('formats the range of %s as "%s"', (grade, expectedText) => {
    expect(formatPointRange(grade)).toBe(expectedText);
  });
});
