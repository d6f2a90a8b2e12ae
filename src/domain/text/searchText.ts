import { foldText } from './foldText';

const ASCII_PUNCTUATION = /[^a-z0-9\s\u0080-\uffff]+/g;
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]/g;
const QUERY_SEPARATORS = /[\s'.,;:/&+-]+/;
/** The separator inside an inventory number, after a prefix of up to three letters. */
const SPACE_AFTER_PREFIX = /\b([a-z]{1,3}) (?=\d)/g;
const HYPHEN_AFTER_PREFIX = /\b([a-z]{1,3})-(?=\d)/g;

/**
 * Returns the form of `text` that is stored for search. Punctuation is deleted, not replaced by a
 * space, so "d’Anville" contains both "danville" and "anville". "M-012" and "M 012" become "m012".
 */
export function normalizeSearchText(text: string): string {
  return foldText(text)
    .replace(ASCII_PUNCTUATION, '')
    .replace(IRREGULAR_WHITESPACE, ' ')
    .replace(SPACE_AFTER_PREFIX, '$1')
    .replaceAll('v', 'u')
    .replaceAll('j', 'i')
    .trim();
}

/**
 * Returns the distinct normalized words of `query`. It splits at punctuation that may stand for a
 * space, so "Saint-Domingue" finds "Saint Domingue". "M-012" stays whole and does not find "P-012".
 */
export function getSearchWords(query: string): string[] {
  const words = foldText(query)
    .replace(HYPHEN_AFTER_PREFIX, '$1')
    .split(QUERY_SEPARATORS)
    .map(normalizeSearchText)
    .filter((word) => word !== '');
  return [...new Set(words)];
}

/** Equivalent to `instr(normalizedText, word) > 0` in SQL for every word. */
export function matchesSearchWords(normalizedText: string, words: readonly string[]): boolean {
  return words.every((word) => normalizedText.includes(word));
}
