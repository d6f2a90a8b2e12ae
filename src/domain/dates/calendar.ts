/** A date as three integers, free of time zone and calendar conversion. `month` is 1 to 12. */
export interface CalendarDate {
  year: number;
  month: number;
  day: number;
}

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const;

const DAYS_IN_MONTH = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

/** Returns whether `date` exists in the Gregorian or the Julian calendar. */
export function isRealDate({ year, month, day }: CalendarDate): boolean {
  if (![year, month, day].every(Number.isInteger) || year < 1) return false;
  // Every Gregorian leap year is also a Julian one, so the Julian rule covers both.
  const dayCount = month === 2 && year % 4 === 0 ? 29 : DAYS_IN_MONTH[month - 1];
  return dayCount !== undefined && day >= 1 && day <= dayCount;
}

/** Returns the local date of `instant`. For the clock and timestamps, never for a catalog date. */
export function toCalendarDate(instant: Date): CalendarDate {
  return { year: instant.getFullYear(), month: instant.getMonth() + 1, day: instant.getDate() };
}

/** Returns `date` as the integer yyyymmdd. Pass 0 for an unknown month or day. */
export function toDateKey({ year, month, day }: CalendarDate): number {
  return year * 10_000 + month * 100 + day;
}

/** Formats "May 1570". */
export function formatMonthAndYear(month: number, year: number): string {
  return `${MONTH_NAMES[month - 1]} ${year}`;
}

/** Formats "20 May 1570". */
export function formatCalendarDate({ year, month, day }: CalendarDate): string {
  return `${day} ${formatMonthAndYear(month, year)}`;
}

function padWithZeros(value: number, length: number): string {
  return String(value).padStart(length, '0');
}

/** Formats "1570-05-20". */
export function formatIsoDate({ year, month, day }: CalendarDate): string {
  return `${padWithZeros(year, 4)}-${padWithZeros(month, 2)}-${padWithZeros(day, 2)}`;
}

/** Returns null unless `text` is a real date in the form YYYY-MM-DD. */
export function parseIsoDate(text: string): CalendarDate | null {
  const match = /^(\d{4})-(\d{2})-(\d{2})$/.exec(text);
  if (!match) return null;
  const date = { year: Number(match[1]), month: Number(match[2]), day: Number(match[3]) };
  return isRealDate(date) ? date : null;
}

/** Formats the local date of `isoTimestamp`: "4 November 2026". */
export function formatTimestamp(isoTimestamp: string): string {
  return formatCalendarDate(toCalendarDate(new Date(isoTimestamp)));
}
