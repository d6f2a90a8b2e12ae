import type { Item } from '@/domain/records/types';
import { createItemRecord } from '@test/fixtures/records';

import type { Period } from './historicalStyles';
import { formatStylePeriod, getItemPeriod, partitionStyles } from './stylePeriods';

describe('getItemPeriod', () => {
  it.each<[string, Partial<Item>, Period | null]>([
    ['a year', { yearFrom: 1635 }, { yearFrom: 1635, yearTo: 1635 }],
    ['a range', { yearFrom: 1621, yearTo: 1665 }, { yearFrom: 1621, yearTo: 1665 }],
    ['"circa"', { yearFrom: 1635, dateQualifier: 'circa' }, { yearFrom: 1630, yearTo: 1640 }],
    ['"before"', { yearFrom: 1650, dateQualifier: 'before' }, { yearFrom: null, yearTo: 1650 }],
    ['"after"', { yearFrom: 1650, dateQualifier: 'after' }, { yearFrom: 1650, yearTo: null }],
    ['only an era', { century: 17 }, { yearFrom: 1601, yearTo: 1700 }],
    ['a year outside its era', { yearFrom: 1590, century: 17 }, { yearFrom: 1590, yearTo: 1590 }],
    ['no date or era', {}, null],
  ])('returns the period of an item with %s', (_description, fields, expected) => {
    expect(getItemPeriod(createItemRecord(fields).item)).toEqual(expected);
  });
});

describe('partitionStyles', () => {
  function getMatchingIds(period: Period | null) {
    return partitionStyles('cartouche', period).matchingStyles.map(({ id }) => id);
  }

  it('includes the first and the last year of a style', () => {
    expect(getMatchingIds({ yearFrom: 1620, yearTo: 1620 })).toEqual(['strapwork', 'auricular']);
  });

  it('matches every style that overlaps a range', () => {
    expect(getMatchingIds({ yearFrom: 1700, yearTo: 1765 })).toEqual([
      'baroque',
      'rococo',
      'vignette',
    ]);
  });

  it('matches a style whose period has no end', () => {
    expect(getMatchingIds({ yearFrom: 1950, yearTo: null })).toEqual(['plainTitle']);
  });

  it('matches no style for an undated item', () => {
    expect(getMatchingIds(null)).toEqual([]);
  });
});

describe('formatStylePeriod', () => {
  it.each([
    [1550, 1620, 'c. 1550–1620'],
    [null, 1560, 'to c. 1560'],
    [1800, null, 'from c. 1800'],
  ])('formats %s to %s as "%s"', (yearFrom, yearTo, expected) => {
    expect(formatStylePeriod({ yearFrom, yearTo })).toBe(expected);
  });
});
