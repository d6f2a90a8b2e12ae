import { type CalendarDate, formatCalendarDate, parseIsoDate, toDateKey } from './calendar';
import { createDateError, type DateResult } from './dateError';

export type { DateErrorCode } from './dateError';

export const DATE_KINDS = ['exact', 'year', 'range', 'unknown'] as const;
export type DateKind = (typeof DATE_KINDS)[number];

export const DATE_QUALIFIERS = ['circa', 'before', 'after'] as const;
export type DateQualifier = (typeof DATE_QUALIFIERS)[number];

export interface ItemDate {
  dateKind: DateKind;
  /** YYYY-MM-DD. Set only for `exact`. */
  dateExact: string | null;
  /** Set for `exact`, `year` and `range`. */
  yearFrom: number | null;
  /** Set only for `range`. */
  yearTo: number | null;
  /** The text as typed, trimmed. */
  dateText: string | null;
  dateQualifier: DateQualifier | null;
}

const MIN_ITEM_YEAR = 1500;

export const UNKNOWN_DATE: ItemDate = {
  dateKind: 'unknown',
  dateExact: null,
  yearFrom: null,
  yearTo: null,
  dateText: null,
  dateQualifier: null,
};

const QUALIFIER_LABELS: Record<DateQualifier, string> = {
  circa: 'c.',
  before: 'before',
  after: 'after',
};

function hasFieldsOfKind(date: ItemDate): boolean {
  const { dateExact, yearFrom, yearTo, dateQualifier } = date;
  switch (date.dateKind) {
    case 'exact':
      return dateExact !== null && yearFrom !== null && yearTo === null;
    case 'year':
      return dateExact === null && yearFrom !== null && yearTo === null;
    case 'range':
      return dateExact === null && yearFrom !== null && yearTo !== null;
    case 'unknown':
      return dateExact === null && yearFrom === null && yearTo === null && dateQualifier === null;
  }
}

/** Returns `dateExact` as integers, or null if it is absent or not a real date. */
export function getExactDate({ dateExact }: Pick<ItemDate, 'dateExact'>): CalendarDate | null {
  return dateExact === null ? null : parseIsoDate(dateExact);
}

/** The one date validator, shared by the forms, the spreadsheet import and restore. */
export function validateItemDate(
  date: ItemDate,
  today: CalendarDate,
  minYear = MIN_ITEM_YEAR,
): DateResult<ItemDate> {
  if (!hasFieldsOfKind(date)) return createDateError('inconsistentFields');

  const { yearFrom, yearTo } = date;
  const years = [yearFrom, yearTo].filter((year) => year !== null);
  if (years.some((year) => !Number.isInteger(year) || year < minYear || year > today.year)) {
    return createDateError('yearOutOfRange', `Enter a year between ${minYear} and ${today.year}.`);
  }
  if (yearFrom !== null && yearTo !== null && yearFrom > yearTo) {
    return createDateError('reversedRange');
  }
  if (date.dateKind !== 'exact') return { ok: true, value: date };

  const exactDate = getExactDate(date);
  if (!exactDate) return createDateError('noSuchDate');
  if (exactDate.year !== yearFrom) return createDateError('inconsistentFields');
  if (toDateKey(exactDate) > toDateKey(today)) return createDateError('futureDate');
  return { ok: true, value: date };
}

/** Puts the label of `qualifier`, if any, before `formattedDate`. */
export function prependQualifier(formattedDate: string, qualifier: DateQualifier | null): string {
  return qualifier ? `${QUALIFIER_LABELS[qualifier]} ${formattedDate}` : formattedDate;
}

/** Formats "c. 1590", "1621–1665", "before 1650" or "20 May 1570". Null for an unknown date. */
export function formatItemDate(date: ItemDate): string | null {
  if (date.yearFrom === null) return null;
  const exactDate = getExactDate(date);
  if (exactDate) return prependQualifier(formatCalendarDate(exactDate), date.dateQualifier);
  const years = date.yearTo === null ? `${date.yearFrom}` : `${date.yearFrom}–${date.yearTo}`;
  return prependQualifier(years, date.dateQualifier);
}

/** Returns yyyymmdd, or null for an unknown date. A year or a range gives yyyy0000 of `yearFrom`. */
export function getDateSortKey(date: ItemDate): number | null {
  if (date.yearFrom === null) return null;
  return toDateKey(getExactDate(date) ?? { year: date.yearFrom, month: 0, day: 0 });
}
