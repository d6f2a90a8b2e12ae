/**
 * Folded month names in English, Dutch, French, German, Italian, Spanish, Portuguese and Latin,
 * with the contractions that engravers used ("Jany.", "Septr."). The index is the month minus 1.
 */
const MONTH_SPELLINGS = [
  'january jany januarij janvier janner gennaio enero janeiro januarius januarii ianuarii',
  'february feby febry februarij fevrier febbraio febrero fevereiro februarius februarii',
  'march mch maart mrt mars maerz marzo marco martius martii',
  'april apl avril aprile abril aprilis',
  'may mei meij mey maggio mayo maio maius maii',
  'june junij juny juin giugno junio junho junius junii iunii',
  'july julij juillet luglio julio julho julius julii iulii',
  'august augt augst augustus aout agosto augusti',
  'september sepr septr septembre settembre septiembre setembro septembris',
  'october octr oktober octobre ottobre octubre outubro octobris',
  'november novr novembre noviembre novembro novembris',
  'december decr decembre dezember dicembre diciembre dezembro decembris',
].map((spellings) => spellings.split(' '));

/** Continental dates give the month as a Roman numeral: "20.V.1570". */
const ROMAN_MONTHS = 'i ii iii iv v vi vii viii ix x xi xii'.split(' ');

const MIN_ABBREVIATION_LENGTH = 3;

/** Returns the month (1 to 12) that `word` names or abbreviates; null if it fits none or several. */
export function findMonth(word: string): number | null {
  if (ROMAN_MONTHS.includes(word)) return ROMAN_MONTHS.indexOf(word) + 1;
  if (word.length < MIN_ABBREVIATION_LENGTH) return null;
  const [month, otherMonth] = MONTH_SPELLINGS.flatMap((spellings, index) =>
    spellings.some((spelling) => spelling.startsWith(word)) ? [index + 1] : [],
  );
  return month !== undefined && otherMonth === undefined ? month : null;
}
