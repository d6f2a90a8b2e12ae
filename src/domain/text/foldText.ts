/** Letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  þ: 'th',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};

const NON_ASCII_CHARACTER = /[\u0080-\u{10ffff}]/gu;
const APOSTROPHE = /[‘’‛′´ʹʻʼ]/;
const DASH = /[‐‑‒–—―−]/;

/** Normalization and Unicode property classes are slow in Hermes, so each runs once a character. */
const foldedCharacterCache = new Map<string, string>();

function foldCharacter(character: string): string {
  if (APOSTROPHE.test(character)) return "'";
  if (DASH.test(character)) return '-';
  return character
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\s/g, ' ')
    .replace(/[^\p{L}\p{N} -~]/gu, '')
    .replace(NON_ASCII_CHARACTER, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

function getFoldedCharacter(character: string): string {
  let folded = foldedCharacterCache.get(character);
  if (folded === undefined) {
    folded = foldCharacter(character);
    foldedCharacterCache.set(character, folded);
  }
  return folded;
}

/**
 * Lowercases `text`, removes accents and expands ligatures. Typographic apostrophes, dashes and
 * spaces become ASCII, so every non-ASCII character of the result is a letter or a digit.
 */
export function foldText(text: string): string {
  return text.toLowerCase().replace(NON_ASCII_CHARACTER, getFoldedCharacter);
}
