import type { CalendarDate } from '@/domain/dates/calendar';
import { parseEntryDate } from '@/domain/dates/entryDate';
import type { FormResult } from '@/domain/formResult';
import type { ProvenanceEntry } from '@/domain/records/types';
import { trimToNull } from '@/domain/text/wording';

import { buildMoneyInput, parseMoneyInput, type MoneyInput } from './moneyInput';

export interface ProvenanceValues {
  source: string;
  date: string;
  price: MoneyInput;
  notes: string;
  isAcquisition: boolean;
}

export function buildProvenanceValues(
  entry: Partial<ProvenanceEntry>,
  defaultCurrency: string,
): ProvenanceValues {
  return {
    source: entry.source ?? '',
    date: entry.date ?? '',
    price: buildMoneyInput(entry.price ?? null, defaultCurrency),
    notes: entry.notes ?? '',
    isAcquisition: entry.isAcquisition ?? false,
  };
}

export function parseProvenanceValues(
  values: ProvenanceValues,
  today: CalendarDate,
): FormResult<ProvenanceValues, Omit<ProvenanceEntry, 'id'>> {
  const source = values.source.trim();
  const date = parseEntryDate(values.date, today);
  const price = parseMoneyInput(values.price);
  if (source === '' || !date.ok || !price.ok) {
    return {
      ok: false,
      errors: {
        source: source === '' ? 'Name the dealer, sale or owner.' : undefined,
        date: date.ok ? undefined : date.message,
        price: price.ok ? undefined : price.message,
      },
    };
  }
  return {
    ok: true,
    value: {
      source,
      date: trimToNull(values.date),
      price: price.value,
      notes: trimToNull(values.notes),
      isAcquisition: values.isAcquisition,
    },
  };
}
