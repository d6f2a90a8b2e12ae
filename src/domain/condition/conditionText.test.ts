import { createCondition } from '@test/fixtures/conditions';

import { buildGradeFields } from './conditionEdits';
import {
  describeChecklist,
  describeDefectEffect,
  describeOverride,
  explainSuggestion,
} from './conditionText';

const IMPORTED_CONDITION = createCondition({ finalGrade: 'Good', overrideReason: 'Imported' });

describe('explainSuggestion', () => {
  it('names the cap when it lowers the grade', () => {
    expect(explainSuggestion(['lossInImage'])).toBe('A serious defect caps it at Good');
  });

  it('names the range when the points alone give the grade', () => {
    expect(explainSuggestion(['stain', 'lossInImage'])).toBe('5 to 7 points is Good');
  });
});

describe('describeChecklist', () => {
  it('lists the defects by descending weight', () => {
    const fields = buildGradeFields(['lightToning', 'stain', 'lossInImage'], null);

    expect(describeChecklist(fields)).toBe('Loss in the image, stain, light toning');
  });

  it('does not describe an imported grade as free of defects', () => {
    expect(describeChecklist(IMPORTED_CONDITION)).toBeNull();
  });
});

describe('describeOverride', () => {
  it('names the suggestion beside the reason', () => {
    const fields = buildGradeFields(['stain'], { grade: 'Good', reason: 're-margined' });

    expect(describeOverride(fields)).toBe('Suggested Fine. Overridden: re-margined');
  });

  it('gives only the reason of an imported grade', () => {
    expect(describeOverride(IMPORTED_CONDITION)).toBe('Imported');
  });
});

describe('describeDefectEffect', () => {
  it('names the new suggestion', () => {
    expect(describeDefectEffect('stain', [])).toContain(
      '2 points, and the suggestion becomes Fine',
    );
  });

  it('says when the suggestion does not change', () => {
    expect(describeDefectEffect('minorFoxing', ['lightToning'])).toContain('stays Fine');
  });
});
