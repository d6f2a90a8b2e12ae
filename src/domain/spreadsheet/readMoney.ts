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

function removeNumber(amountText: string): string {
  return amountText.replace(/[\d.,\s]/g, '');
}

/**
 * True for "387.625" in a column that also has "310.50". There it is an unrounded result of a
 * formula, which the parser would read as grouped thousands. Only amounts with the same currency
 * label count, since each currency can have its own notation.
 */
function hasThreeDecimals(amountText: string, samples: string[]): boolean {
  const separator = /^\D*\d{1,3}([.,])\d{3}\D*$/.exec(amountText)?.[1];
  if (!separator) return false;
  const decimalSeparators = new Set(
    samples
      .filter((sample) => removeNumber(sample) === removeNumber(amountText))
      .flatMap((sample) => /\d([.,])\d\d?\D*$/.exec(sample)?.[1] ?? []),
  );
  return decimalSeparators.size === 1 && decimalSeparators.has(separator);
}

export function readMoney(reader: RowReader, field: MoneyField): Money | null {
  const samples = reader.context.columnsByTarget.get(field)?.samples ?? [];
  const parsed = reader.readValue(field, 'an amount', (cellText) => {
    const amountText = normalizeNumberText(cellText);
    if (hasThreeDecimals(amountText, samples)) return createParseError('ambiguousSeparator');
    const currency = resolveCurrency(reader, field, amountText);
    return currency ? parseMoney(amountText, currency) : createParseError('unknownCurrency');
  });
  return parsed?.money ?? null;
}
