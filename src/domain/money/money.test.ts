import { CURRENCIES, formatAmount, formatMoney, isCurrencyCode, sumByCurrency } from './money';

describe('currencies', () => {
  it('gives each currency its own symbol', () => {
    expect(new Set(CURRENCIES.map(({ symbol }) => symbol)).size).toBe(CURRENCIES.length);
  });

  it('recognizes only listed uppercase codes', () => {
    expect(['EUR', 'eur', 'XYZ'].filter(isCurrencyCode)).toEqual(['EUR']);
  });
});

describe.each([
  [725_000, 'EUR', '€7,250', '7250'],
  [190_050, 'GBP', '£1,900.50', '1900.50'],
  [5, 'USD', '$0.05', '0.05'],
  [48_000, 'CHF', 'CHF 480', '480'],
  [150_000, 'JPY', '¥150,000', '150000'],
])('%i minor units of %s', (amountMinor, currency, expectedDisplay, expectedAmount) => {
  it(`is displayed as ${expectedDisplay}`, () => {
    expect(formatMoney({ amountMinor, currency })).toBe(expectedDisplay);
  });

  it(`is edited as ${expectedAmount}`, () => {
    expect(formatAmount({ amountMinor, currency })).toBe(expectedAmount);
  });
});

describe('sumByCurrency', () => {
  it('never sums across currencies', () => {
    const amounts = [
      { amountMinor: 900, currency: 'EUR' },
      { amountMinor: 10, currency: 'GBP' },
      { amountMinor: 20, currency: 'GBP' },
    ];
    expect(sumByCurrency(amounts)).toEqual([
      { total: { amountMinor: 30, currency: 'GBP' }, count: 2 },
      { total: { amountMinor: 900, currency: 'EUR' }, count: 1 },
    ]);
  });

  it('returns no total, rather than zero, for no amounts', () => {
    expect(sumByCurrency([])).toEqual([]);
  });
});
