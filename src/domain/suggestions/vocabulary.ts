import { NOT_STATED } from '@/domain/records/itemLabels';
import { getSearchWords, matchesSearchWords, normalizeSearchText } from '@/domain/text/searchText';

import { LANGUAGES } from './languages';
import type { SuggestionField } from './suggestionTerms';

export const MAX_SUGGESTION_COUNT = 8;

const VOCABULARY: Partial<Record<SuggestionField, string[]>> = {
  itemType: ['Map', 'Sea chart', 'Celestial chart', 'Town plan', 'View', 'Print'],
  legendLanguage: LANGUAGES.map((language) => language.name),
  projection: [
    'Plane chart',
    'Mercator',
    'Stereographic',
    'Oval',
    'Trapezoidal',
    'Ptolemaic',
    'Cordiform',
    NOT_STATED,
    'Double cordiform',
    'Globe gores',
    'Sinusoidal',
    'Polar stereographic',
    'Azimuthal equidistant',
    'Orthographic',
    'Gnomonic',
    'Globular',
    'Equidistant conic',
    'Bonne',
    'Cassini',
    'Lambert conformal conic',
    'Mollweide',
    'Polyconic',
  ],
  printingTechnique: [
    'Copper engraving',
    'Woodcut',
    'Etching',
    'Steel engraving',
    'Wood engraving',
    'Lithography',
    'Chromolithography',
    'Offset or photomechanical',
    'Manuscript',
  ],
  coloring: [
    'Uncolored',
    'Original outline color',
    'Original full color',
    'Later hand color',
    'Modern hand color',
    'Printed color',
    'Heightened with gold',
  ],
  conservationWork: [
    'Surface cleaned',
    'Washed',
    'Deacidified',
    'Flattened',
    'Tear repaired',
    'Loss infilled',
    'Re-margined',
    'Lined with tissue',
    'Backing removed',
    'Tape removed',
  ],
};

/**
 * Returns the values to offer for `typedText`: `collectionValues`, then the vocabulary of `field`,
 * each spelling once. A publisher field always starts with NOT_STATED.
 */
export function buildSuggestions(
  field: SuggestionField,
  typedText: string,
  collectionValues: string[],
): string[] {
  const searchWords = getSearchWords(typedText);
  const leadingValues = field === 'publisher' ? [NOT_STATED] : [];
  const valuesBySearchText = new Map<string, string>();
  for (const value of [...leadingValues, ...collectionValues, ...(VOCABULARY[field] ?? [])]) {
    const searchText = normalizeSearchText(value);
    if (matchesSearchWords(searchText, searchWords) && !valuesBySearchText.has(searchText)) {
      valuesBySearchText.set(searchText, value);
    }
  }
  return [...valuesBySearchText.values()]
    .filter((value) => value !== typedText.trim())
    .slice(0, MAX_SUGGESTION_COUNT);
}
