import { groupByKey } from '@/domain/arrays';
import { isCurrencyCode } from '@/domain/money/money';
import { foldText } from '@/domain/text/foldText';

import { FIELD_LABELS, FIELDS, type Field } from './fields';
import { AMBIGUOUS_HEADING_NAMES, HEADING_NAMES } from './headingNames';

export interface HeadingMatch {
  field: Field;
  /** Of two columns that match one field, that with the lower rank gets it. */
  rank: number;
  /** Set when the match holds only if most cells of the column match too. */
  cellPattern?: RegExp;
}

const MAX_HEADING_LENGTH = 80;
const SIMPLIFIED_HEADING_RANK = 100;
const AMBIGUOUS_NAME_RANK = 1000;

const CONNECTING_WORDS = new Set('of the or and s de d di del la van'.split(' '));
/** Units, metadata prefixes, and nouns that any column of a catalog can carry: "Map title". */
const OPTIONAL_WORDS = new Set(
  `mm cm in ins inch inches millimeters millimetres centimeters centimetres euro euros dollars pounds
  en dc dct dcterms sm map chart item object name approx`.split(/\s+/),
);
/** Such a note changes the meaning of a heading: "Price (sold)" is not the price paid. */
const OTHER_SUBJECT = /\b(?:sold|sale|asking|framed?|px|pixels|bytes|[km]b|birth|death|added)\b/i;

/** Returns the folded words of `heading`. "heightCm" and "height_cm" both have two. */
export function getHeadingWords(heading: string): string[] {
  const spacedHeading = heading.replace(/([a-z])([A-Z])/g, '$1 $2').replaceAll('#', ' no ');
  return foldText(spacedHeading).match(/[a-z0-9\u0080-\uffff]+/g) ?? [];
}

function createKey(words: string[]): string {
  return words
    .filter((word) => !CONNECTING_WORDS.has(word))
    .sort()
    .join(' ');
}

function listNameEntries(names: string, match: HeadingMatch): (HeadingMatch & { key: string })[] {
  return names.split(',').flatMap((name, nameIndex) => {
    const words = getHeadingWords(name);
    // The second key matches a heading without spaces: "PRICEPAID".
    const keys = new Set([createKey(words), words.join('')]);
    return [...keys].map((key) => ({ ...match, key, rank: match.rank + nameIndex }));
  });
}

const MATCHES_BY_KEY = groupByKey(
  [
    ...FIELDS.flatMap((field) =>
      listNameEntries(`${FIELD_LABELS[field]}, ${HEADING_NAMES[field] ?? ''}`, { field, rank: 0 }),
    ),
    ...AMBIGUOUS_HEADING_NAMES.flatMap(({ names, ...match }) =>
      listNameEntries(names, { ...match, rank: AMBIGUOUS_NAME_RANK }),
    ),
  ].filter(({ key }) => key !== ''),
  ({ key }) => key,
);

function getRequiredWords(heading: string): string[] {
  return getHeadingWords(heading).filter(
    (word) => !OPTIONAL_WORDS.has(word) && !isCurrencyCode(word.toUpperCase()) && /\D/.test(word),
  );
}

/** Returns the keys of `heading`, from the whole of it to its first part: "Author/Creator (main)". */
function listKeys(heading: string): string[] {
  const wordLists = [getHeadingWords(heading), getRequiredWords(heading)];
  if (!OTHER_SUBJECT.test(heading)) {
    wordLists.push(getRequiredWords(heading.split(/[(（[/&,]/)[0] ?? ''));
  }
  return [...new Set(wordLists.map(createKey))];
}

/** Returns every field that `heading` can name. */
export function matchHeading(heading: string): HeadingMatch[] {
  if (heading === '' || heading.length > MAX_HEADING_LENGTH) return [];
  return listKeys(heading).flatMap((key, keyIndex) =>
    (MATCHES_BY_KEY.get(key) ?? []).map((match) => ({
      ...match,
      rank: match.rank + keyIndex * SIMPLIFIED_HEADING_RANK,
    })),
  );
}

/** Counts the distinct fields that `cells` name, as a measure of how likely they are the header. */
export function countKnownHeadings(cells: string[]): number {
  return new Set(cells.flatMap((cell) => matchHeading(cell)[0]?.field ?? [])).size;
}
