import { CONFIDENCE_LEVELS, type ConfidenceLevel } from '@/domain/attribution/attributionTerms';
import { GRADES, type Grade } from '@/domain/condition/grades';
import { findLanguageNames } from '@/domain/suggestions/languages';
import { foldText } from '@/domain/text/foldText';

import { UNREADABLE, type RowReader } from './rowReader';

export const EXPORTED_LANGUAGE_SEPARATOR = '; ';

/** Folded. A term between two grades, such as "near fine" or "excellent", is not guessed. */
const GRADE_TERMS: Record<Grade, RegExp> = {
  Mint: /^(?:mint|m|as new|nieuwstaat|neuwertig|neuf|comme neuf|come nuovo|como nuevo)$/,
  Fine: /^(?:fine|f|fn)$/,
  VeryGood:
    /^(?:very[ _-]?good|v\.? ?g|v\.? ?good|zeer goed|sehr gut|tres bon|tbe|molto buon[oe]|muy bueno?|muito bom|mycket gott|bardzo dobry)$/,
  Good: /^(?:good|g|gd|goed|gut|bon|be|buon[oe]|bueno?|bom|gott|dobry)$/,
  Fair: /^(?:fair|fr|redelijk|matig|massig|moyen|passable|discreto|regular|razoavel)$/,
  Poor: /^(?:poor|p|pr|slecht|schlecht|mauvais|cattivo|scarso|malo?|mau)$/,
};
const CONDITION_WORD = /\b(?:in|overall|condition|etat|estado|stato|zustand|staat|skick)\b/g;
const CLAUSE_SEPARATOR = /[,;:(\n]|\. | - | with /;

const YES = /^(?:yes|y|true|1|x|\*|✓|✔|★|ja|j|waar|wahr|oui|vrai|s[iíì]|sim)$/i;
const NO = /^(?:no|n|false|0|nee|nein|nej|onwaar|falsch|non|faux|não)$/i;

const LANGUAGE_SEPARATOR = /[,;|/&+\n]| (?:and|en|und|et|e|y) /i;

function findGrade(foldedText: string): Grade | undefined {
  const term = foldedText
    .replace(CONDITION_WORD, '')
    .replace(/[\s.+-]{1,4}$/, '')
    .trim();
  return GRADES.find((grade) => GRADE_TERMS[grade].test(term));
}

/** Reads "VG, light foxing" as a grade, but neither "Good margins" nor "Good - Very Good". */
function findLeadingGrade(foldedText: string): Grade | undefined {
  const [grade, ...laterGrades] = foldedText.split(CLAUSE_SEPARATOR).map(findGrade);
  return laterGrades.some(Boolean) ? undefined : grade;
}

export function readGrade(reader: RowReader): Grade | null {
  const foldedText = foldText(reader.peekText('grade'));
  const wholeGrade = findGrade(foldedText);
  const grade = reader.readValue('grade', 'a grade', () => {
    const value = wholeGrade ?? findLeadingGrade(foldedText);
    return value ? { ok: true, value } : UNREADABLE;
  });
  if (!wholeGrade || /\+|-$/.test(foldedText)) reader.keepInRemarks('grade');
  return grade;
}

export function readFlag(reader: RowReader, field: 'unsigned' | 'favorite'): boolean {
  const flag = reader.readValue(field, 'a yes or no', (text) =>
    YES.test(text) || NO.test(text) ? { ok: true, value: YES.test(text) } : UNREADABLE,
  );
  return flag ?? false;
}

export function readConfidence(reader: RowReader): ConfidenceLevel {
  const confidence = reader.readValue('attributionConfidence', 'a confidence level', (text) => {
    const value = CONFIDENCE_LEVELS.find((level) => foldText(level) === foldText(text));
    return value ? { ok: true, value } : UNREADABLE;
  });
  return confidence ?? 'Unknown';
}

export function readLanguages(reader: RowReader): string[] {
  // The form accepts any name as a language, so an exported list is not looked up.
  if (reader.getExportedItemId()) {
    return reader.readText('languages')?.split(EXPORTED_LANGUAGE_SEPARATOR).filter(Boolean) ?? [];
  }
  const terms = reader.peekText('languages').split(LANGUAGE_SEPARATOR);
  const namesByTerm = terms.filter((term) => term.trim() !== '').map(findLanguageNames);
  const names = [...new Set(namesByTerm.flat())];
  const languages = reader.readValue('languages', 'a language', () =>
    names.length > 0 ? { ok: true, value: names } : UNREADABLE,
  );
  if (namesByTerm.some((termNames) => termNames.length === 0)) reader.keepInRemarks('languages');
  return languages ?? [];
}
