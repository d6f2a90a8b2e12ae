import type { CalendarDate } from '@/domain/dates/calendar';
import { formatEntryDate } from '@/domain/dates/entryDate';
import { formatMoney } from '@/domain/money/money';
import { omitEmptyFacts, type Fact } from '@/domain/records/itemFacts';
import type { ItemNotes, ItemRecord, ProvenanceEntry } from '@/domain/records/types';
import { formatCount, joinParts } from '@/domain/text/wording';

export const NOTE_LABELS: Record<keyof ItemNotes, string> = {
  attributionNotes: 'Attribution notes',
  remarks: 'General remarks',
};

/** Returns the line below the source: "6 November 2021 · €7,250 · Your purchase". */
export function formatProvenanceDetails(entry: ProvenanceEntry, today: CalendarDate): string {
  return joinParts([
    entry.date && formatEntryDate(entry.date, today),
    entry.price && formatMoney(entry.price),
    entry.isAcquisition && 'Your purchase',
  ]);
}

/** Returns the valuation and the notes of `record`. */
export function getProvenanceFacts(record: ItemRecord, today: CalendarDate): Fact[] {
  const { valuation } = record.item;
  const valuationDate = valuation?.date && formatEntryDate(valuation.date, today);
  return omitEmptyFacts([
    ['Valuation', valuation && joinParts([formatMoney(valuation), valuationDate])],
    [NOTE_LABELS.attributionNotes, record.notes.attributionNotes],
    [NOTE_LABELS.remarks, record.notes.remarks],
  ]);
}

/** Returns the line of the collapsed section: "3 sources · 2 citations". */
export function summarizeProvenance(record: ItemRecord, today: CalendarDate): string {
  const entryCount = record.provenanceEntries.length;
  const linkCount = record.citationLinks.length;
  const counts = joinParts([
    entryCount > 0 && formatCount(entryCount, 'source'),
    linkCount > 0 && formatCount(linkCount, 'citation'),
  ]);
  return counts || joinParts(getProvenanceFacts(record, today).map((fact) => fact.label));
}
