import { foldText } from '@/domain/text/foldText';
import { capitalizeFirst } from '@/domain/text/wording';

import { type CalendarDate, formatMonthAndYear, toDateKey } from './calendar';
import type { DateResult } from './dateError';
import { type DateKind, formatItemDate, getExactDate, prependQualifier } from './itemDate';
import { findMonth } from './monthNames';
import { describeParsedDate, parseDate } from './parseDate';

/** The reading of a provenance, conservation or valuation date. Both fields are null for words. */
export interface EntryDate {
  /** The words after "Read as ". */
  reading: string | null;
  /** yyyymmdd, with 00 for a month or day that the text omits. */
  sortKey: number | null;
}

const MIN_ENTRY_YEAR = 1000;
const FREE_TEXT_DATE: EntryDate = { reading: null, sortKey: null };

/** Besides month names, the words whose meaning the standard format keeps. */
const REFORMATTABLE_WORDS = [
  'c',
  'ca',
  'circa',
  'before',
  'after',
  'st',
  'nd',
  'rd',
  'th',
  't',
  'z',
];

/** Accepts words that are no date. Rejects an impossible, reversed, ambiguous or future date. */
export function parseEntryDate(text: string, today: CalendarDate): DateResult<EntryDate> {
  const result = parseDate(text, { today, minYear: MIN_ENTRY_YEAR });
  if (!result.ok)
    return result.code === 'unreadable' ? { ok: true, value: FREE_TEXT_DATE } : result;

  const { date, month } = result.value;
  if (date.yearFrom === null) return { ok: true, value: FREE_TEXT_DATE };
  const sortKey = toDateKey(
    getExactDate(date) ?? { year: date.yearFrom, month: month ?? 0, day: 0 },
  );
  return { ok: true, value: { reading: describeParsedDate(result.value), sortKey } };
}

/** False for text that says more than its reading: "spring 1985", or the list "1985, 1990". */
function canReformat(text: string, dateKind: DateKind): boolean {
  const foldedText = foldText(text);
  if (dateKind === 'range' && !foldedText.includes('-')) return false;
  if (dateKind === 'year' && /-.*[a-z]/.test(foldedText)) return false; // "May-June 1985"
  const words = foldedText.match(/[a-z]+/g) ?? [];
  return words.every((word) => REFORMATTABLE_WORDS.includes(word) || findMonth(word) !== null);
}

/** Formats stored `text` for display: "6 November 2021", "Before 1890", "c. 1920". */
export function formatEntryDate(text: string, today: CalendarDate): string {
  const trimmedText = text.trim();
  const result = parseDate(trimmedText, { today, minYear: MIN_ENTRY_YEAR });
  if (!result.ok) return trimmedText;

  const { date, month } = result.value;
  if (date.yearFrom === null) return trimmedText;
  if (!canReformat(trimmedText, date.dateKind)) return capitalizeUnlessCirca(trimmedText);
  if (date.dateKind === 'year' && month !== null) {
    const monthAndYear = formatMonthAndYear(month, date.yearFrom);
    return capitalizeUnlessCirca(prependQualifier(monthAndYear, date.dateQualifier));
  }
  return capitalizeUnlessCirca(formatItemDate(date) ?? trimmedText);
}

/** The abbreviations "c." and "ca." stay lowercase by cataloging convention. */
function capitalizeUnlessCirca(text: string): string {
  return /^ca?(?![a-z])/.test(text) ? text : capitalizeFirst(text);
}
