import { CURRENCIES } from './money';

const DOLLAR_CODES = CURRENCIES.filter(({ name }) => name.endsWith('dollar')).map(
  ({ code }) => code,
);

/** Labels that several currencies share. `fallbackCode` applies if the default is none of them. */
const SHARED_LABELS = [
  { labels: ['$', 'dollar', 'dollars'], codes: DOLLAR_CODES, fallbackCode: 'USD' },
  { labels: ['¥', '￥'], codes: ['JPY', 'CNY'], fallbackCode: 'JPY' },
  { labels: ['kr', 'kronor', 'kroner'], codes: ['SEK', 'NOK', 'DKK', 'ISK'], fallbackCode: null },
  { labels: ['fr', 'franc', 'francs'], codes: ['CHF', 'FRF'], fallbackCode: null },
];

const ALIASES_BY_CODE: Record<string, string[]> = {
  USD: ['us$', '$us'],
  EUR: ['euros'],
  GBP: ['pound', 'pounds', 'stg', 'pounds sterling'],
  CHF: ['sfr'],
  CAD: ['c$', 'can$'],
  AUD: ['au$'],
  JPY: ['yen', '円', 'jp¥'],
  CNY: ['rmb', 'yuan', '元'],
  CZK: ['kč'],
  HUF: ['ft'],
  PLN: ['zł', 'zl'],
  TRY: ['₺'],
  NLG: ['ƒ', 'fl', 'hfl', 'guilders'],
  FRF: ['ff'],
  DEM: ['dm'],
};

function normalizeLabel(label: string): string {
  return label.toLowerCase().replace(/[\s.()]/g, '');
}

const CODES_BY_LABEL = new Map(
  CURRENCIES.flatMap(({ code, name, symbol }) =>
    [code, symbol, name, `${name}s`, ...(ALIASES_BY_CODE[code] ?? [])].map(
      (label) => [normalizeLabel(label), code] as const,
    ),
  ),
);

/** Returns the code that a symbol, code or name stands for, or null if unknown or ambiguous. */
export function resolveCurrencyLabel(label: string, defaultCurrency: string): string | null {
  const normalizedLabel = normalizeLabel(label);
  const shared = SHARED_LABELS.find(({ labels }) => labels.includes(normalizedLabel));
  if (shared) return shared.codes.includes(defaultCurrency) ? defaultCurrency : shared.fallbackCode;
  return CODES_BY_LABEL.get(normalizedLabel) ?? resolveSymbolWithCode(normalizedLabel);
}

/** Resolves a label such as "$cad" or "eur€", provided that the symbol and the code agree. */
function resolveSymbolWithCode(normalizedLabel: string): string | null {
  const symbol = /[$€£¥]/.exec(normalizedLabel)?.[0];
  if (!symbol) return null;
  const code = CODES_BY_LABEL.get(normalizedLabel.replace(symbol, ''));
  return code && resolveCurrencyLabel(symbol, code) === code ? code : null;
}
