import fc from 'fast-check';

import { CURRENCIES, formatAmount, formatMoney } from './money';
import { MAX_AMOUNT_MINOR, parseMoney } from './parseMoney';

const PARAMETERS = { seed: 1570, numRuns: 1000 };

const amounts = fc.record({
  amountMinor: fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }),
  currency: fc.constantFrom(...CURRENCIES.map(({ code }) => code)),
});

describe('parseMoney', () => {
  it.each([
    ['16,55', 1655],
    ['16.55', 1655],
    ['1.250,50', 125_050],
    ['1,250.50', 125_050],
    ['0', 0],
    ['.5', 50],
    ['1250.', 125_000],
    ['1.250,-', 125_000],
  ])('reads %j as %i minor units of the default currency', (text, amountMinor) => {
    expect(parseMoney(text, 'SEK')).toEqual({
      ok: true,
      value: { money: { amountMinor, currency: 'SEK' }, hasExplicitCurrency: false },
    });
  });

  it.each([
    ['1 250,50 €', 125_050, 'EUR'],
    ['£1,900', 190_000, 'GBP'],
    ['EUR 1.900', 190_000, 'EUR'],
    ["CHF 1'250.50", 125_050, 'CHF'],
    ['40 euros', 4000, 'EUR'],
    ['$40 CAD', 4000, 'CAD'],
    ['hfl. 300', 30_000, 'NLG'],
    ['¥1,500', 1500, 'JPY'],
    ['₹1,25,000', 12_500_000, 'INR'],
  ])('reads %j as %i minor units of %s', (text, amountMinor, currency) => {
    expect(parseMoney(text, 'SEK')).toEqual({
      ok: true,
      value: { money: { amountMinor, currency }, hasExplicitCurrency: true },
    });
  });

  it('reads a bare $ as the default currency when that is a dollar', () => {
    expect(parseMoney('$40', 'AUD')).toMatchObject({ value: { money: { currency: 'AUD' } } });
  });

  it('reads a bare $ as USD when the default currency is not a dollar', () => {
    expect(parseMoney('$40', 'EUR')).toMatchObject({ value: { money: { currency: 'USD' } } });
  });

  it.each([
    ['-40', 'negativeAmount'],
    ['gift', 'unreadable'],
    ['', 'unreadable'],
    ['100-200', 'unreadable'],
    ['1,2,3', 'unreadable'],
    ['500 kr', 'unknownCurrency'],
    ['£40 EUR', 'unknownCurrency'],
    ['1.2k', 'unknownCurrency'],
    ['0.125', 'tooManyDecimals'],
    ['¥10.5', 'tooManyDecimals'],
    ['1000000000', 'amountTooLarge'],
  ])('reports %j as %s', (text, code) => {
    expect(parseMoney(text, 'EUR')).toMatchObject({ ok: false, code });
  });

  it('refuses very long text', () => {
    expect(parseMoney('0'.repeat(1_000_000), 'EUR')).toMatchObject({ code: 'unreadable' });
  });

  it('never throws', () => {
    const texts = fc.oneof(
      fc.string({ unit: fc.constantFrom(..."019 .,'-$€") }),
      fc.string({ unit: 'binary' }),
    );
    fc.assert(
      fc.property(texts, (text) => {
        expect(() => parseMoney(text, 'EUR')).not.toThrow();
      }),
      PARAMETERS,
    );
  });

  it('parses the output of formatAmount back exactly', () => {
    fc.assert(
      fc.property(amounts, (money) => {
        expect(parseMoney(formatAmount(money), money.currency)).toMatchObject({ value: { money } });
      }),
      PARAMETERS,
    );
  });

  it('parses the output of formatMoney back exactly', () => {
    fc.assert(
      fc.property(amounts, (money) => {
        expect(parseMoney(formatMoney(money), 'EUR')).toMatchObject({ value: { money } });
      }),
      PARAMETERS,
    );
  });
});
