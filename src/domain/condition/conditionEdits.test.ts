import type { Condition } from '@/domain/records/types';
import { createCondition } from '@test/fixtures/conditions';
import { createItemRecord } from '@test/fixtures/records';

import {
  addUnscoredDefect,
  buildGradeFields,
  hasPaperChanges,
  toggleDefect,
} from './conditionEdits';
import type { DefectKey } from './defects';

function toggleDefects(saved: Condition, keys: DefectKey[]) {
  return keys.reduce((edited, key) => ({ ...edited, ...toggleDefect(key, edited, saved) }), saved);
}

describe('toggleDefect', () => {
  it('keeps the defects in checklist order', () => {
    const edited = toggleDefects(createCondition(), ['laidDown', 'lightToning', 'stain']);

    expect(edited.defects).toEqual(['lightToning', 'stain', 'laidDown']);
  });

  it('sets the final grade to the suggestion', () => {
    expect(toggleDefects(createCondition(), ['stain']).finalGrade).toBe('Fine');
  });

  it('keeps an override when the suggestion changes', () => {
    const saved = createCondition(buildGradeFields([], { grade: 'Good', reason: 're-margined' }));

    expect(toggleDefects(saved, ['stain'])).toMatchObject({
      suggestedGrade: 'Fine',
      finalGrade: 'Good',
      overrideReason: 're-margined',
    });
  });

  it('leaves a sheet ungraded when its only change is reverted', () => {
    expect(toggleDefects(createCondition(), ['stain', 'stain']).finalGrade).toBeNull();
  });

  it('leaves an imported grade unchanged when its only change is reverted', () => {
    const saved = createCondition({ finalGrade: 'Good', overrideReason: 'Imported' });

    expect(toggleDefects(saved, ['stain', 'stain'])).toEqual(saved);
  });

  it('gives Mint when the last saved defect is unchecked', () => {
    const saved = createCondition(buildGradeFields(['stain'], null));

    expect(toggleDefects(saved, ['stain']).finalGrade).toBe('Mint');
  });

  it('does not grade for an unscored defect', () => {
    expect(toggleDefects(createCondition(), ['mold', 'crease'])).toEqual(
      createCondition({ unscoredDefects: ['crease', 'mold'] }),
    );
  });
});

describe('addUnscoredDefect', () => {
  it('does not duplicate a defect', () => {
    const record = createItemRecord({}, { condition: { unscoredDefects: ['crease'] } });

    expect(addUnscoredDefect('crease')(record)).toEqual(record);
  });
});

describe('hasPaperChanges', () => {
  it('ignores whitespace that a save would trim', () => {
    const edited = createCondition({ paperNotes: 'Laid ', watermark: ' ' });

    expect(hasPaperChanges(edited, createCondition({ paperNotes: 'Laid' }))).toBe(false);
  });
});
