/**
 * A cell that a spreadsheet program would evaluate. The export puts an apostrophe before it.
 * Leading apostrophes match too, so that removing one on import restores any text.
 */
export const FORMULA_START = /^'*[=+\-@]/;
const FORMULA_ESCAPE = /^'(?='*[=+\-@])/;

/** FileMaker exports a line break inside a cell as a vertical tab. */
const LINE_BREAK = /\r\n?|\v/g;
const CONTROL_CHARACTER = /[\0-\x08\x0c\x0e-\x1f\x7f]/g;
const COMBINING_ACCENT = /[\u0300-\u036f]/;

/** The precision of Excel. Further digits are floating-point error. */
const SIGNIFICANT_DIGIT_COUNT = 15;
const EXPONENT_NOTATION = /^\d+(?:\.\d+)?e[+-]?\d\d?$/i;

/** Trims `text`, composes its accents, and removes control characters and a formula escape. */
export function cleanCellText(text: string): string {
  if (text === '') return text;
  const cleanedText = text
    .replace(LINE_BREAK, '\n')
    .replace(CONTROL_CHARACTER, '')
    .trim()
    .replace(FORMULA_ESCAPE, '');
  // `normalize` is slow in Hermes.
  return COMBINING_ACCENT.test(cleanedText) ? cleanedText.normalize('NFC') : cleanedText;
}

/** Pads three decimals to four, because the parsers read "310.125" as grouped thousands. */
export function formatCellNumber(value: number): string {
  const text = String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  return /^[1-9]\d{0,2}\.\d{3}$/.test(text) ? `${text}0` : text;
}

/** Rewrites the notations that only programs produce: "3.35E+01" is "33.5", "300.0" is "300". */
export function normalizeNumberText(text: string): string {
  if (EXPONENT_NOTATION.test(text)) return formatCellNumber(Number(text));
  return text.replace(/^(\d+)\.00?$/, '$1');
}

/** Cuts `text` to at most `maxLength` UTF-16 code units, ellipsis included, between words if it can. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const lastSpaceIndex = text.lastIndexOf(' ', maxLength - 1);
  const endIndex = lastSpaceIndex > maxLength / 2 ? lastSpaceIndex : maxLength - 1;
  const splitsSurrogatePair = (text.codePointAt(endIndex - 1) ?? 0) > 0xffff;
  return `${text.slice(0, splitsSurrogatePair ? endIndex - 1 : endIndex).trimEnd()}…`;
}
