/**
 * The keywords of the date grammar, each with its comma-separated synonyms in the languages of
 * map catalogs. Synonyms are folded and have a space in place of a period: "n.d." is "n d".
 */
const SYNONYMS_BY_KEYWORD = {
  circa: `c, ca, cca, cir, circ, about, abt, around, approx, approximately, probably, prob,
    possibly, perhaps, est, estimated, omstreeks, omstr, rond, ongeveer, vermoedelijk,
    waarschijnlijk, vers, environ, um, etwa, gegen, wohl, hacia, cerca, verso, intorno al`,
  before: `bef, pre, ante, by, prior to, not after, no later than, not later than, voor, avant, vor,
    antes, prima del`,
  after: `aft, post, not before, no earlier than, not earlier than, na, apres, nach, dopo, despues`,
  from: 'since, sinds, vanaf, depuis, seit, ab, desde',
  until: 'till, tot, tot en met, bis',
  present: 'now, today, heden, heute',
  to: 'through, and, or, en, et, ou, a, und, oder, y, e, o, al',
  undated: `n d, nd, n / a, no date, not dated, unknown, date of publication not identified, s d, sd,
    s a, s f, s j, z j, zj, z d, o j, o d, sine anno, sans date, non date, zonder jaar, ongedateerd,
    onbekend, ohne jahr, undatiert, unbekannt, senza data, sin fecha`,
  century:
    'centuries, cent, cen, eeuw, siecle, siecles, jahrhundert, jahrhunderts, jh, jhd, secolo, sec, siglo',
  early: 'beginning, start, begin, vroeg, debut, anfang, fruhes, inizio, principios',
  mid: 'middle, midden, middel, medio, milieu, mitte, mediados',
  late: `end, last, latter, eind, einde, laat, laatst, laatste, fin, dernier, ende, spates, letztes,
    fine, finales`,
  half: 'helft, moitie, halfte, meta, mitad',
  quarter: 'kwart, quart, viertel, quarto, cuarto',
  season: 'spring, summer, autumn, fall, winter',
  1: 'first, eerste, premier, premiere, erste, erstes, prima, primera',
  2: 'second, tweede, seconde, deuxieme, zweite, zweites, seconda, segunda',
  3: 'third, derde, troisieme, drittes',
  4: 'fourth, vierde, quatrieme, viertes',
};

/** Words that do not change the reading. "of" is also Dutch for "or", which needs no keyword. */
const IGNORED_PHRASES = `anno, anno domini, ao, a d, ad, year, date, dated, published, printed,
  reprinted, issued, copyright, in, on, the, of, between, tussen, entre, zwischen, tra, de, del, den,
  der, des, du, le, van, von`;

function splitPhrases(phrases: string): string[] {
  return phrases.split(/,\s*/);
}

const KEYWORDS_BY_PHRASE = new Map([
  ...Object.entries(SYNONYMS_BY_KEYWORD).flatMap(([keyword, synonyms]) =>
    splitPhrases(synonyms).map((phrase) => [phrase, keyword] as const),
  ),
  ...splitPhrases(IGNORED_PHRASES).map((phrase) => [phrase, ''] as const),
]);

/** Longest first, so that "a d" is preferred to "a". */
const PHRASES = [...KEYWORDS_BY_PHRASE.keys()].sort((a, b) => b.length - a.length);
const PHRASE = new RegExp(`\\b(?=[a-z])(?:${PHRASES.join('|')})\\b`, 'g');

/** Replaces each known phrase in space-separated `tokenText` with its keyword. */
export function replaceSynonyms(tokenText: string): string {
  return tokenText.replace(PHRASE, (phrase) => KEYWORDS_BY_PHRASE.get(phrase) ?? phrase);
}
