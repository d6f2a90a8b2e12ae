import { DEFECT_KEYS, formatDefectList, isScoredDefect, SCORED_DEFECT_KEYS } from './defects';

describe('formatDefectList', () => {
  it('capitalizes only the first label', () => {
    expect(formatDefectList(['lossInImage', 'stain'])).toBe('Loss in the image, stain');
  });

  it('returns an empty string for no defects', () => {
    expect(formatDefectList([])).toBe('');
  });
});

describe('isScoredDefect', () => {
  it('accepts exactly the checklist defects', () => {
    expect(DEFECT_KEYS.filter(isScoredDefect)).toEqual(SCORED_DEFECT_KEYS);
  });
});
