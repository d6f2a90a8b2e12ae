import {
  formatCalendarDate,
  formatIsoDate,
  isRealDate,
  parseIsoDate,
  toCalendarDate,
} from './calendar';

describe('isRealDate', () => {
  it.each([1600, 1700, 1704])('accepts 29 February %i', (year) => {
    expect(isRealDate({ year, month: 2, day: 29 })).toBe(true);
  });

  it.each([
    [1701, 2, 29],
    [1700, 4, 31],
    [1700, 13, 1],
    [1700, 1, 0],
    [1700, 1, 1.5],
  ])('rejects %d-%d-%d', (year, month, day) => {
    expect(isRealDate({ year, month, day })).toBe(false);
  });
});

describe('parseIsoDate', () => {
  it('returns the three integers', () => {
    expect(parseIsoDate('1570-05-20')).toEqual({ year: 1570, month: 5, day: 20 });
  });

  it.each(['1570-5-20', '1570-02-30', '1570-05-20T00:00', ''])('returns null for %j', (text) => {
    expect(parseIsoDate(text)).toBeNull();
  });
});

describe('formatting', () => {
  it('spells out the month for display', () => {
    expect(formatCalendarDate({ year: 1570, month: 5, day: 2 })).toBe('2 May 1570');
  });

  it('pads the month and day of an ISO date', () => {
    expect(formatIsoDate({ year: 1570, month: 5, day: 2 })).toBe('1570-05-02');
  });
});

describe('toCalendarDate', () => {
  it('numbers months from 1', () => {
    expect(toCalendarDate(new Date(2026, 0, 31))).toEqual({ year: 2026, month: 1, day: 31 });
  });
});
