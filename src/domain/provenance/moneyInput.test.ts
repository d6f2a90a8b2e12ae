import { parseMoneyInput, setInputCurrency } from './moneyInput';

describe('parseMoneyInput', () => {
  it.each([
    [' ', null],
    ['0', { amountMinor: 0, currency: 'USD' }],
    ['£1,900', { amountMinor: 190_000, currency: 'GBP' }],
  ])('parses %p with USD selected', (text, expected) => {
    expect(parseMoneyInput({ text, currency: 'USD' })).toEqual({ ok: true, value: expected });
  });
});

describe('setInputCurrency', () => {
  it('keeps text that names no currency', () => {
    expect(setInputCurrency({ text: '1.250,50', currency: 'USD' }, 'EUR')).toEqual({
      text: '1.250,50',
      currency: 'EUR',
    });
  });

  it('removes the currency that the text names', () => {
    expect(setInputCurrency({ text: '£1,900', currency: 'USD' }, 'EUR')).toEqual({
      text: '1900',
      currency: 'EUR',
    });
  });
});
