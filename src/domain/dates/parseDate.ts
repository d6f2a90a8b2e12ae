import {
  type CalendarDate,
  formatCalendarDate,
  formatIsoDate,
  formatMonthAndYear,
} from './calendar';
import { CENTURIES } from './century';
import { createDateError, type DateResult } from './dateError';
import type { DateSpan } from './dateSpan';
import {
  type DateQualifier,
  getExactDate,
  type ItemDate,
  UNKNOWN_DATE,
  validateItemDate,
} from './itemDate';
import { normalizeDateText } from './normalizeDateText';
import { parseDateSpan } from './parseDateSpan';
import type { DayMonthOrder } from './parseNumericDate';

export type { DayMonthOrder };

export interface ParsedDate {
  date: ItemDate;
  /** 1 to 12 when the text gives one month, with or without a day. */
  month: number | null;
  /** Set only when the text names a century, as "1600s" and "late 17th century" do. */
  century: number | null;
}

export interface ParseDateOptions {
  today: CalendarDate;
  /** Decides a date such as 5/6/1794, which is otherwise reported as ambiguous. */
  dayMonthOrder?: DayMonthOrder;
  minYear?: number;
}

const MAX_DATE_TEXT_LENGTH = 80;

/** Blank text, or the punctuation that marks an empty spreadsheet cell. */
const PLACEHOLDER = /^[\s?[\]–—-]*$/;

const QUALIFIER_WORDS: Record<DateQualifier, string> = {
  circa: 'about',
  before: 'before',
  after: 'after',
};

function createUnknownDate(dateText: string): DateResult<ParsedDate> {
  const date = { ...UNKNOWN_DATE, dateText: dateText || null };
  return { ok: true, value: { date, month: null, century: null } };
}

function createItemDate(
  { yearFrom, yearTo, month, day }: DateSpan,
  dateText: string,
  dateQualifier: DateQualifier | null,
): ItemDate {
  const date = { ...UNKNOWN_DATE, yearFrom, dateText, dateQualifier };
  if (month !== undefined && day !== undefined) {
    return { ...date, dateKind: 'exact', dateExact: formatIsoDate({ year: yearFrom, month, day }) };
  }
  if (yearFrom === yearTo) return { ...date, dateKind: 'year' };
  return { ...date, dateKind: 'range', yearTo };
}

/** Parses and validates a date as collectors, dealers and libraries write it. */
export function parseDate(
  text: string,
  { today, dayMonthOrder, minYear }: ParseDateOptions,
): DateResult<ParsedDate> {
  const dateText = text.trim();
  if (dateText.length > MAX_DATE_TEXT_LENGTH) return createDateError('unreadable');
  if (PLACEHOLDER.test(dateText)) return createUnknownDate(dateText);

  const { expression, qualifier } = normalizeDateText(dateText);
  if (expression === 'undated') return createUnknownDate(dateText);

  const span = parseDateSpan(expression, { currentYear: today.year, dayMonthOrder });
  if (!span) return createDateError('unreadable');
  if (!span.ok) return span;

  const date = createItemDate(span.value, dateText, qualifier);
  const validation = validateItemDate(date, today, minYear);
  if (!validation.ok) return validation;

  // An ItemDate holds no month without a day, so the validator cannot make this check.
  const month = span.value.month ?? null;
  if (date.yearFrom === today.year && month !== null && month > today.month) {
    return createDateError('futureDate');
  }
  const century = CENTURIES.find((candidate) => candidate === span.value.century) ?? null;
  return { ok: true, value: { date, month, century } };
}

function describeUnqualifiedDate({ date, month }: ParsedDate): string {
  if (date.yearFrom === null) return 'undated';
  if (date.yearTo !== null) return `${date.yearFrom} to ${date.yearTo}`;
  const exactDate = getExactDate(date);
  if (exactDate) return formatCalendarDate(exactDate);
  return month === null ? String(date.yearFrom) : formatMonthAndYear(month, date.yearFrom);
}

/** Returns the words after "Read as ": "about 1590", "1650 to 1659", "May 1794", "undated". */
export function describeParsedDate(parsed: ParsedDate): string {
  const { dateQualifier } = parsed.date;
  const description = describeUnqualifiedDate(parsed);
  return dateQualifier ? `${QUALIFIER_WORDS[dateQualifier]} ${description}` : description;
}
