import { MAKER_FIELDS } from '@/domain/records/itemLabels';
import type { ItemRecord } from '@/domain/records/types';
import { normalizeSearchText } from '@/domain/text/searchText';

const ITEM_SUGGESTION_FIELDS = [
  ...MAKER_FIELDS,
  'itemType',
  'depictedRegion',
  'physicalLocation',
  'projection',
  'printingTechnique',
  'coloring',
  'publicationPlace',
  'sourceAtlas',
] as const;
export type ItemSuggestionField = (typeof ITEM_SUGGESTION_FIELDS)[number];

export type SuggestionField =
  | ItemSuggestionField
  | 'legendLanguage'
  | 'conservationWork'
  | 'conservator'
  | 'candidateMaker'
  | 'provenanceSource';

/** A value that the collection already uses in `field`. */
export interface SuggestionTerm {
  field: SuggestionField;
  value: string;
  searchText: string;
}

export function getSuggestionTerms(record: ItemRecord): SuggestionTerm[] {
  const { item, conservationEntries, comparisons, provenanceEntries } = record;
  const valuesByField: [SuggestionField, (string | null)[]][] = [
    ['legendLanguage', item.legendLanguages],
    ['conservationWork', conservationEntries.map((entry) => entry.work)],
    ['conservator', conservationEntries.map((entry) => entry.conservator)],
    ['candidateMaker', comparisons.map((comparison) => comparison.candidateMaker)],
    ['provenanceSource', provenanceEntries.map((entry) => entry.source)],
  ];
  for (const field of ITEM_SUGGESTION_FIELDS) valuesByField.push([field, [item[field]]]);

  return valuesByField.flatMap(([field, values]) =>
    [...new Set(values)].flatMap((value) =>
      value ? [{ field, value, searchText: normalizeSearchText(value) }] : [],
    ),
  );
}
