import { formatCalendarDate, formatMonthAndYear } from './calendar';
import { createDateError, type DateResult } from './dateError';
import type { DateSpan } from './dateSpan';

export type DayMonthOrder = 'dayFirst' | 'monthFirst';

const YEAR_MONTH_DAY = /^\d{4} ([-/]) \d\d? \1 \d\d?$/;
const DAY_AND_MONTH_THEN_YEAR = /^\d\d? ([-/] |)\d\d? \1\d{4}$/;
const MONTH_YEAR = /^(?:0?[1-9]|1[0-2]) [-/] \d{4}$/;
const YEAR_WITH_SUFFIX = /^\d{4} (-|\/|to) (\d\d?)$/;

function isMonth(value: number): boolean {
  return value >= 1 && value <= 12;
}

function createSpan(year: number, month: number, day?: number): DateResult<DateSpan> {
  return { ok: true, value: { yearFrom: year, yearTo: year, month, day } };
}

function resolveDayAndMonth(
  first: number,
  second: number,
  year: number,
  order: DayMonthOrder | undefined,
): DateResult<DateSpan> {
  if (!isMonth(first) || first === second) return createSpan(year, second, first);
  if (!isMonth(second) || order === 'monthFirst') return createSpan(year, first, second);
  if (order === 'dayFirst') return createSpan(year, second, first);

  const dayFirstText = formatCalendarDate({ year, month: second, day: first });
  const monthFirstText = formatCalendarDate({ year, month: first, day: second });
  return createDateError(
    'ambiguousDayMonth',
    `This could be ${dayFirstText} or ${monthFirstText}. Spell out the month.`,
  );
}

/** Decides whether `suffix` abbreviates a last year ("1720-25") or is a month ("1794-05"). */
function resolveYearSuffix(year: number, separator: string, suffix: string): DateResult<DateSpan> {
  const yearTo = Number(String(year).slice(0, -suffix.length) + suffix);
  const month = Number(suffix);
  const canBeMonth = separator !== 'to' && isMonth(month);
  if (canBeMonth && yearTo <= year) return createSpan(year, month);
  // One digit, as in "1684-5", is the bibliographer's form of a range.
  if (!canBeMonth || suffix.length === 1) return { ok: true, value: { yearFrom: year, yearTo } };

  return createDateError(
    'ambiguousRangeOrMonth',
    `This could be ${year}–${yearTo} or ${formatMonthAndYear(month, year)}. Write it out in full.`,
  );
}

/** Parses a date written in digits and separators. Null if `expression` has no such form. */
export function parseNumericDate(
  expression: string,
  order: DayMonthOrder | undefined,
): DateResult<DateSpan> | null {
  const [first = 0, second = 0, third = 0] = (expression.match(/\d+/g) ?? []).map(Number);
  if (YEAR_MONTH_DAY.test(expression)) return createSpan(first, second, third);
  if (MONTH_YEAR.test(expression)) return createSpan(second, first);
  if (DAY_AND_MONTH_THEN_YEAR.test(expression)) {
    return resolveDayAndMonth(first, second, third, order);
  }
  const [, separator, suffix] = YEAR_WITH_SUFFIX.exec(expression) ?? [];
  return separator && suffix ? resolveYearSuffix(first, separator, suffix) : null;
}
