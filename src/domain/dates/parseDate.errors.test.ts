import { parseDate } from './parseDate';

const today = { year: 2026, month: 11, day: 4 };

describe('parseDate errors', () => {
  it.each([
    ['1710-12', 'ambiguousRangeOrMonth'],
    ['5/6/1794', 'ambiguousDayMonth'],
    ['1720-1700', 'reversedRange'],
    ['1720-15', 'reversedRange'],
    ['20 May 1570 - 10 May 1570', 'reversedRange'],
    ['31 February 1701', 'noSuchDate'],
    ['13/13/1700', 'noSuchDate'],
    ['1493', 'yearOutOfRange'],
    ['2999', 'yearOutOfRange'],
    ['2030s', 'yearOutOfRange'],
    ['5 November 2026', 'futureDate'],
    ['December 2026', 'futureDate'],
  ])('reports %j as %s', (text, code) => {
    expect(parseDate(text, { today })).toMatchObject({ ok: false, code });
  });

  it.each(['an VII', 'mid', 'circa', 'not 1650', 'AH 1250', '45356', '6 [1786]', 'early 1700'])(
    'does not guess at %j',
    (text) => {
      expect(parseDate(text, { today })).toMatchObject({ ok: false, code: 'unreadable' });
    },
  );

  it.each([
    ['5/6/1794', 'This could be 5 June 1794 or 6 May 1794. Spell out the month.'],
    ['1710-12', 'This could be 1710–1712 or December 1710. Write it out in full.'],
    ['1493', 'Enter a year between 1500 and 2026.'],
  ])('explains how to correct %j', (text, message) => {
    expect(parseDate(text, { today })).toMatchObject({ message });
  });

  it('refuses very long text', () => {
    expect(parseDate(`1595${'.'.repeat(1_000_000)}`, { today })).toMatchObject({
      code: 'unreadable',
    });
  });

  it('refuses a list of more than four dates', () => {
    expect(parseDate('1701 1702 1703 1704 1705', { today })).toMatchObject({ code: 'unreadable' });
  });
});
