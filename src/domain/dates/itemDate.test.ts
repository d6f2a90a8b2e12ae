import {
  formatItemDate,
  getDateSortKey,
  type ItemDate,
  UNKNOWN_DATE,
  validateItemDate,
} from './itemDate';

const today = { year: 2026, month: 11, day: 4 };

function createYear(yearFrom: number): ItemDate {
  return { ...UNKNOWN_DATE, dateKind: 'year', yearFrom };
}

function createRange(yearFrom: number, yearTo: number): ItemDate {
  return { ...UNKNOWN_DATE, dateKind: 'range', yearFrom, yearTo };
}

function createExactDate(dateExact: string): ItemDate {
  return { ...UNKNOWN_DATE, dateKind: 'exact', dateExact, yearFrom: Number(dateExact.slice(0, 4)) };
}

describe('validateItemDate', () => {
  it.each([
    ['an unknown date', UNKNOWN_DATE],
    ['the year 1500', createYear(1500)],
    ['the current year', createYear(2026)],
    ['a range of one year', createRange(1700, 1700)],
    ['a Julian leap day', createExactDate('1700-02-29')],
    ['today', createExactDate('2026-11-04')],
  ])('accepts %s', (_name, date) => {
    expect(validateItemDate(date, today)).toEqual({ ok: true, value: date });
  });

  it.each<[string, ItemDate, string]>([
    ['the year 1499', createYear(1499), 'yearOutOfRange'],
    ['a fractional year', createYear(1595.5), 'yearOutOfRange'],
    ['a range that ends next year', createRange(2020, 2027), 'yearOutOfRange'],
    ['31 February', createExactDate('1701-02-31'), 'noSuchDate'],
    ['tomorrow', createExactDate('2026-11-05'), 'futureDate'],
    ['a year with yearTo', { ...createYear(1595), yearTo: 1600 }, 'inconsistentFields'],
    ['a range without yearTo', { ...createYear(1595), dateKind: 'range' }, 'inconsistentFields'],
    ['an unknown date with a year', { ...UNKNOWN_DATE, yearFrom: 1595 }, 'inconsistentFields'],
    [
      'two different years',
      { ...createExactDate('1570-05-20'), yearFrom: 1571 },
      'inconsistentFields',
    ],
  ])('rejects %s', (_name, date, code) => {
    expect(validateItemDate(date, today)).toMatchObject({ ok: false, code });
  });

  it('explains a reversed range', () => {
    expect(validateItemDate(createRange(1720, 1700), today)).toEqual({
      ok: false,
      code: 'reversedRange',
      message: 'The first year can’t be after the last year.',
    });
  });

  it('accepts an earlier year under a lower minYear', () => {
    expect(validateItemDate(createYear(1493), today, 1000).ok).toBe(true);
  });
});

describe('formatItemDate', () => {
  it.each<[string | null, ItemDate]>([
    ['c. 1590', { ...createYear(1590), dateQualifier: 'circa' }],
    ['before 1650', { ...createYear(1650), dateQualifier: 'before' }],
    ['1621–1665', createRange(1621, 1665)],
    ['20 May 1570', createExactDate('1570-05-20')],
    [null, UNKNOWN_DATE],
  ])('returns %j', (expected, date) => {
    expect(formatItemDate(date)).toBe(expected);
  });
});

describe('getDateSortKey', () => {
  it.each([
    [15700520, createExactDate('1570-05-20')],
    [15700000, createYear(1570)],
    [16210000, createRange(1621, 1665)],
    [null, UNKNOWN_DATE],
  ])('returns %j', (expected, date) => {
    expect(getDateSortKey(date)).toBe(expected);
  });
});
