import { formatIsoDate, type CalendarDate } from '@/domain/dates/calendar';
import { getCentury } from '@/domain/dates/century';
import {
  formatItemDate,
  getExactDate,
  UNKNOWN_DATE,
  validateItemDate,
  type ItemDate,
} from '@/domain/dates/itemDate';
import { parseDate, type ParsedDate } from '@/domain/dates/parseDate';

import type { DateInput } from './editorDraft';

export type DateTextField = Exclude<keyof DateInput, 'kind' | 'month'>;

export interface DateInputError {
  ok: false;
  field: DateTextField;
  message: string;
  /** True when more typing can make the input valid, so the error waits for Save. */
  isIncomplete: boolean;
}

export type DateInputResult = { ok: true; value: ParsedDate } | DateInputError;

const YEAR_DIGIT_COUNT = 4;

export function createDateInput(date: ItemDate, today: CalendarDate): DateInput {
  const exactDate = getExactDate(date);
  const yearFromText = date.yearFrom?.toString() ?? '';
  // An imported 5/6/1794 was read with a day and month order that the editor does not have.
  const isDateTextReadable = date.dateText !== null && parseDate(date.dateText, { today }).ok;
  return {
    // Only the free-text year field can express a qualifier.
    kind: date.dateKind === 'unknown' || date.dateQualifier ? 'year' : date.dateKind,
    yearText: (isDateTextReadable ? date.dateText : formatItemDate(date)) ?? '',
    yearFromText,
    yearToText: date.yearTo?.toString() ?? '',
    dayText: exactDate?.day.toString() ?? '',
    month: exactDate?.month ?? null,
    exactYearText: yearFromText,
  };
}

export function parseDateInput(input: DateInput, today: CalendarDate): DateInputResult {
  switch (input.kind) {
    case 'unknown':
      return validateDate(UNKNOWN_DATE, 'yearText', today);
    case 'year': {
      const result = parseDate(input.yearText, { today });
      return result.ok ? result : createError('yearText', result.message, true);
    }
    case 'range':
      return parseRangeInput(input, today);
    case 'exact':
      return parseExactInput(input, today);
  }
}

/** Returns the century that the text names, else that of the first year. */
export function getParsedCentury({ date, century }: ParsedDate): number | null {
  return century ?? (date.yearFrom === null ? null : getCentury(date.yearFrom));
}

/** Returns the century that `input` implies, as soon as its first year is valid. */
export function getInputCentury(input: DateInput, today: CalendarDate): number | null {
  const result = parseFirstYear(input, today);
  return result.ok ? getParsedCentury(result.value) : null;
}

/** Returns `input` under another kind, with a valid first year carried into the fields of that kind. */
export function switchDateKind(
  input: DateInput,
  kind: DateInput['kind'],
  today: CalendarDate,
): DateInput {
  const result = parseFirstYear(input, today);
  const year = result.ok ? result.value.date.yearFrom?.toString() : undefined;
  if (!year) return { ...input, kind };
  return {
    ...input,
    kind,
    yearText: input.yearText || year,
    yearFromText: year,
    exactYearText: year,
  };
}

function parseFirstYear(input: DateInput, today: CalendarDate): DateInputResult {
  if (input.kind === 'range') return parseYearField(input, 'yearFromText', today);
  if (input.kind === 'exact') return parseYearField(input, 'exactYearText', today);
  return parseDateInput(input, today);
}

function parseRangeInput(input: DateInput, today: CalendarDate): DateInputResult {
  if (`${input.yearFromText}${input.yearToText}`.trim() === '')
    return validateDate(UNKNOWN_DATE, 'yearFromText', today);
  for (const field of ['yearFromText', 'yearToText'] as const) {
    const result = parseYearField(input, field, today);
    if (!result.ok) return result;
  }
  const yearFrom = Number(input.yearFromText);
  const yearTo = Number(input.yearToText);
  return validateDate(
    { ...UNKNOWN_DATE, dateKind: 'range', yearFrom, yearTo },
    'yearToText',
    today,
  );
}

function parseExactInput(input: DateInput, today: CalendarDate): DateInputResult {
  const { dayText, month, exactYearText } = input;
  if (`${dayText}${exactYearText}`.trim() === '' && month === null)
    return validateDate(UNKNOWN_DATE, 'dayText', today);
  if (dayText.trim() === '' || month === null)
    return createError('dayText', 'An exact date needs a day, a month and a year.', true);
  const yearResult = parseYearField(input, 'exactYearText', today);
  if (!yearResult.ok) return yearResult;

  const year = Number(exactYearText);
  const dateExact = formatIsoDate({ year, month, day: Number(dayText) });
  return validateDate(
    { ...UNKNOWN_DATE, dateKind: 'exact', dateExact, yearFrom: year },
    'dayText',
    today,
  );
}

function parseYearField(
  input: DateInput,
  field: DateTextField,
  today: CalendarDate,
): DateInputResult {
  const result = validateDate(
    { ...UNKNOWN_DATE, dateKind: 'year', yearFrom: Number(input[field]) },
    field,
    today,
  );
  return result.ok
    ? result
    : { ...result, isIncomplete: input[field].trim().length < YEAR_DIGIT_COUNT };
}

function validateDate(date: ItemDate, field: DateTextField, today: CalendarDate): DateInputResult {
  const result = validateItemDate(date, today);
  if (!result.ok) return createError(field, result.message, false);
  return { ok: true, value: { date, month: null, century: null } };
}

function createError(field: DateTextField, message: string, isIncomplete: boolean): DateInputError {
  return { ok: false, field, message, isIncomplete };
}
