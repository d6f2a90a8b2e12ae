import { parseValuationValues } from './valuationForm';

const TODAY = { year: 2026, month: 11, day: 4 };

describe('parseValuationValues', () => {
  it.each([
    ['', '2024', 'amount'],
    ['priceless', '2024', 'amount'],
    ['900', '2030', 'date'],
  ])('rejects amount %p with date %p on the %s field', (text, date, field) => {
    expect(parseValuationValues({ amount: { text, currency: 'EUR' }, date }, TODAY)).toEqual({
      ok: false,
      errors: { [field]: expect.any(String) },
    });
  });
});
