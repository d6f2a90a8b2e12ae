const DIGIT_VALUES: Record<string, number> = { i: 1, v: 5, x: 10, l: 50, c: 100, d: 500, m: 1000 };

/** Allows four repeats, since imprints often have IIII for IV. */
const ROMAN_NUMERAL = /^m{0,2}(?:cm|cd|d?c{0,4})(?:xc|xl|l?x{0,4})(?:ix|iv|v?i{0,4})$/;

/** Returns the value of lowercase `numeral`, or null if it is malformed. */
export function parseRomanNumeral(numeral: string): number | null {
  if (numeral === '' || !ROMAN_NUMERAL.test(numeral)) return null;
  const values = [...numeral].map((digit) => DIGIT_VALUES[digit] ?? 0);
  return values.reduce((total, value, index) => {
    const isSubtracted = value < (values[index + 1] ?? 0);
    return isSubtracted ? total - value : total + value;
  }, 0);
}
