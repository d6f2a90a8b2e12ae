import type { CollectionOverview } from '@/domain/overview/collectionOverview';
import type { ItemRecord } from '@/domain/records/types';

/** The data that a report omits unless the user includes it in that report. */
export type PrivateField =
  'prices' | 'valuation' | 'physicalLocation' | 'remarks' | 'provenanceNotes';

export interface PrivateFieldOption {
  field: PrivateField;
  label: string;
  description?: string;
}

const SHEET_REPORT_OPTIONS: PrivateFieldOption[] = [
  { field: 'prices', label: 'Prices', description: 'What you and earlier owners paid' },
  { field: 'valuation', label: 'Valuation' },
  { field: 'physicalLocation', label: 'Where it is kept' },
  {
    field: 'remarks',
    label: 'General remarks',
    description: 'May hold prices or imported columns',
  },
  {
    field: 'provenanceNotes',
    label: 'Provenance notes',
    description: 'May mention prices or places',
  },
];

const INVENTORY_OPTIONS: PrivateFieldOption[] = [
  { field: 'valuation', label: 'Valuations', description: 'With a total for each currency' },
  { field: 'prices', label: 'Prices paid', description: 'With a total for each currency' },
  { field: 'physicalLocation', label: 'Where each sheet is kept' },
];

/** Clears the private fields that are not in `includedFields`. Reports render only the result. */
export function redactRecord(record: ItemRecord, includedFields: PrivateField[]): ItemRecord {
  function redactValue<Value>(field: PrivateField, value: Value): Value | null {
    return includedFields.includes(field) ? value : null;
  }

  const { item, notes, provenanceEntries } = record;
  return {
    ...record,
    item: {
      ...item,
      valuation: redactValue('valuation', item.valuation),
      physicalLocation: redactValue('physicalLocation', item.physicalLocation),
    },
    notes: { ...notes, remarks: redactValue('remarks', notes.remarks) },
    provenanceEntries: provenanceEntries.map((entry) => ({
      ...entry,
      price: redactValue('prices', entry.price),
      notes: redactValue('provenanceNotes', entry.notes),
    })),
  };
}

/** Returns an option for each private field that has a value in `record`. */
export function getSheetReportOptions(record: ItemRecord): PrivateFieldOption[] {
  const { item, notes, provenanceEntries } = record;
  const hasValue: Record<PrivateField, boolean> = {
    prices: provenanceEntries.some((entry) => entry.price !== null),
    valuation: item.valuation !== null,
    physicalLocation: item.physicalLocation !== null,
    remarks: notes.remarks !== null,
    provenanceNotes: provenanceEntries.some((entry) => entry.notes !== null),
  };
  return SHEET_REPORT_OPTIONS.filter(({ field }) => hasValue[field]);
}

/** Omits the option for an amount that no item has. */
export function getInventoryOptions(overview: CollectionOverview): PrivateFieldOption[] {
  return INVENTORY_OPTIONS.filter(({ field }) => {
    if (field === 'valuation') return overview.valuationTotals.length > 0;
    if (field === 'prices') return overview.pricePaidTotals.length > 0;
    return true;
  });
}
