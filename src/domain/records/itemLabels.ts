import { formatCentury } from '@/domain/dates/century';
import { formatItemDate } from '@/domain/dates/itemDate';

import type { Item } from './types';

export const MAKER_FIELDS = ['cartographer', 'engraver', 'publisher', 'printingHouse'] as const;
export type MakerField = (typeof MAKER_FIELDS)[number];

/** Fills the publisher field of a sheet that names none. It is never shown as a maker. */
export const NOT_STATED = 'Not stated';

/** The labels of the free-text fields of an item, for forms, Detail, reports and spreadsheets. */
export const ITEM_TEXT_LABELS = {
  title: 'Title',
  fullTitle: 'Full title as printed',
  sheetInfo: 'Sheet detail',
  itemType: 'Type',
  depictedRegion: 'Region shown',
  inventoryNumber: 'Inventory number',
  physicalLocation: 'Kept in',
  cartographer: 'Cartographer',
  engraver: 'Engraver',
  publisher: 'Publisher',
  printingHouse: 'Printing house',
  editionStatement: 'Edition statement',
  projection: 'Projection',
  printingTechnique: 'Technique',
  coloring: 'Coloring',
  publicationPlace: 'Place of publication',
  sourceAtlas: 'Source atlas',
} as const satisfies Partial<Record<keyof Item, string>>;
export type ItemTextField = keyof typeof ITEM_TEXT_LABELS;

export function formatEra(century: number | null): string | null {
  return century === null ? null : `${formatCentury(century)} century`;
}

export function formatDateOrEra(item: Item): string | null {
  return formatItemDate(item) ?? formatEra(item.century);
}

/** Returns the first named maker, in the order of MAKER_FIELDS. */
export function getPrimaryMaker(item: Item): string | null {
  const makers = MAKER_FIELDS.map((field) => item[field]);
  return makers.find((maker) => maker && maker.toLowerCase() !== NOT_STATED.toLowerCase()) ?? null;
}

/** Returns the maker as a byline shows it. The cartographer of an unsigned sheet is attributed. */
export function formatMakerByline(item: Item): string | null {
  if (!item.unsigned) return getPrimaryMaker(item);
  return item.cartographer ? `Attributed to ${item.cartographer}` : 'Unsigned';
}
