import { foldText } from '@/domain/text/foldText';
import { applyRewrites, type Rewrite } from '@/domain/text/rewrite';

import { replaceSynonyms } from './dateVocabulary';
import type { DateQualifier } from './itemDate';
import { parseRomanNumeral } from './romanNumeral';

export interface NormalizedDateText {
  /** Numbers, keywords and separators joined by single spaces: "1720 - 25", "late 17 century". */
  expression: string;
  qualifier: DateQualifier | null;
}

/** Applied before folding, which deletes non-ASCII symbols. */
const SYMBOL_REWRITES: Rewrite[] = [
  [/[~±≈]|\+\/-/g, ' circa '],
  [/^[<≤]/, 'before '],
  [/^[>≥]/, 'after '],
  [/\b(\d\d)—(?=\W*$)/, '$1--'], // iOS turns the hyphens of "16--" into a dash
  [/(\d{4}\]?), ?[c©]\d{4}/, '$1'], // A copyright year after the publication year: "1973, c1974"
];

/** Applied to folded text, while its punctuation is intact. */
const PUNCTUATION_REWRITES: Rewrite[] = [
  [/^.*\bi\. ?e\b/, ''], // A correction replaces the printed date: "1703 [i.e. 1718]"
  [/[t ]\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]m|z|utc|[+-]\d\d:?\d\d)?$/, ''], // Time of day
  [/^([12]),?(\d{3})(?:[.,]0+)?$/, '$1$2'], // A year formatted as a number: "1,650", "1650.0"
  [/^(\d{4})-00-00$/, '$1'], // Databases store an unknown month or day as 00
  [/^(\d{4})-(\d\d)-00$/, '$2/$1'],
  [/\b(\d{1,3})\[(\d{1,3})\b/, '$1$2'], // Digits supplied by the cataloger: "178[5]"
  [/\b(\d{4})(0[1-9]|1[0-2])([0-3]\d)\b/, '$1-$2-$3'], // "15700520"
  [/\b(\d\d)(?:\?\?|uu|xx)/g, '$1--'], // Unknown digits: "16??", "16uu"
  [/\b(\d{3})[?ux]/g, '$1-'], // "165?", "165x"
  [/\[(\d\d)\.\.(?=[\]?])/, '$1--'], // French libraries: "[17..]", "[176.]"
  [/\[(\d{3})\.(?=[\]?])/, '$1-'],
  [/\?/g, ' circa '],
  [/\b(\d{4})\.\.(?=\d{4})/, '$1-'], // "1720..1725"
  [/\b(\d{1,2})\. ?(\d{1,2})\. ?(\d{4})\b/g, '$1/$2/$3'], // "20.5.1570"
  [/\b(\d{4})\. ?(\d{1,2})\. ?(\d{1,2})\b/g, '$1/$2/$3'], // "1570.05.20"
  [/^(\d{1,2})\.(\d{4})$/, '$1/$2'], // "05.1794"
  [/([a-z])(\d)/g, '$1 $2'], // "March1st", "C17th"
  [/\b(\d{1,2}|x[vix]{0,4})(?:st|nd|rd|th|d|de|ste|e|er|re|eme|o)\b/g, '$1'], // Ordinal suffixes
  [/[.,;:()[\]{}"']/g, ' '],
];

/** Applied to tokens before synonyms, where "c" would become "circa". */
const ABBREVIATION_REWRITES: Rewrite[] = [
  [/\b(\d\d|x[vix]{0,4}) c$/, '$1 century'], // "17th c."
  [/\bc (1[5-9]|2[01])$/, '$1 century'], // "C17th"
  [/\b(x[vix]{0,4}) s$/, '$1 century'], // "XVIIe s."
  [/\bs (x[vix]{0,4})$/, '$1 century'], // "s. XVII"
];

/** Applied to tokens after synonyms. */
const KEYWORD_REWRITES: Rewrite[] = [
  [/\b(early|mid) - (?:to - )?(mid|late)\b/, '$1 to $2'], // "mid-to-late"
  [/\b(early|mid|late|before|after) - (?=\d)/g, '$1 '], // "mid-17th", "pre-1650"
  [/ - century/g, ' century'], // "17th-century"
  [/\bcentury (x[vix]{0,4})$/, '$1 century'], // "siglo XVII"
];

/** Applied last. They leave "before" or "after" in front only where it qualifies the whole date. */
const RANGE_REWRITES: Rewrite[] = [
  [/^undated (?=.)/, ''], // An estimate follows: "n.d. (c. 1650)"
  [/^after (.+?) (?:to )?before /, '$1 to '],
  [/^(?:from )?(.+) (?:-|to|until) present$/, 'after $1'],
  [/^from (?=.*\d{4}.*\d{4})/, ''], // "from 1720 to 1725"
  [/^from (?=\d{4} (?:-|to) (?:1[3-9]|[2-9]\d)$)/, ''], // "from 1720-25", but not "from 1794-05"
  [/^from /, 'after '],
  [/^until /, 'before '],
  [/^(\d{4}) (?:-|\+|to later|onwards?)$/, 'after $1'], // "1942-", "1650 or later"
  [/^(\d{4}) to earlier$/, 'before $1'],
  [/ until /, ' to '],
  // "17th or 18th century"
  [/\b(1\d|20) (?=(?:(?:-|\/|to) )?(?:(?:early|mid|late) )?\d\d century$)/, '$1 century '],
];

const TOKEN = /\d+|[a-z]+|\S/g;
const ROMAN_YEAR = /\bm ?[mdc][mdclxvi]*(?: [dclxvi]+)*\b/g;
const ROMAN_CENTURY = /\bx[vix]{0,4}\b(?=.* century)/g;

function separateTokens(text: string): string {
  return (text.match(TOKEN) ?? []).join(' ');
}

function convertRomanNumeral(numeral: string): string {
  return String(parseRomanNumeral(numeral.replaceAll(' ', '')) ?? numeral);
}

function convertToKeywords(text: string): string {
  const foldedText = foldText(applyRewrites(text, SYMBOL_REWRITES));
  const tokenText = separateTokens(applyRewrites(foldedText, PUNCTUATION_REWRITES));
  const expandedText = applyRewrites(
    tokenText.replace(ROMAN_YEAR, convertRomanNumeral),
    ABBREVIATION_REWRITES,
  );
  const keywordText = applyRewrites(
    separateTokens(replaceSynonyms(expandedText)),
    KEYWORD_REWRITES,
  );
  return keywordText.replace(ROMAN_CENTURY, convertRomanNumeral);
}

/** Reduces the spellings, languages and punctuation of a typed date to one small grammar. */
export function normalizeDateText(text: string): NormalizedDateText {
  const tokens = convertToKeywords(text).split(' ');
  const unqualifiedText = tokens.filter((token) => token !== 'circa').join(' ');
  const expression = applyRewrites(unqualifiedText, RANGE_REWRITES);

  const [firstToken, ...otherTokens] = expression.split(' ');
  if (firstToken === 'before' || firstToken === 'after') {
    return { expression: otherTokens.join(' '), qualifier: firstToken };
  }
  return { expression, qualifier: tokens.includes('circa') ? 'circa' : null };
}
