import { foldText } from './foldText';

const LEADING_PUNCTUATION = /^[^a-z0-9\u0080-\uffff]+/;

/** Returns a key that orders `text` without regard to case, accents or leading punctuation. */
export function getSortKey(text: string): string {
  return foldText(text).replace(LEADING_PUNCTUATION, '').replace(/\s+/g, ' ').trimEnd();
}

/** An ascending comparator. Strings compare by code unit, so pass keys from `getSortKey`. */
export function compareKeys<Key extends string | number>(a: Key, b: Key): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}
