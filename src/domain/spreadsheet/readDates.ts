import { CENTURIES } from '@/domain/dates/century';
import { parseEntryDate } from '@/domain/dates/entryDate';
import { formatItemDate, UNKNOWN_DATE, type ItemDate } from '@/domain/dates/itemDate';
import { parseDate, type ParsedDate } from '@/domain/dates/parseDate';
import { getParsedCentury } from '@/domain/editor/dateInput';
import type { ParseResult } from '@/domain/parseResult';

import { createParseError, UNREADABLE, type RowReader } from './rowReader';

type EntryDateField = 'purchaseDate' | 'valuationDate';

/** Excel's short dates: "5/25/19", "25.05.19", "25-May-19". Captures the text before the year. */
const TWO_DIGIT_YEAR_DATE = /^(\d\d?[/.]\d\d?[/.]|\d\d?[- ][a-z]{3,}[- ])(\d\d)$/i;
const SERIAL_DATE = /^\d{5}(?:\.\d+)?$/;
const CENTURY_NUMBER = /^(\d\d)(?:th|st|e|\.)?$/i;

function parseDateCell(
  reader: RowReader,
  field: 'date' | EntryDateField,
  text: string,
): ParseResult<ParsedDate> {
  if (SERIAL_DATE.test(text)) return createParseError('serialDate');
  const { today } = reader.context;
  const result = parseDate(text, { today });
  if (result.ok || result.code !== 'ambiguousDayMonth') return result;
  return parseDate(text, { today, dayMonthOrder: reader.resolveAmbiguity(field, 'dayMonthOrder') });
}

/** The editor trusts a readable `dateText`, so one that contradicts `date` is refused. */
function readExportedDateText(reader: RowReader, date: ItemDate): string | null {
  return reader.readValue('dateText', 'a date', (text) => {
    const result = parseDate(text, { today: reader.context.today });
    const isConflicting = result.ok && formatItemDate(result.value.date) !== formatItemDate(date);
    return isConflicting ? createParseError('conflictingDate') : { ok: true, value: text };
  });
}

function readEra(reader: RowReader): number | null {
  return reader.readValue('era', 'a century', (text) => {
    const century = CENTURIES.find((number) => number === Number(CENTURY_NUMBER.exec(text)?.[1]));
    if (century) return { ok: true, value: century };
    const result = parseDate(text, { today: reader.context.today });
    const parsedCentury = result.ok ? getParsedCentury(result.value) : null;
    return parsedCentury === null ? UNREADABLE : { ok: true, value: parsedCentury };
  });
}

export function readItemDate(reader: RowReader): ItemDate & { century: number | null } {
  const parsed = reader.readValue('date', 'a date', (text) => parseDateCell(reader, 'date', text));
  const date = parsed?.date ?? UNKNOWN_DATE;
  return {
    ...date,
    dateText: reader.getExportedItemId() ? readExportedDateText(reader, date) : date.dateText,
    century: readEra(reader) ?? (parsed && getParsedCentury(parsed)),
  };
}

/** The collector's own purchase or valuation lies within the last 100 years. */
function expandTwoDigitYear(text: string, currentYear: number): string {
  const [, dayAndMonth, yearDigits] = TWO_DIGIT_YEAR_DATE.exec(text) ?? [];
  if (!dayAndMonth) return text;
  const yearsAgo = (currentYear - Number(yearDigits)) % 100;
  return `${dayAndMonth}${currentYear - yearsAgo}`;
}

/**
 * Returns the text to store. A whole date becomes YYYY-MM-DD, since the day and month order of the
 * file is not stored. Words stay as they are, as in the form.
 */
export function readEntryDate(reader: RowReader, field: EntryDateField): string | null {
  const { today } = reader.context;
  return reader.readValue(field, 'a date', (text) => {
    const isAcceptedByForm = parseEntryDate(text, today).ok;
    if (isAcceptedByForm && reader.getExportedItemId()) return { ok: true, value: text };

    const result = parseDateCell(reader, field, expandTwoDigitYear(text, today.year));
    if (!result.ok) {
      const isWords = result.code === 'unreadable' && /^[^#]*[a-z]{3}/i.test(text);
      return isWords ? { ok: true, value: text } : result;
    }
    const { dateKind, dateExact, dateQualifier } = result.value.date;
    if (dateKind === 'unknown') return UNREADABLE;
    return { ok: true, value: dateExact && !dateQualifier ? dateExact : text };
  });
}
