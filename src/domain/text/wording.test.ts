import {
  capitalizeFirst,
  formatCount,
  formatInteger,
  formatList,
  joinParts,
  trimToNull,
} from './wording';

describe('formatInteger', () => {
  it.each([
    [999, '999'],
    [10_000, '10,000'],
    [-1_234_567, '-1,234,567'],
  ])('formats %i as %s', (value, expected) => {
    expect(formatInteger(value)).toBe(expected);
  });
});

describe('formatCount', () => {
  it.each([
    [0, '0 items'],
    [1, '1 item'],
    [2000, '2,000 items'],
  ])('formats %i as %s', (count, expected) => {
    expect(formatCount(count, 'item')).toBe(expected);
  });

  it('uses an irregular plural', () => {
    expect(formatCount(2, 'entry', 'entries')).toBe('2 entries');
  });
});

describe('joinParts', () => {
  it('skips absent and blank parts', () => {
    expect(joinParts(['Blaeu', null, undefined, false, ' ', '1635'])).toBe('Blaeu · 1635');
  });

  it('uses the given separator', () => {
    expect(joinParts(['Amsterdam', '1635'], ', ')).toBe('Amsterdam, 1635');
  });
});

describe('capitalizeFirst', () => {
  it('changes only the first letter', () => {
    expect(capitalizeFirst('before May 1890')).toBe('Before May 1890');
  });
});

describe('trimToNull', () => {
  it.each([
    [' Blaeu ', 'Blaeu'],
    [' ', null],
    [null, null],
  ])('converts %j to %j', (text, expected) => {
    expect(trimToNull(text)).toBe(expected);
  });
});

describe('formatList', () => {
  it.each<[(string | false)[], string]>([
    [[], ''],
    [['a', false], 'a'],
    [['a', 'b'], 'a and b'],
    [['a', 'b', 'c'], 'a, b and c'],
  ])('formats %j as "%s"', (parts, expected) => {
    expect(formatList(parts)).toBe(expected);
  });
});
