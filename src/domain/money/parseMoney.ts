import type { ParseResult } from '@/domain/parseResult';

import { resolveCurrencyLabel } from './currencyLabel';
import { getMinorUnitDigits, type Money } from './money';

export interface ParsedMoney {
  money: Money;
  /** False when the text names no currency, so that `defaultCurrency` was used. */
  hasExplicitCurrency: boolean;
}

/** Low enough that totals stay within the safe integer range. */
export const MAX_AMOUNT_MINOR = 99_999_999_999;
const MAX_TEXT_LENGTH = 60;

const ERROR_MESSAGES = {
  unreadable: 'This can’t be read as an amount. Type one number, such as 1250 or 1,250.50.',
  negativeAmount: 'An amount can’t be negative. Remove the minus sign.',
  unknownCurrency:
    'The text beside the number isn’t a clear currency. Remove it or use a code, such as EUR.',
  tooManyDecimals: 'This has too many decimal places for its currency. Round the amount.',
  amountTooLarge: 'This amount is too large. Check for extra digits.',
};

export type MoneyErrorCode = keyof typeof ERROR_MESSAGES;

/** Captures the text before the number, the number, and the text after it. */
const LABELED_NUMBER = /^(\D*)(\d(?:[\d.,' ]*\d)?)(\D*)$/;
/** The Continental mark of a whole amount: "1.250,-". */
const WHOLE_AMOUNT_MARK = /(\d)[.,:](?:-{1,2}|=)/;
const BARE_DECIMAL_SEPARATOR = /(^|[ $€£-])([.,]\d)/;

/** Each captures the integer and fraction parts. Grouping comes first, so "1.900" is 1900. */
const NUMBER_FORMATS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d+))?$/, // 1,250.50
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d+))?$/, // 1.250,50
  /^([1-9]\d{0,2}(?:[ ']\d{3})+)(?:[.,](\d+))?$/, // 1 250,50 and 1'250.50
  /^([1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d+))?$/, // 1,25,000
  /^(\d+)(?:[.,](\d+))?$/, // 1250.50 and 16,55
];

function createError(code: MoneyErrorCode): ParseResult<never, MoneyErrorCode> {
  return { ok: false, code, message: ERROR_MESSAGES[code] };
}

function normalizeMoneyText(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(/[‘’]/g, "'")
    .replace(/[–—−]/g, '-')
    .replace(WHOLE_AMOUNT_MARK, '$1')
    .replace(BARE_DECIMAL_SEPARATOR, (_match, prefix, fraction) => `${prefix}0${fraction}`);
}

/** Concatenates digits instead of multiplying, so no floating-point rounding occurs. */
function parseMinorUnits(
  numberText: string,
  currency: string,
): ParseResult<number, MoneyErrorCode> {
  const match = NUMBER_FORMATS.find((format) => format.test(numberText))?.exec(numberText);
  if (!match) return createError('unreadable');

  const [, integerPart = '', fractionPart = ''] = match;
  const digitCount = getMinorUnitDigits(currency);
  const fractionDigits = fractionPart.replace(/0+$/, '').padEnd(digitCount, '0');
  if (fractionDigits.length > digitCount) return createError('tooManyDecimals');

  const amountMinor = Number(integerPart.replace(/\D/g, '') + fractionDigits);
  if (amountMinor > MAX_AMOUNT_MINOR) return createError('amountTooLarge');
  return { ok: true, value: amountMinor };
}

/** Parses a price in English or Continental notation. A currency in `text` overrides the default. */
export function parseMoney(
  text: string,
  defaultCurrency: string,
): ParseResult<ParsedMoney, MoneyErrorCode> {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_TEXT_LENGTH) return createError('unreadable');
  const match = LABELED_NUMBER.exec(normalizeMoneyText(trimmedText));
  if (!match) return createError('unreadable');

  const [, prefix = '', numberText = '', suffix = ''] = match;
  if (prefix.includes('-')) return createError('negativeAmount');

  // A trailing separator is an amount still being typed: "1250."
  const label = (prefix + suffix.replace(/^[.,]/, '')).trim();
  const hasExplicitCurrency = label !== '';
  const currency = hasExplicitCurrency
    ? resolveCurrencyLabel(label, defaultCurrency)
    : defaultCurrency;
  if (currency === null) return createError('unknownCurrency');

  const amount = parseMinorUnits(numberText, currency);
  if (!amount.ok) return amount;
  return {
    ok: true,
    value: { money: { amountMinor: amount.value, currency }, hasExplicitCurrency },
  };
}
