import type { DateSpan } from './dateSpan';
import { findMonth } from './monthNames';

/** "Early 1700" is excluded, because it often means the early 1700s. */
const YEAR = /^(?:season |(?:early|mid|late) (?!\d\d00))?(\d{4})$/;

const MONTH_NAME_FORMATS = [
  /^\d\d? ([-/] |)[a-z]+ \1\d{4}$/, // "20 May 1570", "20-May-1570"
  /^[a-z]+ ([-/] |)(?:\d\d? \1)?\d{4}$/, // "May 20th, 1570", "May 1570"
  /^\d{4} ([-/] |)[a-z]+(?: \1\d\d?)?$/, // "1570 May 20", "1570 May"
  /^\d{4} \d\d? [a-z]+$/, // "1570, 20 May"
];

/** "20-25 May 1794", "May-June 1794", "25 May to 2 June 1794" */
const RANGE_WITHIN_YEAR = /^(?:\d\d? |\d\d? [a-z]+ |[a-z]+ )(?:-|\/|to) (?:\d\d? )?[a-z]+ \d{4}$/;

/** Keeps the year, and the month if both ends share it. */
function parseRangeWithinYear(expression: string, year: number): DateSpan | null {
  if (!RANGE_WITHIN_YEAR.test(expression)) return null;
  const months = (expression.match(/[a-z]+/g) ?? []).filter((word) => word !== 'to').map(findMonth);
  const [firstMonth, lastMonth = firstMonth] = months;
  if (!firstMonth || !lastMonth || firstMonth > lastMonth) return null;
  return { yearFrom: year, yearTo: year, month: firstMonth === lastMonth ? firstMonth : undefined };
}

/** Parses a year alone or a date with a month name. Null if `expression` has no such form. */
export function parseWrittenDate(expression: string): DateSpan | null {
  const year = Number(/\d{4}/.exec(expression)?.[0]);
  if (YEAR.test(expression)) return { yearFrom: year, yearTo: year };
  if (!MONTH_NAME_FORMATS.some((format) => format.test(expression))) {
    return parseRangeWithinYear(expression, year);
  }

  const month = findMonth(/[a-z]+/.exec(expression)?.[0] ?? '');
  if (month === null) return null;
  const dayText = /\b\d\d?\b/.exec(expression)?.[0];
  return { yearFrom: year, yearTo: year, month, day: dayText ? Number(dayText) : undefined };
}
