import Papa from 'papaparse';

import { formatGrade } from '@/domain/condition/grades';
import { formatItemDate } from '@/domain/dates/itemDate';
import { formatAmount } from '@/domain/money/money';
import { formatEra } from '@/domain/records/itemLabels';
import type { ItemRecord } from '@/domain/records/types';

import { FORMULA_START } from './cellText';
import { FIELD_LABELS, FIELDS, type Field } from './fields';
import { EXPORTED_LANGUAGE_SEPARATOR } from './readTerms';

const IMPORT_ONLY_FIELDS = ['imageSize', 'sheetSize', 'sizeUnit', 'earlierProvenance'] as const;
type ExportedField = Exclude<Field, (typeof IMPORT_ONLY_FIELDS)[number]>;
type CellValue = string | number | null | undefined;

const EXPORTED_FIELDS = FIELDS.filter(
  (field): field is ExportedField => !IMPORT_ONLY_FIELDS.some((other) => other === field),
);
/** Whole millimeters are exact, and have no decimal separator for Excel's locale to misread. */
const MILLIMETER_FIELDS: Field[] = ['imageHeight', 'imageWidth', 'sheetHeight', 'sheetWidth'];

/** Without it, Excel does not decode the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';

function formatFlag(flag: boolean): string {
  return flag ? 'Yes' : 'No';
}

function getCellValues(record: ItemRecord): Record<ExportedField, CellValue> {
  const { item, condition, notes } = record;
  const acquisition = record.provenanceEntries.find((entry) => entry.isAcquisition);
  return {
    ...item,
    ...notes,
    itemId: item.id,
    date: formatItemDate(item),
    era: formatEra(item.century),
    imageHeight: item.imageHeightMm,
    imageWidth: item.imageWidthMm,
    sheetHeight: item.sheetHeightMm,
    sheetWidth: item.sheetWidthMm,
    languages: item.legendLanguages.join(EXPORTED_LANGUAGE_SEPARATOR),
    unsigned: formatFlag(item.unsigned),
    favorite: formatFlag(item.favorite),
    grade: condition.finalGrade && formatGrade(condition.finalGrade),
    paperNotes: condition.paperNotes,
    watermark: condition.watermark,
    seller: acquisition?.source,
    purchaseDate: acquisition?.date,
    price: acquisition?.price && formatAmount(acquisition.price),
    currency: acquisition?.price?.currency,
    purchaseNotes: acquisition?.notes,
    valuation: item.valuation && formatAmount(item.valuation),
    valuationCurrency: item.valuation?.currency,
    valuationDate: item.valuation?.date,
  };
}

function formatLine(cells: CellValue[]): string {
  return Papa.unparse([cells], { escapeFormulae: FORMULA_START, quotes: needsQuotes }) + LINE_END;
}

/** Where the list separator is a semicolon or a tab, an unquoted one would start a new cell. */
function needsQuotes(value: unknown): boolean {
  return /[;\t]/.test(String(value));
}

export function formatCsvHeader(): string {
  const headings = EXPORTED_FIELDS.map((field) =>
    MILLIMETER_FIELDS.includes(field) ? `${FIELD_LABELS[field]} (mm)` : FIELD_LABELS[field],
  );
  return BYTE_ORDER_MARK + formatLine(headings);
}

export function formatCsvRow(record: ItemRecord): string {
  const cellValues = getCellValues(record);
  return formatLine(EXPORTED_FIELDS.map((field) => cellValues[field]));
}
