import { removeById, upsertById } from '@/domain/arrays';
import type { CalendarDate } from '@/domain/dates/calendar';
import { formatEntryDate, parseEntryDate } from '@/domain/dates/entryDate';
import type { FormErrors, FormResult } from '@/domain/formResult';
import type { ConservationEntry, RecordUpdate } from '@/domain/records/types';
import { joinParts, trimToNull } from '@/domain/text/wording';

interface ConservationValues {
  work: string;
  date: string;
  conservator: string;
}

export function parseConservationEntry(
  values: ConservationValues,
  today: CalendarDate,
): FormResult<ConservationValues, Omit<ConservationEntry, 'id'>> {
  const work = values.work.trim();
  const dateResult = parseEntryDate(values.date, today);
  const errors: FormErrors<ConservationValues> = {};
  if (work === '') errors.work = 'Say what was done.';
  if (!dateResult.ok) errors.date = dateResult.message;
  if (Object.keys(errors).length > 0) return { ok: false, errors };
  return {
    ok: true,
    value: { work, date: trimToNull(values.date), conservator: trimToNull(values.conservator) },
  };
}

/** Sorts by descending date, with undated entries last. Among equal dates, the last added leads. */
export function sortConservationEntries(
  entries: ConservationEntry[],
  today: CalendarDate,
): ConservationEntry[] {
  function getDateKey({ date }: ConservationEntry): number {
    const result = parseEntryDate(date ?? '', today);
    return result.ok ? (result.value.sortKey ?? 0) : 0;
  }
  return [...entries].reverse().sort((first, second) => getDateKey(second) - getDateKey(first));
}

export function describeConservationEntry(entry: ConservationEntry, today: CalendarDate): string {
  return joinParts([
    entry.date === null ? 'Undated' : formatEntryDate(entry.date, today),
    entry.conservator ?? 'Conservator not recorded',
  ]);
}

export function putConservationEntry(entry: ConservationEntry): RecordUpdate {
  return (record) => ({
    ...record,
    conservationEntries: upsertById(record.conservationEntries, entry),
  });
}

export function removeConservationEntry(entryId: string): RecordUpdate {
  return (record) => ({
    ...record,
    conservationEntries: removeById(record.conservationEntries, entryId),
  });
}
