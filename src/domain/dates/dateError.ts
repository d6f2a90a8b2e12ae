import type { ParseResult } from '@/domain/parseResult';

const ERROR_MESSAGES = {
  unreadable: 'This can’t be read as a date. Try 1595, c. 1650, 1720–1725 or 20 May 1570.',
  ambiguousDayMonth: 'The day and month could be either way round. Spell out the month.',
  ambiguousRangeOrMonth: 'This could be a range or a month. Write it out in full.',
  reversedRange: 'The first year can’t be after the last year.',
  noSuchDate: 'There is no such date in the calendar. Check the day and the month.',
  yearOutOfRange: 'This year is too early or too late. Check its digits.',
  futureDate: 'This date is in the future. Enter today’s date or an earlier one.',
  inconsistentFields: 'The parts of this date don’t agree. Enter the date again.',
};

export type DateErrorCode = keyof typeof ERROR_MESSAGES;
export type DateResult<Value> = ParseResult<Value, DateErrorCode>;

/** Pass `message` where the caller can name the values at fault. */
export function createDateError(
  code: DateErrorCode,
  message = ERROR_MESSAGES[code],
): DateResult<never> {
  return { ok: false, code, message };
}
