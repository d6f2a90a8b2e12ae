import { formatAmount, type Money } from '@/domain/money/money';
import { parseMoney } from '@/domain/money/parseMoney';
import type { ParseResult } from '@/domain/parseResult';

/** An amount as typed. `currency` applies when `text` names none. */
export interface MoneyInput {
  text: string;
  currency: string;
}

export function buildMoneyInput(money: Money | null, defaultCurrency: string): MoneyInput {
  if (!money) return { text: '', currency: defaultCurrency };
  return { text: formatAmount(money), currency: money.currency };
}

/** Blank text is an amount of null, which is not zero. */
export function parseMoneyInput({ text, currency }: MoneyInput): ParseResult<Money | null> {
  if (text.trim() === '') return { ok: true, value: null };
  const result = parseMoney(text, currency);
  return result.ok ? { ok: true, value: result.value.money } : result;
}

/** Also removes a currency from the text, because it would override `currency`. */
export function setInputCurrency(input: MoneyInput, currency: string): MoneyInput {
  const result = parseMoney(input.text, input.currency);
  const hasExplicitCurrency = result.ok && result.value.hasExplicitCurrency;
  return { text: hasExplicitCurrency ? formatAmount(result.value.money) : input.text, currency };
}
