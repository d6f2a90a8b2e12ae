import { parseOverride } from './gradeOverride';

describe('parseOverride', () => {
  it('requires a grade', () => {
    expect(parseOverride({ grade: null, reason: 'cockled' }, 'Fine')).toEqual({
      ok: false,
      errors: { grade: 'Choose your grade.' },
    });
  });

  it.each(['', 'ab', '  ab  '])('rejects the reason "%s"', (reason) => {
    expect(parseOverride({ grade: 'Good', reason }, 'Fine')).toEqual({
      ok: false,
      errors: { reason: 'Give a reason of at least 3 characters.' },
    });
  });

  it('accepts and trims a reason of 3 characters', () => {
    expect(parseOverride({ grade: 'Good', reason: ' wet ' }, 'Fine')).toEqual({
      ok: true,
      value: { override: { grade: 'Good', reason: 'wet' } },
    });
  });

  it('treats the suggested grade as no override', () => {
    expect(parseOverride({ grade: 'Fine', reason: '' }, 'Fine')).toEqual({
      ok: true,
      value: { override: null },
    });
  });
});
