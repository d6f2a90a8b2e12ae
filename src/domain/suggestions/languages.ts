import { foldText } from '@/domain/text/foldText';

interface Language {
  name: string;
  marcCode: string;
  /** Space-separated and folded: the ISO 639 codes, then the name in other languages. */
  aliases: string;
}

/** Common legend languages, which the form suggests. */
export const LANGUAGES: Language[] = [
  { name: 'Latin', marcCode: 'lat', aliases: 'la latijn latein lateinisch latino latina latim' },
  {
    name: 'Dutch',
    marcCode: 'dut',
    aliases: 'nl nld flemish nederlands niederlandisch neerlandais olandese neerlandes holandes',
  },
  {
    name: 'French',
    marcCode: 'fre',
    aliases: 'fr fra francais frans franzosisch francese frances',
  },
  {
    name: 'German',
    marcCode: 'ger',
    aliases: 'de deu deutsch duits allemand tedesco aleman alemao',
  },
  { name: 'English', marcCode: 'eng', aliases: 'en engels englisch anglais inglese ingles' },
  { name: 'Italian', marcCode: 'ita', aliases: 'it italiano italiaans italienisch italien' },
  {
    name: 'Spanish',
    marcCode: 'spa',
    aliases: 'es espanol castilian spaans spanisch espagnol spagnolo',
  },
  {
    name: 'Portuguese',
    marcCode: 'por',
    aliases: 'pt portugues portugees portugiesisch portugais portoghese',
  },
  { name: 'Russian', marcCode: 'rus', aliases: 'ru русскии russisch russe russo ruso' },
  { name: 'Swedish', marcCode: 'swe', aliases: 'sv svenska zweeds schwedisch suedois' },
  { name: 'Danish', marcCode: 'dan', aliases: 'da dansk deens danisch danois' },
  { name: 'Ancient Greek', marcCode: 'grc', aliases: 'oudgrieks altgriechisch' },
  { name: 'Arabic', marcCode: 'ara', aliases: 'ar arabisch arabe arabo' },
  { name: 'Ottoman Turkish', marcCode: 'ota', aliases: 'ottoman osmanisch' },
  { name: 'Chinese', marcCode: 'chi', aliases: 'zh zho 中文 chinees chinesisch chinois' },
  { name: 'Japanese', marcCode: 'jpn', aliases: 'ja 日本語 japans japanisch japonais' },
];

const LESS_COMMON_LANGUAGES: Language[] = [
  { name: 'Afrikaans', marcCode: 'afr', aliases: 'af' },
  { name: 'Armenian', marcCode: 'arm', aliases: 'hy hye' },
  { name: 'Bulgarian', marcCode: 'bul', aliases: 'bg' },
  { name: 'Catalan', marcCode: 'cat', aliases: 'ca catala valencian' },
  { name: 'Croatian', marcCode: 'hrv', aliases: 'hr hrvatski' },
  { name: 'Czech', marcCode: 'cze', aliases: 'cs ces cestina tschechisch' },
  { name: 'Estonian', marcCode: 'est', aliases: 'et eesti' },
  { name: 'Finnish', marcCode: 'fin', aliases: 'fi suomi' },
  { name: 'Greek', marcCode: 'gre', aliases: 'el ell grieks griechisch grec greco griego' },
  { name: 'Hebrew', marcCode: 'heb', aliases: 'he hebreeuws hebraisch hebreu' },
  { name: 'Hindi', marcCode: 'hin', aliases: 'hi' },
  { name: 'Hungarian', marcCode: 'hun', aliases: 'hu magyar ungarisch' },
  { name: 'Icelandic', marcCode: 'ice', aliases: 'is isl islenska' },
  { name: 'Indonesian', marcCode: 'ind', aliases: 'id' },
  { name: 'Irish', marcCode: 'gle', aliases: 'ga gaeilge' },
  { name: 'Korean', marcCode: 'kor', aliases: 'ko' },
  { name: 'Latvian', marcCode: 'lav', aliases: 'lv' },
  { name: 'Lithuanian', marcCode: 'lit', aliases: 'lt' },
  { name: 'Malay', marcCode: 'may', aliases: 'ms msa maleis' },
  { name: 'Nahuatl', marcCode: 'nah', aliases: 'nci' },
  { name: 'Norwegian', marcCode: 'nor', aliases: 'no nb nob norsk' },
  { name: 'Persian', marcCode: 'per', aliases: 'fa fas farsi' },
  { name: 'Polish', marcCode: 'pol', aliases: 'pl polski pools polnisch polonais' },
  { name: 'Romanian', marcCode: 'rum', aliases: 'ro ron' },
  { name: 'Serbian', marcCode: 'srp', aliases: 'sr' },
  { name: 'Slovak', marcCode: 'slo', aliases: 'sk slk' },
  { name: 'Slovenian', marcCode: 'slv', aliases: 'sl slovene' },
  { name: 'Thai', marcCode: 'tha', aliases: 'th' },
  { name: 'Turkish', marcCode: 'tur', aliases: 'tr turkce turks turkisch turc' },
  { name: 'Ukrainian', marcCode: 'ukr', aliases: 'uk' },
  { name: 'Vietnamese', marcCode: 'vie', aliases: 'vi' },
  { name: 'Welsh', marcCode: 'wel', aliases: 'cy cym cymraeg' },
];

const NAMES_BY_TERM = new Map(
  [...LANGUAGES, ...LESS_COMMON_LANGUAGES].flatMap(({ name, marcCode, aliases }) =>
    [foldText(name), marcCode, ...aliases.split(' ')].map((term) => [term, name] as const),
  ),
);

/** The text around a name, as in "In het Duits", "Latin text." or "['eng']". */
const SURROUNDING_TEXT = /\b(?:in|het|auf|text|languages?)\b|[.'"[\]]/g;

/** Returns the name of each of `terms`, or null if one is unknown. */
function findAllNames(terms: string[]): string[] | null {
  const names = terms.flatMap((term) => NAMES_BY_TERM.get(term) ?? []);
  return names.length === terms.length ? names : null;
}

/**
 * Returns the English names for a name or code, for several that spaces separate, or for MARC codes
 * that are run together ("latger"). The result is empty if any part of `text` is unknown.
 */
export function findLanguageNames(text: string): string[] {
  const term = foldText(text).replace(SURROUNDING_TEXT, '').trim();
  const marcCodes = /^(?:[a-z]{3})+$/.test(term) ? term.match(/.../g) : null;
  return findAllNames([term]) ?? findAllNames(marcCodes ?? term.split(/\s+/)) ?? [];
}
