import { CENTURIES, formatCentury, getCentury } from './century';

describe('getCentury', () => {
  it.each([
    [1595, 16],
    [1600, 16],
    [1601, 17],
    [1700, 17],
    [2001, 21],
  ])('puts %i in century %i', (year, expected) => {
    expect(getCentury(year)).toBe(expected);
  });

  it('clamps 1500 to the 16th century', () => {
    expect(getCentury(1500)).toBe(16);
  });
});

describe('formatCentury', () => {
  it('formats every century as an ordinal', () => {
    expect(CENTURIES.map(formatCentury)).toEqual(['16th', '17th', '18th', '19th', '20th', '21st']);
  });
});
