import { compareKeys } from '@/domain/text/sortKey';
import { formatInteger } from '@/domain/text/wording';

export interface Money {
  /** An integer count of the currency's minor unit, such as cents. */
  amountMinor: number;
  /** An ISO 4217 code. */
  currency: string;
}

export interface Currency {
  code: string;
  name: string;
  /** Unique among `CURRENCIES`. The code stands in where a symbol is shared or absent. */
  symbol: string;
}

export interface CurrencyTotal {
  total: Money;
  count: number;
}

export const CURRENCIES: readonly Currency[] = [
  { code: 'USD', name: 'US dollar', symbol: '$' },
  { code: 'EUR', name: 'Euro', symbol: '€' },
  { code: 'GBP', name: 'British pound', symbol: '£' },
  { code: 'CHF', name: 'Swiss franc', symbol: 'CHF' },
  { code: 'CAD', name: 'Canadian dollar', symbol: 'CA$' },
  { code: 'AUD', name: 'Australian dollar', symbol: 'A$' },
  { code: 'JPY', name: 'Japanese yen', symbol: '¥' },
  { code: 'ARS', name: 'Argentine peso', symbol: 'ARS' },
  { code: 'BRL', name: 'Brazilian real', symbol: 'R$' },
  { code: 'CNY', name: 'Chinese yuan', symbol: 'CN¥' },
  { code: 'CZK', name: 'Czech koruna', symbol: 'CZK' },
  { code: 'DKK', name: 'Danish krone', symbol: 'DKK' },
  { code: 'HKD', name: 'Hong Kong dollar', symbol: 'HK$' },
  { code: 'HUF', name: 'Hungarian forint', symbol: 'HUF' },
  { code: 'ISK', name: 'Icelandic króna', symbol: 'ISK' },
  { code: 'INR', name: 'Indian rupee', symbol: '₹' },
  { code: 'ILS', name: 'Israeli shekel', symbol: '₪' },
  { code: 'MXN', name: 'Mexican peso', symbol: 'MX$' },
  { code: 'TWD', name: 'New Taiwan dollar', symbol: 'NT$' },
  { code: 'NZD', name: 'New Zealand dollar', symbol: 'NZ$' },
  { code: 'NOK', name: 'Norwegian krone', symbol: 'NOK' },
  { code: 'PHP', name: 'Philippine peso', symbol: '₱' },
  { code: 'PLN', name: 'Polish złoty', symbol: 'PLN' },
  { code: 'RON', name: 'Romanian leu', symbol: 'RON' },
  { code: 'SGD', name: 'Singapore dollar', symbol: 'S$' },
  { code: 'ZAR', name: 'South African rand', symbol: 'ZAR' },
  { code: 'KRW', name: 'South Korean won', symbol: '₩' },
  { code: 'SEK', name: 'Swedish krona', symbol: 'SEK' },
  { code: 'TRY', name: 'Turkish lira', symbol: 'TRY' },
  { code: 'AED', name: 'UAE dirham', symbol: 'AED' },
  // Replaced by the euro, but common in the records of earlier sales.
  { code: 'NLG', name: 'Dutch guilder', symbol: 'NLG' },
  { code: 'FRF', name: 'French franc', symbol: 'FRF' },
  { code: 'DEM', name: 'German mark', symbol: 'DEM' },
  { code: 'ITL', name: 'Italian lira', symbol: 'ITL' },
];

/** Per ISO 4217. Every other entry of `CURRENCIES` has two minor-unit digits. */
const CODES_WITHOUT_MINOR_UNIT = ['JPY', 'ISK', 'KRW', 'ITL'];

const CURRENCIES_BY_CODE = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export function isCurrencyCode(code: string): boolean {
  return CURRENCIES_BY_CODE.has(code);
}

function getCurrencySymbol(code: string): string {
  return CURRENCIES_BY_CODE.get(code)?.symbol ?? code;
}

export function getMinorUnitDigits(code: string): number {
  return CODES_WITHOUT_MINOR_UNIT.includes(code) ? 0 : 2;
}

/** `decimalSuffix` includes the point, and is empty for a whole amount. */
function splitAmount(money: Money): { majorUnits: number; decimalSuffix: string } {
  const digitCount = getMinorUnitDigits(money.currency);
  const scale = 10 ** digitCount;
  const remainder = money.amountMinor % scale;
  return {
    majorUnits: (money.amountMinor - remainder) / scale,
    decimalSuffix: remainder === 0 ? '' : `.${String(remainder).padStart(digitCount, '0')}`,
  };
}

/** Formats `money` for display: "€7,250", "£1,900.50", "CHF 480". */
export function formatMoney(money: Money): string {
  const { majorUnits, decimalSuffix } = splitAmount(money);
  const symbol = getCurrencySymbol(money.currency);
  const prefix = symbol === money.currency ? `${symbol} ` : symbol;
  return `${prefix}${formatInteger(majorUnits)}${decimalSuffix}`;
}

/** Formats the amount alone, for a text field or an export: "7250", "1900.50". */
export function formatAmount(money: Money): string {
  const { majorUnits, decimalSuffix } = splitAmount(money);
  return `${majorUnits}${decimalSuffix}`;
}

/** Returns one total per currency, ordered by descending count and then by code. */
export function sumByCurrency(amounts: readonly Money[]): CurrencyTotal[] {
  const totals = new Map<string, CurrencyTotal>();
  for (const { amountMinor, currency } of amounts) {
    const entry = totals.get(currency) ?? { total: { amountMinor: 0, currency }, count: 0 };
    entry.total.amountMinor += amountMinor;
    entry.count += 1;
    totals.set(currency, entry);
  }
  return [...totals.values()].sort(
    (a, b) => b.count - a.count || compareKeys(a.total.currency, b.total.currency),
  );
}
