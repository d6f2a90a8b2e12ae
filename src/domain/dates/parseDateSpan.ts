import { isRealDate, toDateKey } from './calendar';
import { createDateError, type DateResult } from './dateError';
import type { DateSpan } from './dateSpan';
import { type DayMonthOrder, parseNumericDate } from './parseNumericDate';
import { parsePeriod } from './parsePeriod';
import { parseWrittenDate } from './parseWrittenDate';

interface SpanOptions {
  currentYear: number;
  dayMonthOrder: DayMonthOrder | undefined;
}

/** Bounds the recursion of `parseDateSpan`, whose cost is exponential in the number of dates. */
const MAX_DATE_COUNT = 4;
const LEADING_CONNECTOR = /^(?:- -|-|\/|to) /;

function parseSingleDate(expression: string, options: SpanOptions): DateResult<DateSpan> | null {
  const span = parseWrittenDate(expression) ?? parsePeriod(expression, options.currentYear);
  const result: DateResult<DateSpan> | null = span
    ? { ok: true, value: span }
    : parseNumericDate(expression, options.dayMonthOrder);
  if (!result?.ok) return result;

  const { yearFrom, yearTo, month = 1, day = 1 } = result.value;
  if (yearFrom > yearTo) return createDateError('reversedRange');
  return isRealDate({ year: yearFrom, month, day }) ? result : createDateError('noSuchDate');
}

function joinSpans(first: DateSpan, last: DateSpan): DateResult<DateSpan> {
  if (first.yearFrom > last.yearTo) return createDateError('reversedRange');
  const startKey = toDateKey({
    year: first.yearFrom,
    month: first.month ?? 1,
    day: first.day ?? 1,
  });
  const endKey = toDateKey({ year: last.yearTo, month: last.month ?? 12, day: last.day ?? 31 });
  if (startKey > endKey) {
    return createDateError('reversedRange', 'The first date can’t be after the last date.');
  }
  // One date inside the other, as in "18th century (1750)", is not a range.
  if (first.yearFrom > last.yearFrom || first.yearTo > last.yearTo) {
    return createDateError('unreadable');
  }
  return {
    ok: true,
    value: { yearFrom: first.yearFrom, yearTo: last.yearTo, century: first.century },
  };
}

/**
 * Parses an `expression` from `normalizeDateText`: one date, or several in ascending order, which
 * give the years from the first to the last. Null if any token is left over.
 */
export function parseDateSpan(
  expression: string,
  options: SpanOptions,
  maxDateCount = MAX_DATE_COUNT,
): DateResult<DateSpan> | null {
  const singleDate = parseSingleDate(expression, options);
  if (singleDate || maxDateCount === 1) return singleDate;

  const tokens = expression.split(' ');
  for (let splitIndex = 1; splitIndex < tokens.length; splitIndex += 1) {
    const first = parseSingleDate(tokens.slice(0, splitIndex).join(' '), options);
    if (!first) continue;
    const remainder = tokens.slice(splitIndex).join(' ').replace(LEADING_CONNECTOR, '');
    const last = parseDateSpan(remainder, options, maxDateCount - 1);
    if (!last) continue;

    if (!first.ok) return first;
    return last.ok ? joinSpans(first.value, last.value) : last;
  }
  return null;
}
