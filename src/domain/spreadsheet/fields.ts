import { ITEM_TEXT_LABELS } from '@/domain/records/itemLabels';

/** The fields that a column can fill, in the order of the export. A label is also its heading there. */
export const FIELD_LABELS = {
  title: ITEM_TEXT_LABELS.title,
  date: 'Date',
  era: 'Era',
  cartographer: ITEM_TEXT_LABELS.cartographer,
  engraver: ITEM_TEXT_LABELS.engraver,
  publisher: ITEM_TEXT_LABELS.publisher,
  printingHouse: ITEM_TEXT_LABELS.printingHouse,
  grade: 'Grade',
  seller: 'Bought from',
  purchaseDate: 'Purchase date',
  price: 'Price paid',
  currency: 'Currency',
  purchaseNotes: 'Purchase notes',
  earlierProvenance: 'Earlier provenance',
  valuation: 'Valuation',
  valuationCurrency: 'Valuation currency',
  valuationDate: 'Valuation date',
  imageSize: 'Image size',
  imageHeight: 'Image height',
  imageWidth: 'Image width',
  sheetSize: 'Sheet size',
  sheetHeight: 'Sheet height',
  sheetWidth: 'Sheet width',
  sizeUnit: 'Unit of size',
  itemType: ITEM_TEXT_LABELS.itemType,
  depictedRegion: ITEM_TEXT_LABELS.depictedRegion,
  sheetInfo: ITEM_TEXT_LABELS.sheetInfo,
  inventoryNumber: ITEM_TEXT_LABELS.inventoryNumber,
  physicalLocation: ITEM_TEXT_LABELS.physicalLocation,
  languages: 'Legend language',
  projection: ITEM_TEXT_LABELS.projection,
  printingTechnique: ITEM_TEXT_LABELS.printingTechnique,
  coloring: ITEM_TEXT_LABELS.coloring,
  publicationPlace: ITEM_TEXT_LABELS.publicationPlace,
  sourceAtlas: ITEM_TEXT_LABELS.sourceAtlas,
  editionStatement: ITEM_TEXT_LABELS.editionStatement,
  printRun: 'Print run',
  unsigned: 'Unsigned',
  attributionConfidence: 'Confidence',
  attributionNotes: 'Attribution notes',
  paperNotes: 'Paper notes',
  watermark: 'Watermark',
  favorite: 'Favorite',
  fullTitle: ITEM_TEXT_LABELS.fullTitle,
  remarks: 'Remarks',
  dateText: 'Date as written',
  itemId: 'Platemark ID',
};
export type Field = keyof typeof FIELD_LABELS;
export const FIELDS = Object.keys(FIELD_LABELS) as Field[];

/** Only the app's own export has these columns, so they are not offered for any other. */
export const EXPORT_ONLY_FIELDS: readonly Field[] = ['dateText', 'itemId'];

/** The cells of an `unmapped` column go into remarks. Only the user makes a column `omitted`. */
export type ColumnTarget = Field | 'unmapped' | 'omitted';

/** The target of each column of a table, in order. A field occurs at most once. */
export type ColumnMapping = ColumnTarget[];

export const TARGET_LABELS: Record<ColumnTarget, string> = {
  unmapped: 'Keep in remarks',
  omitted: 'Leave out',
  ...FIELD_LABELS,
};

/** Sets the target at `changedIndex`. A column that had the same field becomes `unmapped`. */
export function assignTarget(
  mapping: ColumnMapping,
  changedIndex: number,
  target: ColumnTarget,
): ColumnMapping {
  return mapping.map((currentTarget, index) => {
    if (index === changedIndex) return target;
    return currentTarget === target && target !== 'omitted' ? 'unmapped' : currentTarget;
  });
}
