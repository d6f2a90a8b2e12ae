// Columns have the names of their domain fields. Only booleans, arrays and objects are converted.
import type { Money } from '@/domain/money/money';
import type {
  Condition,
  GradeHistoryEntry,
  Item,
  Photo,
  ProvenanceEntry,
} from '@/domain/records/types';

export type ItemRow = Omit<Item, 'unsigned' | 'favorite' | 'legendLanguages' | 'valuation'> & {
  unsigned: number;
  favorite: number;
  legendLanguages: string;
  valuationMinor: number | null;
  valuationCurrency: string | null;
  valuationDate: string | null;
};

export function serializeItem({ valuation, ...item }: Item): ItemRow {
  return {
    ...item,
    unsigned: Number(item.unsigned),
    favorite: Number(item.favorite),
    legendLanguages: JSON.stringify(item.legendLanguages),
    valuationMinor: valuation?.amountMinor ?? null,
    valuationCurrency: valuation?.currency ?? null,
    valuationDate: valuation?.date ?? null,
  };
}

export function deserializeItem({
  valuationMinor,
  valuationCurrency,
  valuationDate,
  ...row
}: ItemRow): Item {
  const money = deserializeMoney(valuationMinor, valuationCurrency);
  return {
    ...row,
    unsigned: Boolean(row.unsigned),
    favorite: Boolean(row.favorite),
    legendLanguages: JSON.parse(row.legendLanguages),
    valuation: money && { ...money, date: valuationDate },
  };
}

export type ConditionRow = Omit<Condition, 'defects' | 'unscoredDefects' | 'gradeHistory'> & {
  defects: string;
  unscoredDefects: string;
};

export function serializeCondition({ gradeHistory, ...condition }: Condition): ConditionRow {
  return {
    ...condition,
    defects: JSON.stringify(condition.defects),
    unscoredDefects: JSON.stringify(condition.unscoredDefects),
  };
}

export function deserializeCondition(row: ConditionRow, historyRows: GradeHistoryRow[]): Condition {
  return {
    ...row,
    defects: JSON.parse(row.defects),
    unscoredDefects: JSON.parse(row.unscoredDefects),
    gradeHistory: historyRows.map((entry) => ({ ...entry, defects: JSON.parse(entry.defects) })),
  };
}

export type GradeHistoryRow = Omit<GradeHistoryEntry, 'defects'> & { defects: string };

export function serializeGradeHistoryEntry(entry: GradeHistoryEntry): GradeHistoryRow {
  return { ...entry, defects: JSON.stringify(entry.defects) };
}

export type PhotoRow = Omit<Photo, 'location'> & { location: string | null };

export function serializePhoto(photo: Photo): PhotoRow {
  return { ...photo, location: photo.location && JSON.stringify(photo.location) };
}

export function deserializePhoto(row: PhotoRow): Photo {
  return { ...row, location: row.location && JSON.parse(row.location) };
}

export type ProvenanceRow = Omit<ProvenanceEntry, 'price' | 'isAcquisition'> & {
  priceMinor: number | null;
  priceCurrency: string | null;
  isAcquisition: number;
};

export function serializeProvenanceEntry({ price, ...entry }: ProvenanceEntry): ProvenanceRow {
  return {
    ...entry,
    priceMinor: price?.amountMinor ?? null,
    priceCurrency: price?.currency ?? null,
    isAcquisition: Number(entry.isAcquisition),
  };
}

export function deserializeProvenanceEntry({
  priceMinor,
  priceCurrency,
  ...row
}: ProvenanceRow): ProvenanceEntry {
  return {
    ...row,
    price: deserializeMoney(priceMinor, priceCurrency),
    isAcquisition: Boolean(row.isAcquisition),
  };
}

function deserializeMoney(amountMinor: number | null, currency: string | null): Money | null {
  return amountMinor === null || currency === null ? null : { amountMinor, currency };
}
