import { createConservationEntry } from '@test/fixtures/records';

import { parseConservationEntry, sortConservationEntries } from './conservation';

const TODAY = { year: 2026, month: 11, day: 4 };
const VALUES = { work: 'Washed', date: '', conservator: '' };

function sortDates(dates: (string | null)[]) {
  const entries = dates.map((date) => createConservationEntry({ date }));
  return sortConservationEntries(entries, TODAY).map((entry) => entry.date);
}

describe('parseConservationEntry', () => {
  it('stores a blank date and conservator as null', () => {
    expect(parseConservationEntry(VALUES, TODAY)).toEqual({
      ok: true,
      value: { work: 'Washed', date: null, conservator: null },
    });
  });

  it('requires the work', () => {
    expect(parseConservationEntry({ ...VALUES, work: ' ' }, TODAY)).toEqual({
      ok: false,
      errors: { work: 'Say what was done.' },
    });
  });

  it.each(['31 February 2019', '2030'])('rejects the date "%s"', (date) => {
    expect(parseConservationEntry({ ...VALUES, date }, TODAY)).toEqual({
      ok: false,
      errors: { date: expect.any(String) },
    });
  });
});

describe('sortConservationEntries', () => {
  it('sorts full and partial dates from newest to oldest', () => {
    expect(sortDates(['12 March 2019', 'c. 1920', 'October 2019'])).toEqual([
      'October 2019',
      '12 March 2019',
      'c. 1920',
    ]);
  });

  it.each([null, 'long ago'])('puts the date %j last', (date) => {
    expect(sortDates(['1920', date, '1987'])).toEqual(['1987', '1920', date]);
  });
});
