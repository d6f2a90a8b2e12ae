import { describeParsedDate, parseDate, type ParseDateOptions } from './parseDate';

const today = { year: 2026, month: 11, day: 4 };

/** Returns the reading of `text`, or the error code. */
function readDate(text: string, options: Partial<ParseDateOptions> = {}): string {
  const result = parseDate(text, { today, ...options });
  return result.ok ? describeParsedDate(result.value) : result.code;
}

describe('years', () => {
  it.each([
    '1595',
    '1595.',
    '[1595]',
    'MDXCV',
    'M.D.XCV.',
    'Anno 1595',
    '1,595',
    '1595.0',
    '159[5]',
    '1595-00-00',
    '1595-1595',
  ])('reads %j as 1595', (text) => {
    expect(readDate(text)).toBe('1595');
  });

  it('accepts IIII in a Roman numeral', () => {
    expect(readDate('MDCXXXIIII')).toBe('1634');
  });

  it('prefers a correction to the printed year', () => {
    expect(readDate('1703 [i.e. 1718]')).toBe('1718');
  });

  it('prefers the publication year to a copyright year', () => {
    expect(readDate('1970, c1968')).toBe('1970');
  });
});

describe('qualifiers', () => {
  it.each([
    'c.1650',
    'c1650',
    'ca. 1650',
    'circa 1650',
    '[ca. 1650?]',
    '[1650?]',
    '1650?',
    '1650~',
    '[approximately 1650]',
    'um 1650',
    'vers 1650',
    'n.d. (c. 1650)',
    'Omstreeks 1650.',
    '±1650',
    '1650 ca.',
  ])('reads %j as about 1650', (text) => {
    expect(readDate(text)).toBe('about 1650');
  });

  it.each(['before 1650', '[not after 1650]', 'pre-1650', 'vóór 1650', 'avant 1650', '<1650'])(
    'reads %j as before 1650',
    (text) => {
      expect(readDate(text)).toBe('before 1650');
    },
  );

  it.each([
    'after 1650',
    'not before 1650',
    'nach 1650',
    '1650 or later',
    '1650-',
    'from 1650 to the present',
  ])('reads %j as after 1650', (text) => {
    expect(readDate(text)).toBe('after 1650');
  });
});

describe('ranges', () => {
  it.each([
    '1720-1725',
    '1720 – 1725',
    '1720/1725',
    '1720-25',
    '1720-5',
    '[1720 to 1725]',
    '[between 1720 and 1725]',
    'from 1720 to 1725',
    'from 1720-25',
    'tussen 1720 en 1725',
    '1720-05-20/1725-06-01',
  ])('reads %j as 1720 to 1725', (text) => {
    expect(readDate(text)).toBe('1720 to 1725');
  });

  it.each([
    ['ca. 1720-1725', 'about 1720 to 1725'],
    ['[1720-1725?]', 'about 1720 to 1725'],
    ['[1727 or 1728]', '1727 to 1728'],
    ['1587 (1595)', '1587 to 1595'],
    ['1779-1785 [1799]', '1779 to 1799'],
  ])('reads %j as %s', (text, expected) => {
    expect(readDate(text)).toBe(expected);
  });
});

describe('decades and centuries', () => {
  it.each([
    ['1650s', '1650 to 1659'],
    ['165-', '1650 to 1659'],
    ['[165-?]', 'about 1650 to 1659'],
    ['late 1650s', '1657 to 1659'],
    ['early 17th century', '1601 to 1633'],
    ['mid 17th century', '1634 to 1666'],
    ['late 17th century', '1667 to 1700'],
    ['mid-to-late 17th-century', '1634 to 1700'],
    ['late 17th or early 18th century', '1667 to 1733'],
    ['2. Hälfte 18. Jh.', '1751 to 1800'],
    ['Derde kwart 18e eeuw', '1751 to 1775'],
  ])('reads %j as %s', (text, expected) => {
    expect(readDate(text)).toBe(expected);
  });

  it.each(['17th century', '17th c.', 'C17th', '17de eeuw', 'XVIIe siècle', 'siglo XVII'])(
    'reads %j as 1601 to 1700',
    (text) => {
      expect(readDate(text)).toBe('1601 to 1700');
    },
  );

  it.each(['[16--]', '1600s', '16—', '16uu'])(
    'reads %j as 1600 to 1699 in the 17th century',
    (text) => {
      expect(parseDate(text, { today })).toMatchObject({
        value: { date: { yearFrom: 1600, yearTo: 1699 }, century: 17 },
      });
    },
  );

  it('returns no century for text that names none', () => {
    expect(parseDate('1650s', { today })).toMatchObject({ value: { century: null } });
  });

  it('ends the current decade at the current year', () => {
    expect(readDate('2020s')).toBe('2020 to 2026');
  });
});

describe('months and days', () => {
  it.each(['May 1794', '1794-05', '5/1794', 'Mei 1794', '1794-05-00', '20-25 May 1794'])(
    'reads %j as May 1794',
    (text) => {
      expect(readDate(text)).toBe('May 1794');
    },
  );

  it.each([
    '1570-05-20',
    '20 May 1570',
    'May 20th, 1570',
    '20.5.1570',
    '5/20/1570',
    '20-May-1570',
    '1570/05/20',
    '1570 May 20',
    '20.V.1570',
    '20 de mayo de 1570',
    '15700520',
    '1570-05-20T00:00:00.000Z',
    '5/20/1570 12:00:00 AM',
  ])('reads %j as 20 May 1570', (text) => {
    expect(readDate(text)).toBe('20 May 1570');
  });

  it('reads an engraver’s contraction of a month', () => {
    expect(readDate('Augt. 16th 1852')).toBe('16 August 1852');
  });

  it('accepts a leap day of the Julian calendar', () => {
    expect(readDate('29 February 1700')).toBe('29 February 1700');
  });

  it.each([
    ['dayFirst', '5 June 1794'],
    ['monthFirst', '6 May 1794'],
  ] as const)('resolves 5/6/1794 with the order %s', (dayMonthOrder, expected) => {
    expect(readDate('5/6/1794', { dayMonthOrder })).toBe(expected);
  });

  it('needs no order when the day equals the month', () => {
    expect(readDate('5/5/1794')).toBe('5 May 1794');
  });
});

describe('fields', () => {
  it.each([
    [' c. 1590 ', { dateKind: 'year', yearFrom: 1590, yearTo: null, dateText: 'c. 1590' }],
    ['1720-25', { dateKind: 'range', yearFrom: 1720, yearTo: 1725, dateExact: null }],
    ['20 May 1570', { dateKind: 'exact', yearFrom: 1570, yearTo: null, dateExact: '1570-05-20' }],
    ['n.d.', { dateKind: 'unknown', yearFrom: null, dateText: 'n.d.' }],
    [' ', { dateKind: 'unknown', yearFrom: null, dateText: null }],
  ])('fills the fields for %j', (text, date) => {
    expect(parseDate(text, { today })).toMatchObject({ value: { date } });
  });

  it.each(['n.d.', 'undated', '[s.d.]', 'z.j.', 'o.J.', '?'])('reads %j as undated', (text) => {
    expect(readDate(text)).toBe('undated');
  });
});
