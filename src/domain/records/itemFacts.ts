import { formatItemDate } from '@/domain/dates/itemDate';
import { formatSize, type LengthUnit } from '@/domain/lengths/length';
import { formatInteger } from '@/domain/text/wording';

import { formatEra, ITEM_TEXT_LABELS, MAKER_FIELDS, type ItemTextField } from './itemLabels';
import type { Item } from './types';

/** A labelled value, as Detail and the sheet report list it. */
export interface Fact {
  label: string;
  value: string;
}

type OptionalFact = [label: string, value: string | null];

export function omitEmptyFacts(facts: OptionalFact[]): Fact[] {
  return facts.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

function getTextFact(item: Item, field: ItemTextField): OptionalFact {
  return [ITEM_TEXT_LABELS[field], item[field]];
}

export function getIdentificationFacts(item: Item, lengthUnit: LengthUnit): Fact[] {
  const formattedDate = formatItemDate(item);
  const isDateTextRedundant = item.dateText?.replace('-', '–') === formattedDate;
  return omitEmptyFacts([
    ['Date', formattedDate],
    ['Era', formatEra(item.century)],
    ['Image, h × w', formatSize(item.imageHeightMm, item.imageWidthMm, lengthUnit)],
    ['Sheet, h × w', formatSize(item.sheetHeightMm, item.sheetWidthMm, lengthUnit)],
    getTextFact(item, 'itemType'),
    getTextFact(item, 'depictedRegion'),
    getTextFact(item, 'inventoryNumber'),
    getTextFact(item, 'physicalLocation'),
    ['Date as written', isDateTextRedundant ? null : item.dateText],
    getTextFact(item, 'sheetInfo'),
    getTextFact(item, 'fullTitle'),
  ]);
}

export function getMakerFacts(item: Item): Fact[] {
  return omitEmptyFacts(MAKER_FIELDS.map((field) => getTextFact(item, field)));
}

export function getEditionFacts(item: Item): Fact[] {
  return omitEmptyFacts([
    ['Legend language', item.legendLanguages.join(', ')],
    getTextFact(item, 'projection'),
    getTextFact(item, 'printingTechnique'),
    getTextFact(item, 'coloring'),
    getTextFact(item, 'publicationPlace'),
    ['Print run', item.printRun === null ? null : formatInteger(item.printRun)],
    getTextFact(item, 'sourceAtlas'),
    getTextFact(item, 'editionStatement'),
  ]);
}
