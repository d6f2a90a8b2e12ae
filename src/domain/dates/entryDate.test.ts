import { formatEntryDate, parseEntryDate } from './entryDate';

const today = { year: 2026, month: 11, day: 4 };

describe('parseEntryDate', () => {
  it.each([
    ['2021-11-06', '6 November 2021', 20211106],
    ['March 2021', 'March 2021', 20210300],
    ['before 1890', 'before 1890', 18900000],
    ['spring 1985', '1985', 19850000],
    ['1493', '1493', 14930000],
  ])('reads %j as %s', (text, reading, sortKey) => {
    expect(parseEntryDate(text, today)).toEqual({ ok: true, value: { reading, sortKey } });
  });

  it.each(['during the war', 'unknown', ''])('accepts %j without a reading', (text) => {
    expect(parseEntryDate(text, today)).toEqual({
      ok: true,
      value: { reading: null, sortKey: null },
    });
  });

  it.each([
    ['31 February 2021', 'noSuchDate'],
    ['1990-1980', 'reversedRange'],
    ['5/6/2021', 'ambiguousDayMonth'],
    ['2026-11-05', 'futureDate'],
    ['2999', 'yearOutOfRange'],
  ])('reports %j as %s', (text, code) => {
    expect(parseEntryDate(text, today)).toMatchObject({ ok: false, code });
  });
});

describe('formatEntryDate', () => {
  it.each([
    ['2021-11-06', '6 November 2021'],
    ['before 1890', 'Before 1890'],
    ['c1920', 'c. 1920'],
    ['2021-03', 'March 2021'],
    ['1920-35', '1920–1935'],
    ['spring 1985', 'Spring 1985'],
  ])('formats %j as %s', (text, expected) => {
    expect(formatEntryDate(text, today)).toBe(expected);
  });

  it.each(['during the war', '1950s', '19th century', '1985, 1990', 'May-June 1985', '5/6/2021'])(
    'leaves %j unchanged',
    (text) => {
      expect(formatEntryDate(text, today)).toBe(text);
    },
  );
});
