import { resolveCurrencyLabel } from '@/domain/money/currencyLabel';
import type { Money } from '@/domain/money/money';
import { parseMoney } from '@/domain/money/parseMoney';

import { normalizeNumberText } from './cellText';
import { createParseError, type RowReader } from './rowReader';

type MoneyField = 'price' | 'valuation';

/** Several currencies share these labels, and the parser has no fallback for them. */
const SHARED_CURRENCY_LABEL = /(?:kr|kronor|kroner|fr|francs?)\b/i;

/** Returns the currency for an amount that names none, or null if its currency cell is unreadable. */
function resolveCurrency(reader: RowReader, field: MoneyField, amountText: string): string | null {
  const { defaultCurrency, columnsByTarget } = reader.context;
  const columnCurrency = columnsByTarget.get(field)?.notation.currency;

  // A valuation that has no currency of its own shares the currency cell of the price.
  const hasOwnCurrency = Boolean(reader.peekText('valuationCurrency') || columnCurrency);
  const currencyField = field === 'valuation' && hasOwnCurrency ? 'valuationCurrency' : 'currency';
  const label = reader.peekText(currencyField);
  if (label !== '') {
    const rowCurrency = resolveCurrencyLabel(label, defaultCurrency);
    if (rowCurrency && isAmountIn(amountText, rowCurrency)) reader.readText(currencyField);
    return rowCurrency;
  }

  if (!needsCurrency(amountText, defaultCurrency)) return columnCurrency ?? defaultCurrency;
  return reader.resolveAmbiguity(field, 'currency') ?? defaultCurrency;
}

function isAmountIn(amountText: string, currency: string): boolean {
  const result = parseMoney(amountText, currency);
  return result.ok && result.value.money.currency === currency;
}

function needsCurrency(amountText: string, defaultCurrency: string): boolean {
  const result = parseMoney(amountText, defaultCurrency);
  if (result.ok) return !result.value.hasExplicitCurrency;
  return result.code === 'tooManyDecimals' || SHARED_CURRENCY_LABEL.test(amountText);
}

export function readMoney(reader: RowReader, field: MoneyField): Money | null {
  const parsed = reader.readValue(field, 'an amount', (cellText) => {
    const amountText = normalizeNumberText(cellText);
    const currency = resolveCurrency(reader, field, amountText);
    return currency ? parseMoney(amountText, currency) : createParseError('unknownCurrency');
  });
  return parsed?.money ?? null;
}
