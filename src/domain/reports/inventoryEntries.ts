import type { Grade } from '@/domain/condition/grades';
import { formatSize, type LengthUnit } from '@/domain/lengths/length';
import type { Money } from '@/domain/money/money';
import { getSheetPhotos } from '@/domain/photos/photoRoles';
import { omitEmptyFacts, type Fact } from '@/domain/records/itemFacts';
import { formatDateOrEra, formatMakerByline } from '@/domain/records/itemLabels';
import type { ItemRecord } from '@/domain/records/types';
import { compareKeys, getSortKey } from '@/domain/text/sortKey';

/** Every thumbnail is inlined in one HTML string, so their number bounds its size. */
export const MAX_THUMBNAIL_ITEM_COUNT = 1000;

const PADDED_NUMBER_LENGTH = 12;

/** What one row of the inventory shows. */
export interface InventoryEntry {
  thumbnailName: string | null;
  inventoryNumber: string | null;
  title: string;
  makerLabel: string | null;
  dateLabel: string | null;
  /** The size of the image, or else that of the sheet. */
  size: Fact | null;
  grade: Grade | null;
  physicalLocation: string | null;
  valuation: Money | null;
  pricePaid: Money | null;
}

export function canIncludeThumbnails(itemCount: number): boolean {
  return itemCount <= MAX_THUMBNAIL_ITEM_COUNT;
}

export function buildInventoryEntry(record: ItemRecord, lengthUnit: LengthUnit): InventoryEntry {
  const { item } = record;
  const sizes = omitEmptyFacts([
    ['image', formatSize(item.imageHeightMm, item.imageWidthMm, lengthUnit)],
    ['sheet', formatSize(item.sheetHeightMm, item.sheetWidthMm, lengthUnit)],
  ]);
  return {
    thumbnailName: getSheetPhotos(record.photos)[0]?.thumbnailName ?? null,
    inventoryNumber: item.inventoryNumber,
    title: item.title,
    makerLabel: formatMakerByline(item),
    dateLabel: formatDateOrEra(item),
    size: sizes[0] ?? null,
    grade: record.condition.finalGrade,
    physicalLocation: item.physicalLocation,
    valuation: item.valuation,
    pricePaid: record.provenanceEntries.find((entry) => entry.isAcquisition)?.price ?? null,
  };
}

/** Puts "M-2" before "M-10". Entries without a number come last, in their given order. */
export function sortByInventoryNumber(entries: InventoryEntry[]): InventoryEntry[] {
  const numberedEntries = entries
    .flatMap((entry) =>
      entry.inventoryNumber ? [{ entry, key: getNumberSortKey(entry.inventoryNumber) }] : [],
    )
    .sort((a, b) => compareKeys(a.key, b.key))
    .map(({ entry }) => entry);
  return [...numberedEntries, ...entries.filter((entry) => !entry.inventoryNumber)];
}

function getNumberSortKey(inventoryNumber: string): string {
  return getSortKey(inventoryNumber).replace(/\d+/g, (digits) =>
    digits.padStart(PADDED_NUMBER_LENGTH, '0'),
  );
}
