import { foldText } from '@/domain/text/foldText';

import { replaceSynonyms } from './dateVocabulary';
import type { DateQualifier } from './itemDate';
import { parseRomanNumeral } from './romanNumeral';

export interface NormalizedDateText {
  /** Numbers, keywords and separators joined by single spaces: "1720 - 25", "late 17 century". */
  expression: string;
  qualifier: DateQualifier | null;
}

type Rewrite = [pattern: RegExp, replacement: string];

/** Applied before folding, which deletes non-ASCII symbols. */
const SYMBOL_REWRITES: Rewrite[] = [
  [/[~±≈]|\+\/-/g, ' circa '],
  [/^[<≤]/, 'before '],
  [/^[>≥]/, 'after '],
  [/(\d{4}\]?), ?[c©]\d{4}/, '$1'], // A copyright year after the publication year: "1973, c1974"
];

/** Applied to folded text, while its punctuation is intact. */
const PUNCTUATION_REWRITES: Rewrite[] = [
  [/^.*\bi\. ?e\b/, ''], // A correction replaces the printed date: "1703 [i.e. 1718]"
  [/[t ]\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]m|z|utc|[+-]\d\d:?\d\d)?$/, ''], // Time of day
  [/\b(\d{4})(0[1-9]|1[0-2])([0-3]\d)\b/, '$1-$2-$3'], // "15700520"
  [/\b(\d\d)(?:\?\?|uu|xx)/g, '$1--'], // Unknown digits: "16??", "16uu"
  [/\b(\d{3})[?ux]/g, '$1-'], // "165?", "165x"
  [/\?/g, ' circa '],
  [/\b(\d{4})\.\.(?=\d{4})/, '$1-'], // "1720..1725"
  [/\b(\d{1,2})\. ?(\d{1,2})\. ?(\d{4})\b/g, '$1/$2/$3'], // "20.5.1570"
  [/\b(\d{4})\. ?(\d{1,2})\. ?(\d{1,2})\b/g, '$1/$2/$3'], // "1570.05.20"
  [/^(\d{1,2})\.(\d{4})$/, '$1/$2'], // "05.1794"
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
  [/\b(early|mid|late|before|after) - (?=\d)/g, '$1 '], // "mid-17th", "pre-1650"
  [/ - century/g, ' century'], // "17th-century"
  [/\bcentury (x[vix]{0,4})$/, '$1 century'], // "siglo XVII"
];

/** Applied last. They leave "before" or "after" in front only where it qualifies the whole date. */
const RANGE_REWRITES: Rewrite[] = [
  [/^undated (?=.)/, ''], // An estimate follows: "n.d. (c. 1650)"
  [/^after (.+?) (?:to )?before /, '$1 to '],
  [/^from (.*\d{4} (?:- (?=\d{4})|to |until ))/, '$1'],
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

function applyRewrites(text: string, rewrites: Rewrite[]): string {
  return rewrites.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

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
