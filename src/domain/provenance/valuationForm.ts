import { formatCalendarDate, type CalendarDate } from '@/domain/dates/calendar';
import { parseEntryDate } from '@/domain/dates/entryDate';
import type { FormResult } from '@/domain/formResult';
import type { Valuation } from '@/domain/records/types';
import { trimToNull } from '@/domain/text/wording';

import { buildMoneyInput, parseMoneyInput, type MoneyInput } from './moneyInput';

interface ValuationValues {
  amount: MoneyInput;
  date: string;
}

/** A first valuation is dated `today`. */
export function buildValuationValues(
  valuation: Valuation | null,
  defaultCurrency: string,
  today: CalendarDate,
): ValuationValues {
  return {
    amount: buildMoneyInput(valuation, defaultCurrency),
    date: valuation ? (valuation.date ?? '') : formatCalendarDate(today),
  };
}

export function parseValuationValues(
  values: ValuationValues,
  today: CalendarDate,
): FormResult<ValuationValues, Valuation> {
  const amount = parseMoneyInput(values.amount);
  const date = parseEntryDate(values.date, today);
  const dateError = date.ok ? undefined : date.message;
  if (!amount.ok) return { ok: false, errors: { amount: amount.message, date: dateError } };
  if (!amount.value) return { ok: false, errors: { amount: 'Enter the value.', date: dateError } };
  if (dateError) return { ok: false, errors: { date: dateError } };
  return { ok: true, value: { ...amount.value, date: trimToNull(values.date) } };
}
