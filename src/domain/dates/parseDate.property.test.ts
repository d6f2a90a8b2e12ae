import fc from 'fast-check';

import { formatIsoDate, isRealDate } from './calendar';
import { formatEntryDate, parseEntryDate } from './entryDate';
import { DATE_QUALIFIERS, formatItemDate, type ItemDate, UNKNOWN_DATE } from './itemDate';
import { describeParsedDate, parseDate } from './parseDate';

const PARAMETERS = { seed: 1570, numRuns: 3000 };
const today = { year: 2026, month: 11, day: 4 };

const years = fc.integer({ min: 1500, max: today.year - 1 });
const yearDates = years.map((yearFrom): ItemDate => ({
  ...UNKNOWN_DATE,
  dateKind: 'year',
  yearFrom,
}));
const rangeDates = fc
  .tuple(years, years)
  .filter(([yearFrom, yearTo]) => yearFrom < yearTo)
  .map(([yearFrom, yearTo]): ItemDate => ({
    ...UNKNOWN_DATE,
    dateKind: 'range',
    yearFrom,
    yearTo,
  }));
const exactDates = fc
  .record({
    year: years,
    month: fc.integer({ min: 1, max: 12 }),
    day: fc.integer({ min: 1, max: 31 }),
  })
  .filter(isRealDate)
  .map((date): ItemDate => ({
    ...UNKNOWN_DATE,
    dateKind: 'exact',
    yearFrom: date.year,
    dateExact: formatIsoDate(date),
  }));
const itemDates = fc
  .tuple(fc.oneof(yearDates, rangeDates, exactDates), fc.constantFrom(null, ...DATE_QUALIFIERS))
  .map(([date, dateQualifier]) => ({ ...date, dateQualifier }));

const FRAGMENTS = '1650|1720|17|05| | |-|/|.|?|[|c|s|May|century|late|before|MDC'.split('|');
const dateLikeTexts = fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 6 });

describe('date parsing properties', () => {
  it('never throws', () => {
    const texts = fc.oneof(dateLikeTexts, fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(texts, (text) => {
        expect(() => parseDate(text, { today })).not.toThrow();
      }),
      PARAMETERS,
    );
  });

  it('parses a formatted date back to the same fields', () => {
    fc.assert(
      fc.property(itemDates, (date) => {
        const dateText = formatItemDate(date) ?? '';
        expect(parseDate(dateText, { today })).toMatchObject({
          value: { date: { ...date, dateText } },
        });
      }),
      PARAMETERS,
    );
  });

  it('parses a reading back to the same fields', () => {
    fc.assert(
      fc.property(itemDates, (date) => {
        const dateText = describeParsedDate({ date, month: null, century: null });
        expect(parseDate(dateText, { today })).toMatchObject({
          value: { date: { ...date, dateText } },
        });
      }),
      PARAMETERS,
    );
  });

  it('formats an entry date without changing its reading', () => {
    fc.assert(
      fc.property(dateLikeTexts, (text) => {
        expect(parseEntryDate(formatEntryDate(text, today), today)).toEqual(
          parseEntryDate(text, today),
        );
      }),
      PARAMETERS,
    );
  });
});
